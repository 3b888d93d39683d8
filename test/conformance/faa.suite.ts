import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { DatasetName } from '@drone-airspace/contract';

import { importDataset } from '../../server/src/imports/import-dataset';
import { openFileSource } from '../../server/src/imports/sources/open-source';
import { clearAirspace, importFeatures } from '../server/airspace-imports';
import { createTestServer, type TestServer } from '../server/test-server';
import type { ConformanceCase } from './conformance-suite';
import {
  verifyAirspace,
  verifyCycle,
  verifyFacilityMap,
  verifyObstacle,
  verifySecurityAreas,
  verifyStadiums,
  type Answer,
  type FaaAnswers,
} from './faa-answers';
import { listTfrCases } from './tfr-cases';

/** The first match applies. Any other file has a format that the server does not import. */
const DATASET_PATTERNS: [RegExp, DatasetName][] = [
  [/^class-airspace\/boundary/, 'boundary-airspace'],
  [/^class-airspace\/.*json/, 'class-airspace'],
  [/^special-use\//, 'special-use'],
  [/^uas-restrictions\/(DoD|national-security)/, 'national-security'],
  [/^uas-restrictions\/Part_Time/, 'part-time-national-security'],
  [/^uas-restrictions\/stadiums/i, 'stadiums'],
  [/^airports\/.*json/, 'airports'],
  [/^facility-map\//, 'facility-map'],
  [/^obstacles\//, 'obstacles'],
];

/** One page of a longer query is refused as truncated, so its features are imported on their own. */
async function importFile(server: TestServer, dataset: DatasetName, filePath: string) {
  await clearAirspace(server);
  try {
    return await importDataset(
      server.context.pool,
      dataset,
      await openFileSource(dataset, filePath, null),
    );
  } catch (error) {
    if (!String(error).includes('exceededTransferLimit')) throw error;
    const { features } = JSON.parse(readFileSync(filePath, 'utf8')) as { features: unknown[] };
    return importFeatures(server, dataset, features);
  }
}

function listAnswerCases(server: TestServer, answers: FaaAnswers, file: string): ConformanceCase[] {
  function createCases<Item extends Answer>(
    items: Item[],
    verify: (server: TestServer, item: Item) => Promise<void>,
  ) {
    return items
      .filter((item) => item.file === file)
      .map((item) => ({
        name: `${file} at ${item.lat}, ${item.lon}`,
        verify: () => verify(server, item),
      }));
  }
  return [
    ...createCases([...answers.classAirspace, ...answers.specialUse], verifyAirspace),
    ...createCases(answers.facilityMap, verifyFacilityMap),
    ...createCases(answers.nationalSecurity, verifySecurityAreas),
    ...createCases(answers.stadiums, verifyStadiums),
    ...createCases(answers.obstacles, verifyObstacle),
  ];
}

export async function* listCases(suiteDirectory: string): AsyncIterable<ConformanceCase> {
  const answers = JSON.parse(
    readFileSync(path.join(suiteDirectory, 'expected.json'), 'utf8'),
  ) as FaaAnswers;
  for (const answer of answers.cycles) {
    yield { name: `cycle at ${answer.instant}`, verify: () => verifyCycle(answer) };
  }

  const server = await createTestServer();
  try {
    for (const [file, recordCount] of Object.entries(answers.recordCounts)) {
      const [, dataset] = DATASET_PATTERNS.find(([pattern]) => pattern.test(file)) ?? [];
      if (dataset === undefined) continue;
      // Cases run in order, so this import precedes the file's answers.
      yield {
        name: `${file} import`,
        async verify() {
          const { readCount, rejections } = await importFile(
            server,
            dataset,
            path.join(suiteDirectory, file),
          );
          assert.deepEqual({ readCount, rejections }, { readCount: recordCount, rejections: [] });
        },
      };
      yield* listAnswerCases(server, answers, file);
    }
  } finally {
    await server.close();
  }
  yield* listTfrCases(suiteDirectory);
}
