import { crc32, deflateRawSync } from 'node:zlib';

import {
  AIRSPACE_MANIFEST_FILE_NAME,
  airspaceManifestSchema,
  parseAirspaceFile,
  type CellFeatures,
  type PackageLayer,
} from '@drone-airspace/contract';
import { strFromU8, unzipSync, Zip, type ZipInputFile } from 'fflate';

import { ZIP_ENTRY_TIME } from '../zip-entry-time';

const DEFLATE_METHOD = 8;
/** Small chunks, because each zlib call retains one until a full garbage collection. */
const DEFLATE_OPTIONS = { level: 3, chunkSize: 4_096 };

/** fflate writes the container. The entries are compressed by zlib, which is several times faster. */
export function createPackageArchive(textByFileName: Record<string, string>) {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error !== null) throw error;
    chunks.push(chunk);
  });
  let unpackedSizeBytes = 0;
  for (const [filename, text] of Object.entries(textByFileName)) {
    const bytes = Buffer.from(text);
    const entry: ZipInputFile = {
      filename,
      size: bytes.length,
      crc: crc32(bytes),
      compression: DEFLATE_METHOD,
      mtime: ZIP_ENTRY_TIME,
    };
    zip.add(entry);
    entry.ondata?.(null, deflateRawSync(bytes, DEFLATE_OPTIONS), true);
    unpackedSizeBytes += bytes.length;
  }
  zip.end();
  return { archive: Buffer.concat(chunks), unpackedSizeBytes };
}

export function parsePackageArchive(archive: Uint8Array): CellFeatures {
  const entries = unzipSync(archive);

  function readEntry(name: string): string {
    const bytes = entries[name];
    if (bytes === undefined) throw new Error(`The package has no file ${name}`);
    return strFromU8(bytes);
  }

  const { files } = airspaceManifestSchema.validateSync(
    JSON.parse(readEntry(AIRSPACE_MANIFEST_FILE_NAME)),
  );

  function readLayer<Layer extends PackageLayer>(layer: Layer) {
    return files
      .filter((file) => file.layer === layer)
      .flatMap((file) => parseAirspaceFile({ ...file, layer }, readEntry(file.name)));
  }

  return {
    airspace: readLayer('airspace'),
    obstructions: readLayer('obstructions'),
    airports: readLayer('airports'),
    facilityMap: readLayer('facilityMap'),
  };
}
