import type { DatabaseDriver } from '../services/database';
import { getDataUri, prepareDataDirectory } from './data-directory';
import { createSqliteDriver } from './database-driver';
import { convertUriToPath } from './file-uri';

export function createPhoneDatabaseDriver(): DatabaseDriver {
  return {
    async openAdapter(definition) {
      await prepareDataDirectory();
      const databasePath = convertUriToPath(getDataUri('database'));
      return createSqliteDriver(databasePath).openAdapter(definition);
    },
  };
}
