import { getWeatherPath, roundWeatherPosition } from './weather';

it('rounds a position to the nearest 0.02°', () => {
  expect(roundWeatherPosition({ lat: 37.46912, lon: -122.11503 })).toEqual({
    lat: 37.46,
    lon: -122.12,
  });
});

it('puts only the rounded position in the path', () => {
  expect(getWeatherPath({ lat: 37.49512, lon: -122.18344 })).toBe(
    '/v1/weather?lat=37.50&lon=-122.18',
  );
});

it('rounds a small negative coordinate to positive zero', () => {
  expect(roundWeatherPosition({ lat: 51.48, lon: -0.004 })).toEqual({ lat: 51.48, lon: 0 });
});
