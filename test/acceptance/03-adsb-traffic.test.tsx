import { screen } from '@testing-library/react-native';

import { offsetFromCenter } from '../../dev/simulator/encoders';
import { renderApp } from '../support/render-app';
import { pressButton } from '../support/user-actions';

describe('ADS-B traffic', () => {
  const AIRCRAFT = { callsign: 'N825V', position: offsetFromCenter(2), pressureAltFt: 2500 };

  it('labels the aircraft with its callsign and altitude', async () => {
    const app = await renderApp();
    await app.sendOwnship();

    await app.sendTraffic(AIRCRAFT);

    expect(screen.getByTestId('map-view')).toHaveTextContent(/N825V\s*\+2,500/);
  });

  it('shows the receiver as connected', async () => {
    const app = await renderApp();
    await app.sendOwnship();
    await app.sendTraffic(AIRCRAFT);

    await pressButton(/Receiver connected/);

    expect(await screen.findByText('Connected')).toBeOnTheScreen();
  });
});
