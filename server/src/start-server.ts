import closeWithGrace from 'close-with-grace';
import type { FastifyInstance } from 'fastify';
import type { Logger } from 'pino';

import { startScheduler, type ScheduledJob, type Scheduler } from './jobs/scheduler';
import type { ServerContext } from './server-context';

interface RunningServer {
  url: string;
  /** Finishes the requests in progress, cancels the running jobs and ends the context's pool. */
  close: () => Promise<void>;
}

const SHUTDOWN_TIMEOUT_MS = 25_000;

export async function startServer(
  context: ServerContext,
  app: FastifyInstance,
  jobs: ScheduledJob[],
): Promise<RunningServer> {
  const { config, pool } = context;
  let scheduler: Scheduler | undefined;

  async function closeServer(): Promise<void> {
    await Promise.all([app.close(), scheduler?.stop()]);
    await pool.end();
  }

  try {
    const url = await app.listen({ host: config.HOST, port: config.PORT });
    if (config.RUN_JOBS) scheduler = await startScheduler(context, jobs);
    return { url, close: closeServer };
  } catch (error) {
    await closeServer();
    throw error;
  }
}

/** Calls `close` on a termination signal or an uncaught error, and then ends the process. */
export function registerShutdownHandler(logger: Logger, close: () => Promise<void>): void {
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger }, async ({ err, signal }) => {
    if (err === undefined) logger.info({ signal }, 'Shutting down');
    else logger.error({ err }, 'Shutting down after an uncaught error');
    await close();
  });
}
