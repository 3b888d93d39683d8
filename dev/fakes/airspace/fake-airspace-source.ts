import {
  DATASET_NAMES,
  getAiracCycle,
  serializeAirspacePackage,
  type CatalogPackage,
  type CellFeatures,
  type TfrFeature,
} from '@drone-airspace/contract';
import { strToU8, zipSync } from 'fflate';

import type { AirspaceCatalog } from '../../../src/core/airspace/coverage';
import { loadStarterSet } from '../../../src/runtime/airspace/starter-cells';
import type { AirspaceSource } from '../../../src/services/airspace-source';
import { ApiError, type ApiFailure } from '../../../src/services/http/api-client';
import type { Services } from '../../../src/services/services';
import { computeMd5Hex } from '../memory-files';
import { buildExampleFeatures, buildExampleTfrs } from './example-features';
import { addFeaturesToCells } from './feature-builders';

export interface FakeAirspaceSource extends AirspaceSource {
  /** The cell ID of each package request. */
  downloadedCellIds: string[];
  /** Replaces the sample by a new catalog version, which is not labeled as a sample. */
  publishFeatures: (features: Partial<CellFeatures>, overrides?: Partial<AirspaceCatalog>) => void;
  setTfrs: (tfrs: TfrFeature[]) => void;
  /** Makes every request fail, until it is called with null. */
  setFailure: (failure: ApiFailure | null) => void;
  truncateNextDownloads: (downloadCount: number) => void;
}

interface FakePackage {
  entry: CatalogPackage;
  archive: Uint8Array;
}

function buildPackages(cells: Record<string, CellFeatures>): FakePackage[] {
  return Object.entries(cells).map(([cellId, features]) => {
    const files = Object.entries(serializeAirspacePackage(cellId, features)).map(
      ([name, text]) => [name, strToU8(text)] as const,
    );
    // A fixed time keeps the checksum of unchanged content.
    const archive = zipSync(Object.fromEntries(files), { mtime: '2027-01-01' });
    const unpackedSizeBytes = files.reduce((total, [, content]) => total + content.length, 0);
    const md5 = computeMd5Hex(archive);
    return { archive, entry: { cellId, md5, sizeBytes: archive.length, unpackedSizeBytes } };
  });
}

let samplePackages: FakePackage[] | undefined;

function getSamplePackages(): FakePackage[] {
  samplePackages ??= buildPackages(
    addFeaturesToCells(loadStarterSet().cells, buildExampleFeatures()),
  );
  return samplePackages;
}

/** Returns a catalog without packages, whose datasets all cover the Bay Area at `epochMs`. */
export function buildCompleteCatalog(epochMs: number): AirspaceCatalog {
  const cycle = getAiracCycle(epochMs);
  return {
    ...loadStarterSet().catalog,
    isSample: false,
    cycle,
    publishedAt: cycle.effectiveFrom,
    datasets: DATASET_NAMES.map((name) => ({
      name,
      recordCount: 1,
      coverage: null,
      checkedAt: cycle.effectiveFrom,
      sourceEditedAt: null,
    })),
  };
}

/** Serves the starter sample with an example of every other layer, always in the current cycle. */
export function createFakeAirspaceSource(
  { clock, files }: Pick<Services, 'clock' | 'files'>,
  isReachable: () => boolean = () => true,
): FakeAirspaceSource {
  const downloadedCellIds: string[] = [];
  let publication: { packages: FakePackage[]; overrides: Partial<AirspaceCatalog> } | undefined;
  let version = 1;
  let tfrs = buildExampleTfrs(clock.getEpochMs());
  let failure: ApiFailure | null = null;
  let truncatedDownloadCount = 0;

  const getPackages = () => publication?.packages ?? getSamplePackages();

  function handleRequest<Body>(createBody: () => Body | Promise<Body>): Promise<Body> {
    const activeFailure = isReachable() ? failure : 'unreachable';
    return activeFailure === null
      ? Promise.resolve().then(createBody)
      : Promise.reject(new ApiError(activeFailure, `Simulated failure: ${activeFailure}`));
  }

  function buildCatalog(): AirspaceCatalog {
    return {
      ...buildCompleteCatalog(clock.getEpochMs()),
      isSample: publication === undefined,
      version,
      packages: getPackages().map(({ entry }) => entry),
      ...publication?.overrides,
    };
  }

  return {
    downloadedCellIds,
    getCatalog: () => handleRequest(buildCatalog),
    getTfrs: () =>
      handleRequest(() => ({
        type: 'FeatureCollection',
        fetchedAt: new Date(clock.getEpochMs()).toISOString(),
        features: tfrs,
      })),
    downloadPackage: ({ cellId, md5 }, destinationPath, signal) =>
      handleRequest(async () => {
        if (signal?.aborted) throw new ApiError('unreachable', `Download of ${cellId} was aborted`);
        downloadedCellIds.push(cellId);
        const archive = getPackages().find(({ entry }) => entry.md5 === md5)?.archive;
        if (!archive) throw new ApiError('badResponse', `No package ${md5}`, { httpStatus: 404 });
        const isTruncated = truncatedDownloadCount > 0;
        if (isTruncated) truncatedDownloadCount -= 1;
        await files.writeFile(destinationPath, isTruncated ? archive.subarray(0, 100) : archive);
      }),
    publishFeatures(features, overrides = {}) {
      version += 1;
      publication = { packages: buildPackages(addFeaturesToCells({}, features)), overrides };
    },
    setTfrs(newTfrs) {
      tfrs = newTfrs;
    },
    setFailure(newFailure) {
      failure = newFailure;
    },
    truncateNextDownloads(downloadCount) {
      truncatedDownloadCount = downloadCount;
    },
  };
}
