import { decodeAscii, REPLACEMENT_CHARACTER } from '../bytes/decode-ascii';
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

function readCoordinate(view: DataView, offset: number): Coordinate | null {
  const lat = view.getInt32(offset, true) / 1e7;
  const lon = view.getInt32(offset + 4, true) / 1e7;
  const isUnknown = (lat === 0 && lon === 0) || lat < -90 || lat > 90 || lon < -180 || lon > 180;
  return isUnknown ? null : { lat, lon };
}

function readAltitudeM(view: DataView, offset: number): number | null {
  const altitudeUnits = view.getUint16(offset, true);
  return altitudeUnits === 0 ? null : altitudeUnits / 2 - 1000;
}

function formatBinaryId(idBytes: Uint8Array): string | null {
  if (idBytes.every((byte) => byte === 0)) return null;
  return Array.from(idBytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

function decodeUasId(idType: number, view: DataView, offset: number): string | null {
  const text = decodeAscii(view, offset, UAS_ID_LENGTH);
  if (idType === ID_TYPE.serialNumber || idType === ID_TYPE.registration) return text || null;

  const idBytes = new Uint8Array(
    view.buffer,
    view.byteOffset + offset,
    idType === ID_TYPE.uuid ? UUID_LENGTH : UAS_ID_LENGTH,
  );
  // Some transmitters send a readable ID without declaring its type.
  const isReadable =
    idType === ID_TYPE.none &&
    !text.includes(REPLACEMENT_CHARACTER) &&
    idBytes.subarray(text.length).every((byte) => byte === 0 || byte === SPACE_CODE);
  return isReadable ? text || null : formatBinaryId(idBytes);
}

function decodeBasicId(view: DataView, offset: number): BasicIdMessage {
  const types = view.getUint8(offset + 1);
  const idType = types >> 4;
  return {
    type: 'basicId',
    idType,
    uaType: types & 0x0f,
    uasId: decodeUasId(idType, view, offset + 2),
  };
}

function decodeLocation(view: DataView, offset: number): LocationMessage {
  const flags = view.getUint8(offset + 1);
  const trackDeg = view.getUint8(offset + 2) + (flags & 0b010 ? 180 : 0);
  const speedUnits = view.getUint8(offset + 3);
  const speedMps = flags & 0b001 ? 63.75 + speedUnits * 0.75 : speedUnits * 0.25;
  const verticalSpeedMps = view.getInt8(offset + 4) * 0.5;
  return {
    type: 'location',
    operationalStatus: flags >> 4,
    position: readCoordinate(view, offset + 5),
    trackDeg: trackDeg < 360 ? trackDeg : null,
    speedMps: speedMps === UNKNOWN_SPEED_MPS ? null : speedMps,
    verticalSpeedMps:
      Math.abs(verticalSpeedMps) <= MAX_VERTICAL_SPEED_MPS ? verticalSpeedMps : null,
    pressureAltM: readAltitudeM(view, offset + 13),
    altGeoM: readAltitudeM(view, offset + 15),
    heightM: readAltitudeM(view, offset + 17),
    heightReference: flags & 0b100 ? 'ground' : 'takeoff',
  };
}

/** Decodes the 25 bytes at `offset`. Returns null for a type without content for the app. */
export function decodeMessage(
  messageType: number,
  view: DataView,
  offset: number,
): RemoteIdMessage | null {
  switch (messageType) {
    case MESSAGE_TYPE.location:
      return decodeLocation(view, offset);
    case MESSAGE_TYPE.basicId:
      return decodeBasicId(view, offset);
    case MESSAGE_TYPE.system:
      return {
        type: 'system',
        operatorLocationType: view.getUint8(offset + 1) & 0b11,
        operatorPosition: readCoordinate(view, offset + 2),
      };
    case MESSAGE_TYPE.selfId:
      return { type: 'selfId', text: decodeAscii(view, offset + 2, 23) || null };
    case MESSAGE_TYPE.operatorId:
      return {
        type: 'operatorId',
        operatorId: decodeAscii(view, offset + 2, 20) || null,
      };
    default:
      return null;
  }
}
