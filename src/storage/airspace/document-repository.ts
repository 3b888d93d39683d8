import { Q, type Database } from '@nozbe/watermelondb';
import { sanitizedRaw } from '@nozbe/watermelondb/RawRecord';

import type { AppDatabase } from '../app-database';
import { AirspaceDocumentModel } from './airspace-models';

const { table } = AirspaceDocumentModel;

export interface DocumentAddress {
  /** A catalog key or a package's MD5. */
  ownerKey: string;
  name: string;
}

export type DocumentRepository = ReturnType<typeof createDocumentRepository>;

function getCollection(database: Database) {
  return database.get<AirspaceDocumentModel>(table);
}

/** Uses raw records, because WatermelonDB keeps every model that it creates or reads in memory. */
export function createDocumentRepository({ read, write }: AppDatabase) {
  return {
    getDocument: ({ ownerKey, name }: DocumentAddress): Promise<string | null> =>
      read(async (database) => {
        const records = (await getCollection(database)
          .query(Q.where('owner_key', ownerKey), Q.where('name', name))
          .unsafeFetchRaw()) as { json: string }[];
        return records.at(-1)?.json ?? null;
      }),

    addDocument: ({ ownerKey, name }: DocumentAddress, json: string): Promise<void> =>
      write((database) => {
        const { schema } = getCollection(database);
        const record = sanitizedRaw({ owner_key: ownerKey, name, json }, schema);
        return database.adapter.batch([['create', table, record]]);
      }),

    async deleteDocumentsExcept(retainedOwnerKeys: string[]): Promise<void> {
      const recordIds = await read((database) =>
        getCollection(database)
          .query(Q.where('owner_key', Q.notIn(retainedOwnerKeys)))
          .fetchIds(),
      );
      if (recordIds.length === 0) return;
      await write((database) =>
        database.adapter.batch(recordIds.map((id) => ['destroyPermanently', table, id])),
      );
    },
  };
}
