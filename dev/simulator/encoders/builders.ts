import type { Coordinate } from '../../../src/core/geo/coordinate';
import { computeDestination } from '../../../src/core/geo/geodesy';
import type { LocationFix } from '../../../src/core/traffic/location-fix';
import type { DroneBroadcast } from './drone-broadcast';
import { ADDRESS_TYPES, EMITTER_CATEGORIES, type TrafficReportFields } from './gdl90-encoder';

/** On the shore of San Francisco Bay, between the San Carlos and Palo Alto airports. */
export const DEFAULT_CENTER: Coordinate = { lat: 37.49, lon: -122.18 };

export function offsetFromCenter(distanceNm: number, bearingDeg = 0): Coordinate {
  return computeDestination(DEFAULT_CENTER, distanceNm, bearingDeg);
}

/** By default, a phone at rest at `DEFAULT_CENTER`, at sea level. */
export function buildLocationFix(overrides: Partial<LocationFix> = {}): LocationFix {
  return {
    position: DEFAULT_CENTER,
    altitude: { valueFt: 0, datum: 'msl' },
    accuracyM: 4,
    speedKt: 0,
    trackDeg: null,
    ...overrides,
  };
}

/** By default, an eastbound light aircraft 5 NM north of `DEFAULT_CENTER`, which raises no alert. */
export function buildTrafficReport(
  overrides: Partial<TrafficReportFields> = {},
): TrafficReportFields {
  return {
    address: 'A9E5C1',
    addressType: ADDRESS_TYPES.adsbIcao,
    callsign: 'N738GE',
    emitterCategory: EMITTER_CATEGORIES.light,
    position: offsetFromCenter(5),
    pressureAltFt: 2500,
    speedKt: 100,
    trackDeg: 90,
    verticalRateFpm: 0,
    isAirborne: true,
    emergencyCode: 0,
    ...overrides,
  };
}

/** By default, a multirotor 2 NM west of `DEFAULT_CENTER` at 200 ft MSL, which is a caution. */
export function buildDroneBroadcast(overrides: Partial<DroneBroadcast> = {}): DroneBroadcast {
  return {
    broadcasterAddress: '02:00:00:00:00:01',
    rssi: -70,
    uasId: '1596F35A000042917C21',
    selfIdText: 'Roof survey',
    operatorId: null,
    operatorPosition: offsetFromCenter(1.8, 265),
    status: 'airborne',
    position: offsetFromCenter(2, 270),
    // Sea level is about 106 ft below the ellipsoid at DEFAULT_CENTER.
    altGeoFt: 94,
    pressureAltFt: null,
    heightFt: 200,
    heightReference: 'takeoff',
    speedKt: 20,
    trackDeg: 0,
    verticalRateFpm: 0,
    ...overrides,
  };
}
