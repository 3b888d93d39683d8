import type { HourlyForecast, WeatherConditions } from '@drone-airspace/contract';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';

import { getSpeedUnit, type Units } from '../units/units';

export const MIN_WIND_LIMIT_KT = 5;
export const MAX_WIND_LIMIT_KT = 60;

/** Compares the speeds as they are displayed, so that "21" never exceeds a limit of "21". */
export function exceedsWindLimit(speedKt: number | null, limitKt: number, units: Units): boolean {
  const { factor } = getSpeedUnit(units);
  return speedKt !== null && Math.round(speedKt * factor) > Math.round(limitKt * factor);
}

/** The two values can come from different models, so the gust can be below the steady wind. */
export function getPeakGustKt({ gustKt, windKt }: WeatherConditions): number | null {
  return gustKt === null ? null : Math.max(gustKt, windKt ?? 0);
}

/** Formats an hour, with its weekday unless it falls on the day of `referenceHour`. */
function formatHour({ time }: HourlyForecast, referenceHour: HourlyForecast): string {
  return format(time, isSameDay(time, referenceHour.time) ? 'h a' : 'h a EEE');
}

/** Describes the first period over the limit in `hours`, which start with the current hour. */
export function summarizeGusts(
  hours: readonly HourlyForecast[],
  limitKt: number,
  units: Units,
): string {
  const isOverLimit = (hour: HourlyForecast) =>
    exceedsWindLimit(getPeakGustKt(hour) ?? hour.windKt, limitKt, units);
  const [currentHour] = hours;
  if (currentHour === undefined) return 'No hourly forecast available';

  const startHour = hours.find(isOverLimit);
  if (startHour === undefined) {
    const unknownHour = hours.find(({ gustKt }) => gustKt === null);
    if (unknownHour === currentHour) return 'No gust forecast for this hour';
    if (unknownHour)
      return `Within your limit until at least ${formatHour(unknownHour, currentHour)}`;
    return `Within your limit through ${formatHour(hours.at(-1) ?? currentHour, currentHour)}`;
  }

  const endHour = hours
    .slice(hours.indexOf(startHour))
    .find((hour) => hour.gustKt !== null && !isOverLimit(hour));
  const start = startHour === currentHour ? 'now' : `from ${formatHour(startHour, currentHour)}`;
  return `Over your limit ${start}${endHour ? ` until ${formatHour(endHour, startHour)}` : ''}`;
}
