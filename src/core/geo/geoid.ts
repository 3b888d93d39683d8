import heightRowsFt from '../../../assets/geoid/egm96-heights-ft.json';
import type { Coordinate } from './coordinate';

/** Rows run from 90° S and columns from 180° W, in steps of 1°. */
function interpolateRow(rowIndex: number, lon: number): number {
  const columnIndex = Math.floor(lon + 180);
  const fraction = lon + 180 - columnIndex;
  // An index beyond the grid occurs only at 90° N or 180° E, with a weight of zero.
  const row = heightRowsFt[rowIndex] ?? [];
  return (row[columnIndex] ?? 0) * (1 - fraction) + (row[columnIndex + 1] ?? 0) * fraction;
}

/** Returns the EGM96 geoid height: ellipsoid altitude = MSL altitude + geoid height. */
export function getGeoidHeightFt({ lat, lon }: Coordinate): number {
  const rowIndex = Math.floor(lat + 90);
  const fraction = lat + 90 - rowIndex;
  return (
    interpolateRow(rowIndex, lon) * (1 - fraction) + interpolateRow(rowIndex + 1, lon) * fraction
  );
}
