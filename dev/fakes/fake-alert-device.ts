import {
  ALERT_DEVICE_TIMEOUT_MS,
  AlertDeviceError,
  type AlertDevice,
  type AlertDeviceFailure,
  type AlertDeviceSettings,
} from '../../src/services/alert-device';
import type { Clock } from '../../src/services/system';

const INITIAL_SETTINGS: AlertDeviceSettings = {
  alarmRangeNm: 2,
  alarmAltFt: 1000,
  volume: 70,
  ledBrightness: 60,
};

export interface FakeAlertDevice extends AlertDevice {
  /** A disconnected device fails reads and writes with `unreachable`. */
  setConnected: (isConnected: boolean) => void;
  /** Fails writes with `failure`, and keeps the stored values. `unsupportedDevice` fails reads too. */
  setFailure: (failure: AlertDeviceFailure | null) => void;
  getStoredSettings: () => AlertDeviceSettings;
}

/** An in-memory alert device, initially connected. */
export function createFakeAlertDevice(clock: Pick<Clock, 'startTimeout'>): FakeAlertDevice {
  let storedSettings = INITIAL_SETTINGS;
  let isDeviceConnected = true;
  let injectedFailure: AlertDeviceFailure | null = null;

  function readSettings(): Promise<AlertDeviceSettings> {
    if (!isDeviceConnected) return Promise.reject(new AlertDeviceError('unreachable'));
    if (injectedFailure === 'unsupportedDevice') {
      return Promise.reject(new AlertDeviceError(injectedFailure));
    }
    return Promise.resolve({ ...storedSettings });
  }

  return {
    readSettings,
    async writeSettings(settings) {
      await readSettings();
      const failure = injectedFailure;
      if (failure === 'timeout') {
        await new Promise<void>((resolve) => clock.startTimeout(resolve, ALERT_DEVICE_TIMEOUT_MS));
      }
      if (failure !== null) throw new AlertDeviceError(failure);
      storedSettings = { ...settings };
      return readSettings();
    },
    setConnected(isConnected) {
      isDeviceConnected = isConnected;
    },
    setFailure(failure) {
      injectedFailure = failure;
    },
    getStoredSettings: () => ({ ...storedSettings }),
  };
}
