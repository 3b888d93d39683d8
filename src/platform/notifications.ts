import * as ExpoNotifications from 'expo-notifications';
import { AppState, Platform } from 'react-native';

import type { Notifications } from '../services/outputs';

const CHANNEL_ID = 'traffic-alerts';
/** Each notification replaces the previous one, whose traffic has since moved. */
const NOTIFICATION_ID = 'traffic-alert';

export function createNotifications(): Notifications {
  // Android 13 shows the permission prompt only once a channel exists.
  if (Platform.OS === 'android') {
    void ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Traffic alerts',
      importance: ExpoNotifications.AndroidImportance.HIGH,
      lockscreenVisibility: ExpoNotifications.AndroidNotificationVisibility.PUBLIC,
      // The app plays its own tones and haptics, which obey the alert settings.
      sound: null,
      enableVibrate: false,
      showBadge: false,
    });
  }

  AppState.addEventListener('change', (appState) => {
    if (appState === 'active') void ExpoNotifications.dismissNotificationAsync(NOTIFICATION_ID);
  });

  return {
    postNotification({ title, body }) {
      ExpoNotifications.scheduleNotificationAsync({
        identifier: NOTIFICATION_ID,
        content: { title, body },
        trigger: Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null,
      }).catch(() => {
        // iOS rejects without the notification permission. The tone and callout still play.
      });
    },
  };
}
