import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

import { joinPhrases, joinText } from '../descriptions/join-text';
import { getCategoryLabel } from '../descriptions/target-identity';
import { formatDistance, formatLength } from '../units/format-quantity';
import { formatDuration } from '../units/format-time';
import type { Units } from '../units/units';
import type { HistoryEntry } from './history-entry';
import { findManufacturer } from './manufacturer';
import type { DatumHeight, HeightDatum } from './target-state';

export const DATUM_LABELS: Record<HeightDatum, string> = {
  ground: 'AGL',
  takeoff: 'above takeoff',
  msl: 'MSL',
  pressure: 'pressure altitude',
};

export function formatDatumHeight({ valueFt, datum }: DatumHeight, units: Units): string {
  return `${formatLength(valueFt, units)} ${DATUM_LABELS[datum]}`;
}

/** Returns "Today", "Yesterday", "Tue, Jan 5", or a date with its year. */
export function formatDay(epochMs: number, nowEpochMs: number): string {
  const ageDays = differenceInCalendarDays(nowEpochMs, epochMs);
  if (ageDays === 0) return 'Today';
  if (ageDays === 1) return 'Yesterday';
  return format(epochMs, isSameYear(epochMs, nowEpochMs) ? 'EEE, MMM d' : 'EEE, MMM d, yyyy');
}

export function formatDayAndTime(epochMs: number, nowEpochMs: number): string {
  return `${formatDay(epochMs, nowEpochMs)}, ${format(epochMs, 'h:mm a')}`;
}

/** Formats `durationMs` in its two largest units: "42 s", "9 min 12 s" or "1 h 55 min". */
export function formatElapsedTime(durationMs: number): string {
  const majorUnitMs = durationMs < millisecondsInHour ? millisecondsInMinute : millisecondsInHour;
  const remainderMs = durationMs % majorUnitMs;
  const hasMinorUnit = durationMs >= majorUnitMs && remainderMs >= majorUnitMs / 60;
  return joinText(
    [formatDuration(durationMs), hasMinorUnit ? formatDuration(remainderMs) : null],
    ' ',
  );
}

/** Returns "8:47 to 8:56 AM", or one time for an entry within a minute. */
export function formatEntryPeriod({ startedAtEpochMs, durationMs }: HistoryEntry): string {
  const endedAtEpochMs = startedAtEpochMs + durationMs;
  const endTime = format(endedAtEpochMs, 'h:mm a');
  if (format(startedAtEpochMs, 'h:mm a') === endTime) return endTime;
  const isSameHalfDay = format(startedAtEpochMs, 'a') === format(endedAtEpochMs, 'a');
  return `${format(startedAtEpochMs, isSameHalfDay ? 'h:mm' : 'h:mm a')} to ${endTime}`;
}

export function formatOtherDays(otherDayCount: number): string | null {
  if (otherDayCount === 0) return null;
  return `on ${otherDayCount} other ${otherDayCount === 1 ? 'day' : 'days'}`;
}

/** Returns the manufacturer, or else the type. */
export function getMakeLabel(identity: HistoryEntry['identity']): string {
  return findManufacturer(identity.uasId) ?? getCategoryLabel(identity);
}

/** Returns the second line of an entry's row. */
export function summarizeEntry(
  { identity, durationMs, closestApproach }: HistoryEntry,
  units: Units,
): string {
  return joinPhrases(
    getMakeLabel(identity),
    formatDuration(durationMs),
    closestApproach && `closest ${formatDistance(closestApproach.separation.distanceNm, units)}`,
  );
}
