import {
  getAiracCycle,
  isGeometry,
  type Catalog,
  type CatalogDataset,
  type CatalogPackage,
  type DatasetName,
} from '@drone-airspace/contract';
import { aggregateFeature } from '@rapideditor/country-coder';
import type { MultiPolygon } from 'geojson';
import { sql } from 'kysely';

import type { Database } from '../database/database';

/** A package combines all datasets, so only one transaction at a time may publish. */
export const PUBLICATION_LOCK_NAME = 'airspace-publication';

const ATTRIBUTION = 'Federal Aviation Administration. Not for navigation.';

/** Returns a generalized outline that follows the land borders and includes the coastal waters. */
function getTerritory(): MultiPolygon {
  const geometry: unknown = aggregateFeature('US')?.geometry;
  if (!isGeometry(geometry, ['MultiPolygon'])) {
    throw new Error('country-coder has no MultiPolygon for US');
  }
  return geometry;
}

function listCurrentPackages(database: Database): Promise<CatalogPackage[]> {
  return database
    .selectFrom('airspace_package')
    .select([
      'cell_id as cellId',
      'md5',
      sql<number>`octet_length(archive)`.as('sizeBytes'),
      'unpacked_size_bytes as unpackedSizeBytes',
    ])
    .where('superseded_at', 'is', null)
    .orderBy('cell_id')
    .execute();
}

/** Resolves to null before the first import. */
export async function getCatalogVersion(database: Database): Promise<number | null> {
  const row = await database.selectFrom('catalog').select('version').executeTakeFirst();
  return row?.version ?? null;
}

/** Resolves to null before the first import. */
export async function getPublicationTimeMs(database: Database): Promise<number | null> {
  const row = await database.selectFrom('catalog').select('published_at').executeTakeFirst();
  return row?.published_at.getTime() ?? null;
}

/** Resolves to null before the first import. */
export async function getCatalog(database: Database): Promise<Catalog | null> {
  const row = await database.selectFrom('catalog').select('document').executeTakeFirst();
  return row?.document ?? null;
}

export async function getCatalogDataset(
  database: Database,
  dataset: DatasetName,
): Promise<CatalogDataset | null> {
  const catalog = await getCatalog(database);
  return catalog?.datasets.find(({ name }) => name === dataset) ?? null;
}

/** Replaces the catalog with its next version, which lists `dataset` and the current packages. */
export async function publishCatalog(
  transaction: Database,
  dataset: CatalogDataset,
): Promise<Catalog> {
  const previous = await getCatalog(transaction);
  const otherDatasets = previous?.datasets.filter(({ name }) => name !== dataset.name) ?? [];
  const datasets = [...otherDatasets, dataset].sort((first, second) =>
    first.name.localeCompare(second.name),
  );
  const catalog: Catalog = {
    version: (previous?.version ?? 0) + 1,
    publishedAt: new Date().toISOString(),
    cycle: getAiracCycle(Math.min(...datasets.map(({ checkedAt }) => Date.parse(checkedAt)))),
    attribution: ATTRIBUTION,
    datasets,
    territory: getTerritory(),
    packages: await listCurrentPackages(transaction),
  };
  await transaction.deleteFrom('catalog').execute();
  await transaction
    .insertInto('catalog')
    .values({
      version: catalog.version,
      published_at: new Date(catalog.publishedAt),
      document: JSON.stringify(catalog),
    })
    .execute();
  return catalog;
}
