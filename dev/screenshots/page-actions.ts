import type { Page } from 'playwright-core';

import type { PreviewPage } from '../automation/preview-page';

export function clickButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

/** Scrolls the heading `name` to the top of its scroll view, or as far as it goes. */
export function scrollToHeading(page: Page, name: string): Promise<void> {
  // Without `container`, the clipped container of a bottom sheet scrolls too.
  const options = { block: 'start', container: 'nearest' } as const;
  return page
    .getByRole('heading', { name })
    .evaluate((heading, scrollOptions) => heading.scrollIntoView(scrollOptions), options);
}

/** Does nothing where the sheet is a side panel. */
export async function expandSheet({ page, waitUntilSettled }: PreviewPage): Promise<void> {
  await waitUntilSettled();
  const expandButton = page.getByRole('button', { name: 'Expand sheet' });
  if (!(await expandButton.isVisible())) return;
  await expandButton.click();
  await waitUntilSettled();
}

export function pressButtons(...names: (string | RegExp)[]) {
  return async ({ page, waitUntilSettled }: PreviewPage) => {
    for (const name of names) {
      await page.getByRole('button', { name }).first().click();
      await waitUntilSettled();
    }
  };
}

export function scrollToText(text: string, ...buttonNames: (string | RegExp)[]) {
  return async (preview: PreviewPage) => {
    await pressButtons(...buttonNames)(preview);
    await expandSheet(preview);
    await preview.page.getByText(text).scrollIntoViewIfNeeded();
  };
}
