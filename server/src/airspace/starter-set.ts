import {
  DATASET_NAMES,
  isInBoundingBox,
  listCellIds,
  type BoundingBox,
  type CatalogDataset,
  type StarterSet,
} from '@drone-airspace/contract';

import type { Database } from '../database/database';
import { getCatalog } from './catalog-store';
import { parsePackageArchive } from './package-archive';
import { getPackageArchive } from './package-store';

function coversBounds({ coverage }: CatalogDataset, [west, south, east, north]: BoundingBox) {
  return (
    coverage === null ||
    (isInBoundingBox(coverage, south, west) && isInBoundingBox(coverage, north, east))
  );
}

/** Collects the published cells that overlap `bounds`. Every dataset must cover those bounds. */
export async function buildStarterSet(
  database: Database,
  bounds: BoundingBox,
): Promise<StarterSet> {
  const catalog = await getCatalog(database);
  const missingNames = DATASET_NAMES.filter(
    (name) =>
      !catalog?.datasets.some((dataset) => dataset.name === name && coversBounds(dataset, bounds)),
  );
  if (catalog === null || missingNames.length > 0) {
    throw new Error(
      `Import these datasets for ${bounds.join(',')} first: ${missingNames.join(', ')}`,
    );
  }

  const cellIds = listCellIds(bounds);
  const packages = catalog.packages.filter(({ cellId }) => cellIds.includes(cellId));
  const cells: StarterSet['cells'] = {};
  for (const { cellId, md5 } of packages) {
    const archive = await getPackageArchive(database, cellId, md5);
    if (archive === undefined) throw new Error(`Package ${md5} of cell ${cellId} is missing`);
    cells[cellId] = parsePackageArchive(archive);
  }
  const datasets = catalog.datasets.map((dataset) => ({ ...dataset, coverage: bounds }));
  return { isSample: false, catalog: { ...catalog, datasets, packages }, cells };
}
