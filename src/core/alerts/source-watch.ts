import type { AlertSource, SourceAlertEvent } from './alert-event';

/** `idle` means that the source is not expected to deliver, such as one that the user turned off. */
export type SourceHealth = 'working' | 'failed' | 'idle';

/**
 * Returns a function that takes the present health of `source`. It emits a loss only for a source
 * that was working, and a recovery only after a loss.
 */
export function createSourceWatch(
  source: AlertSource,
  emitEvent: (event: SourceAlertEvent) => void,
): (health: SourceHealth) => void {
  let lastHealth: SourceHealth = 'idle';
  return (health) => {
    if (health === lastHealth || (health === 'failed' && lastHealth === 'idle')) return;
    if (health === 'failed') emitEvent({ type: 'sourceLost', source });
    if (health === 'working' && lastHealth === 'failed') {
      emitEvent({ type: 'sourceRecovered', source });
    }
    lastHealth = health;
  };
}
