import { array, boolean, number, object, string, ValidationError } from 'yup';

import { TONE_SETS, type AlertSettings } from '../../../src/core/alerts/alert-settings';
import type { LocationFix } from '../../../src/core/traffic/location-fix';
import type { RemoteIdAdvertisement } from '../../../src/services/sensors';
import type { InputEvent } from '../inputs/input-event';

/** One line of a recording, in the form that the matching service delivers. */
export type RecordingEvent =
  InputEvent | { timeMs: number; type: 'settings'; alertSettings: Partial<AlertSettings> };

const MAX_TIME_MS = 24 * 3_600_000;

const EVENT_TYPES = ['settings', 'location', 'barometer', 'gdl90', 'remoteId'] as const;

const coordinateFields = {
  lat: number().required().min(-90).max(90),
  lon: number().required().min(-180).max(180),
};
const payloadHexField = string()
  .defined()
  .matches(/^(?:[0-9a-f]{2})*$/i, 'payloadHex must be an even number of hexadecimal digits');

const headerSchema = object({
  timeMs: number()
    .required()
    .min(0)
    .max(MAX_TIME_MS, 'timeMs counts from the start of the recording, up to 24 hours'),
  type: string().required().oneOf(EVENT_TYPES),
})
  .label('event')
  .strict();

const settingsSchema = object({
  alertSettings: object({
    cautionRangeNm: number().positive(),
    cautionAltFt: number().positive(),
    warningRangeNm: number().positive(),
    warningAltFt: number().positive(),
    dronesEnabled: boolean(),
    aircraftEnabled: boolean(),
    groundTrafficEnabled: boolean(),
    predictionEnabled: boolean(),
    calloutsEnabled: boolean(),
    tone: string().oneOf(TONE_SETS),
    haptics: boolean(),
    rangeRingSpacingNm: number().positive(),
    ownDroneIds: array(string().required()),
    ownAircraftAddresses: array(string().required()),
    plannedHeightFt: number().min(0).nullable(),
    fixedSite: object({
      name: string().defined(),
      position: object(coordinateFields).required(),
      elevationMslFt: number().required(),
    })
      .nullable()
      .optional(),
  })
    .noUnknown()
    .required(),
}).strict();

const locationSchema = object({
  ...coordinateFields,
  altMslFt: number().nullable(),
  accuracyM: number().nullable(),
  speedKt: number().nullable(),
  trackDeg: number().nullable(),
}).strict();

const barometerSchema = object({ pressureHpa: number().required().positive() }).strict();

const gdl90Schema = object({ payloadHex: payloadHexField }).strict();

const remoteIdSchema = object({
  broadcasterAddress: string().required(),
  rssi: number().nullable(),
  payloadHex: payloadHexField,
}).strict();

function parseLocationFix(record: unknown): LocationFix {
  const {
    lat,
    lon,
    altMslFt = null,
    accuracyM = null,
    speedKt = null,
    trackDeg = null,
  } = locationSchema.validateSync(record);
  const altitude = altMslFt === null ? null : { valueFt: altMslFt, datum: 'msl' as const };
  return { position: { lat, lon }, altitude, accuracyM, speedKt, trackDeg };
}

function parseAdvertisement(record: unknown): RemoteIdAdvertisement {
  const { broadcasterAddress, rssi = null, payloadHex } = remoteIdSchema.validateSync(record);
  return { broadcasterAddress, rssi, serviceData: decodeHex(payloadHex) };
}

function parseEvent(record: unknown): RecordingEvent {
  const { timeMs, type } = headerSchema.validateSync(record);
  switch (type) {
    case 'settings':
      return { timeMs, type, alertSettings: settingsSchema.validateSync(record).alertSettings };
    case 'location':
      return { timeMs, type, fix: parseLocationFix(record) };
    case 'barometer':
      return { timeMs, type, pressureHpa: barometerSchema.validateSync(record).pressureHpa };
    case 'gdl90':
      return { timeMs, type, datagram: decodeHex(gdl90Schema.validateSync(record).payloadHex) };
    case 'remoteId':
      return { timeMs, type, advertisement: parseAdvertisement(record) };
  }
}

function decodeHex(hex: string): Uint8Array {
  return Uint8Array.from(hex.match(/../g) ?? [], (digits) => parseInt(digits, 16));
}

/** Parses JSON Lines in time order. The error for a malformed line names its line number. */
export function parseRecording(text: string): RecordingEvent[] {
  const events: RecordingEvent[] = [];
  for (const [lineIndex, rawLine] of text.split('\n').entries()) {
    // `trim` also removes a byte order mark and the carriage return of CRLF.
    const line = rawLine.trim();
    if (line === '') continue;
    try {
      const event = parseEvent(JSON.parse(line));
      const previousTimeMs = events.at(-1)?.timeMs ?? 0;
      if (event.timeMs < previousTimeMs) {
        throw new ValidationError(
          `timeMs must not decrease, received ${event.timeMs} after ${previousTimeMs}`,
        );
      }
      events.push(event);
    } catch (error) {
      const reason = error instanceof ValidationError ? error.message : 'not valid JSON';
      throw new Error(`Malformed recording at line ${lineIndex + 1}: ${reason}`, { cause: error });
    }
  }
  return events;
}
