import type { FastifyInstance } from 'fastify';

import {
  parseLoopbackConfig,
  startFakeUpstreams,
  type FakeUpstreams,
} from '../../dev/server/fake-upstreams';
import { createTemporaryDatabase } from '../../dev/server/temporary-database';
import type { Environment } from '../../server/src/config';
import { createApp } from '../../server/src/create-app';
import { createLogger } from '../../server/src/logger';
import { openServerContext, type ServerContext } from '../../server/src/server-context';

export interface TestServer {
  /** Not listening and without jobs. Use `app.inject`, or `app.listen({ port: 0 })`. */
  app: FastifyInstance;
  context: ServerContext;
  upstreams: FakeUpstreams;
  /** Configures another process for the same database and upstreams. */
  environment: Environment;
  logLines: string[];
  close: () => Promise<void>;
}

/** Assembles the real server on a temporary database and the fake upstreams. */
export async function createTestServer(overrides: Environment = {}): Promise<TestServer> {
  const database = await createTemporaryDatabase();
  const upstreams = await startFakeUpstreams();
  const releaseResources = () => Promise.all([upstreams.close(), database.drop()]);
  const environment = {
    ...upstreams.environment,
    DATABASE_URL: database.url,
    PORT: '0',
    RATE_LIMIT_PER_MINUTE: '1000000000',
    ...overrides,
  };
  const logLines: string[] = [];
  const logger = createLogger('info', { write: (line) => void logLines.push(line) });

  try {
    const context = await openServerContext(parseLoopbackConfig(environment), logger);
    const app = createApp(context);
    const close = async () => {
      await app.close();
      await context.pool.end();
      await releaseResources();
    };
    return { app, context, upstreams, environment, logLines, close };
  } catch (error) {
    await releaseResources();
    throw error;
  }
}
