import type { LucideIcon } from 'lucide-react-native';
import Layers from 'lucide-react-native/icons/layers';
import MapIcon from 'lucide-react-native/icons/map';
import Mountain from 'lucide-react-native/icons/mountain';
import Radar from 'lucide-react-native/icons/radar';
import Satellite from 'lucide-react-native/icons/satellite';

import type { MapStyle } from '../core/settings/settings';
import type { MapViewProps } from '../services/map';

interface MapStyleOption {
  value: MapStyle;
  label: string;
  subtitle: string;
  icon: LucideIcon;
  mapType: MapViewProps['mapType'];
}

const STANDARD_OPTION: MapStyleOption = {
  value: 'standard',
  label: 'Standard',
  subtitle: 'A quiet map on which traffic stands out',
  icon: MapIcon,
  mapType: 'standard',
};

/** The styles that the user can choose. */
export const MAP_STYLE_OPTIONS: readonly MapStyleOption[] = [
  STANDARD_OPTION,
  {
    value: 'satellite',
    label: 'Satellite',
    subtitle: 'Aerial imagery',
    icon: Satellite,
    mapType: 'satellite',
  },
  {
    value: 'hybrid',
    label: 'Hybrid',
    subtitle: 'Imagery with roads and place names',
    icon: Layers,
    mapType: 'hybrid',
  },
  {
    value: 'topo',
    label: 'Topo',
    subtitle: 'Terrain from your offline areas',
    icon: Mountain,
    mapType: 'none',
  },
  {
    value: 'radar',
    label: 'Radar',
    subtitle: 'A range scope that needs no map data',
    icon: Radar,
    mapType: 'none',
  },
];

export function getMapStyleOption(mapStyle: MapStyle): MapStyleOption {
  return MAP_STYLE_OPTIONS.find((option) => option.value === mapStyle) ?? STANDARD_OPTION;
}
