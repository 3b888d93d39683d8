export { resolveUserPath, runCommand } from '../server/src/commands/run-command';
export { getErrorMessage } from '../server/src/error-message';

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
