import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import fc from 'fast-check';

import { buildPolygon } from '../../../dev/fakes/airspace/feature-builders';
import { offsetFromCenter } from '../../../dev/simulator/encoders';
import { containsCoordinate } from './area-index';

const radiiNm = fc.array(fc.integer({ min: 1, max: 10 }), {
  minLength: 3,
  maxLength: 300,
  size: 'max',
});

function buildStar(radii) {
  return buildPolygon(
    radii.map((radiusNm, index) => offsetFromCenter(radiusNm, (index * 360) / radii.length)),
  );
}

describe('containsCoordinate', () => {
  it('agrees with a turf test of the whole polygon', () => {
    const property = fc.property(
      radiiNm,
      fc.nat(110),
      fc.nat(359),
      (radii, tenthsNm, bearingDeg) => {
        const star = buildStar(radii);
        const position = offsetFromCenter(tenthsNm / 10, bearingDeg);

        expect(containsCoordinate(star, position)).toBe(
          booleanPointInPolygon([position.lon, position.lat], star),
        );
      },
    );

    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});
