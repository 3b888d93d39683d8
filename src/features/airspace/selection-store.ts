import { useEffect } from 'react';
import { create } from 'zustand';

import type { Coordinate } from '../../core/geo/coordinate';

interface AirspaceSelection {
  /** The position that the open sheet describes. */
  position: Coordinate | null;
  /** The highlighted volume, airport or obstruction. */
  featureId: string | null;
}

const NO_SELECTION: AirspaceSelection = { position: null, featureId: null };

/** Connects the sheet routes to the map, which is not their descendant. */
export const useAirspaceSelection = create<AirspaceSelection>(() => NO_SELECTION);

/** Marks `position` and highlights a feature on the Map while the caller is mounted. */
export function usePublishSelection(position: Coordinate | null, featureId: string | null): void {
  useEffect(() => {
    useAirspaceSelection.setState({ position, featureId });
    return () => useAirspaceSelection.setState(NO_SELECTION);
  }, [position, featureId]);
}
