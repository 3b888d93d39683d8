import {
  DATASET_NAMES,
  getAiracCycle,
  isCycleExpired,
  type CatalogDataset,
  type DatasetName,
} from '@drone-airspace/contract';

import {
  getCatalogDataset,
  PUBLICATION_LOCK_NAME,
  publishCatalog,
} from '../airspace/catalog-store';
import { acquireAdvisoryLock, type Database } from '../database/database';
import { getErrorMessage } from '../error-message';
import type { ScheduledJob } from '../jobs/scheduler';
import type { ServerContext } from '../server-context';
import { createUpstreamClient, type UpstreamClient } from '../upstream/upstream-client';
import { importDataset } from './import-dataset';
import type { DatasetSource } from './source-record';
import { openLiveSource } from './sources/open-source';

/** Under a day, so that the same hourly run is due each day. */
const RENEWAL_INTERVAL_MS = 23.5 * 3_600_000;

function isRenewalDue({ checkedAt, coverage }: CatalogDataset): boolean {
  const checkedAtMs = Date.parse(checkedAt);
  return (
    coverage !== null ||
    Date.now() - checkedAtMs > RENEWAL_INTERVAL_MS ||
    isCycleExpired(getAiracCycle(checkedAtMs), Date.now())
  );
}

/**
 * Resolves to true if the version in service is the source's edition. Its `checkedAt` is then renewed
 * once a day and in each new cycle, since every renewal makes phones download the catalog again.
 */
function confirmEdition(
  database: Database,
  dataset: DatasetName,
  { editedAt, retrievedAt }: DatasetSource,
): Promise<boolean> {
  return database.transaction().execute(async (transaction) => {
    await acquireAdvisoryLock(transaction, PUBLICATION_LOCK_NAME);
    const current = await getCatalogDataset(transaction, dataset);
    if (editedAt === null || current?.sourceEditedAt !== editedAt.toISOString()) return false;
    if (isRenewalDue(current)) {
      await publishCatalog(transaction, { ...current, checkedAt: retrievedAt.toISOString() });
    }
    return true;
  });
}

async function refreshDataset(
  { config, database, logger, pool }: ServerContext,
  dataset: DatasetName,
  client: UpstreamClient,
  signal?: AbortSignal,
): Promise<void> {
  // The obstacle archive has no edit date that could be compared before downloading it.
  if (dataset === 'obstacles') {
    const current = await getCatalogDataset(database, dataset);
    if (current !== null && !isRenewalDue(current)) return;
  }
  const source = await openLiveSource(dataset, config, client, signal);
  if (await confirmEdition(database, dataset, source)) return;
  const result = await importDataset(pool, dataset, source, { signal });
  logger[result.rejectedCount > 0 ? 'warn' : 'info']({ dataset, ...result }, 'Dataset imported');
}

/** Imports each dataset whose source has changed. One failure does not stop the others. */
export async function refreshDatasets(context: ServerContext, signal?: AbortSignal): Promise<void> {
  const client = createUpstreamClient({ userAgent: context.config.UPSTREAM_USER_AGENT });
  const failures: string[] = [];
  for (const dataset of DATASET_NAMES) {
    try {
      await refreshDataset(context, dataset, client, signal);
    } catch (error) {
      failures.push(`${dataset}: ${getErrorMessage(error)}`);
      if (signal?.aborted) break;
    }
  }
  await client.close();
  if (failures.length > 0) throw new Error(failures.join('\n'));
}

/** Hourly, because a part-time security area can be announced only a day before its activation. */
export const AIRSPACE_JOB: ScheduledJob = {
  name: 'import-airspace',
  cron: '10 * * * *',
  timeoutS: 55 * 60,
  run: refreshDatasets,
};
