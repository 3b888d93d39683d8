import { runCommand } from './commands/run-command';
import { parseConfig } from './config';
import { createApp } from './create-app';
import { SCHEDULED_JOBS } from './jobs/scheduled-jobs';
import { openServerContext } from './server-context';
import { registerShutdownHandler, startServer } from './start-server';

runCommand(async () => {
  const context = await openServerContext(parseConfig(process.env));
  const server = await startServer(context, createApp(context), SCHEDULED_JOBS);
  registerShutdownHandler(context.logger, server.close);
});
