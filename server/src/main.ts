import { runCommand } from './commands/run-command';
import { parseConfig } from './config';
import { createApp } from './create-app';
import { AIRSPACE_JOB } from './imports/airspace-job';
import { openServerContext } from './server-context';
import { registerShutdownHandler, startServer } from './start-server';
import { TFR_JOB } from './tfr/tfr-job';

runCommand(async () => {
  const context = await openServerContext(parseConfig(process.env));
  const server = await startServer(context, createApp(context), [TFR_JOB, AIRSPACE_JOB]);
  registerShutdownHandler(context.logger, server.close);
});
