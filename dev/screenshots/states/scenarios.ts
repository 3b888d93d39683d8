import type { ScreenshotState } from '../screenshot-state';

export const states: ScreenshotState[] = [
  { name: 'scenario-traffic-pattern', scenario: 'trafficPattern', timeS: 40 },
  { name: 'scenario-own-drone', scenario: 'ownDrone', timeS: 50 },
  { name: 'scenario-in-flight', scenario: 'inFlight', timeS: 30 },
  { name: 'scenario-airport-watch', scenario: 'airportWatch', timeS: 45 },
];
