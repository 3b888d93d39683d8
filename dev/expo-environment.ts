/** Keeps the Expo CLI from contacting any host. */
export const OFFLINE_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Also skips the download of React Native DevTools, the terminal interface and the browser launch. */
export const HEADLESS_ENVIRONMENT = {
  ...OFFLINE_ENVIRONMENT,
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

export const EXPO_CLI_PATH = require.resolve('expo/bin/cli');
