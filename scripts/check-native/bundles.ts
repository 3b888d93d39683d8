import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { PlatformName } from './autolinking';

const DEVELOPMENT_SOURCE_PATTERN =
  /^\/(dev|test|bench)\/|node_modules\/(maplibre-gl|react-native-web)\/|lokijs/i;
const PRODUCTION_SOURCE = '/src/platform/create-native-services.ts';

interface ExportMetadata {
  fileMetadata: Record<PlatformName, { bundle: string }>;
}

/** Checks the source map of one bundle in the output of `expo export --source-maps`. */
export function checkBundle(exportDirectory: string, platform: PlatformName): void {
  function readJson(relativePath: string): unknown {
    return JSON.parse(readFileSync(path.join(exportDirectory, relativePath), 'utf8'));
  }

  const { fileMetadata } = readJson('metadata.json') as ExportMetadata;
  const { sources } = readJson(`${fileMetadata[platform].bundle}.map`) as { sources: string[] };
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));

  // Also proves that the paths have the form that DEVELOPMENT_SOURCE_PATTERN expects.
  assert.ok(
    sources.includes(PRODUCTION_SOURCE),
    `The ${platform} bundle lacks ${PRODUCTION_SOURCE}`,
  );
  assert.ok(
    developmentSources.length === 0,
    `The ${platform} bundle contains development sources:\n${developmentSources.join('\n')}`,
  );
}
