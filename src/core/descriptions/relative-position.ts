import type { Coordinate } from '../geo/coordinate';
import { computeBearingDeg, computeDistanceNm } from '../geo/geodesy';
import { getCompassPoint } from '../units/format-direction';
import { formatDistance } from '../units/format-quantity';
import type { Units } from '../units/units';

/** About 60 ft, within which a direction is GPS noise. */
export const SAME_POSITION_NM = 0.01;

/** Returns a phrase such as "2.6 NM E of you" or "at your position". */
export function describeRelativePosition(
  userPosition: Coordinate,
  position: Coordinate,
  units: Units,
  directionFormat: 'name' | 'abbreviation',
): string {
  const distanceNm = computeDistanceNm(userPosition, position);
  if (distanceNm < SAME_POSITION_NM) return 'at your position';
  const direction = getCompassPoint(computeBearingDeg(userPosition, position))[directionFormat];
  return `${formatDistance(distanceNm, units)} ${direction} of you`;
}
