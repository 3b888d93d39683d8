import { Q } from '@nozbe/watermelondb';
import type { BatchOperation } from '@nozbe/watermelondb/adapters/type';
import { sanitizedRaw } from '@nozbe/watermelondb/RawRecord';

import type { AppDatabase } from '../app-database';
import { getRows } from '../history/json-rows';

/** At most 750 kB as UTF-8. Android cannot read a row that exceeds its 2 MB cursor window. */
const CHUNK_LENGTH = 250_000;
const MAX_CODE_UNIT = 0xffff;

interface DocumentAddress {
  /** Groups the documents that are deleted together, such as the files of one package. */
  ownerKey: string;
  name: string;
}

/** Keeps each surrogate pair in one chunk, because SQLite's UTF-8 cannot represent half of one. */
function splitText(text: string): string[] {
  const chunks: string[] = [];
  let startIndex = 0;
  while (startIndex < text.length) {
    let endIndex = startIndex + CHUNK_LENGTH;
    if ((text.codePointAt(endIndex - 1) ?? 0) > MAX_CODE_UNIT) endIndex -= 1;
    chunks.push(text.slice(startIndex, endIndex));
    startIndex = endIndex;
  }
  return chunks;
}

function createAddressClause({ ownerKey, name }: DocumentAddress): Q.Clause {
  return Q.and(Q.where('owner_key', ownerKey), Q.where('name', name));
}

/**
 * Stores texts of any size. Uses raw records, because WatermelonDB keeps every model that it creates
 * or reads in memory.
 */
export function createDocumentRepository({ read, write }: AppDatabase, table: string) {
  const createDeletion = (rowId: string): BatchOperation => ['destroyPermanently', table, rowId];

  return {
    getDocument: (address: DocumentAddress): Promise<string | null> =>
      read(async (database) => {
        const clauses = [createAddressClause(address), Q.sortBy('chunk_index')];
        const rows = await getRows<{ chunk: string }>(database, table, clauses);
        return rows.length === 0 ? null : rows.map(({ chunk }) => chunk).join('');
      }),

    /** Replaces the previous text in one transaction. */
    saveDocument: (address: DocumentAddress, text: string): Promise<void> =>
      write(async (database) => {
        const collection = database.get(table);
        const previousRowIds = await collection.query(createAddressClause(address)).fetchIds();
        const creations = splitText(text).map((chunk, index): BatchOperation => {
          const row = {
            owner_key: address.ownerKey,
            name: address.name,
            chunk_index: index,
            chunk,
          };
          return ['create', table, sanitizedRaw(row, collection.schema)];
        });
        await database.adapter.batch([...previousRowIds.map(createDeletion), ...creations]);
      }),

    async deleteDocumentsExcept(retainedOwnerKeys: string[]): Promise<void> {
      const rowIds = await read((database) =>
        database
          .get(table)
          .query(Q.where('owner_key', Q.notIn(retainedOwnerKeys)))
          .fetchIds(),
      );
      if (rowIds.length === 0) return;
      await write((database) => database.adapter.batch(rowIds.map(createDeletion)));
    },
  };
}
