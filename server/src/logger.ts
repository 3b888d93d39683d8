import type { FastifyRequest } from 'fastify';
import { pino, type DestinationStream, type Logger } from 'pino';

import { getErrorMessage } from './error-message';

/**
 * Creates a logger that records no position or client address. Paths contain cell and tile ids, so a
 * request is logged by its route pattern. Extra fields of an error can contain parameter values.
 */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  const serializers = {
    req: ({ method, routeOptions }: FastifyRequest) => ({ method, route: routeOptions.url }),
    err: (error: Error) => ({
      type: error.name,
      // An AggregateError has an empty message.
      message: error.message || getErrorMessage(error),
      stack: error.stack,
    }),
  };
  return pino({ level, serializers }, destination);
}
