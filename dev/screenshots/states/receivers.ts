import type { PreviewPage } from '../../automation/preview-page';
import { clickButton } from '../page-actions';
import { METRIC_UNITS, type ScreenshotState } from '../screenshot-state';

const RECEIVERS_ROUTE = '/settings/receivers';
const DEVICE_ROUTE = '/settings/alert-device';

async function writeAppThresholds({ page, advanceTime }: PreviewPage): Promise<void> {
  await clickButton(page, 'Copy from app thresholds');
  await clickButton(page, 'Write to device');
  await advanceTime(5000);
}

export const states: ScreenshotState[] = [
  { name: 'receivers', route: RECEIVERS_ROUTE, timeS: 200 },
  { name: 'receivers-under-warning', route: RECEIVERS_ROUTE, timeS: 62 },
  { name: 'receivers-target-limit', route: RECEIVERS_ROUTE, scenario: 'targetLimit', timeS: 3 },
  {
    name: 'receivers-waiting',
    route: RECEIVERS_ROUTE,
    scenario: 'noTraffic',
    faults: ['noReceiver'],
  },
  {
    name: 'receivers-lost',
    route: RECEIVERS_ROUTE,
    faults: ['bluetoothOff', 'motionDenied'],
    async interact({ setFaultActive, advanceTime }) {
      await setFaultActive('heartbeatTimeout', true);
      await advanceTime(9000);
    },
  },
  {
    name: 'receivers-port-in-use',
    route: RECEIVERS_ROUTE,
    faults: ['portInUse', 'bluetoothDenied', 'locationDenied'],
  },
  {
    name: 'receivers-port-error',
    route: RECEIVERS_ROUTE,
    settings: { remoteIdScanEnabled: false },
    async interact({ page }) {
      await clickButton(page, 'Change port 4000');
      await page.getByRole('textbox', { name: 'Port' }).fill('80');
      await clickButton(page, 'Save');
    },
  },
  {
    name: 'alert-device',
    route: DEVICE_ROUTE,
    interact: ({ page }) => clickButton(page, 'Copy from app thresholds'),
  },
  { name: 'alert-device-reading', route: DEVICE_ROUTE, faults: ['alertDeviceSlowRead'] },
  { name: 'alert-device-disconnected', route: DEVICE_ROUTE, faults: ['alertDeviceDisconnected'] },
  { name: 'alert-device-unsupported', route: DEVICE_ROUTE, faults: ['alertDeviceUnsupported'] },
  {
    name: 'alert-device-lost-metric',
    route: DEVICE_ROUTE,
    scenario: 'noTraffic',
    settings: { units: METRIC_UNITS },
    async interact({ setFaultActive, advanceTime }) {
      await setFaultActive('alertDeviceDisconnected', true);
      await advanceTime(10_000);
    },
  },
  {
    name: 'alert-device-clamped',
    route: DEVICE_ROUTE,
    scenario: 'noTraffic',
    faults: ['alertDeviceClamping'],
    interact: writeAppThresholds,
  },
  {
    name: 'alert-device-timeout',
    route: DEVICE_ROUTE,
    scenario: 'noTraffic',
    faults: ['alertDeviceTimeout'],
    interact: writeAppThresholds,
  },
];
