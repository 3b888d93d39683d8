import {
  HOURLY_FORECAST_COUNT,
  MINUTE_PRECIP_POINT_COUNT,
  type HourlyForecast,
  type Metar,
  type MinutePrecip,
  type WeatherAlert,
  type WeatherConditions,
  type WeatherSnapshot,
} from '@drone-airspace/contract';

const MS_PER_MINUTE = 60_000;
const MS_PER_HOUR = 3_600_000;

const CONDITIONS: WeatherConditions = {
  tempC: 14,
  windKt: 9,
  gustKt: 17,
  windDirDeg: 310,
  wind80mKt: 13,
  wind120mKt: 15,
  visibilityM: 16_100,
  cloudCoverPercent: 75,
};
const HOURLY_GUSTS_KT = [17, 18, 19, 22, 26, 24, 18, 16, 15, 13];
const LATER_GUST_KT = 12;

/** Returns the ISO time of the step that is `stepOffset` steps after the one with `epochMs`. */
function formatStepTime(epochMs: number, stepMs: number, stepOffset: number): string {
  return new Date((Math.floor(epochMs / stepMs) + stepOffset) * stepMs).toISOString();
}

/** Builds one shower, whose intensity follows half a sine wave from `startMin` to `endMin`. */
export function buildMinutePrecip(
  nowEpochMs: number,
  { startMin = 24, endMin = 62, peakMmH = 2.2 } = {},
): MinutePrecip[] {
  return Array.from({ length: MINUTE_PRECIP_POINT_COUNT }, (_, index) => {
    const phase = (index - startMin) / (endMin - startMin);
    const intensityMmH = phase > 0 && phase < 1 ? peakMmH * Math.sin(phase * Math.PI) : 0;
    return {
      time: formatStepTime(nowEpochMs, MS_PER_MINUTE, index),
      intensityMmH,
      chance: intensityMmH > 0 ? 0.7 : 0,
      type: intensityMmH > 0 ? 'rain' : null,
    };
  });
}

/** `gustsKt` gives the first hours. */
export function buildHourlyForecast(
  nowEpochMs: number,
  gustsKt: (number | null)[] = HOURLY_GUSTS_KT,
  overrides: Partial<HourlyForecast> = {},
): HourlyForecast[] {
  return Array.from({ length: HOURLY_FORECAST_COUNT }, (_, index) => ({
    time: formatStepTime(nowEpochMs, MS_PER_HOUR, index),
    ...CONDITIONS,
    precipMmH: 0,
    precipChance: 0.1,
    precipType: null,
    hasThunderstorm: false,
    ...overrides,
    gustKt: index < gustsKt.length ? (gustsKt[index] ?? null) : LATER_GUST_KT,
  }));
}

export function buildWeatherAlert(
  nowEpochMs: number,
  overrides: Partial<WeatherAlert> = {},
): WeatherAlert {
  return {
    id: 'urn:sample:wind-advisory.1',
    title: 'Wind Advisory',
    severity: 'moderate',
    onset: formatStepTime(nowEpochMs, MS_PER_HOUR, -1),
    expires: formatStepTime(nowEpochMs, MS_PER_HOUR, 9),
    description: [
      '* WHAT...Northwest winds 15 to 25 mph with gusts up to 35 mph.',
      '* WHERE...The bay shoreline from San Mateo to Fremont.',
      '* IMPACTS...Loose objects can be blown around, and small branches can fall.',
    ].join('\n\n'),
    instruction: 'Secure outdoor objects, and take care on bridges in a high vehicle.',
    area: 'San Francisco Bay Shoreline',
    sender: 'Sample forecast office',
    ...overrides,
  };
}

/** The altimeter setting is the standard pressure. */
export function buildMetar(nowEpochMs: number, overrides: Partial<Metar> = {}): Metar {
  return {
    stationId: 'KPAO',
    stationName: 'Palo Alto Arpt, CA, US',
    lat: 37.461,
    lon: -122.115,
    elevationM: 2,
    distanceNm: 3.6,
    observedAt: formatStepTime(nowEpochMs, MS_PER_MINUTE, -24),
    tempC: 13,
    windKt: 10,
    gustKt: 16,
    windDirDeg: 320,
    visibilityM: 16_093.44,
    hasCeiling: true,
    ceilingAglFt: 3200,
    altimeterHpa: 1013.25,
    flightCategory: 'VFR',
    rawText: 'METAR KPAO 091717Z 32010G16KT 10SM FEW018 BKN032 13/08 A2992',
    ...overrides,
  };
}

/** A breezy day with light rain in 25 minutes and one alert. Times are relative to `nowEpochMs`. */
export function buildWeatherSnapshot(
  nowEpochMs: number,
  overrides: Partial<WeatherSnapshot> = {},
): WeatherSnapshot {
  return {
    fetchedAt: new Date(nowEpochMs).toISOString(),
    lat: 37.5,
    lon: -122.18,
    elevationM: 3,
    conditionsSource: 'forecast',
    ...CONDITIONS,
    hourly: buildHourlyForecast(nowEpochMs),
    minutePrecip: buildMinutePrecip(nowEpochMs),
    precipResolutionMin: 1,
    alertsStatus: 'ok',
    alerts: [buildWeatherAlert(nowEpochMs)],
    metarStatus: 'ok',
    metar: buildMetar(nowEpochMs),
    attributions: [
      { name: 'Open-Meteo.com', url: 'https://open-meteo.com/' },
      { name: 'National Weather Service', url: 'https://www.weather.gov/' },
    ],
    ...overrides,
  };
}
