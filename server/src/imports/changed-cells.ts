import type { DatasetName } from '@drone-airspace/contract';
import { sql } from 'kysely';

import type { Database } from '../database/database';

/** Returns, by cell id, a hash of the dataset's rows that does not depend on their order. */
export async function computeCellHashes(transaction: Database, dataset: DatasetName) {
  const hash = sql<string>`sum(hashtextextended(id || properties::text || geometry::text, 0))`;
  const rows = await transaction
    .selectFrom('feature')
    .select(['cell_id', hash.as('hash')])
    .where('dataset', '=', dataset)
    .groupBy('cell_id')
    .execute();
  return new Map(rows.map((row) => [row.cell_id, row.hash]));
}

async function listDatasetCellIds(transaction: Database, dataset: DatasetName): Promise<string[]> {
  const rows = await transaction
    .selectFrom('feature')
    .select('cell_id')
    .distinct()
    .where('dataset', '=', dataset)
    .execute();
  return rows.map((row) => row.cell_id);
}

/** Lists the cells in which rows were added, changed or removed since `previousHashes`. */
export async function listChangedCellIds(
  transaction: Database,
  dataset: DatasetName,
  previousHashes: Map<string, string>,
): Promise<string[]> {
  if (previousHashes.size === 0) return listDatasetCellIds(transaction, dataset);
  const hashes = await computeCellHashes(transaction, dataset);
  const cellIds = new Set([...previousHashes.keys(), ...hashes.keys()]);
  return [...cellIds].filter((cellId) => hashes.get(cellId) !== previousHashes.get(cellId));
}
