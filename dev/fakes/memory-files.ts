import { md5 } from '@noble/hashes/legacy';
import { bytesToHex } from '@noble/hashes/utils';
import { strFromU8, strToU8, unzipSync } from 'fflate';

import {
  CorruptPackageError,
  DownloadError,
  StorageFullError,
  type Files,
} from '../../src/services/files';

export const MEMORY_URI_PREFIX = 'memory:///';

export interface MemoryFiles extends Files {
  /** File contents by path. A directory exists while it contains a file. */
  contents: ReadonlyMap<string, Uint8Array>;
  setCapacityBytes: (capacityBytes: number) => void;
}

/** A durable copy of the files. */
export interface FilePersistence {
  loadFiles: () => Promise<[path: string, content: Uint8Array][]>;
  saveFile: (path: string, content: Uint8Array) => Promise<void>;
  deleteFile: (path: string) => Promise<void>;
}

export function computeMd5Hex(content: Uint8Array): string {
  return bytesToHex(md5(content));
}

function unzipEntries(archive: Uint8Array): [string, Uint8Array][] {
  try {
    return Object.entries(unzipSync(archive)).filter(([name]) => !name.endsWith('/'));
  } catch (cause) {
    throw new CorruptPackageError('archive is not a valid ZIP archive', { cause });
  }
}

async function fetchBytes(url: string, signal?: AbortSignal): Promise<Uint8Array> {
  const throwConnectionError = (cause: unknown) => {
    throw new DownloadError(null, `Download of ${url} failed`, { cause });
  };
  const response = await fetch(url, { signal }).catch(throwConnectionError);
  if (!response.ok) throw new DownloadError(response.status, `Download of ${url} was refused`);
  return new Uint8Array(await response.arrayBuffer().catch(throwConnectionError));
}

function sumSizes(entries: [string, Uint8Array][]): number {
  return entries.reduce((total, [, content]) => total + content.length, 0);
}

export function createMemoryFiles(persistence?: FilePersistence): MemoryFiles {
  const contents = new Map<string, Uint8Array>();
  let capacityBytes = 31_000_000_000;
  let usedBytes = 0;

  const loadPromise = persistence?.loadFiles().then((entries) => {
    for (const [path, content] of entries) contents.set(path, content);
    usedBytes = sumSizes(entries);
  });

  /** Resolves to the file at `path`, or to the files under it. */
  async function findEntries(path: string): Promise<[string, Uint8Array][]> {
    await loadPromise;
    const content = contents.get(path);
    if (content) return [[path, content]];
    return [...contents].filter(([filePath]) => filePath.startsWith(`${path}/`));
  }

  async function writeFile(path: string, content: string | Uint8Array): Promise<void> {
    await loadPromise;
    const bytes = typeof content === 'string' ? strToU8(content) : content;
    const addedBytes = bytes.length - (contents.get(path)?.length ?? 0);
    if (usedBytes + addedBytes > capacityBytes) {
      throw new StorageFullError(`${path} exceeds capacityBytes ${capacityBytes}`);
    }
    contents.set(path, bytes);
    usedBytes += addedBytes;
    await persistence?.saveFile(path, bytes);
  }

  async function deleteFile(path: string): Promise<void> {
    usedBytes -= contents.get(path)?.length ?? 0;
    contents.delete(path);
    await persistence?.deleteFile(path);
  }

  async function deletePath(path: string): Promise<void> {
    const entries = await findEntries(path);
    await Promise.all(entries.map(([filePath]) => deleteFile(filePath)));
  }

  return {
    contents,
    writeFile,
    deletePath,
    getUri: (path) => MEMORY_URI_PREFIX + path,
    setCapacityBytes(newCapacityBytes) {
      capacityBytes = newCapacityBytes;
    },
    async downloadFile(url, path, { signal, onProgress } = {}) {
      const bytes = await fetchBytes(url, signal);
      await writeFile(path, bytes);
      onProgress?.(bytes.length, bytes.length);
    },
    async unzipArchive(archivePath, directoryPath) {
      await loadPromise;
      const entries = unzipEntries(contents.get(archivePath) ?? new Uint8Array());
      await Promise.all(
        entries.map(([name, content]) => writeFile(`${directoryPath}/${name}`, content)),
      );
    },
    async readText(path) {
      await loadPromise;
      const content = contents.get(path);
      return content ? strFromU8(content) : null;
    },
    async movePath(sourcePath, destinationPath) {
      const entries = await findEntries(sourcePath);
      if (entries.length === 0) throw new Error(`sourcePath ${sourcePath} does not exist`);
      await Promise.all([deletePath(sourcePath), deletePath(destinationPath)]);
      await Promise.all(
        entries.map(([path, content]) =>
          writeFile(destinationPath + path.slice(sourcePath.length), content),
        ),
      );
    },
    async listDirectory(path) {
      const entries = await findEntries(path);
      const depth = path.split('/').length;
      return [...new Set(entries.flatMap(([filePath]) => filePath.split('/')[depth] ?? []))];
    },
    async getSizeBytes(path) {
      const entries = await findEntries(path);
      return entries.length === 0 ? null : sumSizes(entries);
    },
    async computeMd5(path) {
      await loadPromise;
      const content = contents.get(path);
      return content ? computeMd5Hex(content) : null;
    },
    async getFreeBytes() {
      await loadPromise;
      return Math.max(0, capacityBytes - usedBytes);
    },
  };
}
