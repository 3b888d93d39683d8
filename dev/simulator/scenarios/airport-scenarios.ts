import { ADDRESS_TYPES, EMITTER_CATEGORIES } from '../encoders';
import { computeOffset, createCircuitPath, type Offset } from './flight-paths';
import type { Scenario, SimulatedAircraft, SimulatedDrone } from './scenario';

const RUNWAY_TRACK_DEG = 320;
const PATTERN_SPACING_S = 71;
const PATTERN_IDENTITIES = [
  { address: 'A9E95E', callsign: 'N738GE' },
  { address: 'A687DB', callsign: 'N52PA' },
  { address: 'A4F662', callsign: 'N419JL' },
  { address: 'A12239', callsign: 'N172SP' },
];

/** Left traffic at 1,000 ft. `finalStart` is where the final approach begins. */
function createPatternAircraft(finalStart: Offset, aircraftCount: number): SimulatedAircraft[] {
  return PATTERN_IDENTITIES.slice(0, aircraftCount).map((fields, index) => ({
    fields,
    path: createCircuitPath({
      referenceTimeS: index * PATTERN_SPACING_S,
      offset: finalStart,
      trackDeg: RUNWAY_TRACK_DEG,
      legLengthNm: 2,
      turnRadiusNm: 0.43,
      speedKt: 85,
      heightsFt: [350, 30, 400, 800, 1000, 1000, 1000, 680],
    }),
  }));
}

export const TRAFFIC_PATTERN_SCENARIO: Scenario = {
  label: 'Traffic pattern',
  description: 'Four aircraft fly a pattern whose downwind leg passes 1.3 NM away.',
  aircraft: createPatternAircraft(computeOffset(1, 140, computeOffset(2.16, 50)), 4),
  drones: [],
};

function createTaxiPath(offset: Offset, speedKt: number) {
  const shape = { trackDeg: RUNWAY_TRACK_DEG, legLengthNm: 0.35, turnRadiusNm: 0.01 };
  return createCircuitPath({ ...shape, offset, speedKt, heightsFt: [0] });
}

const GROUND_TRAFFIC: SimulatedAircraft[] = [
  {
    fields: { address: 'A83D22', callsign: 'N63TX' },
    path: createTaxiPath(computeOffset(0.35, 110), 12),
  },
  {
    fields: {
      address: 'ADF801',
      addressType: ADDRESS_TYPES.surfaceVehicle,
      callsign: 'OPS1',
      emitterCategory: EMITTER_CATEGORIES.serviceVehicle,
    },
    path: createTaxiPath(computeOffset(0.3, 260), 15),
  },
];

const INTRUDING_DRONE: SimulatedDrone = {
  fields: { uasId: '1787F04BM24010011B93', operatorId: 'FA3X7K9PLM', rssi: -88 },
  operator: { distanceNm: 1.5, bearingDeg: 195 },
  path: createCircuitPath({
    offset: computeOffset(1.25, 190),
    trackDeg: 20,
    legLengthNm: 0.9,
    turnRadiusNm: 0.06,
    speedKt: 25,
    heightsFt: [150, 380],
  }),
};

export const AIRPORT_WATCH_SCENARIO: Scenario = {
  label: 'Airport watch',
  description: 'Alerts center on an airfield with ground traffic. A drone enters from the south.',
  hasFixedSite: true,
  aircraft: [...createPatternAircraft(computeOffset(0.85, 135), 2), ...GROUND_TRAFFIC],
  drones: [INTRUDING_DRONE],
};
