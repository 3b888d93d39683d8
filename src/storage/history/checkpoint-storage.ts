import { number, object } from 'yup';

import type { RetentionCheckpoint } from '../../core/history/retention';
import type { KeyValueStore } from '../../services/system';
import { parseJson, serializeValue } from './versioned-json';

const STORAGE_KEY = 'history.retentionCheckpoint';

const checkpointSchema = object({
  confirmedEpochMs: number().required(),
  pendingEpochMs: number().required(),
}).required();

/** Resolves to null when there is no valid checkpoint. */
export async function readCheckpoint(store: KeyValueStore): Promise<RetentionCheckpoint | null> {
  const json = await store.getItem(STORAGE_KEY);
  return json === null ? null : parseJson(json, (value) => checkpointSchema.validateSync(value));
}

export function writeCheckpoint(
  store: KeyValueStore,
  checkpoint: RetentionCheckpoint,
): Promise<void> {
  return store.setItem(STORAGE_KEY, serializeValue(checkpoint));
}
