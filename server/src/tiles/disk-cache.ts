import { randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { LRUCache } from 'lru-cache';

interface DiskCacheEntry {
  body: Buffer;
  expiresAtEpochMs: number;
}

interface IndexEntry {
  filePath: string;
  expiresAtEpochMs: number;
}

/** Keys consist of letters, digits and hyphens. */
interface DiskCache {
  /** Returns null for an entry that is absent, expired or unreadable. */
  readEntry: (key: string, nowEpochMs: number) => Promise<DiskCacheEntry | null>;
  writeEntry: (key: string, entry: DiskCacheEntry) => Promise<void>;
}

/** The cache touches no file with another name. The groups are the key and the expiry time. */
const ENTRY_FILE_PATTERN = /^([\w-]+)\.(\d+)\.tile-cache$/;
const TEMPORARY_FILE_SUFFIX = '.tile-cache-partial';

/** Opens a cache that deletes its least recently used files when they exceed `maxSizeBytes`. */
export async function openDiskCache(directory: string, maxSizeBytes: number): Promise<DiskCache> {
  const index = new LRUCache<string, IndexEntry>({
    maxSize: maxSizeBytes,
    dispose: ({ filePath }) => rmSync(filePath, { force: true }),
  });

  await mkdir(directory, { recursive: true });
  for (const fileName of await readdir(directory)) {
    const filePath = path.join(directory, fileName);
    if (fileName.endsWith(TEMPORARY_FILE_SUFFIX)) await rm(filePath, { force: true });
    const [, key, expiryText] = ENTRY_FILE_PATTERN.exec(fileName) ?? [];
    if (key === undefined) continue;
    const { size } = await stat(filePath);
    if (size === 0 || size > maxSizeBytes) await rm(filePath);
    else index.set(key, { filePath, expiresAtEpochMs: Number(expiryText) }, { size });
  }

  return {
    async readEntry(key, nowEpochMs) {
      const entry = index.get(key);
      if (entry === undefined || entry.expiresAtEpochMs <= nowEpochMs) return null;
      const body = await readFile(entry.filePath).catch(() => null);
      return body === null ? null : { body, expiresAtEpochMs: entry.expiresAtEpochMs };
    },
    async writeEntry(key, { body, expiresAtEpochMs }) {
      index.delete(key);
      if (body.length > maxSizeBytes) return;
      const filePath = path.join(directory, `${key}.${expiresAtEpochMs}.tile-cache`);
      const temporaryPath = path.join(directory, randomUUID() + TEMPORARY_FILE_SUFFIX);
      try {
        await writeFile(temporaryPath, body, { flush: true });
        await rename(temporaryPath, filePath);
      } finally {
        await rm(temporaryPath, { force: true });
      }
      index.set(key, { filePath, expiresAtEpochMs }, { size: body.length });
    },
  };
}
