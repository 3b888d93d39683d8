import { DownloadError, type Files } from '../files';
import type { Clock } from '../system';

const REQUEST_TIMEOUT_MS = 10_000;

/**
 * - `notConfigured`: the build has no server address.
 * - `unreachable`: the connection failed or timed out.
 * - `badResponse`: the server answered with an error status or an invalid body.
 */
export type ApiFailure = 'notConfigured' | 'unreachable' | 'badResponse';

export class ApiError extends Error {
  override name = 'ApiError';
  readonly failure: ApiFailure;
  /** Null unless the server answered with an error status. */
  readonly httpStatus: number | null;

  constructor(
    failure: ApiFailure,
    message: string,
    options: ErrorOptions & { httpStatus?: number } = {},
  ) {
    super(message, options);
    this.failure = failure;
    this.httpStatus = options.httpStatus ?? null;
  }
}

/** Each `path` starts with `/`. Requests reject with `ApiError`. */
export interface ApiClient {
  /** `parseBody` validates the decoded JSON, and throws when it is invalid. */
  getJson: <Body>(
    path: string,
    parseBody: (json: unknown) => Body | Promise<Body>,
  ) => Promise<Body>;
  /** Resolves when a HEAD request succeeds. */
  requestHead: (path: string) => Promise<void>;
  /** Times out only while no data arrives. Also rejects with `StorageFullError`. */
  downloadFile: (path: string, destinationPath: string, signal?: AbortSignal) => Promise<void>;
}

interface ApiClientOptions {
  /** The value of EXPO_PUBLIC_API_URL. */
  baseUrl: string | undefined;
  clock: Pick<Clock, 'startTimeout'>;
  files: Pick<Files, 'downloadFile'>;
}

function createRequestError(path: string, httpStatus: number | null, cause?: unknown): ApiError {
  return httpStatus === null
    ? new ApiError('unreachable', `Request for ${path} received no complete response`, { cause })
    : new ApiError('badResponse', `Request for ${path} returned HTTP ${httpStatus}`, {
        httpStatus,
      });
}

export function createApiClient({ baseUrl, clock, files }: ApiClientOptions): ApiClient {
  const origin = baseUrl?.trim().replace(/\/$/, '');

  function resolveUrl(path: string): string {
    if (!origin) throw new ApiError('notConfigured', 'EXPO_PUBLIC_API_URL is not set');
    return origin + path;
  }

  async function getResponse(
    path: string,
    method: 'GET' | 'HEAD',
  ): Promise<{ status: number; text: string }> {
    const url = resolveUrl(path);
    const controller = new AbortController();
    const cancelTimeout = clock.startTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    try {
      const response = await fetch(url, { method, signal: controller.signal, credentials: 'omit' });
      return { status: response.status, text: await response.text() };
    } catch (error) {
      throw createRequestError(path, null, error);
    } finally {
      cancelTimeout();
    }
  }

  return {
    async getJson(path, parseBody) {
      const { status, text } = await getResponse(path, 'GET');
      if (status !== 200) throw createRequestError(path, status);
      try {
        return await parseBody(JSON.parse(text));
      } catch (cause) {
        throw new ApiError('badResponse', `GET ${path} returned an invalid body`, { cause });
      }
    },

    async requestHead(path) {
      const { status } = await getResponse(path, 'HEAD');
      if (status !== 200) throw createRequestError(path, status);
    },

    async downloadFile(path, destinationPath, signal) {
      const url = resolveUrl(path);
      const controller = new AbortController();
      const startTimeout = () => clock.startTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
      let cancelTimeout = startTimeout();
      try {
        await files.downloadFile(url, destinationPath, {
          signal: signal ? AbortSignal.any([signal, controller.signal]) : controller.signal,
          onProgress() {
            cancelTimeout();
            cancelTimeout = startTimeout();
          },
        });
      } catch (error) {
        if (error instanceof DownloadError) throw createRequestError(path, error.httpStatus, error);
        throw error;
      } finally {
        cancelTimeout();
      }
    },
  };
}
