import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { gzipSync } from 'node:zlib';

import { readLocalFile } from './archives';

/** Concurrent reads vary the order of the file's end and the decompression error. */
const READ_COUNT = 100;
const TIMEOUT_MS = 30_000;

let directory;
beforeAll(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'archives-'));
});
afterAll(() => rm(directory, { recursive: true }));

async function readWithBackpressure(filePath) {
  for await (const chunk of readLocalFile(filePath)) await yieldToEventLoop(chunk);
}

it(
  'rejects every read of a truncated gzip file',
  async () => {
    const filePath = path.join(directory, 'truncated.csv.gz');
    await writeFile(filePath, gzipSync('OAS,CITY\r\n'.repeat(50)).subarray(0, -10));

    const results = await Promise.allSettled(
      Array.from({ length: READ_COUNT }, () => readWithBackpressure(filePath)),
    );

    expect(new Set(results.map(({ reason }) => reason?.message))).toEqual(
      new Set(['unexpected end of file']),
    );
  },
  TIMEOUT_MS,
);
