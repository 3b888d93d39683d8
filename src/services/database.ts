import type { AppSchema, DatabaseAdapter } from '@nozbe/watermelondb';
import type { SchemaMigrations } from '@nozbe/watermelondb/Schema/migrations';

interface DatabaseDefinition {
  schema: AppSchema;
  migrations: SchemaMigrations;
}

export interface DatabaseDriver {
  /** Opens the database, and creates or migrates its tables. */
  openAdapter: (definition: DatabaseDefinition) => Promise<DatabaseAdapter>;
}
