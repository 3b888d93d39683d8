import { number, tuple } from 'yup';

/** Degrees. As in RFC 7946, `west` exceeds `east` when the box crosses the antimeridian. */
export type BoundingBox = [west: number, south: number, east: number, north: number];

const lonSchema = number().min(-180).max(180).required();
const latSchema = number().min(-90).max(90).required();
export const boundingBoxSchema = tuple([lonSchema, latSchema, lonSchema, latSchema]);

/** A 1° cell is named for its southwest corner: `N37W123` contains San Francisco. */
export const CELL_ID_PATTERN = /^([NS])(\d{2})([EW])(\d{3})$/;

/** UAS Facility Map cells measure 30 arc-seconds. */
const FACILITY_CELLS_PER_DEGREE = 120;

export interface FacilityCellIndex {
  latIndex: number;
  lonIndex: number;
}

/** Returns the cell that contains a position. A cell includes its south and west edges. */
export function getCellId(lat: number, lon: number): string {
  const south = Math.min(Math.floor(lat), 89);
  const west = ((((Math.floor(lon) + 180) % 360) + 360) % 360) - 180;
  const latText = String(Math.abs(south)).padStart(2, '0');
  const lonText = String(Math.abs(west)).padStart(3, '0');
  return `${south < 0 ? 'S' : 'N'}${latText}${west < 0 ? 'W' : 'E'}${lonText}`;
}

export function getCellBounds(cellId: string): BoundingBox {
  const match = CELL_ID_PATTERN.exec(cellId);
  if (match === null) {
    throw new RangeError(`cellId must have the form N37W123, received ${cellId}`);
  }
  const south = Number(match[2]) * (match[1] === 'S' ? -1 : 1);
  const west = Number(match[4]) * (match[3] === 'W' ? -1 : 1);
  return [west, south, west + 1, south + 1];
}

/** Lists the cells that `bounds` overlaps, without those that only touch its north or east edge. */
export function listCellIds([west, south, east, north]: Readonly<BoundingBox>): string[] {
  const firstLat = Math.floor(south);
  const firstLon = Math.floor(west);
  const unwrappedEast = east < west ? east + 360 : east;
  const rowCount = Math.max(1, Math.ceil(north) - firstLat);
  const columnCount = Math.min(360, Math.max(1, Math.ceil(unwrappedEast) - firstLon));
  const cellIds: string[] = [];
  for (let row = 0; row < rowCount; row++) {
    for (let column = 0; column < columnCount; column++) {
      cellIds.push(getCellId(firstLat + row, firstLon + column));
    }
  }
  return cellIds;
}

export function isInBoundingBox(
  [west, south, east, north]: Readonly<BoundingBox>,
  lat: number,
  lon: number,
): boolean {
  const isInLonRange = west <= east ? lon >= west && lon <= east : lon >= west || lon <= east;
  return isInLonRange && lat >= south && lat <= north;
}

export function getFacilityCellIndex(lat: number, lon: number): FacilityCellIndex {
  return {
    latIndex: Math.floor(lat * FACILITY_CELLS_PER_DEGREE),
    lonIndex: Math.floor(lon * FACILITY_CELLS_PER_DEGREE),
  };
}

export function getFacilityCellBounds({ latIndex, lonIndex }: FacilityCellIndex): BoundingBox {
  return [
    lonIndex / FACILITY_CELLS_PER_DEGREE,
    latIndex / FACILITY_CELLS_PER_DEGREE,
    (lonIndex + 1) / FACILITY_CELLS_PER_DEGREE,
    (latIndex + 1) / FACILITY_CELLS_PER_DEGREE,
  ];
}
