import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/render-app';
import { pressButton, setControlValue } from '../support/user-actions';

describe('writing volume 40 to the alert device', () => {
  it('reads 40 back from the device', async () => {
    const { services, advanceTime } = await renderApp({ initialUrl: '/settings/alert-device' });

    await setControlValue('Volume', 40);
    await pressButton('Write to device');
    await advanceTime(5000);

    expect(await services.alertDevice.readSettings()).toMatchObject({ volume: 40 });
    expect(screen.getByText('40')).toBeOnTheScreen();
    expect(screen.queryByText(/^on device/)).toBeNull();
    expect(services.dialogs.toasts).toEqual([
      { message: 'Settings written to device', kind: 'success' },
    ]);
  });

  it('shows an error toast and keeps the old value when the device disconnects', async () => {
    const { services } = await renderApp({ initialUrl: '/settings/alert-device' });
    await setControlValue('Volume', 40);

    services.alertDevice.setFailure('unreachable');
    await pressButton('Write to device');

    expect(services.dialogs.toasts).toEqual([
      { message: 'Device did not accept settings', kind: 'error' },
    ]);
    expect(services.alertDevice.getStoredSettings().volume).toBe(70);
    expect(screen.getByText('on device 70')).toBeOnTheScreen();
  });
});
