import { watchPositionAsync, type LocationObject, type LocationObjectCoords } from 'expo-location';
import { Platform } from 'react-native';

import type { LocationFix } from '../core/traffic/location-fix';
import { KT_PER_METER_PER_SECOND, METERS_PER_FOOT } from '../core/units/conversions';
import type { LocationSource } from '../services/sensors';
import type { Clock } from '../services/system';
import { LOCATION_OPTIONS, watchBackgroundLocation } from './background-task';
import { maintainSubscription } from './location-subscription';

/** iOS pauses updates for a phone that lies still. A new subscription gets a new fix. */
const IOS_STALL_TIMEOUT_MS = 5000;
const MAX_FIX_AGE_MS = 10_000;

/** An unknown value is negative on iOS and 0 on Android. */
function isKnown(value: number | null): value is number {
  return value !== null && (Platform.OS === 'ios' ? value >= 0 : value > 0);
}

function convertToFix(coords: LocationObjectCoords): LocationFix {
  const { latitude, longitude, altitude, altitudeAccuracy, accuracy, speed, heading } = coords;
  // expo-location 59 changes iOS to the ellipsoid.
  const datum = Platform.OS === 'ios' ? 'msl' : 'ellipsoid';
  return {
    position: { lat: latitude, lon: longitude },
    altitude:
      altitude !== null && isKnown(altitudeAccuracy)
        ? { valueFt: altitude / METERS_PER_FOOT, datum }
        : null,
    accuracyM: isKnown(accuracy) ? accuracy : null,
    // Android reports both an unknown speed and a standstill as 0.
    speedKt: speed !== null && speed >= 0 ? speed * KT_PER_METER_PER_SECOND : null,
    trackDeg: isKnown(heading) ? heading : null,
  };
}

export function createLocationSource(clock: Clock): LocationSource {
  return {
    watchLocation(listener) {
      let lastTimestampMs = -Infinity;
      let lastFixAtMs = -Infinity;

      function handleLocation({ coords, timestamp }: LocationObject): void {
        // Both subscriptions deliver each fix. A larger step back is a wall clock adjustment.
        if (timestamp <= lastTimestampMs && lastTimestampMs - timestamp < MAX_FIX_AGE_MS) return;
        // iOS starts with its cached fix. Android's timestamps are GPS time, not the wall clock's.
        if (Platform.OS === 'ios' && clock.getEpochMs() - timestamp > MAX_FIX_AGE_MS) return;
        lastTimestampMs = timestamp;
        lastFixAtMs = clock.getMonotonicMs();
        listener(convertToFix(coords));
      }

      const unsubscribeBackground = watchBackgroundLocation(handleLocation);
      const unsubscribeForeground = maintainSubscription(
        clock,
        (onError) => watchPositionAsync(LOCATION_OPTIONS, handleLocation, onError),
        () => Platform.OS === 'ios' && clock.getMonotonicMs() - lastFixAtMs >= IOS_STALL_TIMEOUT_MS,
      );
      return () => {
        unsubscribeBackground();
        unsubscribeForeground();
      };
    },
  };
}
