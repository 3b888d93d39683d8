import type { Separation } from '../traffic/target';
import type { TrackedTarget } from '../traffic/tracked-target';
import { ALERT_LEVEL_RANK } from './alert-level';
import { assessEncounter, type Encounter } from './assess-encounter';
import type { AssessmentContext } from './assessment-context';
import { findExemption, isMatchingOwnship } from './exemptions';

const CONFIRMING_REPORT_COUNT = 2;

/** On a tie the earlier reference stays, so that "near your drone" is said only when it adds something. */
function isMoreUrgent(candidate: Encounter, current: Encounter): boolean {
  if (candidate.alertLevel !== current.alertLevel) {
    return ALERT_LEVEL_RANK[candidate.alertLevel] > ALERT_LEVEL_RANK[current.alertLevel];
  }
  return (candidate.timeToWarningS ?? Infinity) < (current.timeToWarningS ?? Infinity);
}

function selectMinimum(first: number | null, second: number | null): number | null {
  return first === null || second === null ? (first ?? second) : Math.min(first, second);
}

function combineEncounters(
  current: Encounter,
  candidate: Encounter,
  isOwnDrone: boolean,
): Encounter {
  let combined = current;
  if (isMoreUrgent(candidate, current)) {
    combined = isOwnDrone
      ? { ...candidate, separation: current.separation, ownDroneSeparation: candidate.separation }
      : candidate;
  }
  return {
    ...combined,
    warningDistanceNm: selectMinimum(current.warningDistanceNm, candidate.warningDistanceNm),
    timeToWarningS:
      combined.alertLevel === 'warning'
        ? null
        : selectMinimum(current.timeToWarningS, candidate.timeToWarningS),
  };
}

function assessAllReferences(tracked: TrackedTarget, context: AssessmentContext): Encounter | null {
  const { center, otherReferences } = context;
  let combined = center && assessEncounter(tracked, center, context);
  if (!combined || otherReferences.length === 0) return combined;
  for (const reference of otherReferences) {
    const encounter = assessEncounter(tracked, reference, context);
    if (encounter) combined = combineEncounters(combined, encounter, reference.isOwnDrone);
  }
  return combined;
}

function isSameSeparation(first: Separation | null, second: Separation | null): boolean {
  return (
    first?.distanceNm === second?.distanceNm &&
    first?.bearingDeg === second?.bearingDeg &&
    first?.relativeAltFt === second?.relativeAltFt &&
    first?.isAltitudeApproximate === second?.isAltitudeApproximate
  );
}

function hasAssessmentChanged({ draft, published }: TrackedTarget): boolean {
  return (
    draft.alertLevel !== published?.alertLevel ||
    draft.exemption !== published.exemption ||
    draft.altMslFt !== published.altMslFt ||
    draft.timeToWarningS !== published.timeToWarningS ||
    draft.closestApproach?.timeS !== published.closestApproach?.timeS ||
    !isSameSeparation(draft.separation, published.separation) ||
    !isSameSeparation(draft.ownDroneSeparation, published.ownDroneSeparation)
  );
}

/**
 * Only a report can end the match. Between reports the ownship flies on, away from a radar track
 * that is merely late.
 */
function updateOwnshipDuplicate(
  tracked: TrackedTarget,
  { ownshipState }: AssessmentContext,
  isNewPosition: boolean,
): void {
  const isDue =
    tracked.isOwnshipDuplicate === null || (tracked.isOwnshipDuplicate && isNewPosition);
  if (isDue && tracked.draft.position && ownshipState && !ownshipState.isGpsLost) {
    tracked.isOwnshipDuplicate = isMatchingOwnship(tracked.draft, ownshipState);
  }
}

function confirmPrediction(
  tracked: TrackedTarget,
  timeToWarningS: number | null,
  isNewPosition: boolean,
): number | null {
  if (timeToWarningS === null) tracked.predictedReportCount = 0;
  else if (isNewPosition) tracked.predictedReportCount += 1;
  return tracked.predictedReportCount >= CONFIRMING_REPORT_COUNT ? timeToWarningS : null;
}

/** Updates the displayed alert fields of `tracked`. `isNewPosition` is true for a position report. */
export function assessTarget(
  tracked: TrackedTarget,
  context: AssessmentContext,
  isNewPosition: boolean,
): void {
  const { draft } = tracked;
  const { pressureOffsetFt } = context;
  updateOwnshipDuplicate(tracked, context, isNewPosition);
  draft.exemption = findExemption(draft, tracked.isOwnshipDuplicate === true, context.settings);
  if (draft.source === 'adsb') {
    draft.altMslFt =
      draft.pressureAltFt === null || pressureOffsetFt === null
        ? null
        : Math.round(draft.pressureAltFt - pressureOffsetFt);
  }

  const encounter = assessAllReferences(tracked, context);
  draft.separation = encounter?.separation ?? null;
  draft.closestApproach = encounter?.closestApproach ?? null;
  draft.timeToWarningS = confirmPrediction(
    tracked,
    encounter?.timeToWarningS ?? null,
    isNewPosition,
  );
  const isLevelFrozen = draft.isStale && encounter !== null && draft.exemption === null;
  if (!isLevelFrozen) {
    draft.alertLevel = encounter?.alertLevel ?? 'none';
    draft.ownDroneSeparation = encounter?.ownDroneSeparation ?? null;
    tracked.warningDistanceNm = encounter?.warningDistanceNm ?? null;
  }
  if (tracked.published && hasAssessmentChanged(tracked)) tracked.published = null;
}
