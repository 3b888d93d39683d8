import type {
  DatasetName,
  FacilityMapFeature,
  FacilityMapProperties,
  PackageLayer,
} from '@drone-airspace/contract';
import type { Point } from 'geojson';
import { sql } from 'kysely';

import type { Database } from '../database/database';

/** The features of one dataset in one cell. */
export interface CellRow {
  cellId: string;
  dataset: DatasetName;
  lines: string;
}

interface FacilityCell {
  id: string;
  geometry: Point;
  properties: FacilityMapProperties;
}

/** Keeps one feature well below the size limit of a package file. */
const MAX_FACILITY_CELLS_PER_FEATURE = 1_000;

const DATASET_LAYERS: Record<DatasetName, PackageLayer> = {
  'class-airspace': 'airspace',
  'special-use': 'airspace',
  'boundary-airspace': 'airspace',
  'national-security': 'airspace',
  'part-time-national-security': 'airspace',
  stadiums: 'airspace',
  airports: 'airports',
  'facility-map': 'facilityMap',
  obstacles: 'obstructions',
};

/** One GeoJSON feature per line. Parsing and serializing them again would dominate an import. */
const FEATURE_LINES = sql<string>`string_agg(
  '{"type":"Feature","id":' || to_json(id)::text
    || ',"geometry":' || ST_AsGeoJSON(geometry, maxdecimaldigits => 6, options => 0)
    || ',"properties":' || properties::text || '}',
  chr(10) ORDER BY id
)`;

function groupFacilityCells(cells: FacilityCell[]): FacilityMapFeature[] {
  const features: FacilityMapFeature[] = [];
  const latestFeatureByKey = new Map<string, FacilityMapFeature>();
  for (const { id, geometry, properties } of cells) {
    const key = JSON.stringify(properties);
    let feature = latestFeatureByKey.get(key);
    if (
      feature === undefined ||
      feature.geometry.coordinates.length === MAX_FACILITY_CELLS_PER_FEATURE
    ) {
      feature = {
        type: 'Feature',
        id,
        geometry: { type: 'MultiPoint', coordinates: [] },
        properties,
      };
      features.push(feature);
      latestFeatureByKey.set(key, feature);
    }
    feature.geometry.coordinates.push(geometry.coordinates);
  }
  return features;
}

/** Reads the features of each cell that has any, in an order that depends only on the content. */
export async function readCellRows(database: Database, cellIds: string[]): Promise<CellRow[]> {
  const rows = await database
    .selectFrom('feature')
    .select(['cell_id as cellId', 'dataset', FEATURE_LINES.as('lines')])
    .where('cell_id', '=', sql<string>`ANY(${cellIds})`)
    .groupBy(['cell_id', 'dataset'])
    .orderBy('cell_id')
    .orderBy('dataset')
    .execute();
  // node-postgres retains its result array until a full garbage collection, so the rows move out.
  return rows.splice(0);
}

/** Returns the JSON text of each feature of a layer, from the rows of one cell. */
export function listFeatureTexts(cellRows: CellRow[], layer: PackageLayer): string[] {
  const texts = cellRows
    .filter(({ dataset }) => DATASET_LAYERS[dataset] === layer)
    .flatMap(({ lines }) => lines.split('\n'));
  if (layer !== 'facilityMap') return texts;
  const facilityCells = texts.map((text) => JSON.parse(text) as FacilityCell);
  return groupFacilityCells(facilityCells).map((feature) => JSON.stringify(feature));
}
