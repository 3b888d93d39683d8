import { acquireAdvisoryLock, type Database } from '../database/database';
import type { TfrSet } from './tfr-notice';

/** Returns null before the first import. */
export async function readTfrSet(database: Database): Promise<TfrSet | null> {
  const rows = await database.selectFrom('tfr_notice').selectAll().orderBy('notam_id').execute();
  const [firstRow] = rows;
  if (firstRow === undefined) return null;
  return {
    fetchedAt: firstRow.listed_at,
    notices: rows.map(({ listing, details }) => ({ listing, details })),
  };
}

export async function replaceTfrSet(
  database: Database,
  { fetchedAt, notices }: TfrSet,
): Promise<void> {
  const rows = notices.map(({ listing, details }) => ({
    notam_id: listing.notamId,
    listing: JSON.stringify(listing),
    listed_at: fetchedAt,
    details: details === null ? null : JSON.stringify(details),
  }));
  await database.transaction().execute(async (transaction) => {
    await acquireAdvisoryLock(transaction, 'tfr-import');
    await transaction.deleteFrom('tfr_notice').execute();
    await transaction.insertInto('tfr_notice').values(rows).execute();
  });
}
