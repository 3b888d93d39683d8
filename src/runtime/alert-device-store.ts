import { createStore } from 'zustand/vanilla';

import {
  AlertDeviceError,
  type AlertDeviceFailure,
  type AlertDeviceSettings,
} from '../services/alert-device';
import type { Services } from '../services/services';
import type { Unsubscribe } from '../services/system';
import type { ReadonlyStore } from './store';

const POLL_INTERVAL_MS = 5000;

export interface AlertDeviceState {
  /** `searching` lasts until the first read settles. */
  connection: 'searching' | 'connected' | 'disconnected' | 'unsupportedDevice';
  /** The last values that were read from the device. A failure keeps them. */
  settings: AlertDeviceSettings | null;
  lastSyncAtEpochMs: number | null;
  isWriting: boolean;
}

type AlertDeviceWriteResult =
  { failure: null; storedSettings: AlertDeviceSettings } | { failure: AlertDeviceFailure };

export interface AlertDeviceStore {
  state: ReadonlyStore<AlertDeviceState>;
  /**
   * Reads the device now and every 5 s. Nothing is sent before this call, because the first request
   * makes iOS ask for local network access.
   */
  startPolling: () => Unsubscribe;
  writeSettings: (settings: AlertDeviceSettings) => Promise<AlertDeviceWriteResult>;
}

function getFailure(error: unknown): AlertDeviceFailure {
  return error instanceof AlertDeviceError ? error.failure : 'unreachable';
}

export function createAlertDeviceStore({
  alertDevice,
  clock,
}: Pick<Services, 'alertDevice' | 'clock'>): AlertDeviceStore {
  const state = createStore<AlertDeviceState>(() => ({
    connection: 'searching',
    settings: null,
    lastSyncAtEpochMs: null,
    isWriting: false,
  }));
  let isReading = false;
  let writeCount = 0;

  function createSyncedState(settings: AlertDeviceSettings): Partial<AlertDeviceState> {
    return { connection: 'connected', settings, lastSyncAtEpochMs: clock.getEpochMs() };
  }

  function createFailedState(error: unknown): Partial<AlertDeviceState> {
    const failure = getFailure(error);
    return { connection: failure === 'unsupportedDevice' ? failure : 'disconnected' };
  }

  async function readSettings(): Promise<void> {
    if (isReading || state.getState().isWriting) return;
    const writeCountAtStart = writeCount;
    isReading = true;
    const change = await alertDevice.readSettings().then(createSyncedState, createFailedState);
    isReading = false;
    // A read that started before a write can report the values that the write replaced.
    if (writeCount === writeCountAtStart) state.setState(change);
  }

  return {
    state,
    startPolling() {
      void readSettings();
      return clock.startInterval(() => void readSettings(), POLL_INTERVAL_MS);
    },
    async writeSettings(settings) {
      writeCount += 1;
      state.setState({ isWriting: true });
      try {
        const storedSettings = await alertDevice.writeSettings(settings);
        state.setState(createSyncedState(storedSettings));
        return { failure: null, storedSettings };
      } catch (error) {
        const failure = getFailure(error);
        // A rejection is an answer, so the device is still connected.
        if (failure !== 'rejected') state.setState(createFailedState(error));
        return { failure };
      } finally {
        state.setState({ isWriting: false });
      }
    },
  };
}
