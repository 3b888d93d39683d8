import { PermissionsAndroid, Platform, type Permission } from 'react-native';
import { BleManager, State } from 'react-native-ble-plx';

import type { KeyValueStore, PermissionStatus } from '../services/system';

const HAS_REQUESTED_KEY = 'hasRequestedBluetoothPermission';
const ANDROID_12_API_LEVEL = 31;

export interface PermissionHandler {
  getStatus: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
}

function listAndroidPermissions(): Permission[] {
  // react-native-ble-plx reads the device name of each result, which needs BLUETOOTH_CONNECT.
  return Number(Platform.Version) >= ANDROID_12_API_LEVEL
    ? ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']
    : ['android.permission.ACCESS_FINE_LOCATION'];
}

async function checkAndroidPermissions(): Promise<boolean> {
  const results = await Promise.all(
    listAndroidPermissions().map((permission) => PermissionsAndroid.check(permission)),
  );
  return results.every(Boolean);
}

/** Creating the manager shows the iOS prompt. The state stays `Unknown` until the user answers. */
function waitForIosAuthorization(): Promise<PermissionStatus> {
  return new Promise((resolve) => {
    const subscription = new BleManager().onStateChange((state) => {
      if (state === State.Unknown) return;
      subscription.remove();
      resolve(state === State.Unauthorized ? 'denied' : 'granted');
    }, true);
  });
}

/** Neither platform tells a denial from a permission never requested, so the request is stored. */
export function createBluetoothPermission(keyValueStore: KeyValueStore): PermissionHandler {
  let hasRequested = false;

  async function getStatus(): Promise<PermissionStatus> {
    if (Platform.OS === 'android' && (await checkAndroidPermissions())) return 'granted';
    if (!hasRequested && (await keyValueStore.getItem(HAS_REQUESTED_KEY)) === null) {
      return 'undetermined';
    }
    return Platform.OS === 'android' ? 'denied' : waitForIosAuthorization();
  }

  return {
    getStatus,
    async requestPermission() {
      hasRequested = true;
      // After a failed write, the next launch offers the request again.
      await keyValueStore.setItem(HAS_REQUESTED_KEY, 'true').catch(() => undefined);
      if (Platform.OS === 'android') {
        await PermissionsAndroid.requestMultiple(listAndroidPermissions());
      }
      return getStatus();
    },
  };
}
