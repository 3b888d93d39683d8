import { createHash } from 'node:crypto';

import { PACKAGE_LAYERS, type CellFeatures } from '@drone-airspace/contract';
import { sql } from 'kysely';

import type { Database } from '../database/database';
import { getCellFeatures } from './cell-features';
import { createPackageArchive } from './package-archive';

/** A paused download can resume for this long with the catalog that it started from. */
const SUPERSEDED_RETENTION = '7 days';

function createPackageRow(cellId: string, features: CellFeatures) {
  const { archive, unpackedSizeBytes } = createPackageArchive(cellId, features);
  return {
    md5: createHash('md5').update(archive).digest('hex'),
    cell_id: cellId,
    archive,
    unpacked_size_bytes: unpackedSizeBytes,
  };
}

async function insertPackage(transaction: Database, cellId: string): Promise<void> {
  const features = await getCellFeatures(transaction, cellId);
  if (PACKAGE_LAYERS.every((layer) => features[layer].length === 0)) return;
  await transaction
    .insertInto('airspace_package')
    .values(createPackageRow(cellId, features))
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
  for (const [index, cellId] of cellIds.entries()) {
    await insertPackage(transaction, cellId);
    onProgress(index + 1);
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
