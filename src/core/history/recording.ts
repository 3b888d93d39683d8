import type { Target } from '../traffic/target';
import type { TrafficSnapshot } from '../traffic/traffic-snapshot';
import { MAX_GAP_MS } from '../traffic/trail';
import {
  extendAirspaceRecord,
  getCoverageStatus,
  listEnclosingAirspace,
  type RecordableAirspaceData,
} from './airspace-visits';
import { getRecordedAlertLevel, updateEntry, type HistoryEntry } from './history-entry';
import { captureTargetState } from './target-state';
import type { TrackPoint } from './track';

const SAMPLE_INTERVAL_MS = 1000;
/** Bounds the track that a replay loads, since a transmitter can stay on for days. */
const MAX_ENTRY_DURATION_MS = 2 * 3_600_000;
/** A suspended app removes no targets, so a later flight can continue the same target. */
const MAX_RECEPTION_GAP_MS = 120_000;
const AIRCRAFT_TIMEOUT_AFTER_ALERT_MS = 60_000;
/** A drone's ID arrives within a few seconds of its first message. */
const MAX_DUPLICATE_LIFETIME_MS = 10_000;

/** The mutable state of an entry that is being recorded. Its times are monotonic. */
export interface Recording {
  entry: HistoryEntry;
  savedEntry: HistoryEntry | null;
  unsavedPoints: TrackPoint[];
  startedAtMs: number;
  nextSampleAtMs: number;
  lastAlertAtMs: number;
  lastPointElapsedMs: number;
  sampledTarget: Target | null;
}

export interface Sample {
  recording: Recording;
  point: TrackPoint;
  /** The time since the previous point; 0 after a gap in reception. */
  intervalMs: number;
}

export function createRecording(entry: HistoryEntry, startedAtMs: number): Recording {
  return {
    entry,
    savedEntry: null,
    unsavedPoints: [],
    startedAtMs,
    nextSampleAtMs: startedAtMs,
    lastAlertAtMs: startedAtMs,
    lastPointElapsedMs: -Infinity,
    sampledTarget: null,
  };
}

/** Updates the entry once a second. Returns a sample when that adds a point to the track. */
export function sampleTarget(
  recording: Recording,
  target: Target,
  { nowMs, alertCenter }: TrafficSnapshot,
): Sample | null {
  if (nowMs < recording.nextSampleAtMs) return null;
  recording.nextSampleAtMs = nowMs + SAMPLE_INTERVAL_MS - (nowMs % SAMPLE_INTERVAL_MS);
  const alertLevel = getRecordedAlertLevel(target);
  if (alertLevel !== 'none') recording.lastAlertAtMs = nowMs;
  if (target === recording.sampledTarget) return null;
  recording.sampledTarget = target;

  const state = captureTargetState(target, alertCenter);
  const elapsedMs = Math.round(target.lastSeenAtMs - recording.startedAtMs);
  recording.entry = updateEntry(recording.entry, target, state.heightsFt, elapsedMs);

  const intervalMs = elapsedMs - recording.lastPointElapsedMs;
  if (state.position === null || intervalMs <= 0) return null;
  const point = { ...state, position: state.position, elapsedMs, alertLevel };
  recording.unsavedPoints.push(point);
  recording.lastPointElapsedMs = elapsedMs;
  return { recording, point, intervalMs: intervalMs < MAX_GAP_MS ? intervalMs : 0 };
}

export function addAirspace(
  { recording, point, intervalMs }: Sample,
  data: RecordableAirspaceData,
): void {
  const { entry } = recording;
  const enclosing = listEnclosingAirspace(data, point.position, point.heightsFt);
  const coverage = getCoverageStatus(data, point.position);
  recording.entry = {
    ...entry,
    ...extendAirspaceRecord(entry, { coverage, enclosing }, intervalMs),
  };
}

/** Returns true when the recording has to end although its target is still tracked. */
export function isComplete(recording: Recording, target: Target, nowMs: number): boolean {
  const elapsedMs = target.lastSeenAtMs - recording.startedAtMs;
  return (
    elapsedMs > MAX_ENTRY_DURATION_MS ||
    elapsedMs - recording.entry.durationMs > MAX_RECEPTION_GAP_MS ||
    (target.kind === 'aircraft' &&
      nowMs - recording.lastAlertAtMs > AIRCRAFT_TIMEOUT_AFTER_ALERT_MS)
  );
}

/**
 * A drone can broadcast from several addresses. Each is a target until its ID arrives, when the
 * engine merges it. Call this when the target has left the snapshot.
 */
export function isMergedDuplicate({ entry, startedAtMs }: Recording, nowMs: number): boolean {
  const { source, uasId } = entry.identity;
  return source === 'remoteId' && uasId === null && nowMs - startedAtMs < MAX_DUPLICATE_LIFETIME_MS;
}
