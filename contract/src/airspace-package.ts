import { array, number, object, string, type ObjectSchema } from 'yup';

import { FEATURE_SCHEMAS } from './airspace-feature-schemas';
import {
  PACKAGE_LAYERS,
  type CellFeatures,
  type FeatureByLayer,
  type PackageLayer,
} from './airspace-features';
import { CELL_ID_PATTERN } from './cell-grid';

const AIRSPACE_FORMAT_VERSION = 1;
export const AIRSPACE_MANIFEST_FILE_NAME = 'manifest.json';

/** Bounds the time for which one file blocks the app's thread. Only a single feature exceeds it. */
const MAX_FILE_LENGTH = 64_000;

interface AirspaceManifestFile<Layer extends PackageLayer = PackageLayer> {
  /** The name of a GeoJSON FeatureCollection in the root of the archive. */
  name: string;
  layer: Layer;
  featureCount: number;
}

/** Holds no date or dataset version, so that an unchanged cell keeps its checksum and its URL. */
interface AirspaceManifest {
  formatVersion: number;
  cellId: string;
  files: AirspaceManifestFile[];
}

export const airspaceManifestSchema: ObjectSchema<AirspaceManifest> = object({
  formatVersion: number().oneOf([AIRSPACE_FORMAT_VERSION]).required(),
  cellId: string().matches(CELL_ID_PATTERN).required(),
  files: array(
    object({
      name: string()
        .matches(/^[\w-]+\.geojson$/)
        .required(),
      layer: string().oneOf(PACKAGE_LAYERS).required(),
      featureCount: number().integer().min(1).required(),
    }),
  ).required(),
});

const featureCollectionSchema = object({ features: array().required() }).strict().required();

/**
 * Parses one file of a package whose checksum has been verified. One program wrote all its features,
 * so only the first is validated: yup would take many times as long as storing the file.
 */
export function parseAirspaceFile<Layer extends PackageLayer>(
  file: AirspaceManifestFile<Layer>,
  text: string,
): FeatureByLayer[Layer][] {
  const { features } = featureCollectionSchema.validateSync(JSON.parse(text));
  if (features.length !== file.featureCount) {
    throw new Error(
      `${file.name} must have ${file.featureCount} features, found ${features.length}`,
    );
  }
  FEATURE_SCHEMAS[file.layer].validateSync(features[0], { strict: true });
  return features as FeatureByLayer[Layer][];
}

function splitIntoChunks(featureTexts: string[]): string[][] {
  const chunks: string[][] = [];
  let chunk: string[] = [];
  let chunkLength = Infinity;
  for (const json of featureTexts) {
    if (chunkLength + json.length > MAX_FILE_LENGTH) {
      chunk = [];
      chunkLength = 0;
      chunks.push(chunk);
    }
    chunk.push(json);
    chunkLength += json.length;
  }
  return chunks;
}

/** Like `serializeAirspacePackage`, for features that are already JSON text. */
export function assembleAirspacePackage(
  cellId: string,
  getFeatureTexts: (layer: PackageLayer) => string[],
): Record<string, string> {
  const manifest: AirspaceManifest = { formatVersion: AIRSPACE_FORMAT_VERSION, cellId, files: [] };
  const textByFileName: Record<string, string> = {};
  for (const layer of PACKAGE_LAYERS) {
    splitIntoChunks(getFeatureTexts(layer)).forEach((chunk, index) => {
      const name = `${layer}-${index}.geojson`;
      manifest.files.push({ name, layer, featureCount: chunk.length });
      textByFileName[name] = `{"type":"FeatureCollection","features":[${chunk.join(',')}]}`;
    });
  }
  return { [AIRSPACE_MANIFEST_FILE_NAME]: JSON.stringify(manifest), ...textByFileName };
}

/** Returns the text of each file of a cell's package, the manifest included, by file name. */
export function serializeAirspacePackage(
  cellId: string,
  features: CellFeatures,
): Record<string, string> {
  return assembleAirspacePackage(cellId, (layer) =>
    features[layer].map((feature) => JSON.stringify(feature)),
  );
}
