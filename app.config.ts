// Lets this file import TypeScript modules.
import 'tsx/cjs';

import path from 'node:path';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { FONT_OPTIONS } from './plugins/font-options';
import { UNUSED_ANDROID_PERMISSIONS } from './plugins/unused-android-permissions';
import { withBluetoothPermissions } from './plugins/with-bluetooth-permissions';
import { withCleartextHost } from './plugins/with-cleartext-host';
import { withoutUnusedIosCapabilities } from './plugins/without-unused-ios-capabilities';
import { SKY_ALERT_HOST } from './src/platform/sky-alert-host';

const APPLICATION_ID = 'app.droneairspace.awareness';
const BACKGROUND_COLOR = '#0A0E14';
const MOTION_USAGE_DESCRIPTION =
  'Reads the barometer, to tell how far above or below you an aircraft is.';

/** Google Maps crashes without a key. With an invalid one, it only fails to load. */
const googleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY || 'NOT_CONFIGURED';

/** Absolute, because dev/phone loads this config from another project root. */
function getIconPath(fileName: string): string {
  return path.join(__dirname, 'assets/icons', fileName);
}

const config: ExpoConfig = {
  name: 'Drone Airspace',
  slug: 'drone-airspace',
  scheme: 'droneairspace',
  version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  backgroundColor: BACKGROUND_COLOR,
  icon: getIconPath('app.png'),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      UIBackgroundModes: ['audio'],
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      NSLocalNetworkUsageDescription:
        'Connects to your ADS-B receiver and your alert device over their Wi-Fi.',
    },
  },
  android: {
    package: APPLICATION_ID,
    // A cloud backup would take the positions in the history off the phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: getIconPath('adaptive-foreground.png'),
      backgroundImage: getIconPath('adaptive-background.png'),
      monochromeImage: getIconPath('adaptive-monochrome.png'),
    },
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
  },
  plugins: [
    'expo-router',
    // `enableBackgroundPlayback` would add an Android media service. The location service suffices.
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    // iOS terminates an app built with Xcode 27 that lacks the scene lifecycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-font', FONT_OPTIONS],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Measures how far traffic is from you, so that you are alerted in time. Your location is never linked to who you are.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: MOTION_USAGE_DESCRIPTION,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: getIconPath('notification.png'),
      },
    ],
    ['expo-notifications', { icon: getIconPath('notification.png'), color: '#0A62C9' }],
    ['expo-sensors', { motionPermission: MOTION_USAGE_DESCRIPTION }],
    [
      'expo-splash-screen',
      { image: getIconPath('splash.png'), imageWidth: 200, backgroundColor: BACKGROUND_COLOR },
    ],
    [
      'react-native-ble-plx',
      {
        modes: ['central'],
        bluetoothAlwaysPermission: 'Detects nearby drones from the Remote ID that they broadcast.',
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsApiKey }],
  ],
};

export default withoutUnusedIosCapabilities(
  withBluetoothPermissions(withCleartextHost(config, SKY_ALERT_HOST)),
);
