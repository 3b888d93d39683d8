import type { PreviewPage } from '../../automation/preview-page';
import { buildExampleFeatures } from '../../fakes/airspace/example-features';
import type { FakeAirspaceSource } from '../../fakes/airspace/fake-airspace-source';
import {
  buildAglLimit,
  buildAirspace,
  buildCircle,
  buildMslLimit,
  buildTfr,
} from '../../fakes/airspace/feature-builders';
import { clickButton, scrollToHeading } from '../page-actions';
import { METRIC_UNITS, type ScreenshotState } from '../screenshot-state';

const AIRPORT = { lat: 37.461, lon: -122.115 };
const CLASS_D_ROUTE = '/preflight?lat=37.5045&lon=-122.139';
const SECURITY_AREA_ROUTE = '/preflight?lat=37.41&lon=-122.035';
const TFR_ROUTE = '/preflight?lat=37.395&lon=-122.28';
const OPEN_COUNTRY_ROUTE = '/preflight?lat=37.25&lon=-122.35';

/** Replaces the sample, which never gives "Check conditions" or "No restrictions found". */
async function publishAirspace({ page, waitUntilSettled }: PreviewPage): Promise<void> {
  const features = buildExampleFeatures();
  features.airspace.push(
    buildAirspace(buildCircle(AIRPORT, 3.9), {
      name: 'Palo Alto Class D',
      ceiling: buildMslLimit(2000),
      isContinuous: false,
    }),
    buildAirspace(buildCircle(AIRPORT, 25), {
      type: 'classE',
      classESubtype: 'E5',
      name: 'San Francisco Class E',
      floor: buildAglLimit(700),
      ceiling: { reference: 'overlyingAirspace' },
    }),
  );
  // `refreshData` starts no download while one is in progress, and the stopped clock never retries.
  await page.waitForFunction(() => !window.preview?.runtime?.airspace.sync.getState().isSyncing);
  await page.evaluate((publishedFeatures) => {
    const source = window.preview?.services.airspaceSource as FakeAirspaceSource;
    source.publishFeatures(publishedFeatures);
    return window.preview?.runtime?.airspace.refreshData();
  }, features);
  await page.getByText('Sample data', { exact: true }).waitFor({ state: 'hidden' });
  await waitUntilSettled();
}

async function publishUnreadableTfrs({ page }: PreviewPage): Promise<void> {
  const tfrs = ['Pescadero, CA', 'Perry, GA'].map((title, index) =>
    buildTfr(null, { notamId: `0/000${index}`, title, detailStatus: 'unavailable' }),
  );
  await page.evaluate((publishedTfrs) => {
    const source = window.preview?.services.airspaceSource as FakeAirspaceSource;
    source.setTfrs(publishedTfrs);
    return window.preview?.runtime?.airspace.refreshData();
  }, tfrs);
}

function openRow(name: RegExp): ScreenshotState['interact'] {
  return ({ page }) => clickButton(page, name);
}

const statesWithData: ScreenshotState[] = [
  { name: 'preflight-authorization', route: '/preflight' },
  { name: 'preflight-restricted', route: SECURITY_AREA_ROUTE },
  { name: 'preflight-restricted-tfr', route: TFR_ROUTE },
  { name: 'preflight-conditions', route: OPEN_COUNTRY_ROUTE, faults: ['severeWeather'] },
  { name: 'preflight-clear', route: OPEN_COUNTRY_ROUTE, faults: ['calmWeather'] },
  { name: 'preflight-metric', settings: { units: METRIC_UNITS } },
  { name: 'preflight-sources', interact: ({ page }) => scrollToHeading(page, 'Sources') },
  { name: 'preflight-place', interact: openRow(/^Place/) },
  {
    name: 'preflight-place-invalid',
    async interact({ page }) {
      await clickButton(page, /^Place/);
      await page.getByRole('textbox', { name: 'Coordinates' }).fill('-122.139, 37.5045');
      await clickButton(page, 'Use these coordinates');
    },
  },
  { name: 'preflight-height', interact: openRow(/^Height/) },
  {
    name: 'preflight-time',
    route: '/preflight',
    async interact({ page }) {
      await clickButton(page, /^Time/);
      await page.getByRole('slider', { name: 'Start' }).click({ position: { x: 135, y: 22 } });
    },
  },
  { name: 'preflight-airspace-details', interact: openRow(/^Palo Alto Class D/) },
  { name: 'preflight-tfr-details', route: TFR_ROUTE, interact: openRow(/^Hazard TFR/) },
  { name: 'preflight-wind-details', interact: openRow(/^Wind \d/) },
  { name: 'preflight-daylight-details', interact: openRow(/^Sunset/) },
  { name: 'preflight-notices', interact: openRow(/text-only notice/) },
  {
    name: 'preflight-unreadable-tfr',
    route: OPEN_COUNTRY_ROUTE,
    faults: ['calmWeather'],
    interact: publishUnreadableTfrs,
  },
  { name: 'preflight-loading', route: OPEN_COUNTRY_ROUTE, faults: ['slowWeather'] },
  {
    name: 'preflight-offline',
    route: OPEN_COUNTRY_ROUTE,
    async interact({ setFaultActive, advanceTime }) {
      await setFaultActive('offline', true);
      await advanceTime(18 * 60_000);
    },
  },
];

const statesWithoutData: ScreenshotState[] = [
  { name: 'preflight-sample', route: OPEN_COUNTRY_ROUTE },
  {
    name: 'preflight-no-data',
    route: '/preflight?lat=39.5&lon=-119.5',
    faults: ['serverUnreachable'],
  },
  { name: 'preflight-location-denied', route: '/preflight', permissions: { location: 'denied' } },
  {
    name: 'preflight-locating',
    route: '/preflight',
    faults: ['locationDenied'],
    interact: ({ setFaultActive }) => setFaultActive('locationDenied', false),
  },
  { name: 'preflight-picker', route: '/flight-site' },
  { name: 'preflight-details-ended', route: '/preflight/finding?id=ended' },
];

export const states: ScreenshotState[] = [
  ...statesWithData.map((state) => ({
    route: CLASS_D_ROUTE,
    ...state,
    interact: (preview: PreviewPage) =>
      publishAirspace(preview).then(() => state.interact?.(preview)),
  })),
  ...statesWithoutData,
].map((state) => ({ scenario: 'noTraffic', ...state }));
