import { selectRoundDistance, selectScopeRange } from './scope-range';

const AVIATION_UNITS = { length: 'ft', speed: 'kt' };
const METRIC_UNITS = { length: 'm', speed: 'kmh' };

it.each([
  [27, '20 NM', AVIATION_UNITS],
  [0.9, '0.5 NM', AVIATION_UNITS],
  [0.4, '2,000 ft', AVIATION_UNITS],
  [2, '3 km', METRIC_UNITS],
  [0.1, '100 m', METRIC_UNITS],
])('rounds %d NM down to %s', (maxDistanceNm, expectedLabel, units) => {
  expect(selectRoundDistance(maxDistanceNm, units).label).toBe(expectedLabel);
});

it('returns the distance that a label in feet states', () => {
  expect(selectRoundDistance(0.4, AVIATION_UNITS).distanceNm).toBeCloseTo(0.3292, 4);
});

it.each([
  ['the largest ring that fits', 3.4, { radiusNm: 2.5, label: null }],
  ['a round distance when no ring fits', 0.8, { radiusNm: 0.5, label: '0.5 NM' }],
  ['a round distance when all rings are small', 24, { radiusNm: 20, label: '20 NM' }],
])('puts the bearing scale on %s', (_description, maxRadiusNm, expectedRange) => {
  expect(selectScopeRange([1, 2.5, 4], maxRadiusNm, AVIATION_UNITS)).toEqual(expectedRange);
});
