import { getCellBounds, listCellIds, type BoundingBox } from '@drone-airspace/contract';

import { normalizeSignedAngleDeg } from '../geo/geodesy';
import { getBoundsCenter, getBoundsWidthDeg } from './feature-geometry';

/** Bounds the downloads and the memory that one region can need. */
export const MAX_REGION_CELL_COUNT = 24;

/** Depends on the size of `bounds` alone, so that panning does not change the result. */
export function isRegionTooLarge(bounds: Readonly<BoundingBox>): boolean {
  const columnCount = Math.ceil(getBoundsWidthDeg(bounds)) + 1;
  const rowCount = Math.ceil(bounds[3] - bounds[1]) + 1;
  return columnCount * rowCount > MAX_REGION_CELL_COUNT;
}

/** Lists the cells of `bounds` from its center outward; none when the region is too large. */
export function listRegionCellIds(bounds: Readonly<BoundingBox>): string[] {
  if (isRegionTooLarge(bounds)) return [];
  const center = getBoundsCenter(bounds);
  function computeOffsetDeg(cellId: string): number {
    const { lat, lon } = getBoundsCenter(getCellBounds(cellId));
    return Math.hypot(normalizeSignedAngleDeg(lon - center.lon), lat - center.lat);
  }
  return listCellIds(bounds).sort(
    (first, second) => computeOffsetDeg(first) - computeOffsetDeg(second),
  );
}
