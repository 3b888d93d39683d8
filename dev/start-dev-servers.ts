import concurrently, { type Command } from 'concurrently';
import getPort, { portNumbers } from 'get-port';
import { number } from 'yup';

import { runCommand } from '../scripts/command';
import { HEADLESS_ENVIRONMENT, OFFLINE_ENVIRONMENT } from './expo-environment';

const DEFAULT_PHONE_PORT = 8081;
const DEFAULT_PREVIEW_PORT = 8082;
const FALLBACK_PORTS = [...portNumbers(8083, 8089)];
const PARENT_POLL_INTERVAL_MS = 1000;

const previewPortSchema = number()
  .label('PREVIEW_PORT')
  .typeError('${path} must be a number, received "${originalValue}"')
  .integer()
  .min(1024)
  .max(65_535)
  .default(DEFAULT_PREVIEW_PORT);

async function findFreePort(serverName: string, preferredPort: number): Promise<number> {
  const port = await getPort({ port: [preferredPort, ...FALLBACK_PORTS] });
  if (port !== preferredPort) {
    console.log(`Port ${preferredPort} is in use, so the ${serverName} server uses port ${port}.`);
  }
  return port;
}

/** npm forwards a signal only to the script's shell, and dash exits without forwarding it. */
function killOnParentExit(commands: readonly Command[]): void {
  const initialParentId = process.ppid;
  setInterval(() => {
    if (process.ppid === initialParentId) return;
    for (const command of commands) command.kill('SIGTERM');
  }, PARENT_POLL_INTERVAL_MS).unref();
}

runCommand(async () => {
  const preferredPreviewPort = previewPortSchema.validateSync(process.env.PREVIEW_PORT);
  const previewPort = await findFreePort('preview', preferredPreviewPort);
  const phonePort = await findFreePort('phone', DEFAULT_PHONE_PORT);
  console.log(
    `Browser preview: http://localhost:${previewPort} (the first load takes about a minute)`,
  );

  const { commands, result } = concurrently(
    [
      {
        name: 'phone',
        command: `expo start dev/phone --dev-client --port ${phonePort}`,
        env: process.stdout.isTTY ? OFFLINE_ENVIRONMENT : HEADLESS_ENVIRONMENT,
        // Inherits the terminal, for the QR code and the keyboard commands.
        raw: true,
      },
      {
        name: 'preview',
        command: `expo start dev/browser --web --localhost --port ${previewPort}`,
        env: HEADLESS_ENVIRONMENT,
      },
    ],
    { killOthersOn: ['success', 'failure'], successCondition: 'first' },
  );
  killOnParentExit(commands);

  // The failed command has already printed its error.
  await result.catch(() => {
    process.exitCode = 1;
  });
});
