import { existsSync } from 'node:fs';

import { resolveUserPath } from '../../scripts/command';

export function getDataDirectory(): string {
  const configuredPath = process.env.CONFORMANCE_DATA_DIRECTORY;
  if (!configuredPath) {
    throw new Error(
      'CONFORMANCE_DATA_DIRECTORY is not set. Set it to the directory that has one subdirectory of reference data per suite.',
    );
  }
  const dataDirectory = resolveUserPath(configuredPath);
  if (!existsSync(dataDirectory)) {
    throw new Error(`CONFORMANCE_DATA_DIRECTORY does not exist: ${dataDirectory}`);
  }
  return dataDirectory;
}
