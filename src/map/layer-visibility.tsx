import type { ReactNode } from 'react';

import { useRuntime } from '../providers/app-context';
import { useSettings } from '../providers/use-runtime-state';
import { SwitchRow } from '../ui';

export interface MapLayer {
  /** The key in the `mapLayerVisibility` setting. A layer without an entry is visible. */
  id: string;
  title: string;
  subtitle?: string;
}

export function useIsLayerVisible({ id }: MapLayer): boolean {
  return useSettings((settings) => settings.mapLayerVisibility[id] ?? true);
}

export function LayerSwitchRow({ layer, leading }: { layer: MapLayer; leading?: ReactNode }) {
  const { updateSettings } = useRuntime().settings;

  function setVisibility(isVisible: boolean): void {
    void updateSettings(({ mapLayerVisibility }) => ({
      mapLayerVisibility: { ...mapLayerVisibility, [layer.id]: isVisible },
    }));
  }

  return (
    <SwitchRow
      leading={leading}
      title={layer.title}
      subtitle={layer.subtitle}
      isOn={useIsLayerVisible(layer)}
      onChange={setVisibility}
    />
  );
}
