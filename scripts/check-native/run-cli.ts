import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.join(__dirname, '../..');

/** Runs an installed command line tool offline and returns its stdout. */
export function runCli(
  command: string,
  args: string[],
  workingDirectory = PROJECT_DIRECTORY,
): string {
  return execFileSync(path.join(PROJECT_DIRECTORY, 'node_modules/.bin', command), args, {
    cwd: workingDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}
