import LokiJSAdapter from '@nozbe/watermelondb/adapters/lokijs';
import logger from '@nozbe/watermelondb/utils/common/logger';

import type { DatabaseDriver } from '../../src/services/database';

/** An adapter remembers which records it has sent, so a second `Database` needs its own. */
async function reopenAdapter(adapter: LokiJSAdapter): Promise<LokiJSAdapter> {
  await new Promise((resolve) => {
    const saveDatabase = (loki: { saveDatabase: (onSave: typeof resolve) => void }) =>
      loki.saveDatabase(resolve);
    adapter.unsafeExecute({ loki: saveDatabase }, () => undefined);
  });
  return adapter.testClone();
}

/** Keeps the database in memory across opens, and in IndexedDB too when `isPersistent`. */
export function createLokiDriver({ isPersistent }: { isPersistent: boolean }): DatabaseDriver {
  // The adapter logs each step of its setup.
  logger.silence();
  // A throttled save completes on a timer, which screen tests replace by a fake one.
  const lokiOptions = { autosave: isPersistent, throttledSaves: isPersistent };
  let adapter: LokiJSAdapter | undefined;
  return {
    async openAdapter(definition) {
      adapter = adapter
        ? await reopenAdapter(adapter)
        : new LokiJSAdapter({
            ...definition,
            dbName: 'drone-airspace',
            useWebWorker: false,
            useIncrementalIndexedDB: true,
            extraLokiOptions: lokiOptions,
          });
      return adapter;
    },
  };
}
