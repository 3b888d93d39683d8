import { UNKNOWN_DISTANCE_NM, type TrackedTarget } from '../traffic/tracked-target';
import { ALERT_LEVEL_RANK } from './alert-level';
import { assessEncounter, type Encounter } from './assess-encounter';
import type { AssessmentContext } from './assessment-context';
import { findExemption, isMatchingOwnship } from './exemptions';

/** Transmitters send one position several times until the next is due. */
const POSITION_INTERVAL_MS = 1000;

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

/** Returns the more urgent encounter, with the earliest entry into either warning volume. */
function combineEncounters(current: Encounter, candidate: Encounter): Encounter {
  const moreUrgent = isMoreUrgent(candidate, current) ? candidate : current;
  return {
    ...moreUrgent,
    isWithinHalfWarningRange:
      current.isWithinHalfWarningRange || candidate.isWithinHalfWarningRange,
    timeToWarningS:
      moreUrgent.alertLevel === 'warning'
        ? null
        : selectMinimum(current.timeToWarningS, candidate.timeToWarningS),
  };
}

/** Records the encounter with the alert center, and returns the combination of all encounters. */
function assessAllReferences(tracked: TrackedTarget, context: AssessmentContext): Encounter | null {
  const { center, otherReferences } = context;
  let combined = center && assessEncounter(tracked, center, context);
  tracked.centerEncounter = combined;
  tracked.distanceNm = combined ? combined.distanceNm : UNKNOWN_DISTANCE_NM;
  if (!combined || otherReferences.length === 0) return combined;

  for (const reference of otherReferences) {
    const encounter = assessEncounter(tracked, reference, context);
    if (encounter) combined = combineEncounters(combined, encounter);
    if (!combined.reference.isOwnDrone) tracked.centerEncounter = combined;
  }
  return combined;
}

function compareWithOwnship(tracked: TrackedTarget, { ownshipState }: AssessmentContext): void {
  if (tracked.draft.position && ownshipState && !ownshipState.isGpsLost) {
    tracked.isOwnshipDuplicate = isMatchingOwnship(tracked.draft, ownshipState);
  }
}

/** A prediction needs a second report, and a repeated transmission of the first is not one. */
function recordPredictingReport(tracked: TrackedTarget): void {
  const { position, lastSeenAtMs } = tracked.draft;
  tracked.prediction ??= { firstPosition: position, firstAtMs: lastSeenAtMs, isConfirmed: false };
  const { firstPosition, firstAtMs } = tracked.prediction;
  tracked.prediction.isConfirmed ||=
    lastSeenAtMs - firstAtMs >= POSITION_INTERVAL_MS ||
    position?.lat !== firstPosition?.lat ||
    position?.lon !== firstPosition?.lon;
}

/**
 * Updates what decides the alerts of `tracked`, and leaves what is only displayed to
 * `publishTarget`. `isNewPosition` is true for a position report.
 */
export function assessTarget(
  tracked: TrackedTarget,
  context: AssessmentContext,
  isNewPosition: boolean,
): void {
  const { draft } = tracked;
  // Only a report can end the match: between reports the ownship flies away from its radar track.
  if (tracked.isOwnshipDuplicate === null || (tracked.isOwnshipDuplicate && isNewPosition)) {
    compareWithOwnship(tracked, context);
  }
  draft.exemption = findExemption(draft, tracked.isOwnshipDuplicate === true, context.settings);

  tracked.isAssessmentPublished = false;

  const encounter = assessAllReferences(tracked, context);
  if (encounter === null || encounter.timeToWarningS === null) {
    tracked.prediction = null;
    draft.timeToWarningS = null;
  } else {
    if (isNewPosition) recordPredictingReport(tracked);
    draft.timeToWarningS = tracked.prediction?.isConfirmed ? encounter.timeToWarningS : null;
  }

  const isLevelFrozen = draft.isStale && encounter !== null && draft.exemption === null;
  if (isLevelFrozen) return;
  tracked.levelEncounter = encounter;
  draft.alertLevel = encounter ? encounter.alertLevel : 'none';
  tracked.levelRank = ALERT_LEVEL_RANK[draft.alertLevel];
}
