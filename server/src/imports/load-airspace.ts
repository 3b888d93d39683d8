import { getCellId } from '@drone-airspace/contract';
import { sql } from 'kysely';

import type { Database } from '../database/database';
import { copyRecords, formatJsonField, type LoadContext } from './copy-records';
import { addRejection, type LoadSummary } from './load-summary';
import { computeContentId, type AirspaceRow } from './records/rows';
import type { SourceRecord } from './source-record';

/** About 11 m. */
const SIMPLIFICATION_TOLERANCE_DEG = 0.0001;
/** Packages have six decimals. Rounding in PostGIS keeps the rounded geometry valid. */
const COORDINATE_PRECISION_DEG = 0.000001;
/** A larger volume, such as a Class E area that follows a coast, is clipped to each cell. */
const MAX_UNCLIPPED_VERTEX_COUNT = 1_000;

/** The structure method unites overlapping parts, where the default would turn them into holes. */
async function createStagingTable(transaction: Database): Promise<void> {
  await sql`
    CREATE TEMPORARY TABLE staged_volume (
      ordinal integer,
      id text,
      is_exclusion boolean,
      properties jsonb,
      geojson text,
      name text GENERATED ALWAYS AS (properties ->> 'name') STORED,
      geometry geometry GENERATED ALWAYS AS (
        ST_MakeValid(ST_Force2D(ST_GeomFromGeoJSON(geojson)), 'method=structure keepcollapsed=false')
      ) STORED
    ) ON COMMIT DROP;
    ALTER TABLE staged_volume ALTER geojson SET STORAGE EXTERNAL
  `.execute(transaction);
}

/**
 * Cuts each exclusion's footprint out of the volumes that have its name, and simplifies. An
 * exclusion whose ceiling is the surface leaves no airspace over its footprint.
 */
async function resolveVolumes(transaction: Database): Promise<void> {
  await sql`
    CREATE TEMPORARY TABLE volume ON COMMIT DROP AS
    WITH exclusion AS (
      SELECT name, ST_Union(geometry) AS geometry FROM staged_volume WHERE is_exclusion GROUP BY name
    )
    SELECT DISTINCT ON (id) id, properties, ST_ReducePrecision(
      ST_MakeValid(ST_SimplifyPreserveTopology(
        COALESCE(ST_Difference(staged.geometry, exclusion.geometry), staged.geometry),
        ${sql.lit(SIMPLIFICATION_TOLERANCE_DEG)}
      ), 'method=structure keepcollapsed=false'),
      ${sql.lit(COORDINATE_PRECISION_DEG)}
    ) AS geometry
    FROM staged_volume AS staged
    LEFT JOIN exclusion ON exclusion.name = staged.name AND NOT is_exclusion
    WHERE NOT (is_exclusion AND properties #>> '{ceiling,reference}' = 'surface');

    CREATE TEMPORARY TABLE volume_cell ON COMMIT DROP AS
    SELECT id, cell.j AS south, cell.i AS west, cell.geom AS envelope
    FROM volume, ST_SquareGrid(1, geometry) AS cell
    WHERE ST_Intersects(geometry, cell.geom) AND cell.i BETWEEN -180 AND 179 AND cell.j < 90
  `.execute(transaction);
}

async function insertCellFeatures({ dataset, transaction }: LoadContext): Promise<void> {
  const { rows: corners } = await sql<{ south: number; west: number }>`
    SELECT DISTINCT south, west FROM volume_cell
  `.execute(transaction);
  const cells = corners.map(({ south, west }) => ({
    south,
    west,
    cell_id: getCellId(south, west),
  }));

  await sql`
    WITH placement AS NOT MATERIALIZED (
      SELECT *, ST_NPoints(geometry) > ${MAX_UNCLIPPED_VERTEX_COUNT} AS is_clipped
      FROM volume
      JOIN volume_cell USING (id)
      JOIN json_to_recordset(${JSON.stringify(cells)}) AS cell(south integer, west integer, cell_id text)
        USING (south, west)
    ), part AS MATERIALIZED (
      SELECT cell_id, id AS part_id, id, properties, geometry, NULL::geometry AS outline
      FROM placement WHERE NOT is_clipped
      UNION ALL
      SELECT cell_id, id || '-' || cell_id, id, properties,
        ST_CollectionExtract(ST_Intersection(geometry, envelope, ${COORDINATE_PRECISION_DEG}), 3),
        ST_CollectionExtract(ST_LineMerge(ST_CollectionExtract(
          ST_Intersection(ST_Boundary(geometry), envelope, ${COORDINATE_PRECISION_DEG}), 2
        )), 2)
      FROM placement WHERE is_clipped
    )
    INSERT INTO feature (dataset, cell_id, id, properties, geometry)
    SELECT ${dataset}, cell_id, part_id,
      properties || jsonb_build_object(
        'airspaceId', id, 'outline', ST_AsGeoJSON(ST_Multi(outline), 6)::jsonb
      ),
      ST_ForcePolygonCCW(geometry)
    FROM part WHERE NOT ST_IsEmpty(geometry)
  `.execute(transaction);
}

/** Loads areas into the dataset's empty partition: valid, simplified and assigned to cells. */
export async function loadAirspace(
  context: LoadContext,
  parseRecord: (record: SourceRecord) => AirspaceRow | null,
): Promise<LoadSummary> {
  const { transaction } = context;
  await createStagingTable(transaction);
  const summary = await copyRecords(context, 'staged_volume', (record) => {
    const row = parseRecord(record);
    if (row === null) return null;
    return [
      String(record.ordinal),
      computeContentId(row),
      String(row.isExclusion),
      formatJsonField(row.properties),
      formatJsonField(row.geometry),
    ];
  });

  const { rows: emptyRows } = await sql<{ ordinal: number }>`
    DELETE FROM staged_volume WHERE ST_IsEmpty(geometry) RETURNING ordinal
  `.execute(transaction);
  for (const { ordinal } of emptyRows) {
    addRejection(summary, `feature ${ordinal}`, 'geometry has no area');
  }

  await resolveVolumes(transaction);
  await insertCellFeatures(context);
  return summary;
}
