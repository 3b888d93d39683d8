import { millisecondsInDay } from 'date-fns/constants';

import { MAX_HISTORY_SIZE_BYTES } from '../../core/history/retention';
import type { EntryRepository } from '../../storage/history/entry-repository';
import type { HistoryDependencies } from './history-dependencies';
import type { HistoryWriter } from './history-writer';
import type { RetentionClock } from './retention-clock';

/** Keeps the first run out of start-up. */
const FIRST_RUN_DELAY_MS = 15_000;
const RUN_INTERVAL_MS = 300_000;

interface PruningOptions {
  repository: EntryRepository;
  writer: HistoryWriter;
  retentionClock: RetentionClock;
}

/** Deletes the entries that have expired, then the oldest ones beyond the size limit. */
export function startPruning(
  { trafficSnapshot, settings, maxSizeBytes = MAX_HISTORY_SIZE_BYTES }: HistoryDependencies,
  { repository, writer, retentionClock }: PruningOptions,
) {
  let nextRunAtMs = trafficSnapshot.getState().nowMs + FIRST_RUN_DELAY_MS;

  async function pruneEntries(nowEpochMs: number): Promise<void> {
    const retentionMs = settings.state.getState().historyRetentionDays * millisecondsInDay;
    await writer.deleteEntries(await repository.getEntryIds(nowEpochMs - retentionMs));

    const excessBytes = (await repository.getUsage()).sizeBytes - maxSizeBytes;
    if (excessBytes > 0) await writer.deleteEntries(await repository.getEntryIds(), excessBytes);
  }

  /** A time of 0 expires nothing, so that only the size limit applies. */
  async function pruneOnSchedule(): Promise<void> {
    const confirmedEpochMs = await retentionClock.confirmEpochMs().catch(() => 0);
    // Settings that failed to load have the default retention, which may be shorter than the user's.
    await pruneEntries(settings.loadFailure.getState() === null ? confirmedEpochMs : 0);
  }

  const stop = trafficSnapshot.subscribe(({ nowMs }) => {
    if (nowMs < nextRunAtMs) return;
    nextRunAtMs = nowMs + RUN_INTERVAL_MS;
    // The database reports a failure, and the next run retries.
    pruneOnSchedule().catch(() => undefined);
  });

  return { stop, pruneNow: () => pruneEntries(retentionClock.getEarliestEpochMs()) };
}
