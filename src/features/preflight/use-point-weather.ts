import type { WeatherSnapshot } from '@drone-airspace/contract';
import { useEffect, useState } from 'react';

import type { Coordinate } from '../../core/geo/coordinate';
import { useRuntime } from '../../providers/app-context';
import { useIsScreenVisible, useLiveStore } from '../../providers/screen-visibility';
import { REFRESH_INTERVAL_MS } from '../../runtime/weather/fetch-weather';

interface Reply {
  position: Coordinate;
  requestedAtEpochMs: number;
  retryCount: number;
  snapshot: WeatherSnapshot | null;
}

/**
 * Asks the weather monitor again whenever `nowEpochMs` changes; the monitor's cache limits the
 * requests. `position` must keep its identity between renders.
 */
export function usePointWeather(position: Coordinate | null, nowEpochMs: number) {
  const { weather, device } = useRuntime();
  const isVisible = useIsScreenVisible();
  const isOnline = useLiveStore(device.state, (state) => state.isInternetReachable);
  const [retryCount, setRetryCount] = useState(0);
  const [lastReply, setLastReply] = useState<Reply | null>(null);

  useEffect(() => {
    if (position === null || !isVisible) return;
    let isLatestRequest = true;
    void weather.getWeatherAt(position).then((snapshot) => {
      if (!isLatestRequest) return;
      setLastReply({ position, requestedAtEpochMs: nowEpochMs, retryCount, snapshot });
    });
    return () => {
      isLatestRequest = false;
    };
  }, [weather, position, nowEpochMs, isVisible, isOnline, retryCount]);

  const reply = lastReply?.position === position ? lastReply : null;
  return {
    snapshot: reply?.snapshot ?? null,
    isLoading:
      reply?.retryCount !== retryCount ||
      nowEpochMs - reply.requestedAtEpochMs > REFRESH_INTERVAL_MS,
    retryRequest: () => setRetryCount((count) => count + 1),
  };
}
