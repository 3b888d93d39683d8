import type { Browser } from 'playwright-core';

import { launchChromium } from '../../dev/automation/launch-chromium';
import { openPreviewPage, preparePage, type PageOptions } from '../../dev/automation/preview-page';

function getPreviewUrl(): string {
  const previewUrl = process.env.PREVIEW_URL;
  if (!previewUrl) throw new Error('PREVIEW_URL is not set: run the Jest project "browser"');
  return previewUrl;
}

/** Registers the hooks that run one browser for the calling test file. */
export function setUpBrowser() {
  let browser: Browser | undefined;

  afterEach(() => Promise.all(browser?.contexts().map((context) => context.close()) ?? []));
  afterAll(() => browser?.close());

  async function getBrowser(): Promise<Browser> {
    browser ??= await launchChromium();
    return browser;
  }

  return {
    openApp: async (options?: PageOptions) =>
      openPreviewPage(await getBrowser(), getPreviewUrl(), options),
    /** Opens the preview as a first-time visitor does, with the device frame and control panel. */
    async openHost() {
      const page = await (await getBrowser()).newPage({ viewport: { width: 1440, height: 920 } });
      const problems = await preparePage(page);
      await page.goto(getPreviewUrl());
      return { page, app: page.frameLocator('iframe'), problems };
    },
  };
}
