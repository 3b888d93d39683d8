import { DEFAULT_SETTINGS } from '../../../src/core/settings/settings';
import { createAsyncStub, createSyncStub } from './stub';

export const WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

const GRANTED = { status: 'granted', granted: true };
const STORED_VALUES: Partial<Record<string, string>> = {
  settings: JSON.stringify({
    version: 1,
    settings: { ...DEFAULT_SETTINGS, hasCompletedOnboarding: true },
  }),
};

function createModule(constants: object, methods: object = {}): object {
  return createAsyncStub({ ...constants, getConstants: () => constants, ...methods });
}

function createAsyncGetter(value: unknown) {
  return () => Promise.resolve(value);
}

function createPendingPromise(): Promise<never> {
  return new Promise(() => undefined);
}

/**
 * A phone after onboarding, without a fix or a network, whose database never finishes opening.
 * A null module is optional, and its JavaScript side has a fallback.
 */
export function createNativeModules(onSocketBind: () => void): object {
  return createAsyncStub({
    AppState: createModule({ initialAppState: 'active' }),
    DeviceInfo: createModule({ Dimensions: { window: WINDOW, screen: WINDOW } }),
    ExpoLinking: createAsyncStub({ getLinkingURL: () => null }),
    ExpoLocation: createAsyncStub({ getForegroundPermissionsAsync: createAsyncGetter(GRANTED) }),
    ExponentConstants: {
      executionEnvironment: 'bare',
      manifest: JSON.stringify({ scheme: 'droneairspace' }),
    },
    ExpoGo: null,
    ExpoUpdates: null,
    EXDevLauncher: null,
    IntentAndroid: createAsyncStub({ getInitialURL: createAsyncGetter(null) }),
    PlatformConstants: createModule({
      Version: 36,
      osVersion: '26.0',
      reactNativeVersion: { major: 0, minor: 86 },
    }),
    RNCAsyncStorage: createAsyncStub({
      multiGet: (keys: string[], callback: (error: null, entries: unknown[]) => void) =>
        setImmediate(
          callback,
          null,
          keys.map((key) => [key, STORED_VALUES[key] ?? null]),
        ),
    }),
    PlatformLocalStorage: null,
    RNC_AsyncSQLiteDBStorage: null,
    RNCSafeAreaContext: createModule({}),
    NativeMicrotasksCxx: { queueMicrotask },
    NativeModulesProxy: null,
    NativePerformanceCxx: null,
    NativeUnimoduleProxy: null,
    NativeReactNativeFeatureFlagsCxx: createSyncStub(),
    NotificationsServerRegistrationModule: createAsyncStub({
      getRegistrationInfoAsync: createAsyncGetter(null),
    }),
    SourceCode: createModule({ scriptURL: 'file:///index.bundle' }),
    UdpSockets: createAsyncStub({ bind: onSocketBind }),
    WMDatabaseBridge: createAsyncStub({ initialize: createPendingPromise }),
  });
}
