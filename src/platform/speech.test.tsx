import { speak, stop } from 'expo-speech';

import { createSimulatedClock } from '../../dev/simulator/simulated-clock';
import { createSpeech } from './speech';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));

const onEnd = jest.fn();
const stopDucking = jest.fn();
let clock;
let options;

beforeEach(() => {
  clock = createSimulatedClock();
  const speech = createSpeech(clock, { duckOtherAudio: () => stopDucking });
  jest.clearAllMocks();
  speech.speakText('Helicopter, northeast', onEnd);
  [, options] = speak.mock.lastCall;
});

it("speaks through the app's audio session, which plays in silent mode", () => {
  expect(speak.mock.lastCall).toMatchObject([
    'Helicopter, northeast',
    { useApplicationAudioSession: true },
  ]);
});

it('stops the speech in progress first, instead of queuing', () => {
  expect(stop.mock.invocationCallOrder[0]).toBeLessThan(speak.mock.invocationCallOrder[0]);
});

it.each(['onDone', 'onStopped', 'onError'])('ends on %s', (callbackName) => {
  options[callbackName]();

  expect(onEnd).toHaveBeenCalledTimes(1);
  expect(stopDucking).toHaveBeenCalledTimes(1);
});

it('ends once, after 15 s, when the engine reports the end late', () => {
  clock.advanceTime(15_000);
  expect(onEnd).toHaveBeenCalledTimes(1);

  options.onStopped();
  expect(onEnd).toHaveBeenCalledTimes(1);
});
