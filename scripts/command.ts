import path from 'node:path';

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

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

/** Returns the entries that `names` selects, or all of them when it is empty. */
export function selectEntries<Value>(
  registry: Record<string, Value>,
  names: readonly string[],
  argumentName: string,
): [string, Value][] {
  const knownNames = Object.keys(registry);
  const unknownName = names.find((name) => !knownNames.includes(name));
  if (unknownName !== undefined) {
    throw new Error(
      `${argumentName} must be one of ${knownNames.join(', ')}; received ${unknownName}`,
    );
  }
  return Object.entries(registry).filter(([name]) => names.length === 0 || names.includes(name));
}
