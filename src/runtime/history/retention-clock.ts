import { advanceCheckpoint } from '../../core/history/retention';
import type { Services } from '../../services/services';
import { readCheckpoint, writeCheckpoint } from '../../storage/history/checkpoint-storage';

export type RetentionClock = ReturnType<typeof createRetentionClock>;

/** Bounds the true time from both sides, so that a wrong wall clock only keeps history longer. */
export function createRetentionClock({
  clock,
  keyValueStore,
}: Pick<Services, 'clock' | 'keyValueStore'>) {
  const epochOffsetMs = clock.getEpochMs() - clock.getMonotonicMs();
  const listReadings = () => [clock.getEpochMs(), epochOffsetMs + clock.getMonotonicMs()];
  const getEarliestEpochMs = () => Math.min(...listReadings());
  // Recording continues when the checkpoint cannot be read.
  const initialCheckpoint = readCheckpoint(keyValueStore).catch(() => null);

  return {
    getEarliestEpochMs,

    async getLatestEpochMs(): Promise<number> {
      return Math.max(...listReadings(), (await initialCheckpoint)?.confirmedEpochMs ?? 0);
    },

    /** Records the current reading, and resolves to the latest time that has certainly passed. */
    async confirmEpochMs(): Promise<number> {
      const nowEpochMs = getEarliestEpochMs();
      const previous = await readCheckpoint(keyValueStore);
      const checkpoint = previous
        ? advanceCheckpoint(previous, nowEpochMs)
        : { confirmedEpochMs: 0, pendingEpochMs: nowEpochMs };
      if (checkpoint.pendingEpochMs !== previous?.pendingEpochMs) {
        await writeCheckpoint(keyValueStore, checkpoint);
      }
      return Math.min(checkpoint.confirmedEpochMs, nowEpochMs);
    },
  };
}
