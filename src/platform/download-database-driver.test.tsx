import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import { Directory, Paths } from 'expo-file-system';

import { describeOnPlatform } from '../../test/support/platform';
import { createDownloadDatabaseDriver } from './download-database-driver';

const mockBackupExclusion = { excludeFromBackup: jest.fn() };

jest.mock('expo', () => ({ requireNativeModule: () => mockBackupExclusion }));
jest.mock('@nozbe/watermelondb/adapters/sqlite', () => jest.fn());

beforeEach(() => createDownloadDatabaseDriver().openAdapter({}));

it('creates the download directory', () => {
  expect(new Directory(Paths.document, 'downloads').exists).toBe(true);
});

it('opens the database by its plain path in the download directory', () => {
  expect(SQLiteAdapter.mock.lastCall[0].dbName).toBe('/mock/document/downloads/database');
});

describeOnPlatform('ios', () => {
  it('excludes the download directory from backups', () => {
    expect(mockBackupExclusion.excludeFromBackup).toHaveBeenLastCalledWith(
      new Directory(Paths.document, 'downloads').uri,
    );
  });
});
