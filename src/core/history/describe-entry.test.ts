import { formatDay, formatElapsedTime, formatEntryPeriod } from './describe-entry';

it.each([
  [42_900, '42 s'],
  [120_000, '2 min'],
  [552_000, '9 min 12 s'],
  [3_630_000, '1 h'],
  [6_930_000, '1 h 55 min'],
])('formats %i ms as %s', (durationMs, expectedText) => {
  expect(formatElapsedTime(durationMs)).toBe(expectedText);
});

it.each([
  [new Date(2027, 0, 8, 23, 59), 'Yesterday'],
  [new Date(2027, 0, 5), 'Tue, Jan 5'],
  [new Date(2026, 11, 31), 'Thu, Dec 31, 2026'],
])('names the local day of %s', (date, expectedText) => {
  expect(formatDay(date.getTime(), new Date(2027, 0, 9, 0, 1).getTime())).toBe(expectedText);
});

it('names both half days of a period that crosses noon', () => {
  const startedAtEpochMs = new Date(2027, 0, 9, 11, 55).getTime();

  expect(formatEntryPeriod({ startedAtEpochMs, durationMs: 600_000 })).toBe('11:55 AM to 12:05 PM');
});
