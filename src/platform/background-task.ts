import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import type { Clock, Unsubscribe } from '../services/system';

const TASK_NAME = 'traffic-monitoring';
const TICK_INTERVAL_MS = 1000;

/** No distance filter, so that a user who stands still gets fixes too. */
export const LOCATION_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: TICK_INTERVAL_MS,
  distanceInterval: 0,
  mayShowUserSettingsDialog: false,
};

type LocationListener = (location: Location.LocationObject) => void;

const locationListeners = new Set<LocationListener>();

// expo-task-manager requires the definition at module scope.
TaskManager.defineTask<{ locations?: Location.LocationObject[] } | null>(TASK_NAME, ({ data }) => {
  const latestLocation = data?.locations?.at(-1);
  if (latestLocation) {
    for (const listener of locationListeners) listener(latestLocation);
  }
  return Promise.resolve();
});

/** Location updates are what both systems accept as a reason to keep the process running. */
export async function setBackgroundLocationEnabled(isEnabled: boolean): Promise<void> {
  if (isEnabled) {
    await Location.startLocationUpdatesAsync(TASK_NAME, {
      ...LOCATION_OPTIONS,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: 'Watching for traffic',
        notificationBody: 'Alerts stay on while the screen is off.',
        killServiceOnDestroy: true,
      },
    });
  } else if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
    await Location.stopLocationUpdatesAsync(TASK_NAME);
  }
}

export function watchBackgroundLocation(listener: LocationListener): Unsubscribe {
  locationListeners.add(listener);
  return () => {
    locationListeners.delete(listener);
  };
}

/**
 * Calls `onTick` about once a second or more often. The task's location updates tick too, so that
 * an alert in the background does not depend on timers alone.
 */
export function watchTicks(clock: Clock, onTick: () => void): Unsubscribe {
  const stopInterval = clock.startInterval(onTick, TICK_INTERVAL_MS);
  const unsubscribeLocation = watchBackgroundLocation(onTick);
  return () => {
    stopInterval();
    unsubscribeLocation();
  };
}
