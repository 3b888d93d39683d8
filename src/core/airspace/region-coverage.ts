import { getCellBounds, type BoundingBox } from '@drone-airspace/contract';

import type { Coordinate } from '../geo/coordinate';
import { getCoverage, type AirspaceData } from './airspace-queries';
import type { AirspaceCoverage } from './coverage';
import { getBoundsCenter } from './feature-geometry';
import { isRegionTooLarge, listRegionCellIds } from './region-cells';

/** The coverage at the center of a region, and how the rest of the region differs. */
export interface RegionCoverage extends AirspaceCoverage {
  isTooLarge: boolean;
  hasGaps: boolean;
}

/** `bounds` overlaps the cell, and can cross the antimeridian. */
function getIntersectionCenter(cellId: string, bounds: BoundingBox): Coordinate {
  const [west, south, east, north] = getCellBounds(cellId);
  const isInCell = (lon: number) => lon >= west && lon <= east;
  return getBoundsCenter([
    isInCell(bounds[0]) ? bounds[0] : west,
    Math.max(south, bounds[1]),
    isInCell(bounds[2]) ? bounds[2] : east,
    Math.min(north, bounds[3]),
  ]);
}

/** With data at the center, sample or expired data anywhere in `bounds` sets the status. */
export function computeRegionCoverage(data: AirspaceData, bounds: BoundingBox): RegionCoverage {
  const centerCoverage = getCoverage(data, getBoundsCenter(bounds));
  const cellCoverages = listRegionCellIds(bounds).map((cellId) =>
    getCoverage(data, getIntersectionCenter(cellId, bounds)),
  );
  const degradedCoverage = cellCoverages.find(
    ({ status }) => status === 'sample' || status === 'expired',
  );
  return {
    ...(centerCoverage.status === 'current'
      ? (degradedCoverage ?? centerCoverage)
      : centerCoverage),
    isTooLarge: isRegionTooLarge(bounds),
    hasGaps: cellCoverages.some(({ status }) => status === 'none'),
  };
}
