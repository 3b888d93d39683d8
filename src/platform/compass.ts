import { requireNativeModule } from 'expo';
import { watchHeadingAsync } from 'expo-location';
import { getOrientationAsync, Orientation } from 'expo-screen-orientation';
import { Platform } from 'react-native';

import { normalizeBearingDeg } from '../core/geo/geodesy';
import type { Compass } from '../services/sensors';
import type { Clock, Unsubscribe } from '../services/system';
import { maintainSubscription } from './location-subscription';

/** Other negative values are valid: Android adds a westerly declination without normalizing. */
const HEADING_UNAVAILABLE = -1;
/** Polled, because Android has no event for a turn from one landscape orientation to the other. */
const ROTATION_POLL_INTERVAL_MS = 1000;

const IOS_ROTATION_DEG_BY_ORIENTATION: Record<Orientation, number> = {
  [Orientation.UNKNOWN]: 0,
  [Orientation.PORTRAIT_UP]: 0,
  [Orientation.LANDSCAPE_RIGHT]: 90,
  [Orientation.PORTRAIT_DOWN]: 180,
  [Orientation.LANDSCAPE_LEFT]: 270,
};

/** Implemented in modules/system-support. */
interface DisplayRotationModule {
  getRotationDeg: () => Promise<number>;
}

/** Resolves to the clockwise angle from the top of the device to the top of the screen. */
async function getScreenRotationDeg(): Promise<number> {
  // The orientation does not give the angle on Android, where the top of many tablets is a long edge.
  return Platform.OS === 'android'
    ? requireNativeModule<DisplayRotationModule>('DisplayRotation').getRotationDeg()
    : IOS_ROTATION_DEG_BY_ORIENTATION[await getOrientationAsync()];
}

function watchScreenRotation(clock: Clock, listener: (rotationDeg: number) => void): Unsubscribe {
  let lastRotationDeg: number | null = null;
  let isSubscribed = true;

  async function pollRotation(): Promise<void> {
    const rotationDeg = await getScreenRotationDeg();
    if (!isSubscribed || rotationDeg === lastRotationDeg) return;
    lastRotationDeg = rotationDeg;
    listener(rotationDeg);
  }

  void pollRotation();
  const stopPolling = clock.startInterval(() => void pollRotation(), ROTATION_POLL_INTERVAL_MS);
  return () => {
    isSubscribed = false;
    stopPolling();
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
