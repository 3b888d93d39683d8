import {
  HOURLY_FORECAST_COUNT,
  isInBoundingBox,
  type BoundingBox,
  type HourlyForecast,
  type WeatherConditions,
  type WeatherPosition,
} from '@drone-airspace/contract';
import { number, object } from 'yup';

import { convertMeasurement } from './measurement';
import { findPrecipInterval, type PrecipInterval, type PrecipSeries } from './precip-series';

export interface Forecast {
  elevationM: number | null;
  current: WeatherConditions | null;
  hourly: HourlyForecast[];
  precip: PrecipSeries;
}

type Block = Record<string, unknown>;

/** The variables at one timestamp, converted to the snapshot's units. */
interface Row {
  epochMs: number;
  getValue: (variable: string) => number | null;
}

const CONDITION_VARIABLES = [
  'temperature_2m',
  'wind_speed_10m',
  'wind_direction_10m',
  'wind_gusts_10m',
  'wind_speed_80m',
  'wind_speed_120m',
  'visibility',
  'cloud_cover',
];
const HOURLY_VARIABLES = [
  ...CONDITION_VARIABLES,
  'precipitation',
  'precipitation_probability',
  'weather_code',
];

/** A value in any other unit is unknown. A variable that the model lacks has the unit `undefined`. */
const UNIT_FACTORS = new Map<unknown, number>([
  ['kn', 1],
  ['km/h', 1 / 1.852],
  ['°C', 1],
  ['°', 1],
  ['m', 1],
  ['%', 1],
  ['mm', 1],
  ['wmo code', 1],
]);

/**
 * Inside the HRRR and ICON-D2 model domains. Elsewhere Open-Meteo interpolates its 15-minute values
 * from hourly ones, and the response does not say so.
 */
const QUARTER_HOUR_REGIONS: BoundingBox[] = [
  [-125, 24.5, -67, 49],
  [0, 44, 17, 57],
];
const QUARTER_HOUR_MIN = 15;
const HOUR_MIN = 60;

// WMO weather codes.
const FREEZING_CODES = [56, 57, 66, 67];
const SNOW_CODES = [71, 73, 75, 77, 85, 86];
const FIRST_PRECIP_CODE = 51;
const FIRST_THUNDERSTORM_CODE = 95;

const blockSchema = object().optional().default(undefined);
const responseSchema = object({
  latitude: number().required(),
  longitude: number().required(),
  elevation: number().nullable(),
  utc_offset_seconds: number().required(),
  current: blockSchema,
  current_units: blockSchema,
  hourly: blockSchema,
  hourly_units: blockSchema,
  minutely_15: blockSchema,
  minutely_15_units: blockSchema,
}).required();

export function buildForecastUrl(
  baseUrl: string,
  apiKey: string | undefined,
  { lat, lon }: WeatherPosition,
): string {
  const query = new URLSearchParams({
    latitude: String(lat),
    longitude: String(lon),
    current: CONDITION_VARIABLES.join(','),
    hourly: HOURLY_VARIABLES.join(','),
    minutely_15: 'precipitation',
    forecast_minutely_15: '8',
    // One more row ends the last hour, and one replaces an hour that passes in the cache.
    forecast_hours: String(HOURLY_FORECAST_COUNT + 2),
    wind_speed_unit: 'kn',
    timeformat: 'unixtime',
    timezone: 'GMT',
  });
  if (apiKey !== undefined) query.set('apikey', apiKey);
  return `${baseUrl}/v1/forecast?${query.toString()}`;
}

/** Reads a block of parallel arrays, or the scalars of `current` as one row. */
function readRows(utcOffsetS: number, block: Block = {}, units: Block = {}): Row[] {
  const getColumn = (variable: string): unknown[] => [block[variable] ?? []].flat();
  return getColumn('time').map((time, index) => ({
    epochMs:
      typeof time === 'number' ? time * 1000 : Date.parse(`${String(time)}Z`) - utcOffsetS * 1000,
    getValue(variable) {
      const factor = UNIT_FACTORS.get(units[variable]);
      return factor === undefined ? null : convertMeasurement(getColumn(variable)[index], factor);
    },
  }));
}

function readConditions({ getValue }: Row): WeatherConditions {
  return {
    tempC: getValue('temperature_2m'),
    windKt: getValue('wind_speed_10m'),
    gustKt: getValue('wind_gusts_10m'),
    windDirDeg: getValue('wind_direction_10m'),
    wind80mKt: getValue('wind_speed_80m'),
    wind120mKt: getValue('wind_speed_120m'),
    visibilityM: getValue('visibility'),
    cloudCoverPercent: getValue('cloud_cover'),
  };
}

function getPrecipType(weatherCodes: number[]): HourlyForecast['precipType'] {
  if (weatherCodes.some((code) => FREEZING_CODES.includes(code))) return 'freezing';
  if (weatherCodes.some((code) => SNOW_CODES.includes(code))) return 'snow';
  return weatherCodes.some((code) => code >= FIRST_PRECIP_CODE) ? 'rain' : null;
}

/** Open-Meteo reports gust and precipitation at the end of the hour that they describe. */
function readHour(start: Row, end: Row): HourlyForecast {
  const weatherCodes = [start, end].flatMap((row) => row.getValue('weather_code') ?? []);
  return {
    time: new Date(start.epochMs).toISOString(),
    ...readConditions(start),
    gustKt: end.getValue('wind_gusts_10m'),
    precipMmH: end.getValue('precipitation'),
    precipChance: convertMeasurement(end.getValue('precipitation_probability'), 0.01),
    precipType: getPrecipType(weatherCodes),
    hasThunderstorm:
      weatherCodes.length === 0 ? null : Math.max(...weatherCodes) >= FIRST_THUNDERSTORM_CODE,
  };
}

/** The hourly intervals come last, so that they fill only the minutes without a 15-minute value. */
function listPrecipIntervals(quarterHourRows: Row[], hourly: HourlyForecast[]): PrecipInterval[] {
  const hourIntervals = hourly.map((hour) => ({
    startEpochMs: Date.parse(hour.time),
    durationMin: HOUR_MIN,
    intensityMmH: hour.precipMmH,
    chance: hour.precipChance,
    type: hour.precipType,
  }));
  const quarterHourIntervals = quarterHourRows.map((row) => {
    const startEpochMs = row.epochMs - QUARTER_HOUR_MIN * 60_000;
    const hour = findPrecipInterval(hourIntervals, startEpochMs);
    return {
      startEpochMs,
      durationMin: QUARTER_HOUR_MIN,
      intensityMmH: convertMeasurement(row.getValue('precipitation'), HOUR_MIN / QUARTER_HOUR_MIN),
      chance: hour?.chance ?? null,
      type: hour?.type ?? null,
    };
  });
  return [...quarterHourIntervals, ...hourIntervals];
}

export function parseForecast(body: unknown): Forecast {
  const response = responseSchema.validateSync(body);
  const { latitude, longitude, utc_offset_seconds: utcOffsetS } = response;
  const [currentRow] = readRows(utcOffsetS, response.current, response.current_units);
  const hourRows = readRows(utcOffsetS, response.hourly, response.hourly_units);
  const quarterHourRows = readRows(
    utcOffsetS,
    response.minutely_15,
    response.minutely_15_units,
  ).filter((row) => row.getValue('precipitation') !== null);
  if (currentRow === undefined && hourRows.length + quarterHourRows.length === 0) {
    throw new Error('The forecast has no current, hourly or minutely_15 values');
  }

  const hourly = hourRows.flatMap((start, index) => {
    const end = hourRows[index + 1];
    return end === undefined ? [] : readHour(start, end);
  });
  const hasQuarterHourModel =
    quarterHourRows.length > 0 &&
    QUARTER_HOUR_REGIONS.some((region) => isInBoundingBox(region, latitude, longitude));
  return {
    elevationM: response.elevation ?? null,
    current: currentRow === undefined ? null : readConditions(currentRow),
    hourly,
    precip: {
      resolutionMin: hasQuarterHourModel ? QUARTER_HOUR_MIN : HOUR_MIN,
      intervals: listPrecipIntervals(quarterHourRows, hourly),
    },
  };
}
