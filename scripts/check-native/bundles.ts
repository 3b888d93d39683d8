import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { getPackagePath, type PlatformName } from './autolinking';
import { runCli } from './run-cli';

const DEVELOPMENT_SOURCE_PATTERN =
  /^\/(dev|test|bench)\/|node_modules\/(maplibre-gl|react-native-web)\/|lokijs/i;
const PRODUCTION_SOURCE = '/src/platform/create-native-services.ts';
const COMPILER_DIRECTORIES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin',
  win32: 'win64-bin',
};

interface ExportMetadata {
  fileMetadata: Record<PlatformName, { bundle: string }>;
}

function readJson(filePath: string): unknown {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

/** Writes the JavaScript that a release build compiles to bytecode, and returns its paths. */
export function exportBundles(outputDirectory: string): Record<PlatformName, string> {
  runCli('expo', [
    'export',
    '--no-bytecode',
    '--no-minify',
    '--source-maps',
    '--output-dir',
    outputDirectory,
  ]);
  const { fileMetadata } = readJson(path.join(outputDirectory, 'metadata.json')) as ExportMetadata;
  return {
    ios: path.join(outputDirectory, fileMetadata.ios.bundle),
    android: path.join(outputDirectory, fileMetadata.android.bundle),
  };
}

/** Compiles with the options of a release build, and returns the bytecode's size in bytes. */
export function compileBundle(bundlePath: string): number {
  const compilerDirectory = COMPILER_DIRECTORIES[process.platform] ?? 'linux64-bin';
  const compilerPath = getPackagePath('hermes-compiler', `hermesc/${compilerDirectory}/hermesc`);
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(compilerPath, [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  return statSync(bytecodePath).size;
}

export function checkBundleSources(bundlePath: string): void {
  const { sources } = readJson(`${bundlePath}.map`) as { sources: string[] };
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));

  // Also proves that the paths have the form that DEVELOPMENT_SOURCE_PATTERN expects.
  assert.ok(sources.includes(PRODUCTION_SOURCE), `${bundlePath} lacks ${PRODUCTION_SOURCE}`);
  assert.ok(
    developmentSources.length === 0,
    `${bundlePath} contains development sources:\n${developmentSources.join('\n')}`,
  );
}
