import type { MapStyleElement } from 'react-native-maps';

import type { ThemeName } from '../../core/settings/settings';

function buildMapStyle(
  colors: Record<'land' | 'water' | 'road' | 'label', string>,
): MapStyleElement[] {
  return [
    { elementType: 'geometry', stylers: [{ color: colors.land }] },
    { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
    { elementType: 'labels.text.fill', stylers: [{ color: colors.label }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: colors.land }] },
    { featureType: 'poi', elementType: 'labels', stylers: [{ visibility: 'off' }] },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: colors.road }] },
    {
      featureType: 'transit.station.airport',
      elementType: 'geometry',
      stylers: [{ color: colors.road }],
    },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: colors.water }] },
  ];
}

/** Google Maps reads `userInterfaceStyle` only at mount, whereas a custom style follows the theme. */
export const GOOGLE_MAP_STYLES: Record<ThemeName, MapStyleElement[]> = {
  dark: buildMapStyle({ land: '#1A2029', water: '#091522', road: '#333D4B', label: '#7F8C9D' }),
  light: buildMapStyle({ land: '#F1F0EA', water: '#BFD9EE', road: '#D4D2C8', label: '#5F6B7A' }),
};
