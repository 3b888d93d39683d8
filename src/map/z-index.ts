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

/** Drawing order of markers. */
export const MARKER_Z_INDEX = {
  headingCone: 8,
  ringLabel: 9,
  bearingLabel: 10,
  operator: 11,
  target: 14,
  caution: 17,
  label: 18,
  ownship: 20,
  warning: 21,
} as const;

/** From a target's glyph to its frame. The ownship is above a warning's frame, below its glyph. */
export const FRAME_Z_OFFSET = -2;
