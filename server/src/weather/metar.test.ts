import { buildMetarRecord } from '../../../dev/server/feeds/weather-replies';
import { buildMetarUrl, parseMetars, selectNearestMetar } from './metar';

const NOW_EPOCH_S = 1_800_000_000;

function parseReport(overrides) {
  return parseMetars([buildMetarRecord(overrides)])[0];
}

/** Each station is `[icaoId, lat, ageMin]`, north of the position 37, -122. */
function selectStationId(stations) {
  const records = stations.map(([icaoId, lat, ageMin]) =>
    buildMetarRecord({ icaoId, lat, lon: -122, obsTime: NOW_EPOCH_S - ageMin * 60 }),
  );
  const position = { lat: 37, lon: -122 };
  return selectNearestMetar(parseMetars(records), position, NOW_EPOCH_S * 1000)?.stationId ?? null;
}

describe('parseMetars', () => {
  it.each([
    ['a variable wind', { wdir: 'VRB', wspd: 3 }, { windDirDeg: null, windKt: 3 }],
    ['a calm wind', { wdir: 0, wspd: 0 }, { windDirDeg: null, windKt: 0 }],
    ['an omitted wind', { wdir: undefined, wspd: undefined }, { windDirDeg: null, windKt: null }],
    ['a lower bound of visibility', { visib: '10+' }, { visibilityM: 16_093.44 }],
    ['an omitted visibility', { visib: undefined }, { visibilityM: null }],
    ['a clear sky', { cover: 'CLR', clouds: [] }, { hasCeiling: false, ceilingAglFt: null }],
    ['an omitted sky condition', { cover: undefined, clouds: [] }, { hasCeiling: null }],
    [
      'an obscured sky',
      { cover: 'OVX', clouds: [{ cover: 'OVX' }], rawOb: 'METAR KPAO 1/4SM FG VV002' },
      { hasCeiling: true, ceilingAglFt: 200 },
    ],
    [
      'an overcast layer without a base',
      { cover: 'OVC', clouds: [{ cover: 'OVC', base: null }] },
      { hasCeiling: true, ceilingAglFt: null },
    ],
  ])('reads %s', (_name, overrides, expected) => {
    expect(parseReport(overrides)).toMatchObject(expected);
  });

  it('skips a malformed record', () => {
    expect(parseMetars([{ icaoId: 'KSQL' }, buildMetarRecord()])).toHaveLength(1);
  });

  it('rejects a reply in which no record is valid', () => {
    expect(() => parseMetars([{ station: 'KSQL' }])).toThrow('None of the 1 METAR records');
  });
});

describe('selectNearestMetar', () => {
  it.each([
    ['the nearest station', 50, 'NEAR'],
    ['a report of exactly 90 minutes', 90, 'NEAR'],
    ['the next station when the report is over 90 minutes old', 91, 'FAR'],
    ['the next station when the report is dated in the future', -10, 'FAR'],
  ])('selects %s', (_name, nearAgeMin, expectedId) => {
    const farStation = ['FAR', 37.3, 5];

    expect(selectStationId([farStation, ['NEAR', 37.1, nearAgeMin]])).toBe(expectedId);
  });

  it('selects no station beyond 50 km', () => {
    expect(selectStationId([['FAR', 37.46, 5]])).toBeNull();
  });
});

it('requests a box in the order south, west, north, east', () => {
  expect(buildMetarUrl('', { lat: 37.46, lon: -122.12 })).toBe(
    '/api/data/metar?bbox=36.80,-122.82,38.20,-121.18&format=json',
  );
});
