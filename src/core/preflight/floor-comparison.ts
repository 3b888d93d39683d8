import type { AltitudeLimit } from '@drone-airspace/contract';

import { computeDistanceNm } from '../geo/geodesy';
import { METERS_PER_FOOT, METERS_PER_NM } from '../units/conversions';
import { formatLength } from '../units/format-quantity';
import type { Finding, PreflightInput } from './finding';

/** The error of a GPS altitude or of a charted elevation. */
const ELEVATION_ERROR_FT = 200;
/** The assumed limit of the terrain's slope: 1 ft in 2 ft. */
const MAX_RISE_FT_PER_NM = METERS_PER_NM / METERS_PER_FOOT / 2;
/** A floor at or above this is out of reach even when no elevation is known. */
const UNREACHABLE_FLOOR_FT = 18_000;

type FloorComparison = 'inside' | 'below' | 'indeterminate';

/** The app has no terrain model, only the elevations of some points near the site. */
function listKnownElevations({ site, weather }: PreflightInput) {
  return [
    { elevationMslFt: site.measuredGroundMslFt, distanceNm: 0 },
    ...site.airports.map(({ feature, distanceNm }) => ({
      elevationMslFt: feature.properties.elevationMslFt,
      distanceNm,
    })),
    ...site.obstructions.map(({ feature, distanceNm }) => ({
      elevationMslFt: feature.properties.heightMslFt - feature.properties.heightAglFt,
      distanceNm,
    })),
    ...(weather === null ? [] : [weather]).map((snapshot) => ({
      elevationMslFt: snapshot.elevationM === null ? null : snapshot.elevationM / METERS_PER_FOOT,
      distanceNm: computeDistanceNm(site.position, snapshot),
    })),
  ];
}

/** The range is unbounded when no elevation is known, or when two contradict each other. */
function computeGroundRange(input: PreflightInput): { minMslFt: number; maxMslFt: number } {
  let minMslFt = -Infinity;
  let maxMslFt = Infinity;
  for (const { elevationMslFt, distanceNm } of listKnownElevations(input)) {
    if (elevationMslFt === null) continue;
    const errorFt = ELEVATION_ERROR_FT + distanceNm * MAX_RISE_FT_PER_NM;
    minMslFt = Math.max(minMslFt, elevationMslFt - errorFt);
    maxMslFt = Math.min(maxMslFt, elevationMslFt + errorFt);
  }
  return minMslFt <= maxMslFt
    ? { minMslFt, maxMslFt }
    : { minMslFt: -Infinity, maxMslFt: Infinity };
}

function compareWithMslFloor(floorMslFt: number, input: PreflightInput): FloorComparison {
  const { heightAglFt } = input.plan;
  const { minMslFt, maxMslFt } = computeGroundRange(input);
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
