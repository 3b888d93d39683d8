import type {
  AirportFeature,
  AirspaceFeature,
  CellFeatures,
  FacilityMapFeature,
  FacilityMapProperties,
  ObstructionFeature,
} from '@drone-airspace/contract';
import type { Geometry, Point } from 'geojson';
import { sql } from 'kysely';

import type { Database } from '../database/database';

interface FacilityCell {
  id: string;
  geometry: Point;
  properties: FacilityMapProperties;
}

/** Keeps one feature well below the size limit of a package file. */
const MAX_FACILITY_CELLS_PER_FEATURE = 1_000;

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

/** Returns the features of all datasets in one cell, in an order that depends only on the content. */
export async function getCellFeatures(database: Database, cellId: string): Promise<CellFeatures> {
  const rows = await database
    .selectFrom('feature')
    .select([
      'dataset',
      'id',
      'properties',
      sql<Geometry>`ST_AsGeoJSON(geometry, 6)::json`.as('geometry'),
    ])
    .where('cell_id', '=', cellId)
    .orderBy('dataset')
    .orderBy('id')
    .execute();

  const airspace: AirspaceFeature[] = [];
  const obstructions: ObstructionFeature[] = [];
  const airports: AirportFeature[] = [];
  const facilityCells: FacilityCell[] = [];
  // The dataset determines which record parser wrote a row, and so the row's type.
  for (const { dataset, id, geometry, properties } of rows) {
    const feature = { type: 'Feature', id, geometry, properties };
    if (dataset === 'obstacles') obstructions.push(feature as ObstructionFeature);
    else if (dataset === 'airports') airports.push(feature as AirportFeature);
    else if (dataset === 'facility-map') facilityCells.push(feature as FacilityCell);
    else airspace.push(feature as AirspaceFeature);
  }
  return { airspace, obstructions, airports, facilityMap: groupFacilityCells(facilityCells) };
}
