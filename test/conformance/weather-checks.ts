import assert from 'node:assert/strict';

import type { WeatherPosition, WeatherSnapshot } from '@drone-airspace/contract';

import { assertClose } from './conformance-suite';

export type SnapshotFetcher = (
  position: WeatherPosition,
  nowEpochMs: number,
) => Promise<WeatherSnapshot>;

type Measurement = number | null | undefined;
type Series = { time: string[] } & Partial<Record<string, Measurement[]>>;

/** The recordings have local times and speeds in km/h. */
interface ForecastRecord {
  utc_offset_seconds?: number;
  elevation?: number;
  current?: { time: string } & Partial<Record<string, Measurement>>;
  hourly?: Series;
  minutely_15?: Series;
}

interface NwsRecord {
  features?: {
    properties: Record<'id' | 'event' | 'severity' | 'sent' | 'expires', string> & {
      ends: string | null;
    };
  }[];
}

interface MetarRecord extends WeatherPosition {
  icaoId: string;
  obsTime: number;
  rawOb: string;
}

/** The recordings have intensities in inches per hour. */
interface NowcastRecord {
  minutely: { data: Record<'time' | 'precipIntensity' | 'precipProbability', number>[] };
  alerts?: { title: string; expires: number }[];
}

/** The position of the fake METAR, which stands in for a forecast that has no values. */
const POSITION = { lat: 37.46, lon: -122.12 };
const KT_PER_KMH = 0.539957;
const INSTANT_VARIABLES = [
  ['tempC', 'temperature_2m', 1],
  ['windKt', 'wind_speed_10m', KT_PER_KMH],
  ['windDirDeg', 'wind_direction_10m', 1],
  ['wind80mKt', 'wind_speed_80m', KT_PER_KMH],
  ['wind120mKt', 'wind_speed_120m', KT_PER_KMH],
  ['visibilityM', 'visibility', 1],
  ['cloudCoverPercent', 'cloud_cover', 1],
] as const;
const GUST_VARIABLE = ['gustKt', 'wind_gusts_10m', KT_PER_KMH] as const;
const INTERVAL_VARIABLES = [
  GUST_VARIABLE,
  ['precipMmH', 'precipitation', 1],
  ['precipChance', 'precipitation_probability', 0.01],
] as const;

/** An absent `recorded` value must be published as null. */
function assertMeasurement(
  name: string,
  actual: number | null,
  recorded: Measurement | string,
  factor = 1,
  tolerance = 0.006,
): void {
  const expected = recorded === null || recorded === undefined ? null : Number(recorded) * factor;
  assertClose(name, actual, expected, tolerance);
}

export async function verifyForecast(record: unknown, fetchSnapshot: SnapshotFetcher) {
  const forecast = record as ForecastRecord;
  const { current, hourly, minutely_15: quarterHourly, utc_offset_seconds: offsetS = 0 } = forecast;
  const parseTime = (time: string) => Date.parse(`${time}:00Z`) - offsetS * 1000;
  const startTime = current?.time ?? quarterHourly?.time[0];
  const snapshot = await fetchSnapshot(POSITION, startTime ? parseTime(startTime) : Date.now());

  assert.equal(snapshot.conditionsSource, current ? 'forecast' : 'metar');
  assert.equal(snapshot.elevationM, startTime ? forecast.elevation : null);
  for (const [field, variable, factor] of [...INSTANT_VARIABLES, GUST_VARIABLE]) {
    if (current) assertMeasurement(field, snapshot[field], current[variable], factor);
  }

  const hourTimes = hourly?.time.map(parseTime) ?? [];
  const hourEndTimes = hourTimes.slice(1).filter((time) => time > Date.parse(snapshot.fetchedAt));
  assert.equal(snapshot.hourly.length, Math.min(37, hourEndTimes.length));
  for (const hour of snapshot.hourly) {
    const index = hourTimes.indexOf(Date.parse(hour.time));
    for (const [field, variable, factor] of INSTANT_VARIABLES) {
      assertMeasurement(field, hour[field], hourly?.[variable]?.[index], factor);
    }
    for (const [field, variable, factor] of INTERVAL_VARIABLES) {
      assertMeasurement(field, hour[field], hourly?.[variable]?.[index + 1], factor);
    }
  }

  const series = quarterHourly ?? hourly;
  for (const { time, intensityMmH } of snapshot.minutePrecip) {
    const index = series?.time.findIndex((end) => parseTime(end) > Date.parse(time)) ?? -1;
    assertMeasurement(time, intensityMmH, series?.precipitation?.[index], quarterHourly ? 4 : 1);
  }
}

export async function verifyNwsAlerts(record: unknown, fetchSnapshot: SnapshotFetcher) {
  const { features } = record as NwsRecord;
  const messages = features?.map(({ properties }) => properties) ?? [];
  const sentTimes = messages.map(({ sent }) => Date.parse(sent));
  const snapshot = await fetchSnapshot(POSITION, messages[0] ? Math.max(...sentTimes) : Date.now());

  assert.equal(snapshot.alertsStatus, features ? 'ok' : 'notCovered');
  assert.equal(snapshot.alerts.length, messages.length);
  for (const { id, event, severity, ends, expires } of messages) {
    const alert = snapshot.alerts.find((candidate) => candidate.id === id);
    assert.deepEqual(
      [alert?.title, alert?.severity, alert?.expires],
      [event, severity.toLowerCase(), new Date(ends ?? expires).toISOString()],
    );
  }
}

/** Parses statute miles as in `10SM`, `2 1/2SM` and `M1/4SM`. */
function parseVisibilitySm(reportText: string): number | null {
  const match = / (?:(\d+) ?)??(?:M?(\d)\/(\d+))?SM /.exec(reportText);
  if (match === null) return null;
  const [, whole = 0, numerator = 0, denominator = 1] = match;
  return Number(whole) + Number(numerator) / Number(denominator);
}

/** Decodes the report's text. The server reads the JSON fields, so the two are independent. */
export async function verifyMetar(record: unknown, fetchSnapshot: SnapshotFetcher) {
  const station = record as MetarRecord;
  const { metar } = await fetchSnapshot(station, (station.obsTime + 60) * 1000);
  assert.equal(metar?.stationId, station.icaoId);

  const text = `${station.rawOb.split(/ (?:RMK|TEMPO|BECMG) /)[0] ?? ''} `;
  const [, direction, speed, gust] = / (?:(\d{3})|VRB)(\d\d)(?:G(\d\d))?KT /.exec(text) ?? [];
  assertMeasurement('windDirDeg', metar.windDirDeg, speed === '00' ? null : direction);
  assertMeasurement('windKt', metar.windKt, speed);
  assertMeasurement('gustKt', metar.gustKt, gust);
  const temperature = / (M?\d\d)\/(?:M?\d\d)? /.exec(text)?.[1]?.replace('M', '-');
  assertMeasurement('tempC', metar.tempC, temperature, 1, 0.6);
  assertMeasurement('ceiling', metar.ceilingAglFt, / (?:BKN|OVC|VV)(\d{3})/.exec(text)?.[1], 100);

  // The service gives 10 km or more as 6 statute miles.
  const visibilitySm = / (?:9999|CAVOK) /.test(text) ? 6 : parseVisibilitySm(text);
  assertMeasurement('visibilityM', metar.visibilityM, visibilitySm, 1609.344);
  const [, pressureUnit, pressure] = / ([AQ])(\d{4}) /.exec(text) ?? [];
  const hpaPerUnit = pressureUnit === 'A' ? 0.338639 : 1;
  assertMeasurement('altimeterHpa', metar.altimeterHpa, pressure, hpaPerUnit, 0.2);

  const laterSnapshot = await fetchSnapshot(station, (station.obsTime + 2 * 3600) * 1000);
  assert.notEqual(laterSnapshot.metar?.rawText, station.rawOb);
}

export async function verifyNowcast(record: unknown, fetchSnapshot: SnapshotFetcher) {
  const { minutely, alerts = [] } = record as NowcastRecord;
  const snapshot = await fetchSnapshot(POSITION, (minutely.data[0]?.time ?? NaN) * 1000);

  snapshot.minutePrecip.forEach(({ time, intensityMmH, chance }, index) => {
    const minute = minutely.data[index];
    // The forecast fills the minutes that the recording lacks.
    assert.notEqual(intensityMmH, null);
    if (minute === undefined) return;
    assert.equal(Date.parse(time), minute.time * 1000);
    assertMeasurement('intensityMmH', intensityMmH, minute.precipIntensity, 25.4);
    assertMeasurement('chance', chance, minute.precipProbability);
  });
  assert.equal(snapshot.precipResolutionMin, minutely.data.length >= 30 ? 1 : 15);

  assert.deepEqual(
    snapshot.alerts.map(({ title, expires }) => `${title} ${Date.parse(expires ?? '')}`).sort(),
    [...new Set(alerts.map(({ title, expires }) => `${title} ${expires * 1000}`))].sort(),
  );
}
