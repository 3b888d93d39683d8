import type { PreviewPage } from '../../automation/preview-page';
import { pressButtons, scrollToText } from '../page-actions';
import { METRIC_UNITS, WARNING_TIME_S, type ScreenshotState } from '../screenshot-state';

/** Zooms in until the alerting targets are outside the view on every device. */
async function zoomInOnOwnship({
  page,
  advanceTime,
  waitUntilSettled,
}: PreviewPage): Promise<void> {
  await page.getByLabel('Your position', { exact: true }).hover({ force: true });
  await page.mouse.wheel(0, -2000);
  await waitUntilSettled();
  await advanceTime(1000);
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

export const states: ScreenshotState[] = [
  { name: 'map-default' },
  { name: 'map-converging', timeS: 30 },
  { name: 'map-warning', timeS: WARNING_TIME_S },
  { name: 'map-warning-muted', timeS: WARNING_TIME_S, interact: pressButtons('Mute 10 min') },
  {
    name: 'map-several-warnings',
    timeS: WARNING_TIME_S,
    settings: { alerts: { warningRangeNm: 2.8 } },
  },
  {
    name: 'map-warnings-and-notices',
    timeS: WARNING_TIME_S,
    settings: { alerts: { warningRangeNm: 2.8 } },
    faults: ['lowVolume', 'bluetoothOff'],
    interact: pressButtons('Mute all'),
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
  { name: 'map-edge-pointers', timeS: WARNING_TIME_S, interact: zoomInOnOwnship },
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
