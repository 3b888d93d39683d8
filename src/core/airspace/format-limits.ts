import type { AltitudeLimit } from '@drone-airspace/contract';

import { formatLength, toLengthQuantity } from '../units/format-quantity';
import type { Units } from '../units/units';

interface Limits {
  floor: AltitudeLimit;
  ceiling: AltitudeLimit;
}

function formatHundreds(valueFt: number): string {
  return String(Math.round(valueFt / 100));
}

function isExclusive(limit: AltitudeLimit): boolean {
  return 'isExclusive' in limit && limit.isExclusive === true;
}

function formatLimit(limit: AltitudeLimit, units: Units): string {
  switch (limit.reference) {
    case 'surface':
      return 'Surface';
    case 'agl':
    case 'msl':
      return `${formatLength(limit.valueFt, units)} ${limit.reference.toUpperCase()}`;
    case 'flightLevel':
      return `FL${formatHundreds(limit.valueFt)}`;
    case 'unlimited':
      return 'unlimited';
    case 'overlyingAirspace':
      return 'the airspace above';
    case 'unknown':
      return limit.valueFt === undefined
        ? 'an unknown altitude'
        : `${formatLength(limit.valueFt, units)} (MSL or AGL not stated)`;
  }
}

function formatFloor({ floor, ceiling }: Limits, units: Units): string {
  if (floor.reference === 'unknown') return `From ${formatLimit(floor, units)}`;
  if (isExclusive(floor)) return `Above ${formatLimit(floor, units)}`;
  const hasSharedUnit =
    (floor.reference === 'msl' || floor.reference === 'agl') &&
    floor.reference === ceiling.reference;
  return hasSharedUnit ? toLengthQuantity(floor.valueFt, units).value : formatLimit(floor, units);
}

/** Formats a floor and a ceiling, such as "4,000 to 10,000 ft MSL". */
export function formatLimits(limits: Limits, units: Units): string {
  const { floor, ceiling } = limits;
  if ([floor, ceiling].every((limit) => limit.reference === 'unknown' && !('valueFt' in limit))) {
    return 'Altitudes not stated';
  }
  if (ceiling.reference === 'overlyingAirspace') return `${formatFloor(limits, units)} and up`;
  const preposition = isExclusive(ceiling) ? 'to below' : 'to';
  return `${formatFloor(limits, units)} ${preposition} ${formatLimit(ceiling, units)}`;
}

/** Formats a limit for the axis of a diagram, on which a plain number is MSL. */
export function formatAxisLimit(limit: AltitudeLimit, units: Units): string {
  switch (limit.reference) {
    case 'agl':
      return `${toLengthQuantity(limit.valueFt, units).value}\nAGL`;
    case 'msl':
      return toLengthQuantity(limit.valueFt, units).value;
    case 'overlyingAirspace':
      return '';
    default:
      return formatChartLimit(limit);
  }
}

/** Formats a limit as on a sectional chart, where a number is hundreds of feet MSL. */
export function formatChartLimit(limit: AltitudeLimit): string {
  switch (limit.reference) {
    case 'surface':
      return 'SFC';
    case 'agl':
      return `${formatHundreds(limit.valueFt)} AGL`;
    case 'msl':
      return formatHundreds(limit.valueFt);
    case 'flightLevel':
      return `FL${formatHundreds(limit.valueFt)}`;
    case 'unlimited':
      return 'UNL';
    case 'overlyingAirspace':
      return 'T';
    case 'unknown':
      return '?';
  }
}

/** Formats a height for the map, where a number without a unit is read as feet. */
export function formatChartHeight(heightFt: number, units: Units): string {
  return units.length === 'ft'
    ? toLengthQuantity(heightFt, units).value
    : formatLength(heightFt, units);
}
