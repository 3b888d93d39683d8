import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import { Directory, Paths } from 'expo-file-system';

import { describeOnPlatform } from '../../test/support/platform';
import { createPhoneDatabaseDriver } from './phone-database-driver';

const mockBackupExclusion = { excludeFromBackup: jest.fn() };

jest.mock('expo', () => ({ requireNativeModule: () => mockBackupExclusion }));
jest.mock('@nozbe/watermelondb/adapters/sqlite', () => jest.fn());

beforeEach(() => createPhoneDatabaseDriver().openAdapter({}));

it('creates the data directory', () => {
  expect(new Directory(Paths.document, 'data').exists).toBe(true);
});

it('opens the database by its plain path in the data directory', () => {
  expect(SQLiteAdapter.mock.lastCall[0].dbName).toBe('/mock/document/data/database');
});

describeOnPlatform('ios', () => {
  it('excludes the data directory from backups', () => {
    expect(mockBackupExclusion.excludeFromBackup).toHaveBeenLastCalledWith(
      new Directory(Paths.document, 'data').uri,
    );
  });
});
