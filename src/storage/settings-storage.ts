import { DEFAULT_SETTINGS, type Settings } from '../core/settings/settings';
import type { KeyValueStore } from '../services/system';

const SETTINGS_KEY = 'settings';

export async function readSettings(keyValueStore: KeyValueStore): Promise<Settings> {
  const json = await keyValueStore.getItem(SETTINGS_KEY);
  return json === null ? DEFAULT_SETTINGS : (JSON.parse(json) as Settings);
}

export function writeSettings(keyValueStore: KeyValueStore, settings: Settings): Promise<void> {
  return keyValueStore.setItem(SETTINGS_KEY, JSON.stringify(settings));
}
