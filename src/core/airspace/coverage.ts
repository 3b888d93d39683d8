import {
  DATASET_NAMES,
  isCycleExpired,
  listMissingDatasets,
  type AiracCycle,
  type Catalog,
  type DatasetName,
} from '@drone-airspace/contract';

import type { Coordinate } from '../geo/coordinate';
import type { CellIndex } from './cell-index';

export interface AirspaceCatalog extends Catalog {
  /** True for illustrative data, which the app labels wherever it shows. */
  isSample: boolean;
}

export interface AirspaceCell {
  /** The catalog that the features belong to. A stored one lists no packages. */
  catalog: AirspaceCatalog;
  index: CellIndex;
}

/** An absence of features means "nothing here" only when `current` with no missing dataset. */
export interface AirspaceCoverage {
  status: 'none' | 'sample' | 'expired' | 'current';
  /** Null for `none` and `sample`. */
  cycle: AiracCycle | null;
  missingDatasets: readonly DatasetName[];
}

const NO_COVERAGE: AirspaceCoverage = {
  status: 'none',
  cycle: null,
  missingDatasets: DATASET_NAMES,
};

export function computeCoverage(
  catalog: AirspaceCatalog | undefined,
  { lat, lon }: Coordinate,
  nowEpochMs: number,
): AirspaceCoverage {
  if (catalog === undefined) return NO_COVERAGE;
  const missingDatasets = listMissingDatasets(catalog, lat, lon);
  if (missingDatasets.length === DATASET_NAMES.length) return NO_COVERAGE;
  if (catalog.isSample) return { status: 'sample', cycle: null, missingDatasets };
  const status = isCycleExpired(catalog.cycle, nowEpochMs) ? 'expired' : 'current';
  return { status, cycle: catalog.cycle, missingDatasets };
}
