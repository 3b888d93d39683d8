import { listRings } from './rings';

const SETTINGS = { cautionRangeNm: 3, warningRangeNm: 1, rangeRingSpacingNm: 1 };
const UNITS = { length: 'ft', speed: 'kt' };

function listLabels(settings, pointsPerNm, units = UNITS) {
  return listRings(settings, pointsPerNm, units).map(({ label }) => label);
}

it('omits the range rings that coincide with an alert ring', () => {
  expect(listLabels(SETTINGS, 50)).toEqual(['1 NM', '3 NM', '2']);
});

it('draws range rings beyond a caution ring that is smaller than their spacing', () => {
  const settings = { ...SETTINGS, rangeRingSpacingNm: 5 };

  expect(listLabels(settings, 50)).toEqual(['1 NM', '3 NM', '5', '10', '15']);
});

it('keeps only the alert rings, without labels, when zoomed far out', () => {
  expect(listRings(SETTINGS, 5, UNITS)).toEqual([
    { kind: 'warning', radiusNm: 1, label: null },
    { kind: 'caution', radiusNm: 3, label: null },
  ]);
});

it('labels the rings in the distance unit of the user', () => {
  expect(listLabels(SETTINGS, 50, { length: 'm', speed: 'kmh' }).slice(0, 3)).toEqual([
    '1.85 km',
    '5.56 km',
    '3.7',
  ]);
});

it('labels a ring with the exact value of its setting', () => {
  expect(listLabels({ ...SETTINGS, warningRangeNm: 1.25 }, 50)[0]).toBe('1.25 NM');
});
