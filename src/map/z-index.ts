/** Drawing order of polylines. Airspace stays below 10. */
export const LINE_Z_INDEX = { ring: 10, trail: 11, operatorLine: 12, vector: 13 } as const;

/**
 * Drawing order of markers. Obstructions, airports and airspace labels stay below 10. The frame of
 * a target symbol is one below its glyph.
 */
export const MARKER_Z_INDEX = {
  ringLabel: 10,
  operator: 12,
  target: 14,
  caution: 16,
  ownship: 18,
  label: 20,
  warning: 22,
} as const;
