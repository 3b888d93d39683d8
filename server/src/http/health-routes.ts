import type { FastifyPluginCallback } from 'fastify';

import { getCatalogVersion } from '../airspace/catalog-store';
import type { ServerContext } from '../server-context';
import { HttpError } from './http-error';

const PROBE_OPTIONS = { config: { rateLimit: false }, logLevel: 'warn' } as const;

export const addHealthRoutes: FastifyPluginCallback<ServerContext> = (app, { database }, done) => {
  app.get('/v1/health', PROBE_OPTIONS, (_request, reply) =>
    reply.header('cache-control', 'no-store').send({ status: 'ok' }),
  );

  // Readiness does not require a catalog: weather, TFRs and tiles work before the first import.
  app.get('/v1/ready', PROBE_OPTIONS, async (request, reply) => {
    const catalogVersion = await getCatalogVersion(database).catch((error: unknown) => {
      request.log.warn({ err: error }, 'Readiness check failed');
      throw new HttpError(503, 'The database is unavailable');
    });
    return reply.header('cache-control', 'no-store').send({ status: 'ready', catalogVersion });
  });

  done();
};
