import { parseLoopbackConfig, startFakeUpstreams } from '../../dev/server/fake-upstreams';
import type { Environment } from '../../server/src/config';
import { createApp } from '../../server/src/create-app';
import { createTestServer, type TestServer } from './test-server';

/** Only `Date` is faked, because the database and the sockets need real timers. */
const REAL_TIME_APIS = [
  'clearImmediate',
  'clearInterval',
  'clearTimeout',
  'hrtime',
  'nextTick',
  'performance',
  'queueMicrotask',
  'setImmediate',
  'setInterval',
  'setTimeout',
] as const;

export function advanceDate(durationMs: number): void {
  jest.setSystemTime(Date.now() + durationMs);
}

/**
 * Registers the hooks of a test file whose tests share one database. The returned function stops
 * `Date` at `isoTime`, and starts an app with empty caches, no TFRs and its own fake upstreams.
 */
export function registerFeedServerHooks() {
  let sharedServer: TestServer;
  const cleanupSteps: (() => Promise<unknown>)[] = [];

  beforeAll(async () => {
    sharedServer = await createTestServer();
  });
  afterEach(async () => {
    jest.useRealTimers();
    for (const runStep of cleanupSteps.splice(0)) await runStep();
  });
  afterAll(() => sharedServer.close());

  return async (isoTime: string, overrides: Environment = {}) => {
    jest.useFakeTimers({ now: new Date(isoTime), doNotFake: [...REAL_TIME_APIS] });
    const { environment, logLines } = sharedServer;
    const upstreams = await startFakeUpstreams();
    const config = parseLoopbackConfig({ ...environment, ...upstreams.environment, ...overrides });
    const context = { ...sharedServer.context, config };
    const app = createApp(context);
    cleanupSteps.push(() => app.close(), upstreams.close);
    await context.database.deleteFrom('tfr_notice').execute();
    logLines.length = 0;
    return { app, context, feeds: upstreams.feeds, logLines };
  };
}
