export interface AlertDeviceSettings {
  alarmRangeNm: number;
  alarmAltFt: number;
  /** Integer from 0 to 100. */
  volume: number;
  /** Integer from 0 to 100. */
  ledBrightness: number;
}

/** `unsupportedDevice` means that another kind of device answers at the alert device's address. */
export type AlertDeviceFailure = 'unreachable' | 'unsupportedDevice' | 'rejected' | 'timeout';

export class AlertDeviceError extends Error {
  override readonly name = 'AlertDeviceError';
  readonly failure: AlertDeviceFailure;

  constructor(failure: AlertDeviceFailure, message = `Alert device request failed: ${failure}`) {
    super(message);
    this.failure = failure;
  }
}

export const ALERT_DEVICE_TIMEOUT_MS = 5000;

/** Both functions settle within `ALERT_DEVICE_TIMEOUT_MS`, and reject with `AlertDeviceError`. */
export interface AlertDevice {
  readSettings: () => Promise<AlertDeviceSettings>;
  /**
   * Resolves to the values read back, which differ from `settings` when the device clamps one.
   * A write that fails may still have been applied, so read again before showing values as current.
   */
  writeSettings: (settings: AlertDeviceSettings) => Promise<AlertDeviceSettings>;
}
