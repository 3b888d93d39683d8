import { formatSpokenDistance } from './spoken-quantities';

describe('formatSpokenDistance', () => {
  it.each([
    [0.003, 'ft', 'kt', '20 feet'],
    [0.19, 'ft', 'kt', '1200 feet'],
    [0.2, 'ft', 'kt', 'a quarter mile'],
    [0.8, 'ft', 'kt', 'three quarters of a mile'],
    [0.9, 'ft', 'kt', 'one mile'],
    [1.4, 'ft', 'kt', 'one and a half miles'],
    [6, 'ft', 'mph', 'seven miles'],
    [0.1, 'm', 'kmh', '190 meters'],
    [0.4, 'm', 'kmh', '700 meters'],
    [0.53, 'm', 'kmh', 'one kilometer'],
    [10, 'm', 'kmh', '19 kilometers'],
  ] as const)('reads %s NM in %s and %s as "%s"', (distanceNm, length, speed, expectedText) => {
    expect(formatSpokenDistance(distanceNm, { length, speed })).toBe(expectedText);
  });
});
