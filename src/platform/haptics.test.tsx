import { notificationAsync } from 'expo-haptics';
import { Platform, Vibration } from 'react-native';

import { createSimulatedClock } from '../../dev/simulator/simulated-clock';
import { describeOnPlatform, setAppState } from '../../test/support/platform';
import { createHaptics } from './haptics';

jest.mock('expo-haptics');

const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation();

beforeEach(jest.clearAllMocks);

it.each([
  ['light', { ios: [0], android: [0, 200] }],
  ['strong', { ios: [0, 550, 550], android: [0, 450, 120, 450, 120, 450] }],
])('uses the vibration motor for a %s haptic in the background', (strength, patternsMs) => {
  setAppState('background');

  createHaptics(createSimulatedClock()).playHaptic(strength);

  expect(vibrate).toHaveBeenLastCalledWith(Platform.select(patternsMs));
});

it.each([
  ['strong', 'light', 1],
  ['light', 'strong', 2],
])('for a %s then a %s haptic at once, starts %i patterns', (first, second, patternCount) => {
  const haptics = createHaptics(createSimulatedClock());
  setAppState('background');

  haptics.playHaptic(first);
  haptics.playHaptic(second);

  expect(vibrate).toHaveBeenCalledTimes(patternCount);
});

describeOnPlatform('ios', () => {
  it('uses a feedback generator for a light haptic in the foreground', () => {
    setAppState('active');

    createHaptics(createSimulatedClock()).playHaptic('light');

    expect(notificationAsync.mock.calls).toEqual([['warning']]);
  });
});
