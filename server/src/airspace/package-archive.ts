import {
  AIRSPACE_MANIFEST_FILE_NAME,
  airspaceManifestSchema,
  parseAirspaceFile,
  type CellFeatures,
  type PackageLayer,
} from '@drone-airspace/contract';
import { strFromU8, unzipSync, zipSync } from 'fflate';

/** ZIP stores local time. A constant makes equal content give an equal archive. */
const ENTRY_TIME = new Date(2000, 0, 1);

/** Node's zlib, with one context per file, adds about 200 MB to the peak of a national import. */
export function createPackageArchive(textByFileName: Record<string, string>) {
  const files = Object.entries(textByFileName).map(
    ([name, text]) => [name, Buffer.from(text)] as const,
  );
  return {
    archive: Buffer.from(zipSync(Object.fromEntries(files), { level: 3, mtime: ENTRY_TIME })),
    unpackedSizeBytes: files.reduce((total, [, bytes]) => total + bytes.length, 0),
  };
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
