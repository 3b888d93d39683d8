import { gunzipSync } from 'node:zlib';

import { weatherSnapshotSchema } from '@drone-airspace/contract';

import { buildNowcastReply, buildNwsAlert } from '../../../dev/server/feeds/weather-replies';
import { advanceDate, registerFeedServerHooks } from '../../../test/server/feed-test-server';

const WEATHER_PATH = '/v1/weather?lat=37.46&lon=-122.12';
const OUT_OF_BOUNDS_REPLY = { detail: 'Parameter "point" is invalid: out of bounds' };

const startFeedServer = registerFeedServerHooks();
let server;
let feeds;

async function startServer(environment = {}) {
  server = await startFeedServer('2027-03-01T12:07:30Z', environment);
  feeds = server.feeds;
}

function requestWeather(url = WEATHER_PATH, headers = {}) {
  return server.app.inject({ url, headers });
}

async function fetchSnapshot() {
  const response = await requestWeather();
  return weatherSnapshotSchema.validateSync(response.json(), { strict: true });
}

describe('without API keys', () => {
  beforeEach(() => startServer());

  it('combines the forecast, the alerts and the nearest METAR', async () => {
    expect(await fetchSnapshot()).toMatchObject({
      fetchedAt: '2027-03-01T12:07:30.000Z',
      elevationM: 3,
      conditionsSource: 'forecast',
      tempC: 14,
      windKt: 9,
      gustKt: 17,
      windDirDeg: 310,
      wind80mKt: 13,
      wind120mKt: 15,
      visibilityM: 16_100,
      cloudCoverPercent: 75,
      alertsStatus: 'ok',
      alerts: [{ title: 'Wind Advisory', severity: 'moderate' }],
      metar: { stationId: 'KPAO', ceilingAglFt: 3200, altimeterHpa: 1013.2 },
    });
  });

  it('returns 37 hours from the current one', async () => {
    const { hourly } = await fetchSnapshot();

    expect([hourly.length, hourly[0].time]).toEqual([37, '2027-03-01T12:00:00.000Z']);
  });

  it('resamples 15-minute precipitation to 60 points', async () => {
    const { minutePrecip, precipResolutionMin } = await fetchSnapshot();

    expect([minutePrecip.length, precipResolutionMin]).toEqual([60, 15]);
    expect(minutePrecip.slice(22, 24)).toEqual([
      { time: '2027-03-01T12:29:00.000Z', intensityMmH: 0, chance: 0.4, type: 'rain' },
      { time: '2027-03-01T12:30:00.000Z', intensityMmH: 1.6, chance: 0.4, type: 'rain' },
    ]);
  });

  it('does not call Pirate Weather', async () => {
    await fetchSnapshot();

    expect(feeds.nowcast.requests).toHaveLength(0);
  });

  it('forwards only the rounded position', async () => {
    await requestWeather('/v1/weather?lat=37.46912&lon=-122.11503');

    expect(feeds.forecast.requests[0].url).toContain('latitude=37.46&longitude=-122.12&');
    expect(feeds.nwsAlerts.requests[0].query.point).toBe('37.46,-122.12');
  });

  it('shares one call to each upstream between concurrent requests', async () => {
    await Promise.all(Array.from({ length: 20 }, fetchSnapshot));

    const endpoints = [feeds.forecast, feeds.nwsAlerts, feeds.metars];
    expect(endpoints.map(({ requests }) => requests.length)).toEqual([1, 1, 1]);
  });

  it.each([
    [2, { nwsAlerts: 2, metars: 1, forecast: 1 }],
    [6, { nwsAlerts: 2, metars: 2, forecast: 1 }],
    [11, { nwsAlerts: 2, metars: 2, forecast: 2 }],
  ])('after %i minutes has made these upstream calls: %j', async (minutes, expectedCounts) => {
    await fetchSnapshot();
    advanceDate(minutes * 60_000);

    await fetchSnapshot();

    expect({
      nwsAlerts: feeds.nwsAlerts.requests.length,
      metars: feeds.metars.requests.length,
      forecast: feeds.forecast.requests.length,
    }).toEqual(expectedCounts);
  });

  it('limits max-age to the remaining lifetime of the snapshot', async () => {
    await requestWeather();
    advanceDate(45_000);

    expect((await requestWeather()).headers['cache-control']).toBe('public, max-age=15');
  });

  it('answers 304 to a request with the current ETag', async () => {
    const { etag } = (await requestWeather()).headers;

    const response = await requestWeather(WEATHER_PATH, { 'if-none-match': etag });

    expect([response.statusCode, response.body]).toEqual([304, '']);
  });

  it('compresses the snapshot for a client that accepts gzip', async () => {
    const response = await requestWeather(WEATHER_PATH, { 'accept-encoding': 'gzip, br' });

    expect(response.headers).toMatchObject({ 'content-encoding': 'gzip', vary: 'Accept-Encoding' });
    expect(JSON.parse(gunzipSync(response.rawPayload).toString()).windKt).toBe(9);
  });

  it('takes the conditions from the METAR when the forecast fails', async () => {
    feeds.forecast.setReply(429, { error: true, reason: 'Daily limit exceeded' });

    expect(await fetchSnapshot()).toMatchObject({
      conditionsSource: 'metar',
      windKt: 10,
      wind120mKt: null,
      hourly: [],
      alertsStatus: 'ok',
    });
  });

  it('returns 60 unknown precipitation points when the forecast fails', async () => {
    feeds.forecast.setReply(200, '<html>Maintenance</html>');

    const { minutePrecip } = await fetchSnapshot();

    expect(minutePrecip.map(({ intensityMmH }) => intensityMmH)).toEqual(Array(60).fill(null));
  });

  it.each([
    ['ok', 200, { features: [] }],
    ['notCovered', 400, OUT_OF_BOUNDS_REPLY],
    ['unavailable', 400, { detail: 'Unknown parameter' }],
    ['unavailable', 403, 'Access denied'],
    ['unavailable', 200, { title: 'Not a feature collection' }],
  ])('reports alerts as %s after HTTP %i with %j', async (alertsStatus, statusCode, body) => {
    feeds.nwsAlerts.setReply(statusCode, body);

    expect(await fetchSnapshot()).toMatchObject({ alertsStatus, alerts: [], windKt: 9 });
  });

  it('lists the most severe alert first', async () => {
    feeds.nwsAlerts.setReply(200, {
      features: ['Unknown', 'Minor', 'Extreme'].map((id) => buildNwsAlert({ id, severity: id })),
    });

    const { alerts } = await fetchSnapshot();

    expect(alerts.map(({ severity }) => severity)).toEqual(['extreme', 'minor', 'unknown']);
  });

  it('omits an alert whose hazard has ended', async () => {
    feeds.nwsAlerts.setReply(200, { features: [buildNwsAlert({ ends: '2027-03-01T12:00:00Z' })] });

    expect((await fetchSnapshot()).alerts).toEqual([]);
  });

  it.each([
    ['notCovered', 204],
    ['unavailable', 403],
  ])('reports the METAR as %s after HTTP %i', async (metarStatus, statusCode) => {
    feeds.metars.setReply(statusCode);

    expect(await fetchSnapshot()).toMatchObject({ metarStatus, metar: null, windKt: 9 });
  });

  it('answers an uncacheable 503 when every upstream fails', async () => {
    for (const endpoint of [feeds.forecast, feeds.nwsAlerts, feeds.metars]) endpoint.setReply(403);

    const { statusCode, headers } = await requestWeather();

    expect([statusCode, headers['cache-control']]).toEqual([503, 'no-store']);
  });

  it('logs an upstream failure without the position', async () => {
    feeds.forecast.setReply(200, [{ latitude: 37.46, longitude: -122.12 }]);
    feeds.nwsAlerts.setReply(404, { detail: 'No zone at 37.46,-122.12' });

    await fetchSnapshot();

    expect(server.logLines.filter((line) => line.includes('upstream failed'))).toHaveLength(2);
    expect(server.logLines.join()).not.toMatch(/37\.46|122\.12/);
  });

  it.each([
    ['lon=-122', 'lat must be a number from -90 to 90'],
    ['lat=37&lat=38&lon=0', 'lat must be a number from -90 to 90'],
    ['lat=3%207&lon=0', 'lat must be a number from -90 to 90'],
    ['lat=91&lon=0', 'lat must be a number from -90 to 90'],
    ['lat=37&lon=west', 'lon must be a number from -180 to 180'],
  ])('answers 400 to the query %s', async (query, message) => {
    const response = await requestWeather(`/v1/weather?${query}`);

    expect(response.json()).toMatchObject({ statusCode: 400, message });
  });
});

describe('with a short timeout', () => {
  beforeEach(() => startServer({ WEATHER_TIMEOUT_MS: '3000' }));

  it('returns the other parts when one upstream never answers', async () => {
    feeds.nwsAlerts.setHandler(() => undefined);

    expect(await fetchSnapshot()).toMatchObject({ alertsStatus: 'unavailable', windKt: 9 });
  });
});

describe('with a Pirate Weather key', () => {
  beforeEach(() => startServer({ PIRATE_WEATHER_API_KEY: 'test-secret' }));

  it('returns one-minute precipitation', async () => {
    const { minutePrecip, precipResolutionMin } = await fetchSnapshot();

    expect(precipResolutionMin).toBe(1);
    expect(minutePrecip.slice(0, 3).map((point) => point.intensityMmH)).toEqual([0, 0.05, 0.1]);
  });

  it('sends the key in a header and not in the URL', async () => {
    await fetchSnapshot();

    const [{ headers, url }] = feeds.nowcast.requests;
    expect(headers.apikey).toBe('test-secret');
    expect(url).not.toContain('test-secret');
  });

  it('fills the minutes after a cached nowcast from the forecast', async () => {
    await fetchSnapshot();
    advanceDate(5 * 60_000);

    const { minutePrecip } = await fetchSnapshot();

    expect(minutePrecip.slice(55, 57).map((point) => point.intensityMmH)).toEqual([3, 0.4]);
  });

  it('states the 15-minute resolution when the key is refused', async () => {
    feeds.nowcast.setReply(401, '<html>Unauthorized</html>');

    expect((await fetchSnapshot()).precipResolutionMin).toBe(15);
  });

  it('returns its alerts outside NWS coverage', async () => {
    feeds.nwsAlerts.setReply(400, OUT_OF_BOUNDS_REPLY);
    feeds.nowcast.setReply(200, buildNowcastReply({ alerts: [{ title: 'Gale warning' }] }));

    expect(await fetchSnapshot()).toMatchObject({
      alertsStatus: 'ok',
      alerts: [{ title: 'Gale warning' }],
    });
  });

  it('does not take its empty alert list as coverage', async () => {
    feeds.nwsAlerts.setReply(400, OUT_OF_BOUNDS_REPLY);

    expect((await fetchSnapshot()).alertsStatus).toBe('notCovered');
  });
});
