import { getVerticalTrend } from '../descriptions/target-altitude';
import type { Separation, Target, TargetCategory } from '../traffic/target';
import { getClockHour, getCompassPoint } from '../units/format-direction';
import type { Units } from '../units/units';
import type { AlertEvent, AlertSource, SourceAlertEvent, TargetAlertEvent } from './alert-event';
import { formatSpokenDistance, formatSpokenLength, spellNumber } from './spoken-quantities';

const SAME_ALTITUDE_FT = 50;

/** A callout interrupts one of lower priority. */
export const CALLOUT_PRIORITY: Record<AlertEvent['type'], number> = {
  sourceRecovered: 1,
  caution: 2,
  sourceLost: 3,
  converging: 4,
  warningStale: 5,
  warning: 6,
};

const SPOKEN_CATEGORIES: Partial<Record<TargetCategory, string>> = {
  helicopter: 'Helicopter',
  glider: 'Glider',
  lighterThanAir: 'Balloon',
  parachutist: 'Parachutist',
  ultralight: 'Ultralight',
  rocket: 'Rocket',
  surfaceVehicle: 'Vehicle',
  obstacle: 'Obstacle',
};

const SPOKEN_SOURCES: Record<AlertSource, string> = {
  receiver: 'Receiver',
  bluetooth: 'Bluetooth',
  gps: 'GPS',
  ownDrone: 'Signal from your drone',
};

export interface CalloutOptions {
  units: Units;
  /** The ownship's track when directions are to be clock positions; null for compass directions. */
  clockReferenceDeg: number | null;
}

function formatDirection(bearingDeg: number | null, clockReferenceDeg: number | null): string {
  if (bearingDeg === null) return 'direction unknown';
  if (clockReferenceDeg === null) return getCompassPoint(bearingDeg).name;
  return `${spellNumber(getClockHour(bearingDeg, clockReferenceDeg))} o'clock`;
}

function formatRelativeAltitude(
  { relativeAltFt, isAltitudeApproximate }: Separation,
  units: Units,
): string {
  if (relativeAltFt === null) return 'altitude unknown';
  if (Math.abs(relativeAltFt) < SAME_ALTITUDE_FT) {
    return isAltitudeApproximate ? 'about the same altitude' : 'same altitude';
  }
  const length = formatSpokenLength(Math.abs(relativeAltFt), units);
  return `${isAltitudeApproximate ? 'about ' : ''}${length} ${relativeAltFt > 0 ? 'above' : 'below'}`;
}

function formatSubject({ kind, category }: Target): string {
  return kind === 'drone' ? 'Drone' : (SPOKEN_CATEGORIES[category] ?? 'Aircraft');
}

function formatLocation(
  separation: Separation,
  { units, clockReferenceDeg }: CalloutOptions,
): string {
  return [
    formatDirection(separation.bearingDeg, clockReferenceDeg),
    formatSpokenDistance(separation.distanceNm, units),
    formatRelativeAltitude(separation, units),
  ].join(', ');
}

function formatTrend(target: Target): string {
  const trend = getVerticalTrend(target);
  return trend ? `, ${trend}` : '';
}

function isEventCurrent(eventType: TargetAlertEvent['type'], target: Target): boolean {
  switch (eventType) {
    case 'converging':
      return target.timeToWarningS !== null;
    case 'warningStale':
      return target.isStale && target.alertLevel === 'warning';
    default:
      return target.alertLevel === eventType;
  }
}

/** Describes `target` as it is now. Returns null when the event no longer applies to it. */
export function formatTargetCallout(
  eventType: TargetAlertEvent['type'],
  target: Target,
  options: CalloutOptions,
): string | null {
  const { separation, ownDroneSeparation } = target;
  if (!separation || !isEventCurrent(eventType, target)) return null;

  const subject = formatSubject(target) + (ownDroneSeparation ? ' near your drone' : '');
  const location = ownDroneSeparation
    ? formatLocation(ownDroneSeparation, { ...options, clockReferenceDeg: null })
    : formatLocation(separation, options);
  if (target.isStale) return `${subject}, signal lost, last seen ${location}.`;
  return `${subject}, ${location}${formatTrend(target)}${eventType === 'converging' ? ', converging' : ''}.`;
}

export function formatSourceCallout({ type, source }: SourceAlertEvent): string {
  return `${SPOKEN_SOURCES[source]} ${type === 'sourceLost' ? 'lost' : 'restored'}.`;
}

export function formatTestCallout(units: Units): string {
  const separation = {
    distanceNm: 1,
    bearingDeg: 45,
    relativeAltFt: 300,
    isAltitudeApproximate: false,
  };
  return `Test. Helicopter, ${formatLocation(separation, { units, clockReferenceDeg: null })}.`;
}
