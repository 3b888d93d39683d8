import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';

import { createPool } from '../../server/src/database/database';
import { getErrorMessage } from '../../server/src/error-message';
import { createLogger } from '../../server/src/logger';

interface TemporaryDatabase {
  url: string;
  drop: () => Promise<void>;
}

const SETUP_INSTRUCTIONS = `PostgreSQL with PostGIS must be running, with a superuser role for you.
  Debian, Ubuntu: sudo apt install postgresql postgresql-postgis && sudo -u postgres createuser --superuser "$USER"
  Homebrew: brew install postgresql postgis && brew services start postgresql
For another server, set TEST_DATABASE_URL=postgresql://user:password@host/postgres`;

/** The local server's socket needs no password. Debian and Homebrew use different directories. */
function getMaintenanceUrl(): string {
  const socketDirectory = existsSync('/var/run/postgresql') ? '/var/run/postgresql' : '/tmp';
  return process.env.TEST_DATABASE_URL ?? `postgresql:///postgres?host=${socketDirectory}`;
}

async function executeStatement(databaseUrl: string, statement: string): Promise<void> {
  const pool = createPool(databaseUrl, createLogger('silent'));
  try {
    await pool.query(statement);
  } catch (error) {
    throw new Error(`${statement} failed: ${getErrorMessage(error)}\n${SETUP_INSTRUCTIONS}`);
  } finally {
    await pool.end();
  }
}

/** Creates a database that contains only PostGIS, on the server at TEST_DATABASE_URL. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const maintenanceUrl = getMaintenanceUrl();
  const name = `drone_airspace_tmp_${randomBytes(6).toString('hex')}`;
  const url = new URL(maintenanceUrl);
  url.pathname = `/${name}`;
  const drop = () => executeStatement(maintenanceUrl, `DROP DATABASE IF EXISTS ${name} (FORCE)`);

  await executeStatement(maintenanceUrl, `CREATE DATABASE ${name}`);
  try {
    await executeStatement(url.href, 'CREATE EXTENSION IF NOT EXISTS postgis');
  } catch (error) {
    await drop();
    throw error;
  }
  return { url: url.href, drop };
}
