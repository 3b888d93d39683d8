import path from 'node:path';

import { getErrorMessage } from '../error-message';

/** Resolves against the directory where the user typed the command; npm runs it in the root. */
export function resolveUserPath(userPath: string): string {
  return path.resolve(process.env.INIT_CWD ?? '', userPath);
}

/** Runs the body of a command. A failure prints its message to stderr and sets exit code 1. */
export function runCommand(main: () => void | Promise<void>): void {
  Promise.resolve()
    .then(main)
    .catch((error: unknown) => {
      console.error(getErrorMessage(error));
      process.exitCode = 1;
    });
}
