import {
  isWeatherAlertUnexpired,
  MINUTE_PRECIP_POINT_COUNT,
  type HourlyForecast,
  type Metar,
  type MinutePrecip,
  type WeatherAlert,
  type WeatherSnapshot,
} from '@drone-airspace/contract';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import type { Coordinate } from '../geo/coordinate';
import { computeDistanceNm } from '../geo/geodesy';

/** Three refresh intervals. */
const MAX_SNAPSHOT_AGE_MS = 15 * millisecondsInMinute;
const MAX_SNAPSHOT_DISTANCE_NM = 5;
/** Stations report at least once an hour. */
const MAX_METAR_AGE_MS = 90 * millisecondsInMinute;

/** A stale snapshot can lack alerts that are in force. Its forecast for later hours still applies. */
export function isWeatherStale(snapshot: WeatherSnapshot, nowEpochMs: number): boolean {
  return nowEpochMs - Date.parse(snapshot.fetchedAt) > MAX_SNAPSHOT_AGE_MS;
}

export function isWeatherNear(snapshot: WeatherSnapshot, position: Coordinate): boolean {
  return computeDistanceNm(snapshot, position) <= MAX_SNAPSHOT_DISTANCE_NM;
}

export function isMetarStale(metar: Metar, nowEpochMs: number): boolean {
  return nowEpochMs - Date.parse(metar.observedAt) > MAX_METAR_AGE_MS;
}

/** Includes the alerts whose hazard has not started yet. */
export function listUnexpiredAlerts({ alerts }: WeatherSnapshot, epochMs: number): WeatherAlert[] {
  return alerts.filter((alert) => isWeatherAlertUnexpired(alert, epochMs));
}

/** Lists the forecast hours that overlap an interval. They can end before the interval does. */
export function listForecastHours(
  { hourly }: WeatherSnapshot,
  startEpochMs: number,
  endEpochMs: number,
): HourlyForecast[] {
  return hourly.filter(({ time }) => {
    const hourEpochMs = Date.parse(time);
    return hourEpochMs + millisecondsInHour > startEpochMs && hourEpochMs <= endEpochMs;
  });
}

/** Returns 60 points from the current minute. Those that the snapshot does not reach are unknown. */
export function listNextHourPrecip(snapshot: WeatherSnapshot, nowEpochMs: number): MinutePrecip[] {
  const pointsByTime = new Map(
    snapshot.minutePrecip.map((point) => [Date.parse(point.time), point]),
  );
  // A phone whose clock is behind the server's starts at the snapshot's first point.
  const firstMinute = Math.floor(
    Math.max(nowEpochMs, Date.parse(snapshot.fetchedAt)) / millisecondsInMinute,
  );
  return Array.from({ length: MINUTE_PRECIP_POINT_COUNT }, (_, index) => {
    const epochMs = (firstMinute + index) * millisecondsInMinute;
    const time = new Date(epochMs).toISOString();
    return pointsByTime.get(epochMs) ?? { time, intensityMmH: null, chance: null, type: null };
  });
}
