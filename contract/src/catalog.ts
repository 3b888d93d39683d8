import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { MultiPolygon } from 'geojson';
import { array, mixed, number, object, string, type ObjectSchema } from 'yup';

import { airacCycleSchema, type AiracCycle } from './airac-cycle';
import type { CellFeatures } from './airspace-features';
import { boundingBoxSchema, CELL_ID_PATTERN, isInBoundingBox, type BoundingBox } from './cell-grid';
import { isGeometry } from './geometry';

export const CATALOG_PATH = '/v1/catalog';
export const MD5_PATTERN = /^[0-9a-f]{32}$/;

/** The path names the content, so it changes only when something in the cell changes. */
export function getAirspacePackagePath(cellId: string, md5: string): string {
  return `/v1/airspace/${cellId}/${md5}.zip`;
}

/** One per FAA source. `boundary-airspace` is the Washington SFRA and FRZ, and offshore Class E. */
export const DATASET_NAMES = [
  'class-airspace',
  'special-use',
  'boundary-airspace',
  'national-security',
  'part-time-national-security',
  'stadiums',
  'airports',
  'facility-map',
  'obstacles',
] as const;
export type DatasetName = (typeof DATASET_NAMES)[number];

export interface CatalogDataset {
  /** A `DatasetName`, or a name that a later server adds. */
  name: string;
  recordCount: number;
  /** The part of the territory in which the dataset is complete, or null for all of it. */
  coverage: BoundingBox | null;
  /** When the data was last known to equal its source, ISO 8601. */
  checkedAt: string;
  /** When the FAA last edited the source, if it says so. */
  sourceEditedAt: string | null;
}

export interface CatalogPackage {
  cellId: string;
  /** Checksum of the ZIP archive. Phones compute MD5 natively. */
  md5: string;
  sizeBytes: number;
  unpackedSizeBytes: number;
}

export interface Catalog {
  /** Increases with each publication. */
  version: number;
  publishedAt: string;
  /** The cycle of the least recently checked dataset. */
  cycle: AiracCycle;
  attribution: string;
  /** The United States and its territories. FAA data is incomplete anywhere else. */
  territory: MultiPolygon;
  /** Only the datasets that have been imported. */
  datasets: CatalogDataset[];
  /** Only the cells that contain a feature. `listMissingDatasets` says what absence means. */
  packages: CatalogPackage[];
}

/** The airspace that is bundled with the app, as one JSON file. */
export interface StarterSet {
  /** True for illustrative data, false for an export of FAA data. */
  isSample: boolean;
  /** Its coverage and packages are limited to the bundled cells. */
  catalog: Catalog;
  cells: Record<string, CellFeatures>;
}

/** A national catalog has thousands of packages, too many for a yup schema each on a phone. */
function isCatalogPackage(value: unknown): value is CatalogPackage {
  if (typeof value !== 'object' || value === null) return false;
  const entry: Partial<Record<keyof CatalogPackage, unknown>> = value;
  return (
    typeof entry.cellId === 'string' &&
    CELL_ID_PATTERN.test(entry.cellId) &&
    typeof entry.md5 === 'string' &&
    MD5_PATTERN.test(entry.md5) &&
    Number.isInteger(entry.sizeBytes) &&
    Number.isInteger(entry.unpackedSizeBytes)
  );
}

export const catalogSchema: ObjectSchema<Catalog> = object({
  version: number().integer().required(),
  publishedAt: string().datetime().required(),
  cycle: airacCycleSchema.required(),
  attribution: string().required(),
  territory: mixed((value): value is MultiPolygon => isGeometry(value, ['MultiPolygon']))
    .typeError('territory must be a GeoJSON MultiPolygon')
    .required(),
  datasets: array(
    object({
      name: string().required(),
      recordCount: number().integer().required(),
      coverage: boundingBoxSchema.nullable().defined(),
      checkedAt: string().datetime().required(),
      sourceEditedAt: string().datetime().nullable().defined(),
    }),
  ).required(),
  packages: mixed(
    (value): value is CatalogPackage[] => Array.isArray(value) && value.every(isCatalogPackage),
  )
    .typeError('packages must list cellId, md5, sizeBytes and unpackedSizeBytes')
    .required(),
});

/**
 * Lists the datasets that have no data for a position: never imported, imported for another region,
 * or abroad. Only when the list is empty does the absence of features mean that nothing is there.
 */
export function listMissingDatasets(
  { territory, datasets }: Pick<Catalog, 'territory' | 'datasets'>,
  lat: number,
  lon: number,
): DatasetName[] {
  if (!booleanPointInPolygon([lon, lat], territory)) return [...DATASET_NAMES];
  const coveredNames = datasets
    .filter(({ coverage }) => coverage === null || isInBoundingBox(coverage, lat, lon))
    .map(({ name }) => name);
  return DATASET_NAMES.filter((name) => !coveredNames.includes(name));
}
