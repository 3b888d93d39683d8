import { requireNativeModule } from 'expo';
import { AppRegistry, Platform } from 'react-native';

import type { Unsubscribe } from '../services/system';

const HEADLESS_TASK_KEY = 'background-execution';

/** Implemented in modules/system-support. */
interface BackgroundExecutionModule {
  setTimersEnabled: (isEnabled: boolean) => Promise<void>;
  addListener: (eventName: 'onAppClose', listener: () => void) => { remove: () => void };
}

interface BackgroundExecution {
  /** Keeps JavaScript timers running in the background. */
  setTimersEnabled: (isEnabled: boolean) => Promise<void>;
  watchAppClose: (listener: () => void) => Unsubscribe;
}

function createAndroidBackgroundExecution(): BackgroundExecution {
  const nativeModule = requireNativeModule<BackgroundExecutionModule>('BackgroundExecution');
  // A settled promise would finish the task, which only the native module may do.
  AppRegistry.registerHeadlessTask(HEADLESS_TASK_KEY, () => () => new Promise(() => undefined));

  return {
    setTimersEnabled: (isEnabled) => nativeModule.setTimersEnabled(isEnabled),
    watchAppClose(listener) {
      const subscription = nativeModule.addListener('onAppClose', listener);
      return () => subscription.remove();
    },
  };
}

export function createBackgroundExecution(): BackgroundExecution {
  if (Platform.OS === 'android') return createAndroidBackgroundExecution();
  // iOS runs timers for as long as the process runs, and ends the process when the app is closed.
  return { setTimersEnabled: () => Promise.resolve(), watchAppClose: () => () => undefined };
}
