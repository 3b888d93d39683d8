import type { Separation, Target } from '../../src/core/traffic/target';
import type { Ownship, TrafficSnapshot } from '../../src/core/traffic/traffic-snapshot';

const OWNSHIP_POSITION = { lat: 37.49, lon: -122.18 };

export function buildSeparation(overrides: Partial<Separation> = {}): Separation {
  return {
    distanceNm: 4,
    bearingDeg: 0,
    relativeAltFt: 1500,
    isAltitudeApproximate: false,
    ...overrides,
  };
}

/** By default, a light aircraft 4 NM north of the ownship that raises no alert. */
export function buildTarget(overrides: Partial<Target> = {}): Target {
  return {
    key: 'icao-AB4549',
    source: 'adsb',
    kind: 'aircraft',
    category: 'lightAircraft',
    isTisB: false,
    icao: 'AB4549',
    isAddressTemporary: false,
    callsign: 'N825V',
    uasId: null,
    secondaryUasId: null,
    operatorId: null,
    selfIdText: null,
    operator: null,
    rssi: null,
    position: { lat: 37.5566, lon: -122.18 },
    pressureAltFt: 1520,
    altGeoFt: null,
    altMslFt: 1520,
    height: null,
    speedKt: 110,
    trackDeg: 45,
    verticalRateFpm: 0,
    isOnGround: false,
    emergency: null,
    trail: [],
    lastSeenAtMs: 0,
    isStale: false,
    alertLevel: 'none',
    exemption: null,
    mutedUntilMs: null,
    separation: buildSeparation(),
    ownDroneSeparation: null,
    closestApproach: null,
    timeToWarningS: null,
    ...overrides,
  };
}

export function buildOwnship(overrides: Partial<Ownship> = {}): Ownship {
  return {
    position: OWNSHIP_POSITION,
    positionSource: 'phoneGps',
    accuracyM: 5,
    altMslFt: 20,
    altitudeSource: 'phoneBarometer',
    speedKt: 0,
    trackDeg: null,
    isInFlight: false,
    ...overrides,
  };
}

export function buildTrafficSnapshot(overrides: Partial<TrafficSnapshot> = {}): TrafficSnapshot {
  return {
    nowMs: 0,
    gpsState: 'available',
    ownship: buildOwnship(),
    alertCenter: OWNSHIP_POSITION,
    targets: [],
    allMutedUntilMs: null,
    isTargetLimitReached: false,
    ...overrides,
  };
}
