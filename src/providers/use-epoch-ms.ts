import { useServices } from './app-context';
import { useTraffic } from './use-runtime-state';

const DEFAULT_RESOLUTION_MS = 10_000;

/** Returns the wall clock time, rounded down. A visible screen renders when it changes. */
export function useEpochMs(resolutionMs = DEFAULT_RESOLUTION_MS): number {
  const { clock } = useServices();
  // The traffic snapshot is the app's tick: it is published twice a second.
  return useTraffic(() => Math.floor(clock.getEpochMs() / resolutionMs) * resolutionMs);
}
