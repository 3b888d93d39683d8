import type { Coordinate } from '../geo/coordinate';

export const ADDRESS_TYPE = {
  adsbIcao: 0,
  tisbIcao: 2,
  tisbTrackFile: 3,
  surfaceVehicle: 4,
  groundBeacon: 5,
} as const;

/** Message 10 or 20 (ICD 3.5.1). Unavailable values are null, and codes are wire values. */
export interface PositionReport {
  type: 'ownship' | 'traffic';
  addressType: number;
  address: number;
  position: Coordinate | null;
  pressureAltFt: number | null;
  isAirborne: boolean;
  /** Navigation accuracy category for position. */
  nacp: number;
  speedKt: number | null;
  verticalRateFpm: number | null;
  /** The track, or the heading of an aircraft that reports no track. */
  trackDeg: number | null;
  emitterCategory: number;
  callsign: string;
  emergencyCode: number;
}

export type Gdl90Message =
  | PositionReport
  | { type: 'heartbeat' }
  | { type: 'geometricAltitude'; altitudeFt: number }
  | { type: 'deviceId'; name: string; geometricAltitudeDatum: 'msl' | 'ellipsoid' }
  | { type: 'stratuxHeartbeat' }
  | { type: 'stratuxStatus'; hasBarometer: boolean }
  /** A valid frame that the app has no use for, such as a weather uplink. */
  | { type: 'unsupported'; messageId: number };

/** Formats a 24-bit address as six uppercase hexadecimal digits. */
export function formatAddress(address: number): string {
  return address.toString(16).toUpperCase().padStart(6, '0');
}
