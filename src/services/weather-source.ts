import type { WeatherSnapshot } from '@drone-airspace/contract';

export interface WeatherSource {
  /** Sends the position only after rounding it to 0.02°. Rejects with `ApiError` within 10 s. */
  getSnapshot: (lat: number, lon: number) => Promise<WeatherSnapshot>;
}
