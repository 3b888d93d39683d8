import type { TfrFeature } from '@drone-airspace/contract';
import { sql, type RawBuilder } from 'kysely';

import type { Database } from '../database/database';
import type { TfrShape } from './xnotam';

const METERS_PER_NM = 1852;
/** The vertices of a 30 NM circle then lie 19 m outside it. */
const CIRCLE_VERTEX_COUNT = 120;

/** Selects the vertices of `shape` as a LineString, which need not be closed. */
function selectBoundary(shape: TfrShape): RawBuilder<unknown> {
  if (shape.kind === 'ring') {
    const line = JSON.stringify({ type: 'LineString', coordinates: shape.positions });
    return sql`SELECT ST_GeomFromGeoJSON(${line}::text) AS line`;
  }
  const [lon, lat] = shape.center;
  // The polygon circumscribes the circle, so that no position inside the TFR falls outside it.
  const radiusM = (shape.radiusNm * METERS_PER_NM) / Math.cos(Math.PI / CIRCLE_VERTEX_COUNT);
  return sql`
    SELECT ST_MakeLine(
      ST_Project(
        ST_MakePoint(${lon}, ${lat})::geography,
        ${radiusM}::float8,
        2 * pi() * vertex_index / ${CIRCLE_VERTEX_COUNT}::integer
      )::geometry ORDER BY vertex_index
    ) AS line
    FROM generate_series(1, ${CIRCLE_VERTEX_COUNT}::integer) AS vertex_index`;
}

/** Builds a valid GeoJSON polygon, split at the antimeridian. Rejects a shape without an area. */
export async function buildTfrGeometry(
  database: Database,
  shape: TfrShape,
): Promise<TfrFeature['geometry']> {
  const { rows } = await sql<Pick<TfrFeature, 'geometry'>>`
    WITH boundary AS (${selectBoundary(shape)}),
    closed AS (
      SELECT ST_MakePolygon(ST_AddPoint(line, ST_StartPoint(line))) AS shape FROM boundary
    ),
    repaired AS (
      SELECT ST_CollectionExtract(
        CASE WHEN ST_XMax(shape) - ST_XMin(shape) > 180
          THEN ST_WrapX(ST_MakeValid(ST_ShiftLongitude(shape)), 180, -360)
          ELSE ST_MakeValid(ST_RemoveRepeatedPoints(shape))
        END,
        3
      ) AS shape FROM closed
    )
    SELECT ST_AsGeoJSON(ST_ForcePolygonCCW(shape), 5)::json AS geometry
    FROM repaired WHERE NOT ST_IsEmpty(shape)
  `.execute(database);
  const [row] = rows;
  if (row === undefined) throw new Error(`The ${shape.kind} of an area encloses nothing`);
  return row.geometry;
}
