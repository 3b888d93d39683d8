import type { WeatherSnapshot } from '@drone-airspace/contract';

import type { Coordinate } from '../../core/geo/coordinate';
import type { ApiFailure } from '../../services/http/api-client';
import type { ReadonlyStore } from '../store';

export interface WeatherState {
  /** After a failure it is the cached one, of any age: see `isWeatherStale`. */
  snapshot: WeatherSnapshot | null;
  /** The result of the latest request. */
  failure: ApiFailure | null;
  /**
   * The rounded position of the fixed site or the user; null while it is unknown. A cached
   * `snapshot` can be for another position: see `isWeatherNear`.
   */
  position: Coordinate | null;
  isRefreshing: boolean;
  /** True when the snapshot could not be stored, so that a restart loses it. */
  hasStorageFailed: boolean;
}

/** Refreshes every 5 minutes, when the internet returns and after the user moves 2 NM. */
export interface WeatherMonitor {
  state: ReadonlyStore<WeatherState>;
  /** Refreshes now, or joins the refresh in progress. Never rejects. */
  refreshWeather: () => Promise<void>;
  /**
   * Gets the weather at any position, without changing `state`. A complete snapshot under 5
   * minutes old needs no request. After a failure it returns the cached one within 5 NM, or null.
   */
  getWeatherAt: (position: Coordinate) => Promise<WeatherSnapshot | null>;
  stop: () => void;
}
