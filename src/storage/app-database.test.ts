import logger from '@nozbe/watermelondb/utils/common/logger';

import { createSqliteDriver } from '../platform/database-driver';
import { StorageFullError } from '../services/files';
import { createAppDatabase } from './app-database';

function createDatabase() {
  const openAdapter = jest.fn(createSqliteDriver(':memory:').openAdapter);
  const showToast = jest.fn();
  const appDatabase = createAppDatabase({ database: { openAdapter }, dialogs: { showToast } });
  return { appDatabase, openAdapter, showToast };
}

const writeValue = (value) => (database) => database.localStorage.set('key', value);
const readValue = (database) => database.localStorage.get('key');
const failWith = (message) => () => Promise.reject(new Error(message));

beforeAll(() => logger.silence());
afterEach(() => jest.useRealTimers());

describe('createAppDatabase', () => {
  it('does not open the database before its first use', () => {
    expect(createDatabase().openAdapter).not.toHaveBeenCalled();
  });

  it('completes concurrent writes in order while timers are paused', async () => {
    jest.useFakeTimers();
    const { appDatabase } = createDatabase();

    await Promise.all([1, 2, 3].map((value) => appDatabase.write(writeValue(value))));

    expect(await appDatabase.read(readValue)).toBe(3);
  });

  it('shows one toast for consecutive failed writes', async () => {
    const { appDatabase, showToast } = createDatabase();

    await Promise.allSettled([1, 2].map(() => appDatabase.write(failWith('disk I/O error'))));

    expect(showToast.mock.calls).toEqual([['Could not save to this device.', 'error']]);
  });

  it('rejects with StorageFullError when SQLite reports a full disk', async () => {
    const write = createDatabase().appDatabase.write(failWith('database or disk is full'));

    await expect(write).rejects.toThrow(StorageFullError);
  });

  it('opens the database again after a failure to open it', async () => {
    const { appDatabase, openAdapter } = createDatabase();
    openAdapter.mockRejectedValueOnce(new Error('database is locked'));
    await expect(appDatabase.write(writeValue(1))).rejects.toThrow('database is locked');

    await appDatabase.write(writeValue(2));

    expect(await appDatabase.read(readValue)).toBe(2);
  });
});
