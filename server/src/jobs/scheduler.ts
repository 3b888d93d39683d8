import PgBoss from 'pg-boss';

import { acquireAdvisoryLock } from '../database/database';
import type { ServerContext } from '../server-context';

export interface ScheduledJob {
  name: string;
  /** A cron expression, in UTC. */
  cron: string;
  timeoutS: number;
  /** `signal` aborts at the timeout and at shutdown. A failure is retried by the next scheduled run. */
  run: (context: ServerContext, signal: AbortSignal) => Promise<void>;
}

export interface Scheduler {
  stop: () => Promise<void>;
}

/** At pg-boss's default of 30 s, one late check can miss the minute in which a job is due. */
const CRON_CHECK_INTERVAL_S = 10;
const STOP_TIMEOUT_MS = 10_000;

function getRunOptions({ timeoutS }: ScheduledJob): PgBoss.SendOptions {
  return { expireInSeconds: timeoutS, retryLimit: 0 };
}

/** Stores the schedules. A job that is new to the database also runs at once. */
async function registerSchedules(boss: PgBoss, jobs: ScheduledJob[]): Promise<void> {
  const knownNames = (await boss.getSchedules()).map(({ name }) => name);
  for (const job of jobs) {
    const { name, cron } = job;
    // The "short" policy queues at most one run, so runs do not accumulate behind a slow one.
    await boss.createQueue(name, { name, policy: 'short' });
    await boss.schedule(name, cron, {}, getRunOptions(job));
    if (!knownNames.includes(name)) await boss.send(name, {}, getRunOptions(job));
  }
}

/** Starts the jobs. Of all processes on one database, exactly one performs each run. */
export async function startScheduler(
  context: ServerContext,
  jobs: ScheduledJob[],
): Promise<Scheduler> {
  const { database, logger, pool } = context;
  const shutdown = new AbortController();
  const boss = new PgBoss({
    db: { executeSql: (text, values) => pool.query(text, values) },
    cronMonitorIntervalSeconds: CRON_CHECK_INTERVAL_S,
  });
  boss.on('error', (error) => logger.error({ err: error }, 'Job queue failed'));

  async function runJob(job: ScheduledJob): Promise<void> {
    const { name, timeoutS, run } = job;
    const timeout = new AbortController();
    const timeoutError = new Error(`The job exceeded its timeout of ${timeoutS} s`);
    const timer = setTimeout(() => timeout.abort(timeoutError), timeoutS * 1_000);
    try {
      await run(context, AbortSignal.any([shutdown.signal, timeout.signal]));
    } catch (error) {
      if (shutdown.signal.aborted) {
        await boss.send(name, {}, getRunOptions(job));
        logger.info({ job: name }, 'Job queued again for the next process');
      } else {
        logger.error({ job: name, err: error }, 'Job failed');
      }
      throw error;
    } finally {
      clearTimeout(timer);
    }
  }

  // Creating a queue alters tables, which can deadlock when two processes do it at the same time.
  await database.transaction().execute(async (transaction) => {
    await acquireAdvisoryLock(transaction, 'scheduler-setup');
    await boss.start();
    await registerSchedules(boss, jobs);
  });
  for (const job of jobs) await boss.work(job.name, () => runJob(job));

  return {
    async stop() {
      shutdown.abort();
      await boss.stop({ timeout: STOP_TIMEOUT_MS });
    },
  };
}
