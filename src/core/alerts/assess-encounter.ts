import { computeBearingDeg, computeDistanceNm } from '../geo/geodesy';
import type { AlertLevel, ClosestApproach, Separation, Target } from '../traffic/target';
import type { TrackedTarget } from '../traffic/tracked-target';
import { computeAlertLevel, createAltitudeBand } from './alert-level';
import type { AlertReference } from './alert-references';
import type { AlertSettings } from './alert-settings';
import type { AssessmentContext } from './assessment-context';
import { isLimitedToCaution } from './exemptions';
import {
  computeRelativeMotion,
  computeTimeToClosestApproachS,
  computeTimeToEntryS,
  createMotion,
  predictDistanceNm,
  predictPosition,
  SECONDS_PER_HOUR,
  type Motion,
} from './prediction';

const CONVERGING_LOOKAHEAD_S = 45;
/** A constant velocity says little about a later time. */
const CLOSEST_APPROACH_LOOKAHEAD_S = 180;
/** Exceeds the age of any position that is extrapolated: older ones are stale or lost. */
const MAX_POSITION_AGE_S = 20;

/** One target's situation relative to one reference. */
export interface Encounter extends Omit<Separation, 'bearingDeg'> {
  reference: AlertReference;
  context: AssessmentContext;
  alertLevel: AlertLevel;
  /** False unless `alertLevel` is warning. */
  isWithinHalfWarningRange: boolean;
  timeToWarningS: number | null;
}

/** The target may be anywhere on a ring around the ownship, so its nearest point counts. */
function measureBearinglessDistanceNm(
  { bearinglessRangeNm }: TrackedTarget,
  reference: AlertReference,
  { ownshipState }: AssessmentContext,
): number | null {
  if (bearinglessRangeNm === null || !ownshipState) return null;
  const ringOffsetNm = computeDistanceNm(reference.motion.position, ownshipState.ownship.position);
  return Math.abs(bearinglessRangeNm - ringOffsetNm);
}

/** Compares geometric with geometric altitude, or pressure with pressure altitude. */
function compareAltitudes(target: Target, encounter: Encounter): void {
  const { altGeoFt, pressureAltitude } = encounter.reference;
  if (target.altGeoFt !== null && altGeoFt !== null) {
    encounter.relativeAltFt = Math.round(target.altGeoFt - altGeoFt);
  } else if (
    target.pressureAltFt !== null &&
    pressureAltitude &&
    (target.source === 'adsb' || pressureAltitude.source !== 'gps')
  ) {
    encounter.relativeAltFt = Math.round(target.pressureAltFt - pressureAltitude.valueFt);
    encounter.isAltitudeApproximate = pressureAltitude.isApproximate;
  }
}

/** Returns the least distance that the target can reach in `durationS`, whatever its track. */
function computeReachableDistanceNm(
  target: Target,
  encounter: Encounter,
  durationS: number,
): number {
  const maxClosureKt = (target.speedKt ?? 0) + encounter.reference.motion.speedKt;
  return encounter.distanceNm - (maxClosureKt * durationS) / SECONDS_PER_HOUR;
}

/** Returns null for a target that is not predicted. */
function createTargetMotion(target: Target, context: AssessmentContext): Motion | null {
  if (!context.settings.predictionEnabled || target.isStale || target.exemption) return null;
  const ageS = (context.nowMs - target.lastSeenAtMs) / 1000;
  return target.position && createMotion(target.position, ageS, target);
}

function predictTimeToWarningS(target: Target, encounter: Encounter): number | null {
  const motion = createTargetMotion(target, encounter.context);
  if (!motion || isLimitedToCaution(target)) return null;

  const { settings } = encounter.context;
  const { reference, distanceNm, relativeAltFt } = encounter;
  const bearingDeg = computeBearingDeg(reference.motion.position, motion.position);
  return computeTimeToEntryS(
    computeRelativeMotion(reference.motion, motion, distanceNm, bearingDeg, relativeAltFt),
    settings.warningRangeNm,
    createAltitudeBand(
      settings.warningAltFt,
      encounter.isAltitudeApproximate,
      reference.plannedHeightFt,
    ),
    CONVERGING_LOOKAHEAD_S,
  );
}

/** `bearingDeg` is measured from the reference of `encounter`. */
export function predictClosestApproach(
  target: Target,
  encounter: Encounter,
  bearingDeg: number,
): ClosestApproach | null {
  const { context } = encounter;
  const reachableDistanceNm = computeReachableDistanceNm(
    target,
    encounter,
    CLOSEST_APPROACH_LOOKAHEAD_S,
  );
  if (reachableDistanceNm > context.settings.cautionRangeNm) return null;
  const motion = createTargetMotion(target, context);
  if (!motion) return null;

  const relativeMotion = computeRelativeMotion(
    encounter.reference.motion,
    motion,
    encounter.distanceNm,
    bearingDeg,
    encounter.relativeAltFt,
  );
  const timeS = computeTimeToClosestApproachS(relativeMotion);
  if (timeS === 0 || timeS > CLOSEST_APPROACH_LOOKAHEAD_S) return null;
  return {
    timeS,
    distanceNm: predictDistanceNm(relativeMotion, timeS),
    position: predictPosition(motion, timeS),
  };
}

function applyAlertRules(target: Target, encounter: Encounter, settings: AlertSettings): void {
  const reachableDistanceNm = computeReachableDistanceNm(
    target,
    encounter,
    CONVERGING_LOOKAHEAD_S + MAX_POSITION_AGE_S,
  );
  const canReachWarningRange = reachableDistanceNm <= settings.warningRangeNm;
  if (!canReachWarningRange && encounter.distanceNm > settings.cautionRangeNm) return;

  encounter.alertLevel = computeAlertLevel(
    encounter,
    settings,
    encounter.reference.plannedHeightFt,
  );
  if (encounter.alertLevel !== 'warning') {
    if (canReachWarningRange) encounter.timeToWarningS = predictTimeToWarningS(target, encounter);
  } else if (isLimitedToCaution(target)) {
    encounter.alertLevel = 'caution';
  } else {
    encounter.isWithinHalfWarningRange = encounter.distanceNm <= settings.warningRangeNm / 2;
  }
}

/** Returns null for a target with neither a position nor a range. */
export function assessEncounter(
  tracked: TrackedTarget,
  reference: AlertReference,
  context: AssessmentContext,
): Encounter | null {
  const { draft } = tracked;
  const distanceNm = draft.position
    ? computeDistanceNm(reference.motion.position, draft.position)
    : measureBearinglessDistanceNm(tracked, reference, context);
  if (distanceNm === null) return null;

  const encounter: Encounter = {
    reference,
    context,
    distanceNm,
    relativeAltFt: null,
    isAltitudeApproximate: false,
    alertLevel: 'none',
    isWithinHalfWarningRange: false,
    timeToWarningS: null,
  };
  compareAltitudes(draft, encounter);
  if (!draft.exemption) applyAlertRules(draft, encounter, context.settings);
  return encounter;
}
