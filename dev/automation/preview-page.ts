import type { Browser, Page } from 'playwright-core';

import { DEVICES, type DeviceName } from '../browser/devices';
import type { AutomationOptions } from '../browser/preview-globals';
import type { FaultName } from '../simulator/faults/faults';
import type { PermissionStatuses } from '../simulator/inputs/simulated-system';
import type { ScenarioName } from '../simulator/scenarios';
import type { SettingsOverrides } from '../simulator/settings-overrides';
import type { SimulatorConfig } from '../simulator/simulator';
import { collectProblems } from './page-problems';

/** Covers the first bundle of a development server. */
const LOAD_TIMEOUT_MS = 180_000;
const ACTION_TIMEOUT_MS = 45_000;
const QUIET_PERIOD_MS = 300;
const MAX_SETTLE_DURATION_MS = 3000;

export interface LaunchOptions {
  route?: string;
  scenario?: ScenarioName;
  /** The scenario time at which the screens mount. The default is 18 s. */
  timeS?: number;
  faults?: FaultName[];
  /** Applied to the defaults, in which onboarding is complete. */
  settings?: SettingsOverrides;
  /** An omitted permission is granted. */
  permissions?: PermissionStatuses;
}

export interface PageOptions extends LaunchOptions {
  device?: DeviceName;
  pixelRatio?: number;
  fontScale?: number;
  isClockRunning?: boolean;
}

export interface PreviewPage {
  page: Page;
  /** Console errors, uncaught exceptions and requests beyond localhost. */
  problems: string[];
  advanceTime: (durationMs: number) => Promise<void>;
  setFaultActive: (name: FaultName, isActive: boolean) => Promise<void>;
  /** Resolves when the map is drawn and the document has stopped changing. */
  waitUntilSettled: () => Promise<void>;
}

function createGlobals(options: PageOptions) {
  const automationOptions: AutomationOptions = {
    timeMs: (options.timeS ?? 18) * 1000,
    settings: { hasCompletedOnboarding: true, ...options.settings },
    permissions: options.permissions ?? {},
    fontScale: options.fontScale ?? 1,
    isClockRunning: options.isClockRunning ?? false,
  };
  const simulatorConfig: SimulatorConfig = {
    source: { type: 'scenario', name: options.scenario ?? 'default' },
    faults: options.faults ?? [],
  };
  return { automationOptions, simulatorConfig };
}

/** Runs in the page. An endless animation ends the wait after `maxDurationMs`. */
function waitForQuietDocument([quietPeriodMs, maxDurationMs]: readonly [number, number]) {
  return new Promise<void>((resolve) => {
    let timeoutId = setTimeout(resolve, quietPeriodMs);
    new MutationObserver(() => {
      clearTimeout(timeoutId);
      timeoutId = setTimeout(resolve, quietPeriodMs);
    }).observe(document.body, { subtree: true, childList: true, attributes: true });
    setTimeout(resolve, maxDurationMs);
  });
}

async function waitUntilSettled(page: Page): Promise<void> {
  const busyMap = page.locator('[data-map-busy]:visible').first();
  await page.evaluate(waitForQuietDocument, [QUIET_PERIOD_MS, MAX_SETTLE_DURATION_MS] as const);
  await busyMap.waitFor({ state: 'hidden' });
  await page.evaluate(waitForQuietDocument, [QUIET_PERIOD_MS, MAX_SETTLE_DURATION_MS] as const);
  await busyMap.waitFor({ state: 'hidden' });
}

async function loadApp(page: Page, url: string): Promise<void> {
  await page.goto(url, { timeout: LOAD_TIMEOUT_MS });
  if (!(await page.evaluate(() => window.preview !== undefined))) {
    throw new Error(`The bundle of ${url} did not define window.preview`);
  }
  await page.waitForFunction(
    () => window.preview?.runtime && document.querySelector('#root [role]') !== null,
  );
}

/** Configures a new page, and returns the list that collects its problems. */
export async function preparePage(page: Page): Promise<string[]> {
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const problems = await collectProblems(page);
  // An unconnected socket keeps a development server from reloading the page after an edit.
  await page.routeWebSocket(/./, () => undefined);
  return problems;
}

/** Launches the app as a fresh install, in its own browser context. */
export async function openPreviewPage(
  browser: Browser,
  previewUrl: string,
  options: PageOptions = {},
): Promise<PreviewPage> {
  const { width, height } = DEVICES[options.device ?? 'phone'];
  const page = await browser.newPage({
    viewport: { width, height },
    deviceScaleFactor: options.pixelRatio ?? 1,
    locale: 'en-US',
    timezoneId: 'America/Los_Angeles',
    reducedMotion: options.isClockRunning ? 'no-preference' : 'reduce',
  });
  const problems = await preparePage(page);
  await page.addInitScript((globals) => Object.assign(window, globals), createGlobals(options));

  try {
    await loadApp(page, new URL(options.route ?? '/', previewUrl).href);
  } catch (error) {
    await page.close();
    const details = [String(error), ...problems].join('\n');
    throw new Error(`The preview did not start: ${details}`, { cause: error });
  }

  return {
    page,
    problems,
    advanceTime: (durationMs) =>
      page.evaluate((stepMs) => window.preview?.advanceTime(stepMs), durationMs),
    setFaultActive: (...fault) =>
      page.evaluate((args) => window.preview?.simulator.setFaultActive(...args), fault),
    waitUntilSettled: () => waitUntilSettled(page),
  };
}
