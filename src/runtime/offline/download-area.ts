import { estimateTileDownload, listCellIds, type TilePackage } from '@drone-airspace/contract';
import pLimit from 'p-limit';

import type { AirspaceCatalog } from '../../core/airspace/coverage';
import { computeAirspaceCoverage } from '../../core/offline/area-coverage';
import type { DownloadContext } from '../../core/offline/download-machine';
import {
  estimateRemainingMs,
  listAirspacePackages,
  measureProgress,
} from '../../core/offline/download-size';
import {
  listAreaPackages,
  type AreaContents,
  type DownloadProgress,
} from '../../core/offline/offline-area';
import type { Clock } from '../../services/system';
import type { AirspaceMonitor } from '../airspace/airspace-monitor';
import type { TileStore } from './tile-store';

/** The server builds two packages at a time, so a third request would wait toward its timeout. */
const CONCURRENT_DOWNLOAD_COUNT = 2;

interface DownloadDependencies {
  clock: Clock;
  airspace: AirspaceMonitor;
  tileStore: TileStore;
}

interface DownloadControls {
  signal: AbortSignal;
  onProgress: (progress: DownloadProgress) => void;
}

/** React Native's `AbortSignal` lacks the method of this name. */
function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new Error('The area download was aborted');
}

/** Returns a function that measures the progress of an attempt that starts now. */
function createProgressMeter(
  area: DownloadContext,
  catalog: AirspaceCatalog,
  { clock, airspace, tileStore }: DownloadDependencies,
): () => DownloadProgress {
  const airspacePackages = listAirspacePackages(catalog, area.bbox);
  const tilePackages = listAreaPackages(area);

  function measureStoredPackages() {
    const storedCells = airspace.storedCells.getState();
    const airspaceSizes = airspacePackages.map(({ cellId, md5, unpackedSizeBytes }) => ({
      estimatedBytes: unpackedSizeBytes,
      storedBytes: storedCells.get(cellId)?.packageMd5 === md5 ? unpackedSizeBytes : null,
    }));
    const tileSizes = tilePackages.map((tilePackage) => ({
      estimatedBytes: estimateTileDownload([tilePackage]).sizeBytes,
      storedBytes: tileStore.getStoredBytes(tilePackage),
    }));
    const progress = measureProgress([...airspaceSizes, ...tileSizes]);
    // An update keeps its tiles, which would make it start almost complete.
    const isUpdate = area.contents !== null;
    return isUpdate ? { ...progress, fraction: measureProgress(airspaceSizes).fraction } : progress;
  }

  const startedAtMs = clock.getMonotonicMs();
  const initialFraction = measureStoredPackages().fraction;
  return () => {
    const progress = measureStoredPackages();
    const elapsedMs = clock.getMonotonicMs() - startedAtMs;
    const remainingMs = estimateRemainingMs(initialFraction, progress.fraction, elapsedMs);
    return { ...progress, remainingMs };
  };
}

/** Starts no package after a failure, and settles only when the running ones have. */
async function storeTilePackages(
  tilePackages: readonly TilePackage[],
  storePackage: (tilePackage: TilePackage) => Promise<void>,
): Promise<void> {
  const errors: unknown[] = [];
  await pLimit(CONCURRENT_DOWNLOAD_COUNT).map(tilePackages, async (tilePackage) => {
    if (errors.length > 0) return;
    await storePackage(tilePackage).catch((error: unknown) => errors.push(error));
  });
  if (errors.length > 0) throw errors[0];
}

/** Stores what the device lacks of an area: the airspace first, then the tiles by rising zoom. */
export async function downloadArea(
  area: DownloadContext,
  dependencies: DownloadDependencies,
  { signal, onProgress }: DownloadControls,
): Promise<AreaContents> {
  const { clock, airspace, tileStore } = dependencies;
  throwIfAborted(signal);
  const catalog = await airspace.fetchCatalog();
  const getProgress = createProgressMeter(area, catalog, dependencies);

  for (const cellId of listCellIds(area.bbox)) {
    throwIfAborted(signal);
    await airspace.downloadCell(cellId, signal);
    onProgress(getProgress());
  }

  // This includes the packages that had no tile before, because their absence can be temporary.
  const missingPackages = listAreaPackages(area).filter((item) => !tileStore.hasTiles(item));
  await storeTilePackages(missingPackages, async (tilePackage) => {
    throwIfAborted(signal);
    await tileStore.storePackage(tilePackage, signal);
    onProgress(getProgress());
  });

  return {
    downloadedAtEpochMs: clock.getEpochMs(),
    sizeBytes: getProgress().totalBytes,
    hasTiles: listAreaPackages(area).some(tileStore.hasTiles),
    airspaceCycle: catalog.cycle,
    airspaceCoverage: computeAirspaceCoverage(catalog, area.bbox),
    isSample: catalog.isSample,
  };
}
