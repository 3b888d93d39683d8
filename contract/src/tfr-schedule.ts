import { array, number, object, string, type InferType } from 'yup';

const MS_PER_MINUTE = 60_000;
const MS_PER_DAY = 86_400_000;
const DAYS_PER_WEEK = 7;

const dailyWindowSchema = object({
  /** Minutes after midnight UTC. */
  startMinuteUtc: number().defined(),
  /** At most one day. The window can end on the next day. */
  durationMin: number().defined(),
  /** The UTC days on which the window starts; 0 is Sunday. */
  weekdays: array(number().defined()).defined(),
});

export const tfrScheduleSchema = object({
  /** Null means already in force. */
  effectiveFrom: string().datetime().nullable().defined(),
  /** Exclusive. Null means permanent. */
  effectiveTo: string().datetime().nullable().defined(),
  /** Null means in force for the whole period. */
  daily: dailyWindowSchema.nullable().defined(),
});

export type TfrSchedule = InferType<typeof tfrScheduleSchema>;

/** A period in force. The end is exclusive, and an open end is infinite. */
export interface TfrWindow {
  startEpochMs: number;
  endEpochMs: number;
}

function findScheduleWindow(schedule: TfrSchedule, epochMs: number): TfrWindow | null {
  const { effectiveFrom, effectiveTo, daily } = schedule;
  const fromEpochMs = effectiveFrom === null ? -Infinity : Date.parse(effectiveFrom);
  const toEpochMs = effectiveTo === null ? Infinity : Date.parse(effectiveTo);
  if (toEpochMs <= epochMs) return null;
  if (daily === null) return { startEpochMs: fromEpochMs, endEpochMs: toEpochMs };

  // The search starts a day early, because that day's window can extend past midnight.
  const firstDay = Math.floor(Math.max(epochMs, fromEpochMs) / MS_PER_DAY);
  for (let day = firstDay - 1; day <= firstDay + DAYS_PER_WEEK; day += 1) {
    const dailyStartEpochMs = day * MS_PER_DAY + daily.startMinuteUtc * MS_PER_MINUTE;
    if (!daily.weekdays.includes(new Date(dailyStartEpochMs).getUTCDay())) continue;
    const startEpochMs = Math.max(dailyStartEpochMs, fromEpochMs);
    const endEpochMs = Math.min(dailyStartEpochMs + daily.durationMin * MS_PER_MINUTE, toEpochMs);
    if (endEpochMs > Math.max(startEpochMs, epochMs)) return { startEpochMs, endEpochMs };
  }
  return null;
}

/** Returns the window in force at `epochMs`, else the next one, else null. */
export function findNextTfrWindow(
  schedules: readonly TfrSchedule[],
  epochMs: number,
): TfrWindow | null {
  let earliest: TfrWindow | null = null;
  for (const schedule of schedules) {
    const window = findScheduleWindow(schedule, epochMs);
    if (window !== null && (earliest === null || window.startEpochMs < earliest.startEpochMs)) {
      earliest = window;
    }
  }
  return earliest;
}

/** Both ends of the interval are inclusive. */
export function isTfrActiveDuring(
  schedules: readonly TfrSchedule[],
  startEpochMs: number,
  endEpochMs: number,
): boolean {
  const window = findNextTfrWindow(schedules, startEpochMs);
  return window !== null && window.startEpochMs <= endEpochMs;
}

export function isTfrActive(schedules: readonly TfrSchedule[], epochMs: number): boolean {
  return isTfrActiveDuring(schedules, epochMs, epochMs);
}
