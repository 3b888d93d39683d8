import { hash } from 'node:crypto';

import { getTilePackageId, type TilePackage } from '@drone-airspace/contract';
import pLimit from 'p-limit';

import { HttpError } from '../http/http-error';
import type { ServerContext } from '../server-context';
import { UpstreamError, type UpstreamClient } from '../upstream/upstream-client';
import { openDiskCache } from './disk-cache';
import { buildTileArchive } from './tile-archive';

interface LoadedTilePackage {
  /** Null when the source has none of the package's tiles. */
  body: Buffer | null;
  expiresAtEpochMs: number;
}

const MS_PER_DAY = 86_400_000;
const COMPLETE_PACKAGE_TTL_MS = 30 * MS_PER_DAY;
/** A 404 can be a temporary fault of the source, so an absent tile is requested again sooner. */
const PARTIAL_PACKAGE_TTL_MS = MS_PER_DAY;
const EMPTY_PACKAGE_TTL_MS = 10 * 60_000;

/** The second build keeps the client's connections busy while the first one ends. */
const MAX_CONCURRENT_BUILD_COUNT = 2;
const MAX_QUEUED_BUILD_COUNT = 32;

/** Returns a function that reads a package from the disk cache, or builds and caches it. */
export async function createTilePackageLoader(
  { config, logger }: ServerContext,
  client: UpstreamClient,
): Promise<(tilePackage: TilePackage) => Promise<LoadedTilePackage>> {
  const urlTemplate = config.TILE_URL_TEMPLATE;
  const sourceId = hash('md5', urlTemplate).slice(0, 8);
  const diskCache = await openDiskCache(config.TILE_CACHE_DIRECTORY, config.TILE_CACHE_MB * 1e6);
  const enqueueBuild = pLimit(MAX_CONCURRENT_BUILD_COUNT);

  async function buildPackage(tilePackage: TilePackage): Promise<LoadedTilePackage> {
    try {
      const { zip, hasEveryTile } = await buildTileArchive(client, urlTemplate, tilePackage);
      if (zip === null) return { body: null, expiresAtEpochMs: Date.now() + EMPTY_PACKAGE_TTL_MS };
      const ttlMs = hasEveryTile ? COMPLETE_PACKAGE_TTL_MS : PARTIAL_PACKAGE_TTL_MS;
      return { body: zip, expiresAtEpochMs: Date.now() + ttlMs };
    } catch (error) {
      if (!(error instanceof UpstreamError)) throw error;
      logger.warn({ reason: error.message }, 'Tile upstream failed');
      throw new HttpError(502, 'The tile source did not deliver every tile');
    }
  }

  return async (tilePackage) => {
    const key = `${sourceId}-${getTilePackageId(tilePackage)}`;
    const cachedEntry = await diskCache.readEntry(key, Date.now());
    if (cachedEntry !== null) return cachedEntry;

    if (enqueueBuild.pendingCount >= MAX_QUEUED_BUILD_COUNT) {
      throw new HttpError(503, 'Too many tile packages are waiting to be built');
    }
    const { body, expiresAtEpochMs } = await enqueueBuild(() => buildPackage(tilePackage));
    if (body !== null) {
      // The package is complete in memory, so a full disk need not fail the request.
      await diskCache
        .writeEntry(key, { body, expiresAtEpochMs })
        .catch((error: unknown) =>
          logger.error({ code: (error as NodeJS.ErrnoException).code }, 'Tile cache write failed'),
        );
    }
    return { body, expiresAtEpochMs };
  };
}
