import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';
import type { InfoPlist } from 'expo/config-plugins';

import { FONT_OPTIONS } from '../../plugins/font-options';

const EXPECTED_USAGE_DESCRIPTIONS = [
  'NSBluetoothAlwaysUsageDescription',
  'NSLocalNetworkUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMotionUsageDescription',
];

export function checkIosProject(projectDirectory: string): void {
  function readPlist(fileName: string): InfoPlist {
    const filePath = path.join(projectDirectory, 'DroneAirspace', fileName);
    return plist.parse(readFileSync(filePath, 'utf8')) as InfoPlist;
  }

  const infoPlist = readPlist('Info.plist');
  const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

  assert.deepEqual(usageKeys.sort(), EXPECTED_USAGE_DESCRIPTIONS);
  for (const key of usageKeys) {
    assert.doesNotMatch(
      JSON.stringify(infoPlist[key]),
      /PRODUCT_NAME/,
      `${key} has a plugin's default text`,
    );
  }
  assert.deepEqual(infoPlist.UIBackgroundModes?.sort(), ['audio', 'bluetooth-central', 'location']);
  assert.deepEqual(
    infoPlist.UIAppFonts,
    FONT_OPTIONS.ios.fonts.map((fontPath) => path.basename(fontPath)),
  );
  assert.match(JSON.stringify(infoPlist.UIApplicationSceneManifest), /EXExpoAppSceneDelegate/);
  assert.equal(
    JSON.stringify(infoPlist.NSAppTransportSecurity),
    '{"NSAllowsArbitraryLoads":false,"NSAllowsLocalNetworking":true}',
  );
  assert.deepEqual(Object.keys(readPlist('DroneAirspace.entitlements')), []);
}
