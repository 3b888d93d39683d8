import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import pLimit from 'p-limit';
import type { Browser } from 'playwright-core';

import { getErrorMessage, runCommand } from '../../scripts/command';
import type { ThemeName } from '../../src/core/settings/settings';
import { launchChromium } from '../automation/launch-chromium';
import { findAccessibilityProblems } from '../automation/page-problems';
import { openPreviewPage, type PreviewPage } from '../automation/preview-page';
import { startPreviewServer } from '../automation/preview-server';
import { parseOptions, type VariantName } from './parse-options';
import type { ScreenshotState } from './screenshot-state';

const STATES_DIRECTORY = path.join(__dirname, 'states');
const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');

/** The images of one page load. Switching the theme is much quicker than loading again. */
interface Capture {
  state: ScreenshotState;
  variantName: VariantName;
  themeNames: readonly ThemeName[];
  pixelRatio: number;
  isAxeEnabled: boolean;
}

async function loadStates(namePattern: RegExp): Promise<ScreenshotState[]> {
  const states: ScreenshotState[] = [];
  for (const fileName of await readdir(STATES_DIRECTORY)) {
    const fileUrl = pathToFileURL(path.join(STATES_DIRECTORY, fileName)).href;
    states.push(...((await import(fileUrl)) as { states: ScreenshotState[] }).states);
  }
  const matchingStates = states.filter(({ name }) => namePattern.test(name));
  if (matchingStates.length === 0) {
    const names = states.map(({ name }) => name).join(', ');
    throw new Error(`No state matches ${namePattern.source}. The states are: ${names}`);
  }
  return matchingStates;
}

async function enterState({ interact }: ScreenshotState, preview: PreviewPage): Promise<void> {
  await preview.waitUntilSettled();
  if (interact === undefined) return;
  await interact(preview);
  await preview.waitUntilSettled();
}

async function setTheme({ page, waitUntilSettled }: PreviewPage, theme: ThemeName): Promise<void> {
  await page.evaluate((change) => window.preview?.runtime?.settings.updateSettings(change), {
    theme,
  });
  await waitUntilSettled();
}

/** Returns the problems that the page had. A failed interaction or wait still leaves an image. */
async function captureState(browser: Browser, previewUrl: string, capture: Capture) {
  const { state, themeNames, variantName } = capture;
  const preview = await openPreviewPage(browser, previewUrl, {
    ...state,
    ...(variantName === 'large-text' ? { fontScale: 2 } : { device: variantName }),
    settings: { ...state.settings, theme: themeNames[0] },
    pixelRatio: capture.pixelRatio,
  });
  const { page, problems } = preview;
  try {
    await enterState(state, preview).catch((error: unknown) =>
      problems.push(getErrorMessage(error)),
    );
    for (const themeName of themeNames) {
      if (themeName !== themeNames[0]) await setTheme(preview, themeName);
      const outputPath = path.join(
        OUTPUT_DIRECTORY,
        `${state.name}.${variantName}.${themeName}.png`,
      );
      await page.screenshot({ path: outputPath, animations: 'disabled' });
      if (capture.isAxeEnabled) problems.push(...(await findAccessibilityProblems(page)));
    }
    return problems;
  } finally {
    await page.close();
  }
}

/** Prints the problems of the capture, and returns whether it had none. */
async function runCapture(browser: Browser, previewUrl: string, capture: Capture) {
  const problems = await captureState(browser, previewUrl, capture).catch((error: unknown) => [
    `Capture failed: ${getErrorMessage(error)}`,
  ]);
  const pageName = `${capture.state.name}.${capture.variantName}`;
  console.log([pageName, ...new Set(problems)].join('\n  '));
  return problems.length === 0;
}

async function captureAll(captures: Capture[], previewUrl: string, jobCount: number) {
  const browser = await launchChromium();
  const results = await pLimit(jobCount).map(captures, (capture) =>
    runCapture(browser, previewUrl, capture),
  );
  await browser.close();
  console.log(`The images are in ${OUTPUT_DIRECTORY}`);
  const failureCount = results.filter((hasPassed) => !hasPassed).length;
  if (failureCount > 0) {
    throw new Error(`${failureCount} of ${captures.length} pages had problems`);
  }
}

runCommand(async () => {
  const options = parseOptions(process.argv.slice(2));
  const states = await loadStates(options.namePattern);
  const captures = states.flatMap((state) =>
    options.variantNames.map((variantName) => ({
      state,
      variantName,
      themeNames: options.themeNames,
      pixelRatio: options.pixelRatio,
      isAxeEnabled: options.isAxeEnabled,
    })),
  );

  const { previewUrl, jobCount } = options;
  if (previewUrl !== undefined) return captureAll(captures, previewUrl, jobCount);
  const server = await startPreviewServer();
  await captureAll(captures, server.url, jobCount).finally(server.close);
});
