import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { SKY_ALERT_HOST } from '../../src/platform/sky-alert-host';
import { FONT_FAMILIES } from '../../src/ui/tokens';
import { getPackagePath, LOCAL_MODULE_NAME } from './autolinking';
import { PROJECT_DIRECTORY } from './run-cli';

const { getMainApplicationMetaDataValue, getMainApplicationOrThrow, readAndroidManifestAsync } =
  AndroidConfig.Manifest;

const LIBRARY_MANIFEST_PATH = 'android/src/main/AndroidManifest.xml';

const EXPECTED_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'BLUETOOTH',
  'BLUETOOTH_ADMIN',
  'BLUETOOTH_CONNECT',
  'BLUETOOTH_SCAN',
  // Routes the alert device's requests over Wi-Fi.
  'CHANGE_NETWORK_STATE',
  'CHANGE_WIFI_MULTICAST_STATE',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'POST_NOTIFICATIONS',
  // expo-task-manager schedules persisted jobs, which throws without it.
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
  'WAKE_LOCK',
].map((name) => `android.permission.${name}`);

/** Merges as Gradle does, except for Maven dependencies, whose manifests are not installed. */
async function listMergedPermissions(manifestPaths: string[]): Promise<string[]> {
  const manifests = await Promise.all(manifestPaths.map(readAndroidManifestAsync));
  const declarations = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const names = new Set(declarations.map(({ $ }) => $['android:name']));
  for (const { $ } of declarations) {
    if ($['tools:node'] === 'remove') names.delete($['android:name']);
  }
  return [...names].sort();
}

function checkCleartextRules(sourceDirectory: string): void {
  const readRules = (sourceSet: string) =>
    readFileSync(
      path.join(sourceDirectory, sourceSet, 'res/xml/network_security_config.xml'),
      'utf8',
    );

  assert.match(readRules('debug'), /<base-config cleartextTrafficPermitted="true"/);
  assert.match(readRules('main'), /<base-config cleartextTrafficPermitted="false"/);
  assert.deepEqual(readRules('main').match(/[^>]+(?=<\/domain>)/g), [SKY_ALERT_HOST]);
}

async function checkFonts(projectDirectory: string): Promise<void> {
  const { contents } = await AndroidConfig.Paths.getMainApplicationAsync(
    path.dirname(projectDirectory),
  );
  assert.deepEqual(
    contents.match(/(?<=addCustomFont\(this, ")[^"]+/g),
    Object.values(FONT_FAMILIES),
  );
}

export async function checkAndroidProject(
  projectDirectory: string,
  linkedPackages: string[],
): Promise<void> {
  const sourceDirectory = path.join(projectDirectory, 'app/src');
  const manifestPath = path.join(sourceDirectory, 'main/AndroidManifest.xml');
  const libraryManifestPaths = linkedPackages
    .map((name) => getPackagePath(name, LIBRARY_MANIFEST_PATH))
    .concat(path.join(PROJECT_DIRECTORY, 'modules', LOCAL_MODULE_NAME, LIBRARY_MANIFEST_PATH))
    .filter(existsSync);
  const manifest = await readAndroidManifestAsync(manifestPath);
  const scanPermission = manifest.manifest['uses-permission']?.find(({ $ }) =>
    $['android:name'].endsWith('.BLUETOOTH_SCAN'),
  );

  assert.deepEqual(
    await listMergedPermissions([manifestPath, ...libraryManifestPaths]),
    EXPECTED_PERMISSIONS,
  );
  assert.deepEqual(
    { ...scanPermission?.$ },
    {
      'android:name': 'android.permission.BLUETOOTH_SCAN',
      'tools:remove': 'android:usesPermissionFlags',
    },
  );
  assert.ok(
    getMainApplicationMetaDataValue(manifest, 'com.google.android.geo.API_KEY'),
    'AndroidManifest.xml has no Google Maps API key',
  );
  const { $: application } = getMainApplicationOrThrow(manifest);
  assert.equal(application['android:allowBackup'], 'false');
  assert.equal(application['android:networkSecurityConfig'], '@xml/network_security_config');
  checkCleartextRules(sourceDirectory);
  await checkFonts(projectDirectory);
}
