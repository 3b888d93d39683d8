import type { Coordinate } from '../../core/geo/coordinate';
import { computeBearingDeg, computeDistanceNm } from '../../core/geo/geodesy';
import { formatCoordinate, getCompassPoint } from '../../core/units/format-direction';
import { formatDistance } from '../../core/units/format-quantity';
import { useTraffic, useUnits } from '../../providers/use-runtime-state';

/** Returns a text such as "2.6 NM east of you", or the coordinates when there is no ownship. */
export function useRelativePosition(position: Coordinate): string {
  const units = useUnits();
  return useTraffic(({ ownship }) => {
    if (ownship === null) return formatCoordinate(position);
    const distance = formatDistance(computeDistanceNm(ownship.position, position), units);
    const direction = getCompassPoint(computeBearingDeg(ownship.position, position)).name;
    return `${distance} ${direction} of you`;
  });
}
