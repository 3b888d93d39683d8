import { buildAirport } from '../../../dev/fakes/airspace/feature-builders';
import { DEFAULT_CENTER, offsetFromCenter } from '../../../dev/simulator/encoders';
import { buildAirspaceData } from '../../../test/builders/airspace';
import { UNKNOWN_HEIGHTS } from '../history/target-state';
import { computeSurroundings } from './surroundings';

function findNearestAirport(...airports) {
  return computeSurroundings(buildAirspaceData({ airports }), DEFAULT_CENTER, UNKNOWN_HEIGHTS)
    .nearestAirport;
}

it('measures the direction from the airport to the target', () => {
  expect(findNearestAirport(buildAirport('EAST', offsetFromCenter(2, 90)))).toMatchObject({
    distanceNm: expect.closeTo(2, 2),
    bearingDeg: expect.closeTo(270, 0),
  });
});

it('skips a nearer heliport', () => {
  const heliport = buildAirport('PAD', offsetFromCenter(1), { type: 'heliport' });

  expect(findNearestAirport(heliport, buildAirport('FLD', offsetFromCenter(2))).identifier).toBe(
    'FLD',
  );
});

it('names no airport when a missing cell could hold a nearer one', () => {
  expect(findNearestAirport(buildAirport('WEST', offsetFromCenter(15, 270)))).toBeNull();
});
