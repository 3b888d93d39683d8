import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { createGdl90Decoder } from '../../src/core/gdl90/gdl90-decoder';
import {
  formatAddress,
  type Gdl90Message,
  type PositionReport,
} from '../../src/core/gdl90/messages';
import { assertClose, readJsonLines, type ConformanceCase } from './conformance-suite';

const FLAG_BYTE = 0x7e;
const COORDINATE_TOLERANCE_DEG = 1e-6;
const SENDER_ADDRESS = '127.0.0.1';

const MESSAGE_IDS = {
  heartbeat: 0x00,
  ownship: 0x0a,
  geometricAltitude: 0x0b,
  traffic: 0x14,
  stratuxStatus: 0x53,
  deviceId: 0x65,
  stratuxHeartbeat: 0xcc,
};

/** The fields that apply depend on `messageId`, which a malformed frame lacks. */
interface ExpectedRecord {
  messageId?: number;
  /** The index of the opening flag in a capture. */
  offset: number;
  geoAltFt: number;
  addressType: number;
  address: string;
  positionValid: boolean;
  lat: number;
  lon: number;
  pressureAltFt: number | null;
  airborne: boolean;
  nacp: number;
  speedKt: number | null;
  vertRateFpm: number | null;
  trackDeg: number | null;
  emitter: number;
  callsign: string;
  emergency: number;
}

function verifyReport(report: PositionReport, expected: ExpectedRecord): void {
  const { position, address, ...otherFields } = report;
  const hasPosition = expected.positionValid && Math.abs(expected.lat) <= 90;
  assertClose(
    'lat',
    position?.lat ?? null,
    hasPosition ? expected.lat : null,
    COORDINATE_TOLERANCE_DEG,
  );
  assertClose(
    'lon',
    position?.lon ?? null,
    hasPosition ? expected.lon : null,
    COORDINATE_TOLERANCE_DEG,
  );
  assert.equal(formatAddress(address), expected.address);
  assert.deepEqual(otherFields, {
    type: report.type,
    addressType: expected.addressType,
    pressureAltFt: expected.pressureAltFt,
    isAirborne: expected.airborne,
    nacp: expected.nacp,
    speedKt: expected.speedKt,
    verticalRateFpm: expected.vertRateFpm,
    trackDeg: expected.trackDeg,
    emitterCategory: expected.emitter,
    callsign: expected.callsign.trimStart(),
    emergencyCode: expected.emergency,
  });
}

function decodeBytes(bytes: Uint8Array) {
  return createGdl90Decoder().decodeDatagram(bytes, SENDER_ADDRESS);
}

function getMessageId(message: Gdl90Message): number {
  return message.type === 'unsupported' ? message.messageId : MESSAGE_IDS[message.type];
}

function verifyFrame(frame: Uint8Array, expected: ExpectedRecord): void {
  const { messages, droppedFrameCount } = decodeBytes(frame);
  const isMalformed = expected.messageId === undefined;
  assert.deepEqual(messages.map(getMessageId), isMalformed ? [] : [expected.messageId]);
  assert.equal(droppedFrameCount, isMalformed ? 1 : 0);

  const [message] = messages;
  if (message?.type === 'geometricAltitude') assert.equal(message.altitudeFt, expected.geoAltFt);
  if (message?.type === 'ownship' || message?.type === 'traffic') verifyReport(message, expected);
}

/** The whole capture, in its original datagrams, must give the same messages as its frames alone. */
function verifyStream(capture: Buffer, frames: Uint8Array[], datagramsPath: string): void {
  const datagrams = existsSync(datagramsPath)
    ? readJsonLines<{ length: number }>(datagramsPath)
    : [capture];
  const decoder = createGdl90Decoder();
  let endOffset = 0;
  const messages = datagrams.flatMap(({ length }) => {
    endOffset += length;
    return decoder.decodeDatagram(capture.subarray(endOffset - length, endOffset), SENDER_ADDRESS)
      .messages;
  });
  assert.deepEqual(
    messages,
    frames.flatMap((frame) => decodeBytes(frame).messages),
  );
}

function* listCaptureCases(capturePath: string): Generator<ConformanceCase> {
  const name = path.basename(capturePath);
  const capture = readFileSync(capturePath);
  const frames: Uint8Array[] = [];
  for (const expected of readJsonLines<ExpectedRecord>(
    capturePath.replace(/bin$/, 'expected.jsonl'),
  )) {
    const frame = capture.subarray(
      expected.offset,
      capture.indexOf(FLAG_BYTE, expected.offset + 1) + 1,
    );
    frames.push(frame);
    yield { name: `${name} at ${expected.offset}`, verify: () => verifyFrame(frame, expected) };
  }
  const datagramsPath = capturePath.replace(/bin$/, 'datagrams.jsonl');
  yield { name: `${name} as a stream`, verify: () => verifyStream(capture, frames, datagramsPath) };
}

export function* listCases(suiteDirectory: string): Generator<ConformanceCase> {
  for (const fileName of readdirSync(suiteDirectory, { recursive: true, encoding: 'utf8' })) {
    const filePath = path.join(suiteDirectory, fileName);
    if (fileName.endsWith('.bin')) yield* listCaptureCases(filePath);
    if (!/vectors.*\.jsonl$/.test(fileName)) continue;
    for (const { frameHex, expected } of readJsonLines<{
      frameHex: string;
      expected: ExpectedRecord;
    }>(filePath)) {
      yield { name: frameHex, verify: () => verifyFrame(Buffer.from(frameHex, 'hex'), expected) };
    }
  }
}
