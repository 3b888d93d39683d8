import { STATUS_CODES } from 'node:http';

import type { FastifyReply, FastifyRequest } from 'fastify';
import { ValidationError } from 'yup';

/** An expected failure, whose message is meant for the client. */
export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    message: string,
  ) {
    super(message);
  }
}

interface ErrorDetails {
  statusCode: number;
  message: string;
  parameter?: string;
}

function describeExpectedError(error: Error & { statusCode?: number }): ErrorDetails | null {
  const { message, statusCode = 500 } = error;
  if (error instanceof ValidationError) return { statusCode: 400, message, parameter: error.path };
  return error instanceof HttpError || statusCode < 500 ? { statusCode, message } : null;
}

/** Answers a failed request. An unexpected error is logged, and its message is not disclosed. */
export function sendError(error: Error, request: FastifyRequest, reply: FastifyReply): void {
  let details = describeExpectedError(error);
  if (details === null) {
    request.log.error({ err: error }, 'Request failed');
    details = { statusCode: 500, message: 'The server could not complete the request' };
  }
  void reply
    .code(details.statusCode)
    .header('cache-control', 'no-store')
    .send({ error: STATUS_CODES[details.statusCode], ...details });
}
