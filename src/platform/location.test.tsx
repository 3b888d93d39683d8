import { watchPositionAsync } from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import { createSimulatedClock } from '../../dev/simulator/simulated-clock';
import { describeOnPlatform, flushPromises } from '../../test/support/platform';
import { createLocationSource } from './location';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location');

const [, executeTask] = defineTask.mock.lastCall;
const subscription = { remove: jest.fn() };
const listener = jest.fn();
let clock;
let unsubscribe;

function buildLocation(coords = {}, timestamp = clock.getEpochMs()) {
  const position = { latitude: 37.49, longitude: -122.18, accuracy: 5 };
  return {
    timestamp,
    coords: {
      ...position,
      altitude: 30.48,
      altitudeAccuracy: 3,
      speed: 10,
      heading: 90,
      ...coords,
    },
  };
}

function emitLocation(location) {
  watchPositionAsync.mock.lastCall[1](location);
}

beforeEach(() => {
  jest.clearAllMocks();
  watchPositionAsync.mockResolvedValue(subscription);
  clock = createSimulatedClock();
  unsubscribe = createLocationSource(clock).watchLocation(listener);
});

afterEach(() => unsubscribe());

it("converts a location to feet and knots, with the platform's altitude datum", () => {
  emitLocation(buildLocation());

  expect(listener).toHaveBeenCalledWith({
    position: { lat: 37.49, lon: -122.18 },
    altitude: { valueFt: 100, datum: Platform.select({ ios: 'msl', android: 'ellipsoid' }) },
    accuracyM: 5,
    speedKt: expect.closeTo(19.44),
    trackDeg: 90,
  });
});

it('reports an unknown altitude and track as null', () => {
  const unknown = Platform.select({ ios: -1, android: 0 });

  emitLocation(buildLocation({ altitude: 0, altitudeAccuracy: unknown, heading: unknown }));

  expect(listener.mock.lastCall[0]).toMatchObject({ altitude: null, trackDeg: null });
});

it('delivers the latest fix of a background batch', async () => {
  await executeTask({ data: { locations: [buildLocation(), buildLocation({ heading: 180 })] } });

  expect(listener.mock.calls).toMatchObject([[{ trackDeg: 180 }]]);
});

it('delivers a fix once when both subscriptions report it', async () => {
  emitLocation(buildLocation());
  await executeTask({ data: { locations: [buildLocation()] } });

  expect(listener).toHaveBeenCalledTimes(1);
});

it('keeps delivering after the wall clock is set back', () => {
  emitLocation(buildLocation());
  clock.setEpochMs(clock.getEpochMs() - 3_600_000);
  emitLocation(buildLocation());

  expect(listener).toHaveBeenCalledTimes(2);
});

it('subscribes again after the stream fails', () => {
  clock.advanceTime(4000);
  emitLocation(buildLocation());
  watchPositionAsync.mock.lastCall[2]('Location services are disabled');

  clock.advanceTime(1000);

  expect(watchPositionAsync).toHaveBeenCalledTimes(2);
});

it('removes a subscription that resolves after unsubscribing', async () => {
  unsubscribe();
  await flushPromises();

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});

describeOnPlatform('ios', () => {
  it('subscribes again after 5 s without a fix', () => {
    emitLocation(buildLocation());

    clock.advanceTime(5000);

    expect(watchPositionAsync).toHaveBeenCalledTimes(2);
  });

  it('drops a cached fix that is a minute old', () => {
    emitLocation(buildLocation({}, clock.getEpochMs() - 60_000));

    expect(listener).not.toHaveBeenCalled();
  });
});
