import type { MapStyle } from '../../core/settings/settings';
import { useDeviceState } from '../../providers/use-runtime-state';
import type { MapViewProps } from '../../services/map';
import { getMapStyleOption } from '../map-style-options';

/** The native base maps need internet, so without it the downloaded tiles replace them. */
export function useMapType(mapStyle: MapStyle): MapViewProps['mapType'] {
  const isOnline = useDeviceState((state) => state.isInternetReachable);
  return isOnline ? getMapStyleOption(mapStyle).mapType : 'none';
}
