import { setImmediate as flushPromises } from 'node:timers/promises';

import { createFakeAlertDevice } from '../../dev/fakes/fake-alert-device';
import { createSimulatedClock } from '../../dev/simulator/simulated-clock';
import { createAlertDeviceStore } from './alert-device-store';

const INITIAL_SETTINGS = { alarmRangeNm: 2, alarmAltFt: 1000, volume: 70, ledBrightness: 60 };
const NEW_SETTINGS = { ...INITIAL_SETTINGS, volume: 40 };

function createFixture() {
  const clock = createSimulatedClock(1_000_000);
  const alertDevice = createFakeAlertDevice(clock);
  const readSettings = jest.spyOn(alertDevice, 'readSettings');
  return {
    clock,
    alertDevice,
    readSettings,
    store: createAlertDeviceStore({ alertDevice, clock }),
  };
}

async function createConnectedFixture() {
  const fixture = createFixture();
  const stopPolling = fixture.store.startPolling();
  await flushPromises();
  return { ...fixture, stopPolling };
}

describe('startPolling', () => {
  it('is the first cause of any request', () => {
    const { clock, readSettings } = createFixture();

    clock.advanceTime(60_000);

    expect(readSettings).not.toHaveBeenCalled();
  });

  it('reads the device at once', async () => {
    const { store } = await createConnectedFixture();

    expect(store.state.getState()).toEqual({
      connection: 'connected',
      settings: INITIAL_SETTINGS,
      lastSyncAtEpochMs: 1_000_000,
      isWriting: false,
    });
  });

  it('stops when unsubscribed', async () => {
    const { clock, readSettings, stopPolling } = await createConnectedFixture();

    stopPolling();
    clock.advanceTime(60_000);

    expect(readSettings).toHaveBeenCalledTimes(1);
  });

  it('keeps the last values when the device disconnects', async () => {
    const { clock, alertDevice, store } = await createConnectedFixture();

    alertDevice.setConnected(false);
    clock.advanceTime(5000);
    await flushPromises();

    expect(store.state.getState()).toMatchObject({
      connection: 'disconnected',
      settings: INITIAL_SETTINGS,
    });
  });

  it('finds the values of a write that was applied but not confirmed', async () => {
    const { clock, alertDevice, store } = await createConnectedFixture();
    await alertDevice.writeSettings(NEW_SETTINGS);
    alertDevice.setFailure('unreachable');
    await store.writeSettings(NEW_SETTINGS);

    clock.advanceTime(5000);
    await flushPromises();

    expect(store.state.getState()).toMatchObject({
      connection: 'connected',
      settings: NEW_SETTINGS,
    });
  });

  it('ignores a read that started before a write', async () => {
    const { clock, readSettings, store } = await createConnectedFixture();
    readSettings.mockImplementationOnce(
      () => new Promise((resolve) => clock.startTimeout(() => resolve(INITIAL_SETTINGS), 1000)),
    );
    clock.advanceTime(5000);

    await store.writeSettings(NEW_SETTINGS);
    clock.advanceTime(1000);
    await flushPromises();

    expect(store.state.getState().settings).toEqual(NEW_SETTINGS);
  });
});

describe('writeSettings', () => {
  it.each([
    ['rejected', 'connected'],
    ['unreachable', 'disconnected'],
    ['unsupportedDevice', 'unsupportedDevice'],
  ])('keeps the old values after the failure %s, and is then %s', async (failure, connection) => {
    const { alertDevice, store } = await createConnectedFixture();
    alertDevice.setFailure(failure);

    expect(await store.writeSettings(NEW_SETTINGS)).toEqual({ failure });
    expect(store.state.getState()).toMatchObject({
      connection,
      settings: INITIAL_SETTINGS,
      isWriting: false,
    });
  });
});
