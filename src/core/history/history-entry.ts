import { ALERT_LEVEL_RANK } from '../alerts/alert-level';
import type { AlertLevel, Emergency, Operator, Separation, Target } from '../traffic/target';
import type { AirspaceRecord } from './airspace-visits';
import { captureIdentity, type RecordedIdentity } from './recorded-identity';
import { selectMaxHeights, UNKNOWN_HEIGHTS, type Heights } from './target-state';

/** The summary of one flight, or of one encounter with an aircraft. */
export interface HistoryEntry extends AirspaceRecord {
  id: string;
  /** The only wall clock time. All others are monotonic, and count from this one. */
  startedAtEpochMs: number;
  durationMs: number;
  identity: RecordedIdentity;
  /** The last one that was broadcast. */
  operator: Operator | null;
  emergency: Emergency | null;
  closestApproach: { separation: Separation; elapsedMs: number } | null;
  maxHeightsFt: Heights;
  maxAlertLevel: AlertLevel;
  /** The setting when the entry started. */
  warningRangeNm: number;
}

/** A converging target counts as a caution, as its tone and its color do. */
export function getRecordedAlertLevel({ alertLevel, timeToWarningS }: Target): AlertLevel {
  return alertLevel === 'none' && timeToWarningS !== null ? 'caution' : alertLevel;
}

export function createEntry(
  target: Target,
  fields: Pick<HistoryEntry, 'id' | 'startedAtEpochMs' | 'warningRangeNm'>,
): HistoryEntry {
  return {
    ...fields,
    durationMs: 0,
    identity: captureIdentity(target),
    operator: null,
    emergency: null,
    closestApproach: null,
    maxHeightsFt: UNKNOWN_HEIGHTS,
    maxAlertLevel: 'none',
    airspaceVisits: [],
    airspaceCoverage: null,
  };
}

/** `elapsedMs` is the time of the target's latest report. */
export function updateEntry(
  entry: HistoryEntry,
  target: Target,
  heightsFt: Heights,
  elapsedMs: number,
): HistoryEntry {
  const { separation } = target;
  const alertLevel = getRecordedAlertLevel(target);
  const isHigherLevel = ALERT_LEVEL_RANK[alertLevel] > ALERT_LEVEL_RANK[entry.maxAlertLevel];
  const closestDistanceNm = entry.closestApproach?.separation.distanceNm ?? Infinity;
  // The user can approach the last position of a stale target, which has left it.
  const isCloser = separation && !target.isStale && separation.distanceNm < closestDistanceNm;
  return {
    ...entry,
    durationMs: elapsedMs,
    identity: captureIdentity(target),
    operator: target.operator,
    emergency: target.emergency ?? entry.emergency,
    closestApproach: isCloser ? { separation, elapsedMs } : entry.closestApproach,
    maxHeightsFt: selectMaxHeights(entry.maxHeightsFt, heightsFt),
    maxAlertLevel: isHigherLevel ? alertLevel : entry.maxAlertLevel,
  };
}
