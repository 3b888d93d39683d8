import { DATASET_NAMES, type BoundingBox } from '@drone-airspace/contract';

import { importDataset } from '../../../server/src/imports/import-dataset';
import { openLiveSource } from '../../../server/src/imports/sources/open-source';
import type { ServerContext } from '../../../server/src/server-context';
import { createUpstreamClient } from '../../../server/src/upstream/upstream-client';

const SAMPLE_COVERAGE: BoundingBox = [-123, 37, -121.4, 38.4];

/** Imports every dataset from the fake FAA, which `config` must point to. */
export async function importSampleAirspace({ config, pool }: ServerContext): Promise<void> {
  const client = createUpstreamClient({ userAgent: config.UPSTREAM_USER_AGENT });
  try {
    for (const dataset of DATASET_NAMES) {
      const source = await openLiveSource(dataset, config, client);
      await importDataset(pool, dataset, { ...source, coverage: SAMPLE_COVERAGE });
    }
  } finally {
    await client.close();
  }
}
