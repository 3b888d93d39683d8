export class StorageFullError extends Error {
  override name = 'StorageFullError';
}

/** The content of a downloaded package is damaged. Downloading it again may succeed. */
export class CorruptPackageError extends Error {
  override name = 'CorruptPackageError';
}

export class DownloadError extends Error {
  override name = 'DownloadError';
  /** Null when the connection failed before the response was complete. */
  readonly httpStatus: number | null;

  constructor(httpStatus: number | null, message: string, options?: ErrorOptions) {
    super(message, options);
    this.httpStatus = httpStatus;
  }
}

interface DownloadOptions {
  signal?: AbortSignal;
  /** `totalBytes` is null when the response has no Content-Length. */
  onProgress?: (receivedBytes: number, totalBytes: number | null) => void;
}

/**
 * The app's downloaded files, which backups exclude. Paths are relative, use `/` and have no
 * trailing separator. Operations that write create missing parent directories, and reject with
 * `StorageFullError` on a full disk.
 */
export interface Files {
  /** Rejects with `DownloadError`, also after an abort. A partial file can remain at `path`. */
  downloadFile: (url: string, path: string, options?: DownloadOptions) => Promise<void>;
  /** Adds the entries to `directoryPath`. Rejects with `CorruptPackageError`. */
  unzipArchive: (archivePath: string, directoryPath: string) => Promise<void>;
  /** Resolves to null when the file does not exist. */
  readText: (path: string) => Promise<string | null>;
  writeFile: (path: string, content: string | Uint8Array) => Promise<void>;
  /** Renames a file or a directory, and replaces whatever is at `destinationPath`. */
  movePath: (sourcePath: string, destinationPath: string) => Promise<void>;
  /** Deletes a file or a directory tree, if it exists. */
  deletePath: (path: string) => Promise<void>;
  /** Resolves to the names of the direct children; empty when the directory does not exist. */
  listDirectory: (path: string) => Promise<string[]>;
  /** Resolves to the size of a file or a directory tree; null when it does not exist. */
  getSizeBytes: (path: string) => Promise<number | null>;
  /** Resolves to the hexadecimal checksum of a file; null when it does not exist. */
  computeMd5: (path: string) => Promise<string | null>;
  getFreeBytes: () => Promise<number>;
  /** Returns an absolute URI. It changes with iOS app updates, so it must not be stored. */
  getUri: (path: string) => string;
}
