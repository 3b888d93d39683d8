import { setTimeout as delay } from 'node:timers/promises';

import { array, boolean, number, object, string, ValidationError, type Schema } from 'yup';

import { UpstreamError, type UpstreamClient } from '../../upstream/upstream-client';
import type { DatasetSource, RecordBatch } from '../source-record';
import { createFeatureRecord } from './geojson-file';

export interface FeatureService {
  name: string;
  /** Lowers the layer's own limit. */
  maxPageSize?: number;
  /** Added to each page's query. */
  queryParameters?: Record<string, string>;
}

interface FeatureServiceConnection {
  client: UpstreamClient;
  servicesUrl: string;
  signal?: AbortSignal;
  quotaDelayMs?: number;
}

/** The request quota resets each minute. */
const QUOTA_DELAY_MS = 61_000;
const MAX_QUOTA_WAIT_COUNT = 5;
const MAX_EMPTY_PAGE_COUNT = 3;
const MIN_PAGE_SIZE = 25;

const errorReplySchema = object({
  error: object({
    code: number().required(),
    message: string(),
    details: array().nullable(),
  }).required(),
}).required();
const layerSchema = object({
  maxRecordCount: number().integer().positive().required(),
  objectIdField: string().required(),
  editingInfo: object({
    dataLastEditDate: number().nullable(),
    lastEditDate: number().nullable(),
  }).optional(),
}).required();
const countSchema = object({ count: number().integer().required() }).required();
const pageSchema = object({
  features: array().required(),
  exceededTransferLimit: boolean(),
  properties: object({ exceededTransferLimit: boolean() }).nullable().optional(),
}).required();

/** ArcGIS reports most errors inside HTTP 200 replies. */
async function fetchReply({ client, signal }: FeatureServiceConnection, url: string) {
  const body = await client.getJson(url, { signal });
  if (!errorReplySchema.isValidSync(body, { strict: true })) return body;
  const { code, message, details } = body.error;
  const description = `ArcGIS error ${code}: ${message ?? ''} ${details?.join(' ') ?? ''}`.trim();
  throw new UpstreamError(url, description, { statusCode: code, text: description });
}

/** An exhausted quota is also reported with code 400. */
function isQuotaError(error: unknown): boolean {
  return (
    error instanceof UpstreamError &&
    (error.statusCode === 429 || /too many requests/i.test(error.getResponseText()))
  );
}

/** Requests and validates a layer resource, and waits while the request quota is exhausted. */
async function requestResource<Reply>(
  connection: FeatureServiceConnection,
  url: string,
  schema: Schema<Reply>,
): Promise<Reply> {
  const { signal, quotaDelayMs = QUOTA_DELAY_MS } = connection;
  for (let waitCount = 0; ; waitCount++) {
    try {
      return schema.validateSync(await fetchReply(connection, url), { strict: true });
    } catch (error) {
      if (error instanceof ValidationError) {
        throw new UpstreamError(url, `the reply is not in the ArcGIS format (${error.message})`);
      }
      if (!isQuotaError(error) || waitCount === MAX_QUOTA_WAIT_COUNT) throw error;
      await delay(quotaDelayMs, undefined, { signal });
    }
  }
}

async function getLayerMetadata(connection: FeatureServiceConnection, layerUrl: string) {
  const layer = await requestResource(connection, `${layerUrl}?f=json`, layerSchema);
  const editedAtMs = layer.editingInfo?.dataLastEditDate ?? layer.editingInfo?.lastEditDate ?? null;
  return { ...layer, editedAtMs };
}

async function* readPages(
  connection: FeatureServiceConnection,
  queryUrl: string,
  initialPageSize: number,
  expectedCount: number,
): AsyncIterable<RecordBatch> {
  let pageSize = initialPageSize;
  let offset = 0;
  let emptyPageCount = 0;
  let hasNextPage = true;

  // A short or empty page can have a successor, so only the transfer flag marks the end.
  while (hasNextPage && offset < expectedCount && emptyPageCount < MAX_EMPTY_PAGE_COUNT) {
    const url = `${queryUrl}&resultOffset=${offset}&resultRecordCount=${pageSize}`;
    const page = await requestResource(connection, url, pageSchema).catch((error: unknown) => {
      const isPageFailure = error instanceof UpstreamError && !isQuotaError(error);
      if (!isPageFailure || pageSize <= MIN_PAGE_SIZE) throw error;
      return null;
    });
    if (page === null) {
      // A page with many vertices ends in a gateway timeout or a truncated body.
      pageSize = Math.ceil(pageSize / 2);
      continue;
    }
    const records = page.features.map((feature, index) =>
      createFeatureRecord(feature, offset + index + 1),
    );
    offset += records.length;
    emptyPageCount = records.length === 0 ? emptyPageCount + 1 : 0;
    hasNextPage = page.properties?.exceededTransferLimit ?? page.exceededTransferLimit ?? false;
    yield { records };
  }
  if (offset !== expectedCount) {
    throw new Error(`The service announced ${expectedCount} records and returned ${offset}`);
  }
}

/** Reads the metadata of an ArcGIS layer. Its pages are requested only as `batches` is consumed. */
export async function openFeatureService(
  connection: FeatureServiceConnection,
  { name, maxPageSize = Infinity, queryParameters }: FeatureService,
): Promise<DatasetSource> {
  const layerUrl = `${connection.servicesUrl}/${name}/FeatureServer/0`;
  const retrievedAt = new Date();
  const { editedAtMs, maxRecordCount, objectIdField } = await getLayerMetadata(
    connection,
    layerUrl,
  );

  async function* readBatches(): AsyncIterable<RecordBatch> {
    const countUrl = `${layerUrl}/query?where=1%3D1&returnCountOnly=true&f=json`;
    const { count } = await requestResource(connection, countUrl, countSchema);
    const query = new URLSearchParams({
      where: '1=1',
      outFields: '*',
      orderByFields: objectIdField,
      outSR: '4326',
      geometryPrecision: '6',
      f: 'geojson',
      ...queryParameters,
    });
    const pageSize = Math.min(maxRecordCount, maxPageSize);
    yield* readPages(connection, `${layerUrl}/query?${query.toString()}`, pageSize, count);

    if ((await getLayerMetadata(connection, layerUrl)).editedAtMs !== editedAtMs) {
      throw new Error('The layer was edited during the download');
    }
  }

  const editedAt = editedAtMs === null ? null : new Date(editedAtMs);
  return { batches: readBatches(), coverage: null, retrievedAt, editedAt };
}
