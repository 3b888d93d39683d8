/** Drawing order of airspace lines and markers, which stay below traffic and its rings. */
export const AIRSPACE_Z_INDEX = {
  grid: 1,
  boundary: 2,
  label: 3,
  symbol: 4,
  selection: 5,
} as const;

/** Drawing order of polylines. */
export const LINE_Z_INDEX = { ring: 10, trail: 11, operatorLine: 12, vector: 13 } as const;

/** Drawing order of markers. The frame of a target symbol is one below its glyph. */
export const MARKER_Z_INDEX = {
  ringLabel: 10,
  operator: 12,
  target: 14,
  caution: 16,
  ownship: 18,
  label: 20,
  warning: 22,
} as const;
