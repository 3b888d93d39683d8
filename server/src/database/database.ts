import { userInfo } from 'node:os';

import { Kysely, PostgresDialect, sql, type Transaction } from 'kysely';
import pg, { type Pool, type PoolClient } from 'pg';
import type { Logger } from 'pino';

import type { Tables } from './tables';

export type Database = Kysely<Tables>;

const CONNECTION_TIMEOUT_MS = 5_000;

export function createPool(databaseUrl: string, logger: Logger): Pool {
  const url = new URL(databaseUrl);
  // psql defaults to the operating system's user, and node-postgres to $USER, which can be unset.
  if (url.username === '' && !url.searchParams.has('user')) {
    url.searchParams.set('user', process.env.PGUSER ?? userInfo().username);
  }
  const pool = new pg.Pool({
    connectionString: url.href,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // Without these listeners a database restart would end the process. A client reports each
  // connection loss, and the pool repeats those of idle clients.
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ err: error }, 'Database connection lost'));
  });
  pool.on('error', () => undefined);
  return pool;
}

export function createDatabase(pool: Pool): Database {
  return new Kysely({ dialect: new PostgresDialect({ pool }) });
}

/** Runs a transaction that also exposes its client, because Kysely has no interface for COPY. */
export function runBulkTransaction<Result>(
  pool: Pool,
  callback: (transaction: Transaction<Tables>, client: PoolClient) => Promise<Result>,
): Promise<Result> {
  const pendingClient = pool.connect();
  const dialect = new PostgresDialect({
    pool: { connect: () => pendingClient, end: () => Promise.resolve() },
  });
  return new Kysely<Tables>({ dialect })
    .transaction()
    .execute(async (transaction) => callback(transaction, await pendingClient));
}

/** Holds `lockName` until the transaction ends. Calls `onWait` and waits if another one holds it. */
export async function acquireAdvisoryLock(
  transaction: Transaction<Tables>,
  lockName: string,
  onWait?: () => void,
): Promise<void> {
  const { rows } = await sql`SELECT WHERE pg_try_advisory_xact_lock(hashtext(${lockName}))`.execute(
    transaction,
  );
  if (rows.length > 0) return;
  onWait?.();
  await sql`SELECT pg_advisory_xact_lock(hashtext(${lockName}))`.execute(transaction);
}
