/** The app has no terrain model, only the elevations of some points near a site. */
import { METERS_PER_FOOT, METERS_PER_NM } from '../units/conversions';

/** The error of a GPS altitude or of a charted elevation. */
const ELEVATION_ERROR_FT = 200;
/** The assumed limit of the terrain's slope: 1 ft in 2 ft. */
const MAX_RISE_FT_PER_NM = METERS_PER_NM / METERS_PER_FOOT / 2;

/** Bounds of a site's elevation. `minMslFt` exceeds `maxMslFt` when two sources contradict. */
export interface GroundRange {
  minMslFt: number;
  maxMslFt: number;
}

export const UNBOUNDED_GROUND_RANGE: GroundRange = { minMslFt: -Infinity, maxMslFt: Infinity };

export function narrowGroundRange(
  range: GroundRange,
  { elevationMslFt, distanceNm }: { elevationMslFt: number | null; distanceNm: number },
): GroundRange {
  if (elevationMslFt === null) return range;
  const errorFt = ELEVATION_ERROR_FT + distanceNm * MAX_RISE_FT_PER_NM;
  return {
    minMslFt: Math.max(range.minMslFt, elevationMslFt - errorFt),
    maxMslFt: Math.min(range.maxMslFt, elevationMslFt + errorFt),
  };
}
