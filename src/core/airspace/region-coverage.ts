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

function getIntersectionCenter(first: BoundingBox, second: BoundingBox): Coordinate {
  return getBoundsCenter([
    Math.max(first[0], second[0]),
    Math.max(first[1], second[1]),
    Math.min(first[2], second[2]),
    Math.min(first[3], second[3]),
  ]);
}

/** With data at the center, sample or expired data anywhere in `bounds` sets the status. */
export function computeRegionCoverage(data: AirspaceData, bounds: BoundingBox): RegionCoverage {
  const centerCoverage = getCoverage(data, getBoundsCenter(bounds));
  const cellCoverages = listRegionCellIds(bounds).map((cellId) =>
    getCoverage(data, getIntersectionCenter(getCellBounds(cellId), bounds)),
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
