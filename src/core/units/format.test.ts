import { formatBearing, getCompassPoint } from './format-direction';
import { formatDistance, formatLength, formatSignedInteger, formatSpeed } from './format-quantity';
import { formatAge, formatClockTime } from './format-time';

const AVIATION_UNITS = { length: 'ft', speed: 'kt' };
const METRIC_UNITS = { length: 'm', speed: 'kmh' };

describe('quantities', () => {
  it.each([
    [0.108, AVIATION_UNITS, '660 ft'],
    [0.108, METRIC_UNITS, '200 m'],
    [0.2, AVIATION_UNITS, '0.2 NM'],
    [9.96, AVIATION_UNITS, '10 NM'],
    [1, METRIC_UNITS, '1.9 km'],
    [1, { length: 'ft', speed: 'mph' }, '1.2 mi'],
  ])('formats %d NM in %j as %s', (distanceNm, units, expected) => {
    expect(formatDistance(distanceNm, units)).toBe(expected);
  });

  it('converts a length to meters', () => {
    expect(formatLength(5000, METRIC_UNITS)).toBe('1,524 m');
  });

  it('converts a speed to km/h', () => {
    expect(formatSpeed(100, METRIC_UNITS)).toBe('185 km/h');
  });

  it.each([
    [4200, '+4,200'],
    [-300, '−300'],
    [-0.2, '0'],
  ])('formats %d with its sign as %s', (value, expected) => {
    expect(formatSignedInteger(value)).toBe(expected);
  });
});

describe('directions', () => {
  it.each([
    [22, 'N'],
    [23, 'NE'],
    [350, 'N'],
  ])('gives %d° the compass point %s', (bearingDeg, expected) => {
    expect(getCompassPoint(bearingDeg).abbreviation).toBe(expected);
  });

  it.each([
    [0, '360°'],
    [45.4, '045°'],
  ])('formats the bearing %d as %s', (bearingDeg, expected) => {
    expect(formatBearing(bearingDeg)).toBe(expected);
  });
});

describe('times', () => {
  const morningEpochMs = new Date(2027, 0, 9, 9, 39).getTime();

  it.each([
    [900, 'just now'],
    [18_400, '18 s ago'],
    [150_000, '2 min ago'],
    [3 * 86_400_000, '3 days ago'],
  ])('formats an age of %d ms as %s', (ageMs, expected) => {
    expect(formatAge(ageMs)).toBe(expected);
  });

  it('omits the date of a time on the current day', () => {
    expect(formatClockTime(morningEpochMs, morningEpochMs + 60_000)).toBe('9:39 AM');
  });

  it('includes the date of a time on another day', () => {
    expect(formatClockTime(morningEpochMs, morningEpochMs + 86_400_000)).toBe('Jan 9, 9:39 AM');
  });
});
