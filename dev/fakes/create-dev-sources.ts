import { getAiracCycle } from '@drone-airspace/contract';

import { createHttpSources, type ServerSources } from '../../src/services/http/create-http-sources';
import type { Services } from '../../src/services/services';
import type { FaultName } from '../simulator/faults/faults';
import { createFakeAirspaceSource } from './airspace/fake-airspace-source';
import { createFakeTileSource } from './tiles/fake-tile-source';
import { createSampleWeatherSource } from './weather/sample-weather-source';

const TILE_SIZE_BYTES = 24_000;
const DOWNLOAD_BYTES_PER_MS = 500;

interface DevSourceOptions extends Pick<Services, 'clock' | 'files'> {
  apiUrl: string | undefined;
  isFaultActive: (name: FaultName) => boolean;
}

/** Uses the real server when `apiUrl` is set, and fakes otherwise. */
export function createDevSources(options: DevSourceOptions): ServerSources {
  const { apiUrl, isFaultActive } = options;
  if (apiUrl) return createHttpSources(apiUrl, options);

  const isReachable = () => !isFaultActive('offline') && !isFaultActive('serverUnreachable');
  const airspaceSource = createFakeAirspaceSource(options, isReachable);

  async function getCatalog() {
    const catalog = await airspaceSource.getCatalog();
    const previousCycle = getAiracCycle(Date.parse(catalog.cycle.effectiveFrom) - 1);
    return isFaultActive('expiredCycle') ? { ...catalog, cycle: previousCycle } : catalog;
  }

  return {
    airspaceSource: { ...airspaceSource, getCatalog },
    tileSource: createFakeTileSource(options, {
      isReachable,
      minTileSizeBytes: TILE_SIZE_BYTES,
      getDurationMs: (sizeBytes) =>
        isFaultActive('instantDownloads') ? 0 : sizeBytes / DOWNLOAD_BYTES_PER_MS,
    }),
    weatherSource: createSampleWeatherSource(options.clock, isFaultActive, isReachable),
  };
}
