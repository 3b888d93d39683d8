import {
  CATALOG_PATH,
  CELL_ID_PATTERN,
  getAirspacePackagePath,
  MD5_PATTERN,
} from '@drone-airspace/contract';
import type { FastifyPluginCallback } from 'fastify';
import { LRUCache } from 'lru-cache';
import { object, string, type InferType } from 'yup';

import { SHARED_CACHE_OPTIONS } from '../http/cache-options';
import {
  createJsonResponse,
  createZipResponse,
  sendCachedResponse,
  type CachedResponse,
} from '../http/cached-response';
import { HttpError } from '../http/http-error';
import type { ServerContext } from '../server-context';
import { getCatalog, getPublicationTimeMs } from './catalog-store';
import { getPackageArchive } from './package-store';

const PACKAGE_CACHE_BYTES = 64 * 1024 * 1024;

const packageParametersSchema = object({
  cellId: string().matches(CELL_ID_PATTERN, 'cellId must have the form N37W123').required(),
  md5: string().matches(MD5_PATTERN, 'md5 must be 32 lowercase hexadecimal digits').required(),
});
type PackageParameters = InferType<typeof packageParametersSchema>;

export const addAirspaceRoutes: FastifyPluginCallback<ServerContext> = (
  app,
  { database },
  done,
) => {
  const catalogCache = new LRUCache<number, CachedResponse>({
    ...SHARED_CACHE_OPTIONS,
    max: 1,
    fetchMethod: async () => createJsonResponse(await getCatalog(database)),
  });
  const packageCache = new LRUCache<string, CachedResponse, PackageParameters>({
    ...SHARED_CACHE_OPTIONS,
    maxSize: PACKAGE_CACHE_BYTES,
    sizeCalculation: ({ body }) => body.length,
    async fetchMethod(_path, _staleResponse, { context: { cellId, md5 } }) {
      const archive = await getPackageArchive(database, cellId, md5);
      if (archive === undefined) {
        throw new HttpError(404, 'No package has this cellId and md5. Request the catalog again');
      }
      return createZipResponse(archive);
    },
  });

  // Any process can publish, so each request checks. A version can repeat after a database restore.
  app.get(CATALOG_PATH, async (_request, reply) => {
    const publishedAtMs = await getPublicationTimeMs(database);
    if (publishedAtMs === null) throw new HttpError(503, 'Airspace has not been imported yet');
    const response = await catalogCache.forceFetch(publishedAtMs);
    return sendCachedResponse(reply, response, 'public, max-age=60');
  });

  app.get(getAirspacePackagePath(':cellId', ':md5'), async (request, reply) => {
    // Only a validated path is ever a key.
    let response = packageCache.get(request.url);
    if (response === undefined) {
      const parameters = packageParametersSchema.validateSync(request.params);
      const path = getAirspacePackagePath(parameters.cellId, parameters.md5);
      response = await packageCache.forceFetch(path, { context: parameters });
    }
    return sendCachedResponse(reply, response, 'public, max-age=31536000, immutable');
  });

  done();
};
