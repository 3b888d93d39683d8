/** Drawing order of polylines. Airspace stays below 10. */
export const LINE_Z_INDEX = { ring: 10, trail: 11, operatorLine: 12, vector: 13 } as const;

/** Drawing order of markers. Obstructions, airports and airspace labels stay below 10. */
export const MARKER_Z_INDEX = {
  ringLabel: 10,
  operator: 11,
  target: 12,
  ownship: 13,
  label: 14,
  caution: 15,
  warning: 16,
} as const;
