import { buildAirport } from '../../../dev/fakes/airspace/feature-builders';
import { DEFAULT_CENTER, offsetFromCenter } from '../../../dev/simulator/encoders';
import { buildAirspaceData } from '../../../test/builders/airspace';
import { findLocalityName, suggestAreaName } from './area-name';

describe('findLocalityName', () => {
  const findName = (...airports) =>
    findLocalityName(buildAirspaceData({ airports }), DEFAULT_CENTER);

  it('returns the city of the nearest airport', () => {
    const name = findName(
      buildAirport('SQL', offsetFromCenter(5), { city: 'SAN CARLOS' }),
      buildAirport('PAO', offsetFromCenter(3), { city: 'PALO ALTO' }),
    );

    expect(name).toBe('Palo Alto');
  });

  it('returns the name of an airport without a city', () => {
    const airport = buildAirport('NUQ', offsetFromCenter(3), { name: 'Moffett Field', city: null });

    expect(findName(airport)).toBe('Moffett Field');
  });

  it('returns null without an airport within 10 NM', () => {
    expect(findName(buildAirport('OAK', offsetFromCenter(11)))).toBeNull();
  });
});

describe('suggestAreaName', () => {
  it.each([
    ['Palo Alto', [], 'Palo Alto'],
    ['Palo Alto', ['Palo Alto', 'Palo Alto 2'], 'Palo Alto 3'],
    [null, [], 'Area 1'],
    [null, ['Area 1'], 'Area 2'],
  ])('turns %s with the used names %j into %s', (localityName, usedNames, expectedName) => {
    expect(suggestAreaName(localityName, usedNames)).toBe(expectedName);
  });
});
