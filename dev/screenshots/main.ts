import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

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
    pixelRatio: variantName === 'tablet' ? 1.5 : 2,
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
      console.log(outputPath);
      if (capture.isAxeEnabled) problems.push(...(await findAccessibilityProblems(page)));
    }
    return problems;
  } finally {
    await page.close();
  }
}

async function captureAll(captures: Capture[], previewUrl: string): Promise<void> {
  const browser = await launchChromium();
  let failureCount = 0;
  for (const capture of captures) {
    const problems = await captureState(browser, previewUrl, capture).catch((error: unknown) => [
      `${capture.state.name} was not captured: ${getErrorMessage(error)}`,
    ]);
    for (const problem of new Set(problems)) console.log(`  ${problem}`);
    if (problems.length > 0) failureCount += 1;
  }
  await browser.close();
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
      isAxeEnabled: options.isAxeEnabled,
    })),
  );

  if (options.previewUrl !== undefined) return captureAll(captures, options.previewUrl);
  const server = await startPreviewServer();
  await captureAll(captures, server.url).finally(server.close);
});
