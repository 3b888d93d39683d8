import { appSchema, tableSchema } from '@nozbe/watermelondb';
import { schemaMigrations } from '@nozbe/watermelondb/Schema/migrations';

import { AirspaceCellModel, AirspaceChunkModel } from './airspace/airspace-models';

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
        { name: 'cell_id', type: 'string' },
        { name: 'manifest_json', type: 'string' },
        { name: 'holder_ids_json', type: 'string' },
        { name: 'chunk_count', type: 'number' },
        { name: 'size_bytes', type: 'number' },
        { name: 'last_used_at', type: 'number' },
      ],
    }),
    tableSchema({
      name: 'airspace_chunks',
      columns: [
        { name: 'package_key', type: 'string', isIndexed: true },
        { name: 'layer', type: 'string' },
        { name: 'features_json', type: 'string' },
      ],
    }),
  ],
});

export const migrations = schemaMigrations({ migrations: [] });

export const modelClasses = [AirspaceCellModel, AirspaceChunkModel];
