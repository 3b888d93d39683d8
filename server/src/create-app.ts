import rateLimit from '@fastify/rate-limit';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';

import { addAirspaceRoutes } from './airspace/airspace-routes';
import { addHealthRoutes } from './http/health-routes';
import { HttpError, sendError } from './http/http-error';
import type { ServerContext } from './server-context';
import { addTfrRoutes } from './tfr/tfr-routes';
import { addTileRoutes } from './tiles/tile-routes';
import { addWeatherRoutes } from './weather/weather-routes';

/** No route reads a request body. */
const MAX_BODY_BYTES = 1_024;
/** Limits the time in which a client must send its request, not the time to answer it. */
const REQUEST_TIMEOUT_MS = 10_000;

/** Fastify closes only idle connections. A busy one would stay open for its keep-alive timeout. */
function disableKeepAliveOnClose(app: FastifyInstance): void {
  let isClosing = false;
  app.addHook('preClose', (done) => {
    isClosing = true;
    done();
  });
  app.addHook('onSend', (_request, reply, _payload, done) => {
    if (isClosing) reply.header('connection', 'close');
    done();
  });
}

export function createApp(context: ServerContext): FastifyInstance {
  const { config } = context;
  const loggerInstance: FastifyBaseLogger = context.logger;
  const app = Fastify({
    loggerInstance,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: config.TRUSTED_PROXIES ?? false,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: sendError,
  });

  disableKeepAliveOnClose(app);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw new HttpError(404, 'No route matches the method and path');
  });
  app.addHook('onResponse', (request, { statusCode, elapsedTime }, done) => {
    request.log.info({ req: request, statusCode, durationMs: Math.round(elapsedTime) }, 'Request');
    done();
  });
  app.register(rateLimit, {
    max: config.RATE_LIMIT_PER_MINUTE,
    timeWindow: 60_000,
    // A CDN would store one client's counters with the response, and send them to every other.
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
  });

  app.register(addHealthRoutes, context);
  app.register(addAirspaceRoutes, context);
  app.register(addTfrRoutes, context);
  app.register(addTileRoutes, context);
  app.register(addWeatherRoutes, context);

  return app;
}
