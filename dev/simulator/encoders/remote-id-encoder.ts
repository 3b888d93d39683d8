import type { Coordinate } from '../../../src/core/geo/coordinate';
import { KT_PER_METER_PER_SECOND, METERS_PER_FOOT } from '../../../src/core/units/conversions';
import { concatBytes, encodeLittleEndian, encodeText } from './bytes';

const MESSAGE_SIZE = 25;
const PROTOCOL_VERSION = 2;
const APPLICATION_CODE = 0x0d;

const ID_TYPES = { none: 0, serialNumber: 1, registration: 2 } as const;
const UA_TYPES = { undeclared: 0, airplane: 1, multirotor: 2, hybridLift: 4 } as const;
const STATUSES = { undeclared: 0, ground: 1, airborne: 2, emergency: 3, systemFailure: 4 } as const;
const OPERATOR_POSITION_TYPES = { takeoff: 0, live: 1, fixed: 2 } as const;

export interface BasicIdFields {
  uasId: string;
  idType?: keyof typeof ID_TYPES;
  uaType?: keyof typeof UA_TYPES;
}

/** Null is encoded as the field's "unknown" value. */
export interface LocationFields {
  status: keyof typeof STATUSES;
  position: Coordinate | null;
  /** Above the WGS 84 ellipsoid. */
  altGeoFt: number | null;
  pressureAltFt: number | null;
  heightFt: number | null;
  heightReference: 'takeoff' | 'ground';
  speedKt: number | null;
  trackDeg: number | null;
  verticalRateFpm: number | null;
}

export interface SystemFields {
  operatorPosition: Coordinate | null;
  operatorPositionType?: keyof typeof OPERATOR_POSITION_TYPES;
}

function encodeMessage(messageType: number, body: readonly number[]): Uint8Array {
  const message = new Uint8Array(MESSAGE_SIZE);
  message.set([(messageType << 4) | PROTOCOL_VERSION, ...body]);
  return message;
}

function encodeCoordinate(position: Coordinate | null): number[] {
  return [position?.lat ?? 0, position?.lon ?? 0].flatMap((angleDeg) =>
    encodeLittleEndian(Math.round(angleDeg * 1e7), 4),
  );
}

function encodeAltitude(altitudeFt: number | null): number[] {
  const code = altitudeFt === null ? 0 : Math.round((altitudeFt * METERS_PER_FOOT + 1000) * 2);
  return encodeLittleEndian(code, 2);
}

function encodeTrack(trackDeg: number | null): { flag: number; code: number } {
  const wholeDeg = trackDeg === null ? 361 : Math.round(trackDeg) % 360;
  return wholeDeg < 180 ? { flag: 0, code: wholeDeg } : { flag: 1, code: wholeDeg - 180 };
}

function encodeSpeed(speedKt: number | null): { flag: number; code: number } {
  if (speedKt === null) return { flag: 1, code: 255 };
  const speedMps = speedKt / KT_PER_METER_PER_SECOND;
  if (speedMps <= 63.75) return { flag: 0, code: Math.round(speedMps / 0.25) };
  return { flag: 1, code: Math.min(254, Math.round((speedMps - 63.75) / 0.75)) };
}

function encodeVerticalRate(verticalRateFpm: number | null): number {
  if (verticalRateFpm === null) return 126;
  return Math.round((verticalRateFpm * METERS_PER_FOOT) / 60 / 0.5) & 0xff;
}

export function encodeBasicId({
  uasId,
  idType = 'serialNumber',
  uaType = 'multirotor',
}: BasicIdFields): Uint8Array {
  return encodeMessage(0, [(ID_TYPES[idType] << 4) | UA_TYPES[uaType], ...encodeText(uasId, 20)]);
}

export function encodeLocation(location: LocationFields): Uint8Array {
  const track = encodeTrack(location.trackDeg);
  const speed = encodeSpeed(location.speedKt);
  const heightFlag = location.heightReference === 'ground' ? 1 : 0;
  const unknownAccuracies = [0x00, 0x00];
  const unknownTimestamp = [0xff, 0xff];
  return encodeMessage(1, [
    (STATUSES[location.status] << 4) | (heightFlag << 2) | (track.flag << 1) | speed.flag,
    track.code,
    speed.code,
    encodeVerticalRate(location.verticalRateFpm),
    ...encodeCoordinate(location.position),
    ...encodeAltitude(location.pressureAltFt),
    ...encodeAltitude(location.altGeoFt),
    ...encodeAltitude(location.heightFt),
    ...unknownAccuracies,
    ...unknownTimestamp,
  ]);
}

export function encodeSelfId(text: string): Uint8Array {
  return encodeMessage(3, [0, ...encodeText(text, 23)]);
}

export function encodeSystem({
  operatorPosition,
  operatorPositionType = 'live',
}: SystemFields): Uint8Array {
  const areaCount = 1;
  return encodeMessage(4, [
    OPERATOR_POSITION_TYPES[operatorPositionType],
    ...encodeCoordinate(operatorPosition),
    ...encodeLittleEndian(areaCount, 2),
  ]);
}

export function encodeOperatorId(operatorId: string): Uint8Array {
  return encodeMessage(5, [0, ...encodeText(operatorId, 20)]);
}

export function encodeMessagePack(messages: readonly Uint8Array[]): Uint8Array {
  const header = Uint8Array.of(0xf0 | PROTOCOL_VERSION, MESSAGE_SIZE, messages.length);
  return concatBytes([header, ...messages]);
}

/** Wraps one message or one pack as the Bluetooth service data of UUID 0xFFFA. */
export function encodeServiceData(message: Uint8Array, messageCounter = 0): Uint8Array {
  return concatBytes([Uint8Array.of(APPLICATION_CODE, messageCounter), message]);
}
