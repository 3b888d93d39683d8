import { Model, tableSchema } from '@nozbe/watermelondb';
import { field } from '@nozbe/watermelondb/decorators';

/** Makes the documents of one 1° cell visible. It is written after all of them. */
export class AirspaceCellModel extends Model {
  static override table = 'airspace_cells';

  @field('cell_id') cellId!: string;
  @field('catalog_key') catalogKey!: string;
  @field('package_md5') packageMd5!: string | null;
  @field('cycle_id') cycleId!: string;
  @field('size_bytes') sizeBytes!: number;
  @field('last_used_at') lastUsedAtEpochMs!: number;
}

/**
 * A catalog, or one file of a package: a few hundred features, because a record for each feature
 * would take seconds to store. Documents are read and written as raw records only.
 */
export class AirspaceDocumentModel extends Model {
  static override table = 'airspace_documents';
}

/** Holds the national TFR document, in the form of the other documents. */
export class TfrDocumentModel extends Model {
  static override table = 'tfr_documents';
}

/** Exempts a cell from eviction. */
export class AirspaceHoldModel extends Model {
  static override table = 'airspace_holds';

  @field('cell_id') cellId!: string;
}

function createDocumentTable(name: string) {
  return tableSchema({
    name,
    columns: [
      { name: 'owner_key', type: 'string', isIndexed: true },
      { name: 'name', type: 'string' },
      { name: 'chunk_index', type: 'number' },
      { name: 'chunk', type: 'string' },
    ],
  });
}

export const airspaceTables = [
  tableSchema({
    name: AirspaceCellModel.table,
    columns: [
      { name: 'cell_id', type: 'string', isIndexed: true },
      { name: 'catalog_key', type: 'string' },
      { name: 'package_md5', type: 'string', isOptional: true },
      { name: 'cycle_id', type: 'string' },
      { name: 'size_bytes', type: 'number' },
      { name: 'last_used_at', type: 'number' },
    ],
  }),
  tableSchema({ name: AirspaceHoldModel.table, columns: [{ name: 'cell_id', type: 'string' }] }),
  createDocumentTable(AirspaceDocumentModel.table),
  createDocumentTable(TfrDocumentModel.table),
];

export const airspaceModelClasses = [
  AirspaceCellModel,
  AirspaceDocumentModel,
  AirspaceHoldModel,
  TfrDocumentModel,
];
