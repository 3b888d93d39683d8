import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { Pedometer } from 'expo-sensors';
import { Linking, Platform } from 'react-native';

import type {
  KeyValueStore,
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../services/system';
import { createBluetoothPermission, type PermissionHandler } from './bluetooth-permission';

type SettingsPage = Parameters<Permissions['openSystemSettings']>[0];

const ANDROID_SETTINGS_ACTIONS = {
  bluetooth: 'android.settings.BLUETOOTH_SETTINGS',
  location: 'android.settings.LOCATION_SOURCE_SETTINGS',
  wifi: 'android.settings.WIFI_SETTINGS',
};

/** An approximate location is off by more than the warning range, so it counts as denied. */
async function getPreciseLocationStatus(): Promise<PermissionStatus> {
  const { status, granted, ios, android } = await Location.getForegroundPermissionsAsync();
  const isApproximate = ios?.accuracy === 'reduced' || android?.accuracy === 'coarse';
  return granted && isApproximate ? 'denied' : status;
}

async function getLocationStatus(): Promise<PermissionStatus> {
  const status = await getPreciseLocationStatus();
  return status === 'granted' && !(await Location.hasServicesEnabledAsync()) ? 'denied' : status;
}

const locationPermission: PermissionHandler = {
  getStatus: getLocationStatus,
  async requestPermission() {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (Platform.OS === 'android' && granted && !(await Location.hasServicesEnabledAsync())) {
      // Rejects when the user declines to switch location on, which the status then reports.
      await Location.enableNetworkProviderAsync().catch(() => undefined);
    }
    return getLocationStatus();
  },
};

/** Only the iOS barometer needs this permission, which expo-sensors exposes on `Pedometer`. */
const motionPermission: PermissionHandler = {
  getStatus: async () =>
    Platform.OS === 'ios' ? (await Pedometer.getPermissionsAsync()).status : 'granted',
  requestPermission: async () =>
    Platform.OS === 'ios' ? (await Pedometer.requestPermissionsAsync()).status : 'granted',
};

const notificationPermission: PermissionHandler = {
  async getStatus() {
    // Android 13 and later report the status `denied` before the first request.
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'undetermined' : 'denied';
  },
  async requestPermission() {
    const { granted } = await Notifications.requestPermissionsAsync({
      android: {},
      ios: { allowAlert: true },
    });
    return granted ? 'granted' : 'denied';
  },
};

export function createPermissions(keyValueStore: KeyValueStore): Permissions {
  const handlers: Record<PermissionName, PermissionHandler> = {
    location: locationPermission,
    bluetooth: createBluetoothPermission(keyValueStore),
    motion: motionPermission,
    notifications: notificationPermission,
  };

  /** A missing permission is granted on the app's page, not on the page of the system switch. */
  async function isPermissionMissing(page: SettingsPage): Promise<boolean> {
    if (page === 'location') return (await getPreciseLocationStatus()) !== 'granted';
    return page === 'bluetooth' && (await handlers.bluetooth.getStatus()) !== 'granted';
  }

  async function openSettingsPage(page: SettingsPage): Promise<void> {
    if (Platform.OS === 'ios' || page === 'app' || (await isPermissionMissing(page))) {
      await Linking.openSettings();
    } else {
      await Linking.sendIntent(ANDROID_SETTINGS_ACTIONS[page]);
    }
  }

  return {
    getStatus: (name) => handlers[name].getStatus(),
    requestPermission: (name) => handlers[name].requestPermission(),
    openSystemSettings: (page) => void openSettingsPage(page),
  };
}
