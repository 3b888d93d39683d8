import { buildTrafficReport } from './builders';
import {
  encodeDeviceId,
  encodeFrame,
  encodeHeartbeat,
  encodeOwnshipGeoAltitude,
  encodeTrafficReport,
} from './gdl90-encoder';

const toHex = (bytes) => Buffer.from(bytes).toString('hex');

describe('GDL-90 encoder', () => {
  it('frames the heartbeat example of the interface specification', () => {
    const frame = encodeFrame([0x00, 0x81, 0x41, 0xdb, 0xd0, 0x08, 0x02]);

    expect(toHex(frame)).toBe('7e008141dbd00802b38b7e');
  });

  it('escapes CRC bytes', () => {
    const frame = encodeFrame([0x00, 0x91, 0x20, 0xc6, 0x20, 0xd0, 0x00]);

    expect(toHex(frame)).toBe('7e009120c620d0007d5d7d5e7e');
  });

  it('encodes the traffic example of the interface specification', () => {
    const report = buildTrafficReport({
      address: 'AB4549',
      callsign: 'N825V',
      position: { lat: 44.90708, lon: -122.99488 },
      pressureAltFt: 5000,
      speedKt: 123,
      trackDeg: 45,
      verticalRateFpm: 64,
    });

    expect(toHex(encodeTrafficReport(report))).toBe(
      '7e1400ab45491fef15a889780f09a907b00120014e383235562020200057d67e',
    );
  });

  it('encodes null report fields as unavailable', () => {
    const report = buildTrafficReport({
      position: null,
      pressureAltFt: null,
      speedKt: null,
      trackDeg: null,
      verticalRateFpm: null,
    });

    expect(toHex(encodeTrafficReport(report).slice(6, 19))).toBe('000000000000fff800fff80000');
  });

  it('puts bit 16 of the heartbeat timestamp in the second status byte', () => {
    const frame = encodeHeartbeat({ secondsSinceMidnight: 0x1_1234 });

    expect(toHex(frame.slice(1, 8))).toBe('00818134120000');
  });

  it('encodes a negative geometric altitude', () => {
    expect(toHex(encodeOwnshipGeoAltitude(-1000))).toBe('7e0bff38000a5f447e');
  });

  it('declares the MSL datum in the last byte of the device ID message', () => {
    const frame = encodeDeviceId({ name: 'Stratux', altitudeDatum: 'msl' });

    expect(toHex(frame.slice(36, 40))).toBe('00000001');
  });
});
