import { tfrDocumentSchema, type TfrDocument } from '@drone-airspace/contract';
import { array } from 'yup';

import { iterateInTimeSlices, type SliceClock } from '../time-slices';

const envelopeSchema = tfrDocumentSchema.shape({ features: array().required() });

/** Rejects when `json` is invalid. Validating all features at once would delay alerts. */
export async function parseTfrDocument(json: unknown, clock: SliceClock): Promise<TfrDocument> {
  const envelope = envelopeSchema.validateSync(json, { strict: true });
  await iterateInTimeSlices(envelope.features, clock, (feature: unknown) => {
    tfrDocumentSchema.validateSync({ ...envelope, features: [feature] }, { strict: true });
  });
  return json as TfrDocument;
}
