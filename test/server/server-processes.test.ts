import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

import { buildObstacleLine } from '../../dev/server/faa/faa-records';
import { createTemporaryDatabase } from '../../dev/server/temporary-database';
import { createPool } from '../../server/src/database/database';
import { importObstacleLines } from './airspace-imports';
import { getServedCatalog, getServedCell } from './served-airspace';
import { createTestServer } from './test-server';

const IMPORT_COMMAND_PATH = '../../server/src/commands/import.ts';

let server;
const childProcesses = [];
beforeAll(async () => {
  server = await createTestServer();
});
afterAll(async () => {
  for (const child of childProcesses) child.kill('SIGKILL');
  await server?.close();
});

function startProcess(modulePath, args, environment = {}) {
  const child = fork(path.resolve(__dirname, modulePath), args, {
    execArgv: ['--import', 'tsx'],
    env: { ...process.env, ...server.environment, ...environment },
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
  });
  childProcesses.push(child);
  return child;
}

async function waitUntilRowExists(pool, query) {
  while ((await pool.query(query)).rowCount === 0) await delay(50);
}

describe('an import that is killed after writing its rows and packages', () => {
  let previousCatalog;

  beforeAll(async () => {
    const { pool } = server.context;
    await importObstacleLines(server, [buildObstacleLine({ OAS: '06-000007' })]);
    previousCatalog = await getServedCatalog(server);

    // The table lock blocks the import at its last step, the replacement of the catalog.
    const lockHolder = await pool.connect();
    await lockHolder.query('BEGIN; LOCK catalog IN SHARE MODE');
    const child = startProcess(IMPORT_COMMAND_PATH, ['obstacles']);
    await waitUntilRowExists(
      pool,
      "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'relation'",
    );
    child.kill('SIGKILL');
    await once(child, 'exit');
    await lockHolder.query('ROLLBACK');
    lockHolder.release();
  });

  it('changes nothing that is served', async () => {
    expect(await getServedCatalog(server)).toEqual(previousCatalog);
    expect((await getServedCell(server, 37.5, -122.5)).obstructions).toMatchObject([
      { id: '06-000007' },
    ]);
  });

  it('does not affect the next import', async () => {
    const [exitCode] = await once(startProcess(IMPORT_COMMAND_PATH, ['obstacles']), 'exit');

    expect(exitCode).toBe(0);
    expect((await getServedCell(server, 37.5, -122.5)).obstructions).toHaveLength(3);
  });
});

describe('two server processes that start together on an empty database', () => {
  let database;
  let pool;
  let children;
  let urls;

  beforeAll(async () => {
    database = await createTemporaryDatabase();
    pool = createPool(database.url, server.context.logger);
    await pool.query('CREATE TABLE job_run ()');
    children = [1, 2].map(() => startProcess('job-server.ts', [], { DATABASE_URL: database.url }));
    urls = await Promise.all(children.map(async (child) => (await once(child, 'message'))[0]));
  });
  afterAll(async () => {
    await pool.end();
    await database.drop();
  });

  async function countRunsWhenIdle() {
    await waitUntilRowExists(
      pool,
      "SELECT FROM job_run WHERE NOT EXISTS (SELECT FROM pgboss.job WHERE state < 'completed')",
    );
    return (await pool.query('DELETE FROM job_run')).rowCount;
  }

  it('both become ready', async () => {
    const responses = await Promise.all(urls.map((url) => fetch(`${url}/v1/ready`)));

    expect(responses.map(({ status }) => status)).toEqual([200, 200]);
  });

  it('run a new job once', async () => {
    expect(await countRunsWhenIdle()).toBe(1);
  });

  it('run a job once when its schedule is due', async () => {
    // The current minute, or the next one if too little of it remains for a check of the schedules.
    const dueMinute = new Date(Date.now() + 25_000).getUTCMinutes();
    await pool.query('UPDATE pgboss.schedule SET cron = $1', [`${dueMinute} * * * *`]);

    expect(await countRunsWhenIdle()).toBe(1);
  });

  it('exit with code 0 on SIGTERM', async () => {
    const exits = Promise.all(children.map((child) => once(child, 'exit')));
    for (const child of children) child.kill('SIGTERM');

    expect((await exits).map(([exitCode]) => exitCode)).toEqual([0, 0]);
  });
});
