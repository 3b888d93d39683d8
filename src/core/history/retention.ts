import { millisecondsInDay } from 'date-fns/constants';

export const MAX_HISTORY_SIZE_BYTES = 200_000_000;

export function formatRetention(retentionDays: number): string {
  return retentionDays === 365 ? '1 year' : `${retentionDays} days`;
}

/**
 * At start-up, a wall clock that is a year ahead looks like a year without use. Retention therefore
 * counts from a reading only after a second one, at least a day later, has confirmed it.
 */
export interface RetentionCheckpoint {
  confirmedEpochMs: number;
  pendingEpochMs: number;
}

export function advanceCheckpoint(
  { confirmedEpochMs, pendingEpochMs }: RetentionCheckpoint,
  nowEpochMs: number,
): RetentionCheckpoint {
  return nowEpochMs - pendingEpochMs >= millisecondsInDay
    ? { confirmedEpochMs: Math.max(confirmedEpochMs, pendingEpochMs), pendingEpochMs: nowEpochMs }
    : { confirmedEpochMs, pendingEpochMs: Math.min(pendingEpochMs, nowEpochMs) };
}
