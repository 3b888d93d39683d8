/** A server process whose only job inserts a row into the table job_run. It is due on February 29. */
import { parseLoopbackConfig } from '../../dev/server/fake-upstreams';
import { runCommand } from '../../server/src/commands/run-command';
import { createApp } from '../../server/src/create-app';
import type { ScheduledJob } from '../../server/src/jobs/scheduler';
import { openServerContext } from '../../server/src/server-context';
import { registerShutdownHandler, startServer } from '../../server/src/start-server';

const RECORDING_JOB: ScheduledJob = {
  name: 'record-run',
  cron: '0 0 29 2 *',
  timeoutS: 60,
  async run({ pool }) {
    await pool.query('INSERT INTO job_run DEFAULT VALUES');
  },
};

runCommand(async () => {
  const context = await openServerContext(parseLoopbackConfig(process.env));
  const server = await startServer(context, createApp(context), [RECORDING_JOB]);
  registerShutdownHandler(context.logger, server.close);
  process.send?.(server.url);
});
