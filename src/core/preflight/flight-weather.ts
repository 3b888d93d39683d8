import type {
  HourlyForecast,
  Metar,
  WeatherConditions,
  WeatherSnapshot,
} from '@drone-airspace/contract';
import { millisecondsInHour } from 'date-fns/constants';

import { isMetarStale, listForecastHours } from '../weather/current-weather';
import type { FindingStatus } from './finding';
import type { FlightPlan } from './flight-plan';

const HALF_HOUR_MS = millisecondsInHour / 2;
/** A farther station's wind and visibility say little about the site. */
const LOCAL_STATION_RADIUS_NM = 10;

/** The parts of a snapshot that describe a flight. */
export interface FlightWeather {
  snapshot: WeatherSnapshot;
  /** The hours that overlap the flight, for the values that describe a whole hour. */
  hours: HourlyForecast[];
  /** The conditions nearest in time to each moment of the flight, for instantaneous values. */
  conditions: WeatherConditions[];
  /** True when `hours` reach the end of the flight. */
  coversFlight: boolean;
  /** Null when the report is stale at the start of the flight. */
  metar: Metar | null;
  /** `metar`, if its station is close. */
  localMetar: Metar | null;
}

export function selectFlightWeather(snapshot: WeatherSnapshot, plan: FlightPlan): FlightWeather {
  const { startEpochMs, endEpochMs } = plan;
  const hours = listForecastHours(snapshot, startEpochMs, endEpochMs);
  const nearestHours = listForecastHours(
    snapshot,
    startEpochMs + HALF_HOUR_MS,
    endEpochMs + HALF_HOUR_MS,
  );
  const startsSoon = startEpochMs - Date.parse(snapshot.fetchedAt) <= HALF_HOUR_MS;
  const metar =
    snapshot.metar && !isMetarStale(snapshot.metar, startEpochMs) ? snapshot.metar : null;
  return {
    snapshot,
    hours,
    conditions: startsSoon ? [snapshot, ...nearestHours] : nearestHours,
    coversFlight: hours.some(({ time }) => Date.parse(time) + millisecondsInHour >= endEpochMs),
    metar,
    localMetar: metar && metar.distanceNm <= LOCAL_STATION_RADIUS_NM ? metar : null,
  };
}

type Measurement = number | null | undefined;

/** Applies `Math.min` or `Math.max` to the known `values`. Returns null when there is none. */
export function findExtreme(
  select: typeof Math.max,
  values: readonly Measurement[],
): number | null {
  const knownValues = values.filter((value) => typeof value === 'number');
  return knownValues.length > 0 ? select(...knownValues) : null;
}

/** Returns true when `values` describe the whole flight. */
export function isComplete(weather: FlightWeather, values: readonly Measurement[]): boolean {
  return weather.coversFlight && values.length > 0 && !values.includes(null);
}

/** An adverse value counts even when others are missing. */
export function getWeatherStatus(isAdverse: boolean, hasAllValues: boolean): FindingStatus {
  if (isAdverse) return 'caution';
  return hasAllValues ? 'clear' : 'unknown';
}
