import { ADDRESS_TYPES, EMITTER_CATEGORIES } from '../encoders';
import {
  computeOffset,
  createCircuitPath,
  createStationaryPath,
  type FlightPath,
} from './flight-paths';
import type { Scenario, SimulatedAircraft, SimulatedDrone } from './scenario';

function createOrbit(distanceNm: number, bearingDeg: number, heightFt: number, speedKt: number) {
  return createCircuitPath({
    offset: computeOffset(distanceNm, bearingDeg),
    trackDeg: bearingDeg + 90,
    legLengthNm: 0,
    turnRadiusNm: speedKt / 180,
    speedKt,
    heightsFt: [heightFt],
  });
}

/** Limits reception to 2 s in every 50 s: long enough to go stale, too short to be removed. */
function interruptReception(path: FlightPath): FlightPath {
  return (timeS) => (timeS % 50 < 2 ? path(timeS) : null);
}

/** Stratux reports a target without a bearing as eight targets around the ownship. */
const BEARINGLESS_REPORTS = Array.from({ length: 8 }, (_, index): SimulatedAircraft => ({
  fields: {
    address: `00000${index}`,
    callsign: 'MODE S',
    emitterCategory: EMITTER_CATEGORIES.unknown,
  },
  path: createStationaryPath(computeOffset(2.4, index * 45), 1200),
}));

const AIRCRAFT: SimulatedAircraft[] = [
  {
    fields: {
      address: '2B07E4',
      addressType: ADDRESS_TYPES.tisBTrackFile,
      callsign: '',
      emitterCategory: EMITTER_CATEGORIES.unknown,
      pressureAltFt: null,
      speedKt: null,
      trackDeg: null,
      verticalRateFpm: null,
    },
    path: createOrbit(3.3, 20, 3000, 60),
  },
  {
    fields: { address: 'A3B901', callsign: 'N34NP', position: null },
    path: createOrbit(5, 0, 4500, 120),
  },
  {
    fields: { address: 'AA6C55', callsign: 'N7700E', emergencyCode: 1 },
    path: createOrbit(2.8, 315, 2200, 85),
  },
  { fields: { address: 'A83D22', callsign: 'N63TX' }, path: createOrbit(0.7, 60, 0, 10) },
  {
    fields: { address: 'A4F662', callsign: 'N419JL' },
    path: interruptReception(createOrbit(3.4, 170, 1700, 100)),
  },
  {
    fields: { address: 'A7D118', callsign: 'WWWW8888', emitterCategory: EMITTER_CATEGORIES.heavy },
    path: createOrbit(4.2, 345, 41_000, 480),
  },
  {
    fields: { address: 'A5510C', callsign: 'N44GL', emitterCategory: EMITTER_CATEGORIES.glider },
    path: createOrbit(3.6, 205, 3800, 50),
  },
];

const DRONES: SimulatedDrone[] = [
  {
    fields: {
      broadcasterAddress: '02:00:00:00:01:01',
      uasId: null,
      altGeoFt: null,
      heightFt: null,
      speedKt: null,
      verticalRateFpm: null,
      rssi: null,
    },
    operator: null,
    path: createStationaryPath(computeOffset(1.6, 110), 150),
  },
  {
    fields: {
      broadcasterAddress: '02:00:00:00:01:02',
      uasId: '1744FWWWWWWWWWWWWWWW',
      uaType: 'hybridLift',
      selfIdText: 'POWER LINE SURVEY WEST2',
      operatorId: 'USA-OP-WWWWWWWW12345',
      operatorPositionType: 'takeoff',
      heightReference: 'ground',
    },
    operator: { distanceNm: 2.2, bearingDeg: 250 },
    path: createOrbit(1.7, 275, 390, 35),
  },
  {
    fields: { broadcasterAddress: '02:00:00:00:01:03', uasId: '1792A000000D0F', position: null },
    operator: null,
    path: createStationaryPath(computeOffset(1, 0), 60),
  },
  {
    fields: {
      broadcasterAddress: '02:00:00:00:01:04',
      uasId: '1809A0000E911',
      status: 'emergency',
      selfIdText: '<b>"Lost link", =1+1',
    },
    operator: { distanceNm: 1.9, bearingDeg: 160 },
    path: createOrbit(1.5, 190, 320, 12),
  },
  {
    fields: { broadcasterAddress: '02:00:00:00:01:05', uasId: '1893A00005A1E' },
    operator: null,
    path: interruptReception(createOrbit(1.8, 0, 120, 10)),
  },
];

export const EDGE_CASES_SCENARIO: Scenario = {
  label: 'Edge cases',
  description: 'Unknown values, long text, no position, no bearing, emergencies and stale targets.',
  aircraft: [...AIRCRAFT, ...BEARINGLESS_REPORTS],
  drones: DRONES,
};
