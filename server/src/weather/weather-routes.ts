import {
  getWeatherPath,
  roundWeatherPosition,
  type WeatherPosition,
} from '@drone-airspace/contract';
import type { FastifyPluginCallback } from 'fastify';
import { LRUCache } from 'lru-cache';
import { object } from 'yup';

import { SHARED_CACHE_OPTIONS } from '../http/cache-options';
import {
  createJsonResponse,
  sendCachedResponse,
  type CachedResponse,
} from '../http/cached-response';
import { HttpError } from '../http/http-error';
import { createNumberParameterSchema } from '../http/parameter-schema';
import type { ServerContext } from '../server-context';
import { createUpstreamClient } from '../upstream/upstream-client';
import { buildSnapshot } from './build-snapshot';
import { createWeatherPartsLoader } from './weather-parts-loader';

/** Alerts have no cache of their own, so this is also the longest delay of a new alert. */
const SNAPSHOT_TTL_MS = 60_000;
const MAX_CACHED_SNAPSHOT_COUNT = 2000;
const MAX_UPSTREAM_REPLY_BYTES = 4 * 1024 * 1024;

const querySchema = object({
  lat: createNumberParameterSchema(-90, 90),
  lon: createNumberParameterSchema(-180, 180),
});

export const addWeatherRoutes: FastifyPluginCallback<ServerContext> = (app, context, done) => {
  const client = createUpstreamClient({
    userAgent: context.config.UPSTREAM_USER_AGENT,
    maxResponseBytes: MAX_UPSTREAM_REPLY_BYTES,
    maxRetryCount: 1,
  });
  app.addHook('onClose', client.close);
  const loadWeatherParts = createWeatherPartsLoader(context, client);

  const responseCache = new LRUCache<string, CachedResponse, WeatherPosition>({
    ...SHARED_CACHE_OPTIONS,
    max: MAX_CACHED_SNAPSHOT_COUNT,
    ttl: SNAPSHOT_TTL_MS,
    async fetchMethod(_path, _staleResponse, { context: position }) {
      const snapshot = buildSnapshot(await loadWeatherParts(position), position, Date.now());
      if (snapshot === null) throw new HttpError(503, 'No weather source is available');
      return createJsonResponse(snapshot);
    },
  });

  app.get('/v1/weather', async (request, reply) => {
    // Each key is a valid, canonical path, so a request that matches one needs no validation.
    let path = request.url;
    let response = responseCache.get(path);
    if (response === undefined) {
      const position = roundWeatherPosition(querySchema.validateSync(request.query));
      path = getWeatherPath(position);
      response = await responseCache.forceFetch(path, { context: position });
    }
    const maxAgeS = Math.ceil(responseCache.getRemainingTTL(path) / 1000);
    return sendCachedResponse(reply, response, `public, max-age=${maxAgeS}`);
  });
  done();
};
