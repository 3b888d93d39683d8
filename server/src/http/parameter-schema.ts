import { number } from 'yup';

/** Returns the schema of a required numeric path or query parameter. */
export function createNumberParameterSchema(min: number, max: number) {
  const message = `\${path} must be a number from ${min} to ${max}`;
  return number().typeError(message).min(min, message).max(max, message).required(message);
}
