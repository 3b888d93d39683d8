import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { openDiskCache } from './disk-cache';

const TEN_BYTE_ENTRY = { body: Buffer.from('0123456789'), expiresAtEpochMs: 1000 };

let directory;

beforeEach(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'disk-cache-'));
});

afterEach(() => rm(directory, { recursive: true }));

async function createCache(maxSizeBytes, keys) {
  const cache = await openDiskCache(directory, maxSizeBytes);
  for (const key of keys) await cache.writeEntry(key, TEN_BYTE_ENTRY);
  return cache;
}

it('deletes the least recently used file when the size limit is exceeded', async () => {
  const cache = await createCache(25, ['first', 'second']);
  await cache.readEntry('first', 0);

  await cache.writeEntry('third', TEN_BYTE_ENTRY);

  expect(await readdir(directory)).toEqual(['first.1000.tile-cache', 'third.1000.tile-cache']);
});

it('applies a lower size limit to the files of an earlier process', async () => {
  await createCache(100, ['first', 'second', 'third']);

  await openDiskCache(directory, 10);

  expect(await readdir(directory)).toHaveLength(1);
});

it('does not store an entry that exceeds the size limit', async () => {
  await createCache(9, ['first']);

  expect(await readdir(directory)).toEqual([]);
});

it('deletes the file of a replaced entry', async () => {
  const cache = await createCache(100, ['first']);

  await cache.writeEntry('first', { ...TEN_BYTE_ENTRY, expiresAtEpochMs: 2000 });

  expect(await readdir(directory)).toEqual(['first.2000.tile-cache']);
});

it('returns null for an expired entry', async () => {
  const cache = await createCache(100, ['first']);

  expect(await cache.readEntry('first', 1000)).toBeNull();
});

it('returns null for an entry whose file was deleted', async () => {
  const cache = await createCache(100, ['first']);
  await rm(path.join(directory, 'first.1000.tile-cache'));

  expect(await cache.readEntry('first', 0)).toBeNull();
});

it('deletes an interrupted write, and no unrelated file', async () => {
  await writeFile(path.join(directory, 'abc.tile-cache-partial'), 'x');
  await writeFile(path.join(directory, 'notes.txt'), 'longer than the size limit');

  await openDiskCache(directory, 10);

  expect(await readdir(directory)).toEqual(['notes.txt']);
});
