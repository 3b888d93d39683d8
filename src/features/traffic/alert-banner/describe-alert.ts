import { isBannerTarget } from '../../../core/alerts/banner-target';
import { capitalizeText, joinText } from '../../../core/descriptions/join-text';
import {
  formatRelativeAltitude,
  getVerticalTrend,
} from '../../../core/descriptions/target-altitude';
import {
  getCategoryLabel,
  getShortId,
  getTargetTitle,
} from '../../../core/descriptions/target-identity';
import {
  describeClosestApproach,
  describeClosestTime,
  describeTimeToWarning,
} from '../../../core/descriptions/target-status';
import type { Separation, Target } from '../../../core/traffic/target';
import type { Ownship } from '../../../core/traffic/traffic-snapshot';
import { getClockHour, getCompassPoint } from '../../../core/units/format-direction';
import { formatDistance } from '../../../core/units/format-quantity';
import { formatAge } from '../../../core/units/format-time';
import type { Units } from '../../../core/units/units';

interface AlertContext {
  nowMs: number;
  ownship: Ownship | null;
  hasFixedSite: boolean;
  units: Units;
}

export interface AlertDescription {
  /** "Helicopter" */
  type: string;
  /** "Helicopter N911MH" */
  subject: string;
  /** "0.8 NM northeast" */
  position: string;
  /** "300 ft above, descending" */
  detail: string;
  /** "Warning in 16 s", for a converging target. */
  countdown: string | null;
  /** "Closest in 36 s at 0.2 NM" */
  prediction: string | null;
  /** "Closest in 36 s" */
  shortPrediction: string | null;
}

/**
 * Returns the warning targets, then the converging ones. Unmuted targets lead each group, so that
 * the banner's Mute button always acts on one that is sounding.
 */
export function selectBannerTargets(targets: readonly Target[]): Target[] {
  return targets
    .filter(isBannerTarget)
    .sort(
      (first, second) =>
        Number(second.alertLevel === 'warning') - Number(first.alertLevel === 'warning') ||
        Number(first.mutedUntilMs !== null) - Number(second.mutedUntilMs !== null) ||
        Number(first.isStale) - Number(second.isStale) ||
        (first.timeToWarningS ?? 0) - (second.timeToWarningS ?? 0),
    );
}

/** Gives a clock position relative to `trackDeg`, or a compass direction when that is null. */
function formatPosition(
  { distanceNm, bearingDeg }: Separation,
  trackDeg: number | null,
  units: Units,
): string {
  const distance = formatDistance(distanceNm, units);
  if (bearingDeg === null) return `${distance} away`;
  if (trackDeg === null) return `${distance} ${getCompassPoint(bearingDeg).name}`;
  return `${distance}, ${getClockHour(bearingDeg, trackDeg)} o'clock`;
}

function describePosition(target: Target, { ownship, hasFixedSite, units }: AlertContext): string {
  if (target.ownDroneSeparation !== null) return 'near your drone';
  if (target.separation === null) return 'position unknown';
  const trackDeg = ownship?.isInFlight && !hasFixedSite ? ownship.trackDeg : null;
  return formatPosition(target.separation, trackDeg, units);
}

function describeOrigin(
  { ownDroneSeparation }: Target,
  { hasFixedSite, units }: AlertContext,
): string | null {
  if (ownDroneSeparation !== null) {
    return `${formatDistance(ownDroneSeparation.distanceNm, units)} from it`;
  }
  return hasFixedSite ? 'from the site' : null;
}

/** Returns the reason that `target` cannot be predicted, or null when it can. */
function describeMissingData(target: Target, nowMs: number): string | null {
  if (target.isStale) return `Signal lost ${formatAge(nowMs - target.lastSeenAtMs)}`;
  return target.position === null ? 'Direction unknown' : null;
}

export function describeAlert(target: Target, context: AlertContext): AlertDescription {
  const { closestApproach: approach, kind } = target;
  const { nowMs, units } = context;
  const type = kind === 'drone' ? 'Drone' : getCategoryLabel(target);
  const separation = target.ownDroneSeparation ?? target.separation;
  const altitude = separation && formatRelativeAltitude(separation, kind, units);
  const detailParts = [describeOrigin(target, context), altitude, getVerticalTrend(target)];
  const missingData = describeMissingData(target, nowMs);
  return {
    type,
    subject: joinText([type, getShortId(target)], ' '),
    position: describePosition(target, context),
    detail: capitalizeText(joinText(detailParts, ', ')),
    countdown: describeTimeToWarning(target),
    prediction: missingData ?? (approach && describeClosestApproach(approach, units)),
    shortPrediction: missingData ?? (approach && describeClosestTime(approach)),
  };
}

/** Summarizes the banner targets after the first. Returns null when there are none. */
export function describeOtherAlerts(
  [next, ...remaining]: readonly Target[],
  context: AlertContext,
): string | null {
  if (!next) return null;
  const state = describeTimeToWarning(next)?.toLowerCase() ?? describePosition(next, context);
  const summary = `Also ${getTargetTitle(next)}, ${state}`;
  return remaining.length === 0 ? summary : `${summary}, and ${remaining.length} more`;
}
