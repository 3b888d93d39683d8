import type { WeatherSnapshot } from '@drone-airspace/contract';

import {
  buildHourlyForecast,
  buildMetar,
  buildMinutePrecip,
  buildWeatherAlert,
} from './snapshot-builders';

/** Returns the fields that differ from `buildWeatherSnapshot`. */
export type WeatherVariant = (nowEpochMs: number) => Partial<WeatherSnapshot>;

const CALM_CONDITIONS = { windKt: 0, gustKt: 3, wind80mKt: 2, wind120mKt: 3, cloudCoverPercent: 0 };
const STORM_CONDITIONS = {
  windKt: 24,
  gustKt: 41,
  windDirDeg: 200,
  wind80mKt: 33,
  wind120mKt: 36,
  visibilityM: 4200,
  cloudCoverPercent: 100,
};

export const WEATHER_VARIANTS = {
  calmWeather: (nowEpochMs) => ({
    ...CALM_CONDITIONS,
    hourly: buildHourlyForecast(nowEpochMs, [3, 4, 6, 8, 9, 11, 10], CALM_CONDITIONS),
    minutePrecip: buildMinutePrecip(nowEpochMs, { peakMmH: 0 }),
    precipResolutionMin: 15,
    alerts: [],
    metar: buildMetar(nowEpochMs, {
      windKt: 0,
      gustKt: null,
      windDirDeg: null,
      hasCeiling: false,
      ceilingAglFt: null,
      rawText: 'METAR KPAO 091717Z 00000KT 10SM CLR 13/08 A2992',
    }),
  }),

  severeWeather: (nowEpochMs) => ({
    ...STORM_CONDITIONS,
    hourly: buildHourlyForecast(nowEpochMs, [41, 38, 31, 25, 20, 17]).map((hour, index) =>
      index === 0 ? { ...hour, ...STORM_CONDITIONS, precipMmH: 6, hasThunderstorm: true } : hour,
    ),
    minutePrecip: buildMinutePrecip(nowEpochMs, { startMin: -8, endMin: 42, peakMmH: 14 }),
    alerts: [
      buildWeatherAlert(nowEpochMs, {
        id: 'urn:sample:thunderstorm.1',
        title: 'Severe Thunderstorm Warning',
        severity: 'severe',
        expires: new Date(nowEpochMs + 49 * 60_000).toISOString(),
        description:
          'A severe thunderstorm is near Woodside, moving northeast at 25 mph.\n\nHAZARD...60 mph wind gusts and small hail.',
        instruction: 'Move indoors and stay away from windows.',
      }),
      buildWeatherAlert(nowEpochMs),
    ],
    metar: buildMetar(nowEpochMs, {
      windKt: 25,
      gustKt: 39,
      windDirDeg: 210,
      visibilityM: 2414.016,
      ceilingAglFt: 800,
      flightCategory: 'IFR',
      rawText: 'SPECI KPAO 091717Z 21025G39KT 1 1/2SM +TSRA OVC008CB 13/12 A2992',
    }),
  }),

  forecastUnavailable(nowEpochMs) {
    const { tempC, windKt, gustKt, windDirDeg, visibilityM } = buildMetar(nowEpochMs);
    return {
      conditionsSource: 'metar',
      tempC,
      windKt,
      gustKt,
      windDirDeg,
      visibilityM,
      wind80mKt: null,
      wind120mKt: null,
      cloudCoverPercent: null,
      elevationM: null,
      hourly: [],
      minutePrecip: buildMinutePrecip(nowEpochMs).map(({ time }) => ({
        time,
        intensityMmH: null,
        chance: null,
        type: null,
      })),
      precipResolutionMin: null,
    };
  },

  weatherAlertsUnavailable: () => ({ alertsStatus: 'unavailable', alerts: [] }),

  metarUnavailable: () => ({ metarStatus: 'unavailable', metar: null }),

  weatherNotCovered: () => ({
    alertsStatus: 'notCovered',
    alerts: [],
    metarStatus: 'notCovered',
    metar: null,
  }),
} satisfies Record<string, WeatherVariant>;
