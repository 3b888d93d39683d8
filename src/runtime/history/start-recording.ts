import { getCellId } from '@drone-airspace/contract';

import type { AirspaceData } from '../../core/airspace/airspace-queries';
import { getPointBounds } from '../../core/airspace/feature-geometry';
import { addAirspace, type Sample } from '../../core/history/recording';
import type { TrackRecorder } from '../../core/history/track-recorder';
import type { TrafficSnapshot } from '../../core/traffic/traffic-snapshot';
import type { Unsubscribe } from '../../services/system';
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

  // A batch does not wait for this, because the first read of a cell is slow.
  async function lookUpAirspace(samples: Sample[]): Promise<void> {
    const dataByCellId = new Map<string, AirspaceData>();
    for (const sample of samples) {
      const { position } = sample.point;
      const cellId = getCellId(position.lat, position.lon);
      const data =
        dataByCellId.get(cellId) ?? (await airspace.queryRegion(getPointBounds(position)));
      dataByCellId.set(cellId, data);
      addAirspace(sample, data);
    }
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
    void lookUpAirspace(samples);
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
