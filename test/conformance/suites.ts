import type { ConformanceSuite } from './conformance-suite';

/** Suites load on demand, so that each runs without the prerequisites of the others. */
export const SUITE_LOADERS: Record<string, () => Promise<ConformanceSuite>> = {
  // Keyed by the name of the suite's data directory.
};
