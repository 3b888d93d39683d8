import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as Location from 'expo-location';

import { setAppState } from '../../test/support/platform';
import { createLifecycle } from './lifecycle';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location');
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn().mockResolvedValue(undefined),
  deactivateKeepAwake: jest.fn().mockResolvedValue(undefined),
}));

beforeEach(jest.clearAllMocks);

it.each([
  ['inactive', true],
  ['background', false],
])('reports the app state %s as isForeground %s', (appState, isForeground) => {
  const listener = jest.fn();
  setAppState('active');
  createLifecycle().watchForeground(listener);

  setAppState(appState);

  expect(listener.mock.calls).toEqual([[true], [isForeground]]);
});

it('releases the keep-awake tag that it acquired', () => {
  createLifecycle().setKeepScreenAwake(true);
  createLifecycle().setKeepScreenAwake(false);

  expect(activateKeepAwakeAsync).toHaveBeenCalledWith('traffic-monitoring');
  expect(deactivateKeepAwake).toHaveBeenCalledWith('traffic-monitoring');
});

it('starts a foreground service whose updates continue for a stationary user', async () => {
  await createLifecycle().setBackgroundOperation(true);

  expect(Location.startLocationUpdatesAsync.mock.lastCall[1]).toMatchObject({
    timeInterval: 1000,
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    foregroundService: { notificationTitle: 'Watching for traffic' },
  });
});

it.each([
  [true, 1],
  [false, 0],
])('with hasStarted %s, stops the task %i times', async (hasStarted, stopCount) => {
  Location.hasStartedLocationUpdatesAsync.mockResolvedValue(hasStarted);

  await createLifecycle().setBackgroundOperation(false);

  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(stopCount);
});
