import { withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const ATTRIBUTES_BY_PERMISSION: Record<string, Record<string, string>> = {
  // RxAndroidBle merges `neverForLocation` in whatever the react-native-ble-plx option says, and
  // Android withholds some beacons from an app that has that flag.
  'android.permission.BLUETOOTH_SCAN': { 'tools:remove': 'android:usesPermissionFlags' },
  // Android 12 replaces these two.
  'android.permission.BLUETOOTH': { 'android:maxSdkVersion': '30' },
  'android.permission.BLUETOOTH_ADMIN': { 'android:maxSdkVersion': '30' },
};

/** Declares the Android permissions for scanning, with attributes that the app config cannot set. */
export const withBluetoothPermissions: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    manifest['uses-permission'] = [
      ...(manifest['uses-permission'] ?? []).filter(
        (permission) => !(permission.$['android:name'] in ATTRIBUTES_BY_PERMISSION),
      ),
      ...Object.entries(ATTRIBUTES_BY_PERMISSION).map(([name, attributes]) => ({
        $: { 'android:name': name, ...attributes },
      })),
    ];
    return modConfig;
  });
