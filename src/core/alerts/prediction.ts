import type { Coordinate } from '../geo/coordinate';
import { NM_PER_DEGREE, normalizeSignedAngleDeg, RADIANS_PER_DEGREE } from '../geo/geodesy';
import type { AltitudeBand } from './alert-level';

export const SECONDS_PER_HOUR = 3600;

/** A position of age `ageS`, and a velocity that is assumed constant. */
export interface Motion {
  position: Coordinate;
  ageS: number;
  speedKt: number;
  eastNmPerS: number;
  northNmPerS: number;
  upFtPerS: number;
}

/** A target's present state relative to a reference, in the reference's east-north plane. */
interface RelativeMotion {
  eastNm: number;
  northNm: number;
  /** Null when the altitudes cannot be compared. */
  upFt: number | null;
  eastNmPerS: number;
  northNmPerS: number;
  upFtPerS: number;
}

interface ReportedVelocity {
  speedKt: number | null;
  trackDeg: number | null;
  verticalRateFpm: number | null;
}

/** An unknown component counts as zero. A speed without a track has no known component. */
export function createMotion(
  position: Coordinate,
  ageS: number,
  { speedKt, trackDeg, verticalRateFpm }: ReportedVelocity,
): Motion {
  const knownSpeedKt = trackDeg === null ? 0 : (speedKt ?? 0);
  const speedNmPerS = knownSpeedKt / SECONDS_PER_HOUR;
  const trackRad = (trackDeg ?? 0) * RADIANS_PER_DEGREE;
  return {
    position,
    ageS,
    speedKt: knownSpeedKt,
    eastNmPerS: speedNmPerS * Math.sin(trackRad),
    northNmPerS: speedNmPerS * Math.cos(trackRad),
    upFtPerS: (verticalRateFpm ?? 0) / 60,
  };
}

/** The last three arguments are measured between the two reported positions. */
export function computeRelativeMotion(
  reference: Motion,
  target: Motion,
  distanceNm: number,
  bearingDeg: number,
  relativeAltFt: number | null,
): RelativeMotion {
  // True north at the target is rotated by this small angle from true north at the reference.
  const convergenceRad =
    normalizeSignedAngleDeg(target.position.lon - reference.position.lon) *
    RADIANS_PER_DEGREE *
    Math.sin(reference.position.lat * RADIANS_PER_DEGREE);
  const eastNmPerS = target.eastNmPerS - target.northNmPerS * convergenceRad;
  const northNmPerS = target.northNmPerS + target.eastNmPerS * convergenceRad;
  const { ageS, upFtPerS } = target;

  const bearingRad = bearingDeg * RADIANS_PER_DEGREE;
  return {
    eastNm:
      distanceNm * Math.sin(bearingRad) + eastNmPerS * ageS - reference.eastNmPerS * reference.ageS,
    northNm:
      distanceNm * Math.cos(bearingRad) +
      northNmPerS * ageS -
      reference.northNmPerS * reference.ageS,
    upFt:
      relativeAltFt === null
        ? null
        : relativeAltFt + upFtPerS * ageS - reference.upFtPerS * reference.ageS,
    eastNmPerS: eastNmPerS - reference.eastNmPerS,
    northNmPerS: northNmPerS - reference.northNmPerS,
    upFtPerS: upFtPerS - reference.upFtPerS,
  };
}

/** Returns the time of the least horizontal distance, or 0 for a target that is not approaching. */
export function computeTimeToClosestApproachS({
  eastNm,
  northNm,
  eastNmPerS,
  northNmPerS,
}: RelativeMotion): number {
  const closure = -(eastNm * eastNmPerS + northNm * northNmPerS);
  return closure > 0 ? closure / (eastNmPerS * eastNmPerS + northNmPerS * northNmPerS) : 0;
}

export function predictDistanceNm(motion: RelativeMotion, timeS: number): number {
  const eastNm = motion.eastNm + motion.eastNmPerS * timeS;
  const northNm = motion.northNm + motion.northNmPerS * timeS;
  return Math.sqrt(eastNm * eastNm + northNm * northNm);
}

/** Follows the rhumb line, which is accurate over the few miles of a prediction. */
export function predictPosition(
  { position, ageS, eastNmPerS, northNmPerS }: Motion,
  timeS: number,
): Coordinate {
  const durationS = ageS + timeS;
  const nmPerLonDegree = NM_PER_DEGREE * Math.cos(position.lat * RADIANS_PER_DEGREE);
  return {
    lat: Math.max(-90, Math.min(90, position.lat + (northNmPerS * durationS) / NM_PER_DEGREE)),
    lon: normalizeSignedAngleDeg(position.lon + (eastNmPerS * durationS) / nmPerLonDegree),
  };
}

/**
 * Returns the first time within `lookaheadS` that the target is inside `rangeNm` and `band`, or null.
 * It intersects the horizontal and vertical intervals, because a climbing or descending target can
 * cross the volume before or after its closest approach.
 */
export function computeTimeToEntryS(
  motion: RelativeMotion,
  rangeNm: number,
  band: AltitudeBand,
  lookaheadS: number,
): number | null {
  const { eastNm, northNm, upFt, eastNmPerS, northNmPerS, upFtPerS } = motion;
  let entryS = 0;
  let exitS = lookaheadS;

  // The roots of |position + velocity × t|² = range².
  const speedSquared = eastNmPerS * eastNmPerS + northNmPerS * northNmPerS;
  const closure = -(eastNm * eastNmPerS + northNm * northNmPerS);
  const rangeExcess = eastNm * eastNm + northNm * northNm - rangeNm * rangeNm;
  if (speedSquared > 0) {
    const discriminant = closure * closure - speedSquared * rangeExcess;
    if (discriminant < 0) return null;
    entryS = Math.max(entryS, (closure - Math.sqrt(discriminant)) / speedSquared);
    exitS = Math.min(exitS, (closure + Math.sqrt(discriminant)) / speedSquared);
  } else if (rangeExcess > 0) {
    return null;
  }

  if (upFt !== null && upFtPerS !== 0) {
    const floorTimeS = (band.floorFt - upFt) / upFtPerS;
    const ceilingTimeS = (band.ceilingFt - upFt) / upFtPerS;
    entryS = Math.max(entryS, Math.min(floorTimeS, ceilingTimeS));
    exitS = Math.min(exitS, Math.max(floorTimeS, ceilingTimeS));
  } else if (upFt !== null && (upFt < band.floorFt || upFt > band.ceilingFt)) {
    return null;
  }

  return entryS <= exitS ? entryS : null;
}
