import { buildTfr } from '../../../dev/fakes/airspace/feature-builders';
import { canNoticeApplyAt } from './notice-scope';

const POSITIONS = {
  'Palo Alto': { lat: 37.46, lon: -122.115 },
  'Medford, Oregon': { lat: 42.33, lon: -122.87 },
  Seattle: { lat: 47.61, lon: -122.33 },
  'Shemya, west of the antimeridian': { lat: 52.71, lon: 174.11 },
};

it.each([
  ['Yreka, CA', 'Palo Alto', true],
  ['Yreka, CA', 'Medford, Oregon', true],
  ['Yreka, CA', 'Seattle', false],
  ['Clear, AK', 'Shemya, west of the antimeridian', true],
  ['Clear, AK', 'Seattle', false],
])('for the title "%s" at %s returns %s', (title, positionName, expected) => {
  expect(canNoticeApplyAt(buildTfr(null, { title }), POSITIONS[positionName])).toBe(expected);
});

it.each(['USA', 'NOTAM 7/0043', 'Perry, ZZ'])(
  'returns true anywhere for the title "%s", which names no state',
  (title) => {
    expect(canNoticeApplyAt(buildTfr(null, { title }), POSITIONS.Seattle)).toBe(true);
  },
);

it('returns true anywhere for space operations', () => {
  const tfr = buildTfr(null, { title: 'Brownsville, TX', category: 'spaceOperations' });

  expect(canNoticeApplyAt(tfr, POSITIONS.Seattle)).toBe(true);
});
