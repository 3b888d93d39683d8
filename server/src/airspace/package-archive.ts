import { buffer } from 'node:stream/consumers';

import {
  AIRSPACE_MANIFEST_FILE_NAME,
  airspaceManifestSchema,
  parseAirspaceFile,
  type CellFeatures,
  type PackageLayer,
} from '@drone-airspace/contract';
import { strFromU8, unzipSync } from 'fflate';
import { ZipFile } from 'yazl';

/** ZIP stores local time. A constant makes equal content give an equal archive. */
const ENTRY_TIME = new Date(2000, 0, 1);

/** Uses yazl, which compresses on the thread pool, so that the process keeps answering requests. */
export async function createPackageArchive(textByFileName: Record<string, string>) {
  const zipFile = new ZipFile();
  let unpackedSizeBytes = 0;
  for (const [name, text] of Object.entries(textByFileName)) {
    const bytes = Buffer.from(text);
    zipFile.addBuffer(bytes, name, { mtime: ENTRY_TIME, forceDosTimestamp: true });
    unpackedSizeBytes += bytes.length;
  }
  zipFile.end();
  return { archive: await buffer(zipFile.outputStream), unpackedSizeBytes };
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
