import { notificationAsync } from 'expo-haptics';
import { Platform, Vibration } from 'react-native';

import { describeOnPlatform, setAppState } from '../../test/support/platform';
import { createHaptics } from './haptics';

jest.mock('expo-haptics');

it.each([
  ['light', { ios: [0], android: [0, 200] }],
  ['strong', { ios: [0, 550, 550], android: [0, 450, 120, 450, 120, 450] }],
])('uses the vibration motor for a %s haptic in the background', (strength, patternsMs) => {
  const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation();
  setAppState('background');

  createHaptics().playHaptic(strength);

  expect(vibrate).toHaveBeenLastCalledWith(Platform.select(patternsMs));
});

describeOnPlatform('ios', () => {
  it('uses a feedback generator for a light haptic in the foreground', () => {
    setAppState('active');

    createHaptics().playHaptic('light');

    expect(notificationAsync.mock.calls).toEqual([['warning']]);
  });
});
