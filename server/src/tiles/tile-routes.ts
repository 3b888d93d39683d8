import {
  getTilePackageGridSize,
  getTilePackagePath,
  MAX_TILE_ZOOM,
  MIN_TILE_ZOOM,
  type TilePackage,
} from '@drone-airspace/contract';
import type { FastifyPluginAsync } from 'fastify';
import { LRUCache } from 'lru-cache';
import { object } from 'yup';

import { SHARED_CACHE_OPTIONS } from '../http/cache-options';
import {
  createZipResponse,
  sendCachedResponse,
  type CachedResponse,
} from '../http/cached-response';
import { HttpError } from '../http/http-error';
import { createNumberParameterSchema } from '../http/parameter-schema';
import type { ServerContext } from '../server-context';
import { createUpstreamClient } from '../upstream/upstream-client';
import { createTilePackageLoader } from './tile-package-loader';

const MEMORY_CACHE_BYTES = 32 * 1024 * 1024;
/** Counts for each entry, so that packages without tiles are limited too. */
const ENTRY_OVERHEAD_BYTES = 1024;
const MAX_TILE_BYTES = 1024 * 1024;
const TILE_TIMEOUT_MS = 10_000;

const zoomSchema = object({
  zoom: createNumberParameterSchema(MIN_TILE_ZOOM, MAX_TILE_ZOOM).integer(),
});

function parseTilePackage(parameters: unknown): TilePackage {
  const { zoom } = zoomSchema.validateSync(parameters);
  const indexSchema = createNumberParameterSchema(0, getTilePackageGridSize(zoom) - 1).integer();
  return zoomSchema.shape({ column: indexSchema, row: indexSchema }).validateSync(parameters);
}

export const addTileRoutes: FastifyPluginAsync<ServerContext> = async (app, context) => {
  const client = createUpstreamClient({
    userAgent: context.config.UPSTREAM_USER_AGENT,
    timeoutMs: TILE_TIMEOUT_MS,
    maxResponseBytes: MAX_TILE_BYTES,
    maxRetryCount: 2,
    retryDelayMs: 250,
  });
  // The queued builds can take longer than the shutdown timeout, so they fail and the app retries.
  app.addHook('preClose', client.close);
  const loadTilePackage = await createTilePackageLoader(context, client);

  const responseCache = new LRUCache<string, { response: CachedResponse | null }, TilePackage>({
    ...SHARED_CACHE_OPTIONS,
    maxSize: MEMORY_CACHE_BYTES,
    sizeCalculation: ({ response }) => ENTRY_OVERHEAD_BYTES + (response?.body.length ?? 0),
    async fetchMethod(_path, _staleEntry, { context: tilePackage, options }) {
      const { body, expiresAtEpochMs } = await loadTilePackage(tilePackage);
      options.ttl = Math.max(1, expiresAtEpochMs - Date.now());
      return { response: body === null ? null : createZipResponse(body) };
    },
  });

  app.get('/v1/tiles/:zoom/:column/:row.zip', async (request, reply) => {
    // Each key is a valid, canonical path, so a request that matches one needs no validation.
    let path = request.url;
    let entry = responseCache.get(path);
    if (entry === undefined) {
      const tilePackage = parseTilePackage(request.params);
      path = getTilePackagePath(tilePackage);
      entry = await responseCache.forceFetch(path, { context: tilePackage });
    }
    if (entry.response === null) throw new HttpError(404, 'The tile source has no tile here');
    const maxAgeS = Math.ceil(responseCache.getRemainingTTL(path) / 1000);
    return sendCachedResponse(reply, entry.response, `public, max-age=${maxAgeS}, immutable`);
  });
};
