import { useCallback, useEffect, useState } from 'react';

import { useServices } from '../../providers/app-context';
import { useIsScreenVisible } from '../../providers/screen-visibility';
import { useDeviceState } from '../../providers/use-runtime-state';

const LOAD_TIMEOUT_MS = 6000;

/**
 * Decides when the Radar replaces a native map that does not load offline. The status never goes
 * back, so the view changes at most twice, however often the connection does.
 */
export function useRadarFallback(isNativeMapSelected: boolean) {
  const { clock } = useServices();
  const [status, setStatus] = useState<'loading' | 'timedOut' | 'loaded'>('loading');
  const isOffline = useDeviceState((state) => !state.isInternetReachable);
  // A hidden map does not draw, and so cannot load.
  const isVisible = useIsScreenVisible();
  const isTimeoutRunning = isNativeMapSelected && status === 'loading' && isOffline && isVisible;

  useEffect(() => {
    if (!isTimeoutRunning) return undefined;
    return clock.startTimeout(
      () => setStatus((current) => (current === 'loading' ? 'timedOut' : current)),
      LOAD_TIMEOUT_MS,
    );
  }, [clock, isTimeoutRunning]);

  return {
    isFallback: isNativeMapSelected && status === 'timedOut',
    isTimeoutRunning,
    handleNativeLoad: useCallback(() => setStatus('loaded'), []),
  };
}
