import { Readable } from 'node:stream';

import type { DatasetName } from '@drone-airspace/contract';

import {
  buildObstacleCsv,
  buildObstacleLine,
  formatObstacleNumber,
} from '../../dev/server/faa/faa-records';
import { importDataset, type ImportOptions } from '../../server/src/imports/import-dataset';
import type { DatasetSource } from '../../server/src/imports/source-record';
import { readGeoJsonFile } from '../../server/src/imports/sources/geojson-file';
import { readObstacleFile } from '../../server/src/imports/sources/obstacle-file';
import type { TestServer } from './test-server';

type Options = ImportOptions & Partial<DatasetSource>;

function importBatches(
  { context }: TestServer,
  dataset: DatasetName,
  batches: DatasetSource['batches'],
  options?: Options,
) {
  const source = { batches, coverage: null, retrievedAt: new Date(), editedAt: null, ...options };
  return importDataset(context.pool, dataset, source, options);
}

export function importFeatures(
  server: TestServer,
  dataset: DatasetName,
  features: unknown[],
  options?: Options,
) {
  const bytes = Buffer.from(JSON.stringify({ type: 'FeatureCollection', features }));
  return importBatches(server, dataset, readGeoJsonFile(Readable.from([bytes])), options);
}

export function importObstacleLines(server: TestServer, lines: string[], options?: Options) {
  const bytes = Buffer.from(buildObstacleCsv(lines));
  return importBatches(server, 'obstacles', readObstacleFile(Readable.from([bytes])), options);
}

export function buildObstacleLines(lineCount: number): string[] {
  return Array.from({ length: lineCount }, (_, index) =>
    buildObstacleLine({ OAS: formatObstacleNumber(index) }),
  );
}

/** Returns the database to its state before any import, much faster than creating another. */
export async function clearAirspace({ context }: TestServer): Promise<void> {
  await context.pool.query(
    'DELETE FROM feature; DELETE FROM airspace_package; DELETE FROM catalog',
  );
}
