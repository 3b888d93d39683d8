import fc from 'fast-check';

import { convertAddressToNNumber, convertNNumberToAddress } from './n-number';

const ASSIGNMENTS = [
  ['N1', 'A00001'],
  ['N1A', 'A00002'],
  ['N1AA', 'A00003'],
  ['N10', 'A0025A'],
  // The example in the GDL-90 specification.
  ['N825V', 'AB4549'],
  ['N99999', 'ADF7C7'],
];

describe('convertNNumberToAddress', () => {
  it.each(ASSIGNMENTS)('converts %s to %s', (nNumber, expectedAddress) => {
    expect(convertNNumberToAddress(nNumber)).toBe(expectedAddress);
  });

  it.each([
    '',
    'N',
    '825V',
    'N0825',
    'NA1',
    'N1A2',
    'N1ABC',
    'N82O',
    'N1234AB',
    'N123456',
    'CGABC',
  ])('returns null for %j', (text) => {
    expect(convertNNumberToAddress(text)).toBeNull();
  });
});

describe('convertAddressToNNumber', () => {
  it.each(ASSIGNMENTS)('returns %s for %s', (expectedNNumber, address) => {
    expect(convertAddressToNNumber(address)).toBe(expectedNNumber);
  });

  it.each(['A00000', 'ADF7C8', 'C01234'])('returns null for %s', (address) => {
    expect(convertAddressToNNumber(address)).toBeNull();
  });

  it('is the inverse of convertNNumberToAddress', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0xa00001, max: 0xadf7c7 }), (value) => {
        const address = value.toString(16).toUpperCase();
        expect(convertNNumberToAddress(convertAddressToNNumber(address))).toBe(address);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
