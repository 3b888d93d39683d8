import { copyFileSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runCommand } from '../command';
import { checkAndroidProject } from './android-project';
import { checkAutolinking, listLinkedPackages } from './autolinking';
import { checkBundleSources, compileBundle, exportBundles } from './bundles';
import { checkIosProject } from './ios-project';
import { launchBundle, loadBundle } from './launch/launch-bundle';
import { PROJECT_DIRECTORY, runCli } from './run-cli';

/** Prebuild writes into its project root and edits package.json, so it gets a root of its own. */
function generateNativeProjects(outputDirectory: string): void {
  for (const name of ['app.config.ts', 'package.json']) {
    copyFileSync(path.join(PROJECT_DIRECTORY, name), path.join(outputDirectory, name));
  }
  for (const name of ['assets', 'node_modules', 'plugins', 'src']) {
    symlinkSync(path.join(PROJECT_DIRECTORY, name), path.join(outputDirectory, name), 'junction');
  }
  runCli('expo', ['prebuild', '--no-install'], outputDirectory);
}

async function checkNativeProjects(outputDirectory: string): Promise<void> {
  generateNativeProjects(outputDirectory);
  const androidPackages = listLinkedPackages('android');
  runCli('patch-package', ['--error-on-fail', '--error-on-warn']);
  checkAutolinking('ios', listLinkedPackages('ios'));
  checkAutolinking('android', androidPackages);
  checkIosProject(path.join(outputDirectory, 'ios'));
  await checkAndroidProject(path.join(outputDirectory, 'android'), androidPackages);
}

async function checkBundles(outputDirectory: string): Promise<void> {
  for (const bundlePath of Object.values(exportBundles(outputDirectory))) {
    checkBundleSources(bundlePath);
    compileBundle(bundlePath);
    await launchBundle(loadBundle(bundlePath));
  }
}

runCommand(async () => {
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'check-native-'));
  try {
    console.log('Checking the generated iOS and Android projects');
    await checkNativeProjects(temporaryDirectory);
    console.log('Checking the iOS and Android bundles');
    await checkBundles(path.join(temporaryDirectory, 'export'));
    console.log('Native checks passed');
  } finally {
    rmSync(temporaryDirectory, { recursive: true });
  }
});
