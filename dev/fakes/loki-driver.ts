import type { DatabaseAdapter } from '@nozbe/watermelondb';
import LokiJSAdapter from '@nozbe/watermelondb/adapters/lokijs';
import logger from '@nozbe/watermelondb/utils/common/logger';

import type { DatabaseDriver } from '../../src/services/database';

/** Keeps the database in memory across opens, and in IndexedDB too when `isPersistent`. */
export function createLokiDriver({ isPersistent }: { isPersistent: boolean }): DatabaseDriver {
  // The adapter logs each step of its setup.
  logger.silence();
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
