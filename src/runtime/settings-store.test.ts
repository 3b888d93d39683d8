import { setImmediate as flushPromises } from 'node:timers/promises';

import { createSimulatedClock } from '../../dev/simulator/simulated-clock';
import { createFakeKeyValueStore } from '../../test/fakes/fake-key-value-store';
import { createFakeDialogs } from '../../test/fakes/fake-outputs';
import { DEFAULT_SETTINGS } from '../core/settings/settings';
import { loadSettingsStore } from './settings-store';

const STORED_JSON = '{"version":1,"settings":{"gdl90Port":43211}}';

function createServices(storedJson?: string) {
  const keyValueStore = createFakeKeyValueStore();
  if (storedJson !== undefined) keyValueStore.items.set('settings', storedJson);
  return { keyValueStore, dialogs: createFakeDialogs(), clock: createSimulatedClock() };
}

describe('updateSettings', () => {
  it('applies a change before it is stored', async () => {
    const store = await loadSettingsStore(createServices());

    void store.updateSettings({ theme: 'light' });

    expect(store.state.getState().theme).toBe('light');
  });

  it('keeps concurrent changes across a restart', async () => {
    const services = createServices();
    const store = await loadSettingsStore(services);

    await Promise.all([
      store.updateSettings({ theme: 'light' }),
      store.updateSettings({ gdl90Port: 43211 }),
    ]);
    const restartedStore = await loadSettingsStore(services);

    expect(restartedStore.state.getState()).toEqual({
      ...DEFAULT_SETTINGS,
      theme: 'light',
      gdl90Port: 43211,
    });
  });

  it('reports a failed write', async () => {
    const services = createServices();
    const store = await loadSettingsStore(services);
    services.keyValueStore.setWriteError(new Error('ENOSPC'));

    expect(await store.updateSettings({ theme: 'light' })).toBe(false);
    expect(services.dialogs.toasts).toEqual([
      { message: 'Could not save. Kept until the app closes.', kind: 'error' },
    ]);
  });
});

describe('stored content', () => {
  it('starts with the defaults and no message on a fresh install', async () => {
    const services = createServices();

    const store = await loadSettingsStore(services);

    expect(store.state.getState()).toEqual(DEFAULT_SETTINGS);
    expect(services.dialogs.toasts).toEqual([]);
  });

  it.each(['{"version":1,"sett', '', 'null', '[]', '{"version":1,"settings":7}'])(
    'starts with the defaults and backs up the unreadable text %j',
    async (storedJson) => {
      const services = createServices(storedJson);

      const store = await loadSettingsStore(services);
      await flushPromises();

      expect(store.state.getState()).toEqual(DEFAULT_SETTINGS);
      expect(services.keyValueStore.items.get('settings.backup')).toBe(storedJson);
    },
  );

  it('reports an invalid value at the first start only', async () => {
    const services = createServices('{"version":1,"settings":{"gdl90Port":-1}}');

    await loadSettingsStore(services);
    await flushPromises();
    await loadSettingsStore(services);

    expect(services.dialogs.toasts).toEqual([
      {
        message: 'Damaged settings reset. Check them before flying.',
        kind: 'error',
      },
    ]);
  });

  it('does not overwrite unreadable text when its backup fails', async () => {
    const services = createServices('{"version":1,"sett');
    jest.spyOn(services.keyValueStore, 'setItem').mockRejectedValueOnce(new Error('ENOSPC'));

    await loadSettingsStore(services);
    await flushPromises();

    expect(services.keyValueStore.items.get('settings')).toBe('{"version":1,"sett');
  });

  it('backs up a later format version before it overwrites it', async () => {
    const storedJson = '{"version":2,"settings":{"gdl90Port":43211,"fontSize":20}}';
    const services = createServices(storedJson);
    const store = await loadSettingsStore(services);

    await store.updateSettings({ theme: 'light' });

    expect(store.state.getState().gdl90Port).toBe(43211);
    expect(services.keyValueStore.items.get('settings.backup')).toBe(storedJson);
  });
});

describe('a failed read', () => {
  it('starts with the defaults and reports the failure', async () => {
    const services = createServices(STORED_JSON);
    jest.spyOn(services.keyValueStore, 'getItem').mockRejectedValue(new Error('EIO'));

    const store = await loadSettingsStore(services);

    expect(store.state.getState()).toEqual(DEFAULT_SETTINGS);
    expect(services.dialogs.toasts).toEqual([
      { message: 'Settings did not load. Using defaults for now.', kind: 'error' },
    ]);
  });

  it('writes nothing while reads keep failing', async () => {
    const services = createServices(STORED_JSON);
    jest.spyOn(services.keyValueStore, 'getItem').mockRejectedValue(new Error('EIO'));
    const store = await loadSettingsStore(services);

    expect(await store.updateSettings({ theme: 'light' })).toBe(false);
    expect(services.keyValueStore.items.get('settings')).toBe(STORED_JSON);
  });

  it('applies a change to the stored settings once a read succeeds', async () => {
    const services = createServices(STORED_JSON);
    jest.spyOn(services.keyValueStore, 'getItem').mockRejectedValueOnce(new Error('EIO'));
    const store = await loadSettingsStore(services);

    await store.updateSettings({ theme: 'light' });

    expect(store.state.getState()).toMatchObject({ gdl90Port: 43211, theme: 'light' });
  });

  it('starts after 3 s without an answer, and applies the settings when they arrive', async () => {
    const services = createServices();
    services.keyValueStore.getItem = () =>
      new Promise((resolve) => services.clock.startTimeout(() => resolve(STORED_JSON), 10_000));

    const storePromise = loadSettingsStore(services);
    await flushPromises();
    services.clock.advanceTime(3000);
    const store = await storePromise;
    expect(store.state.getState().gdl90Port).toBe(4000);

    services.clock.advanceTime(7000);
    await flushPromises();
    expect(store.state.getState().gdl90Port).toBe(43211);
  });
});
