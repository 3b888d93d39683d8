import type { LocationSubscription } from 'expo-location';

import type { Clock, Unsubscribe } from '../services/system';
import { watchTicks } from './background-task';

const MIN_RESUBSCRIBE_INTERVAL_MS = 5000;

/**
 * Keeps an expo-location subscription running. It subscribes again after a failure, because iOS
 * ends the stream at its first error, and while `isStalled` returns true.
 */
export function maintainSubscription(
  clock: Clock,
  subscribe: (onError: () => void) => Promise<LocationSubscription>,
  isStalled: () => boolean = () => false,
): Unsubscribe {
  function startAttempt() {
    const status = { startedAtMs: clock.getMonotonicMs(), hasFailed: false };
    function markFailed(): undefined {
      status.hasFailed = true;
    }
    const pendingSubscription = subscribe(markFailed).catch(markFailed);
    return {
      status,
      stop: () => void pendingSubscription.then((subscription) => subscription?.remove()),
    };
  }

  let attempt = startAttempt();
  const unsubscribeTicks = watchTicks(clock, () => {
    const { startedAtMs, hasFailed } = attempt.status;
    if (clock.getMonotonicMs() - startedAtMs < MIN_RESUBSCRIBE_INTERVAL_MS) return;
    if (!hasFailed && !isStalled()) return;
    attempt.stop();
    attempt = startAttempt();
  });

  return () => {
    unsubscribeTicks();
    attempt.stop();
  };
}
