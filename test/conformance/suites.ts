import type { ConformanceSuite } from './conformance-suite';

/** Suites load on demand, so that each runs without the prerequisites of the others. */
export const SUITE_LOADERS: Record<string, () => Promise<ConformanceSuite>> = {
  gdl90: () => import('./gdl90.suite'),
  'remote-id': () => import('./remote-id.suite'),
  encounters: () => import('./encounters.suite'),
  weather: () => import('./weather.suite'),
  faa: () => import('./faa.suite'),
};
