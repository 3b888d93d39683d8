import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/support/render-app';
import { pressButton } from '../../../test/support/user-actions';

function renderFreshInstall(initialUrl = '/') {
  return renderApp({
    initialUrl,
    settings: null,
    permissions: {
      location: 'undetermined',
      bluetooth: 'undetermined',
      motion: 'undetermined',
      notifications: 'undetermined',
    },
  });
}

describe('Onboarding', () => {
  it('states what the app cannot do', async () => {
    await renderFreshInstall();

    expect(screen.getByText(/^Advisory only/)).toBeOnTheScreen();
    expect(screen.getByText(/You need one to see aircraft/)).toBeOnTheScreen();
    expect(screen.getByText(/Wi-Fi Remote ID, such as DJI’s, won’t appear/)).toBeOnTheScreen();
  });

  it('opens in place of a linked screen', async () => {
    const app = await renderFreshInstall('/settings/alerts');

    expect(app.getPathname()).toBe('/onboarding');
  });

  it('causes no system prompt before Continue', async () => {
    const { services } = await renderFreshInstall();

    expect(services.permissions.requestedNames).toEqual([]);
    expect(services.remoteIdScanner.isScanStarted()).toBe(false);
  });

  it('requests only location and Bluetooth, then opens the Map', async () => {
    const app = await renderFreshInstall();

    await pressButton('Continue');

    expect(app.services.permissions.requestedNames).toEqual(['location', 'bluetooth']);
    expect(app.getPathname()).toBe('/');
  });

  it('continues to the Map with a banner when location is denied', async () => {
    const { services } = await renderFreshInstall();
    services.permissions.setPromptResult('location', 'denied');

    await pressButton('Continue');

    expect(screen.getByText('Alerts need your location')).toBeOnTheScreen();
    expect(services.remoteIdScanner.isScanStarted()).toBe(true);
  });

  it('continues to the Map with a link to the system settings when Bluetooth is denied', async () => {
    const { services } = await renderFreshInstall();
    services.permissions.setPromptResult('bluetooth', 'denied');

    await pressButton('Continue');
    await pressButton('Bluetooth settings');

    expect(screen.getByTestId('map-view')).toBeOnTheScreen();
    expect(services.permissions.openedSettingsPages).toEqual(['bluetooth']);
  });

  it('continues to the Map when its completion cannot be stored', async () => {
    const app = await renderFreshInstall();
    app.services.keyValueStore.setWriteError(new Error('ENOSPC'));

    await pressButton('Continue');

    expect(app.getPathname()).toBe('/');
  });
});
