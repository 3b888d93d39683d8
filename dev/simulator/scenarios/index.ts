import { AIRPORT_WATCH_SCENARIO, TRAFFIC_PATTERN_SCENARIO } from './airport-scenarios';
import { DEFAULT_SCENARIO } from './default-scenario';
import { createDenseScenario } from './dense-scenario';
import { EDGE_CASES_SCENARIO } from './edge-cases-scenario';
import { IN_FLIGHT_SCENARIO, OWN_DRONE_SCENARIO } from './encounter-scenarios';
import type { Scenario } from './scenario';

const NO_TRAFFIC_SCENARIO: Scenario = {
  label: 'No traffic',
  description: 'A connected receiver and no targets.',
  aircraft: [],
  drones: [],
};

export const SCENARIOS = {
  default: DEFAULT_SCENARIO,
  noTraffic: NO_TRAFFIC_SCENARIO,
  dense: createDenseScenario(),
  targetLimit: { ...createDenseScenario({ aircraftCount: 2000 }), label: 'Target limit' },
  trafficPattern: TRAFFIC_PATTERN_SCENARIO,
  ownDrone: OWN_DRONE_SCENARIO,
  inFlight: IN_FLIGHT_SCENARIO,
  airportWatch: AIRPORT_WATCH_SCENARIO,
  edgeCases: EDGE_CASES_SCENARIO,
};

export type ScenarioName = keyof typeof SCENARIOS;
export const SCENARIO_NAMES = Object.keys(SCENARIOS) as ScenarioName[];
