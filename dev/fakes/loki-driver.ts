import type { DatabaseAdapter } from '@nozbe/watermelondb';
import LokiJSAdapter from '@nozbe/watermelondb/adapters/lokijs';

import type { DatabaseDriver } from '../../src/services/database';

/** Keeps the database in memory across opens, and in IndexedDB too when `isPersistent`. */
export function createLokiDriver({ isPersistent }: { isPersistent: boolean }): DatabaseDriver {
  let adapter: DatabaseAdapter | undefined;
  return {
    openAdapter(definition) {
      adapter ??= new LokiJSAdapter({
        ...definition,
        dbName: 'drone-airspace',
        useWebWorker: false,
        useIncrementalIndexedDB: true,
        extraLokiOptions: { autosave: isPersistent },
      });
      return Promise.resolve(adapter);
    },
  };
}
