import { roundWeatherPosition } from '@drone-airspace/contract';

import { ApiError } from '../../../src/services/http/api-client';
import type { Clock } from '../../../src/services/system';
import type { WeatherSource } from '../../../src/services/weather-source';
import type { FaultName } from '../../simulator/faults/faults';
import { buildWeatherSnapshot } from './snapshot-builders';
import { WEATHER_VARIANTS } from './weather-variants';

const SLOW_REPLY_DELAY_MS = 9_000;
const VARIANT_NAMES = Object.keys(WEATHER_VARIANTS) as (keyof typeof WEATHER_VARIANTS)[];

/** Serves the sample snapshot. Each of `WEATHER_VARIANTS` applies while its fault is active. */
export function createSampleWeatherSource(
  clock: Clock,
  isFaultActive: (name: FaultName) => boolean,
  isReachable: () => boolean,
): WeatherSource {
  return {
    async getSnapshot(lat, lon) {
      if (isFaultActive('slowWeather')) {
        await new Promise<void>((resolve) => clock.startTimeout(resolve, SLOW_REPLY_DELAY_MS));
      }
      if (!isReachable()) throw new ApiError('unreachable', 'Simulated failure: unreachable');
      const nowEpochMs = clock.getEpochMs();
      const snapshot = buildWeatherSnapshot(nowEpochMs, roundWeatherPosition({ lat, lon }));
      for (const name of VARIANT_NAMES.filter(isFaultActive)) {
        Object.assign(snapshot, WEATHER_VARIANTS[name](nowEpochMs));
      }
      return snapshot;
    },
  };
}
