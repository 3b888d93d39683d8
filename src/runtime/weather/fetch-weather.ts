import type { Coordinate } from '../../core/geo/coordinate';
import { ApiError } from '../../services/http/api-client';
import type { WeatherSource } from '../../services/weather-source';
import type { WeatherState } from './weather-monitor';

export const REFRESH_INTERVAL_MS = 5 * 60_000;

/** Resolves with a snapshot or with a failure. */
export async function fetchWeather(
  weatherSource: WeatherSource,
  { lat, lon }: Coordinate,
): Promise<Pick<WeatherState, 'snapshot' | 'failure'>> {
  try {
    return { snapshot: await weatherSource.getSnapshot(lat, lon), failure: null };
  } catch (error) {
    return { snapshot: null, failure: error instanceof ApiError ? error.failure : 'badResponse' };
  }
}
