import { parseCoordinate } from './parse-coordinate';

it.each([
  '37.4625, -122.115',
  ' 37.4625 -122.115 ',
  '(37.4625,−122.115)',
  '37.4625°, -122.115°',
  '37.4625n 122.115w',
  '37.4625° N, 122.115° W',
  'N37 27.75 W122 06.9',
  'N 37° 27.75’, W 122° 6.9’',
  '37°27\'45"N 122°06\'54"W',
  '37-27-45.0 N / 122-06-54.0 W',
])('parses %j', (text) => {
  expect(parseCoordinate(text)).toEqual({
    lat: expect.closeTo(37.4625, 6),
    lon: expect.closeTo(-122.115, 6),
  });
});

it('parses the southern and eastern hemispheres', () => {
  expect(parseCoordinate('14 30 S 170 45 E')).toEqual({ lat: -14.5, lon: 170.75 });
});

it.each([
  ['empty text', ''],
  ['an address', '1925 Embarcadero Road'],
  ['one number', '37.4625'],
  ['decimal commas', '37,4625 -122,115'],
  ['the longitude first', '-122.115, 37.4625'],
  ['60 minutes', '37 60 N 122 06 W'],
  ['minutes after a fraction', '37.5 10 N 122 06 W'],
  ['both a sign and a hemisphere', '37.4625 N -122.115 E'],
  ['minutes without hemispheres', '37 27 45 122 06 54'],
])('rejects %s', (_, text) => {
  expect(parseCoordinate(text)).toBeNull();
});
