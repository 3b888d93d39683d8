import type { PreviewPage } from '../../automation/preview-page';
import { expandSheet } from '../page-actions';
import type { ScreenshotState } from '../screenshot-state';

const WARNING_TIME_S = 55;
const METRIC_UNITS = { length: 'm', speed: 'kmh' } as const;

function pressButtons(...names: (string | RegExp)[]) {
  return async ({ page, waitUntilSettled }: PreviewPage) => {
    for (const name of names) {
      await page.getByRole('button', { name }).first().click();
      await waitUntilSettled();
    }
  };
}

async function panMap({ page }: PreviewPage): Promise<void> {
  const box = await page.getByLabel('Your position', { exact: true }).boundingBox();
  if (box === null) throw new Error('The ownship marker is not visible');
  // The preview map misses a release over a control, so the drag stays on the open map.
  await page.mouse.move(box.x - 150, box.y - 60);
  await page.mouse.down();
  await page.mouse.move(box.x + 40, box.y - 150, { steps: 8 });
  await page.mouse.up();
}

function scrollToText(text: string, ...buttonNames: (string | RegExp)[]) {
  return async (preview: PreviewPage) => {
    await pressButtons(...buttonNames)(preview);
    await expandSheet(preview);
    await preview.page.getByText(text).scrollIntoViewIfNeeded();
  };
}

const RENDER_ERROR_MESSAGE = 'MapView failed to render';

async function causeRenderError({ page, problems }: PreviewPage): Promise<void> {
  await page.evaluate(`
    preview.services.map.MapView = () => { throw new Error('${RENDER_ERROR_MESSAGE}'); };
    preview.runtime.settings.updateSettings({ mapStyle: 'hybrid' });
  `);
  await page.getByText('This screen stopped working').waitFor();
  const otherProblems = problems.filter((problem) => !problem.includes(RENDER_ERROR_MESSAGE));
  problems.splice(0, problems.length, ...otherProblems);
}

const MAP_STATES: ScreenshotState[] = [
  { name: 'map-default' },
  { name: 'map-converging', timeS: 30 },
  { name: 'map-warning', timeS: WARNING_TIME_S },
  { name: 'map-warning-muted', timeS: WARNING_TIME_S, interact: pressButtons('Mute 10 min') },
  {
    name: 'map-several-warnings',
    timeS: WARNING_TIME_S,
    settings: { alerts: { warningRangeNm: 2.8 } },
  },
  { name: 'map-own-drone', scenario: 'ownDrone', timeS: WARNING_TIME_S },
  {
    name: 'map-track-up',
    scenario: 'inFlight',
    timeS: WARNING_TIME_S,
    settings: { mapOrientation: 'trackUp' },
  },
  { name: 'map-fixed-site', scenario: 'airportWatch' },
  { name: 'map-edge-cases', scenario: 'edgeCases' },
  { name: 'map-dense', scenario: 'dense', timeS: 5, settings: { alerts: { cautionRangeNm: 10 } } },
  { name: 'map-mute-all', faults: ['lowVolume'], interact: pressButtons('Mute all') },
  { name: 'map-edge-pointers', timeS: WARNING_TIME_S, interact: panMap },
  { name: 'map-following', interact: pressButtons(/N738GE/, /^Follow$/, 'Close') },
  { name: 'map-metric', timeS: WARNING_TIME_S, settings: { units: METRIC_UNITS } },
  {
    name: 'map-permissions-denied',
    faults: ['noReceiver'],
    permissions: { location: 'denied', bluetooth: 'denied' },
  },
  { name: 'map-port-in-use', faults: ['portInUse', 'serverUnreachable'] },
  {
    name: 'map-sources-lost',
    async interact({ setFaultActive, advanceTime }) {
      for (const fault of ['heartbeatTimeout', 'bluetoothOff', 'gpsLost', 'offline'] as const) {
        await setFaultActive(fault, true);
      }
      await advanceTime(17_000);
    },
  },
  { name: 'map-drone-alerts-off', settings: { alerts: { dronesEnabled: false } } },
  { name: 'map-render-error', timeS: WARNING_TIME_S, interact: causeRenderError },
  { name: 'map-layers', route: '/layers' },
  { name: 'map-legend', route: '/layers', interact: scrollToText('A label gives the height') },
];

const TARGET_STATES: ScreenshotState[] = [
  { name: 'target-drone', route: '/traffic', interact: pressButtons(/7C21/) },
  {
    name: 'target-own-drone',
    route: '/traffic',
    settings: { units: METRIC_UNITS },
    interact: pressButtons(/My drone/),
  },
  {
    name: 'target-warning',
    route: '/traffic',
    timeS: WARNING_TIME_S,
    interact: pressButtons(/N911MH/),
  },
  {
    name: 'target-emergency',
    route: '/traffic',
    scenario: 'edgeCases',
    interact: pressButtons(/N7700E/),
  },
  {
    name: 'target-unknown-values',
    route: '/traffic',
    scenario: 'edgeCases',
    interact: pressButtons(/Unidentified drone/),
  },
  {
    name: 'target-long-text',
    route: '/traffic',
    scenario: 'edgeCases',
    interact: scrollToText('This is my drone', /Drone …WWWW/),
  },
  {
    name: 'target-removed',
    route: '/traffic',
    faults: ['noReceiver'],
    async interact(preview) {
      await pressButtons(/7C21/)(preview);
      await preview.setFaultActive('bluetoothOff', true);
      await preview.advanceTime(62_000);
    },
  },
];

const TRAFFIC_STATES: ScreenshotState[] = [
  { name: 'traffic-list', route: '/traffic' },
  { name: 'traffic-converging', route: '/traffic', timeS: 30 },
  { name: 'traffic-warning', route: '/traffic', timeS: WARNING_TIME_S },
  {
    name: 'traffic-edge-cases',
    route: '/traffic',
    scenario: 'edgeCases',
    interact: pressButtons('Filter traffic'),
  },
  { name: 'traffic-empty', route: '/traffic', scenario: 'noTraffic', faults: ['noReceiver'] },
];

export const states = [...MAP_STATES, ...TARGET_STATES, ...TRAFFIC_STATES];
