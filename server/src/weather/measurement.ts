/** Multiplies by a unit factor and rounds to two decimals. An unknown value stays unknown. */
export function convertMeasurement(value: unknown, factor: number): number | null {
  if (typeof value !== 'number' || !Number.isFinite(value)) return null;
  return Math.round(value * factor * 100) / 100;
}
