import type { DatasetName } from '@drone-airspace/contract';

import { parseConfig } from '../config';
import { getErrorMessage } from '../error-message';
import { importDataset, type ImportProgress } from '../imports/import-dataset';
import { openFileSource, openLiveSource } from '../imports/sources/open-source';
import { createLogger } from '../logger';
import { openServerContext, type ServerContext } from '../server-context';
import { importLiveTfrs, importLocalTfrs } from '../tfr/import-tfrs';
import { createUpstreamClient } from '../upstream/upstream-client';
import { IMPORT_USAGE, parseImportArguments, type ImportArguments } from './import-arguments';
import { runCommand } from './run-command';

const PROGRESS_INTERVAL_MS = 1_000;

function formatProgress(progress: ImportProgress): string {
  switch (progress.phase) {
    case 'waiting':
      return 'waiting for another import to finish';
    case 'reading':
      return `read ${progress.readCount} records`;
    case 'packaging':
      return `packaged ${progress.packagedCellCount} of ${progress.changedCellCount} cells`;
  }
}

function createProgressPrinter(dataset: DatasetName) {
  let lastPrintedAtMs = 0;
  return (progress: ImportProgress) => {
    if (Date.now() - lastPrintedAtMs < PROGRESS_INTERVAL_MS) return;
    lastPrintedAtMs = Date.now();
    console.error(`${dataset}: ${formatProgress(progress)}`);
  };
}

async function runDatasetImport(
  { config, pool }: ServerContext,
  dataset: DatasetName,
  { file, isShrinkAllowed }: ImportArguments,
): Promise<void> {
  const client = createUpstreamClient({ userAgent: config.UPSTREAM_USER_AGENT });
  try {
    const source =
      file === null
        ? await openLiveSource(dataset, config, client)
        : await openFileSource(dataset, file.path, file.coverage, file.retrievedAt);
    const onProgress = createProgressPrinter(dataset);
    const result = await importDataset(pool, dataset, source, { isShrinkAllowed, onProgress });
    console.log(
      `${dataset}: published ${result.recordCount} records in catalog version ${result.catalogVersion} ` +
        `(skipped: ${result.skippedCount}, rejected: ${result.rejectedCount}, ` +
        `changed cells: ${result.changedCellCount})`,
    );
    for (const rejection of result.rejections) console.log(`  rejected ${rejection}`);
  } finally {
    await client.close();
  }
}

async function runTfrImport(context: ServerContext, { file }: ImportArguments): Promise<void> {
  const { noticeCount, warnings } =
    file === null ? await importLiveTfrs(context) : await importLocalTfrs(context, file.path);
  console.log([`tfrs: published ${noticeCount} notices`, ...warnings].join('\n  '));
}

runCommand(async () => {
  const args = process.argv.slice(2);
  if (args.includes('--help')) {
    console.log(IMPORT_USAGE);
    return;
  }
  const importArguments = parseImportArguments(args);
  const config = parseConfig(process.env);
  // Logs and progress go to stderr, so that stdout has only the results.
  const context = await openServerContext(config, createLogger(config.LOG_LEVEL, process.stderr));
  for (const name of importArguments.names) {
    try {
      if (name === 'tfrs') await runTfrImport(context, importArguments);
      else await runDatasetImport(context, name, importArguments);
    } catch (error) {
      console.error(`${name}: the import failed and changed nothing. ${getErrorMessage(error)}`);
      process.exitCode = 1;
    }
  }
  await context.pool.end();
});
