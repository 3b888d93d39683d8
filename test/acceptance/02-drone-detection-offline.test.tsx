import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/render-app';

describe('drone detection offline', () => {
  it('draws the drone without an internet connection', async () => {
    const app = await renderApp();
    await app.sendOwnship();
    await app.sendInput(() => app.services.connectivity.setInternetReachable(false));

    await app.sendDrone({ uasId: '1596F35A000042917C21' });

    expect(screen.getByText('Offline')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /7C21.*on map/ })).toBeOnTheScreen();
  });
});
