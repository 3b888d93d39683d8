import { clickButton, expandSheet, scrollToHeading } from '../page-actions';
import type { ScreenshotState } from '../screenshot-state';

const CLASS_D_ROUTE = '/airspace?lat=37.487&lon=-122.125';
const TFR_ROUTE = '/airspace?lat=37.395&lon=-122.28';

/** A real click would scroll the whole page to a row that is below the edge of the screen. */
function openVolume(name: RegExp): ScreenshotState['interact'] {
  return ({ page }) => page.getByRole('button', { name }).dispatchEvent('click');
}

export const states: ScreenshotState[] = [
  { name: 'airspace-stack', route: CLASS_D_ROUTE, scenario: 'noTraffic' },
  { name: 'airspace-stack-overlapping', route: '/airspace?lat=37.409&lon=-122.028' },
  { name: 'airspace-stack-tfr', route: TFR_ROUTE },
  {
    name: 'airspace-class-details',
    route: CLASS_D_ROUTE,
    interact: openVolume(/Palo Alto Class.D/),
  },
  {
    name: 'airspace-tfr-details',
    route: TFR_ROUTE,
    interact: openVolume(/Hazard TFR/),
  },
  {
    name: 'airspace-restricted-details',
    route: '/airspace?lat=37.52&lon=-121.68',
    interact: openVolume(/R-0001/),
  },
  { name: 'airspace-obstruction', route: '/obstruction/sample-1?lat=37.5035&lon=-122.208' },
  { name: 'airspace-airport', route: '/airport/PAO?lat=37.461&lon=-122.115' },
  { name: 'airspace-no-data', route: '/airspace?lat=38.2&lon=-122.3', faults: ['offline'] },
  { name: 'airspace-notice', faults: ['serverUnreachable'] },
  {
    name: 'airspace-data-status',
    faults: ['serverUnreachable'],
    interact: ({ page }) => clickButton(page, /TFRs unavailable/),
  },
  {
    name: 'airspace-layers',
    route: '/layers',
    async interact(preview) {
      await expandSheet(preview);
      await scrollToHeading(preview.page, 'Controlled airspace');
    },
  },
];
