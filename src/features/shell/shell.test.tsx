import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { offsetFromCenter } from '../../../dev/simulator/encoders';
import { createFakeServices } from '../../../test/fakes/create-fake-services';
import { renderApp } from '../../../test/support/render-app';
import { pressButton } from '../../../test/support/user-actions';

it('redirects an unknown link to the Map', async () => {
  const app = await renderApp({ initialUrl: '/unknown/path' });

  expect(app.getPathname()).toBe('/');
});

it('hides the tab bar under a sheet on a phone', async () => {
  await renderApp({ initialUrl: '/layers' });

  expect(screen.queryByRole('tab', { name: 'Map' })).toBeNull();
});

it('keeps the tab bar beside a sheet on a tablet', async () => {
  await renderApp({ initialUrl: '/layers', windowSize: { width: 1180, height: 820 } });

  expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
});

it('goes back to the Map after one sheet has replaced another', async () => {
  const app = await renderApp();
  await app.sendOwnship();
  await app.sendDrone();
  await pressButton('Map layers');
  await pressButton(/on map$/);

  await act(async () => router.back());

  expect(app.getPathname()).toBe('/');
});

describe('after a render error', () => {
  let consoleError;
  beforeEach(() => {
    consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  });
  afterEach(() => consoleError.mockRestore());

  async function renderFailingMap() {
    const services = createFakeServices();
    const mapView = jest.spyOn(services.map, 'MapView').mockImplementation(() => {
      throw new Error('MapView failed to render');
    });
    return { ...(await renderApp({ services })), restoreMap: () => mapView.mockRestore() };
  }

  it('still sounds a warning', async () => {
    const app = await renderFailingMap();
    await app.sendOwnship();

    await app.sendTraffic({ position: offsetFromCenter(0.5), pressureAltFt: 300 });

    expect(screen.getByText('This screen stopped working')).toBeVisible();
    expect(app.services.audio.isWarningToneActive()).toBe(true);
  });

  it('still lets the user mute a warning', async () => {
    const app = await renderFailingMap();
    await app.sendOwnship();
    await app.sendTraffic({ position: offsetFromCenter(0.5), pressureAltFt: 300 });

    await pressButton('Mute 10 min');

    expect(app.services.audio.isWarningToneActive()).toBe(false);
  });

  it('shows the Map again after Try again', async () => {
    const app = await renderFailingMap();
    app.restoreMap();

    await pressButton('Try again');

    expect(screen.getByTestId('map-view')).toBeVisible();
  });
});
