import { useServices } from './app-context';
import { useTraffic } from './use-runtime-state';

const RESOLUTION_MS = 10_000;

/** Returns the wall clock time, rounded down to 10 s. A visible screen renders when it changes. */
export function useEpochMs(): number {
  const { clock } = useServices();
  // The traffic snapshot is the app's tick: it is published twice a second.
  return useTraffic(() => Math.floor(clock.getEpochMs() / RESOLUTION_MS) * RESOLUTION_MS);
}
