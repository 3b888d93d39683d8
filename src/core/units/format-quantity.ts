import { METERS_PER_FOOT, METERS_PER_NM } from './conversions';
import { getDistanceUnit, getLengthUnit, getSpeedUnit, type Units } from './units';

/** A formatted number and its unit symbol, apart so that each can have its own text style. */
export interface Quantity {
  value: string;
  unit: string;
}

/** Shorter distances are displayed in feet or meters. */
const SHORT_DISTANCE_NM = 0.2;

const integerFormat = new Intl.NumberFormat('en-US');

/** Rounds `value`, groups its thousands and uses the typographic minus sign. */
export function formatInteger(value: number): string {
  const magnitude = Math.round(Math.abs(value));
  const sign = value < 0 && magnitude > 0 ? '−' : '';
  return sign + integerFormat.format(magnitude);
}

export function formatSignedInteger(value: number): string {
  return (Math.round(value) > 0 ? '+' : '') + formatInteger(value);
}

export function formatQuantity({ value, unit }: Quantity): string {
  return unit === '' ? value : `${value} ${unit}`;
}

export function toLengthQuantity(lengthFt: number, units: Units): Quantity {
  const { symbol, factor } = getLengthUnit(units);
  return { value: formatInteger(lengthFt * factor), unit: symbol };
}

export function toSpeedQuantity(speedKt: number, units: Units): Quantity {
  const { symbol, factor } = getSpeedUnit(units);
  return { value: formatInteger(speedKt * factor), unit: symbol };
}

export function toDistanceQuantity(distanceNm: number, units: Units): Quantity {
  if (distanceNm < SHORT_DISTANCE_NM) {
    const { symbol, factor } = getLengthUnit(units);
    const length = ((distanceNm * METERS_PER_NM) / METERS_PER_FOOT) * factor;
    return { value: formatInteger(Math.round(length / 10) * 10), unit: symbol };
  }
  const { symbol, factor } = getDistanceUnit(units);
  const distance = distanceNm * factor;
  return { value: distance < 9.95 ? distance.toFixed(1) : formatInteger(distance), unit: symbol };
}

export function formatLength(lengthFt: number, units: Units): string {
  return formatQuantity(toLengthQuantity(lengthFt, units));
}

export function formatSpeed(speedKt: number, units: Units): string {
  return formatQuantity(toSpeedQuantity(speedKt, units));
}

export function formatDistance(distanceNm: number, units: Units): string {
  return formatQuantity(toDistanceQuantity(distanceNm, units));
}

/** The radius of a ring on the map, without trailing zeros. */
export function toRadiusQuantity(radiusNm: number, units: Units): Quantity {
  const { symbol, factor } = getDistanceUnit(units);
  return { value: String(Number((radiusNm * factor).toFixed(2))), unit: symbol };
}
