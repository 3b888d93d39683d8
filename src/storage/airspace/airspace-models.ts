import { Model } from '@nozbe/watermelondb';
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

/** Exempts a cell from eviction. */
export class AirspaceHoldModel extends Model {
  static override table = 'airspace_holds';

  @field('holder_id') holderId!: string;
  @field('cell_id') cellId!: string;
}
