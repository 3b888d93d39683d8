import type { Database } from '../../server/src/database/database';
import type { ScheduledJob } from '../../server/src/jobs/scheduler';
import { TFR_JOB } from '../../server/src/tfr/tfr-job';
import { readTfrSet } from '../../server/src/tfr/tfr-store';
import { createSampleTfrNotices } from './feeds/sample-tfr-notices';

/** Refreshes the sample TFRs, unless they would replace real ones. The airspace needs no refresh. */
export async function selectDevJobs(database: Database): Promise<ScheduledJob[]> {
  const sampleIds = createSampleTfrNotices().map(({ notamId }) => notamId);
  const storedNotices = (await readTfrSet(database))?.notices ?? [];
  return storedNotices.every(({ listing }) => sampleIds.includes(listing.notamId)) ? [TFR_JOB] : [];
}
