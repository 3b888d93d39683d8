import type { Coordinate } from '../geo/coordinate';
import { normalizeSignedAngleDeg, RADIANS_PER_DEGREE } from '../geo/geodesy';
import type { AlertVolume } from './alert-level';

const SECONDS_PER_HOUR = 3600;
const NM_PER_DEGREE = 60;

/** A position of age `ageS`, and a velocity that is assumed constant. */
export interface Motion {
  position: Coordinate;
  ageS: number;
  speedKt: number;
  trackDeg: number;
  verticalRateFpm: number;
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
  return {
    position,
    ageS,
    speedKt: trackDeg === null ? 0 : (speedKt ?? 0),
    trackDeg: trackDeg ?? 0,
    verticalRateFpm: verticalRateFpm ?? 0,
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
  // True north at the target is not parallel to true north at the reference.
  const meridianConvergenceDeg =
    normalizeSignedAngleDeg(target.position.lon - reference.position.lon) *
    Math.sin(reference.position.lat * RADIANS_PER_DEGREE);
  const targetTrackRad = (target.trackDeg - meridianConvergenceDeg) * RADIANS_PER_DEGREE;
  const targetEastNmPerS = (target.speedKt * Math.sin(targetTrackRad)) / SECONDS_PER_HOUR;
  const targetNorthNmPerS = (target.speedKt * Math.cos(targetTrackRad)) / SECONDS_PER_HOUR;
  const targetUpFtPerS = target.verticalRateFpm / 60;

  const referenceTrackRad = reference.trackDeg * RADIANS_PER_DEGREE;
  const referenceEastNmPerS = (reference.speedKt * Math.sin(referenceTrackRad)) / SECONDS_PER_HOUR;
  const referenceNorthNmPerS = (reference.speedKt * Math.cos(referenceTrackRad)) / SECONDS_PER_HOUR;
  const referenceUpFtPerS = reference.verticalRateFpm / 60;

  const bearingRad = bearingDeg * RADIANS_PER_DEGREE;
  return {
    eastNm:
      distanceNm * Math.sin(bearingRad) +
      targetEastNmPerS * target.ageS -
      referenceEastNmPerS * reference.ageS,
    northNm:
      distanceNm * Math.cos(bearingRad) +
      targetNorthNmPerS * target.ageS -
      referenceNorthNmPerS * reference.ageS,
    upFt:
      relativeAltFt === null
        ? null
        : relativeAltFt + targetUpFtPerS * target.ageS - referenceUpFtPerS * reference.ageS,
    eastNmPerS: targetEastNmPerS - referenceEastNmPerS,
    northNmPerS: targetNorthNmPerS - referenceNorthNmPerS,
    upFtPerS: targetUpFtPerS - referenceUpFtPerS,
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
  { position, ageS, speedKt, trackDeg }: Motion,
  timeS: number,
): Coordinate {
  const arcDeg = (speedKt * (ageS + timeS)) / SECONDS_PER_HOUR / NM_PER_DEGREE;
  const trackRad = trackDeg * RADIANS_PER_DEGREE;
  const lonChangeDeg = (arcDeg * Math.sin(trackRad)) / Math.cos(position.lat * RADIANS_PER_DEGREE);
  return {
    lat: Math.max(-90, Math.min(90, position.lat + arcDeg * Math.cos(trackRad))),
    lon: normalizeSignedAngleDeg(position.lon + lonChangeDeg),
  };
}

/**
 * Returns the first time within `lookaheadS` at which the target is inside `volume`, or null.
 * It intersects the horizontal and vertical intervals, because a climbing or descending target can
 * cross the volume before or after its closest approach.
 */
export function computeTimeToEntryS(
  motion: RelativeMotion,
  volume: AlertVolume,
  lookaheadS: number,
): number | null {
  const { eastNm, northNm, upFt, eastNmPerS, northNmPerS, upFtPerS } = motion;
  let entryS = 0;
  let exitS = lookaheadS;

  // The roots of |position + velocity × t|² = range².
  const speedSquared = eastNmPerS * eastNmPerS + northNmPerS * northNmPerS;
  const closure = -(eastNm * eastNmPerS + northNm * northNmPerS);
  const rangeExcess = eastNm * eastNm + northNm * northNm - volume.rangeNm * volume.rangeNm;
  if (speedSquared > 0) {
    const discriminant = closure * closure - speedSquared * rangeExcess;
    if (discriminant < 0) return null;
    entryS = Math.max(entryS, (closure - Math.sqrt(discriminant)) / speedSquared);
    exitS = Math.min(exitS, (closure + Math.sqrt(discriminant)) / speedSquared);
  } else if (rangeExcess > 0) {
    return null;
  }

  if (upFt !== null && upFtPerS !== 0) {
    const floorTimeS = (volume.floorFt - upFt) / upFtPerS;
    const ceilingTimeS = (volume.ceilingFt - upFt) / upFtPerS;
    entryS = Math.max(entryS, Math.min(floorTimeS, ceilingTimeS));
    exitS = Math.min(exitS, Math.max(floorTimeS, ceilingTimeS));
  } else if (upFt !== null && (upFt < volume.floorFt || upFt > volume.ceilingFt)) {
    return null;
  }

  return entryS <= exitS ? entryS : null;
}
