import { exceedsWindLimit, getPeakGustKt, summarizeGusts } from './wind-limit';

const UNITS = { length: 'ft', speed: 'kt' };

/** The first hour is 9 PM local time on a Monday. */
function buildHours(gustsKt) {
  return gustsKt.map((gustKt, index) => ({
    time: new Date(2027, 2, 1, 21 + index).toISOString(),
    windKt: 5,
    gustKt,
  }));
}

it.each([
  [21.4, false],
  [21.5, true],
  [null, false],
])('compares %s kt with a limit of 21 kt as displayed: %s', (speedKt, expected) => {
  expect(exceedsWindLimit(speedKt, 21, UNITS)).toBe(expected);
});

it('raises a gust that is below the steady wind', () => {
  expect(getPeakGustKt({ windKt: 24, gustKt: 19 })).toBe(24);
});

it.each([
  ['Within your limit through 11 PM', [10, 20, 21]],
  ['Over your limit from 10 PM until 11 PM', [10, 25, 10]],
  ['Over your limit now until 12 AM Tue', [25, 25, 25, 10]],
  ['Over your limit from 12 AM Tue until 1 AM', [10, 10, 10, 25, 10]],
  ['Over your limit from 10 PM', [10, 25, null]],
  ['Within your limit until at least 11 PM', [10, 10, null]],
  ['No gust forecast for this hour', [null, 10]],
  ['No hourly forecast available', []],
])('returns "%s" for gusts of %j', (expected, gustsKt) => {
  expect(summarizeGusts(buildHours(gustsKt), 21, UNITS)).toBe(expected);
});
