import {
  AIRSPACE_MANIFEST_FILE_NAME,
  airspaceManifestSchema,
  parseAirspaceFile,
} from '@drone-airspace/contract';

import { addCellFeatures, createCellIndex, type CellIndex } from '../../core/airspace/cell-index';
import { CorruptPackageError } from '../../services/files';

/** Throws `CorruptPackageError` when `text` is missing or `parseText` rejects it. */
export function parseDocument<Result>(
  name: string,
  text: string | null,
  parseText: (text: string) => Result,
): Result {
  if (text === null) throw new CorruptPackageError(`${name} is missing`);
  try {
    return parseText(text);
  } catch (cause) {
    throw new CorruptPackageError(`${name} is invalid`, { cause });
  }
}

/**
 * Validates and indexes a package, one file at a time. `readFile` is a native call, so traffic
 * reports are handled between files without a timer, which Android would pause.
 */
export async function readPackage(
  readFile: (name: string) => Promise<string | null>,
): Promise<CellIndex> {
  const manifest = parseDocument(
    AIRSPACE_MANIFEST_FILE_NAME,
    await readFile(AIRSPACE_MANIFEST_FILE_NAME),
    (text) => airspaceManifestSchema.validateSync(JSON.parse(text), { strict: true }),
  );
  const index = createCellIndex();
  for (const file of manifest.files) {
    parseDocument(file.name, await readFile(file.name), (text) => {
      addCellFeatures(index, file.layer, parseAirspaceFile(file, text));
    });
  }
  return index;
}
