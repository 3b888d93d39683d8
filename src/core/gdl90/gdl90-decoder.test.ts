import fc from 'fast-check';

import { encodeFrame } from '../../../dev/simulator/encoders';
import { computeCrc } from './crc';
import { createGdl90Decoder } from './gdl90-decoder';

// The examples of the GDL 90 ICD, sections 2.2.4 and 3.5.2.
const HEARTBEAT_FRAME = '7e008141dbd00802b38b7e';
const TRAFFIC_MESSAGE = '1400ab45491fef15a889780f09a907b00120014e3832355620202000';
const TRAFFIC_FRAME = `7e${TRAFFIC_MESSAGE}57d67e`;

const SENDER = '127.0.0.1';
const decodeHex = (hex) => Buffer.from(hex, 'hex');
const decodeBytes = (bytes) => createGdl90Decoder().decodeDatagram(bytes, SENDER);

/** Decodes the ICD's traffic report with the bytes from `index` replaced. */
function decodeModifiedReport(index, replacementHex) {
  const message = decodeHex(TRAFFIC_MESSAGE);
  message.write(replacementHex, index, 'hex');
  return decodeBytes(encodeFrame([...message])).messages[0];
}

describe('computeCrc', () => {
  it('returns the check value of the plain polynomial remainder', () => {
    expect(computeCrc(Buffer.from('123456789'))).toBe(0xbeef);
  });
});

describe('framing', () => {
  it('decodes each frame of a datagram', () => {
    expect(decodeBytes(decodeHex(HEARTBEAT_FRAME + TRAFFIC_FRAME))).toMatchObject({
      messages: [{ type: 'heartbeat' }, { type: 'traffic' }],
      droppedFrameCount: 0,
    });
  });

  it('accepts one flag between two frames', () => {
    expect(decodeBytes(decodeHex(HEARTBEAT_FRAME + TRAFFIC_FRAME.slice(2))).messages).toHaveLength(
      2,
    );
  });

  it('decodes a datagram of 2,000 frames', () => {
    expect(decodeBytes(decodeHex(TRAFFIC_FRAME.repeat(2000))).messages).toHaveLength(2000);
  });

  it('unescapes adjacent flag and escape bytes', () => {
    expect(decodeModifiedReport(2, '7d7d7e')).toMatchObject({ address: 0x7d7d7e });
  });

  it('unescapes the CRC', () => {
    expect(decodeBytes(decodeHex('7e009120c620d0007d5d7d5e7e')).messages).toEqual([
      { type: 'heartbeat' },
    ]);
  });

  it.each([
    ['a bad CRC', '7e008141dbd00802b38c7e'],
    ['fewer than three bytes', '7e00007e'],
    ['a trailing escape', '7e008141dbd00802b38b7d7e'],
    ['a leading zero, which the CRC cannot detect', `7e00${TRAFFIC_FRAME.slice(2)}`],
    ['noise before the first flag', '0102030405'],
    ['a truncated frame', TRAFFIC_FRAME.slice(0, 30)],
  ])('drops and counts %s, then decodes the next frame', (_name, hex) => {
    expect(decodeBytes(decodeHex(hex + HEARTBEAT_FRAME))).toEqual({
      messages: [{ type: 'heartbeat' }],
      droppedFrameCount: 1,
    });
  });

  it.each([0x00, 0x07, 0x0a, 0x0b, 0x14])(
    'drops message %s with a valid CRC and the wrong length',
    (messageId) => {
      expect(decodeBytes(encodeFrame([messageId, 1, 2]))).toEqual({
        messages: [],
        droppedFrameCount: 1,
      });
    },
  );

  it('reassembles frames that arrive one byte at a time', () => {
    const decoder = createGdl90Decoder();
    const stream = decodeHex(`7e009120c620d0007d5d7d5e7e${TRAFFIC_FRAME}`);

    const messages = [...stream].flatMap(
      (byte) => decoder.decodeDatagram(Uint8Array.of(byte), SENDER).messages,
    );

    expect(messages).toMatchObject([{ type: 'heartbeat' }, { type: 'traffic' }]);
  });

  it('keeps the partial frames of two senders apart', () => {
    const decoder = createGdl90Decoder();
    decoder.decodeDatagram(decodeHex(TRAFFIC_FRAME.slice(0, 20)), SENDER);
    decoder.decodeDatagram(decodeHex(HEARTBEAT_FRAME.slice(0, 8)), '127.0.0.2');

    const { messages } = decoder.decodeDatagram(decodeHex(TRAFFIC_FRAME.slice(20)), SENDER);

    expect(messages).toMatchObject([{ callsign: 'N825V' }]);
  });

  it('reassembles a frame after many other senders have left theirs unterminated', () => {
    const decoder = createGdl90Decoder();
    for (let hostIndex = 1; hostIndex <= 20; hostIndex += 1) {
      decoder.decodeDatagram(Uint8Array.of(1, 2, 3), `127.0.1.${hostIndex}`);
    }
    decoder.decodeDatagram(decodeHex(TRAFFIC_FRAME.slice(0, 20)), SENDER);

    const { messages } = decoder.decodeDatagram(decodeHex(TRAFFIC_FRAME.slice(20)), SENDER);

    expect(messages).toMatchObject([{ callsign: 'N825V' }]);
  });

  it('drops an unterminated frame beyond the length limit', () => {
    expect(decodeBytes(new Uint8Array(2049)).droppedFrameCount).toBe(1);
  });

  it('decodes a valid frame after any bytes', () => {
    const noiseByte = fc.oneof(fc.constantFrom(0x7d, 0x7e, 0), fc.nat(255));
    fc.assert(
      fc.property(fc.array(noiseByte, { maxLength: 200, size: 'max' }), (noise) => {
        const decoder = createGdl90Decoder();
        decoder.decodeDatagram(Uint8Array.from(noise), SENDER);

        expect(
          decoder.decodeDatagram(decodeHex(TRAFFIC_FRAME), SENDER).messages.at(-1),
        ).toMatchObject({ callsign: 'N825V' });
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});

describe('traffic report', () => {
  it('decodes the ICD example', () => {
    expect(decodeBytes(decodeHex(TRAFFIC_FRAME)).messages).toEqual([
      {
        type: 'traffic',
        addressType: 0,
        address: 0xab4549,
        position: { lat: expect.closeTo(44.907067, 5), lon: expect.closeTo(-122.994862, 5) },
        pressureAltFt: 5000,
        isAirborne: true,
        nacp: 9,
        speedKt: 123,
        verticalRateFpm: 64,
        trackDeg: 45,
        emitterCategory: 1,
        callsign: 'N825V',
        emergencyCode: 0,
      },
    ]);
  });

  it.each([
    [5, '0000000000000f0909', { position: null }],
    [5, '000000000000', { position: { lat: 0, lon: 0 } }],
    [5, '400001', { position: null }],
    [11, 'fff9', { pressureAltFt: null }],
    [12, '01', { isAirborne: false }],
    [12, '08', { trackDeg: null }],
    [12, '0b', { trackDeg: 45 }],
    [14, 'fff001', { speedKt: null }],
    [14, '07b800', { verticalRateFpm: null }],
    [14, '07bfff', { verticalRateFpm: -64 }],
    [17, 'ff', { trackDeg: 358.59375 }],
    [19, '4e31000000000000', { callsign: 'N1' }],
    [19, '4e0a31ff20', { callsign: 'N\uFFFD1\uFFFD' }],
  ])('with index %s set to %s has %j', (index, replacementHex, expectedFields) => {
    expect(decodeModifiedReport(index, replacementHex)).toMatchObject(expectedFields);
  });
});

describe('other messages', () => {
  it('decodes a negative geometric altitude', () => {
    expect(decodeBytes(decodeHex('7e0bff38000a5f447e')).messages).toEqual([
      { type: 'geometricAltitude', altitudeFt: -1000 },
    ]);
  });

  it('decodes the Stratux heartbeat', () => {
    expect(decodeBytes(decodeHex('7ecc0707cc7e')).messages).toEqual([{ type: 'stratuxHeartbeat' }]);
  });

  it('does not take a shorter message 0x65 for a device ID, or for a fault', () => {
    expect(decodeBytes(encodeFrame([0x65, ...new Array(11).fill(0)]))).toEqual({
      messages: [{ type: 'unsupported', messageId: 0x65 }],
      droppedFrameCount: 0,
    });
  });
});
