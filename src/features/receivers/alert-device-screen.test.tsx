import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../test/fakes/create-fake-services';
import { renderApp } from '../../../test/support/render-app';
import { pressButton, setControlValue } from '../../../test/support/user-actions';

function renderAlertDevice(services = createFakeServices()) {
  return renderApp({ initialUrl: '/settings/alert-device', services });
}

describe('the connection', () => {
  it('gives the reason for local network access during the first read', async () => {
    const services = createFakeServices();
    services.alertDevice.readSettings = () => new Promise(() => undefined);

    await renderAlertDevice(services);

    expect(screen.getByText(/^Reading its settings.*local network access/)).toBeOnTheScreen();
  });

  it('shows connection steps, then the values once the device answers', async () => {
    const services = createFakeServices();
    services.alertDevice.setConnected(false);
    const app = await renderAlertDevice(services);
    expect(screen.getByText('Turn on your uAvionix skyAlert.')).toBeOnTheScreen();

    services.alertDevice.setConnected(true);
    await app.advanceTime(5000);

    expect(screen.getByText('2.0 NM')).toBeOnTheScreen();
    expect(screen.getByText('1,000 ft')).toBeOnTheScreen();
  });

  it('offers no write to another kind of device', async () => {
    const services = createFakeServices();
    services.alertDevice.setFailure('unsupportedDevice');

    await renderAlertDevice(services);

    expect(screen.getByText('Wrong device')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Write to device' })).toBeNull();
  });

  it('shows the last values as read-only after the device disconnects', async () => {
    const app = await renderAlertDevice();

    app.services.alertDevice.setConnected(false);
    await app.advanceTime(5000);

    expect(screen.getByText('70')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Write to device' })).toBeDisabled();
  });
});

describe('writing', () => {
  it('copies the caution thresholds, and keeps the other values', async () => {
    const { services } = await renderAlertDevice();

    await pressButton('Copy from app thresholds');
    await pressButton('Write to device');

    expect(services.alertDevice.getStoredSettings()).toEqual({
      alarmRangeNm: 3,
      alarmAltFt: 1500,
      volume: 70,
      ledBrightness: 60,
    });
  });

  it('fails after 5 s without an answer', async () => {
    const { services, advanceTime } = await renderAlertDevice();
    services.alertDevice.setFailure('timeout');
    await pressButton('Write to device');
    expect(screen.getByRole('button', { name: 'Write to device' })).toBeBusy();

    await advanceTime(5000);

    expect(services.dialogs.toasts).toEqual([
      { message: 'Device did not accept settings', kind: 'error' },
    ]);
  });

  it('keeps the edit for another attempt after a rejection', async () => {
    const { services } = await renderAlertDevice();
    await setControlValue('LED brightness', 25);
    services.alertDevice.setFailure('rejected');
    await pressButton('Write to device');

    services.alertDevice.setFailure(null);
    await pressButton('Write to device');

    expect(services.alertDevice.getStoredSettings().ledBrightness).toBe(25);
  });

  it('clears the error when a later read shows that the write was applied', async () => {
    const { services, advanceTime } = await renderAlertDevice();
    const { alertDevice } = services;
    await setControlValue('Volume', 40);
    await alertDevice.writeSettings({ ...alertDevice.getStoredSettings(), volume: 40 });
    alertDevice.setFailure('unreachable');
    await pressButton('Write to device');
    expect(screen.getByRole('alert')).toHaveTextContent(/The connection dropped/);

    await advanceTime(5000);

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('shows the value that the device stored when it clamps one', async () => {
    const { services } = await renderAlertDevice();
    services.alertDevice.writeSettings = (settings) =>
      Promise.resolve({ ...settings, alarmRangeNm: 5 });

    await setControlValue('Alarm range', 8);
    await pressButton('Write to device');

    expect(screen.getByText('5.0 NM')).toBeOnTheScreen();
    expect(screen.getByText('Alarm range is 5.0 NM on the device, not 8.0 NM.')).toBeOnTheScreen();
  });

  it('asks before it discards a value that was not written', async () => {
    const { services } = await renderAlertDevice();
    await setControlValue('Volume', 40);

    await pressButton('Back');

    expect(services.dialogs.confirmations).toMatchObject([{ title: 'Discard changes?' }]);
  });
});
