import { sql, type Migration } from 'kysely';

/** Not DATASET_NAMES: a later dataset gets its partition from a later migration. */
const DATASETS = [
  'class-airspace',
  'special-use',
  'boundary-airspace',
  'national-security',
  'part-time-national-security',
  'stadiums',
  'airports',
  'facility-map',
  'obstacles',
];

export const airspaceMigration: Migration = {
  async up(database) {
    await sql`
      CREATE EXTENSION IF NOT EXISTS postgis;

      CREATE TABLE feature (
        dataset text COLLATE "C",
        cell_id text COLLATE "C",
        id text COLLATE "C",
        properties json NOT NULL,
        geometry geometry(Geometry, 4326) NOT NULL,
        PRIMARY KEY (cell_id, dataset, id)
      ) PARTITION BY LIST (dataset);

      CREATE TABLE airspace_package (
        md5 text PRIMARY KEY,
        cell_id text NOT NULL,
        archive bytea NOT NULL,
        unpacked_size_bytes integer NOT NULL,
        superseded_at timestamptz
      );
      ALTER TABLE airspace_package ALTER archive SET STORAGE EXTERNAL;
      CREATE UNIQUE INDEX ON airspace_package (cell_id) WHERE superseded_at IS NULL;

      CREATE TABLE catalog (
        version integer PRIMARY KEY,
        published_at timestamptz NOT NULL,
        document json NOT NULL
      );
    `.execute(database);

    // An import truncates its own partition, which leaves no dead rows to vacuum.
    for (const dataset of DATASETS) {
      await sql`
        CREATE TABLE ${sql.id(`feature_${dataset.replaceAll('-', '_')}`)}
        PARTITION OF feature FOR VALUES IN (${sql.lit(dataset)})
      `.execute(database);
    }
  },
};
