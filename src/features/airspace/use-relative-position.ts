import type { Coordinate } from '../../core/geo/coordinate';
import { computeBearingDeg, computeDistanceNm } from '../../core/geo/geodesy';
import { formatCoordinate, getCompassPoint } from '../../core/units/format-direction';
import { formatDistance } from '../../core/units/format-quantity';
import { useTraffic, useUnits } from '../../providers/use-runtime-state';

/** About 60 ft, within which a direction is GPS noise. */
const SAME_POSITION_NM = 0.01;

/** Returns a text such as "2.6 NM east of you", or the coordinates when there is no ownship. */
export function useRelativePosition(position: Coordinate): string {
  const units = useUnits();
  return useTraffic(({ ownship }) => {
    if (ownship === null) return formatCoordinate(position);
    const distanceNm = computeDistanceNm(ownship.position, position);
    if (distanceNm < SAME_POSITION_NM) return 'At your position';
    const direction = getCompassPoint(computeBearingDeg(ownship.position, position)).name;
    return `${formatDistance(distanceNm, units)} ${direction} of you`;
  });
}
