import type { Coordinate } from '../geo/coordinate';

export type AlertLevel = 'none' | 'caution' | 'warning';

export type TargetCategory =
  | 'unknown'
  | 'lightAircraft'
  | 'smallAircraft'
  | 'largeAircraft'
  | 'heavyAircraft'
  | 'highPerformanceAircraft'
  | 'helicopter'
  | 'glider'
  | 'lighterThanAir'
  | 'parachutist'
  | 'ultralight'
  | 'rocket'
  | 'multirotor'
  | 'fixedWingDrone'
  | 'vtolDrone'
  | 'surfaceVehicle'
  | 'obstacle';

export type Emergency =
  | 'general'
  | 'medical'
  | 'minimumFuel'
  | 'communicationsLost'
  | 'unlawfulInterference'
  | 'aircraftDown'
  | 'remoteIdFailure';

/** The reason that a target stays at alert level none wherever it is. */
export type AlertExemption = 'groundTraffic' | 'ownDrone' | 'ownshipDuplicate' | 'kindDisabled';

export interface Operator {
  position: Coordinate;
  positionType: 'live' | 'takeoff' | 'fixed' | 'unknown';
}

export interface Height {
  valueFt: number;
  reference: 'takeoff' | 'ground';
}

export interface Separation {
  distanceNm: number;
  /** True bearing to the target; null for a bearingless target. */
  bearingDeg: number | null;
  /** Positive when the target is above; null when the altitudes cannot be compared. */
  relativeAltFt: number | null;
  /** True when `relativeAltFt` may compare a pressure altitude with a GPS altitude. */
  isAltitudeApproximate: boolean;
}

export interface ClosestApproach {
  timeS: number;
  distanceNm: number;
  /** The target's position at that time. */
  position: Coordinate;
}

/** An immutable view of one tracked target. Unknown values are null, and times are monotonic. */
export interface Target {
  /** Stable for the life of the target, and safe in a route path. */
  key: string;
  source: 'remoteId' | 'adsb';
  kind: 'drone' | 'aircraft';
  category: TargetCategory;
  isTisB: boolean;
  /** The 24-bit address, as six uppercase hexadecimal digits. */
  icao: string | null;
  /** True when `icao` is a track file number or self-assigned, and so may pass to another aircraft. */
  isAddressTemporary: boolean;
  callsign: string | null;
  /** The serial number, or another ID of a drone that broadcasts no serial number. */
  uasId: string | null;
  /** A second Basic ID, such as a registration. */
  secondaryUasId: string | null;
  operatorId: string | null;
  selfIdText: string | null;
  operator: Operator | null;
  rssi: number | null;

  /** Null also for a bearingless target, which has only `separation.distanceNm`. */
  position: Coordinate | null;
  pressureAltFt: number | null;
  altGeoFt: number | null;
  altMslFt: number | null;
  height: Height | null;
  speedKt: number | null;
  trackDeg: number | null;
  verticalRateFpm: number | null;
  isOnGround: boolean;
  emergency: Emergency | null;
  /** Positions of the last two minutes, oldest first, with one segment per unbroken reception. */
  trail: readonly (readonly Coordinate[])[];
  lastSeenAtMs: number;
  isStale: boolean;

  alertLevel: AlertLevel;
  exemption: AlertExemption | null;
  mutedUntilMs: number | null;
  /** Measured from the alert center. */
  separation: Separation | null;
  /** Measured from the user's drone; set only when that drone is the cause of the alert. */
  ownDroneSeparation: Separation | null;
  /** Null when the target is not approaching or is not predicted. */
  closestApproach: ClosestApproach | null;
  /** Null unless the target is converging. */
  timeToWarningS: number | null;
}
