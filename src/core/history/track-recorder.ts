import type { Target } from '../traffic/target';
import type { TrafficSnapshot } from '../traffic/traffic-snapshot';
import { getRecordedAlertLevel, type HistoryEntry } from './history-entry';
import {
  createRecording,
  isComplete,
  isMergedDuplicate,
  sampleTarget,
  type Recording,
  type Sample,
} from './recording';

export type TrackRecorder = ReturnType<typeof createTrackRecorder>;

function isRecordable(target: Target): boolean {
  return !target.isStale && (target.kind === 'drone' || getRecordedAlertLevel(target) !== 'none');
}

function isUnsaved({ entry, savedEntry, unsavedPoints }: Recording): boolean {
  return entry !== savedEntry || unsavedPoints.length > 0;
}

/** Keeps a recording of every drone, and of every aircraft from its first alert. */
export function createTrackRecorder(createEntry: (target: Target) => HistoryEntry) {
  let openRecordings = new Map<string, Recording>();
  let closedRecordings: Recording[] = [];
  const duplicateEntryIds: string[] = [];

  function recordSnapshot(snapshot: TrafficSnapshot): Sample[] {
    const previousRecordings = openRecordings;
    const samples: Sample[] = [];
    openRecordings = new Map();

    for (const target of snapshot.targets) {
      let recording = previousRecordings.get(target.key);
      if (recording && !isComplete(recording, target, snapshot.nowMs)) {
        previousRecordings.delete(target.key);
      } else if (isRecordable(target)) {
        recording = createRecording(createEntry(target), target.lastSeenAtMs);
      } else {
        continue;
      }
      openRecordings.set(target.key, recording);
      const sample = sampleTarget(recording, target, snapshot);
      if (sample) samples.push(sample);
    }

    for (const recording of previousRecordings.values()) {
      if (isMergedDuplicate(recording, snapshot.nowMs)) duplicateEntryIds.push(recording.entry.id);
      else closedRecordings.push(recording);
    }
    return samples;
  }

  const listRecordings = () => [...closedRecordings, ...openRecordings.values()];

  return {
    recordSnapshot,
    /** Returns null once a recording has ended and is saved. */
    findRecording: (entryId: string) =>
      listRecordings().find(({ entry }) => entry.id === entryId) ?? null,
    findEntryId: (targetKey: string) => openRecordings.get(targetKey)?.entry.id ?? null,
    /** Returns, once, the entries that may have been saved and are to be deleted. */
    takeDuplicateEntryIds: () => duplicateEntryIds.splice(0),

    listUnsavedRecordings(): Recording[] {
      closedRecordings = closedRecordings.filter(isUnsaved);
      return listRecordings().filter(isUnsaved);
    },

    /** A target that is still tracked starts a new entry with the next snapshot. */
    discardRecordings(shouldDiscard: (recording: Recording) => boolean): void {
      closedRecordings = closedRecordings.filter((recording) => !shouldDiscard(recording));
      for (const [targetKey, recording] of openRecordings) {
        if (shouldDiscard(recording)) openRecordings.delete(targetKey);
      }
    },
  };
}
