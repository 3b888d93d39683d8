import { getWeatherPath, weatherSnapshotSchema } from '@drone-airspace/contract';

import type { WeatherSource } from '../weather-source';
import type { ApiClient } from './api-client';

export function createHttpWeatherSource(client: ApiClient): WeatherSource {
  return {
    getSnapshot: (lat, lon) =>
      client.getJson(getWeatherPath({ lat, lon }), (json) =>
        weatherSnapshotSchema.validateSync(json, { strict: true }),
      ),
  };
}
