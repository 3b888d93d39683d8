import { scrollToText } from '../page-actions';
import type { ScreenshotState } from '../screenshot-state';

export const states: ScreenshotState[] = [
  { name: 'settings', route: '/settings' },
  {
    name: 'settings-permissions',
    route: '/settings',
    settings: { backgroundMonitoringEnabled: false },
    permissions: { notifications: 'denied' },
    interact: scrollToText('Alerts on the lock screen'),
  },
  {
    name: 'settings-damaged',
    route: '/settings',
    async interact({ page }) {
      await page.evaluate(() =>
        window.preview?.services.keyValueStore.setItem(
          'settings',
          '{"version":1,"settings":{"gdl90Port":-1}}',
        ),
      );
      await page.reload();
      await page.getByRole('heading', { name: 'Settings' }).waitFor();
    },
  },
  { name: 'settings-map-style', route: '/settings/map-style' },
  { name: 'settings-about', route: '/settings/about' },
  {
    name: 'settings-about-sources',
    route: '/settings/about',
    interact: scrollToText('Federal Aviation Administration.'),
  },
];
