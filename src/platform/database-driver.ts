import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';

import type { DatabaseDriver } from '../services/database';

/** `dbName` is a name in the app's documents directory, an absolute path or `:memory:`. */
export function createSqliteDriver(dbName: string): DatabaseDriver {
  return {
    async openAdapter(definition) {
      // Android autolinks only the asynchronous module, which also keeps SQL off the JS thread.
      const adapter = new SQLiteAdapter({ ...definition, dbName, jsi: false });
      await adapter.initializingPromise;
      return adapter;
    },
  };
}
