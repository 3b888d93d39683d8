import type { Height, Separation, Target } from '../traffic/target';
import {
  formatInteger,
  formatLength,
  formatSignedInteger,
  toLengthQuantity,
  type Quantity,
} from '../units/format-quantity';
import { getLengthUnit, type Units } from '../units/units';

const MIN_TREND_RATE_FPM = 500;

/** The step of a displayed relative altitude, in each length unit. */
const RELATIVE_ALTITUDE_STEPS = { aircraft: { ft: 100, m: 10 }, drone: { ft: 10, m: 5 } };

export type VerticalTrend = 'climbing' | 'descending';

export function getVerticalTrend({ verticalRateFpm, isStale }: Target): VerticalTrend | null {
  if (isStale || verticalRateFpm === null || Math.abs(verticalRateFpm) < MIN_TREND_RATE_FPM) {
    return null;
  }
  return verticalRateFpm > 0 ? 'climbing' : 'descending';
}

function roundRelativeAltitude(relativeAltFt: number, kind: Target['kind'], units: Units): number {
  const step = RELATIVE_ALTITUDE_STEPS[kind][units.length];
  return Math.round((relativeAltFt * getLengthUnit(units).factor) / step) * step;
}

/** Returns a lowercase phrase: "300 ft above", "about 300 ft below" or "altitude unknown". */
export function formatRelativeAltitude(
  { relativeAltFt, isAltitudeApproximate }: Separation,
  kind: Target['kind'],
  units: Units,
): string {
  if (relativeAltFt === null) return 'altitude unknown';
  const value = roundRelativeAltitude(relativeAltFt, kind, units);
  const length = `${formatInteger(Math.abs(value))} ${getLengthUnit(units).symbol}`;
  const phrase = value === 0 ? 'same altitude' : `${length} ${value > 0 ? 'above' : 'below'}`;
  return isAltitudeApproximate ? `about ${phrase}` : phrase;
}

/** Returns "+300", or "~+300" for an approximate altitude. */
export function formatSignedRelativeAltitude(
  { separation, kind }: Target,
  units: Units,
): string | null {
  if (separation === null || separation.relativeAltFt === null) return null;
  const text = formatSignedInteger(roundRelativeAltitude(separation.relativeAltFt, kind, units));
  return separation.isAltitudeApproximate ? `~${text}` : text;
}

/** Returns the altitude above sea level, or else the pressure altitude. */
export function toAltitudeQuantity(
  { altMslFt, pressureAltFt }: Target,
  units: Units,
): (Quantity & { datum: 'MSL' | 'pressure' }) | null {
  if (altMslFt !== null) return { ...toLengthQuantity(altMslFt, units), datum: 'MSL' };
  if (pressureAltFt === null) return null;
  return { ...toLengthQuantity(pressureAltFt, units), datum: 'pressure' };
}

export function formatHeight({ valueFt, reference }: Height, units: Units): string {
  return `${formatLength(valueFt, units)} ${reference === 'ground' ? 'AGL' : 'above takeoff'}`;
}

export function toVerticalRateQuantity(verticalRateFpm: number, units: Units): Quantity {
  const ratePerMinute = verticalRateFpm * getLengthUnit(units).factor;
  return {
    value: formatSignedInteger(Math.round(ratePerMinute / 10) * 10),
    unit: units.length === 'ft' ? 'fpm' : 'm/min',
  };
}
