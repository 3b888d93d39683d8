import { Platform } from 'react-native';

import type { Coordinate } from '../../core/geo/coordinate';
import { useOpenUrl } from '../../providers/use-open-url';

/** Returns a function that opens directions to a position in the phone's maps app. */
export function useOpenDirections(): (destination: Coordinate) => void {
  const openUrl = useOpenUrl();
  const urlPrefix =
    Platform.OS === 'ios'
      ? 'https://maps.apple.com/?daddr='
      : 'https://www.google.com/maps/dir/?api=1&destination=';
  return ({ lat, lon }) => openUrl(`${urlPrefix}${lat.toFixed(6)},${lon.toFixed(6)}`);
}
