import { Model, tableSchema } from '@nozbe/watermelondb';
import { field } from '@nozbe/watermelondb/decorators';

/** Rows are read and written as raw records, whose `json` holds the whole area. */
export class OfflineAreaModel extends Model {
  static override table = 'offline_areas';
}

export class TilePackageModel extends Model {
  static override table = 'tile_packages';

  @field('package_id') packageId!: string;
  @field('zoom') zoom!: number;
  @field('grid_column') column!: number;
  @field('grid_row') row!: number;
  @field('size_bytes') sizeBytes!: number;
  @field('is_complete') isComplete!: boolean;
}

export const offlineTables = [
  tableSchema({
    name: OfflineAreaModel.table,
    columns: [
      { name: 'created_at', type: 'number' },
      { name: 'json', type: 'string' },
    ],
  }),
  tableSchema({
    name: TilePackageModel.table,
    columns: [
      { name: 'package_id', type: 'string', isIndexed: true },
      { name: 'zoom', type: 'number' },
      { name: 'grid_column', type: 'number' },
      { name: 'grid_row', type: 'number' },
      { name: 'size_bytes', type: 'number' },
      { name: 'is_complete', type: 'boolean' },
    ],
  }),
];

export const offlineModelClasses = [OfflineAreaModel, TilePackageModel];
