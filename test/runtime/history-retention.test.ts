import { buildSighting, buildTrack, storeTracks } from '../../dev/fakes/history/history-builders';
import { DEFAULT_EPOCH_MS } from '../../dev/simulator/simulated-clock';
import { startHistory } from '../../src/runtime/history/start-history';
import { startHistoryHarness } from './history-harness';

const DAY_MS = 86_400_000;
const FIRST_PRUNING_S = 16;

async function startWithFlight() {
  const app = await startHistoryHarness();
  await storeTracks(app.runtime.database, [buildTrack()]);
  await app.runSeconds(FIRST_PRUNING_S);
  return app;
}

/** Launches the app once on each day, counted from the first launch. */
async function relaunchOnDays(app, ...dayIndexes) {
  for (const dayIndex of dayIndexes) {
    app.runtime.stop();
    app.services.clock.setEpochMs(DEFAULT_EPOCH_MS + dayIndex * DAY_MS);
    app = await startHistoryHarness(app.services);
    await app.runSeconds(FIRST_PRUNING_S);
  }
  return app;
}

describe('retention', () => {
  it('keeps an entry for 30 days', async () => {
    const app = await relaunchOnDays(await startWithFlight(), 28, 29);

    expect(await app.getEntryIds()).toEqual(['flight']);
  });

  it('deletes an older entry with its track', async () => {
    const app = await relaunchOnDays(await startWithFlight(), 31, 33);

    expect(await app.history.getUsage()).toEqual({ entryCount: 0, sizeBytes: 0 });
  });

  it('keeps an older entry that a sighting refers to', async () => {
    const firstApp = await startWithFlight();
    await firstApp.history.sightings.saveSighting(buildSighting());

    const app = await relaunchOnDays(firstApp, 31, 33);

    expect((await app.getLatestTrack()).points).toHaveLength(1);
  });

  it('deletes nothing while the settings cannot be read', async () => {
    const firstApp = await startWithFlight();
    await firstApp.runtime.settings.updateSettings({ historyRetentionDays: 365 });
    const { keyValueStore } = firstApp.services;
    const { getItem } = keyValueStore;
    keyValueStore.getItem = (key) =>
      key.includes('settings') ? Promise.reject(new Error('I/O error')) : getItem(key);

    const app = await relaunchOnDays(firstApp, 31, 33);

    expect(await app.getEntryIds()).toEqual(['flight']);
  });
});

describe('a wrong wall clock', () => {
  it('deletes nothing when it jumps forward repeatedly while the app runs', async () => {
    const app = await startWithFlight();

    for (const dayIndex of [400, 800]) {
      app.services.clock.setEpochMs(DEFAULT_EPOCH_MS + dayIndex * DAY_MS);
      await app.runSeconds(301);
    }

    expect(await app.getEntryIds()).toEqual(['flight']);
  });

  it('deletes nothing when it is a year ahead at a launch', async () => {
    const app = await relaunchOnDays(await startWithFlight(), 365, 365, 1, 3);

    expect(await app.getEntryIds()).toEqual(['flight']);
  });

  it('does not expire what was recorded while it was years behind', async () => {
    const appWithWrongClock = await relaunchOnDays(await startWithFlight(), 2, -4000);
    await appWithWrongClock.flyDrone(5);

    const app = await relaunchOnDays(appWithWrongClock, 3, 5);

    expect(await app.getEntries()).toHaveLength(2);
  });
});

describe('the size limit', () => {
  /** Stores 50 entries, of which "0" is the oldest, and limits history to 90% of their size. */
  async function startAboveSizeLimit() {
    const app = await startHistoryHarness();
    const { runtime, services } = app;
    const buildNumberedTrack = (_, index) =>
      buildTrack({ id: String(index), startedAtEpochMs: DEFAULT_EPOCH_MS + index });
    await storeTracks(runtime.database, Array.from({ length: 50 }, buildNumberedTrack));
    const maxSizeBytes = 0.9 * (await app.history.getUsage()).sizeBytes;
    const stores = { deviceState: runtime.device.state, trafficSnapshot: runtime.traffic.snapshot };
    startHistory({ ...runtime, ...stores, services, maxSizeBytes });
    return app;
  }

  it('deletes the oldest entries first', async () => {
    const app = await startAboveSizeLimit();

    await app.runSeconds(FIRST_PRUNING_S);

    const entryIds = await app.getEntryIds();
    expect([entryIds.at(0), entryIds.at(-1)]).toEqual(['49', '20']);
  });

  it('keeps an entry that a sighting refers to', async () => {
    const app = await startAboveSizeLimit();
    await app.history.sightings.saveSighting(buildSighting({ entryId: '0' }));

    await app.runSeconds(FIRST_PRUNING_S);

    expect((await app.getEntryIds()).slice(-2)).toEqual(['20', '0']);
  });
});

describe('clearing', () => {
  it('keeps only the entries that a sighting refers to', async () => {
    const app = await startWithFlight();
    await storeTracks(app.runtime.database, [buildTrack({ id: 'other' })]);
    await app.history.sightings.saveSighting(buildSighting());

    await app.history.clearEntries();

    expect(await app.getEntryIds()).toEqual(['flight']);
  });

  it.each([2, 10])('restarts the entry of a drone that has flown for %i s', async (durationS) => {
    const app = await startHistoryHarness();
    await app.flyDrone(durationS);

    await app.history.clearEntries();
    await app.flyDrone(3);
    await app.waitForBatch();

    expect(await app.getEntries()).toMatchObject([{ durationMs: 2000 }]);
  });
});
