import assert from 'node:assert/strict';

import type { TfrFeature } from '@drone-airspace/contract';
import { bbox } from '@turf/bbox';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { sql } from 'kysely';

import type { Database } from '../../server/src/database/database';
import { assertClose } from './conformance-suite';

/** Describes the FAA's merged ring. */
export interface ExpectedTfrGeometry {
  mergedVertexCount: number;
  bbox: number[];
  areaKm2: number;
  interiorPoint: { lat: number; lon: number };
  circle?: { lat: number; lon: number; radiusNm: number };
}

const COORDINATE_TOLERANCE_DEG = 0.00002;
/** The sides of a circle's merged ring pass up to 0.38% of the radius inside the circle. */
const CIRCLE_BOUNDS_TOLERANCE = 0.0025;
const RELATIVE_TOLERANCE = 0.001;

export async function verifyTfrGeometry(
  database: Database,
  geometry: TfrFeature['geometry'],
  expected: ExpectedTfrGeometry | null,
): Promise<void> {
  if (geometry === null || expected === null) {
    assert.equal(geometry, expected);
    return;
  }
  const { interiorPoint, circle } = expected;
  assert.ok(booleanPointInPolygon([interiorPoint.lon, interiorPoint.lat], geometry));

  const bounds = bbox(geometry);
  const circleToleranceDeg = circle ? (bounds[2] - bounds[0]) * CIRCLE_BOUNDS_TOLERANCE : 0;
  expected.bbox.forEach((degrees, index) => {
    const toleranceDeg = COORDINATE_TOLERANCE_DEG + circleToleranceDeg;
    assertClose(`bbox[${index}]`, bounds[index] ?? NaN, degrees, toleranceDeg);
  });

  const { lat, lon } = circle ?? interiorPoint;
  const { rows } = await sql<{ is_valid: boolean; area_km2: number; boundary_km: number }>`
    SELECT
      ST_IsValid(shape) AS is_valid,
      ST_Area(shape::geography) / 1e6 AS area_km2,
      ST_Distance(ST_Boundary(shape)::geography, ST_MakePoint(${lon}, ${lat})::geography) / 1e3
        AS boundary_km
    FROM ST_GeomFromGeoJSON(${JSON.stringify(geometry)}::text) AS shape
  `.execute(database);
  const [measured] = rows;
  assert.ok(measured?.is_valid);

  // The server publishes the circle itself, whose area is 0.5% more than that of the merged ring.
  const radiusKm = circle ? circle.radiusNm * 1.852 : null;
  const areaKm2 = radiusKm === null ? expected.areaKm2 : Math.PI * radiusKm ** 2;
  assertClose('areaKm2', measured.area_km2, areaKm2, areaKm2 * RELATIVE_TOLERANCE + 0.001);
  if (radiusKm !== null) {
    assertClose('radius', measured.boundary_km, radiusKm, radiusKm * RELATIVE_TOLERANCE);
    assertClose('areaKm2', measured.area_km2, expected.areaKm2, areaKm2 * 0.01);
  }
}
