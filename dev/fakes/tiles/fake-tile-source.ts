import {
  getTileEntryName,
  getTilePackageId,
  listPackageTiles,
  type TilePackage,
} from '@drone-airspace/contract';
import { zipSync } from 'fflate';

import { ApiError, type ApiFailure } from '../../../src/services/http/api-client';
import type { Services } from '../../../src/services/services';
import type { TileSource } from '../../../src/services/tile-source';
import { findSampleTile } from './sample-tiles';

export interface FakeTileSource extends TileSource {
  /** The ID of each package that was delivered. */
  downloadedPackageIds: string[];
  /** Makes every request fail, until it is called with null. */
  setFailure: (failure: ApiFailure | null) => void;
  truncateNextDownloads: (downloadCount: number) => void;
}

interface FakeTileSourceOptions {
  isReachable?: () => boolean;
  /** Returns the time on the clock that an archive takes. By default it arrives at once. */
  getDurationMs?: (sizeBytes: number) => number;
  /** Pads each image to the size of a real tile. Decoders ignore what follows a PNG's end. */
  minTileSizeBytes?: number;
}

function buildArchive(tilePackage: TilePackage, minTileSizeBytes: number): Uint8Array | null {
  const entries = listPackageTiles(tilePackage).flatMap((tile) => {
    const image = findSampleTile(tile);
    if (image === null) return [];
    const content = new Uint8Array(Math.max(image.length, minTileSizeBytes));
    content.set(image);
    return [[getTileEntryName(tile), content] as const];
  });
  return entries.length === 0 ? null : zipSync(Object.fromEntries(entries), { level: 0 });
}

/** Serves the sample tiles of the Bay Area, and no tile anywhere else. */
export function createFakeTileSource(
  { clock, files }: Pick<Services, 'clock' | 'files'>,
  { isReachable = () => true, getDurationMs, minTileSizeBytes = 0 }: FakeTileSourceOptions = {},
): FakeTileSource {
  const downloadedPackageIds: string[] = [];
  let failure: ApiFailure | null = null;
  let truncatedDownloadCount = 0;

  function checkConnection(signal?: AbortSignal): Promise<void> {
    const activeFailure = isReachable() && !signal?.aborted ? failure : 'unreachable';
    return activeFailure === null
      ? Promise.resolve()
      : Promise.reject(new ApiError(activeFailure, `Simulated failure: ${activeFailure}`));
  }

  function waitForTransfer(durationMs: number, signal?: AbortSignal): Promise<void> {
    return new Promise((resolve) => {
      function finishWaiting(): void {
        signal?.removeEventListener('abort', finishWaiting);
        resolve();
      }
      clock.startTimeout(finishWaiting, durationMs);
      signal?.addEventListener('abort', finishWaiting);
    });
  }

  return {
    downloadedPackageIds,
    async hasPackage(tilePackage) {
      await checkConnection();
      return listPackageTiles(tilePackage).some((tile) => findSampleTile(tile) !== null);
    },
    async downloadPackage(tilePackage, destinationPath, signal) {
      await checkConnection(signal);
      const archive = buildArchive(tilePackage, minTileSizeBytes);
      if (archive === null) return false;
      const durationMs = getDurationMs?.(archive.length) ?? 0;
      if (durationMs > 0) await waitForTransfer(durationMs, signal);
      await checkConnection(signal);

      const isTruncated = truncatedDownloadCount > 0;
      if (isTruncated) truncatedDownloadCount -= 1;
      await files.writeFile(destinationPath, isTruncated ? archive.subarray(0, 100) : archive);
      downloadedPackageIds.push(getTilePackageId(tilePackage));
      return true;
    },
    setFailure(newFailure) {
      failure = newFailure;
    },
    truncateNextDownloads(downloadCount) {
      truncatedDownloadCount = downloadCount;
    },
  };
}
