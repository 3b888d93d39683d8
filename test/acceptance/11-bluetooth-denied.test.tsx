import { screen } from '@testing-library/react-native';

import { offsetFromCenter } from '../../dev/simulator/encoders';
import { renderApp } from '../support/render-app';
import { pressButton } from '../support/user-actions';

describe('Bluetooth denied', () => {
  it('still shows aircraft on the Map', async () => {
    const app = await renderApp({ permissions: { bluetooth: 'denied' } });
    await app.sendOwnship();

    await app.sendTraffic({ callsign: 'N825V', position: offsetFromCenter(2) });

    expect(screen.getByRole('button', { name: /N825V.*on map/ })).toBeOnTheScreen();
  });

  it('links to the system settings from a banner', async () => {
    const app = await renderApp({ permissions: { bluetooth: 'denied' } });
    await app.sendOwnship();

    await pressButton('Settings');

    expect(app.services.permissions.openedSettingsPages).toEqual(['bluetooth']);
  });
});
