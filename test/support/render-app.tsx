import { act } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { ReactNode } from 'react';
import { Dimensions } from 'react-native';

import {
  buildDroneBroadcast,
  buildLocationFix,
  buildTrafficReport,
  concatBytes,
  encodeDroneBroadcast,
  encodeHeartbeat,
  encodeTrafficReport,
  type DroneBroadcast,
  type TrafficReportFields,
} from '../../dev/simulator/encoders';
import type { PermissionStatuses } from '../../dev/simulator/inputs/simulated-system';
import {
  applySettingsOverrides,
  type SettingsOverrides,
} from '../../dev/simulator/settings-overrides';
import { DEFAULT_SETTINGS } from '../../src/core/settings/settings';
import type { LocationFix } from '../../src/core/traffic/location-fix';
import { AppProviders } from '../../src/providers/app-providers';
import { createRuntime, type Runtime } from '../../src/runtime/create-runtime';
import { writeSettings } from '../../src/storage/settings-storage';
import { createFakeServices, type FakeServices } from '../fakes/create-fake-services';

const SNAPSHOT_INTERVAL_MS = 500;
const SEA_LEVEL_PRESSURE_HPA = 1013.25;
const PHONE_WINDOW_SIZE = { width: 390, height: 844 };

interface RenderAppOptions {
  initialUrl?: string;
  /** Applied to the defaults, in which onboarding is complete. Null keeps what is stored. */
  settings?: SettingsOverrides | null;
  permissions?: PermissionStatuses;
  /** Fakes that the test has prepared. `permissions` does not apply to them. */
  services?: FakeServices;
  windowSize?: { width: number; height: number };
}

const activeRuntimes: Runtime[] = [];

afterEach(() => {
  act(() => {
    for (const runtime of activeRuntimes.splice(0)) runtime.stop();
  });
});

/** Each `send` function delivers its input, then advances 500 ms so that the screens show it. */
function createInputDriver(services: FakeServices) {
  function advanceTime(durationMs: number): Promise<void> {
    return act(() => {
      services.clock.advanceTime(durationMs);
      return Promise.resolve();
    });
  }

  function sendInput(emitInput: () => void): Promise<void> {
    act(emitInput);
    return advanceTime(SNAPSHOT_INTERVAL_MS);
  }

  function sendFrames(...frames: Uint8Array[]): Promise<void> {
    return sendInput(() => services.udpListener.emitDatagram(concatBytes(frames)));
  }

  return {
    advanceTime,
    sendInput,
    sendFrames,
    /** Sends a heartbeat and one traffic report for each argument. */
    sendTraffic: (...reports: Partial<TrafficReportFields>[]) =>
      sendFrames(encodeHeartbeat(), ...reports.map(buildTrafficReport).map(encodeTrafficReport)),
    sendDrone: (broadcast?: Partial<DroneBroadcast>) =>
      sendInput(() => {
        const messageCounter = services.clock.getMonotonicMs() / SNAPSHOT_INTERVAL_MS;
        const advertisement = encodeDroneBroadcast(buildDroneBroadcast(broadcast), messageCounter);
        services.remoteIdScanner.emitAdvertisement(advertisement);
      }),
    /** Sends a fix and a barometer reading, both at sea level by default. */
    sendOwnship: (
      fix?: Partial<LocationFix>,
      pressureHpa: number | null = SEA_LEVEL_PRESSURE_HPA,
    ) =>
      sendInput(() => {
        services.location.emitFix(buildLocationFix(fix));
        if (pressureHpa !== null) services.barometer.emitPressure(pressureHpa);
      }),
  };
}

/** Mounts the real routes on the real runtime, with a fake for each service. */
export async function renderApp({
  initialUrl = '/',
  settings,
  permissions,
  services = createFakeServices({ permissions }),
  windowSize = PHONE_WINDOW_SIZE,
}: RenderAppOptions = {}) {
  Dimensions.set({ window: { ...windowSize, scale: 2, fontScale: 1 } });
  if (settings !== null) {
    const baseSettings = { ...DEFAULT_SETTINGS, hasCompletedOnboarding: true };
    await writeSettings(services.keyValueStore, applySettingsOverrides(baseSettings, settings));
  }
  const runtime = await createRuntime(services);
  activeRuntimes.push(runtime);

  const view = renderRouter('src/app', {
    initialUrl,
    wrapper: ({ children }: { children: ReactNode }) => (
      <AppProviders services={services} runtime={runtime}>
        {children}
      </AppProviders>
    ),
  });
  const inputDriver = createInputDriver(services);
  await inputDriver.advanceTime(0);

  return { services, runtime, getPathname: () => view.getPathname(), ...inputDriver };
}
