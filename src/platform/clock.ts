import { AppState } from 'react-native';

import type { Clock } from '../services/system';

/** A smaller difference between the two clocks is rounding or drift. */
const MIN_SLEEP_DURATION_MS = 100;

/**
 * `performance.now` stops while the device sleeps, so the wall clock's lead over it is added back.
 * The device cannot sleep while the app is active, so a lead gained then is a clock adjustment.
 * A forward adjustment in the background counts as sleep, which only makes data expire early.
 */
export function createClock(): Clock {
  let canDeviceSleep = AppState.currentState !== 'active';
  let lastUptimeMs = performance.now();
  let lastEpochMs = Date.now();
  let totalSleepMs = 0;

  function getMonotonicMs(): number {
    const uptimeMs = performance.now();
    const epochMs = Date.now();
    const sleepMs = epochMs - lastEpochMs - (uptimeMs - lastUptimeMs);
    if (canDeviceSleep && sleepMs >= MIN_SLEEP_DURATION_MS) totalSleepMs += sleepMs;
    lastUptimeMs = uptimeMs;
    lastEpochMs = epochMs;
    return uptimeMs + totalSleepMs;
  }

  AppState.addEventListener('change', (appState) => {
    // Accounts for the time up to now under the previous state.
    getMonotonicMs();
    canDeviceSleep = appState !== 'active';
  });

  return {
    getMonotonicMs,
    getEpochMs: () => Date.now(),
    startInterval(callback, intervalMs) {
      const intervalId = setInterval(callback, intervalMs);
      return () => clearInterval(intervalId);
    },
    startTimeout(callback, delayMs) {
      const timeoutId = setTimeout(callback, delayMs);
      return () => clearTimeout(timeoutId);
    },
  };
}
