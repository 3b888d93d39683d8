import type { Unsubscribe } from '../../services/system';
import { runIsolated } from './isolation';

interface SwitchedSubscription {
  setEnabled: (isEnabled: boolean) => void;
  /** Subscribes again, if enabled. */
  restart: () => void;
}

/** Keeps at most one subscription to a source. `onFailure` runs when `subscribe` throws. */
export function createSwitchedSubscription(
  sourceName: string,
  subscribe: () => Unsubscribe,
  onFailure?: () => void,
): SwitchedSubscription {
  let isSubscribed = false;
  let unsubscribe: Unsubscribe | null = null;

  function setEnabled(isEnabled: boolean): void {
    if (isEnabled === isSubscribed) return;
    isSubscribed = isEnabled;
    if (isEnabled) {
      const hasStarted = runIsolated(`Starting ${sourceName}`, () => {
        unsubscribe = subscribe();
      });
      if (!hasStarted) onFailure?.();
    } else if (unsubscribe) {
      runIsolated(`Stopping ${sourceName}`, unsubscribe);
      unsubscribe = null;
    }
  }

  return {
    setEnabled,
    restart() {
      if (!isSubscribed) return;
      setEnabled(false);
      setEnabled(true);
    },
  };
}
