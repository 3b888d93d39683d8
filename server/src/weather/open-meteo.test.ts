import { parseForecast } from './open-meteo';

function buildReply(overrides) {
  return { latitude: 37.46, longitude: -122.12, utc_offset_seconds: 0, ...overrides };
}

/** Parses one variable at 12:00 and 13:00. */
function parseHour(variable, unit, values) {
  const hourly = { time: ['2027-03-01T12:00', '2027-03-01T13:00'], [variable]: values };
  return parseForecast(buildReply({ hourly, hourly_units: { [variable]: unit } })).hourly[0];
}

it('assigns a gust to the hour that ends at its timestamp', () => {
  expect(parseHour('wind_gusts_10m', 'kn', [12, 25])).toMatchObject({
    time: '2027-03-01T12:00:00.000Z',
    gustKt: 25,
  });
});

it('converts km/h to knots', () => {
  expect(parseHour('wind_speed_80m', 'km/h', [18.52, 0]).wind80mKt).toBe(10);
});

it('reads a null value as unknown', () => {
  expect(parseHour('visibility', 'm', [null, 9000]).visibilityM).toBeNull();
});

it('reads a value in an unexpected unit as unknown', () => {
  expect(parseHour('visibility', 'ft', [9000, 9000]).visibilityM).toBeNull();
});

it.each([
  [3, { precipType: null, hasThunderstorm: false }],
  [61, { precipType: 'rain', hasThunderstorm: false }],
  [67, { precipType: 'freezing', hasThunderstorm: false }],
  [73, { precipType: 'snow', hasThunderstorm: false }],
  [95, { precipType: 'rain', hasThunderstorm: true }],
  [null, { precipType: null, hasThunderstorm: null }],
])('reads the weather code %s as %j', (weatherCode, expected) => {
  expect(parseHour('weather_code', 'wmo code', [null, weatherCode])).toMatchObject(expected);
});

it.each([
  ['California', 37.46, -122.12, 15],
  ['Hawaii', 21.3, -157.86, 60],
])('states the native precipitation step in %s', (_name, latitude, longitude, expectedMin) => {
  const reply = buildReply({
    latitude,
    longitude,
    minutely_15: { time: [900], precipitation: [0.4] },
    minutely_15_units: { precipitation: 'mm' },
  });

  expect(parseForecast(reply).precip.resolutionMin).toBe(expectedMin);
});

it('rejects a reply without values', () => {
  expect(() => parseForecast(buildReply({}))).toThrow('The forecast has no');
});
