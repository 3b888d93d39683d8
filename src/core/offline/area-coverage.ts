import {
  DATASET_NAMES,
  getTilePackage,
  listMissingDatasets,
  type BoundingBox,
  type Catalog,
  type TilePackage,
} from '@drone-airspace/contract';

import { getBoundsCenter, interpolatePosition } from '../airspace/feature-geometry';
import type { AreaExtent, CoverageLevel } from './offline-area';

const SAMPLE_FRACTIONS = [0, 0.25, 0.5, 0.75, 1];
/** Low zooms can exist worldwide, and a package of a higher zoom costs the server 64 requests. */
const PROBE_ZOOM = 12;

/** Samples a grid of positions, including the corners. */
export function computeAirspaceCoverage(catalog: Catalog, bbox: BoundingBox): CoverageLevel {
  const missingCounts = SAMPLE_FRACTIONS.flatMap((eastFraction) =>
    SAMPLE_FRACTIONS.map((northFraction) => {
      const { lat, lon } = interpolatePosition(bbox, eastFraction, northFraction);
      return listMissingDatasets(catalog, lat, lon).length;
    }),
  );
  if (missingCounts.every((count) => count === 0)) return 'complete';
  return missingCounts.every((count) => count === DATASET_NAMES.length) ? 'none' : 'partial';
}

/** Returns the package whose existence shows that the map source covers the area's center. */
export function getProbePackage({ bbox, maxZoom }: AreaExtent): TilePackage {
  const { lat, lon } = getBoundsCenter(bbox);
  return getTilePackage(lat, lon, Math.min(PROBE_ZOOM, maxZoom));
}
