import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import type { Services } from '../services/services';
import { createRuntime, type Runtime } from './create-runtime';
import type { ReadonlyStore } from './store';

/**
 * Starts a runtime, stops it when the user closes the app, and starts another when the app is opened
 * again in the same process. The store holds null while no runtime is running.
 */
export function superviseRuntime(services: Services): ReadonlyStore<Runtime | null> {
  const runtimeStore = createStore<Runtime | null>(() => null);
  const enqueue = pLimit(1);

  async function startRuntime(): Promise<void> {
    if (runtimeStore.getState() !== null) return;
    runtimeStore.setState(await createRuntime(services), true);
  }

  function stopRuntime(): void {
    runtimeStore.getState()?.stop();
    runtimeStore.setState(null, true);
  }

  // Does not wait for the foreground: the system can restart a killed process in the background.
  void enqueue(startRuntime);
  services.lifecycle.watchAppClose(() => void enqueue(stopRuntime));
  services.lifecycle.watchForeground((isForeground) => {
    if (isForeground) void enqueue(startRuntime);
  });
  return runtimeStore;
}
