import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, Platform } from 'react-native';

import type { AppLifecycle } from '../services/system';
import { createBackgroundExecution } from './background-execution';
import { setBackgroundLocationEnabled } from './background-task';

const KEEP_AWAKE_TAG = 'traffic-monitoring';

export function createLifecycle(): AppLifecycle {
  const { setTimersEnabled, watchAppClose } = createBackgroundExecution();

  return {
    watchForeground(listener) {
      // An `inactive` app is still visible, behind a system prompt or Control Center.
      const reportState = () => listener(AppState.currentState !== 'background');
      const subscriptions = [AppState.addEventListener('change', reportState)];
      // Android's quick settings can switch location on without changing the app state.
      if (Platform.OS === 'android') {
        subscriptions.push(AppState.addEventListener('focus', reportState));
      }
      reportState();
      return () => {
        for (const subscription of subscriptions) subscription.remove();
      };
    },
    watchAppClose,
    setKeepScreenAwake(isEnabled) {
      // Android ignores a tag that is still held, even by an activity that it has since replaced.
      // Both calls reject while it has no activity, and so no screen to keep awake.
      deactivateKeepAwake(KEEP_AWAKE_TAG).catch(() => undefined);
      if (isEnabled) activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(() => undefined);
    },
    async setBackgroundOperation(isEnabled) {
      // In this order, no failure leaves the wake lock held without the foreground service.
      if (!isEnabled) await setTimersEnabled(false);
      await setBackgroundLocationEnabled(isEnabled);
      if (isEnabled) await setTimersEnabled(true);
    },
  };
}
