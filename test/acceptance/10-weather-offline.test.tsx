import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/render-app';
import { renderWeather } from '../support/render-weather';

describe('weather offline', () => {
  it('shows the cached snapshot with its time when the network is lost', async () => {
    const app = await renderWeather();

    await app.sendInput(() => app.services.connectivity.setInternetReachable(false));

    expect(screen.getByText('Weather needs internet; last updated 9:41 AM')).toBeOnTheScreen();
    expect(screen.getByText('57° F')).toBeOnTheScreen();
  });

  it('shows the cached snapshot with its time and age after a restart', async () => {
    const { services, runtime } = await renderWeather();
    screen.unmount();
    runtime.stop();
    services.connectivity.setInternetReachable(false);
    services.clock.advanceTime(20.5 * 60_000);

    const restartedApp = await renderApp({ initialUrl: '/weather', services });
    await restartedApp.sendOwnship();

    expect(screen.getByText('Weather needs internet; last updated 9:41 AM')).toBeOnTheScreen();
    expect(screen.getByText('This report is 20 min old.')).toBeOnTheScreen();
    expect(screen.getByText('57° F')).toBeOnTheScreen();
  });
});
