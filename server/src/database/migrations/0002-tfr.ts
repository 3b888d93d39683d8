import { sql, type Migration } from 'kysely';

export const tfrMigration: Migration = {
  async up(database) {
    await sql`
      CREATE TABLE tfr_notice (
        notam_id text PRIMARY KEY,
        listing jsonb NOT NULL,
        listed_at timestamptz NOT NULL,
        details jsonb
      );
    `.execute(database);
  },
};
