import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { dependencies } from '../../package.json';
import { PROJECT_DIRECTORY, runCli } from './run-cli';

export type PlatformName = 'ios' | 'android';

export const LOCAL_MODULE_NAME = 'system-support';

/** Packages with a native directory that the app does not use on that platform. */
const UNUSED_PACKAGES: Record<PlatformName, string[]> = {
  ios: ['react-native-wifi-reborn'],
  android: ['burnt'],
};

export function getPackagePath(packageName: string, relativePath: string): string {
  return path.join(PROJECT_DIRECTORY, 'node_modules', packageName, relativePath);
}

/** React Native modules and Expo modules are resolved by separate commands. */
export function listLinkedPackages(platform: PlatformName): string[] {
  const expoPlatform = platform === 'ios' ? 'apple' : platform;
  const reactNativeConfig = JSON.parse(
    runCli('expo-modules-autolinking', ['react-native-config', '-p', platform, '--json']),
  ) as { dependencies: Record<string, unknown> };
  const expoConfig = JSON.parse(
    runCli('expo-modules-autolinking', ['resolve', '-p', expoPlatform, '--json']),
  ) as { modules: { packageName: string }[] };
  return [
    ...Object.keys(reactNativeConfig.dependencies),
    ...expoConfig.modules.map((module) => module.packageName),
  ];
}

export function checkAutolinking(platform: PlatformName, linkedPackages: string[]): void {
  const nativePackages = Object.keys(dependencies).filter(
    (name) =>
      existsSync(getPackagePath(name, platform)) && !UNUSED_PACKAGES[platform].includes(name),
  );
  const unlinkedPackages = [LOCAL_MODULE_NAME, ...nativePackages].filter(
    (name) => !linkedPackages.includes(name),
  );
  assert.ok(
    unlinkedPackages.length === 0,
    `Packages with ${platform} code are not autolinked: ${unlinkedPackages.join(', ')}`,
  );
}
