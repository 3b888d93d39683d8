import path from 'node:path';
import { parseArgs } from 'node:util';

import { getErrorMessage, runCommand, selectEntries } from '../../scripts/command';
import { getDataDirectory } from './data-directory';
import { SUITE_LOADERS } from './suites';

const MAX_PRINTED_FAILURES_PER_SUITE = 20;

interface SuiteResult {
  passedCount: number;
  failures: string[];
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
  const selectedSuites = selectEntries(SUITE_LOADERS, suiteNames, 'SUITE');
  const dataDirectory = getDataDirectory();

  let totalPassedCount = 0;
  let totalFailedCount = 0;
  for (const [name, loadSuite] of selectedSuites) {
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
