import type { Catalog, DatasetName } from '@drone-airspace/contract';
import type { JSONColumnType } from 'kysely';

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
  document: JSONColumnType<Catalog>;
}

export interface Tables {
  feature: FeatureTable;
  airspace_package: AirspacePackageTable;
  catalog: CatalogTable;
}
