import { parseArgs } from 'node:util';

import { DATASET_NAMES, type BoundingBox } from '@drone-airspace/contract';

import { parseBounds } from './parse-bounds';
import { resolveUserPath } from './run-command';

const IMPORT_NAMES = [...DATASET_NAMES, 'tfrs'] as const;
type ImportName = (typeof IMPORT_NAMES)[number];

export interface ImportArguments {
  names: ImportName[];
  /** Null for an import from the configured URL. */
  file: { path: string; coverage: BoundingBox | null; retrievedAt?: Date } | null;
  isShrinkAllowed: boolean;
}

export const IMPORT_USAGE = `Usage: npm run import -- DATASET [--file PATH --coverage=AREA [--date DATE]] [--allow-shrink]

  DATASET         all, or one of ${IMPORT_NAMES.join(', ')}
  --file          Reads a local file (also .gz or .zip) instead of the FAA's URL
  --coverage      Where the file is complete: national, or WEST,SOUTH,EAST,NORTH
  --date          When the file was downloaded, YYYY-MM-DD. Default: its modification time
  --allow-shrink  Accepts far fewer records than the version in service has`;

function parseCoverage(text: string | undefined): BoundingBox | null {
  if (text === undefined) {
    throw new Error(
      '--file requires --coverage=national or --coverage=WEST,SOUTH,EAST,NORTH, ' +
        'so that the app can tell missing data from empty airspace',
    );
  }
  return text === 'national' ? null : parseBounds('--coverage', text);
}

function parseDate(text: string): Date {
  const date = new Date(text);
  // The comparison with the text also refuses other formats, and days that the month does not have.
  if (!(date.getTime() <= Date.now()) || date.toISOString().slice(0, 10) !== text) {
    throw new Error(`--date must be YYYY-MM-DD and not in the future, received "${text}"`);
  }
  return date;
}

export function parseImportArguments(args: string[]): ImportArguments {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      file: { type: 'string' },
      coverage: { type: 'string' },
      date: { type: 'string' },
      'allow-shrink': { type: 'boolean', default: false },
    },
  });
  const [selection] = positionals;
  const names = IMPORT_NAMES.filter((name) => selection === 'all' || selection === name);
  if (positionals.length !== 1 || names.length === 0) throw new Error(IMPORT_USAGE);
  const isShrinkAllowed = values['allow-shrink'];
  const hasFileOptions = values.coverage !== undefined || values.date !== undefined;

  if (values.file === undefined) {
    if (hasFileOptions) throw new Error('--coverage and --date require --file');
    return { names, file: null, isShrinkAllowed };
  }
  if (names.length > 1) throw new Error('--file requires a single DATASET, received "all"');
  if (selection === 'tfrs' && hasFileOptions) {
    throw new Error('--coverage and --date do not apply to tfrs');
  }
  const file = {
    path: resolveUserPath(values.file),
    coverage: selection === 'tfrs' ? null : parseCoverage(values.coverage),
    retrievedAt: values.date === undefined ? undefined : parseDate(values.date),
  };
  return { names, file, isShrinkAllowed };
}
