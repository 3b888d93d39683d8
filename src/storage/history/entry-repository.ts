import { Q, type Database } from '@nozbe/watermelondb';
import type { BatchOperation } from '@nozbe/watermelondb/adapters/type';
import { startOfDay } from 'date-fns/startOfDay';

import { chunkItems } from '../../core/history/chunk-items';
import type { HistoryEntry } from '../../core/history/history-entry';
import { getTargetId } from '../../core/history/recorded-identity';
import { buildSearchText } from '../../core/history/search-text';
import type { RecordedTrack, TrackPoint } from '../../core/history/track';
import type { AppDatabase } from '../app-database';
import { ENTRY_TABLE, SEGMENT_TABLE, SIGHTING_TABLE } from './history-tables';
import {
  createOperation,
  getPage,
  getRows,
  parseRows,
  type Page,
  type PageQuery,
} from './json-rows';
import { decodeSegment, encodeSegment } from './segment-codec';
import { parseEntry } from './stored-schemas';

const MAX_SEGMENT_POINT_COUNT = 4;
/** What a full row and its index entries add to the SQLite file. */
const ENTRY_SIZE_BYTES = 1600;
const SEGMENT_SIZE_BYTES = 750;
/** WatermelonDB drops and rebuilds every index of the database around a larger batch. */
const MAX_OPERATION_COUNT = 999;

export interface EntryChange {
  entry: HistoryEntry;
  isNew: boolean;
  addedPoints: readonly TrackPoint[];
}

export interface ListedEntry extends HistoryEntry {
  hasSighting: boolean;
}

export interface HistoryUsage {
  entryCount: number;
  /** Estimated from the row counts. */
  sizeBytes: number;
}

export type EntryRepository = ReturnType<typeof createEntryRepository>;

function estimateSizeBytes(entryCount: number, segmentCount: number): number {
  return entryCount * ENTRY_SIZE_BYTES + segmentCount * SEGMENT_SIZE_BYTES;
}

function createEntryOperation(
  database: Database,
  { entry, isNew }: EntryChange,
  retainedFromEpochMs: number,
): BatchOperation {
  const { id, identity, maxAlertLevel, airspaceVisits } = entry;
  const keywords = airspaceVisits.map(({ name }) => name);
  if (maxAlertLevel !== 'none') keywords.push(maxAlertLevel);
  const columns = {
    id,
    started_at: entry.startedAtEpochMs,
    retained_from: retainedFromEpochMs,
    target_id: getTargetId(identity),
    search_text: buildSearchText(identity, keywords),
  };
  return createOperation(database, [isNew ? 'create' : 'update', ENTRY_TABLE], columns, entry);
}

function createSegmentOperations(
  database: Database,
  { entry, addedPoints }: EntryChange,
): BatchOperation[] {
  return chunkItems(addedPoints, MAX_SEGMENT_POINT_COUNT).map((points) =>
    createOperation(
      database,
      ['create', SEGMENT_TABLE],
      { entry_id: entry.id },
      encodeSegment(points),
    ),
  );
}

async function getEntryIdsWithSighting(
  database: Database,
  entryIds: string[],
): Promise<Set<string>> {
  const clauses = [Q.where('entry_id', Q.oneOf(entryIds))];
  const rows = await getRows<{ entry_id: string }>(database, SIGHTING_TABLE, clauses);
  return new Set(rows.map((row) => row.entry_id));
}

async function countOtherDays(database: Database, entry: HistoryEntry): Promise<number> {
  const targetId = getTargetId(entry.identity);
  if (targetId === null) return 0;
  const clauses = [Q.where('target_id', targetId)];
  const rows = await getRows<{ started_at: number }>(database, ENTRY_TABLE, clauses);
  const days = new Set(rows.map((row) => startOfDay(row.started_at).getTime()));
  days.delete(startOfDay(entry.startedAtEpochMs).getTime());
  return days.size;
}

async function deleteRows(database: Database, table: string, rowIds: string[]): Promise<void> {
  for (const chunk of chunkItems(rowIds, MAX_OPERATION_COUNT)) {
    await database.adapter.batch(chunk.map((id) => ['destroyPermanently', table, id]));
  }
}

export function createEntryRepository({ read, write }: AppDatabase) {
  return {
    /** Atomically replaces each summary and appends its points. Earlier points are not rewritten. */
    saveChanges: (changes: readonly EntryChange[], retainedFromEpochMs: number): Promise<void> =>
      write((database) =>
        database.adapter.batch([
          ...changes.map((change) => createEntryOperation(database, change, retainedFromEpochMs)),
          ...changes.flatMap((change) => createSegmentOperations(database, change)),
        ]),
      ),

    getEntryPage: (query: PageQuery): Promise<Page<ListedEntry>> =>
      read(async (database) => {
        const { items: entries, nextCursor } = await getPage(
          database,
          { table: ENTRY_TABLE, timeColumn: 'started_at', parseValue: parseEntry },
          query,
        );
        const entryIds = entries.map(({ id }) => id);
        const idsWithSighting = await getEntryIdsWithSighting(database, entryIds);
        return {
          items: entries.map((entry) => ({ ...entry, hasSighting: idsWithSighting.has(entry.id) })),
          nextCursor,
        };
      }),

    getTrack: (entryId: string): Promise<RecordedTrack | null> =>
      read(async (database) => {
        const entryRows = await getRows(database, ENTRY_TABLE, [Q.where('id', entryId)]);
        const [entry] = parseRows(entryRows, parseEntry);
        if (!entry) return null;
        const segmentRows = await getRows(database, SEGMENT_TABLE, [Q.where('entry_id', entryId)]);
        const points = parseRows(segmentRows, decodeSegment)
          .flat()
          .sort((first, second) => first.elapsedMs - second.elapsedMs);
        return { entry, points, otherDayCount: await countOtherDays(database, entry) };
      }),

    getUsage: (): Promise<HistoryUsage> =>
      read(async (database) => {
        const entryCount = await database.get(ENTRY_TABLE).query().fetchCount();
        const segmentCount = await database.get(SEGMENT_TABLE).query().fetchCount();
        return { entryCount, sizeBytes: estimateSizeBytes(entryCount, segmentCount) };
      }),

    /** Lists the oldest entry first. */
    getEntryIds: (retainedBeforeEpochMs = Number.MAX_SAFE_INTEGER): Promise<string[]> =>
      read((database) =>
        database
          .get(ENTRY_TABLE)
          .query(Q.where('retained_from', Q.lt(retainedBeforeEpochMs)), Q.sortBy('retained_from'))
          .fetchIds(),
      ),

    /** Keeps each entry that a sighting refers to. */
    deleteEntries: (entryIds: string[]): Promise<{ deletedIds: string[]; sizeBytes: number }> =>
      write(async (database) => {
        const idsWithSighting = await getEntryIdsWithSighting(database, entryIds);
        const deletedIds = entryIds.filter((id) => !idsWithSighting.has(id));
        const segments = database
          .get(SEGMENT_TABLE)
          .query(Q.where('entry_id', Q.oneOf(deletedIds)));
        const segmentIds = await segments.fetchIds();
        // In this order, an interruption leaves no segment without its entry.
        await deleteRows(database, SEGMENT_TABLE, segmentIds);
        await deleteRows(database, ENTRY_TABLE, deletedIds);
        return { deletedIds, sizeBytes: estimateSizeBytes(deletedIds.length, segmentIds.length) };
      }),
  };
}
