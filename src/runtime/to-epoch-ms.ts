import type { Clock } from '../services/system';

/** Converts a monotonic time with the wall clock's current setting. */
export function toEpochMs(clock: Clock, monotonicMs: number): number {
  return Math.round(clock.getEpochMs() - (clock.getMonotonicMs() - monotonicMs));
}
