import { Barometer } from 'expo-sensors';

import { setAppState } from '../../test/support/platform';
import { createBarometer } from './barometer';

jest.mock('expo-sensors', () => ({
  Barometer: { setUpdateInterval: jest.fn(), addListener: jest.fn(() => ({ remove: jest.fn() })) },
}));

beforeEach(jest.clearAllMocks);

it.each([
  [1012.5, [[1012.5]]],
  [0, []],
])('for a reading of %d hPa, makes the calls %j', (pressure, expectedCalls) => {
  const listener = jest.fn();
  createBarometer().watchPressure(listener);

  Barometer.addListener.mock.lastCall[0]({ pressure });

  expect(listener.mock.calls).toEqual(expectedCalls);
});

it('replaces its sensor subscription when the app becomes active', () => {
  createBarometer().watchPressure(jest.fn());

  setAppState('active');

  const subscriptions = Barometer.addListener.mock.results.map(({ value }) => value);
  expect(subscriptions.map(({ remove }) => remove.mock.calls.length)).toEqual([1, 0]);
});
