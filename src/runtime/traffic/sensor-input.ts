import type { Services } from '../../services/services';
import type { DeviceState } from '../device-monitor';
import type { ReadonlyStore } from '../store';
import type { InputContext } from './input-context';
import { createIsolatedStore } from './isolation';
import { createSwitchedSubscription } from './switched-subscription';

/** Leaves a new subscription 5 s to deliver before the status becomes "GPS lost". */
const LOCATION_RESTART_INTERVAL_MS = 10_000;

interface SensorInput {
  compassHeadingDeg: ReadonlyStore<number | null>;
  setDeviceState: (deviceState: DeviceState) => void;
  /**
   * A location service may stop reporting for a phone that lies still, which looks like a lost
   * fix. It answers a new subscription if it has a fix, so restarting tells the two apart.
   */
  restartSilentLocation: (nowMs: number) => void;
  stop: () => void;
}

/** Owns the phone's location, barometer and compass subscriptions. */
export function createSensorInput(
  services: Pick<Services, 'location' | 'barometer' | 'compass'>,
  { clock, engine, advanceTime }: InputContext,
): SensorInput {
  const compassHeadingDeg = createIsolatedStore<number | null>(null);
  let locationActiveAtMs = clock.getMonotonicMs();
  let isForeground = true;

  const location = createSwitchedSubscription('location updates', () => {
    locationActiveAtMs = clock.getMonotonicMs();
    return services.location.watchLocation((fix) => {
      locationActiveAtMs = clock.getMonotonicMs();
      engine.receiveLocationFix(fix, locationActiveAtMs);
      advanceTime(locationActiveAtMs);
    });
  });
  const barometer = createSwitchedSubscription('the barometer', () =>
    services.barometer.watchPressure((pressureHpa) => {
      const nowMs = clock.getMonotonicMs();
      engine.receivePressure(pressureHpa, nowMs);
      advanceTime(nowMs);
    }),
  );
  const compass = createSwitchedSubscription('the compass', () =>
    services.compass.watchHeading(compassHeadingDeg.replaceState),
  );

  return {
    compassHeadingDeg,
    setDeviceState(deviceState) {
      const { permissions } = deviceState;
      isForeground = deviceState.isForeground;
      location.setEnabled(permissions.location === 'granted');
      barometer.setEnabled(permissions.motion === 'granted');
      // True heading needs the position, for the magnetic declination.
      const isCompassEnabled = isForeground && permissions.location === 'granted';
      compass.setEnabled(isCompassEnabled);
      if (!isCompassEnabled) compassHeadingDeg.replaceState(null);
    },
    restartSilentLocation(nowMs) {
      // Neither system lets an app start location updates from the background.
      if (isForeground && nowMs - locationActiveAtMs >= LOCATION_RESTART_INTERVAL_MS)
        location.restart();
    },
    stop() {
      for (const subscription of [location, barometer, compass]) subscription.setEnabled(false);
    },
  };
}
