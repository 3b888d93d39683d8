import { TFR_PATH } from '@drone-airspace/contract';
import type { FastifyPluginCallback } from 'fastify';
import { LRUCache } from 'lru-cache';

import { SHARED_CACHE_OPTIONS } from '../http/cache-options';
import {
  createJsonResponse,
  sendCachedResponse,
  type CachedResponse,
} from '../http/cached-response';
import { HttpError } from '../http/http-error';
import type { ServerContext } from '../server-context';
import { buildTfrDocument } from './tfr-notice';
import { readTfrSet } from './tfr-store';

/** Any process may run the import, so each one reads the database again after this time. */
const DOCUMENT_TTL_MS = 5_000;

async function loadDocumentResponse({ database }: ServerContext): Promise<CachedResponse> {
  const tfrSet = await readTfrSet(database);
  if (tfrSet === null) throw new HttpError(503, 'TFRs have not been imported yet');
  return createJsonResponse(buildTfrDocument(tfrSet), 'application/geo+json; charset=utf-8');
}

export const addTfrRoutes: FastifyPluginCallback<ServerContext> = (app, context, done) => {
  const responseCache = new LRUCache<string, CachedResponse>({
    ...SHARED_CACHE_OPTIONS,
    max: 1,
    ttl: DOCUMENT_TTL_MS,
    async fetchMethod(_path, staleResponse) {
      try {
        return await loadDocumentResponse(context);
      } catch (error) {
        // While the database is down, the last document stays in service. It states its own age.
        if (staleResponse === undefined) throw error;
        context.logger.error({ err: error }, 'Reading the TFRs failed');
        return staleResponse;
      }
    },
  });

  app.get(TFR_PATH, async (_request, reply) =>
    sendCachedResponse(reply, await responseCache.forceFetch(TFR_PATH), 'public, max-age=30'),
  );
  done();
};
