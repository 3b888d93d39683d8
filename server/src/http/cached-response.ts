import { hash } from 'node:crypto';
import { gzipSync } from 'node:zlib';

import type { FastifyReply } from 'fastify';

/** A body with its hash and compressed form, computed once and sent many times. */
export interface CachedResponse {
  contentType: string;
  body: Buffer;
  /** Null for content that is already compressed. */
  gzipBody: Buffer | null;
  /** Hexadecimal MD5 of `body`. */
  md5: string;
}

export function createJsonResponse(
  value: unknown,
  contentType = 'application/json; charset=utf-8',
): CachedResponse {
  const body = Buffer.from(JSON.stringify(value));
  return { contentType, body, gzipBody: gzipSync(body), md5: hash('md5', body) };
}

export function createZipResponse(body: Buffer): CachedResponse {
  return { contentType: 'application/zip', body, gzipBody: null, md5: hash('md5', body) };
}

/** Sends `response` with an ETag, or 304 when the request's `If-None-Match` names it. */
export function sendCachedResponse(
  reply: FastifyReply,
  { contentType, body, gzipBody, md5 }: CachedResponse,
  cacheControl: string,
): FastifyReply {
  const { headers } = reply.request;
  reply.header('cache-control', cacheControl);
  if (gzipBody === null) {
    reply.header('etag', `"${md5}"`);
  } else {
    // The ETag is weak because both encodings share it.
    reply.header('etag', `W/"${md5}"`).header('vary', 'Accept-Encoding');
  }
  if (headers['if-none-match']?.includes(`"${md5}"`)) return reply.code(304).send();

  reply.type(contentType);
  if (gzipBody !== null && headers['accept-encoding']?.includes('gzip')) {
    return reply.header('content-encoding', 'gzip').send(gzipBody);
  }
  return reply.send(body);
}
