import { decodeAscii } from '../bytes/decode-ascii';
import type { Gdl90Message, PositionReport } from './messages';

const MESSAGE_ID = {
  heartbeat: 0x00,
  uplink: 0x07,
  ownship: 0x0a,
  geometricAltitude: 0x0b,
  traffic: 0x14,
  stratuxStatus: 0x53,
  foreFlight: 0x65,
  stratuxHeartbeat: 0xcc,
} as const;

/** Lengths include the message ID and exclude the CRC. */
const MESSAGE_LENGTH = {
  heartbeat: 7,
  uplink: 436,
  positionReport: 28,
  geometricAltitude: 5,
  stratuxStatus: 29,
  deviceId: 39,
  stratuxHeartbeat: 2,
} as const;

const DEVICE_ID_SUB_ID = 0x00;
const STRATUX_STATUS_SUB_ID = 0x58;

const DEGREES_PER_UNIT = 180 / 2 ** 23;
const UNAVAILABLE_ALTITUDE = 0xfff;
const UNAVAILABLE_SPEED = 0xfff;
/** Larger magnitudes are the "unavailable" sentinel 0x800, or unused. */
const MAX_VERTICAL_RATE_UNITS = 0x1fe;

function decodePositionReport(
  type: PositionReport['type'],
  view: DataView,
  offset: number,
): PositionReport {
  const typeAndAddress = view.getInt32(offset + 1);
  // The shift leaves the signed 24-bit field.
  const lat = (view.getInt32(offset + 5) >> 8) * DEGREES_PER_UNIT;
  const lon = (view.getInt32(offset + 8) >> 8) * DEGREES_PER_UNIT;
  const altitudeAndFlags = view.getUint16(offset + 11);
  const integrityAndAccuracy = view.getUint8(offset + 13);
  const speedKt = view.getUint16(offset + 14) >> 4;
  // The shifts extend the sign of the 12-bit field.
  const verticalRateUnits = (view.getUint16(offset + 15) << 20) >> 20;

  const altitudeUnits = altitudeAndFlags >> 4;
  const hasTrack = (altitudeAndFlags & 0b0011) !== 0;
  const hasPosition =
    (lat !== 0 || lon !== 0 || integrityAndAccuracy >> 4 !== 0) && lat >= -90 && lat <= 90;
  const hasVerticalRate = Math.abs(verticalRateUnits) <= MAX_VERTICAL_RATE_UNITS;
  return {
    type,
    addressType: (typeAndAddress >> 24) & 0x0f,
    address: typeAndAddress & 0xffffff,
    position: hasPosition ? { lat, lon } : null,
    pressureAltFt: altitudeUnits === UNAVAILABLE_ALTITUDE ? null : altitudeUnits * 25 - 1000,
    isAirborne: (altitudeAndFlags & 0b1000) !== 0,
    nacp: integrityAndAccuracy & 0x0f,
    speedKt: speedKt === UNAVAILABLE_SPEED ? null : speedKt,
    verticalRateFpm: hasVerticalRate ? verticalRateUnits * 64 : null,
    trackDeg: hasTrack ? (view.getUint8(offset + 17) * 360) / 256 : null,
    emitterCategory: view.getUint8(offset + 18),
    callsign: decodeAscii(view, offset + 19, 8),
    emergencyCode: view.getUint8(offset + 27) >> 4,
  };
}

function decodeDeviceId(view: DataView, offset: number): Gdl90Message {
  return {
    type: 'deviceId',
    name: decodeAscii(view, offset + 11, 8),
    geometricAltitudeDatum: view.getUint8(offset + 38) & 0b1 ? 'msl' : 'ellipsoid',
  };
}

/** Vendors reuse each other's message IDs, so the sub-ID and the length must match too. */
function decodeExtension(view: DataView, offset: number, length: number): Gdl90Message {
  const messageId = view.getUint8(offset);
  const subId = view.getUint8(offset + 1);
  if (messageId === MESSAGE_ID.stratuxHeartbeat && length === MESSAGE_LENGTH.stratuxHeartbeat) {
    return { type: 'stratuxHeartbeat' };
  }
  if (
    messageId === MESSAGE_ID.stratuxStatus &&
    subId === STRATUX_STATUS_SUB_ID &&
    length >= MESSAGE_LENGTH.stratuxStatus
  ) {
    return {
      type: 'stratuxStatus',
      hasBarometer: (view.getUint8(offset + 13) & 0b1000) !== 0,
    };
  }
  if (
    messageId === MESSAGE_ID.foreFlight &&
    subId === DEVICE_ID_SUB_ID &&
    length >= MESSAGE_LENGTH.deviceId
  ) {
    return decodeDeviceId(view, offset);
  }
  return { type: 'unsupported', messageId };
}

/** Decodes the unescaped message at `offset`. Returns null when `length` is wrong for its ID. */
export function decodeMessage(view: DataView, offset: number, length: number): Gdl90Message | null {
  switch (view.getUint8(offset)) {
    case MESSAGE_ID.traffic:
      return length === MESSAGE_LENGTH.positionReport
        ? decodePositionReport('traffic', view, offset)
        : null;
    case MESSAGE_ID.ownship:
      return length === MESSAGE_LENGTH.positionReport
        ? decodePositionReport('ownship', view, offset)
        : null;
    case MESSAGE_ID.heartbeat:
      // Leading zero bytes do not change the CRC, so only the length identifies a real heartbeat.
      return length === MESSAGE_LENGTH.heartbeat ? { type: 'heartbeat' } : null;
    case MESSAGE_ID.geometricAltitude:
      return length === MESSAGE_LENGTH.geometricAltitude
        ? { type: 'geometricAltitude', altitudeFt: view.getInt16(offset + 1) * 5 }
        : null;
    case MESSAGE_ID.uplink:
      return length === MESSAGE_LENGTH.uplink
        ? { type: 'unsupported', messageId: MESSAGE_ID.uplink }
        : null;
    default:
      return decodeExtension(view, offset, length);
  }
}
