import { createStore } from 'zustand/vanilla';

import type { Coordinate } from '../core/geo/coordinate';
import type { Size } from '../core/geo/screen-geometry';

/** What a label layout knows of a mounted `FixedLabel`. */
export interface FixedLabelEntry extends Size {
  id: string;
  coordinate: Coordinate;
  offsetY: number;
  zIndex: number;
  isMinor: boolean;
}

export type FixedLabelStore = ReturnType<typeof createFixedLabelStore>;

/** The labels write `entries`, and the layout writes `hiddenIds`. */
export function createFixedLabelStore() {
  const entries = createStore<readonly FixedLabelEntry[]>(() => []);
  const hiddenIds = createStore<ReadonlySet<string>>(() => new Set());
  return {
    entries,
    hiddenIds,
    /** Returns the function that removes `entry`. */
    addEntry: (entry: FixedLabelEntry) => {
      entries.setState((current) => [...current, entry], true);
      return () => entries.setState((current) => current.filter((other) => other !== entry), true);
    },
    setHiddenIds: (ids: ReadonlySet<string>) => hiddenIds.setState(ids, true),
  };
}
