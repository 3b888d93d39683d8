import { array, boolean, number, object, string, type InferType } from 'yup';

export const MINUTE_PRECIP_POINT_COUNT = 60;
/** Covers a flight that starts 24 hours from now and lasts up to 12 hours. */
export const HOURLY_FORECAST_COUNT = 37;

export const WEATHER_ALERT_SEVERITIES = [
  'extreme',
  'severe',
  'moderate',
  'minor',
  'unknown',
] as const;
export const FLIGHT_CATEGORIES = ['VFR', 'MVFR', 'IFR', 'LIFR'] as const;

/** A cell is 0.02° wide, about 2 km. */
const CELLS_PER_DEGREE = 50;

export interface WeatherPosition {
  lat: number;
  lon: number;
}

/** Null means unknown, for every measurement. */
const measurementSchema = number().nullable().defined();
const optionalTextSchema = string().nullable().defined();
const timeSchema = string().datetime().defined();
/** `notCovered` means that the source answered and does not serve the position. */
const partStatusSchema = string().oneOf(['ok', 'unavailable', 'notCovered']).defined();
const precipTypeSchema = string().oneOf(['rain', 'snow', 'freezing']).nullable().defined();

const conditionsSchema = object({
  tempC: measurementSchema,
  /** At 10 m above the ground. */
  windKt: measurementSchema,
  gustKt: measurementSchema,
  /** The true direction that the wind comes from; null when it is variable too. */
  windDirDeg: measurementSchema,
  wind80mKt: measurementSchema,
  wind120mKt: measurementSchema,
  visibilityM: measurementSchema,
  cloudCoverPercent: measurementSchema,
});

/** Gust and precipitation describe the hour that starts at `time`; the rest holds at `time`. */
const hourlyForecastSchema = conditionsSchema.shape({
  time: timeSchema,
  precipMmH: measurementSchema,
  /** From 0 to 1. */
  precipChance: measurementSchema,
  precipType: precipTypeSchema,
  hasThunderstorm: boolean().nullable().defined(),
});

/** Describes the minute that starts at `time`. */
const minutePrecipSchema = object({
  time: timeSchema,
  intensityMmH: measurementSchema,
  /** From 0 to 1. */
  chance: measurementSchema,
  type: precipTypeSchema,
});

const alertSchema = object({
  id: string().defined(),
  title: string().defined(),
  severity: string().oneOf(WEATHER_ALERT_SEVERITIES).defined(),
  /** The start of the hazard, which can be in the future. */
  onset: timeSchema.nullable(),
  /** The end of the hazard; null means until further notice. */
  expires: timeSchema.nullable(),
  description: optionalTextSchema,
  instruction: optionalTextSchema,
  area: optionalTextSchema,
  sender: optionalTextSchema,
});

const metarSchema = object({
  stationId: string().defined(),
  stationName: optionalTextSchema,
  lat: number().defined(),
  lon: number().defined(),
  elevationM: measurementSchema,
  /** From the snapshot's rounded position. */
  distanceNm: number().defined(),
  observedAt: timeSchema,
  tempC: measurementSchema,
  windKt: measurementSchema,
  gustKt: measurementSchema,
  windDirDeg: measurementSchema,
  /** US stations report at most 10 statute miles. */
  visibilityM: measurementSchema,
  /** False when no layer is broken or overcast; null when the sky condition is not reported. */
  hasCeiling: boolean().nullable().defined(),
  /** Above the station. */
  ceilingAglFt: measurementSchema,
  altimeterHpa: measurementSchema,
  flightCategory: string().oneOf(FLIGHT_CATEGORIES).nullable().defined(),
  rawText: string().defined(),
});

export const weatherSnapshotSchema = conditionsSchema.shape({
  fetchedAt: timeSchema,
  lat: number().defined(),
  lon: number().defined(),
  /** Ground elevation at the rounded position, which can be 1.5 km from the requested one. */
  elevationM: measurementSchema,
  /** The origin of the current conditions. The METAR replaces a forecast that is unavailable. */
  conditionsSource: string().oneOf(['forecast', 'metar']).nullable().defined(),
  /** From the current hour; empty when the forecast is unavailable. */
  hourly: array(hourlyForecastSchema).defined(),
  /** From the minute of `fetchedAt`. */
  minutePrecip: array(minutePrecipSchema).length(MINUTE_PRECIP_POINT_COUNT).defined(),
  /** The time step of the data behind `minutePrecip`. */
  precipResolutionMin: measurementSchema,
  /** An empty `alerts` means "no alerts" only with `ok`. */
  alertsStatus: partStatusSchema,
  /** Most severe first. */
  alerts: array(alertSchema).defined(),
  metarStatus: partStatusSchema,
  metar: metarSchema.nullable().defined(),
  /** The sources to credit wherever the snapshot is displayed. */
  attributions: array(object({ name: string().defined(), url: string().defined() })).defined(),
});

export type WeatherSnapshot = InferType<typeof weatherSnapshotSchema>;
export type WeatherConditions = InferType<typeof conditionsSchema>;
export type HourlyForecast = InferType<typeof hourlyForecastSchema>;
export type MinutePrecip = InferType<typeof minutePrecipSchema>;
export type WeatherAlert = InferType<typeof alertSchema>;
export type Metar = InferType<typeof metarSchema>;

function roundToCell(degrees: number): number {
  // Adding 0 turns -0 into 0.
  return Math.round(degrees * CELLS_PER_DEGREE) / CELLS_PER_DEGREE + 0;
}

/** Rounds to 0.02°, so that no exact position leaves the phone and neighbors share a cache entry. */
export function roundWeatherPosition({ lat, lon }: WeatherPosition): WeatherPosition {
  return { lat: roundToCell(lat), lon: roundToCell(lon) };
}

/** Returns the API path of the snapshot for `position`, which it rounds. */
export function getWeatherPath(position: WeatherPosition): string {
  const { lat, lon } = roundWeatherPosition(position);
  return `/v1/weather?lat=${lat.toFixed(2)}&lon=${lon.toFixed(2)}`;
}

export function isWeatherAlertUnexpired({ expires }: WeatherAlert, epochMs: number): boolean {
  return expires === null || Date.parse(expires) > epochMs;
}
