import { Database } from '@nozbe/watermelondb';
import pLimit from 'p-limit';

import { StorageFullError } from '../services/files';
import type { Services } from '../services/services';
import { migrations, modelClasses, schema } from './schema';

type DatabaseWork<Result> = (database: Database) => Promise<Result>;

/**
 * Both methods reject on failure, with `StorageFullError` on a full disk. Of consecutive failures,
 * the first also shows a toast.
 */
export interface AppDatabase {
  read: <Result>(work: DatabaseWork<Result>) => Promise<Result>;
  /**
   * Runs `work` as a writer after all earlier writes, so `work` must not call `write`. Only the
   * changes of one `database.batch` call are atomic.
   */
  write: <Result>(work: DatabaseWork<Result>) => Promise<Result>;
}

const SQLITE_FULL_PATTERN = /SQLITE_FULL|disk is full/;

/** Returns at once. The first read or write opens the database, and the next retries a failure. */
export function createAppDatabase(services: Pick<Services, 'database' | 'dialogs'>): AppDatabase {
  // WatermelonDB's own queue advances with setTimeout, which Android pauses in the background.
  const enqueueWrite = pLimit(1);
  let databasePromise: Promise<Database> | null = null;

  function getDatabase(): Promise<Database> {
    databasePromise ??= services.database.openAdapter({ schema, migrations }).then(
      (adapter) => new Database({ adapter, modelClasses }),
      (error: unknown) => {
        databasePromise = null;
        throw error;
      },
    );
    return databasePromise;
  }

  function createRunner(failureMessage: string) {
    let hasFailed = false;
    return async function runWork<Result>(work: DatabaseWork<Result>): Promise<Result> {
      try {
        const result = await work(await getDatabase());
        hasFailed = false;
        return result;
      } catch (cause) {
        const isFull = SQLITE_FULL_PATTERN.test(String(cause));
        const message = isFull ? 'Storage is full. Free up space to save.' : failureMessage;
        if (!hasFailed) services.dialogs.showToast(message, 'error');
        hasFailed = true;
        throw isFull ? new StorageFullError('SQLite returned SQLITE_FULL', { cause }) : cause;
      }
    };
  }

  const runWrite = createRunner('Could not save to this device.');
  return {
    read: createRunner('Could not read your saved data.'),
    write: (work) =>
      enqueueWrite(() => runWrite((database) => database.write(() => work(database)))),
  };
}
