import { weatherSnapshotSchema, type WeatherSnapshot } from '@drone-airspace/contract';
import { number, object } from 'yup';

import type { KeyValueStore } from '../services/system';

/** `local` is the weather at the user or the fixed site, `point` at the last other position. */
export type WeatherCacheName = 'local' | 'point';

const FORMAT_VERSION = 1;

const documentSchema = object({
  version: number().oneOf([FORMAT_VERSION]).required(),
  snapshot: weatherSnapshotSchema.required(),
});

/** Returns null when the cache is empty, unreadable or invalid. The next refresh replaces it. */
export async function readWeatherSnapshot(
  keyValueStore: KeyValueStore,
  cacheName: WeatherCacheName,
): Promise<WeatherSnapshot | null> {
  try {
    const json = await keyValueStore.getItem(`weather.${cacheName}`);
    if (json === null) return null;
    return documentSchema.validateSync(JSON.parse(json), { strict: true }).snapshot;
  } catch {
    return null;
  }
}

export function writeWeatherSnapshot(
  keyValueStore: KeyValueStore,
  cacheName: WeatherCacheName,
  snapshot: WeatherSnapshot,
): Promise<void> {
  const json = JSON.stringify({ version: FORMAT_VERSION, snapshot });
  return keyValueStore.setItem(`weather.${cacheName}`, json);
}
