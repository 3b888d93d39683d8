import type { Coordinate } from '../geo/coordinate';

export const ID_TYPE = { none: 0, serialNumber: 1, registration: 2, uuid: 3 } as const;

export const OPERATIONAL_STATUS = { ground: 1, emergency: 3, systemFailure: 4 } as const;

export interface BasicIdMessage {
  type: 'basicId';
  idType: number;
  uaType: number;
  /** Text, or hexadecimal digits for a binary ID. */
  uasId: string | null;
}

export interface LocationMessage {
  type: 'location';
  operationalStatus: number;
  position: Coordinate | null;
  trackDeg: number | null;
  speedMps: number | null;
  verticalSpeedMps: number | null;
  pressureAltM: number | null;
  /** Above the WGS 84 ellipsoid. */
  altGeoM: number | null;
  heightM: number | null;
  heightReference: 'takeoff' | 'ground';
}

/** An ASTM F3411 message. Unknown, empty and out-of-range values are null; codes are wire values. */
export type RemoteIdMessage =
  | BasicIdMessage
  | LocationMessage
  | { type: 'selfId'; text: string | null }
  | { type: 'system'; operatorLocationType: number; operatorPosition: Coordinate | null }
  | { type: 'operatorId'; operatorId: string | null };
