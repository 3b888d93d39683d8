import { Migrator, type Migration } from 'kysely';

import { getErrorMessage } from '../error-message';
import type { Database } from './database';
import { airspaceMigration } from './migrations/0001-airspace';
import { tfrMigration } from './migrations/0002-tfr';

/** Migrations run in the order of their names. A released migration is never edited. */
const MIGRATIONS: Record<string, Migration> = {
  '0001-airspace': airspaceMigration,
  '0002-tfr': tfrMigration,
};

/** Applies the pending migrations. Kysely locks them, so processes can start at the same time. */
export async function migrateDatabase(database: Database): Promise<void> {
  const migrator = new Migrator({
    db: database,
    provider: { getMigrations: () => Promise.resolve(MIGRATIONS) },
  });
  const { error } = await migrator.migrateToLatest();
  if (error !== undefined) {
    throw new Error(`Cannot prepare the database at DATABASE_URL: ${getErrorMessage(error)}`);
  }
}
