import { getWeatherPath, type WeatherSnapshot } from '@drone-airspace/contract';

import { isWeatherNear } from '../../core/weather/current-weather';
import type { Services } from '../../services/services';
import { readWeatherSnapshot, writeWeatherSnapshot } from '../../storage/weather-storage';
import type { DeviceState } from '../device-monitor';
import type { ReadonlyStore } from '../store';
import { fetchWeather, REFRESH_INTERVAL_MS } from './fetch-weather';
import type { WeatherMonitor } from './weather-monitor';

function hasFailedPart({ conditionsSource, alertsStatus, metarStatus }: WeatherSnapshot): boolean {
  return conditionsSource !== 'forecast' || [alertsStatus, metarStatus].includes('unavailable');
}

/** Stores the snapshot of the last point, so that a flight planned online can be checked offline. */
export function createPointWeatherGetter(
  {
    clock,
    keyValueStore,
    weatherSource,
  }: Pick<Services, 'clock' | 'keyValueStore' | 'weatherSource'>,
  deviceState: ReadonlyStore<DeviceState>,
  getLocalSnapshot: () => Promise<WeatherSnapshot | null>,
): WeatherMonitor['getWeatherAt'] {
  let pointSnapshotPromise: Promise<WeatherSnapshot | null> | undefined;

  return async (position) => {
    pointSnapshotPromise ??= readWeatherSnapshot(keyValueStore, 'point');
    const nearbySnapshots = (await Promise.all([getLocalSnapshot(), pointSnapshotPromise]))
      .filter((snapshot) => snapshot !== null)
      .filter((snapshot) => isWeatherNear(snapshot, position))
      .sort((first, second) => Date.parse(second.fetchedAt) - Date.parse(first.fetchedAt));
    const freshSnapshot = nearbySnapshots.find(
      (snapshot) =>
        getWeatherPath(snapshot) === getWeatherPath(position) &&
        !hasFailedPart(snapshot) &&
        clock.getEpochMs() - Date.parse(snapshot.fetchedAt) < REFRESH_INTERVAL_MS,
    );
    if (freshSnapshot !== undefined) return freshSnapshot;

    const [cachedSnapshot = null] = nearbySnapshots;
    // On a receiver's Wi-Fi a request would fail only at its timeout.
    if (!deviceState.getState().isInternetReachable) return cachedSnapshot;
    const { snapshot } = await fetchWeather(weatherSource, position);
    if (snapshot === null) return cachedSnapshot;

    pointSnapshotPromise = Promise.resolve(snapshot);
    // After a failed write the snapshot lasts until a restart, and is then reported as missing.
    await writeWeatherSnapshot(keyValueStore, 'point', snapshot).catch(() => undefined);
    return snapshot;
  };
}
