import { createReadStream } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream';
import { crc32, createGunzip } from 'node:zlib';

import yauzl, { type Entry } from 'yauzl';

const NATIONAL_OBSTACLES_PATTERN = /(^|\/)DOF\.(CSV|DAT)$/i;
/** Excludes the `._` metadata files that macOS adds to an archive. */
const DATA_FILE_PATTERN = /(^|\/)[^./][^/]*\.(csv|dat|geojson|json)$/i;

/** The 56-day obstacle archive also holds regional files and a list of changes. */
function selectDataEntry(entries: Entry[]): Entry {
  const dataEntries = entries.filter(({ fileName }) => DATA_FILE_PATTERN.test(fileName));
  const entry =
    dataEntries.length === 1
      ? dataEntries[0]
      : dataEntries.find(({ fileName }) => NATIONAL_OBSTACLES_PATTERN.test(fileName));
  if (entry === undefined) {
    throw new Error(
      `The archive must contain DOF.CSV, DOF.DAT or one data file, found ${dataEntries.length}`,
    );
  }
  return entry;
}

/** Streams the data file of a ZIP archive, and verifies its checksum, which yauzl does not. */
export async function* readZipArchive(archive: Buffer): AsyncIterable<Buffer> {
  const zipFile = await yauzl.fromBufferPromise(archive);
  const entries: Entry[] = [];
  for await (const entry of zipFile.eachEntry()) entries.push(entry);

  const entry = selectDataEntry(entries);
  const chunks: AsyncIterable<Buffer> = await zipFile.openReadStreamPromise(entry);
  let checksum = 0;
  for await (const chunk of chunks) {
    checksum = crc32(chunk, checksum);
    yield chunk;
  }
  if (checksum !== entry.crc32) throw new Error(`${entry.fileName} does not match its CRC-32`);
}

/** `Readable.compose` can lose the error of a truncated file, and then never ends. */
function readGzipFile(filePath: string): AsyncIterable<Buffer> {
  // An error destroys the returned stream, which reports it to its reader.
  return pipeline(createReadStream(filePath), createGunzip(), () => undefined);
}

/** Streams a file, decompressed if its name ends in .gz or .zip. */
export async function* readLocalFile(filePath: string): AsyncIterable<Buffer> {
  const extension = path.extname(filePath).toLowerCase();
  if (extension === '.zip') yield* readZipArchive(await readFile(filePath));
  else if (extension === '.gz') yield* readGzipFile(filePath);
  else yield* createReadStream(filePath);
}
