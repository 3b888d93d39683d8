import cors from '@fastify/cors';

import { getCatalogVersion } from '../../server/src/airspace/catalog-store';
import { runCommand } from '../../server/src/commands/run-command';
import { createApp } from '../../server/src/create-app';
import { openServerContext } from '../../server/src/server-context';
import { registerShutdownHandler, startServer } from '../../server/src/start-server';
import { importSampleAirspace } from './faa/import-sample-airspace';
import { parseLoopbackConfig, startFakeUpstreams } from './fake-upstreams';
import { selectDevJobs } from './select-dev-jobs';
import { createTemporaryDatabase } from './temporary-database';

/** In the reverse order of acquisition. */
const cleanupSteps: (() => Promise<void>)[] = [];

async function releaseResources(): Promise<void> {
  for (const runStep of cleanupSteps) await runStep();
}

async function resolveDatabaseUrl(): Promise<string> {
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;
  const database = await createTemporaryDatabase();
  cleanupSteps.unshift(database.drop);
  return database.url;
}

async function startDevelopmentServer(): Promise<void> {
  const databaseUrl = await resolveDatabaseUrl();
  const upstreams = await startFakeUpstreams();
  cleanupSteps.unshift(upstreams.close);
  const context = await openServerContext(
    parseLoopbackConfig({ ...process.env, ...upstreams.environment, DATABASE_URL: databaseUrl }),
  );

  // The sample must never replace FAA data that was imported into DATABASE_URL.
  if ((await getCatalogVersion(context.database)) === null) await importSampleAirspace(context);
  const jobs = await selectDevJobs(context.database);

  const app = createApp(context);
  app.register(cors);
  const server = await startServer(context, app, jobs);
  cleanupSteps.unshift(server.close);
  registerShutdownHandler(context.logger, releaseResources);
}

runCommand(async () => {
  try {
    await startDevelopmentServer();
  } catch (error) {
    await releaseResources();
    throw error;
  }
});
