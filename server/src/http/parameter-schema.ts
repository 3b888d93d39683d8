import { number } from 'yup';

const DECIMAL_PATTERN = /^-?\d+(\.\d+)?$/;

/** yup alone would read `0x10`, `3 7` and the first value of a repeated parameter as numbers. */
function parseDecimal(_value: unknown, text: unknown): number {
  return typeof text === 'string' && DECIMAL_PATTERN.test(text) ? Number(text) : NaN;
}

/** Returns the schema of a required numeric path or query parameter. */
export function createNumberParameterSchema(min: number, max: number) {
  const message = `\${path} must be a number from ${min} to ${max}`;
  return number()
    .transform(parseDecimal)
    .typeError(message)
    .min(min, message)
    .max(max, message)
    .required(message);
}
