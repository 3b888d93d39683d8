import type { DatasetName } from '@drone-airspace/contract';
import { sql } from 'kysely';
import type { Pool } from 'pg';

import {
  getCatalogDataset,
  PUBLICATION_LOCK_NAME,
  publishCatalog,
} from '../airspace/catalog-store';
import { rebuildPackages } from '../airspace/package-store';
import { acquireAdvisoryLock, runBulkTransaction, type Database } from '../database/database';
import { getPartitionName, type LoadContext, type LoadSummary } from './copy-records';
import { loadAirspace } from './load-airspace';
import { loadPoints } from './load-points';
import { parseAirport } from './records/airports';
import {
  parseBoundaryAirspace,
  parseClassAirspace,
  parseSpecialUseAirspace,
} from './records/charted-airspace';
import {
  parseNationalSecurityArea,
  parsePartTimeNationalSecurityArea,
  parseStadium,
} from './records/drone-restrictions';
import { parseFacilityMapCell } from './records/facility-map';
import { parseObstacle } from './records/obstacles';
import type { DatasetSource } from './source-record';

export type ImportProgress =
  | { phase: 'reading'; readCount: number }
  | { phase: 'packaging'; packagedCellCount: number; changedCellCount: number };

export interface ImportOptions {
  /** Accepts far fewer records than the version in service has. */
  isShrinkAllowed?: boolean;
  signal?: AbortSignal;
  onProgress?: (progress: ImportProgress) => void;
}

export interface ImportResult extends LoadSummary {
  recordCount: number;
  changedCellCount: number;
  catalogVersion: number;
}

const MAX_REJECTED_FRACTION = 0.01;
const MAX_SHRINK_FRACTION = 0.1;
/** Keeps the two fractions from failing a small dataset over a few records. */
const TOLERATED_RECORD_COUNT = 10;

const LOADERS: Record<DatasetName, (context: LoadContext) => Promise<LoadSummary>> = {
  'class-airspace': (context) => loadAirspace(context, parseClassAirspace),
  'special-use': (context) => loadAirspace(context, parseSpecialUseAirspace),
  'boundary-airspace': (context) => loadAirspace(context, parseBoundaryAirspace),
  'national-security': (context) => loadAirspace(context, parseNationalSecurityArea),
  'part-time-national-security': (context) =>
    loadAirspace(context, parsePartTimeNationalSecurityArea),
  stadiums: (context) => loadAirspace(context, parseStadium),
  airports: (context) => loadPoints(context, parseAirport),
  'facility-map': (context) => loadPoints(context, parseFacilityMapCell),
  obstacles: (context) => loadPoints(context, parseObstacle),
};

function getRecordCount({ readCount, skippedCount, rejectedCount }: LoadSummary): number {
  return readCount - skippedCount - rejectedCount;
}

function assertComplete(summary: LoadSummary, previousCount: number): void {
  const { readCount, rejectedCount, rejections } = summary;
  const recordCount = getRecordCount(summary);
  const maxRejectedCount = Math.max(TOLERATED_RECORD_COUNT, readCount * MAX_REJECTED_FRACTION);
  const maxShrinkCount = Math.max(TOLERATED_RECORD_COUNT, previousCount * MAX_SHRINK_FRACTION);

  if (readCount === 0) throw new Error('The source has no records');
  if (rejectedCount > Math.min(maxRejectedCount, recordCount)) {
    const reasons = rejections.slice(0, 3).join('; ');
    throw new Error(`${rejectedCount} of ${readCount} records were rejected (${reasons})`);
  }
  if (recordCount === 0) throw new Error(`None of the ${readCount} records belongs to the dataset`);
  if (previousCount - recordCount > maxShrinkCount) {
    throw new Error(
      `The source appears truncated: it has ${recordCount} records, and the version in service ` +
        `has ${previousCount}. Import with --allow-shrink if that is intended`,
    );
  }
}

/** Returns, by cell id, a hash of the dataset's rows that does not depend on their order. */
async function computeCellHashes(transaction: Database, dataset: DatasetName) {
  const hash = sql<string>`sum(hashtextextended(id || properties::text || geometry::text, 0))`;
  const rows = await transaction
    .selectFrom('feature')
    .select(['cell_id', hash.as('hash')])
    .where('dataset', '=', dataset)
    .groupBy('cell_id')
    .execute();
  return new Map(rows.map((row) => [row.cell_id, row.hash]));
}

/**
 * Replaces a dataset, rebuilds the packages of the cells that changed and publishes the catalog.
 * All of it is one transaction, so a failed or killed import changes nothing.
 */
export function importDataset(
  pool: Pool,
  dataset: DatasetName,
  source: DatasetSource,
  { isShrinkAllowed = false, signal, onProgress }: ImportOptions = {},
): Promise<ImportResult> {
  function reportProgress(progress: ImportProgress): void {
    signal?.throwIfAborted();
    onProgress?.(progress);
  }

  return runBulkTransaction(pool, async (transaction, client) => {
    await acquireAdvisoryLock(transaction, PUBLICATION_LOCK_NAME);
    // The planner's high cost for PostGIS functions makes it start workers and compile each query,
    // which takes far longer than the query for one cell.
    await sql`SET LOCAL jit = off; SET LOCAL max_parallel_workers_per_gather = 0`.execute(
      transaction,
    );
    const previous = await getCatalogDataset(transaction, dataset);
    const previousHashes = await computeCellHashes(transaction, dataset);

    await sql`TRUNCATE ${sql.table(getPartitionName(dataset))}`.execute(transaction);
    const summary = await LOADERS[dataset]({
      dataset,
      batches: source.batches,
      transaction,
      client,
      onBatchRead: (readCount) => reportProgress({ phase: 'reading', readCount }),
    });
    assertComplete(summary, isShrinkAllowed ? 0 : (previous?.recordCount ?? 0));

    const hashes = await computeCellHashes(transaction, dataset);
    const changedCellIds = [...new Set([...previousHashes.keys(), ...hashes.keys()])].filter(
      (cellId) => hashes.get(cellId) !== previousHashes.get(cellId),
    );
    const changedCellCount = changedCellIds.length;
    await rebuildPackages(transaction, changedCellIds, (packagedCellCount) =>
      reportProgress({ phase: 'packaging', packagedCellCount, changedCellCount }),
    );

    const recordCount = getRecordCount(summary);
    const { version } = await publishCatalog(transaction, {
      name: dataset,
      recordCount,
      coverage: source.coverage,
      checkedAt: (summary.currencyDate ?? source.retrievedAt).toISOString(),
      sourceEditedAt: source.editedAt?.toISOString() ?? null,
    });
    return { ...summary, recordCount, changedCellCount, catalogVersion: version };
  });
}
