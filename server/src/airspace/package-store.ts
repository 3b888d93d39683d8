import { hash } from 'node:crypto';

import { assembleAirspacePackage, PACKAGE_LAYERS } from '@drone-airspace/contract';
import { sql, type Insertable } from 'kysely';

import type { Database } from '../database/database';
import type { Tables } from '../database/tables';
import { getCellFeatureTexts } from './cell-features';
import { createPackageArchive } from './package-archive';

/** A paused download can resume for this long with the catalog that it started from. */
const SUPERSEDED_RETENTION = '7 days';
const CELLS_PER_BATCH = 50;

type PackageRow = Insertable<Tables['airspace_package']>;

/** Resolves to the cell's package, or to none if the cell has no features. */
async function buildPackageRows(transaction: Database, cellId: string): Promise<PackageRow[]> {
  const texts = await getCellFeatureTexts(transaction, cellId);
  if (PACKAGE_LAYERS.every((layer) => texts[layer].length === 0)) return [];
  const files = assembleAirspacePackage(cellId, (layer) => texts[layer]);
  const { archive, unpackedSizeBytes } = createPackageArchive(files);
  const md5 = hash('md5', archive);
  return [{ md5, cell_id: cellId, archive, unpacked_size_bytes: unpackedSizeBytes }];
}

/** The queries queue on one connection, so PostgreSQL reads a cell while another is compressed. */
async function insertPackages(transaction: Database, cellIds: string[]): Promise<void> {
  const rowsByCell = await Promise.all(
    cellIds.map((cellId) => buildPackageRows(transaction, cellId)),
  );
  const rows = rowsByCell.flat();
  if (rows.length === 0) return;
  await transaction
    .insertInto('airspace_package')
    .values(rows)
    .onConflict((conflict) => conflict.column('md5').doUpdateSet({ superseded_at: null }))
    .execute();
}

/** Supersedes the packages of `cellIds` with new ones, and deletes those past their retention. */
export async function rebuildPackages(
  transaction: Database,
  cellIds: string[],
  onProgress: (packagedCellCount: number) => void,
): Promise<void> {
  await transaction
    .deleteFrom('airspace_package')
    .where('superseded_at', '<', sql<Date>`now() - ${SUPERSEDED_RETENTION}::interval`)
    .execute();
  await transaction
    .updateTable('airspace_package')
    .set({ superseded_at: sql`now()` })
    .where('superseded_at', 'is', null)
    .where('cell_id', '=', sql<string>`ANY(${cellIds})`)
    .execute();

  for (let startIndex = 0; startIndex < cellIds.length; startIndex += CELLS_PER_BATCH) {
    const batch = cellIds.slice(startIndex, startIndex + CELLS_PER_BATCH);
    await insertPackages(transaction, batch);
    onProgress(startIndex + batch.length);
  }
}

export async function getPackageArchive(
  database: Database,
  cellId: string,
  md5: string,
): Promise<Buffer | undefined> {
  const row = await database
    .selectFrom('airspace_package')
    .select('archive')
    .where('md5', '=', md5)
    .where('cell_id', '=', cellId)
    .executeTakeFirst();
  return row?.archive;
}
