import { setUpBrowser } from './browser-session';

const { openApp, openHost } = setUpBrowser();

async function openOnboardedHost() {
  const host = await openHost();
  await host.app.getByRole('button', { name: 'Continue' }).click();
  for (const name of [/location/, /Bluetooth/]) {
    const prompt = host.app.getByLabel(name).and(host.app.locator('[aria-modal]'));
    await prompt.getByRole('button', { name: 'Allow', exact: true }).click();
  }
  return host;
}

function chooseRecording(page, text) {
  const file = { name: 'field.jsonl', mimeType: 'text/plain', buffer: Buffer.from(text) };
  return page.locator('input[type=file]').setInputFiles(file);
}

describe('browser preview', () => {
  it('shows traffic after onboarding, without errors', async () => {
    const { app, problems } = await openOnboardedHost();

    await app.getByRole('button', { name: /N738GE.*on map/ }).waitFor();

    expect(problems).toEqual([]);
  });

  it('injects a fault from the control panel', async () => {
    const { page, app } = await openOnboardedHost();

    await page.getByRole('checkbox', { name: 'Bluetooth off' }).click();

    expect(await app.getByText(/Bluetooth is/).textContent()).toBe('Bluetooth is off');
  });

  it('relaunches the app with the chosen scenario', async () => {
    const { page, app } = await openOnboardedHost();

    await page.getByRole('radio', { name: 'Own drone' }).click();

    const symbol = app.getByRole('button', { name: /N407TV.*on map/ });
    expect(await symbol.getAttribute('aria-label')).toContain('500 ft above');
  });

  it('names the line of a malformed recording', async () => {
    const { page } = await openHost();

    await chooseRecording(page, '\n{"timeMs":');

    expect(await page.getByRole('alert').textContent()).toBe(
      'field.jsonl: Malformed recording at line 2: not valid JSON',
    );
  });

  it('plays the warning tone after the first click', async () => {
    const { page } = await openApp({ timeS: 55 });
    const player = page.locator('audio#warning-tone');
    // Automation counts as a user gesture, so the test imitates the refusal of autoplay.
    await player.evaluate((audio) => audio.pause());

    await page.getByText('WARNING', { exact: true }).click();
    await page.waitForFunction((audio) => audio.currentTime > 0, await player.elementHandle());

    expect(await player.evaluate(({ paused, loop }) => ({ paused, loop }))).toEqual({
      paused: false,
      loop: true,
    });
  });
});
