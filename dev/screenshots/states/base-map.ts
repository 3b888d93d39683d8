import type { ScreenshotState } from '../screenshot-state';

export const states: ScreenshotState[] = [
  { name: 'base-map-satellite', settings: { mapStyle: 'satellite' } },
  { name: 'base-map-hybrid', scenario: 'trafficPattern', settings: { mapStyle: 'hybrid' } },
];
