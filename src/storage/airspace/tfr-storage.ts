import { tfrDocumentSchema, type TfrDocument } from '@drone-airspace/contract';

import type { AppDatabase } from '../app-database';

const TFR_DOCUMENT_KEY = 'tfr-document-v1';

/** Resolves to null when no valid document is stored. */
export async function readTfrDocument({ read }: AppDatabase): Promise<TfrDocument | null> {
  const value = await read((database) => database.localStorage.get<unknown>(TFR_DOCUMENT_KEY));
  return value !== undefined && tfrDocumentSchema.isValidSync(value, { strict: true })
    ? value
    : null;
}

export function writeTfrDocument({ write }: AppDatabase, document: TfrDocument): Promise<void> {
  return write((database) => database.localStorage.set(TFR_DOCUMENT_KEY, document));
}
