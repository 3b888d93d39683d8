import { useSegments } from 'expo-router';

import { useLayoutClass } from '../../ui';

/** On a tablet a sheet covers only the side panel, so the Map stays `full`. */
type MapExposure = 'full' | 'underSheet' | 'hidden';

export function useMapExposure(): MapExposure {
  const segments: readonly string[] = useSegments();
  const isTablet = useLayoutClass() === 'tablet';
  if (!segments.includes('(map)')) return 'hidden';
  return isTablet || segments.at(-1) === '(map)' ? 'full' : 'underSheet';
}
