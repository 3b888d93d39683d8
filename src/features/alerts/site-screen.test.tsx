import { screen } from '@testing-library/react-native';

import { renderAlerts } from '../../../test/support/render-alerts';
import { enterText, pressButton, selectOption } from '../../../test/support/user-actions';

async function openSiteScreen() {
  const app = await renderAlerts();
  await app.sendOwnship();
  await selectOption(/Fixed site/);
  return app;
}

describe('Fixed site', () => {
  it('saves a site that was chosen on the map', async () => {
    const app = await openSiteScreen();

    await enterText('Site name', ' Quarry ');
    await pressButton(/Choose on the map/);
    await pressButton('Use this position');
    await enterText('Elevation', '-20');
    await pressButton('Done');
    await pressButton('Save');

    expect(app.getSavedAlerts().fixedSite).toEqual({
      name: 'Quarry',
      position: { lat: 37.49, lon: -122.18 },
      elevationMslFt: -20,
    });
    expect(app.services.dialogs.confirmations).toEqual([]);
  });

  it('takes the name, position and elevation from a nearby airport', async () => {
    const app = await openSiteScreen();
    await screen.findByText('Palo Alto');

    await selectOption(/^Palo Alto/);
    await pressButton('Done');
    await pressButton('Save');

    expect(app.getSavedAlerts().fixedSite).toEqual({
      name: 'Palo Alto',
      position: { lat: 37.461, lon: -122.115 },
      elevationMslFt: 7,
    });
  });

  it('names each missing value', async () => {
    await openSiteScreen();

    await pressButton('Done');

    expect(screen.getByText('Choose an airport or a position on the map.')).toBeOnTheScreen();
    expect(screen.getByText('Give the site a name.')).toBeOnTheScreen();
    expect(screen.getByText('Elevation is required.')).toBeOnTheScreen();
  });

  it('asks before it discards a typed name', async () => {
    const app = await openSiteScreen();
    app.services.dialogs.setConfirmationResult(false);
    await enterText('Site name', 'Quarry');

    await pressButton('Back');

    expect(screen.getByLabelText('Site name')).toHaveDisplayValue('Quarry');
  });

  it('is removed when the user chooses their own position', async () => {
    const fixedSite = { name: 'Quarry', position: { lat: 37, lon: -122 }, elevationMslFt: 7 };
    const app = await renderAlerts({ alerts: { fixedSite } });

    await selectOption('My position');
    await pressButton('Save');

    expect(app.getSavedAlerts().fixedSite).toBeNull();
  });
});
