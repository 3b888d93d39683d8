import type { PreviewPage } from '../../automation/preview-page';
import { clickButton } from '../page-actions';
import { WARNING_TIME_S, type ScreenshotState } from '../screenshot-state';

/** A point that no marker or control covers in the default scenario. */
async function findEmptyPoint({ page }: PreviewPage) {
  const box = await page.getByLabel('Your position', { exact: true }).boundingBox();
  if (box === null) throw new Error('The ownship marker is not visible');
  return { x: box.x - 10, y: box.y - 20 };
}

async function zoomIn(preview: PreviewPage): Promise<void> {
  const { x, y } = await findEmptyPoint(preview);
  await preview.page.mouse.dblclick(x, y, { delay: 30 });
  await preview.waitUntilSettled();
  await preview.advanceTime(2000);
  await preview.waitUntilSettled();
}

const RADAR_STATES: ScreenshotState[] = [
  { name: 'radar-default' },
  { name: 'radar-warning', timeS: WARNING_TIME_S },
  { name: 'radar-track-up', scenario: 'inFlight', settings: { mapOrientation: 'trackUp' } },
  {
    name: 'radar-dense',
    scenario: 'dense',
    timeS: 5,
    settings: { alerts: { cautionRangeNm: 10 } },
  },
  {
    name: 'radar-zoomed',
    async interact(preview) {
      await zoomIn(preview);
      await zoomIn(preview);
    },
  },
  {
    name: 'radar-panned',
    async interact(preview) {
      const { mouse } = preview.page;
      const { x, y } = await findEmptyPoint(preview);
      await mouse.move(x, y);
      await mouse.down();
      await mouse.move(x - 130, y - 140, { steps: 8 });
      await preview.waitUntilSettled();
      await mouse.up();
    },
  },
  {
    name: 'radar-target',
    interact: ({ page }) =>
      page.getByRole('button', { name: /N738GE.*on map/ }).click({ force: true }),
  },
  { name: 'radar-layers', route: '/layers' },
  { name: 'radar-point-picker', route: '/sightings/position' },
  {
    name: 'radar-replay',
    route: '/traffic',
    scenario: 'noTraffic',
    timeS: 2,
    async interact({ page }) {
      await page.evaluate(() => window.preview?.storeSampleHistory?.());
      await page.getByRole('radio', { name: 'History' }).click();
      await clickButton(page, /B904.*has a sighting/);
    },
  },
];

export const states: ScreenshotState[] = [
  ...RADAR_STATES.map((state): ScreenshotState => ({
    ...state,
    settings: { ...state.settings, mapStyle: 'radar' },
  })),
  {
    name: 'radar-fallback',
    faults: ['offline', 'mapNotLoading'],
    interact: ({ advanceTime }) => advanceTime(7000),
  },
];
