import { predictClosestApproach, type Encounter } from '../alerts/assess-encounter';
import { computeBearingDeg } from '../geo/geodesy';
import { getGeoidHeightFt } from '../geo/geoid';
import type { Separation, Target } from './target';
import type { TrackedTarget } from './tracked-target';

function computeAltMslFt(target: Target, pressureOffsetFt: number | null): number | null {
  if (target.source === 'remoteId') {
    return target.position && target.altGeoFt !== null
      ? target.altGeoFt - getGeoidHeightFt(target.position)
      : null;
  }
  return target.pressureAltFt !== null && pressureOffsetFt !== null
    ? Math.round(target.pressureAltFt - pressureOffsetFt)
    : null;
}

function createSeparation({ position }: Target, encounter: Encounter): Separation {
  return {
    distanceNm: encounter.distanceNm,
    bearingDeg: position && computeBearingDeg(encounter.reference.motion.position, position),
    relativeAltFt: encounter.relativeAltFt,
    isAltitudeApproximate: encounter.isAltitudeApproximate,
  };
}

function updateGeometry({ draft, centerEncounter, levelEncounter }: TrackedTarget): void {
  const separation = centerEncounter && createSeparation(draft, centerEncounter);
  const ownDroneSeparation = levelEncounter?.reference.isOwnDrone
    ? createSeparation(draft, levelEncounter)
    : null;
  const bearingDeg = (ownDroneSeparation ?? separation)?.bearingDeg ?? null;
  draft.separation = separation;
  draft.ownDroneSeparation = ownDroneSeparation;
  draft.closestApproach =
    levelEncounter && bearingDeg !== null
      ? predictClosestApproach(draft, levelEncounter, bearingDeg)
      : null;
}

function isSameSeparation(first: Separation | null, second: Separation | null): boolean {
  return (
    first?.distanceNm === second?.distanceNm &&
    first?.bearingDeg === second?.bearingDeg &&
    first?.relativeAltFt === second?.relativeAltFt &&
    first?.isAltitudeApproximate === second?.isAltitudeApproximate
  );
}

function hasAssessmentChanged(draft: Target, published: Target): boolean {
  return (
    draft.alertLevel !== published.alertLevel ||
    draft.exemption !== published.exemption ||
    draft.altMslFt !== published.altMslFt ||
    draft.timeToWarningS !== published.timeToWarningS ||
    draft.closestApproach?.timeS !== published.closestApproach?.timeS ||
    !isSameSeparation(draft.separation, published.separation) ||
    !isSameSeparation(draft.ownDroneSeparation, published.ownDroneSeparation)
  );
}

/**
 * Returns an immutable copy, which keeps its identity until the target changes. The values that no
 * alert depends on are computed here, once for any number of reports. `pressureOffsetFt` is pressure
 * altitude minus MSL altitude.
 */
export function publishTarget(tracked: TrackedTarget, pressureOffsetFt: number | null): Target {
  const { draft, published } = tracked;
  if (published && tracked.isAssessmentPublished) return published;

  tracked.isAssessmentPublished = true;
  draft.altMslFt = computeAltMslFt(draft, pressureOffsetFt);
  updateGeometry(tracked);
  if (published && !hasAssessmentChanged(draft, published)) return published;
  tracked.published = { ...draft };
  return tracked.published;
}
