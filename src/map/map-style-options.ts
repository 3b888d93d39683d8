import type { MapStyle } from '../core/settings/settings';
import type { MapViewProps } from '../services/map';

interface MapStyleOption {
  value: MapStyle;
  label: string;
  mapType: MapViewProps['mapType'];
}

const STANDARD_OPTION: MapStyleOption = {
  value: 'standard',
  label: 'Standard',
  mapType: 'standard',
};

/** The styles that the user can choose. */
export const MAP_STYLE_OPTIONS: readonly MapStyleOption[] = [
  STANDARD_OPTION,
  { value: 'satellite', label: 'Satellite', mapType: 'satellite' },
  { value: 'hybrid', label: 'Hybrid', mapType: 'hybrid' },
  { value: 'topo', label: 'Topo', mapType: 'none' },
  { value: 'radar', label: 'Radar', mapType: 'none' },
];

export function getMapStyleOption(mapStyle: MapStyle): MapStyleOption {
  return MAP_STYLE_OPTIONS.find((option) => option.value === mapStyle) ?? STANDARD_OPTION;
}
