import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import { chunkItems } from '../../core/history/chunk-items';
import type { Recording } from '../../core/history/recording';
import type { RecordedTrack } from '../../core/history/track';
import type { TrackRecorder } from '../../core/history/track-recorder';
import type { EntryRepository } from '../../storage/history/entry-repository';
import type { RetentionClock } from './retention-clock';

/** These keep each transaction short, also for the backlog after failed writes. */
const MAX_RECORDINGS_PER_WRITE = 100;
const MAX_POINTS_PER_RECORDING = 16;
const MAX_ENTRIES_PER_DELETION = 20;

export interface WriterState {
  /** Increases when recorded data is saved. */
  batchCount: number;
  /** True from a failed batch until the next one that succeeds. */
  hasFailed: boolean;
}

export type HistoryWriter = ReturnType<typeof createHistoryWriter>;

interface HistoryWriterOptions {
  recorder: TrackRecorder;
  repository: EntryRepository;
  retentionClock: RetentionClock;
  onDelete: () => void;
}

/** Saves and deletes through one queue, so that no batch appends to a deleted entry. */
export function createHistoryWriter(options: HistoryWriterOptions) {
  const { recorder, repository, retentionClock, onDelete } = options;
  const state = createStore<WriterState>(() => ({ batchCount: 0, hasFailed: false }));
  const enqueueOperation = pLimit(1);
  let queuedBatch: Promise<void> | null = null;

  async function saveRecordings(recordings: Recording[]): Promise<void> {
    const changes = recordings.map((recording) => ({
      recording,
      entry: recording.entry,
      isNew: recording.savedEntry === null,
      addedPoints: recording.unsavedPoints.slice(0, MAX_POINTS_PER_RECORDING),
    }));
    await repository.saveChanges(changes, await retentionClock.getLatestEpochMs());
    for (const { recording, entry, addedPoints } of changes) {
      recording.savedEntry = entry;
      recording.unsavedPoints.splice(0, addedPoints.length);
    }
  }

  async function saveUnsavedRecordings(): Promise<void> {
    let recordings = recorder.listUnsavedRecordings();
    if (recordings.length === 0 && !state.getState().hasFailed) return;
    while (recordings.length > 0) {
      const backlog = recordings.filter(
        ({ unsavedPoints }) => unsavedPoints.length > MAX_POINTS_PER_RECORDING,
      );
      for (const chunk of chunkItems(recordings, MAX_RECORDINGS_PER_WRITE)) {
        await saveRecordings(chunk);
      }
      recordings = backlog;
    }
    state.setState(({ batchCount }) => ({ batchCount: batchCount + 1, hasFailed: false }));
  }

  async function deleteChunk(entryIds: string[]): Promise<number> {
    const { deletedIds, sizeBytes } = await repository.deleteEntries(entryIds);
    recorder.discardRecordings(({ entry }) => deletedIds.includes(entry.id));
    return sizeBytes;
  }

  async function readTrack(entryId: string): Promise<RecordedTrack | null> {
    const track = await repository.getTrack(entryId);
    const recording = recorder.findRecording(entryId);
    if (track === null || recording === null) return track;
    const points = [...track.points, ...recording.unsavedPoints];
    return { ...track, entry: recording.entry, points };
  }

  return {
    state,

    /** Includes the unsaved points. The queue keeps a batch from saving them during the read. */
    getTrack: (entryId: string) => enqueueOperation(readTrack, entryId),

    /** Never rejects: the database tells the user, and the data stays for the next batch. */
    saveBatch: (): Promise<void> => {
      queuedBatch ??= enqueueOperation(() => {
        queuedBatch = null;
        return saveUnsavedRecordings().catch(() => state.setState({ hasFailed: true }));
      });
      return queuedBatch;
    },

    /** Deletes in the order of `entryIds`, and stops once it has freed `requiredBytes`. */
    async deleteEntries(entryIds: string[], requiredBytes = Infinity): Promise<void> {
      let freedBytes = 0;
      try {
        for (const chunk of chunkItems(entryIds, MAX_ENTRIES_PER_DELETION)) {
          freedBytes += await enqueueOperation(deleteChunk, chunk);
          if (freedBytes >= requiredBytes) break;
        }
      } finally {
        if (freedBytes > 0) onDelete();
      }
    },
  };
}
