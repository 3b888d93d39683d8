import { getCompassPoint } from './format-direction';
import { formatDistance } from './format-quantity';
import type { Units } from './units';

/** Returns a text such as "0.4 NM northwest". */
export function formatOffset(
  { distanceNm, bearingDeg }: { distanceNm: number; bearingDeg: number },
  units: Units,
): string {
  return `${formatDistance(distanceNm, units)} ${getCompassPoint(bearingDeg).name}`;
}
