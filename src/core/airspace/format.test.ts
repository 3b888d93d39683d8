import {
  buildAglLimit,
  buildMslLimit,
  buildTfr,
  SURFACE,
} from '../../../dev/fakes/airspace/feature-builders';
import { formatLimits } from './format-limits';
import { formatFaaName, formatObstructionType } from './format-names';
import { formatTfrWindow } from './format-tfr-window';

describe('formatLimits', () => {
  it.each([
    ['Surface to 2,000 ft MSL', SURFACE, buildMslLimit(2000)],
    ['4,000 to 10,000 ft MSL', buildMslLimit(4000), buildMslLimit(10_000)],
    ['700 ft AGL to 3,000 ft MSL', buildAglLimit(700), buildMslLimit(3000)],
    ['Surface to 1,000 ft AGL', SURFACE, buildAglLimit(1000)],
    ['700 ft AGL and up', buildAglLimit(700), { reference: 'overlyingAirspace' }],
    [
      'Surface to below FL180',
      SURFACE,
      { reference: 'flightLevel', valueFt: 18_000, isExclusive: true },
    ],
    ['Surface to unlimited', SURFACE, { reference: 'unlimited' }],
    ['Surface to an unknown altitude', SURFACE, { reference: 'unknown' }],
    [
      'Surface to 10,000 ft (MSL or AGL not stated)',
      SURFACE,
      { reference: 'unknown', valueFt: 10_000 },
    ],
    ['Altitudes not stated', { reference: 'unknown' }, { reference: 'unknown' }],
  ])('formats "%s"', (expected, floor, ceiling) => {
    expect(formatLimits({ floor, ceiling }, { length: 'ft', speed: 'kt' })).toBe(expected);
  });

  it('converts to meters', () => {
    const limits = { floor: buildMslLimit(4000), ceiling: buildMslLimit(10_000) };

    expect(formatLimits(limits, { length: 'm', speed: 'kt' })).toBe('1,219 to 3,048 m MSL');
  });
});

describe('formatFaaName', () => {
  it.each([
    ['SAN FRANCISCO CLASS E5', 'San Francisco Class E5'],
    ['TRAVIS AFB CLASS D', 'Travis AFB Class D'],
    ['R-2531A', 'R-2531A'],
    ["CHICAGO O'HARE INTL", "Chicago O'Hare Intl"],
    ["MARTHA'S VINEYARD", "Martha's Vineyard"],
    ['SoFi Stadium', 'SoFi Stadium'],
  ])('formats %s as %s', (name, expected) => {
    expect(formatFaaName(name)).toBe(expected);
  });
});

describe('formatObstructionType', () => {
  it.each([
    ['T-L TWR', 'Power line tower'],
    ['UTILITY POLE', 'Utility pole'],
  ])('formats %s as %s', (type, expected) => {
    expect(formatObstructionType(type)).toBe(expected);
  });
});

describe('formatTfrWindow', () => {
  const getLocalTime = (hour) => new Date(2027, 0, 9, hour).toISOString();

  it.each([
    ['In effect until further notice', {}],
    ['In effect until 6:00 PM', { effectiveTo: getLocalTime(18) }],
    [
      'From 2:00 PM until 6:00 PM',
      { effectiveFrom: getLocalTime(14), effectiveTo: getLocalTime(18) },
    ],
    ['Ended', { effectiveTo: getLocalTime(9) }],
    ['Times unknown', { detailStatus: 'unavailable' }],
  ])('formats "%s" at noon', (expected, overrides) => {
    expect(
      formatTfrWindow(buildTfr(null, overrides).properties, Date.parse(getLocalTime(12))),
    ).toBe(expected);
  });
});
