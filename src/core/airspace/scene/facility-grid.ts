import {
  getCellId,
  getFacilityCellBounds,
  getFacilityCellIndex,
  type BoundingBox,
  type FacilityCellIndex,
} from '@drone-airspace/contract';

import type { Coordinate } from '../../geo/coordinate';
import type { AirspaceData } from '../airspace-queries';
import { getBoundsCenter } from '../feature-geometry';
import type { MarkerLayout } from './marker-layout';

/** 240 cells, which a phone shows at about zoom 13. More would crowd out the traffic. */
const MAX_AREA_SQUARE_DEG = 240 / 120 ** 2;
/** From this zoom each cell is drawn by itself. */
const SINGLE_CELL_ZOOM = 14.5;
/** Cells merge only within fixed square blocks, so that a pan does not change the patches. */
const BLOCK_SIDE = 4;
/** Smaller than the text, because a symbol does not fill the area that it reserves. */
const LABEL_SIZE = { width: 8, height: 8 };
/** Positions to try, as fractions of a patch's width and height. */
const LABEL_ANCHORS = [
  [0.5, 0.5],
  [0.5, 0.85],
  [0.5, 0.15],
  [0.25, 0.5],
  [0.75, 0.5],
] as const;

/** A rectangle of facility map cells that have the same ceiling. */
export interface FacilityPatch {
  id: string;
  bounds: BoundingBox;
  labelPosition: Coordinate;
  ceilingAglFt: number;
}

/** The ceilings of a block by row, from the south. Undefined where there is no cell. */
type BlockCeilings = (number | undefined)[][];

function offsetIndex(origin: FacilityCellIndex, row: number, column: number): FacilityCellIndex {
  return { latIndex: origin.latIndex + row, lonIndex: origin.lonIndex + column };
}

function readBlock(
  { cells }: AirspaceData,
  origin: FacilityCellIndex,
  side: number,
): BlockCeilings {
  // A block never spans two 1° cells, because its side divides 120.
  const { lat, lon } = getBoundsCenter(getFacilityCellBounds(origin));
  const grid = cells.get(getCellId(lat, lon))?.index.facilityMap;
  const offsets = Array.from({ length: side }, (_, offset) => offset);
  return offsets.map((row) =>
    offsets.map((column) => grid?.findCell(offsetIndex(origin, row, column))?.ceilingAglFt),
  );
}

/** Removes the rectangle of equal ceilings that extends east, then north, and returns its end. */
function removeRectangle(ceilings: BlockCeilings, row: number, column: number) {
  const ceiling = ceilings[row]?.[column];
  let endColumn = column + 1;
  while (ceilings[row]?.[endColumn] === ceiling) endColumn++;
  let endRow = row;
  while (ceilings[endRow]?.slice(column, endColumn).every((other) => other === ceiling)) {
    ceilings[endRow]?.fill(undefined, column, endColumn);
    endRow++;
  }
  return { endRow, endColumn };
}

function mergeBlock(ceilings: BlockCeilings, origin: FacilityCellIndex): FacilityPatch[] {
  const patches: FacilityPatch[] = [];
  for (let row = 0; row < ceilings.length; row++) {
    for (let column = 0; column < ceilings.length; column++) {
      const ceilingAglFt = ceilings[row]?.[column];
      if (ceilingAglFt === undefined) continue;
      const { endRow, endColumn } = removeRectangle(ceilings, row, column);
      const [west, south] = getFacilityCellBounds(offsetIndex(origin, row, column));
      const [east, north] = getFacilityCellBounds(offsetIndex(origin, endRow, endColumn));
      const bounds: BoundingBox = [west, south, east, north];
      const id = [...bounds, ceilingAglFt].join();
      patches.push({ id, bounds, labelPosition: getBoundsCenter(bounds), ceilingAglFt });
    }
  }
  return patches;
}

/** Moves the label away from the center when a symbol covers it. */
function positionLabel(patch: FacilityPatch, layout: MarkerLayout): FacilityPatch {
  const [west, south, east, north] = patch.bounds;
  for (const [x, y] of LABEL_ANCHORS) {
    const labelPosition = { lat: south + (north - south) * y, lon: west + (east - west) * x };
    if (layout.reserveArea(labelPosition, LABEL_SIZE)) return { ...patch, labelPosition };
  }
  return patch;
}

/** Returns all the patches of `bounds` or none, because a gap would look like an area off the grid. */
export function listFacilityPatches(
  data: AirspaceData,
  [west, south, east, north]: BoundingBox,
  layout: MarkerLayout,
): FacilityPatch[] {
  if ((east - west) * (north - south) > MAX_AREA_SQUARE_DEG) return [];
  const side = layout.viewport.camera.zoom >= SINGLE_CELL_ZOOM ? 1 : BLOCK_SIDE;
  const alignIndex = (index: number) => Math.floor(index / side) * side;
  const first = getFacilityCellIndex(south, west);
  const last = getFacilityCellIndex(north, east);
  const patches: FacilityPatch[] = [];
  for (let latIndex = alignIndex(first.latIndex); latIndex <= last.latIndex; latIndex += side) {
    for (let lonIndex = alignIndex(first.lonIndex); lonIndex <= last.lonIndex; lonIndex += side) {
      const origin = { latIndex, lonIndex };
      patches.push(...mergeBlock(readBlock(data, origin, side), origin));
    }
  }
  return patches.map((patch) => positionLabel(patch, layout));
}
