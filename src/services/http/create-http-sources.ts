import type { Services } from '../services';
import { createApiClient } from './api-client';
import { createHttpAirspaceSource } from './http-airspace-source';
import { createHttpTileSource } from './http-tile-source';
import { createHttpWeatherSource } from './http-weather-source';

export type ServerSources = Pick<Services, 'airspaceSource' | 'tileSource' | 'weatherSource'>;

/** Without a `baseUrl` every request fails as `notConfigured`, and the app uses its stored data. */
export function createHttpSources(
  baseUrl: string | undefined,
  { clock, files }: Pick<Services, 'clock' | 'files'>,
): ServerSources {
  const client = createApiClient({ baseUrl, clock, files });
  return {
    airspaceSource: createHttpAirspaceSource(client, clock),
    tileSource: createHttpTileSource(client),
    weatherSource: createHttpWeatherSource(client),
  };
}
