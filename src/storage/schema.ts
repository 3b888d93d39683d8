import { appSchema, tableSchema } from '@nozbe/watermelondb';
import { schemaMigrations } from '@nozbe/watermelondb/Schema/migrations';

import {
  AirspaceCellModel,
  AirspaceDocumentModel,
  AirspaceHoldModel,
} from './airspace/airspace-models';
import { historyModelClasses, historyTables } from './history/history-tables';
import { offlineModelClasses, offlineTables } from './offline/offline-tables';

/**
 * A change to a released schema increments `version` and adds a step to `migrations`. Without that
 * step, WatermelonDB erases the database.
 */
export const schema = appSchema({
  version: 1,
  tables: [
    tableSchema({
      name: 'airspace_cells',
      columns: [
        { name: 'cell_id', type: 'string', isIndexed: true },
        { name: 'catalog_key', type: 'string' },
        { name: 'package_md5', type: 'string', isOptional: true },
        { name: 'cycle_id', type: 'string' },
        { name: 'size_bytes', type: 'number' },
        { name: 'last_used_at', type: 'number' },
      ],
    }),
    tableSchema({
      name: 'airspace_documents',
      columns: [
        { name: 'owner_key', type: 'string', isIndexed: true },
        { name: 'name', type: 'string' },
        { name: 'json', type: 'string' },
      ],
    }),
    tableSchema({
      name: 'airspace_holds',
      columns: [
        { name: 'holder_id', type: 'string', isIndexed: true },
        { name: 'cell_id', type: 'string' },
      ],
    }),
    ...historyTables,
    ...offlineTables,
  ],
});

export const migrations = schemaMigrations({ migrations: [] });

export const modelClasses = [
  AirspaceCellModel,
  AirspaceDocumentModel,
  AirspaceHoldModel,
  ...historyModelClasses,
  ...offlineModelClasses,
];
