import type { Metar, WeatherAlert } from '@drone-airspace/contract';

import { METERS_PER_STATUTE_MILE } from '../units/conversions';
import { formatInteger, formatLength, type Quantity } from '../units/format-quantity';
import { formatClockTime } from '../units/format-time';
import type { Units } from '../units/units';

/** The minimum visibility of 14 CFR 107.51. */
export const MIN_DRONE_VISIBILITY_M = 3 * METERS_PER_STATUTE_MILE;

const HPA_PER_INHG = 33.8639;
/** Stations report no more than 10 statute miles, or 10 km. */
const MAX_REPORTED_VISIBILITY = 10;
/** Absorbs the floating-point error of a unit conversion before rounding down. */
const ROUNDING_TOLERANCE = 1e-6;

/** Compares whole meters, so that a reported 3 SM is never below the minimum after a conversion. */
export function isBelowMinVisibility(visibilityM: number | null): boolean {
  return visibilityM !== null && visibilityM < Math.floor(MIN_DRONE_VISIBILITY_M);
}

export function toTemperatureQuantity(tempC: number, units: Units): Quantity {
  return units.length === 'ft'
    ? { value: `${formatInteger(tempC * 1.8 + 32)}°`, unit: 'F' }
    : { value: `${formatInteger(tempC)}°`, unit: 'C' };
}

/** Rounds down, so that a visibility just under a legal minimum never reads as that minimum. */
export function toVisibilityQuantity(visibilityM: number, units: Units): Quantity {
  const unit = units.length === 'ft' ? 'SM' : 'km';
  const metersPerUnit = unit === 'SM' ? METERS_PER_STATUTE_MILE : 1000;
  const visibility = visibilityM / metersPerUnit + ROUNDING_TOLERANCE;
  if (visibility >= MAX_REPORTED_VISIBILITY) return { value: `${MAX_REPORTED_VISIBILITY}+`, unit };
  const stepsPerUnit = visibility < 1 ? 100 : 10;
  return { value: String(Math.floor(visibility * stepsPerUnit) / stepsPerUnit), unit };
}

export function toAltimeterQuantity(altimeterHpa: number, units: Units): Quantity {
  return units.length === 'ft'
    ? { value: (altimeterHpa / HPA_PER_INHG).toFixed(2), unit: 'inHg' }
    : { value: altimeterHpa.toFixed(0), unit: 'hPa' };
}

export function formatCeiling(metar: Metar | null, units: Units): string {
  if (metar === null) return 'Unknown';
  if (metar.ceilingAglFt !== null) return `${formatLength(metar.ceilingAglFt, units)} AGL`;
  return metar.hasCeiling === false ? 'None' : 'Unknown';
}

export function formatAlertPeriod({ onset, expires }: WeatherAlert, nowEpochMs: number): string {
  const end =
    expires === null ? 'further notice' : formatClockTime(Date.parse(expires), nowEpochMs);
  if (onset === null || Date.parse(onset) <= nowEpochMs) return `Until ${end}`;
  return `From ${formatClockTime(Date.parse(onset), nowEpochMs)} until ${end}`;
}
