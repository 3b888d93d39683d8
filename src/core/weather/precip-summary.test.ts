import { summarizePrecip } from './precip-summary';

/** Each run is `[minuteCount, intensityMmH]`. */
function buildPoints(runs, type = 'rain') {
  return runs.flatMap(([minuteCount, intensityMmH]) =>
    Array(minuteCount).fill({ intensityMmH, type }),
  );
}

// prettier-ignore
it.each([
  ['No precipitation for the next hour', [[60, 0.05]]],
  ['No precipitation for at least 40 min', [[40, 0], [20, null]]],
  ['No forecast for the next hour', [[60, null]]],
  ['Light rain starting in 25 min', [[25, 0], [35, 1]]],
  ['Heavy rain starting in 5 min', [[5, 0], [10, 1], [45, 7.6]]],
  ['Moderate rain stopping in 12 min', [[12, 2.5], [48, 0]]],
  ['Light rain on and off', [[10, 1], [10, 0], [40, 1]]],
  ['Light rain for the next hour', [[60, 1]]],
  ['Light rain for at least 12 min', [[12, 1], [48, null]]],
])('returns "%s" for %j', (expected, runs) => {
  expect(summarizePrecip(buildPoints(runs))).toBe(expected);
});

it.each([
  ['snow', 'Light snow for the next hour'],
  [null, 'Light precipitation for the next hour'],
])('names the type %s', (type, expected) => {
  expect(summarizePrecip(buildPoints([[60, 1]], type))).toBe(expected);
});
