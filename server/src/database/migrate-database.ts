import { Migrator, type Migration } from 'kysely';

import { getErrorMessage } from '../../../scripts/command';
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
    // A refused connection to a host with several addresses is an AggregateError without a message.
    const cause: unknown = error instanceof AggregateError ? error.errors[0] : error;
    throw new Error(`Cannot prepare the database at DATABASE_URL: ${getErrorMessage(cause)}`);
  }
}
