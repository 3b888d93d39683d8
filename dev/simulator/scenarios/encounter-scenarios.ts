import { ADDRESS_TYPES, EMITTER_CATEGORIES } from '../encoders';
import { OWN_DRONE, OWN_DRONE_ID } from './default-scenario';
import { computeOffset, createCircuitPath, createStraightPath, ZERO_OFFSET } from './flight-paths';
import type { Scenario } from './scenario';

export const OWN_DRONE_SCENARIO: Scenario = {
  label: 'Own drone',
  description: 'A helicopter passes near your drone at 1:00, outside your own warning ring.',
  ownDroneId: OWN_DRONE_ID,
  drones: [OWN_DRONE],
  aircraft: [
    {
      fields: {
        address: 'A4C85F',
        callsign: 'N407TV',
        emitterCategory: EMITTER_CATEGORIES.rotorcraft,
      },
      path: createStraightPath({
        referenceTimeS: 60,
        offset: computeOffset(1.3, 135),
        trackDeg: 225,
        speedKt: 100,
        heightFt: 450,
        startS: -40,
        endS: 170,
        periodS: 300,
      }),
    },
  ],
};

const LAP_DURATION_S = 600;

/** One lap is 20 NM, which takes `LAP_DURATION_S`, so that each lap repeats the encounters. */
const OWNSHIP_PATH = createCircuitPath({
  offset: ZERO_OFFSET,
  trackDeg: 320,
  legLengthNm: 10 - Math.PI,
  turnRadiusNm: 1,
  speedKt: 120,
  heightsFt: [2000],
});

export const IN_FLIGHT_SCENARIO: Scenario = {
  label: 'In flight',
  description: 'You fly at 120 kt with a TIS-B duplicate. Traffic crosses from the right at 1:10.',
  ownshipPath: OWNSHIP_PATH,
  drones: [],
  aircraft: [
    {
      fields: { address: '2A41C7', addressType: ADDRESS_TYPES.tisBTrackFile, callsign: '' },
      // A radar track lags the aircraft.
      path: (timeS) => OWNSHIP_PATH(timeS - 2),
    },
    {
      fields: { address: 'A687DB', callsign: 'N52PA' },
      path: createStraightPath({
        referenceTimeS: 70,
        offset: computeOffset(2.6, 320),
        trackDeg: 230,
        speedKt: 110,
        heightFt: 2300,
        startS: -30,
        endS: 220,
        periodS: LAP_DURATION_S,
      }),
    },
    {
      fields: { address: 'A2C4E7', callsign: 'UAL1547', emitterCategory: EMITTER_CATEGORIES.large },
      path: createStraightPath({
        offset: computeOffset(3.5, 70),
        trackDeg: 298,
        speedKt: 190,
        heightFt: 5000,
        startS: -60,
        endS: 240,
        periodS: LAP_DURATION_S,
      }),
    },
  ],
};
