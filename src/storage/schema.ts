import { appSchema } from '@nozbe/watermelondb';
import { schemaMigrations } from '@nozbe/watermelondb/Schema/migrations';

import { airspaceModelClasses, airspaceTables } from './airspace/airspace-tables';
import { historyModelClasses, historyTables } from './history/history-tables';
import { offlineModelClasses, offlineTables } from './offline/offline-tables';

/**
 * A change to a released schema increments `version` and adds a step to `migrations`. Without that
 * step, WatermelonDB erases the database.
 */
export const schema = appSchema({
  version: 1,
  tables: [...airspaceTables, ...historyTables, ...offlineTables],
});

export const migrations = schemaMigrations({ migrations: [] });

export const modelClasses = [
  ...airspaceModelClasses,
  ...historyModelClasses,
  ...offlineModelClasses,
];
