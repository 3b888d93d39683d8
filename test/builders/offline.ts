import type { MemoryFiles } from '../../dev/fakes/memory-files';
import { createFakeTileSource } from '../../dev/fakes/tiles/fake-tile-source';
import type { AreaRequest } from '../../src/core/offline/offline-area';
import type { FakeServices } from '../fakes/create-fake-services';

export const PACKAGE_DURATION_MS = 1000;

/** The default has one airspace cell, and one package of four tiles at each of its three zooms. */
export function buildAreaRequest(overrides: Partial<AreaRequest> = {}): AreaRequest {
  return {
    name: 'South Bay',
    bbox: [-122.2, 37.48, -122.16, 37.5],
    minZoom: 8,
    maxZoom: 10,
    ...overrides,
  };
}

/** Makes each tile package take `PACKAGE_DURATION_MS` on the fake clock. */
export function addDownloadLatency(services: FakeServices): FakeServices {
  const tileSource = createFakeTileSource(services, { getDurationMs: () => PACKAGE_DURATION_MS });
  return { ...services, tileSource };
}

/** Returns the size of each downloaded or staged file by its path. */
export function getDownloadedFiles({ contents }: MemoryFiles): Record<string, number> {
  return Object.fromEntries(
    [...contents]
      .filter(([path]) => !path.startsWith('map-patterns/'))
      .map(([path, content]) => [path, content.length]),
  );
}
