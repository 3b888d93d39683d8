import encodedRows from '../../../assets/geoid/egm96-rows.json';
import type { Coordinate } from './coordinate';
import { CELLS_PER_DEGREE, decodeGeoidRow } from './geoid-row';

/** Rows run from 90° S and columns from 180° W. A row is decoded on its first use. */
const rows = encodedRows.map((encoded) => ({ encoded, heightsFt: null as Int16Array | null }));

function interpolateRow(rowIndex: number, columnIndex: number, fraction: number): number {
  // An index beyond the grid occurs only at 90° N or 180° E, with a weight of zero.
  const row = rows[rowIndex];
  if (!row) return 0;
  row.heightsFt ??= decodeGeoidRow(row.encoded);
  const westFt = row.heightsFt[columnIndex] ?? 0;
  const eastFt = row.heightsFt[columnIndex + 1] ?? 0;
  return westFt + (eastFt - westFt) * fraction;
}

/** Returns the EGM96 geoid height: ellipsoid altitude = MSL altitude + geoid height. */
export function getGeoidHeightFt({ lat, lon }: Coordinate): number {
  const row = (lat + 90) * CELLS_PER_DEGREE;
  const column = (lon + 180) * CELLS_PER_DEGREE;
  const rowIndex = Math.floor(row);
  const columnIndex = Math.floor(column);
  const southFt = interpolateRow(rowIndex, columnIndex, column - columnIndex);
  const northFt = interpolateRow(rowIndex + 1, columnIndex, column - columnIndex);
  return southFt + (northFt - southFt) * (row - rowIndex);
}
