import type { Catalog, DatasetName } from '@drone-airspace/contract';
import type { JSONColumnType } from 'kysely';

import type { TfrListing } from '../tfr/tfr-list';
import type { TfrDetails } from '../tfr/tfr-notice';

/** Imported records, with one row for each cell that a record intersects. Only imports read it. */
interface FeatureTable {
  dataset: DatasetName;
  cell_id: string;
  id: string;
  properties: JSONColumnType<object>;
  geometry: string;
}

interface AirspacePackageTable {
  md5: string;
  cell_id: string;
  archive: Buffer;
  unpacked_size_bytes: number;
  /** Null while the catalog lists the package. */
  superseded_at: Date | null;
}

/** Has one row, the catalog in service, or none before the first import. */
interface CatalogTable {
  version: number;
  published_at: Date;
  document: JSONColumnType<Catalog>;
}

/** The notices of the last TFR list. All rows have the same `listed_at`. */
interface TfrNoticeTable {
  notam_id: string;
  listing: JSONColumnType<TfrListing>;
  listed_at: Date;
  details: JSONColumnType<TfrDetails | null, string | null>;
}

export interface Tables {
  feature: FeatureTable;
  airspace_package: AirspacePackageTable;
  catalog: CatalogTable;
  tfr_notice: TfrNoticeTable;
}
