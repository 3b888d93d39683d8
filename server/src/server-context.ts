import type { Pool } from 'pg';
import type { Logger } from 'pino';

import type { Config } from './config';
import { createDatabase, createPool, type Database } from './database/database';
import { migrateDatabase } from './database/migrate-database';
import { createLogger } from './logger';

/** What routes, jobs and commands share. Whoever opens it ends `pool`. */
export interface ServerContext {
  config: Config;
  logger: Logger;
  pool: Pool;
  database: Database;
}

/** Connects to the database and migrates it. */
export async function openServerContext(
  config: Config,
  logger = createLogger(config.LOG_LEVEL),
): Promise<ServerContext> {
  const pool = createPool(config.DATABASE_URL, logger);
  const database = createDatabase(pool);
  try {
    await migrateDatabase(database);
  } catch (error) {
    await pool.end();
    throw error;
  }
  return { config, logger, pool, database };
}
