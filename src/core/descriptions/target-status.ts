import type { AlertExemption, ClosestApproach, Target } from '../traffic/target';
import { getCompassPoint } from '../units/format-direction';
import {
  formatDistance,
  formatQuantity,
  formatSpeed,
  toDistanceQuantity,
} from '../units/format-quantity';
import { formatAge, formatDuration } from '../units/format-time';
import type { Units } from '../units/units';
import { capitalizeText, joinText } from './join-text';
import { formatRelativeAltitude, getVerticalTrend, toAltitudeQuantity } from './target-altitude';
import { EMERGENCY_LABELS, getCategoryLabel, getTargetTitle } from './target-identity';

const EXEMPTION_REASONS: Record<AlertExemption, string> = {
  groundTraffic: 'ground traffic',
  ownDrone: 'your drone',
  ownshipDuplicate: 'probably you',
  kindDisabled: 'turned off in Alerts',
};

/** A converging target outranks a caution, although its alert level is unchanged. */
const THREAT_RANKS = { warning: 3, converging: 2, caution: 1 };
type Threat = keyof typeof THREAT_RANKS;

export function getThreat({ alertLevel, timeToWarningS }: Target): Threat | null {
  if (alertLevel === 'warning') return 'warning';
  if (timeToWarningS !== null) return 'converging';
  return alertLevel === 'caution' ? 'caution' : null;
}

/** Returns 0 for a target that is no threat, and more for each higher threat. */
export function getThreatRank(target: Target): number {
  const threat = getThreat(target);
  return threat === null ? 0 : THREAT_RANKS[threat];
}

export function describeAlertLevel({ alertLevel, exemption, separation }: Target): string {
  if (alertLevel !== 'none') return capitalizeText(alertLevel);
  if (exemption !== null) return `None (${EXEMPTION_REASONS[exemption]})`;
  return separation === null ? 'Not assessed' : 'None';
}

/** Formats the time left as "9:41". */
export function formatCountdown(remainingMs: number): string {
  const seconds = Math.max(0, Math.ceil(remainingMs / 1000));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

function formatSeconds(durationS: number): string {
  const seconds = Math.round(durationS);
  return seconds < 120 ? `${seconds} s` : formatDuration(seconds * 1000);
}

/** Returns null unless the target is converging. */
export function describeTimeToWarning({ timeToWarningS }: Target): string | null {
  return timeToWarningS === null ? null : `Warning in ${formatSeconds(timeToWarningS)}`;
}

export function describeClosestTime({ timeS }: ClosestApproach): string {
  return `Closest in ${formatSeconds(timeS)}`;
}

export function describeClosestApproach(approach: ClosestApproach, units: Units): string {
  const distance = toDistanceQuantity(approach.distanceNm, units);
  const prefix = describeClosestTime(approach);
  // "At 900 ft" would read as an altitude.
  return distance.unit === units.length
    ? `${prefix}, ${formatQuantity(distance)} away`
    : `${prefix} at ${formatQuantity(distance)}`;
}

function describeSituation(target: Target): string | null {
  if (target.ownDroneSeparation !== null) return 'near your drone';
  if (target.isOnGround) return 'on ground';
  if (target.alertLevel !== 'warning' || target.closestApproach === null) return null;
  return describeClosestTime(target.closestApproach).toLowerCase();
}

/** Returns the second line of the target's row. With `isShort`, it has one fact instead of two. */
export function describeTargetStatus(
  target: Target,
  nowMs: number,
  units: Units,
  { isShort = false } = {},
): string {
  const { mutedUntilMs, speedKt } = target;
  const timeToWarning = describeTimeToWarning(target);
  if (target.isStale) return `Last seen ${formatAge(nowMs - target.lastSeenAtMs)}`;
  if (timeToWarning !== null) return timeToWarning;
  if (mutedUntilMs !== null) return `Muted for ${Math.ceil((mutedUntilMs - nowMs) / 60_000)} min`;

  const category = getCategoryLabel(target);
  const situation = describeSituation(target);
  if (isShort) return capitalizeText(situation ?? category);
  const speed = speedKt === null ? null : formatSpeed(speedKt, units);
  return joinText([category, situation ?? speed]);
}

/** Returns the relative altitude, or the target's own when there is nothing to compare it with. */
export function describeTargetAltitude(target: Target, units: Units): string {
  const { separation } = target;
  if (separation !== null && separation.relativeAltFt !== null) {
    return formatRelativeAltitude(separation, target.kind, units);
  }
  const altitude = toAltitudeQuantity(target, units);
  return altitude ? `${formatQuantity(altitude)} ${altitude.datum}` : 'altitude unknown';
}

/** Returns the text that a screen reader speaks for a marker or a new alert. */
export function describeTarget(target: Target, units: Units): string {
  const { separation, emergency } = target;
  const bearingDeg = separation?.bearingDeg ?? null;
  return joinText(
    [
      getTargetTitle(target),
      getThreat(target),
      target.ownDroneSeparation && 'near your drone',
      emergency && EMERGENCY_LABELS[emergency],
      separation && formatDistance(separation.distanceNm, units),
      bearingDeg === null ? null : getCompassPoint(bearingDeg).name,
      describeTargetAltitude(target, units),
      getVerticalTrend(target),
      target.isStale ? 'signal lost' : null,
      target.mutedUntilMs === null ? null : 'muted',
    ],
    ', ',
  );
}
