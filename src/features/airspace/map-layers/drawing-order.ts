/** Traffic and its rings start at 10. */
export const AIRSPACE_Z_INDEX = {
  grid: 1,
  boundary: 2,
  label: 3,
  symbol: 4,
  selection: 5,
} as const;
