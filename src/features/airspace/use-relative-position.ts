import { capitalizeText } from '../../core/descriptions/join-text';
import { describeRelativePosition } from '../../core/descriptions/relative-position';
import type { Coordinate } from '../../core/geo/coordinate';
import { formatCoordinate } from '../../core/units/format-direction';
import { useTraffic, useUnits } from '../../providers/use-runtime-state';

/** Returns a text such as "2.6 NM east of you", or the coordinates when there is no ownship. */
export function useRelativePosition(position: Coordinate): string {
  const units = useUnits();
  return useTraffic(({ ownship }) =>
    ownship === null
      ? formatCoordinate(position)
      : capitalizeText(describeRelativePosition(ownship.position, position, units, 'name')),
  );
}
