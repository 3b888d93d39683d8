import { watchHeadingAsync } from 'expo-location';
import { getOrientationAsync, Orientation } from 'expo-screen-orientation';

import { createSimulatedClock } from '../../dev/simulator/simulated-clock';
import { describeOnPlatform, flushPromises } from '../../test/support/platform';
import { createCompass } from './compass';

const mockDisplayRotation = { getRotationDeg: jest.fn() };

jest.mock('expo', () => ({ requireNativeModule: () => mockDisplayRotation }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({ Accuracy: {}, watchHeadingAsync: jest.fn() }));
jest.mock('expo-screen-orientation');

const IOS_ORIENTATIONS = {
  0: Orientation.PORTRAIT_UP,
  90: Orientation.LANDSCAPE_RIGHT,
  180: Orientation.PORTRAIT_DOWN,
  270: Orientation.LANDSCAPE_LEFT,
};

function setScreenRotation(rotationDeg) {
  getOrientationAsync.mockResolvedValue(IOS_ORIENTATIONS[rotationDeg]);
  mockDisplayRotation.getRotationDeg.mockResolvedValue(rotationDeg);
}

async function startCompass({ trueHeading, rotationDeg = 0 }) {
  const clock = createSimulatedClock();
  const headingsDeg = [];
  watchHeadingAsync.mockResolvedValue({ remove: jest.fn() });
  setScreenRotation(rotationDeg);
  createCompass(clock).watchHeading((headingDeg) => headingsDeg.push(headingDeg));
  await flushPromises();
  watchHeadingAsync.mock.lastCall[0]({ trueHeading });
  return { clock, headingsDeg };
}

it.each([
  [0, 300],
  [90, 30],
  [180, 120],
  [270, 210],
])(
  'with the screen rotated by %i°, reports device heading 300 as %i',
  async (rotationDeg, expected) => {
    const { headingsDeg } = await startCompass({ trueHeading: 300, rotationDeg });

    expect(headingsDeg).toEqual([expected]);
  },
);

it('reports again when the screen rotates', async () => {
  const { clock, headingsDeg } = await startCompass({ trueHeading: 10 });

  setScreenRotation(90);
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
    const { clock, headingsDeg } = await startCompass({ trueHeading: 10 });

    getOrientationAsync.mockResolvedValue(Orientation.LANDSCAPE_RIGHT);
    clock.advanceTime(1000);
    await flushPromises();

    expect(headingsDeg).toEqual([10]);
  });
});
