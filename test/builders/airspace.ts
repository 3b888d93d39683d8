import type { CellFeatures, TfrFeature } from '@drone-airspace/contract';

import { buildCompleteCatalog } from '../../dev/fakes/airspace/fake-airspace-source';
import { addFeaturesToCells } from '../../dev/fakes/airspace/feature-builders';
import { DEFAULT_CENTER } from '../../dev/simulator/encoders';
import { DEFAULT_EPOCH_MS } from '../../dev/simulator/simulated-clock';
import type { AirspaceData } from '../../src/core/airspace/airspace-queries';
import { createCellIndex } from '../../src/core/airspace/cell-index';
import type { AirspaceCatalog } from '../../src/core/airspace/coverage';
import type { SceneOptions } from '../../src/core/airspace/scene/map-scene';
import { createTfrIndex } from '../../src/core/airspace/volume';
import type { MapCamera } from '../../src/core/geo/coordinate';

/** Covers the Bay Area with every dataset, in cycle 2613. */
export function buildCatalog(overrides: Partial<AirspaceCatalog> = {}): AirspaceCatalog {
  return { ...buildCompleteCatalog(DEFAULT_EPOCH_MS), ...overrides };
}

interface DataOptions extends Partial<CellFeatures> {
  tfrs?: TfrFeature[];
  catalog?: AirspaceCatalog;
  epochMs?: number;
}

/** Has a cell only where there is a feature. */
export function buildAirspaceData({
  tfrs = [],
  catalog = buildCatalog(),
  epochMs = DEFAULT_EPOCH_MS,
  ...features
}: DataOptions = {}): AirspaceData {
  const cells = Object.entries(addFeaturesToCells({}, features)).map(
    ([cellId, cellFeatures]) =>
      [cellId, { catalog, index: createCellIndex(cellFeatures) }] as const,
  );
  const fetchedAt = new Date(epochMs).toISOString();
  const tfrIndex = createTfrIndex({ type: 'FeatureCollection', fetchedAt, features: tfrs });
  return { cells: new Map(cells), tfrIndex, epochMs };
}

/** Describes a phone's view. */
export function buildSceneOptions(camera: Partial<MapCamera> = {}): SceneOptions {
  return {
    viewport: {
      camera: { center: DEFAULT_CENTER, zoom: 12, headingDeg: 0, ...camera },
      width: 390,
      height: 760,
    },
    layerVisibility: {},
    selectedVolumeId: null,
    clearPositions: [],
  };
}
