import { tfrDocumentSchema, type TfrDocument } from '@drone-airspace/contract';
import { array, object } from 'yup';

const featureListSchema = object({ features: array().required() }).required();

/**
 * Returns a function that validates a TFR document, and throws when it is invalid. It skips the
 * features of the previous document, because few change and validation blocks the thread.
 */
export function createTfrParser(): (json: unknown) => TfrDocument {
  let validFeatureTexts = new Set<string>();

  return (json) => {
    const document = featureListSchema.validateSync(json, { strict: true });
    const entries = document.features.map((feature: unknown) => ({
      feature,
      text: JSON.stringify(feature),
    }));
    const features = entries
      .filter(({ text }) => !validFeatureTexts.has(text))
      .map(({ feature }) => feature);
    tfrDocumentSchema.validateSync({ ...document, features }, { strict: true });
    validFeatureTexts = new Set(entries.map(({ text }) => text));
    return json as TfrDocument;
  };
}
