/** The start times on offer: slot 0 is now, and the others are the next 24 hours' quarter hours. */
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';

const SLOT_DURATION_MS = 15 * millisecondsInMinute;
export const MAX_SLOT_INDEX = millisecondsInDay / SLOT_DURATION_MS;

export function getSlotStartEpochMs(slotIndex: number, nowEpochMs: number): number | null {
  if (slotIndex === 0) return null;
  return (Math.floor(nowEpochMs / SLOT_DURATION_MS) + slotIndex) * SLOT_DURATION_MS;
}

export function getSlotIndex(startEpochMs: number | null, nowEpochMs: number): number {
  return Math.max(0, Math.ceil(((startEpochMs ?? nowEpochMs) - nowEpochMs) / SLOT_DURATION_MS));
}

export function formatStartTime(startEpochMs: number | null, nowEpochMs: number): string {
  if (startEpochMs === null || startEpochMs <= nowEpochMs) return 'Now';
  return format(startEpochMs, isSameDay(startEpochMs, nowEpochMs) ? 'h:mm a' : 'EEE h:mm a');
}
