import { computeCrc } from '../../../src/core/gdl90/crc';
import type { Coordinate } from '../../../src/core/geo/coordinate';
import { encodeBigEndian, encodeLittleEndian, encodeText } from './bytes';

const FLAG_BYTE = 0x7e;
const ESCAPE_BYTE = 0x7d;

export const ADDRESS_TYPES = {
  adsbIcao: 0,
  adsbSelfAssigned: 1,
  tisBIcao: 2,
  tisBTrackFile: 3,
  surfaceVehicle: 4,
} as const;

export const EMITTER_CATEGORIES = {
  unknown: 0,
  light: 1,
  small: 2,
  large: 3,
  heavy: 5,
  rotorcraft: 7,
  glider: 9,
  lighterThanAir: 10,
  uav: 14,
  serviceVehicle: 18,
  pointObstacle: 19,
} as const;

/** The content of messages 10 and 20. Null is encoded as the field's "unavailable" value. */
export interface TrafficReportFields {
  /** Six hexadecimal digits. */
  address: string;
  addressType: number;
  callsign: string;
  emitterCategory: number;
  position: Coordinate | null;
  pressureAltFt: number | null;
  speedKt: number | null;
  trackDeg: number | null;
  verticalRateFpm: number | null;
  isAirborne: boolean;
  emergencyCode: number;
}

/** Appends the CRC to `message`, escapes the result and puts it between flag bytes. */
export function encodeFrame(message: readonly number[]): Uint8Array {
  const crcBytes = encodeLittleEndian(computeCrc(Uint8Array.from(message)), 2);
  const escapedBytes = [...message, ...crcBytes].flatMap((byte) =>
    byte === FLAG_BYTE || byte === ESCAPE_BYTE ? [ESCAPE_BYTE, byte ^ 0x20] : byte,
  );
  return Uint8Array.from([FLAG_BYTE, ...escapedBytes, FLAG_BYTE]);
}

export function encodeHeartbeat({ isGpsValid = true, secondsSinceMidnight = 0 } = {}): Uint8Array {
  const initializedBit = 0x01;
  const utcValidBit = 0x01;
  return encodeFrame([
    0x00,
    (isGpsValid ? 0x80 : 0) | initializedBit,
    ((secondsSinceMidnight >> 16) << 7) | utcValidBit,
    ...encodeLittleEndian(secondsSinceMidnight, 2),
    ...encodeBigEndian(0, 2),
  ]);
}

function encodeAngle(angleDeg: number): number[] {
  return encodeBigEndian(Math.trunc((angleDeg * 2 ** 23) / 180), 3);
}

function encodeReport(messageId: number, report: TrafficReportFields): Uint8Array {
  const { position, pressureAltFt, speedKt, trackDeg, verticalRateFpm } = report;
  const altitudeCode = pressureAltFt === null ? 0xfff : Math.round((pressureAltFt + 1000) / 25);
  const indicatorBits = (report.isAirborne ? 0b1000 : 0) | (trackDeg === null ? 0 : 0b01);
  const speedCode = speedKt === null ? 0xfff : Math.round(speedKt);
  const verticalRateCode =
    verticalRateFpm === null ? 0x800 : Math.round(verticalRateFpm / 64) & 0xfff;
  // NIC 10 and NACp 9.
  const qualityByte = position === null ? 0 : 0xa9;
  return encodeFrame([
    messageId,
    report.addressType,
    ...encodeBigEndian(Number.parseInt(report.address, 16), 3),
    ...encodeAngle(position?.lat ?? 0),
    ...encodeAngle(position?.lon ?? 0),
    ...encodeBigEndian((altitudeCode << 4) | indicatorBits, 2),
    qualityByte,
    ...encodeBigEndian((speedCode << 12) | verticalRateCode, 3),
    Math.round(((trackDeg ?? 0) * 256) / 360) & 0xff,
    report.emitterCategory,
    ...encodeText(report.callsign, 8, ' '),
    report.emergencyCode << 4,
  ]);
}

export function encodeTrafficReport(report: TrafficReportFields): Uint8Array {
  return encodeReport(0x14, report);
}

export function encodeOwnshipReport(report: TrafficReportFields): Uint8Array {
  return encodeReport(0x0a, report);
}

export function encodeOwnshipGeoAltitude(altitudeFt: number): Uint8Array {
  const figureOfMeritM = 10;
  return encodeFrame([
    0x0b,
    ...encodeBigEndian(Math.round(altitudeFt / 5), 2),
    ...encodeBigEndian(figureOfMeritM, 2),
  ]);
}

interface DeviceIdFields {
  name: string;
  longName?: string;
  /** The datum of message 11. */
  altitudeDatum?: 'ellipsoid' | 'msl';
}

export function encodeDeviceId({
  name,
  longName = name,
  altitudeDatum = 'ellipsoid',
}: DeviceIdFields): Uint8Array {
  const invalidSerialNumber = new Array<number>(8).fill(0xff);
  return encodeFrame([
    ...[0x65, 0x00, 0x01],
    ...invalidSerialNumber,
    ...encodeText(name, 8),
    ...encodeText(longName, 16),
    ...encodeBigEndian(altitudeDatum === 'msl' ? 1 : 0, 4),
  ]);
}

export function encodeStratuxStatus({ hasBarometer }: { hasBarometer: boolean }): Uint8Array {
  const message = new Uint8Array(29);
  message.set([0x53, 0x58, 0x01, 0x01]);
  // A 3D fix, and bit 3 for a valid pressure altitude.
  message[13] = 0b0001 | (hasBarometer ? 0b1000 : 0);
  return encodeFrame([...message]);
}
