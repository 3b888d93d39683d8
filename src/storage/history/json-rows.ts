/** Raw records, because WatermelonDB keeps every model that it creates or reads in memory. */
import { Q, type Database } from '@nozbe/watermelondb';
import type { BatchOperation } from '@nozbe/watermelondb/adapters/type';
import { sanitizedRaw } from '@nozbe/watermelondb/RawRecord';

import { listSearchTerms } from '../../core/history/search-text';
import { parseJson, serializeValue } from './versioned-json';

/** The sort key of a page's last row. */
export interface PageCursor {
  epochMs: number;
  id: string;
}

export interface PageQuery {
  searchText: string;
  limit: number;
  /** Null selects the first page. */
  cursor: PageCursor | null;
}

export interface Page<Item> {
  items: Item[];
  /** Null on the last page. */
  nextCursor: PageCursor | null;
}

interface PagedTable<TimeColumn, Item> {
  table: string;
  timeColumn: TimeColumn;
  parseValue: (value: unknown) => Item;
}

export function createOperation(
  database: Database,
  [type, table]: ['create' | 'update', string],
  columns: Record<string, string | number | null>,
  value: unknown,
): BatchOperation {
  const json = serializeValue(value);
  return [type, table, sanitizedRaw({ ...columns, json }, database.get(table).schema)];
}

export async function getRows<Row = { json: string }>(
  database: Database,
  table: string,
  clauses: Q.Clause[],
): Promise<Row[]> {
  return (await database.get(table).query(clauses).unsafeFetchRaw()) as Row[];
}

/** Omits a row that is damaged or has a later format. */
export function parseRows<Value>(
  rows: readonly { json: string }[],
  parseValue: (value: unknown) => Value,
): Value[] {
  return rows.map(({ json }) => parseJson(json, parseValue)).filter((value) => value !== null);
}

function createCursorClauses(timeColumn: string, { epochMs, id }: PageCursor): Q.Clause[] {
  return [
    // SQLite seeks in the column's index only for a condition outside the `or`.
    Q.where(timeColumn, Q.lte(epochMs)),
    Q.or(Q.where(timeColumn, Q.lt(epochMs)), Q.where('id', Q.gt(id))),
  ];
}

/** Selects the newest rows that contain every term. Unlike `Q.like`, `Q.includes` has no wildcards. */
export async function getPage<TimeColumn extends string, Item>(
  database: Database,
  { table, timeColumn, parseValue }: PagedTable<TimeColumn, Item>,
  { searchText, limit, cursor }: PageQuery,
): Promise<Page<Item>> {
  type Row = { id: string; json: string } & Record<TimeColumn, number>;
  const rows = await getRows<Row>(database, table, [
    ...listSearchTerms(searchText).map((term) => Q.where('search_text', Q.includes(term))),
    ...(cursor ? createCursorClauses(timeColumn, cursor) : []),
    Q.sortBy(timeColumn, Q.desc),
    Q.sortBy('id'),
    Q.take(limit),
  ]);
  const lastRow = rows[limit - 1];
  return {
    items: parseRows(rows, parseValue),
    nextCursor: lastRow ? { epochMs: lastRow[timeColumn], id: lastRow.id } : null,
  };
}
