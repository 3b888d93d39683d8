export type Unsubscribe = () => void;

export interface Clock {
  /** Never jumps, and counts the time that the device sleeps. The origin is arbitrary. */
  getMonotonicMs: () => number;
  getEpochMs: () => number;
  /** In the background, Android runs both kinds of timer only during background operation. */
  startInterval: (callback: () => void, intervalMs: number) => Unsubscribe;
  startTimeout: (callback: () => void, delayMs: number) => Unsubscribe;
}

export const PERMISSION_NAMES = ['location', 'bluetooth', 'motion', 'notifications'] as const;
export type PermissionName = (typeof PERMISSION_NAMES)[number];
export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface Permissions {
  /** Location is also `denied` while it is approximate, or switched off for the whole phone. */
  getStatus: (name: PermissionName) => Promise<PermissionStatus>;
  requestPermission: (name: PermissionName) => Promise<PermissionStatus>;
  /** Opens the app's own page instead on iOS, and while the permission for `page` is missing. */
  openSystemSettings: (page: 'app' | 'bluetooth' | 'location' | 'wifi') => void;
}

export interface ConnectivityState {
  /** False on a receiver's Wi-Fi. */
  isInternetReachable: boolean;
}

export interface Connectivity {
  /** Calls `listener` with the current state, then on every network change. */
  watchConnectivity: (listener: (state: ConnectivityState) => void) => Unsubscribe;
}

export interface AppLifecycle {
  /** Calls `listener` with the current state, on every change, and when a system overlay closes. */
  watchForeground: (listener: (isForeground: boolean) => void) => Unsubscribe;
  /** Calls `listener` when the user closes the app and its process survives, as on Android. */
  watchAppClose: (listener: () => void) => Unsubscribe;
  setKeepScreenAwake: (isEnabled: boolean) => void;
  /**
   * Keeps the process, its timers and `LocationSource` running in the background. Requires the
   * location permission, and must be enabled from the foreground.
   */
  setBackgroundOperation: (isEnabled: boolean) => Promise<void>;
}

export interface KeyValueStore {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
}
