import { number } from 'yup';

import { parseNumber } from './parse-number';
import { getDistanceUnit, getLengthUnit, type DisplayUnit, type Units } from './units';

/** A form field's value: an exact number in the stored unit, or typed text in the display unit. */
export type QuantityInput = number | string | null;

export interface InputUnit extends DisplayUnit {
  numberFormat: Intl.NumberFormat;
}

const INTEGER_FORMAT = new Intl.NumberFormat('en-US', { maximumFractionDigits: 0 });
const DISTANCE_FORMAT = new Intl.NumberFormat('en-US', {
  minimumFractionDigits: 1,
  maximumFractionDigits: 2,
});

/** The unit of an identifier such as a port. */
export const UNITLESS_INPUT: InputUnit = {
  symbol: '',
  factor: 1,
  numberFormat: new Intl.NumberFormat('en-US', { useGrouping: false }),
};

export function getDistanceInputUnit(units: Units): InputUnit {
  return { ...getDistanceUnit(units), numberFormat: DISTANCE_FORMAT };
}

export function getLengthInputUnit(units: Units): InputUnit {
  return { ...getLengthUnit(units), numberFormat: INTEGER_FORMAT };
}

/** Returns the text that a field displays for `input`. */
export function formatInputText(input: QuantityInput, unit: InputUnit): string {
  return typeof input === 'number' ? unit.numberFormat.format(input * unit.factor) : (input ?? '');
}

/** Formats `storedValue` with the precision of its field, followed by the unit symbol. */
export function formatInputQuantity(storedValue: number, unit: InputUnit): string {
  return `${formatInputText(storedValue, unit)} ${unit.symbol}`.trim();
}

export interface QuantityRule {
  /** The field's name at the start of an error message. */
  label: string;
  unit: InputUnit;
  /** In the stored unit, as is `max`. */
  min: number;
  max: number;
}

/**
 * Creates a schema that casts a `QuantityInput` to the stored unit and checks its limits.
 * Typing the rounded display of a limit, or of `comparedValue`, yields that exact value: "30" m is
 * accepted where the minimum is 100 ft.
 */
export function createQuantitySchema(rule: QuantityRule, comparedValue?: number) {
  const { label, unit, min, max } = rule;
  const format = { unitSymbol: unit.symbol, min: min * unit.factor, max: max * unit.factor };
  const exactValues = comparedValue === undefined ? [min, max] : [comparedValue, min, max];

  function castText(text: string): number | null {
    if (text.trim() === '') return null;
    const { value } = parseNumber(text, format);
    if (value === null) return NaN;
    const exactValue = exactValues.find(
      (candidate) => parseNumber(formatInputText(candidate, unit), format).value === value,
    );
    return exactValue ?? value / unit.factor;
  }

  const rangeMessage = `${label} must be from ${formatInputText(min, unit)} to ${formatInputQuantity(max, unit)}.`;
  return number()
    .transform((value: unknown, input: unknown) =>
      typeof input === 'string' ? castText(input) : value,
    )
    .typeError(
      ({ originalValue }) =>
        `${label} ${parseNumber(String(originalValue), format).hint ?? 'must be a number'}.`,
    )
    .required(`${label} is required.`)
    .min(min, rangeMessage)
    .max(max, rangeMessage);
}
