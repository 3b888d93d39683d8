import { inspect } from 'node:util';

import { createSimulatedClock } from '../../../dev/simulator/simulated-clock';
import { startFakeSkyAlertServer } from '../../../test/fakes/fake-sky-alert-server';
import { createSkyAlertClient } from './sky-alert-client';

const DOCUMENT = {
  trafficProximityAlert: { range_m: 3704, altitude_ft: 1000, volume: 70, unknownKey: [1] },
  led: { brightness: 60, auto: false },
  ownshipFilter: { icaoAddress: null },
  wifi: { ssid: 'skyAlert', password: 'test-password' },
};
const NEW_SETTINGS = { alarmRangeNm: 0.7, alarmAltFt: 1500, volume: 40, ledBrightness: 0 };

let server;
let clock;
let route;
let client;

/** Runs the short read-back delays at once, and leaves the overall timeout to `clock`. */
function startTimeout(callback, delayMs) {
  const cancelTimeout = clock.startTimeout(callback, delayMs);
  if (delayMs < 1000) clock.advanceTime(delayMs);
  return cancelTimeout;
}

beforeEach(async () => {
  server = await startFakeSkyAlertServer(DOCUMENT);
  clock = createSimulatedClock();
  route = { acquireRoute: jest.fn().mockResolvedValue(undefined), releaseRoute: jest.fn() };
  client = createSkyAlertClient({ baseUrl: server.baseUrl, clock: { startTimeout }, route });
});

afterEach(() => server.close());

it('reads the settings, with the range in NM', async () => {
  expect(await client.readSettings()).toEqual({
    alarmRangeNm: 2,
    alarmAltFt: 1000,
    volume: 70,
    ledBrightness: 60,
  });
});

it('resolves a write to the values read back', async () => {
  expect(await client.writeSettings(NEW_SETTINGS)).toEqual(NEW_SETTINGS);
});

it('changes four values and preserves every other key', async () => {
  await client.writeSettings(NEW_SETTINGS);

  expect(JSON.parse(server.body)).toEqual({
    ...DOCUMENT,
    trafficProximityAlert: { range_m: 1296, altitude_ft: 1500, volume: 40, unknownKey: [1] },
    led: { brightness: 0, auto: false },
  });
});

it('resolves to the value that the device clamped', async () => {
  const storeBody = server.handleWrite;
  server.handleWrite = (body, response) => storeBody(body.replace('1296', '1852'), response);

  expect(await client.writeSettings(NEW_SETTINGS)).toEqual({ ...NEW_SETTINGS, alarmRangeNm: 1 });
});

it('waits for a device that applies the write after acknowledging it', async () => {
  server.handleWrite = (body, response) => {
    clock.startTimeout(() => (server.body = body), 700);
    response.end();
  };

  expect(await client.writeSettings(NEW_SETTINGS)).toEqual(NEW_SETTINGS);
});

it.each([
  ['rejected', 'returns HTTP 400', (response) => response.writeHead(400).end()],
  ['rejected', 'ignores the values', (response) => response.end()],
  ['unreachable', 'disconnects', (response) => response.destroy()],
  ['timeout', 'hangs for 5 s', () => clock.advanceTime(5000)],
])('fails a write as %s when the device %s', async (failure, _, respond) => {
  server.handleWrite = (_body, response) => respond(response);

  await expect(client.writeSettings(NEW_SETTINGS)).rejects.toMatchObject({ failure });
  expect(route.releaseRoute).toHaveBeenCalledTimes(1);
});

it('does not send the document to a redirect target', async () => {
  server.handleWrite = (_, response) =>
    response.writeHead(307, { Location: '/settings/?action=set' }).end();

  await expect(client.writeSettings(NEW_SETTINGS)).rejects.toMatchObject({ failure: 'rejected' });
  expect(server.writeCount).toBe(1);
});

it.each(['{"setup":{"icaoAddress":11224393}}', '<html>Router</html>', 'null'])(
  'never writes to a device that answers %s',
  async (body) => {
    server.body = body;

    await expect(client.writeSettings(NEW_SETTINGS)).rejects.toMatchObject({
      failure: 'unsupportedDevice',
    });
    expect(server.writeCount).toBe(0);
  },
);

it('keeps the password out of the error for an invalid document', async () => {
  server.body = JSON.stringify({ wifi: DOCUMENT.wifi });

  const error = await client.readSettings().catch((reason) => reason);

  expect(error.failure).toBe('unsupportedDevice');
  expect(inspect(error, { depth: null })).not.toContain('test-password');
});

it('fails as unreachable when the connection is refused', async () => {
  server.close();

  await expect(client.readSettings()).rejects.toMatchObject({ failure: 'unreachable' });
});

it('times out when no Wi-Fi route becomes available', async () => {
  route.acquireRoute.mockReturnValue(new Promise(() => undefined));

  const settings = client.readSettings();
  clock.advanceTime(5000);

  await expect(settings).rejects.toMatchObject({ failure: 'timeout' });
});
