import { existsSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { getErrorMessage, resolveUserPath, runCommand } from '../../scripts/command';
import { SUITE_LOADERS } from './suites';

const MAX_PRINTED_FAILURES_PER_SUITE = 20;

interface SuiteResult {
  passedCount: number;
  failures: string[];
}

function getDataDirectory(): string {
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

async function runSuite(
  loadSuite: (typeof SUITE_LOADERS)[string],
  suiteDirectory: string,
): Promise<SuiteResult> {
  const result: SuiteResult = { passedCount: 0, failures: [] };
  try {
    const suite = await loadSuite();
    for await (const { name, verify } of suite.listCases(suiteDirectory)) {
      try {
        await verify();
        result.passedCount += 1;
      } catch (error) {
        result.failures.push(`${name}: ${getErrorMessage(error)}`);
      }
    }
  } catch (error) {
    result.failures.push(getErrorMessage(error));
  }
  if (result.passedCount + result.failures.length === 0) {
    result.failures.push(`No records found in ${suiteDirectory}`);
  }
  return result;
}

runCommand(async () => {
  const { positionals: suiteNames } = parseArgs({ allowPositionals: true });
  const knownNames = Object.keys(SUITE_LOADERS);
  const unknownName = suiteNames.find((name) => !knownNames.includes(name));
  if (unknownName !== undefined) {
    throw new Error(`SUITE must be one of ${knownNames.join(', ')}; received ${unknownName}`);
  }
  const dataDirectory = getDataDirectory();

  let totalPassedCount = 0;
  let totalFailedCount = 0;
  for (const [name, loadSuite] of Object.entries(SUITE_LOADERS)) {
    if (suiteNames.length > 0 && !suiteNames.includes(name)) continue;
    const { passedCount, failures } = await runSuite(loadSuite, path.join(dataDirectory, name));
    for (const failure of failures.slice(0, MAX_PRINTED_FAILURES_PER_SUITE)) {
      console.log(`FAIL ${name}: ${failure}`);
    }
    console.log(`${name}: ${passedCount} of ${passedCount + failures.length} cases agree`);
    totalPassedCount += passedCount;
    totalFailedCount += failures.length;
  }

  console.log(`${totalPassedCount} passed, ${totalFailedCount} failed`);
  if (totalFailedCount > 0) process.exitCode = 1;
});
