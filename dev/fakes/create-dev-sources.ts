import { createHttpSources, type ServerSources } from '../../src/services/http/create-http-sources';
import type { Services } from '../../src/services/services';
import type { FaultName } from '../simulator/faults/faults';
import { createFakeAirspaceSource } from './airspace/fake-airspace-source';
import { createSampleWeatherSource } from './weather/sample-weather-source';

interface DevSourceOptions extends Pick<Services, 'clock' | 'files'> {
  apiUrl: string | undefined;
  isFaultActive: (name: FaultName) => boolean;
}

/** Uses the real server when `apiUrl` is set, and fakes otherwise. */
export function createDevSources(options: DevSourceOptions): ServerSources {
  const { apiUrl, isFaultActive } = options;
  if (apiUrl) return createHttpSources(apiUrl, options);

  const isReachable = () => !isFaultActive('offline') && !isFaultActive('serverUnreachable');
  return {
    airspaceSource: createFakeAirspaceSource(options, isReachable),
    weatherSource: createSampleWeatherSource(options.clock, isFaultActive, isReachable),
  };
}
