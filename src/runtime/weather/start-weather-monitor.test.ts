import { setImmediate as flushPromises } from 'node:timers/promises';

import { createStore } from 'zustand/vanilla';

import { buildMetar } from '../../../dev/fakes/weather/snapshot-builders';
import { createSimulatedClock } from '../../../dev/simulator/simulated-clock';
import { createFakeKeyValueStore } from '../../../test/fakes/fake-key-value-store';
import { createFakeWeatherSource } from '../../../test/fakes/fake-weather-source';
import { startWeatherMonitor } from './start-weather-monitor';

const START_TIME = '2027-03-01T12:00:00.000Z';
const FIVE_MINUTES_MS = 300_000;
const USER_POSITION = { lat: 37.4612, lon: -122.1153 };
const DISTANT_POSITION = { lat: 38.26, lon: -121.94 };

let services;

beforeEach(() => {
  const clock = createSimulatedClock(Date.parse(START_TIME));
  const weatherSource = createFakeWeatherSource(clock);
  weatherSource.setSnapshot();
  services = { clock, weatherSource, keyValueStore: createFakeKeyValueStore() };
});

function getRequestCount() {
  return services.weatherSource.requestedPositions.length;
}

async function startMonitor({ isInternetReachable = true, position = USER_POSITION } = {}) {
  const deviceState = createStore(() => ({ isInternetReachable }));
  const snapshot = createStore(() => ({ alertCenter: position, ownship: null }));
  const traffic = { snapshot, setAltimeterSetting: jest.fn() };
  const monitor = startWeatherMonitor({ services, deviceState, traffic });
  await flushPromises();

  function updateStore(store, change) {
    store.setState(change);
    return flushPromises();
  }

  return {
    ...monitor,
    traffic,
    setPosition: (alertCenter) => updateStore(snapshot, { alertCenter }),
    setOnline: (isOnline) => updateStore(deviceState, { isInternetReachable: isOnline }),
    advanceTime(durationMs) {
      services.clock.advanceTime(durationMs);
      return updateStore(snapshot, {});
    },
  };
}

describe('refreshing', () => {
  it('requests the rounded position', async () => {
    await startMonitor();

    expect(services.weatherSource.requestedPositions).toEqual([{ lat: 37.46, lon: -122.12 }]);
  });

  it.each([{ position: null }, { isInternetReachable: false }])(
    'waits with %j',
    async (options) => {
      await startMonitor(options);

      expect(getRequestCount()).toBe(0);
    },
  );

  it.each([
    [FIVE_MINUTES_MS - 1, 1],
    [FIVE_MINUTES_MS, 2],
  ])('after %i ms has made %i requests', async (durationMs, expectedCount) => {
    const monitor = await startMonitor();

    await monitor.advanceTime(durationMs);

    expect(getRequestCount()).toBe(expectedCount);
  });

  it('keeps the snapshot when a refresh fails', async () => {
    const monitor = await startMonitor();
    services.weatherSource.setFailure('unreachable');

    await monitor.advanceTime(FIVE_MINUTES_MS);

    expect(monitor.state.getState()).toMatchObject({
      failure: 'unreachable',
      snapshot: { fetchedAt: START_TIME },
    });
  });

  it.each([
    [FIVE_MINUTES_MS - 1, 'badResponse'],
    [FIVE_MINUTES_MS, null],
  ])('%i ms after a failure reports the failure %s', async (durationMs, expectedFailure) => {
    services.weatherSource.setFailure('badResponse');
    const monitor = await startMonitor();
    services.weatherSource.setSnapshot();

    await monitor.advanceTime(durationMs);

    expect(monitor.state.getState().failure).toBe(expectedFailure);
  });

  it('refreshes when the internet returns', async () => {
    const monitor = await startMonitor();
    await monitor.setOnline(false);

    await monitor.setOnline(true);

    expect(getRequestCount()).toBe(2);
  });

  it.each([
    ['into the next cell', 37.4701, 1],
    ['2.4 NM', 37.5012, 2],
  ])('after moving %s to latitude %s has made %i requests', async (_name, lat, expectedCount) => {
    const monitor = await startMonitor();

    await monitor.setPosition({ ...USER_POSITION, lat });

    expect(getRequestCount()).toBe(expectedCount);
  });

  it('joins a manual refresh to the one in progress', async () => {
    services.weatherSource.setDelay(1000);
    const monitor = await startMonitor();

    await Promise.all([monitor.refreshWeather(), monitor.advanceTime(1000)]);

    expect(getRequestCount()).toBe(1);
  });

  it('makes no request after it stops', async () => {
    const monitor = await startMonitor();
    monitor.stop();

    await monitor.advanceTime(FIVE_MINUTES_MS);

    expect(getRequestCount()).toBe(1);
  });
});

describe('the cache', () => {
  it('restores the snapshot after a restart', async () => {
    (await startMonitor()).stop();

    const monitor = await startMonitor({ isInternetReachable: false });

    expect(monitor.state.getState().snapshot).toMatchObject({ fetchedAt: START_TIME, windKt: 9 });
  });

  it.each([
    ['truncated', (json) => json.slice(0, 100)],
    ['of another version', (json) => json.replace('"version":1', '"version":2')],
    ['invalid in one field', (json) => json.replace('"windKt":9', '"windKt":"9"')],
  ])('ignores a document that is %s', async (_name, corruptJson) => {
    const { items } = services.keyValueStore;
    (await startMonitor()).stop();
    items.set('weather.local', corruptJson(items.get('weather.local')));

    const monitor = await startMonitor({ isInternetReachable: false });

    expect(monitor.state.getState().snapshot).toBeNull();
  });

  it('reports a failed write and keeps the snapshot', async () => {
    services.keyValueStore.setWriteError(new Error('Disk full'));

    const { state } = await startMonitor();

    expect(state.getState()).toMatchObject({ hasStorageFailed: true, snapshot: { windKt: 9 } });
  });
});

describe('the altimeter setting', () => {
  function setAltimeter(altimeterHpa) {
    services.weatherSource.setSnapshot((epochMs) => ({
      metar: buildMetar(epochMs, { altimeterHpa }),
    }));
  }

  it("reaches the traffic monitor with the station's position and time", async () => {
    setAltimeter(1030);

    const { traffic } = await startMonitor();

    expect(traffic.setAltimeterSetting).toHaveBeenCalledWith({
      pressureHpa: 1030,
      stationPosition: { lat: 37.461, lon: -122.115 },
      observedAtEpochMs: Date.parse('2027-03-01T11:36:00Z'),
    });
  });

  it('comes from the cache after an offline restart', async () => {
    (await startMonitor()).stop();

    const { traffic } = await startMonitor({ isInternetReachable: false });

    expect(traffic.setAltimeterSetting).toHaveBeenCalledTimes(1);
  });

  it.each([null, 29.92, 1351])('is ignored when it is %s hPa', async (altimeterHpa) => {
    setAltimeter(altimeterHpa);

    const { traffic } = await startMonitor();

    expect(traffic.setAltimeterSetting).not.toHaveBeenCalled();
  });
});

describe('getWeatherAt', () => {
  it("needs no request for the user's own cell", async () => {
    const monitor = await startMonitor();

    const snapshot = await monitor.getWeatherAt(USER_POSITION);

    expect([snapshot.fetchedAt, getRequestCount()]).toEqual([START_TIME, 1]);
  });

  it('repeats the request when a part of the cached snapshot failed', async () => {
    services.weatherSource.setSnapshot(() => ({ alertsStatus: 'unavailable' }));
    const monitor = await startMonitor();
    services.weatherSource.setSnapshot();

    expect(await monitor.getWeatherAt(USER_POSITION)).toMatchObject({ alertsStatus: 'ok' });
  });

  it("leaves the user's weather and altimeter setting unchanged", async () => {
    const monitor = await startMonitor();

    const snapshot = await monitor.getWeatherAt(DISTANT_POSITION);

    expect([snapshot.lat, monitor.state.getState().snapshot.lat]).toEqual([38.26, 37.46]);
    expect(monitor.traffic.setAltimeterSetting).toHaveBeenCalledTimes(1);
  });

  it('returns the stored snapshot of the point after an offline restart', async () => {
    await (await startMonitor()).getWeatherAt(DISTANT_POSITION);
    services.clock.advanceTime(3_600_000);
    const monitor = await startMonitor({ isInternetReachable: false });

    expect(await monitor.getWeatherAt(DISTANT_POSITION)).toMatchObject({
      lat: 38.26,
      fetchedAt: START_TIME,
    });
  });

  it("does not substitute another position's weather after a failure", async () => {
    const monitor = await startMonitor();
    services.weatherSource.setFailure('badResponse');

    expect(await monitor.getWeatherAt(DISTANT_POSITION)).toBeNull();
  });
});
