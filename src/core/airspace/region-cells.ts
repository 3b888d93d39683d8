import { getCellBounds, listCellIds, type BoundingBox } from '@drone-airspace/contract';

import { normalizeSignedAngleDeg } from '../geo/geodesy';

/** Bounds the downloads and the memory that one region can need. */
export const MAX_REGION_CELL_COUNT = 24;

function getWidthDeg([west, , east]: Readonly<BoundingBox>): number {
  return east >= west ? east - west : east - west + 360;
}

/** Depends on the size of `bounds` alone, so that panning does not change the result. */
export function isRegionTooLarge(bounds: Readonly<BoundingBox>): boolean {
  const columnCount = Math.ceil(getWidthDeg(bounds)) + 1;
  const rowCount = Math.ceil(bounds[3] - bounds[1]) + 1;
  return columnCount * rowCount > MAX_REGION_CELL_COUNT;
}

/** Lists the cells of `bounds` from its center outward; none when the region is too large. */
export function listRegionCellIds(bounds: Readonly<BoundingBox>): string[] {
  if (isRegionTooLarge(bounds)) return [];
  const centerLon = bounds[0] + getWidthDeg(bounds) / 2;
  const centerLat = (bounds[1] + bounds[3]) / 2;
  function computeOffsetDeg(cellId: string): number {
    const [west, south] = getCellBounds(cellId);
    return Math.hypot(normalizeSignedAngleDeg(west + 0.5 - centerLon), south + 0.5 - centerLat);
  }
  return listCellIds(bounds).sort(
    (first, second) => computeOffsetDeg(first) - computeOffsetDeg(second),
  );
}
