import type { TrackRecorder } from '../../core/history/track-recorder';
import type { TrafficSnapshot } from '../../core/traffic/traffic-snapshot';
import type { Unsubscribe } from '../../services/system';
import { recordAirspace } from './airspace-lookups';
import type { HistoryDependencies } from './history-dependencies';
import type { HistoryWriter } from './history-writer';

/** With the time that a write takes, a kill loses at most 5 s. */
const BATCH_INTERVAL_MS = 4000;
/** Bounds the memory that is held while writes fail. Recording pauses beyond it. */
const MAX_UNSAVED_ITEM_COUNT = 20_000;

/** Follows the snapshots instead of a timer, which Android pauses in the background. */
export function startRecording(
  { trafficSnapshot, deviceState, settings, airspace }: HistoryDependencies,
  recorder: TrackRecorder,
  writer: HistoryWriter,
): Unsubscribe {
  let nextBatchAtMs = trafficSnapshot.getState().nowMs + BATCH_INTERVAL_MS;

  function isBacklogFull(): boolean {
    if (!writer.state.getState().hasFailed) return false;
    const itemCount = recorder
      .listUnsavedRecordings()
      .reduce((count, { unsavedPoints }) => count + 1 + unsavedPoints.length, 0);
    return itemCount >= MAX_UNSAVED_ITEM_COUNT;
  }

  async function saveBatch(): Promise<void> {
    await writer.saveBatch();
    if (writer.state.getState().hasFailed) return;
    // The database reports a failure, which only leaves a short extra entry.
    await writer.deleteEntries(recorder.takeDuplicateEntryIds()).catch(() => undefined);
  }

  function handleSnapshot(snapshot: TrafficSnapshot): void {
    const isRecording = settings.state.getState().historyRetentionDays > 0 && !isBacklogFull();
    const samples = recorder.recordSnapshot(isRecording ? snapshot : { ...snapshot, targets: [] });
    // A batch does not wait for this, because the first read of a cell is slow.
    void recordAirspace(airspace, samples);
    if (snapshot.nowMs < nextBatchAtMs) return;
    nextBatchAtMs = snapshot.nowMs + BATCH_INTERVAL_MS - (snapshot.nowMs % BATCH_INTERVAL_MS);
    void saveBatch();
  }

  const unsubscribeFromTraffic = trafficSnapshot.subscribe(handleSnapshot);
  const unsubscribeFromDevice = deviceState.subscribe(({ isForeground }, previous) => {
    if (previous.isForeground && !isForeground) void saveBatch();
  });
  return () => {
    unsubscribeFromTraffic();
    unsubscribeFromDevice();
  };
}
