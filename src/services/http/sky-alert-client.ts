import { number, object, type InferType } from 'yup';

import { METERS_PER_NM } from '../../core/units/conversions';
import {
  ALERT_DEVICE_TIMEOUT_MS,
  AlertDeviceError,
  type AlertDevice,
  type AlertDeviceSettings,
} from '../alert-device';
import type { Clock } from '../system';

/** The device may apply a write shortly after acknowledging it. */
const MAX_READ_BACK_COUNT = 4;
const READ_BACK_INTERVAL_MS = 400;

/** Directs requests to the device's network. Each `acquireRoute` is paired with a `releaseRoute`. */
export interface NetworkRoute {
  acquireRoute: () => Promise<void>;
  releaseRoute: () => void;
}

interface SkyAlertClientOptions {
  baseUrl: string;
  clock: Pick<Clock, 'startTimeout'>;
  route: NetworkRoute;
}

/** The document also holds the Wi-Fi password, so no error may quote it or carry it as a cause. */
const documentSchema = object({
  trafficProximityAlert: object({
    range_m: number().required(),
    altitude_ft: number().required(),
    volume: number().required(),
  }).required(),
  led: object({ brightness: number().required() }).required(),
}).required();

type SettingsDocument = InferType<typeof documentSchema>;

function extractSettings({ trafficProximityAlert, led }: SettingsDocument): AlertDeviceSettings {
  return {
    alarmRangeNm: Math.round((trafficProximityAlert.range_m / METERS_PER_NM) * 100) / 100,
    alarmAltFt: trafficProximityAlert.altitude_ft,
    volume: trafficProximityAlert.volume,
    ledBrightness: led.brightness,
  };
}

/** The device expects its complete document, including the keys that the schema does not name. */
function mergeSettings(
  document: SettingsDocument,
  settings: AlertDeviceSettings,
): SettingsDocument {
  return {
    ...document,
    trafficProximityAlert: {
      ...document.trafficProximityAlert,
      range_m: Math.round(settings.alarmRangeNm * METERS_PER_NM),
      altitude_ft: Math.round(settings.alarmAltFt),
      volume: settings.volume,
    },
    led: { ...document.led, brightness: settings.ledBrightness },
  };
}

function haveEqualSettings(first: SettingsDocument, second: SettingsDocument): boolean {
  return JSON.stringify(extractSettings(first)) === JSON.stringify(extractSettings(second));
}

function parseDocument(body: string): SettingsDocument {
  try {
    return documentSchema.validateSync(JSON.parse(body), { strict: true });
  } catch {
    // Other devices share the address, and one of them is an ADS-B transmitter.
    throw new AlertDeviceError('unsupportedDevice', 'Response is not a skyAlert settings document');
  }
}

/** A client for the settings API of the uAvionix skyAlert at `baseUrl`. */
export function createSkyAlertClient({
  baseUrl,
  clock,
  route,
}: SkyAlertClientOptions): AlertDevice {
  async function readDocument(signal: AbortSignal): Promise<SettingsDocument> {
    const response = await fetch(`${baseUrl}/settings/?action=get`, {
      headers: { 'Cache-Control': 'no-cache, no-store' },
      redirect: 'manual',
      signal,
    });
    const body = await response.text();
    if (response.status >= 500) {
      throw new AlertDeviceError('unreachable', `Settings read returned HTTP ${response.status}`);
    }
    return parseDocument(body);
  }

  async function writeDocument(document: SettingsDocument, signal: AbortSignal): Promise<void> {
    const response = await fetch(`${baseUrl}/settings/?action=set`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', 'Cache-Control': 'no-store' },
      body: JSON.stringify(document),
      redirect: 'manual',
      signal,
    });
    if (!response.ok) {
      throw new AlertDeviceError('rejected', `Settings write returned HTTP ${response.status}`);
    }
  }

  async function updateDocument(
    settings: AlertDeviceSettings,
    signal: AbortSignal,
  ): Promise<SettingsDocument> {
    const original = await readDocument(signal);
    const requested = mergeSettings(original, settings);
    await writeDocument(requested, signal);

    let stored = original;
    for (let readCount = 0; readCount < MAX_READ_BACK_COUNT; readCount += 1) {
      if (readCount > 0) {
        await new Promise<void>((resolve) => clock.startTimeout(resolve, READ_BACK_INTERVAL_MS));
      }
      stored = await readDocument(signal);
      if (haveEqualSettings(stored, requested)) return stored;
    }
    if (haveEqualSettings(stored, original)) {
      throw new AlertDeviceError(
        'rejected',
        'Settings write was acknowledged but changed no value',
      );
    }
    return stored;
  }

  async function runOperation(
    operation: (signal: AbortSignal) => Promise<SettingsDocument>,
  ): Promise<AlertDeviceSettings> {
    const controller = new AbortController();
    const cancelTimeout = clock.startTimeout(() => controller.abort(), ALERT_DEVICE_TIMEOUT_MS);
    const timeout = new Promise<never>((_, reject) => {
      controller.signal.addEventListener('abort', () => reject(new AlertDeviceError('timeout')));
    });
    try {
      await Promise.race([timeout, route.acquireRoute()]);
      return extractSettings(await Promise.race([timeout, operation(controller.signal)]));
    } catch (error) {
      throw error instanceof AlertDeviceError ? error : new AlertDeviceError('unreachable');
    } finally {
      cancelTimeout();
      route.releaseRoute();
    }
  }

  return {
    readSettings: () => runOperation(readDocument),
    writeSettings: (settings) => runOperation((signal) => updateDocument(settings, signal)),
  };
}
