import { EventEmitter, once } from 'node:events';
import { readFileSync } from 'node:fs';
import vm from 'node:vm';

import { createHostGlobals } from './host-globals';

const LAUNCH_TIMEOUT_MS = 60_000;
const RUN_APPLICATION = "RN$AppRegistry.runApplication('main', { rootTag: 1, fabric: true })";

/** CPU time from the entry point. */
export interface LaunchDurations {
  /** Until the UDP socket is bound, after which a report can alert. */
  monitoringMs: number;
  /** Until the native map view is created. */
  firstMapMs: number;
}

export function loadBundle(bundlePath: string): vm.Script {
  return new vm.Script(readFileSync(bundlePath, 'utf8'), { filename: bundlePath });
}

/** Runs a release bundle on stubs of the native side. Rejects at the first error that it reports. */
export async function launchBundle(bundle: vm.Script): Promise<LaunchDurations> {
  // Without this listener, an error after the first would throw from `emit`.
  const events = new EventEmitter().on('error', () => undefined);
  const context = vm.createContext(
    createHostGlobals({
      onSocketBind: () => events.emit('socketBind'),
      onViewCreate: (viewName) => events.emit(viewName),
      onError: (error) =>
        events.emit('error', new Error(`The launch failed: ${error.stack ?? error.message}`)),
    }),
  );
  const timeoutId = setTimeout(() => {
    events.emit('error', new Error(`The launch did not complete within ${LAUNCH_TIMEOUT_MS} ms`));
  }, LAUNCH_TIMEOUT_MS);
  const initialUsage = process.cpuUsage();

  async function measureUntil(eventName: string): Promise<number> {
    await once(events, eventName);
    const { user, system } = process.cpuUsage(initialUsage);
    return (user + system) / 1000;
  }

  async function runApplication(): Promise<void> {
    await bundle.runInContext(context);
    vm.runInContext(RUN_APPLICATION, context);
  }

  try {
    const [monitoringMs, firstMapMs] = await Promise.all([
      measureUntil('socketBind'),
      measureUntil('RNMapsMapView'),
      runApplication(),
    ]);
    return { monitoringMs, firstMapMs };
  } finally {
    clearTimeout(timeoutId);
  }
}
