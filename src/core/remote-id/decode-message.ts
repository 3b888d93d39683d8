import { decodeAscii, REPLACEMENT_CHARACTER } from '../bytes/decode-ascii';
import { readInt32LE, readInt8, readUint16LE, readUint8 } from '../bytes/read-integer';
import type { Coordinate } from '../geo/coordinate';
import {
  ID_TYPE,
  type BasicIdMessage,
  type LocationMessage,
  type RemoteIdMessage,
} from './messages';

export const MESSAGE_TYPE = {
  basicId: 0,
  location: 1,
  auth: 2,
  selfId: 3,
  system: 4,
  operatorId: 5,
  pack: 15,
} as const;

const UAS_ID_LENGTH = 20;
const UUID_LENGTH = 16;
const SPACE_CODE = 0x20;
const UNKNOWN_SPEED_MPS = 255;
const MAX_VERTICAL_SPEED_MPS = 62;

function readCoordinate(bytes: Uint8Array, offset: number): Coordinate | null {
  const lat = readInt32LE(bytes, offset) / 1e7;
  const lon = readInt32LE(bytes, offset + 4) / 1e7;
  const isUnknown = (lat === 0 && lon === 0) || Math.abs(lat) > 90 || Math.abs(lon) > 180;
  return isUnknown ? null : { lat, lon };
}

function readAltitudeM(bytes: Uint8Array, offset: number): number | null {
  const altitudeUnits = readUint16LE(bytes, offset);
  return altitudeUnits === 0 ? null : altitudeUnits / 2 - 1000;
}

function formatBinaryId(idBytes: Uint8Array): string | null {
  if (idBytes.every((byte) => byte === 0)) return null;
  return Array.from(idBytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

function decodeUasId(idType: number, bytes: Uint8Array, startIndex: number): string | null {
  const text = decodeAscii(bytes, startIndex, startIndex + UAS_ID_LENGTH);
  if (idType === ID_TYPE.serialNumber || idType === ID_TYPE.registration) return text || null;

  const idBytes = bytes.subarray(
    startIndex,
    startIndex + (idType === ID_TYPE.uuid ? UUID_LENGTH : UAS_ID_LENGTH),
  );
  // Some transmitters send a readable ID without declaring its type.
  const isReadable =
    idType === ID_TYPE.none &&
    !text.includes(REPLACEMENT_CHARACTER) &&
    idBytes.subarray(text.length).every((byte) => byte === 0 || byte === SPACE_CODE);
  return isReadable ? text || null : formatBinaryId(idBytes);
}

function decodeBasicId(bytes: Uint8Array, offset: number): BasicIdMessage {
  const types = readUint8(bytes, offset + 1);
  const idType = types >> 4;
  return {
    type: 'basicId',
    idType,
    uaType: types & 0x0f,
    uasId: decodeUasId(idType, bytes, offset + 2),
  };
}

function decodeLocation(bytes: Uint8Array, offset: number): LocationMessage {
  const flags = readUint8(bytes, offset + 1);
  const trackDeg = readUint8(bytes, offset + 2) + (flags & 0b010 ? 180 : 0);
  const speedUnits = readUint8(bytes, offset + 3);
  const speedMps = flags & 0b001 ? 63.75 + speedUnits * 0.75 : speedUnits * 0.25;
  const verticalSpeedMps = readInt8(bytes, offset + 4) * 0.5;
  return {
    type: 'location',
    operationalStatus: flags >> 4,
    position: readCoordinate(bytes, offset + 5),
    trackDeg: trackDeg < 360 ? trackDeg : null,
    speedMps: speedMps === UNKNOWN_SPEED_MPS ? null : speedMps,
    verticalSpeedMps:
      Math.abs(verticalSpeedMps) <= MAX_VERTICAL_SPEED_MPS ? verticalSpeedMps : null,
    pressureAltM: readAltitudeM(bytes, offset + 13),
    altGeoM: readAltitudeM(bytes, offset + 15),
    heightM: readAltitudeM(bytes, offset + 17),
    heightReference: flags & 0b100 ? 'ground' : 'takeoff',
  };
}

/** Decodes the 25 bytes at `offset`. Returns null for a type without content for the app. */
export function decodeMessage(bytes: Uint8Array, offset: number): RemoteIdMessage | null {
  switch (readUint8(bytes, offset) >> 4) {
    case MESSAGE_TYPE.location:
      return decodeLocation(bytes, offset);
    case MESSAGE_TYPE.basicId:
      return decodeBasicId(bytes, offset);
    case MESSAGE_TYPE.selfId:
      return { type: 'selfId', text: decodeAscii(bytes, offset + 2, offset + 25) || null };
    case MESSAGE_TYPE.system:
      return {
        type: 'system',
        operatorLocationType: readUint8(bytes, offset + 1) & 0b11,
        operatorPosition: readCoordinate(bytes, offset + 2),
      };
    case MESSAGE_TYPE.operatorId:
      return {
        type: 'operatorId',
        operatorId: decodeAscii(bytes, offset + 2, offset + 22) || null,
      };
    default:
      return null;
  }
}
