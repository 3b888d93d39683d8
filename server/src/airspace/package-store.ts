import { hash } from 'node:crypto';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import { assembleAirspacePackage } from '@drone-airspace/contract';
import { sql, type Insertable } from 'kysely';

import type { Database } from '../database/database';
import type { Tables } from '../database/tables';
import { declareCellCursor, fetchCellRows, listFeatureTexts, type CellRow } from './cell-features';
import { createPackageArchive } from './package-archive';

/** A paused download can resume for this long with the catalog that it started from. */
const SUPERSEDED_RETENTION = '7 days';

type PackageRow = Insertable<Tables['airspace_package']>;

async function buildPackageRows(cellRows: CellRow[]): Promise<PackageRow[]> {
  const packageRows: PackageRow[] = [];
  for (const cellRow of cellRows) {
    // Compression is synchronous. Queries and HTTP requests proceed between cells.
    await yieldToEventLoop();
    const { cellId } = cellRow;
    const files = assembleAirspacePackage(cellId, (layer) => listFeatureTexts(cellRow, layer));
    const { archive, unpackedSizeBytes } = createPackageArchive(files);
    const md5 = hash('md5', archive);
    packageRows.push({ md5, cell_id: cellId, archive, unpacked_size_bytes: unpackedSizeBytes });
  }
  return packageRows;
}

async function insertPackages(transaction: Database, rows: PackageRow[]): Promise<void> {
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

  await declareCellCursor(transaction, cellIds);
  let packagedCellCount = 0;
  let cellRows = await fetchCellRows(transaction);
  while (cellRows.length > 0) {
    // PostgreSQL reads the next batch while this one is compressed.
    const [nextCellRows, packageRows] = await Promise.all([
      fetchCellRows(transaction),
      buildPackageRows(cellRows),
    ]);
    await insertPackages(transaction, packageRows);
    cellRows = nextCellRows;
    packagedCellCount += packageRows.length;
    onProgress(packagedCellCount);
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
