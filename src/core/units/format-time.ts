import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';

/** Formats `durationMs` in its largest whole unit: "18 s", "8 min", "3 h" or "2 days". */
export function formatDuration(durationMs: number): string {
  const seconds = Math.max(0, Math.floor(durationMs / 1000));
  if (seconds < 60) return `${seconds} s`;
  const minutes = Math.floor(seconds / 60);
  if (minutes < 60) return `${minutes} min`;
  const hours = Math.floor(minutes / 60);
  if (hours < 48) return `${hours} h`;
  return `${Math.floor(hours / 24)} days`;
}

export function formatAge(ageMs: number): string {
  return ageMs < 3000 ? 'just now' : `${formatDuration(ageMs)} ago`;
}

/** Formats a local time, with its date unless it falls on the day of `nowEpochMs`. */
export function formatClockTime(epochMs: number, nowEpochMs: number): string {
  return format(epochMs, isSameDay(epochMs, nowEpochMs) ? 'h:mm a' : 'MMM d, h:mm a');
}
