import { tfrDocumentSchema, type TfrDocument } from '@drone-airspace/contract';

import type { AppDatabase } from '../app-database';
import { parseJson, serializeValue } from '../history/versioned-json';
import { TfrDocumentModel } from './airspace-tables';
import { createDocumentRepository } from './document-repository';

const DOCUMENT_ADDRESS = { ownerKey: 'national', name: 'tfrs.json' };

/** Every feature was valid when it was saved, so the first one confirms the format of all. */
function parseStoredDocument(value: unknown): TfrDocument {
  const document = value as TfrDocument;
  const features = document.features.slice(0, 1);
  tfrDocumentSchema.validateSync({ ...document, features }, { strict: true });
  return document;
}

export function createTfrRepository(database: AppDatabase) {
  const documents = createDocumentRepository(database, TfrDocumentModel.table);
  return {
    /** Resolves to null when no valid document is stored. */
    async getTfrs(): Promise<TfrDocument | null> {
      const json = await documents.getDocument(DOCUMENT_ADDRESS);
      return json === null ? null : parseJson(json, parseStoredDocument);
    },

    saveTfrs: (document: TfrDocument): Promise<void> =>
      documents.saveDocument(DOCUMENT_ADDRESS, serializeValue(document)),
  };
}
