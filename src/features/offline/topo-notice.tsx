import Mountain from 'lucide-react-native/icons/mountain';
import { useStore } from 'zustand';

import { MapChip } from '../../map/map-chip';
import { useRuntime } from '../../providers/app-context';
import { useSettings } from '../../providers/use-runtime-state';
import { openOfflineAreas } from './offline-routes';

/** Explains why the Topo style shows only a grid. */
export function TopoNotice() {
  const isTopoStyle = useSettings((settings) => settings.mapStyle === 'topo');
  const hasNoArea = useStore(
    useRuntime().offlineAreas.list,
    ({ loadStatus, areas }) => loadStatus !== 'loading' && areas.length === 0,
  );
  if (!isTopoStyle || !hasNoArea) return null;
  return (
    <MapChip
      icon={Mountain}
      color="accent"
      label="Download a topo map"
      onPress={openOfflineAreas}
    />
  );
}
