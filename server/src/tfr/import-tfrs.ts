import type { Database } from '../database/database';
import { getErrorMessage } from '../error-message';
import type { ServerContext } from '../server-context';
import { createUpstreamClient } from '../upstream/upstream-client';
import { buildTfrGeometry } from './tfr-geometry';
import { parseTfrList, type TfrListing } from './tfr-list';
import type { TfrDetails, TfrNotice } from './tfr-notice';
import { createHttpTfrSource, openLocalTfrSource, type TfrSource } from './tfr-source';
import { readTfrSet, replaceTfrSet } from './tfr-store';
import { parseXnotam } from './xnotam';

interface TfrImportResult {
  noticeCount: number;
  /** One for each notice whose details were rejected or need checking. */
  warnings: string[];
}

interface TfrImport {
  database: Database;
  source: TfrSource;
  /** Stored details of an unchanged notice are reused up to this age. */
  maxDetailAgeMs: number;
  signal?: AbortSignal;
}

/** The FAA can change a notice's details without changing its revision in the list. */
const MAX_LIVE_DETAIL_AGE_MS = 60 * 60_000;
const MAX_REPLY_BYTES = 8 * 1024 * 1024;
const REQUEST_TIMEOUT_MS = 15_000;
/** Requests still open by then fail, so that the job has time to publish the other notices. */
const DOWNLOAD_TIMEOUT_MS = 150_000;

async function fetchDetails({ database, source }: TfrImport, { notamId, revision }: TfrListing) {
  const { properties, areas, unknownOperators } = parseXnotam(await source.readDetails(notamId));
  if (properties.notamId !== notamId) {
    throw new Error(`The details belong to notice ${properties.notamId}`);
  }
  const details: TfrDetails = { revision, fetchedAtEpochMs: Date.now(), properties, areas: [] };
  for (const area of areas) {
    const geometry = area.shape === null ? null : await buildTfrGeometry(database, area.shape);
    details.areas.push({ properties: area.properties, geometry });
  }
  return { details, unknownOperators };
}

/** A notice whose details fail keeps its stored ones, and stays listed even without any. */
async function resolveNotice(
  tfrImport: TfrImport,
  listing: TfrListing,
  storedDetails: TfrDetails | null,
): Promise<TfrNotice & { warning?: string }> {
  const isReusable =
    storedDetails?.revision === listing.revision &&
    Date.now() - storedDetails.fetchedAtEpochMs < tfrImport.maxDetailAgeMs;
  if (isReusable) return { listing, details: storedDetails };

  try {
    const { details, unknownOperators } = await fetchDetails(tfrImport, listing);
    if (unknownOperators.length === 0) return { listing, details };
    const warning = `The merged outline replaces shape operators ${unknownOperators.join(', ')}`;
    return { listing, details, warning };
  } catch (error) {
    return { listing, details: storedDetails, warning: getErrorMessage(error) };
  }
}

/** Replaces the published TFRs. When the list fails, it rejects and changes nothing. */
async function importTfrs(tfrImport: TfrImport): Promise<TfrImportResult> {
  const { database, source, signal } = tfrImport;
  const { body, fetchedAt } = await source.readList();
  const listings = parseTfrList(body);
  const storedNotices = (await readTfrSet(database))?.notices ?? [];
  const storedDetailsById = new Map(
    storedNotices.map(({ listing, details }) => [listing.notamId, details]),
  );

  const notices = await Promise.all(
    listings.map((listing) =>
      resolveNotice(tfrImport, listing, storedDetailsById.get(listing.notamId) ?? null),
    ),
  );
  signal?.throwIfAborted();
  await replaceTfrSet(database, { fetchedAt, notices });

  return {
    noticeCount: notices.length,
    warnings: notices.flatMap(({ listing, warning }) =>
      warning === undefined ? [] : `${listing.notamId}: ${warning}`,
    ),
  };
}

export async function importLiveTfrs(
  { config, database }: ServerContext,
  signal?: AbortSignal,
): Promise<TfrImportResult> {
  const client = createUpstreamClient({
    userAgent: config.UPSTREAM_USER_AGENT,
    timeoutMs: REQUEST_TIMEOUT_MS,
    maxResponseBytes: MAX_REPLY_BYTES,
    maxRetryCount: 1,
  });
  const closeClient = () => void client.close();
  const downloadTimer = setTimeout(closeClient, DOWNLOAD_TIMEOUT_MS);
  signal?.addEventListener('abort', closeClient);
  try {
    const source = createHttpTfrSource(client, config.FAA_TFR_URL);
    return await importTfrs({ database, source, maxDetailAgeMs: MAX_LIVE_DETAIL_AGE_MS, signal });
  } finally {
    clearTimeout(downloadTimer);
    signal?.removeEventListener('abort', closeClient);
    await client.close();
  }
}

/** `inputPath` is a saved list, or its directory: see `openLocalTfrSource`. */
export async function importLocalTfrs(
  { database }: ServerContext,
  inputPath: string,
): Promise<TfrImportResult> {
  return importTfrs({ database, source: await openLocalTfrSource(inputPath), maxDetailAgeMs: 0 });
}
