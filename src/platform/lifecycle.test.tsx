import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as Location from 'expo-location';
import { AppRegistry } from 'react-native';

import { describeOnPlatform, flushPromises, setAppState } from '../../test/support/platform';
import { createLifecycle } from './lifecycle';

const mockBackgroundExecution = { setTimersEnabled: jest.fn(), addListener: jest.fn() };

jest.mock('expo', () => ({ requireNativeModule: () => mockBackgroundExecution }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  Accuracy: {},
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn().mockResolvedValue(undefined),
  deactivateKeepAwake: jest.fn().mockResolvedValue(undefined),
}));

const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();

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
  deactivateKeepAwake.mockClear();

  createLifecycle().setKeepScreenAwake(false);

  expect(activateKeepAwakeAsync.mock.calls).toEqual([['traffic-monitoring']]);
  expect(deactivateKeepAwake).toHaveBeenCalledWith('traffic-monitoring');
});

it('releases the keep-awake tag before it acquires it, as a new Android activity requires', () => {
  createLifecycle().setKeepScreenAwake(true);

  expect(deactivateKeepAwake.mock.invocationCallOrder[0]).toBeLessThan(
    activateKeepAwakeAsync.mock.invocationCallOrder[0],
  );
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

describeOnPlatform('ios', () => {
  it('does not call the Android module', async () => {
    await createLifecycle().setBackgroundOperation(true);

    expect(mockBackgroundExecution.setTimersEnabled).not.toHaveBeenCalled();
  });
});

describeOnPlatform('android', () => {
  it('runs timers for the duration of background operation', async () => {
    const lifecycle = createLifecycle();

    await lifecycle.setBackgroundOperation(true);
    await lifecycle.setBackgroundOperation(false);

    expect(mockBackgroundExecution.setTimersEnabled.mock.calls).toEqual([[true], [false]]);
  });

  it('leaves timers disabled when the foreground service fails to start', async () => {
    Location.startLocationUpdatesAsync.mockRejectedValueOnce(new Error('start refused'));

    await expect(createLifecycle().setBackgroundOperation(true)).rejects.toThrow('start refused');

    expect(mockBackgroundExecution.setTimersEnabled).not.toHaveBeenCalled();
  });

  it('registers a headless task that does not finish by itself', async () => {
    const onFinish = jest.fn();
    createLifecycle();
    const [taskKey, getTask] = registerHeadlessTask.mock.lastCall;

    getTask()().finally(onFinish);
    await flushPromises();

    expect(taskKey).toBe('background-execution');
    expect(onFinish).not.toHaveBeenCalled();
  });

  it('subscribes to the native close event', () => {
    const listener = jest.fn();

    createLifecycle().watchAppClose(listener);

    expect(mockBackgroundExecution.addListener).toHaveBeenCalledWith('onAppClose', listener);
  });
});
