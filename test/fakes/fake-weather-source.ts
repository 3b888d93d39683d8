import { roundWeatherPosition } from '@drone-airspace/contract';

import { buildWeatherSnapshot } from '../../dev/fakes/weather/snapshot-builders';
import type { WeatherVariant } from '../../dev/fakes/weather/weather-variants';
import type { Coordinate } from '../../src/core/geo/coordinate';
import { ApiError, type ApiFailure } from '../../src/services/http/api-client';
import type { Clock } from '../../src/services/system';
import type { WeatherSource } from '../../src/services/weather-source';

interface FakeWeatherSource extends WeatherSource {
  requestedPositions: Coordinate[];
  /** Makes each request succeed with the sample snapshot, changed by `variant`. */
  setSnapshot: (variant?: WeatherVariant) => void;
  setFailure: (failure: ApiFailure) => void;
  setDelay: (delayMs: number) => void;
}

/** Fails until `setSnapshot` is called, so that no altimeter setting reaches an unrelated test. */
export function createFakeWeatherSource(clock: Clock): FakeWeatherSource {
  const requestedPositions: Coordinate[] = [];
  let reply: WeatherVariant | ApiFailure = 'notConfigured';
  let replyDelayMs = 0;

  return {
    requestedPositions,
    async getSnapshot(lat, lon) {
      requestedPositions.push({ lat, lon });
      if (replyDelayMs > 0) {
        await new Promise<void>((resolve) => clock.startTimeout(resolve, replyDelayMs));
      }
      if (typeof reply === 'string') throw new ApiError(reply, `Simulated failure: ${reply}`);
      const nowEpochMs = clock.getEpochMs();
      const position = roundWeatherPosition({ lat, lon });
      return buildWeatherSnapshot(nowEpochMs, { ...position, ...reply(nowEpochMs) });
    },
    setSnapshot(variant = () => ({})) {
      reply = variant;
    },
    setFailure(failure) {
      reply = failure;
    },
    setDelay(delayMs) {
      replyDelayMs = delayMs;
    },
  };
}
