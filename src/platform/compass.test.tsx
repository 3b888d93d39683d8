import { watchHeadingAsync } from 'expo-location';
import { getOrientationAsync, Orientation } from 'expo-screen-orientation';
import { DeviceMotion } from 'expo-sensors';

import { createSimulatedClock } from '../../dev/simulator/simulated-clock';
import { describeOnPlatform, flushPromises } from '../../test/support/platform';
import { createCompass } from './compass';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location');
jest.mock('expo-screen-orientation');
jest.mock('expo-sensors', () => ({
  DeviceMotion: { addListener: jest.fn(() => ({ remove: jest.fn() })) },
}));

async function startCompass({ trueHeading, orientation = Orientation.PORTRAIT_UP }) {
  const clock = createSimulatedClock();
  const headingsDeg = [];
  watchHeadingAsync.mockResolvedValue({ remove: jest.fn() });
  getOrientationAsync.mockResolvedValue(orientation);
  createCompass(clock).watchHeading((headingDeg) => headingsDeg.push(headingDeg));
  await flushPromises();
  watchHeadingAsync.mock.lastCall[0]({ trueHeading });
  return { clock, headingsDeg };
}

it.each([
  ['PORTRAIT_UP', 300],
  ['LANDSCAPE_RIGHT', 30],
  ['PORTRAIT_DOWN', 120],
  ['LANDSCAPE_LEFT', 210],
])('in %s, reports device heading 300 as %i', async (orientationName, expected) => {
  const { headingsDeg } = await startCompass({
    trueHeading: 300,
    orientation: Orientation[orientationName],
  });

  expect(headingsDeg).toEqual([expected]);
});

it('reports again when the screen rotates', async () => {
  const { clock, headingsDeg } = await startCompass({ trueHeading: 10 });

  getOrientationAsync.mockResolvedValue(Orientation.LANDSCAPE_RIGHT);
  clock.advanceTime(1000);
  await flushPromises();

  expect(headingsDeg).toEqual([10, 100]);
});

it('reports nothing while the true heading is unavailable', async () => {
  expect((await startCompass({ trueHeading: -1 })).headingsDeg).toEqual([]);
});

describeOnPlatform('android', () => {
  it('normalizes the negative heading of a westerly declination', async () => {
    expect((await startCompass({ trueHeading: -12 })).headingsDeg).toEqual([348]);
  });

  it('applies no rotation on a tablet whose natural orientation is landscape', async () => {
    const { headingsDeg } = await startCompass({
      trueHeading: 10,
      orientation: Orientation.LANDSCAPE_RIGHT,
    });

    DeviceMotion.addListener.mock.lastCall[0]({ orientation: 0 });

    expect(headingsDeg.at(-1)).toBe(10);
  });
});
