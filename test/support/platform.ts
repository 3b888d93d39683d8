import { AppState, Platform, type AppStateStatus } from 'react-native';

/** Declares a suite only under the Jest preset of `platform`. */
export function describeOnPlatform(platform: 'ios' | 'android', declareTests: () => void): void {
  if (Platform.OS === platform) describe(`on ${platform}`, declareTests);
}

/** Drives the `AppState` mock of React Native's Jest preset. */
export function setAppState(appState: AppStateStatus): void {
  AppState.currentState = appState;
  for (const [eventName, listener] of jest.mocked(AppState).addEventListener.mock.calls) {
    if (eventName === 'change') listener(appState);
  }
}

export function flushPromises(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}
