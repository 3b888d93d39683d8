import { Agent, fetch, interceptors, type Response } from 'undici';

import { getErrorMessage } from '../error-message';

interface UpstreamClientOptions {
  /** Names the deployment and its contact. The NWS and the FAA refuse requests without one. */
  userAgent: string;
  /** Limits each attempt's wait for the connection, for the headers and for the next body chunk. */
  timeoutMs?: number;
  /** Limits a response body as transferred, before decompression. */
  maxResponseBytes?: number;
  maxRetryCount?: number;
  /** The delay before the first retry. It doubles with each retry; `Retry-After` replaces it. */
  retryDelayMs?: number;
}

interface UpstreamRequestOptions {
  headers?: Record<string, string>;
  /** Ends the request, also while it waits in the queue or for a retry. */
  signal?: AbortSignal;
}

type UpstreamRequest<Result> = (
  url: string | URL,
  options?: UpstreamRequestOptions,
) => Promise<Result>;

/** Each method follows redirects, and rejects with `UpstreamError` unless the status is 2xx. */
export interface UpstreamClient {
  getBuffer: UpstreamRequest<Buffer>;
  /** Resolves to null for an empty body. */
  getJson: UpstreamRequest<unknown>;
  /** Aborts the requests in progress and closes the connections. */
  close: () => Promise<void>;
}

/** The message names only the host, because a path or query can hold a position or an API key. */
export class UpstreamError extends Error {
  override readonly name = 'UpstreamError';
  /** Null when the upstream reported no status. */
  readonly statusCode: number | null;
  // A private field stays out of the logs, and an error body can repeat the requested position.
  readonly #responseText: string;

  constructor(url: string | URL, reason: string, response?: { statusCode: number; text: string }) {
    super(`Request to ${new URL(url).host} failed: ${reason}`);
    this.statusCode = response?.statusCode ?? null;
    this.#responseText = response?.text ?? '';
  }

  getResponseText(): string {
    return this.#responseText;
  }
}

/** Further requests wait in a queue. Open-Meteo rejects more than five at a time. */
const MAX_CONNECTIONS_PER_ORIGIN = 4;
const MAX_RETRY_DELAY_MS = 120_000;
const RETRYABLE_ERROR_CODES = [
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EPIPE',
  'ETIMEDOUT',
  'UND_ERR_CONNECT_TIMEOUT',
  'UND_ERR_HEADERS_TIMEOUT',
  'UND_ERR_SOCKET',
];

/** `fetch` reports every network failure as a TypeError, with the reason in `cause`. */
function getRootCauseMessage(error: unknown): string {
  const { cause } = error as Error;
  return cause === undefined ? getErrorMessage(error) : getRootCauseMessage(cause);
}

export function createUpstreamClient({
  userAgent,
  timeoutMs = 60_000,
  maxResponseBytes = 256 * 1024 * 1024,
  maxRetryCount = 3,
  retryDelayMs = 500,
}: UpstreamClientOptions): UpstreamClient {
  const agent = new Agent({
    connections: MAX_CONNECTIONS_PER_ORIGIN,
    connectTimeout: timeoutMs,
    headersTimeout: timeoutMs,
    bodyTimeout: timeoutMs,
    maxResponseSize: maxResponseBytes,
  });
  const dispatcher = agent.compose(
    interceptors.retry({
      maxRetries: maxRetryCount,
      minTimeout: retryDelayMs,
      maxTimeout: MAX_RETRY_DELAY_MS,
      errorCodes: RETRYABLE_ERROR_CODES,
      throwOnError: false,
    }),
  );

  function createRequest<Result>(
    readBody: (response: Response) => Promise<Result>,
  ): UpstreamRequest<Result> {
    return async (url, { headers, signal } = {}) => {
      try {
        const response = await fetch(url, {
          dispatcher,
          signal,
          headers: { 'user-agent': userAgent, ...headers },
        });
        if (response.ok) return await readBody(response);
        throw new UpstreamError(url, `HTTP ${response.status}`, {
          statusCode: response.status,
          text: await response.text(),
        });
      } catch (error) {
        if (error instanceof UpstreamError) throw error;
        throw new UpstreamError(url, getRootCauseMessage(error));
      }
    };
  }

  const getText = createRequest((response) => response.text());

  return {
    getBuffer: createRequest(async (response) => Buffer.from(await response.arrayBuffer())),
    async getJson(url, options) {
      const text = await getText(url, options);
      try {
        return text === '' ? null : (JSON.parse(text) as unknown);
      } catch {
        throw new UpstreamError(url, 'the body is not valid JSON');
      }
    },
    close: () => agent.destroy(),
  };
}
