import type {
  DatasetName,
  FacilityMapFeature,
  FacilityMapProperties,
  PackageLayer,
} from '@drone-airspace/contract';
import type { Point } from 'geojson';
import { sql } from 'kysely';

import type { Database } from '../database/database';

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

/** Returns the JSON text of each feature in a cell, in an order that depends only on the content. */
export async function getCellFeatureTexts(
  database: Database,
  cellId: string,
): Promise<Record<PackageLayer, string[]>> {
  const resultRows = await database
    .selectFrom('feature')
    .select(['dataset', FEATURE_LINES.as('lines')])
    .where('cell_id', '=', cellId)
    .groupBy('dataset')
    .orderBy('dataset')
    .execute();
  // node-postgres retains each result until a full garbage collection. Unless they are emptied, the
  // results of a national import take 200 MB.
  const rows = resultRows.splice(0);

  function listTexts(layer: PackageLayer): string[] {
    return rows
      .filter(({ dataset }) => DATASET_LAYERS[dataset] === layer)
      .flatMap(({ lines }) => lines.split('\n'));
  }

  const facilityCells = listTexts('facilityMap').map((text) => JSON.parse(text) as FacilityCell);
  return {
    airspace: listTexts('airspace'),
    obstructions: listTexts('obstructions'),
    airports: listTexts('airports'),
    facilityMap: groupFacilityCells(facilityCells).map((feature) => JSON.stringify(feature)),
  };
}
