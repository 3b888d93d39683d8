import type { DatabaseDriver } from '../services/database';
import { createSqliteDriver } from './database-driver';
import { getDownloadUri, prepareDownloadDirectory } from './download-directory';
import { convertUriToPath } from './file-uri';

/** Stores the database beside the files that it lists, so that a restored phone has neither. */
export function createDownloadDatabaseDriver(): DatabaseDriver {
  return {
    async openAdapter(definition) {
      await prepareDownloadDirectory();
      const databasePath = convertUriToPath(getDownloadUri('database'));
      return createSqliteDriver(databasePath).openAdapter(definition);
    },
  };
}
