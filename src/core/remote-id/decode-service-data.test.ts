import fc from 'fast-check';

import { decodeServiceData } from './decode-service-data';

const LOCATION = '12205a1400c0ec4f1c602122b7000098083408000070170000';
const SERIAL_NUMBER = '02125445535446313233343536373839414243444546000000';

const padMessage = (hex) => hex.padEnd(50, '0');
const decodeHex = (hex) => decodeServiceData(Buffer.from(`0d01${hex}`, 'hex'));

describe('decodeServiceData', () => {
  it('decodes a Location message', () => {
    expect(decodeHex(LOCATION)).toEqual([
      {
        type: 'location',
        operationalStatus: 2,
        position: { lat: 47.5, lon: -122.25 },
        trackDeg: 90,
        speedMps: 5,
        verticalSpeedMps: 0,
        pressureAltM: null,
        altGeoM: 100,
        heightM: 50,
        heightReference: 'takeoff',
      },
    ]);
  });

  it('applies the track, speed and height flags', () => {
    expect(decodeHex('12070f1414f14b94141e16bebd8200820001006c1159010100')).toMatchObject([
      {
        position: { lat: 34.5263089, lon: -111.161597 },
        trackDeg: 195,
        speedMps: 78.75,
        heightReference: 'ground',
      },
    ]);
  });

  it('keeps the highest speed of the fine scale, which is not the sentinel', () => {
    expect(decodeHex(padMessage('122000ff'))).toMatchObject([{ speedMps: 63.75 }]);
  });

  it('treats an out-of-range operator position as unknown', () => {
    expect(decodeHex(padMessage('4201ffffff7fffffff7f'))).toEqual([
      { type: 'system', operatorLocationType: 1, operatorPosition: null },
    ]);
  });

  it.each([
    [
      'a full field before reserved bytes',
      `${SERIAL_NUMBER.slice(0, 44)}a5a5a5`,
      'TESTF123456789ABCDEF',
    ],
    ['text before a terminator', '021241420043', 'AB'],
    ['empty text', '0212', null],
    ['readable text of no declared type', '02024142', 'AB'],
    ['a UUID with zero bytes', '0232ff0001', 'ff000100000000000000000000000000'],
    ['an all-zero session ID', '0242', null],
  ])('decodes the UAS ID from %s', (_name, hex, expectedUasId) => {
    expect(decodeHex(padMessage(hex))).toMatchObject([{ uasId: expectedUasId }]);
  });

  it('decodes a padded pack and skips its Auth page', () => {
    expect(decodeHex(`f21903${SERIAL_NUMBER}${padMessage('2210')}${LOCATION}000000`)).toMatchObject(
      [{ type: 'basicId' }, { type: 'location' }],
    );
  });

  it.each([
    ['an Auth page', `0d01${padMessage('2210')}`],
    ['an empty pack', '0d01f21900'],
    ['the data of another application', `0c01${LOCATION}`],
  ])('returns no messages for %s', (_name, hex) => {
    expect(decodeServiceData(Buffer.from(hex, 'hex'))).toEqual([]);
  });

  it.each([
    ['a truncated message', LOCATION.slice(0, 48)],
    ['a reserved message type', padMessage('62')],
    ['an Auth page whose data exceeds its pages', padMessage('22100012')],
    ['a pack with the wrong message size', `f21801${LOCATION}`],
    ['a pack with two Location messages', `f21902${LOCATION}${LOCATION}`],
    ['a nested pack', `f21901${padMessage('f21900')}`],
  ])('rejects %s', (_name, hex) => {
    expect(decodeHex(hex)).toBeNull();
  });

  it('decodes any bytes to finite numbers, or rejects them', () => {
    const header = fc.constantFrom('02', '12', '22', '32', '42', '52', 'f21901', 'f21902');
    fc.assert(
      fc.property(header, fc.uint8Array({ maxLength: 60, size: 'max' }), (headerHex, body) => {
        const messages = decodeHex(headerHex + Buffer.from(body).toString('hex'));

        // JSON turns NaN and the infinities into null.
        expect(JSON.parse(JSON.stringify(messages))).toEqual(messages);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});
