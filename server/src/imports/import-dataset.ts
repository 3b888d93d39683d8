import type { DatasetName } from '@drone-airspace/contract';
import { sql } from 'kysely';
import type { Pool } from 'pg';

import {
  getCatalogDataset,
  PUBLICATION_LOCK_NAME,
  publishCatalog,
} from '../airspace/catalog-store';
import { rebuildPackages } from '../airspace/package-store';
import { acquireAdvisoryLock, runBulkTransaction } from '../database/database';
import { computeCellHashes, listChangedCellIds } from './changed-cells';
import { getPartitionName } from './copy-records';
import { DATASET_LOADERS } from './dataset-loaders';
import { assertLoadComplete, getRecordCount, type LoadSummary } from './load-summary';
import type { DatasetSource } from './source-record';

export type ImportProgress =
  | { phase: 'waiting' }
  | { phase: 'reading'; readCount: number }
  | { phase: 'packaging'; packagedCellCount: number; changedCellCount: number };

export interface ImportOptions {
  /** Accepts far fewer records than the version in service has. */
  isShrinkAllowed?: boolean;
  signal?: AbortSignal;
  onProgress?: (progress: ImportProgress) => void;
}

interface ImportResult extends LoadSummary {
  recordCount: number;
  changedCellCount: number;
  catalogVersion: number;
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
    await acquireAdvisoryLock(transaction, PUBLICATION_LOCK_NAME, () =>
      reportProgress({ phase: 'waiting' }),
    );
    // The planner's high cost for PostGIS functions makes it start workers and compile each query,
    // which takes far longer than the query for one cell.
    await sql`SET LOCAL jit = off; SET LOCAL max_parallel_workers_per_gather = 0`.execute(
      transaction,
    );
    const previous = await getCatalogDataset(transaction, dataset);
    const previousHashes = await computeCellHashes(transaction, dataset);

    await sql`TRUNCATE ${sql.table(getPartitionName(dataset))}`.execute(transaction);
    const summary = await DATASET_LOADERS[dataset]({
      dataset,
      batches: source.batches,
      transaction,
      client,
      onBatchRead: (readCount) => reportProgress({ phase: 'reading', readCount }),
    });
    assertLoadComplete(summary, isShrinkAllowed ? 0 : (previous?.recordCount ?? 0));

    const changedCellIds = await listChangedCellIds(transaction, dataset, previousHashes);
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
