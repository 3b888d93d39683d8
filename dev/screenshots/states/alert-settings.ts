import { clickButton, scrollToHeading, scrollToText } from '../page-actions';
import { METRIC_UNITS, type ScreenshotState } from '../screenshot-state';

const route = '/settings/alerts';

export const states: ScreenshotState[] = [
  { name: 'alerts', route },
  {
    name: 'alerts-error',
    route,
    async interact({ page }) {
      await page.getByLabel('Caution range').fill('2.0');
      await page.getByLabel('Warning range').fill('3.0');
      await clickButton(page, 'Save');
      await page.getByRole('alert').evaluate((error) => error.scrollIntoView({ block: 'center' }));
    },
  },
  {
    name: 'alerts-well-clear-metric',
    route,
    settings: {
      units: METRIC_UNITS,
      alerts: { warningRangeNm: 0.3, warningAltFt: 200, plannedHeightFt: 400 },
    },
    interact: scrollToText('Well clear'),
  },
  { name: 'alerts-sound', route, interact: ({ page }) => scrollToHeading(page, 'Sound') },
  {
    name: 'alerts-center',
    route,
    settings: {
      alerts: {
        fixedSite: {
          name: 'Norman Y Mineta San Jose International, north ramp',
          position: { lat: 37.37, lon: -121.93 },
          elevationMslFt: 62,
        },
      },
    },
    interact: ({ page }) => scrollToHeading(page, 'Alert center'),
  },
  {
    name: 'alerts-own-traffic',
    route,
    settings: {
      alerts: {
        ownDroneIds: ['1596F35A000042917C21'],
        ownAircraftAddresses: ['AB4549', 'C01234'],
        plannedHeightFt: 400,
      },
    },
    async interact({ page }) {
      await page.getByLabel('Tail number').fill('C-GABC');
      await clickButton(page, 'Add aircraft');
      await scrollToHeading(page, 'My aircraft');
    },
  },
  {
    name: 'alerts-discard',
    route,
    async interact({ page }) {
      await page.getByRole('radio', { name: 'Airport watch' }).click();
      await clickButton(page, 'Back');
    },
  },
  { name: 'alerts-site', route: `${route}/site` },
  {
    name: 'alerts-site-errors',
    route: `${route}/site`,
    faults: ['locationDenied'],
    interact: ({ page }) => clickButton(page, 'Done'),
  },
  { name: 'alerts-site-position', route: `${route}/site-position` },
];
