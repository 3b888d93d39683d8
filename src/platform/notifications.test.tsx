import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { describeOnPlatform, setAppState } from '../../test/support/platform';
import { createNotifications } from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  AndroidNotificationVisibility: { PUBLIC: 1 },
  setNotificationChannelAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn().mockResolvedValue('traffic-alert'),
}));

const CONTENT = { title: 'Traffic warning', body: 'Helicopter, 0.8 NM' };

beforeEach(() => {
  jest.clearAllMocks();
  createNotifications().postNotification(CONTENT);
});

it('posts at once, under the identifier of the previous notification', () => {
  expect(ExpoNotifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'traffic-alert',
    content: CONTENT,
    trigger: Platform.select({ ios: null, android: { channelId: 'traffic-alerts' } }),
  });
});

it('dismisses the notification when the app resumes', () => {
  setAppState('active');

  expect(ExpoNotifications.dismissNotificationAsync).toHaveBeenCalledWith('traffic-alert');
});

describeOnPlatform('android', () => {
  it('creates a silent channel of high importance', () => {
    expect(ExpoNotifications.setNotificationChannelAsync.mock.lastCall).toMatchObject([
      'traffic-alerts',
      { importance: 6, sound: null },
    ]);
  });
});
