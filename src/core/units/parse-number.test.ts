import { parseNumber } from './parse-number';

const ALTITUDE_FORMAT = { unitSymbol: 'ft', min: 100, max: 5000 };
const RANGE_FORMAT = { unitSymbol: 'NM', min: 0.2, max: 5 };
const ELEVATION_FORMAT = { unitSymbol: 'ft', min: -1500, max: 20_000 };

describe('parseNumber', () => {
  it.each([
    '1500',
    '  1500 ',
    '1,500',
    '1.500',
    '1 500',
    '1\u202f500',
    '1,500.0',
    '1.500,0',
    '+1500',
    '1500ft',
    '1,500 FT.',
    '1500 feet',
    "1500'",
  ])('parses the altitude %j as 1500', (text) => {
    expect(parseNumber(text, ALTITUDE_FORMAT).value).toBe(1500);
  });

  it.each([
    ['0.5', 0.5],
    ['0,5', 0.5],
    ['.5', 0.5],
    ['0,500', 0.5],
    ['2.', 2],
    ['1,500', 1.5],
    ['1.500', 1.5],
    ['0,5 nm', 0.5],
  ])('parses the range %j as %d', (text, expectedValue) => {
    expect(parseNumber(text, RANGE_FORMAT).value).toBe(expectedValue);
  });

  it.each(['-210', '−210'])('parses %j as a negative number', (text) => {
    expect(parseNumber(text, ELEVATION_FORMAT).value).toBe(-210);
  });

  it('parses a comma as a thousands separator when both meanings are within the limits', () => {
    expect(parseNumber('1,500', ELEVATION_FORMAT).value).toBe(1500);
  });

  it('names both meanings of a period when both are within the limits', () => {
    expect(parseNumber('1.500', ELEVATION_FORMAT).hint).toBe('is unclear. Type 1.5 or 1500');
  });

  it('returns a value outside the limits unchanged', () => {
    expect(parseNumber('9,000', ALTITUDE_FORMAT).value).toBe(9000);
  });

  it.each(['', ' ', 'high', '.', '1e3', '0x10', '1.2.3', '1,50,0', '15 00', '1-2', 'Infinity'])(
    'rejects %j',
    (text) => {
      expect(parseNumber(text, ALTITUDE_FORMAT)).toEqual({ value: null, hint: 'must be a number' });
    },
  );

  it('rejects a number in another unit', () => {
    expect(parseNumber('500 m', ALTITUDE_FORMAT).hint).toBe('must be a number in ft');
  });
});
