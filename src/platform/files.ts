import { Directory, File, Paths } from 'expo-file-system';
import { deleteAsync } from 'expo-file-system/legacy';
import { unzip } from 'react-native-zip-archive';

import {
  CorruptPackageError,
  DownloadError,
  StorageFullError,
  type Files,
} from '../services/files';
import { getDataUri } from './data-directory';
import { convertUriToPath } from './file-uri';

/**
 * Neither library has an error code for a full disk, and iOS localizes its messages. A write that
 * fails with less free space than this has failed for that reason.
 */
const LOW_FREE_SPACE_BYTES = 20_000_000;

function getAbsolutePath(path: string): string {
  return convertUriToPath(getDataUri(path));
}

function getFile(path: string): File {
  return new File(getDataUri(path));
}

function findEntry(path: string): File | Directory | null {
  const uri = getDataUri(path);
  const { exists, isDirectory } = Paths.info(uri);
  if (!exists) return null;
  return isDirectory ? new Directory(uri) : new File(uri);
}

function createParentDirectory(path: string): void {
  getFile(path).parentDirectory.create({ intermediates: true, idempotent: true });
}

/** Turns an exception of expo-file-system's synchronous API into a rejection. */
function runAsync<Result>(operation: () => Result): Promise<Result> {
  return Promise.resolve().then(operation);
}

async function runWrite(operation: () => unknown): Promise<void> {
  try {
    await operation();
  } catch (cause) {
    const freeBytes = Paths.availableDiskSpace;
    if (freeBytes >= LOW_FREE_SPACE_BYTES) throw cause;
    throw new StorageFullError(`A write failed with ${freeBytes} bytes free`, { cause });
  }
}

function rejectOnAbort(promise: Promise<unknown>, signal?: AbortSignal): Promise<unknown> {
  return new Promise((resolve, reject) => {
    const handleAbort = () => reject(new Error('signal was aborted'));
    signal?.addEventListener('abort', handleAbort);
    void promise
      .then(resolve, reject)
      .finally(() => signal?.removeEventListener('abort', handleAbort));
  });
}

/** Both platforms report an error status only in the message, as "HTTP 404". */
function parseHttpStatus(error: unknown): number | null {
  const match = /HTTP (\d{3})/.exec(String(error));
  return match ? Number(match[1]) : null;
}

export function createFiles(): Files {
  return {
    getUri: getDataUri,

    downloadFile: (url, path, { signal, onProgress } = {}) =>
      runWrite(async () => {
        createParentDirectory(path);
        const task = File.createDownloadTask(url, getFile(path), {
          signal,
          // An iOS background session waits for connectivity instead of failing.
          sessionType: 'foreground',
          onProgress: ({ bytesWritten, totalBytes }) =>
            onProgress?.(bytesWritten, totalBytes < 0 ? null : totalBytes),
        });
        try {
          // Android never settles a task that is canceled between two reads of the response.
          await rejectOnAbort(task.downloadAsync(), signal);
        } catch (cause) {
          throw new DownloadError(parseHttpStatus(cause), `Download of ${url} failed`, { cause });
        }
      }),

    unzipArchive: (archivePath, directoryPath) =>
      runWrite(async () => {
        createParentDirectory(directoryPath);
        try {
          await unzip(getAbsolutePath(archivePath), getAbsolutePath(directoryPath));
        } catch (cause) {
          throw new CorruptPackageError(`${archivePath} is not a valid ZIP archive`, { cause });
        }
      }),

    async readText(path) {
      const file = getFile(path);
      return file.exists ? await file.text() : null;
    },

    writeFile: (path, content) =>
      runWrite(() => {
        createParentDirectory(path);
        getFile(path).write(content);
      }),

    movePath: (sourcePath, destinationPath) =>
      runWrite(async () => {
        const source = findEntry(sourcePath);
        if (source === null) throw new Error(`sourcePath ${sourcePath} does not exist`);
        // A move onto an existing directory would nest the source inside it.
        findEntry(destinationPath)?.delete();
        createParentDirectory(destinationPath);
        const uri = getDataUri(destinationPath);
        await source.move(source instanceof Directory ? new Directory(uri) : new File(uri));
      }),

    // `Directory.delete` is synchronous, and would delay alerts while it deletes an area's tiles.
    deletePath: (path) => deleteAsync(getDataUri(path), { idempotent: true }),

    listDirectory: (path) =>
      runAsync(() => {
        const entry = findEntry(path);
        return entry instanceof Directory ? entry.list().map((child) => child.name) : [];
      }),

    getSizeBytes: (path) => runAsync(() => findEntry(path)?.size ?? null),

    computeMd5: (path) => runAsync(() => getFile(path).md5),

    getFreeBytes: () => runAsync(() => Paths.availableDiskSpace),
  };
}
