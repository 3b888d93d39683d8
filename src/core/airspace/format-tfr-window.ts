import { findNextTfrWindow, type TfrProperties } from '@drone-airspace/contract';

import { formatClockTime } from '../units/format-time';

/** Describes the window that is in force at `nowEpochMs`, or the next one, in local time. */
export function formatTfrWindow(
  { schedules, detailStatus }: TfrProperties,
  nowEpochMs: number,
): string {
  if (detailStatus === 'unavailable') return 'Times unknown';
  const window = findNextTfrWindow(schedules, nowEpochMs);
  if (window === null) return 'Ended';
  const end = Number.isFinite(window.endEpochMs)
    ? formatClockTime(window.endEpochMs, nowEpochMs)
    : 'further notice';
  return window.startEpochMs <= nowEpochMs
    ? `In effect until ${end}`
    : `From ${formatClockTime(window.startEpochMs, nowEpochMs)} until ${end}`;
}
