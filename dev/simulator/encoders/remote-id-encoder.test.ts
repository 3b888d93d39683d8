import { buildDroneBroadcast } from './builders';
import { encodeDroneBroadcast } from './drone-broadcast';
import { encodeBasicId, encodeLocation, encodeSelfId, encodeSystem } from './remote-id-encoder';

const toHex = (bytes) => Buffer.from(bytes).toString('hex');

describe('Remote ID encoder', () => {
  it('encodes a Basic ID with its ID type and aircraft type', () => {
    expect(toHex(encodeBasicId({ uasId: 'AB12' }))).toBe('021241423132'.padEnd(50, '0'));
  });

  it('encodes each Location field', () => {
    const location = buildDroneBroadcast({
      position: { lat: 1, lon: -1 },
      trackDeg: 200,
      speedKt: 19.44,
      verticalRateFpm: -197,
      pressureAltFt: 0,
      altGeoFt: 328.08,
      heightFt: 164.04,
      heightReference: 'ground',
    });

    expect(toHex(encodeLocation(location))).toBe(
      '12261428fe80969800806967ffd007980834080000ffff0000',
    );
  });

  it('encodes null Location fields as unknown', () => {
    const location = buildDroneBroadcast({
      position: null,
      trackDeg: null,
      speedKt: null,
      verticalRateFpm: null,
      altGeoFt: null,
      heightFt: null,
    });

    expect(toHex(encodeLocation(location).slice(0, 19))).toBe('1223b5ff7e'.padEnd(38, '0'));
  });

  it('uses the coarse speed scale above 63.75 m/s', () => {
    const message = encodeLocation(buildDroneBroadcast({ speedKt: 167.66 }));

    expect(toHex(message.slice(1, 4))).toBe('21001e');
  });

  it('truncates Self-ID text to its field', () => {
    expect(toHex(encodeSelfId('A'.repeat(30)))).toBe(`3200${'41'.repeat(23)}`);
  });

  it('encodes the operator position and its type', () => {
    const message = encodeSystem({
      operatorPosition: { lat: 1, lon: -1 },
      operatorPositionType: 'fixed',
    });

    expect(toHex(message)).toBe('420280969800806967ff0100'.padEnd(50, '0'));
  });

  it('packs only the messages that a broadcast has', () => {
    const broadcast = buildDroneBroadcast({ selfIdText: null, operatorPosition: null });

    const { serviceData } = encodeDroneBroadcast(broadcast, 7);

    expect(toHex(serviceData.slice(0, 5))).toBe('0d07f21902');
    expect(serviceData).toHaveLength(55);
  });
});
