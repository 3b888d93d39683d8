import { computeDistanceAndBearing, computeDistanceNm } from '../geo/geodesy';
import type { AlertLevel, ClosestApproach, Separation, Target } from '../traffic/target';
import type { TrackedTarget } from '../traffic/tracked-target';
import { computeAlertLevel, createAlertVolume } from './alert-level';
import type { AlertReference } from './alert-references';
import type { AssessmentContext } from './assessment-context';
import { isLimitedToCaution } from './exemptions';
import {
  computeRelativeMotion,
  computeTimeToClosestApproachS,
  computeTimeToEntryS,
  createMotion,
  predictDistanceNm,
  predictPosition,
} from './prediction';

const CONVERGING_LOOKAHEAD_S = 45;
/** A constant velocity says little about a later time. */
const CLOSEST_APPROACH_LOOKAHEAD_S = 180;

/** One target's situation relative to one reference, or the combination of several. */
export interface Encounter {
  separation: Separation;
  /** Set when a combination takes its alert from the user's drone. */
  ownDroneSeparation: Separation | null;
  alertLevel: AlertLevel;
  /** Null unless `alertLevel` is warning. */
  warningDistanceNm: number | null;
  closestApproach: ClosestApproach | null;
  timeToWarningS: number | null;
}

/** Compares geometric with geometric altitude, or pressure with pressure altitude. */
function createSeparation(
  target: Target,
  { altGeoFt, pressureAltitude }: AlertReference,
  distanceNm: number,
  bearingDeg: number | null,
): Separation {
  let relativeAltFt: number | null = null;
  let isAltitudeApproximate = false;
  if (target.altGeoFt !== null && altGeoFt !== null) {
    relativeAltFt = Math.round(target.altGeoFt - altGeoFt);
  } else if (
    target.pressureAltFt !== null &&
    pressureAltitude &&
    (target.source === 'adsb' || pressureAltitude.source !== 'gps')
  ) {
    relativeAltFt = Math.round(target.pressureAltFt - pressureAltitude.valueFt);
    isAltitudeApproximate = pressureAltitude.isApproximate;
  }
  return { distanceNm, bearingDeg, relativeAltFt, isAltitudeApproximate };
}

function measureSeparation(
  { draft, bearinglessRangeNm }: TrackedTarget,
  reference: AlertReference,
  { ownshipState }: AssessmentContext,
): Separation | null {
  const origin = reference.motion.position;
  if (draft.position) {
    const { distanceNm, bearingDeg } = computeDistanceAndBearing(origin, draft.position);
    return createSeparation(draft, reference, distanceNm, bearingDeg);
  }
  if (bearinglessRangeNm === null || !ownshipState) return null;
  // The target may be anywhere on a ring around the ownship, so its nearest point counts.
  const ringOffsetNm = computeDistanceNm(origin, ownshipState.ownship.position);
  return createSeparation(draft, reference, Math.abs(bearinglessRangeNm - ringOffsetNm), null);
}

function addPrediction(
  encounter: Encounter,
  target: Target,
  reference: AlertReference,
  { settings, nowMs }: AssessmentContext,
): void {
  const { distanceNm, bearingDeg, relativeAltFt, isAltitudeApproximate } = encounter.separation;
  if (!target.position || bearingDeg === null) return;

  const motion = createMotion(target.position, (nowMs - target.lastSeenAtMs) / 1000, target);
  const relativeMotion = computeRelativeMotion(
    reference.motion,
    motion,
    distanceNm,
    bearingDeg,
    relativeAltFt,
  );

  const timeS = computeTimeToClosestApproachS(relativeMotion);
  const missDistanceNm = predictDistanceNm(relativeMotion, timeS);
  if (timeS > 0 && timeS <= CLOSEST_APPROACH_LOOKAHEAD_S) {
    encounter.closestApproach = {
      timeS,
      distanceNm: missDistanceNm,
      position: predictPosition(motion, timeS),
    };
  }

  if (missDistanceNm > settings.warningRangeNm) return;
  if (encounter.alertLevel === 'warning' || isLimitedToCaution(target)) return;
  const warningVolume = createAlertVolume(
    settings.warningRangeNm,
    settings.warningAltFt,
    isAltitudeApproximate,
    reference.plannedHeightFt,
  );
  encounter.timeToWarningS = computeTimeToEntryS(
    relativeMotion,
    warningVolume,
    CONVERGING_LOOKAHEAD_S,
  );
}

/** Returns null for a target with neither a position nor a range. */
export function assessEncounter(
  tracked: TrackedTarget,
  reference: AlertReference,
  context: AssessmentContext,
): Encounter | null {
  const separation = measureSeparation(tracked, reference, context);
  if (!separation) return null;

  const { draft } = tracked;
  const encounter: Encounter = {
    separation,
    ownDroneSeparation: null,
    alertLevel: 'none',
    warningDistanceNm: null,
    closestApproach: null,
    timeToWarningS: null,
  };
  const { settings } = context;
  // Most targets are too far away to come near within the lookahead, whatever their track.
  const maxTravelNm =
    (((draft.speedKt ?? 0) + reference.motion.speedKt) * CLOSEST_APPROACH_LOOKAHEAD_S) / 3600;
  const minDistanceNm = separation.distanceNm - maxTravelNm;
  const isOutOfReach =
    minDistanceNm > settings.cautionRangeNm && minDistanceNm > settings.warningRangeNm;
  if (isOutOfReach || draft.exemption) return encounter;

  const alertLevel = computeAlertLevel(separation, settings, reference.plannedHeightFt);
  encounter.alertLevel =
    alertLevel === 'warning' && isLimitedToCaution(draft) ? 'caution' : alertLevel;
  if (encounter.alertLevel === 'warning') encounter.warningDistanceNm = separation.distanceNm;
  if (settings.predictionEnabled && !draft.isStale) {
    addPrediction(encounter, draft, reference, context);
  }
  return encounter;
}
