import type { Services } from '../../services/services';
import type { DeviceState } from '../device-monitor';
import type { ReadonlyStore } from '../store';
import type { InputContext } from './input-context';
import { createIsolatedStore } from './isolation';
import { createSwitchedSubscription } from './switched-subscription';

interface SensorInput {
  compassHeadingDeg: ReadonlyStore<number | null>;
  setDeviceState: (deviceState: DeviceState) => void;
  stop: () => void;
}

/** Owns the phone's location, barometer and compass subscriptions. */
export function createSensorInput(
  services: Pick<Services, 'location' | 'barometer' | 'compass'>,
  { clock, engine, advanceTime }: InputContext,
): SensorInput {
  const compassHeadingDeg = createIsolatedStore<number | null>(null);
  const location = createSwitchedSubscription('location updates', () =>
    services.location.watchLocation((fix) => {
      const nowMs = clock.getMonotonicMs();
      engine.receiveLocationFix(fix, nowMs);
      advanceTime(nowMs);
    }),
  );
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
    setDeviceState({ permissions, isForeground }) {
      location.setEnabled(permissions.location === 'granted');
      barometer.setEnabled(permissions.motion === 'granted');
      // True heading needs the position, for the magnetic declination.
      const isCompassEnabled = isForeground && permissions.location === 'granted';
      compass.setEnabled(isCompassEnabled);
      if (!isCompassEnabled) compassHeadingDeg.replaceState(null);
    },
    stop() {
      for (const subscription of [location, barometer, compass]) subscription.setEnabled(false);
    },
  };
}
