/** Raw records, because WatermelonDB keeps every model that it creates or reads in memory. */
import { Q, type Database } from '@nozbe/watermelondb';
import type { BatchOperation } from '@nozbe/watermelondb/adapters/type';
import { sanitizedRaw } from '@nozbe/watermelondb/RawRecord';

import { listSearchTerms } from '../../core/history/search-text';
import { parseJson, serializeValue } from './versioned-json';

export interface PageQuery {
  searchText: string;
  offset: number;
  limit: number;
}

export interface Page<Item> {
  items: Item[];
  hasMore: boolean;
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

/** Selects the newest rows that contain every term. Unlike `Q.like`, `Q.includes` has no wildcards. */
export function createPageClauses(
  timeColumn: string,
  { searchText, offset, limit }: PageQuery,
): Q.Clause[] {
  return [
    ...listSearchTerms(searchText).map((term) => Q.where('search_text', Q.includes(term))),
    Q.sortBy(timeColumn, Q.desc),
    Q.sortBy('id'),
    Q.skip(offset),
    Q.take(limit),
  ];
}
