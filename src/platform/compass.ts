import { watchHeadingAsync } from 'expo-location';
import { getOrientationAsync, Orientation } from 'expo-screen-orientation';
import { DeviceMotion } from 'expo-sensors';
import { Platform } from 'react-native';

import { normalizeBearingDeg } from '../core/geo/geodesy';
import type { Compass } from '../services/sensors';
import type { Clock, Unsubscribe } from '../services/system';
import { maintainSubscription } from './location-subscription';

/** Other negative values are valid: Android adds a westerly declination without normalizing. */
const HEADING_UNAVAILABLE = -1;
/** Polled, because Android has no event for a turn from one landscape orientation to the other. */
const ORIENTATION_POLL_INTERVAL_MS = 1000;

const ROTATION_DEG_BY_ORIENTATION: Record<Orientation, number> = {
  [Orientation.UNKNOWN]: 0,
  [Orientation.PORTRAIT_UP]: 0,
  [Orientation.LANDSCAPE_RIGHT]: 90,
  [Orientation.PORTRAIT_DOWN]: 180,
  [Orientation.LANDSCAPE_LEFT]: 270,
};

/** Reports the clockwise angle from the top of the device to the top of the screen. */
function watchScreenRotation(clock: Clock, listener: (rotationDeg: number) => void): Unsubscribe {
  let lastOrientation: Orientation | null = null;
  let motionSubscription: { remove: () => void } | null = null;
  let isSubscribed = true;

  async function pollOrientation(): Promise<void> {
    const orientation = await getOrientationAsync().catch(() => Orientation.UNKNOWN);
    if (!isSubscribed || orientation === lastOrientation) return;
    lastOrientation = orientation;
    listener(ROTATION_DEG_BY_ORIENTATION[orientation]);
    if (Platform.OS !== 'android') return;
    // The top of many Android tablets is a long edge. One motion event has the actual rotation.
    motionSubscription?.remove();
    motionSubscription = DeviceMotion.addListener((motion) => {
      motionSubscription?.remove();
      listener(motion.orientation);
    });
  }

  void pollOrientation();
  const stopPolling = clock.startInterval(
    () => void pollOrientation(),
    ORIENTATION_POLL_INTERVAL_MS,
  );
  return () => {
    isSubscribed = false;
    stopPolling();
    motionSubscription?.remove();
  };
}

export function createCompass(clock: Clock): Compass {
  return {
    watchHeading(listener) {
      let deviceHeadingDeg = HEADING_UNAVAILABLE;
      let screenRotationDeg = 0;

      function reportHeading(): void {
        if (deviceHeadingDeg === HEADING_UNAVAILABLE) return;
        listener(normalizeBearingDeg(deviceHeadingDeg + screenRotationDeg));
      }

      const unsubscribeRotation = watchScreenRotation(clock, (rotationDeg) => {
        screenRotationDeg = rotationDeg;
        reportHeading();
      });
      const unsubscribeHeading = maintainSubscription(clock, (onError) =>
        watchHeadingAsync(({ trueHeading }) => {
          deviceHeadingDeg = trueHeading;
          reportHeading();
        }, onError),
      );
      return () => {
        unsubscribeRotation();
        unsubscribeHeading();
      };
    },
  };
}
