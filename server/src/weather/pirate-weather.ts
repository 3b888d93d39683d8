import { hash } from 'node:crypto';

import type { MinutePrecip, WeatherAlert, WeatherPosition } from '@drone-airspace/contract';
import { array, number, object, string, type InferType } from 'yup';

import { parseAlertSeverity, unwrapAlertText } from './alert-fields';
import { convertMeasurement } from './measurement';
import type { PrecipSeries } from './precip-series';

export interface Nowcast {
  precip: PrecipSeries;
  alerts: WeatherAlert[];
}

const MISSING_VALUE = -999;
const MILLIMETERS_PER_INCH = 25.4;
const PRECIP_TYPES = new Map<unknown, MinutePrecip['type']>([
  ['rain', 'rain'],
  ['snow', 'snow'],
  ['sleet', 'freezing'],
  ['ice', 'freezing'],
  ['mixed', 'freezing'],
]);

const measurementSchema = number()
  .transform((value: unknown) => (value === MISSING_VALUE ? null : value))
  .nullable()
  .default(null);
const minuteSchema = object({
  time: number().required(),
  precipIntensity: measurementSchema,
  precipProbability: measurementSchema,
  precipType: string().nullable(),
});
const alertSchema = object({
  title: string().required(),
  severity: string().nullable(),
  time: measurementSchema,
  expires: measurementSchema,
  description: string().nullable(),
  regions: array(string().defined()).default([]),
});
const responseSchema = object({
  minutely: object({ data: array(minuteSchema).required() }),
  alerts: array(alertSchema).default([]),
  flags: object({ units: string().oneOf(['si', 'us']).required() }),
}).required();

/** The path holds a placeholder for the key, which travels in the `apikey` header. */
export function buildNowcastUrl(baseUrl: string, { lat, lon }: WeatherPosition): string {
  return `${baseUrl}/forecast/key/${lat},${lon}?units=si&exclude=hourly,daily`;
}

function formatEpochSeconds(epochS: number | null): string | null {
  return epochS === null ? null : new Date(epochS * 1000).toISOString();
}

function readAlert(alert: InferType<typeof alertSchema>): WeatherAlert {
  const identity = JSON.stringify([alert.title, alert.time, alert.regions]);
  return {
    id: hash('md5', identity),
    title: alert.title,
    severity: parseAlertSeverity(alert.severity),
    onset: formatEpochSeconds(alert.time),
    expires: formatEpochSeconds(alert.expires),
    description: unwrapAlertText(alert.description),
    instruction: null,
    area: alert.regions.length === 0 ? null : alert.regions.join('; '),
    sender: null,
  };
}

export function parseNowcast(body: unknown): Nowcast {
  const { minutely, alerts, flags } = responseSchema.validateSync(body);
  const intensityFactor = flags.units === 'us' ? MILLIMETERS_PER_INCH : 1;
  const alertsById = new Map(alerts.map(readAlert).map((alert) => [alert.id, alert]));
  return {
    precip: {
      resolutionMin: 1,
      intervals: minutely.data.map((minute) => ({
        startEpochMs: minute.time * 1000,
        durationMin: 1,
        intensityMmH: convertMeasurement(minute.precipIntensity, intensityFactor),
        chance: minute.precipProbability,
        type: PRECIP_TYPES.get(minute.precipType) ?? null,
      })),
    },
    alerts: [...alertsById.values()],
  };
}
