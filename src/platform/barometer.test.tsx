import { Barometer } from 'expo-sensors';

import { createBarometer } from './barometer';

jest.mock('expo-sensors', () => ({
  Barometer: { setUpdateInterval: jest.fn(), addListener: jest.fn() },
}));

it.each([
  [1012.5, [[1012.5]]],
  [0, []],
])('for a reading of %d hPa, makes the calls %j', (pressure, expectedCalls) => {
  const listener = jest.fn();
  createBarometer().watchPressure(listener);

  Barometer.addListener.mock.lastCall[0]({ pressure });

  expect(listener.mock.calls).toEqual(expectedCalls);
});
