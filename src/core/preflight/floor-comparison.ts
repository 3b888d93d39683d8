import type { AltitudeLimit } from '@drone-airspace/contract';

import { computeDistanceNm } from '../geo/geodesy';
import { METERS_PER_FOOT } from '../units/conversions';
import { formatLength } from '../units/format-quantity';
import type { Finding, PreflightInput } from './finding';
import { narrowGroundRange, UNBOUNDED_GROUND_RANGE, type GroundRange } from './ground-range';

/** A floor at or above this is out of reach even when no elevation is known. */
const UNREACHABLE_FLOOR_FT = 18_000;

type FloorComparison = 'inside' | 'below' | 'indeterminate';

/** Adds the weather model's elevation. The range is unbounded when two elevations contradict. */
function resolveGroundRange({ site, weather }: PreflightInput): GroundRange {
  const range =
    weather === null
      ? site.groundRange
      : narrowGroundRange(site.groundRange, {
          elevationMslFt: weather.elevationM === null ? null : weather.elevationM / METERS_PER_FOOT,
          distanceNm: computeDistanceNm(site.position, weather),
        });
  return range.minMslFt <= range.maxMslFt ? range : UNBOUNDED_GROUND_RANGE;
}

function compareWithMslFloor(floorMslFt: number, input: PreflightInput): FloorComparison {
  const { heightAglFt } = input.plan;
  const { minMslFt, maxMslFt } = resolveGroundRange(input);
  if (floorMslFt >= UNREACHABLE_FLOOR_FT || maxMslFt + heightAglFt < floorMslFt) return 'below';
  return minMslFt + heightAglFt >= floorMslFt ? 'inside' : 'indeterminate';
}

/** A flight climbs from the ground, so a volume's ceiling never keeps it outside. */
export function compareWithFloor(floor: AltitudeLimit, input: PreflightInput): FloorComparison {
  const { heightAglFt } = input.plan;
  switch (floor.reference) {
    case 'agl':
      if (heightAglFt === floor.valueFt && floor.isExclusive) return 'below';
      return heightAglFt >= floor.valueFt ? 'inside' : 'below';
    case 'msl':
    case 'flightLevel':
      return compareWithMslFloor(floor.valueFt, input);
    case 'unknown':
      if (floor.valueFt === undefined || heightAglFt >= floor.valueFt) return 'inside';
      return compareWithMslFloor(floor.valueFt, input) === 'below' ? 'below' : 'indeterminate';
    default:
      return 'inside';
  }
}

/** Describes a floor for which `compareWithFloor` returns `indeterminate`. */
export function describeIndeterminateFloor(
  floor: AltitudeLimit,
  { plan, units }: PreflightInput,
): Pick<Finding, 'topic' | 'status' | 'subtitle' | 'explanation'> {
  const floorMslFt = 'valueFt' in floor ? (floor.valueFt ?? 0) : 0;
  const height = formatLength(plan.heightAglFt, units);
  const maxGround = formatLength(floorMslFt - plan.heightAglFt, units);
  return {
    topic: 'airspaceFloor',
    status: 'caution',
    subtitle: `Its ${formatLength(floorMslFt, units)} MSL floor can’t be compared with ${height} AGL`,
    explanation: `The app does not know the ground elevation here closely enough. At ${height} AGL you stay below this airspace only where the ground is lower than ${maxGround} MSL.`,
  };
}
