import { v4 as createUuid } from '@lukeed/uuid';
import { createStore } from 'zustand/vanilla';

import { createEntry } from '../../core/history/history-entry';
import type { RecordedTrack } from '../../core/history/track';
import { createTrackRecorder } from '../../core/history/track-recorder';
import {
  createEntryRepository,
  type HistoryUsage,
  type ListedEntry,
} from '../../storage/history/entry-repository';
import type { Page, PageQuery } from '../../storage/history/json-rows';
import type { ReadonlyStore } from '../store';
import { toEpochMs } from '../to-epoch-ms';
import { createExporter, type Exporter } from './exporter';
import type { HistoryDependencies } from './history-dependencies';
import { createHistoryWriter, type WriterState } from './history-writer';
import { createRetentionClock } from './retention-clock';
import { createSightingLog, type SightingLog } from './sighting-log';
import { startPruning } from './start-pruning';
import { startRecording } from './start-recording';

/** Records traffic, and keeps the user's sightings. No deletion removes an entry with a sighting. */
export interface History {
  /** Increases when a sighting changes or an entry is deleted. */
  editCount: ReadonlyStore<number>;
  writerState: ReadonlyStore<WriterState>;
  sightings: SightingLog;
  exporter: Exporter;
  /** Returns null unless the target is being recorded. */
  findEntryId: (targetKey: string) => string | null;
  getEntryPage: (query: PageQuery) => Promise<Page<ListedEntry>>;
  /** Resolves to everything recorded so far, whether or not it is saved yet. */
  getTrack: (entryId: string) => Promise<RecordedTrack | null>;
  getUsage: () => Promise<HistoryUsage>;
  deleteEntry: (entryId: string) => Promise<void>;
  clearEntries: () => Promise<void>;
  /** Applies the retention setting at once, on the user's request. */
  pruneEntries: () => Promise<void>;
  stop: () => void;
}

export function startHistory(dependencies: HistoryDependencies): History {
  const { services, database, settings } = dependencies;
  const editCount = createStore(() => 0);
  const countEdit = () => editCount.setState((count) => count + 1);

  const recorder = createTrackRecorder((target) =>
    createEntry(target, {
      id: createUuid(),
      startedAtEpochMs: toEpochMs(services.clock, target.lastSeenAtMs),
      warningRangeNm: settings.state.getState().alerts.warningRangeNm,
    }),
  );
  const repository = createEntryRepository(database);
  const retentionClock = createRetentionClock(services);
  const writer = createHistoryWriter({ recorder, repository, retentionClock, onDelete: countEdit });
  const stopRecording = startRecording(dependencies, recorder, writer);
  const pruning = startPruning(dependencies, { repository, writer, retentionClock });

  return {
    editCount,
    writerState: writer.state,
    sightings: createSightingLog(dependencies, { recorder, writer, onEdit: countEdit }),
    exporter: createExporter(dependencies),
    findEntryId: recorder.findEntryId,
    getEntryPage: repository.getEntryPage,
    getTrack: writer.getTrack,
    getUsage: repository.getUsage,
    deleteEntry: (entryId) => writer.deleteEntries([entryId]),
    async clearEntries() {
      const unsavedIds = recorder.listUnsavedRecordings().map(({ entry }) => entry.id);
      await writer.deleteEntries([...(await repository.getEntryIds()), ...unsavedIds]);
    },
    pruneEntries: pruning.pruneNow,
    stop() {
      stopRecording();
      pruning.stop();
    },
  };
}
