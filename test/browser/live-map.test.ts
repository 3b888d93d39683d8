import { findAccessibilityProblems } from '../../dev/automation/page-problems';
import { setUpBrowser } from './browser-session';

const { openApp } = setUpBrowser();

const locateSymbol = (page, name) =>
  page.getByRole('button', { name: new RegExp(`${name}.*on map`) });

async function openSettledApp(options) {
  const preview = await openApp(options);
  await preview.waitUntilSettled();
  return preview;
}

describe('Target Detail sheet', () => {
  async function openSheet() {
    const preview = await openSettledApp();
    await locateSymbol(preview.page, 'N738GE').click();
    await preview.waitUntilSettled();
    return { ...preview, heading: preview.page.getByRole('heading', { name: /N738GE/ }) };
  }

  it('opens inside the window when a symbol is pressed', async () => {
    const { heading } = await openSheet();

    expect((await heading.boundingBox()).y).toBeLessThan(600);
  });

  it('closes with its button', async () => {
    const { page, heading } = await openSheet();

    await page.getByRole('button', { name: 'Close' }).click();
    await heading.waitFor({ state: 'hidden' });

    expect(new URL(page.url()).pathname).toBe('/');
  });

  it('closes when dragged down', async () => {
    const { page, heading } = await openSheet();

    await heading.hover();
    await page.mouse.down();
    await page.mouse.move(150, 830, { steps: 10 });
    await page.mouse.up();
    await heading.waitFor({ state: 'hidden' });

    expect(new URL(page.url()).pathname).toBe('/');
  });
});

describe('Map', () => {
  it('moves a southeast-bound aircraft right and down', async () => {
    const { page, advanceTime, waitUntilSettled } = await openSettledApp({ timeS: 3 });
    const initialBox = await locateSymbol(page, 'N738GE').boundingBox();

    await advanceTime(15_000);
    await waitUntilSettled();

    const finalBox = await locateSymbol(page, 'N738GE').boundingBox();
    expect(finalBox.x - initialBox.x).toBeGreaterThan(8);
    expect(finalBox.y - initialBox.y).toBeGreaterThan(8);
  });

  it('has no serious accessibility violation during a warning', async () => {
    const { page } = await openSettledApp({ timeS: 55 });

    expect(await findAccessibilityProblems(page)).toEqual([]);
  });

  it('logs no error and makes no request beyond localhost', async () => {
    const { problems } = await openSettledApp({ timeS: 55 });

    expect(problems).toEqual([]);
  });
});
