import { EMITTER_CATEGORIES } from '../encoders';
import { computeOffset, createCircuitPath, createStraightPath } from './flight-paths';
import type { Scenario, SimulatedAircraft, SimulatedDrone } from './scenario';

export const OWN_DRONE_ID = '1596F35A000031580A44';

/** The time at which the targets below are at their stated offsets. */
const REFERENCE_TIME_S = 15;

export const OWN_DRONE: SimulatedDrone = {
  fields: { uasId: OWN_DRONE_ID, broadcasterAddress: '02:00:00:00:00:02', rssi: -68 },
  operator: { distanceNm: 0.002, bearingDeg: 135 },
  path: createCircuitPath({
    referenceTimeS: REFERENCE_TIME_S,
    offset: computeOffset(0.62, 135),
    trackDeg: 225,
    legLengthNm: 0.05,
    turnRadiusNm: 0.05,
    speedKt: 16,
    heightsFt: [180],
  }),
};

const SURVEY_DRONE: SimulatedDrone = {
  fields: { uasId: '1596F35A000042917C21', selfIdText: 'Roof survey', rssi: -84 },
  operator: { distanceNm: 2.1, bearingDeg: 226 },
  path: createCircuitPath({
    referenceTimeS: REFERENCE_TIME_S,
    offset: computeOffset(1.8, 248),
    trackDeg: 320,
    legLengthNm: 0.3,
    turnRadiusNm: 0.05,
    speedKt: 22,
    heightsFt: [205, 280, 280, 205],
  }),
};

/** Comes into reception at 20 s, reaches warning at about 46 s, and returns every 6 minutes. */
const HELICOPTER: SimulatedAircraft = {
  fields: { address: 'AC9B7D', callsign: 'N911MH', emitterCategory: EMITTER_CATEGORIES.rotorcraft },
  path: createStraightPath({
    referenceTimeS: 55,
    offset: computeOffset(0.8, 45),
    trackDeg: 239,
    speedKt: 78,
    heightFt: 300,
    verticalRateFpm: -520,
    minHeightFt: 250,
    startS: 20,
    endS: 240,
    periodS: 360,
  }),
};

const PATTERN_AIRCRAFT: SimulatedAircraft = {
  fields: { address: 'A9E95E', callsign: 'N738GE' },
  path: createCircuitPath({
    offset: computeOffset(0.4, 320, computeOffset(2.3, 42)),
    trackDeg: 140,
    legLengthNm: 2.2,
    turnRadiusNm: 0.4,
    speedKt: 92,
    heightsFt: [1050, 750, 450, 750, 1050, 1050, 1050, 1050],
  }),
};

const TRANSITING_AIRCRAFT: SimulatedAircraft = {
  fields: { address: 'A687DB', callsign: 'N52PA' },
  path: createStraightPath({
    referenceTimeS: REFERENCE_TIME_S,
    offset: computeOffset(3.5, 205),
    trackDeg: 318,
    speedKt: 110,
    heightFt: 2400,
    startS: -150,
    endS: 270,
    periodS: 500,
  }),
};

/** Leaves reception after its first reports, so that the Map shows a stale target. */
const INTERMITTENT_AIRCRAFT: SimulatedAircraft = {
  fields: { address: 'A4F662', callsign: 'N419JL' },
  path: createStraightPath({
    offset: computeOffset(3.6, 321),
    trackDeg: 30,
    speedKt: 105,
    heightFt: 1700,
    startS: -90,
    endS: 1,
    periodS: 420,
  }),
};

function createArrival(address: string, callsign: string, delayS: number): SimulatedAircraft {
  return {
    fields: { address, callsign, emitterCategory: EMITTER_CATEGORIES.large },
    path: createStraightPath({
      referenceTimeS: REFERENCE_TIME_S + delayS,
      offset: computeOffset(3.9, 16),
      trackDeg: 298,
      speedKt: 190,
      heightFt: 4230,
      verticalRateFpm: -700,
      startS: delayS - 100,
      endS: delayS + 150,
      periodS: 360,
    }),
  };
}

export const DEFAULT_SCENARIO: Scenario = {
  label: 'Default',
  description: 'Pattern traffic, airliners and two drones. A helicopter reaches warning at 0:46.',
  ownDroneId: OWN_DRONE_ID,
  aircraft: [
    HELICOPTER,
    PATTERN_AIRCRAFT,
    TRANSITING_AIRCRAFT,
    INTERMITTENT_AIRCRAFT,
    createArrival('A2C4E7', 'UAL1547', 0),
    createArrival('AB31F0', 'SWA2218', 180),
  ],
  drones: [SURVEY_DRONE, OWN_DRONE],
};
