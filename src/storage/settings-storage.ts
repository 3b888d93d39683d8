import { mixed, number, object } from 'yup';

import { restoreSettings } from '../core/settings/restore-settings';
import { DEFAULT_SETTINGS, type Settings } from '../core/settings/settings';
import { isRecord } from '../core/settings/settings-schema';
import type { KeyValueStore } from '../services/system';

const SETTINGS_KEY = 'settings';
const BACKUP_KEY = 'settings.backup';
const FORMAT_VERSION = 1;

const documentSchema = object({
  version: number().required(),
  settings: mixed(isRecord).required(),
});

export interface StoredSettings {
  settings: Settings;
  hasInvalidValues: boolean;
  /** The stored text, when writing `settings` would lose part of it. */
  jsonToBackUp: string | null;
}

function parseDocument(json: string) {
  try {
    return documentSchema.validateSync(JSON.parse(json), { strict: true });
  } catch {
    return null;
  }
}

/** Rejects only when `keyValueStore` does. Invalid content falls back to the defaults. */
export async function readSettings(keyValueStore: KeyValueStore): Promise<StoredSettings> {
  const json = await keyValueStore.getItem(SETTINGS_KEY);
  const storedDocument = json === null ? null : parseDocument(json);
  if (storedDocument === null) {
    return { settings: DEFAULT_SETTINGS, hasInvalidValues: json !== null, jsonToBackUp: json };
  }

  const restored = restoreSettings(storedDocument.settings);
  const needsBackup = restored.hasInvalidValues || storedDocument.version > FORMAT_VERSION;
  return { ...restored, jsonToBackUp: needsBackup ? json : null };
}

export function writeSettings(keyValueStore: KeyValueStore, settings: Settings): Promise<void> {
  return keyValueStore.setItem(SETTINGS_KEY, JSON.stringify({ version: FORMAT_VERSION, settings }));
}

export function writeSettingsBackup(keyValueStore: KeyValueStore, json: string): Promise<void> {
  return keyValueStore.setItem(BACKUP_KEY, json);
}
