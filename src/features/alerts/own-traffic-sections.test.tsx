import { act, screen } from '@testing-library/react-native';

import { renderAlerts } from '../../../test/support/render-alerts';
import { enterText, pressButton } from '../../../test/support/user-actions';

function markOwnDrone(runtime, uasId) {
  return act(() =>
    runtime.settings.updateSettings(({ alerts }) => ({
      alerts: { ...alerts, ownDroneIds: [...alerts.ownDroneIds, uasId] },
    })),
  );
}

it('adds a typed serial number once, in upper case and without spaces', async () => {
  const app = await renderAlerts();

  for (const text of [' 1596f35a 0001', '1596F35A0001']) {
    await enterText('Serial number', text);
    await pressButton('Add drone');
  }
  await pressButton('Save');

  expect(app.getSavedAlerts().ownDroneIds).toEqual(['1596F35A0001']);
});

it('exempts a drone that broadcasts the typed ID in lower case', async () => {
  const app = await renderAlerts();
  await enterText('Serial number', 'FIN87astrdge12k8');
  await pressButton('Save');

  await app.sendOwnship();
  await app.sendDrone({ uasId: 'FIN87astrdge12k8' });

  expect(app.runtime.traffic.snapshot.getState().targets).toMatchObject([{ alertLevel: 'none' }]);
});

it('saves a tail number that was typed but not added', async () => {
  const app = await renderAlerts();

  await enterText('Tail number', 'N825V');
  await pressButton('Save');

  expect(app.getSavedAlerts().ownAircraftAddresses).toEqual(['AB4549']);
});

it.each(['N825V', ' n825v ', 'N-825V', 'N 825 V', 'ab4549', '0xAB4549'])(
  'adds %j as the address AB4549',
  async (text) => {
    const app = await renderAlerts();

    await enterText('Tail number', text);
    await pressButton('Add aircraft');
    await pressButton('Save');

    expect(app.getSavedAlerts().ownAircraftAddresses).toEqual(['AB4549']);
  },
);

it.each(['C-GABC', '825V', 'N82OV', '0x'])('rejects %j as an aircraft', async (text) => {
  await renderAlerts();

  await enterText('Tail number', text);
  await pressButton('Add aircraft');

  expect(screen.getByRole('alert')).toHaveTextContent(/Type a US tail number like N825V/);
});

it('lists a US address under its tail number', async () => {
  await renderAlerts({ alerts: { ownAircraftAddresses: ['AB4549'] } });

  expect(screen.getByText('N825V')).toBeOnTheScreen();
});

it('removes an entry', async () => {
  const app = await renderAlerts({ alerts: { ownAircraftAddresses: ['AB4549', 'A00001'] } });

  await pressButton('Remove N825V');
  await pressButton('Save');

  expect(app.getSavedAlerts().ownAircraftAddresses).toEqual(['A00001']);
});

it('keeps both an edit of the list and a drone that was marked meanwhile', async () => {
  const app = await renderAlerts({ alerts: { ownDroneIds: ['OLD'] } });
  await pressButton('Remove OLD');

  await markOwnDrone(app.runtime, 'MARKED');
  await pressButton('Save');

  expect(app.getSavedAlerts().ownDroneIds).toEqual(['MARKED']);
});

it('does not count a drone that was marked meanwhile as an unsaved edit', async () => {
  const app = await renderAlerts();
  await markOwnDrone(app.runtime, 'MARKED');

  await pressButton('Back');

  expect(app.services.dialogs.confirmations).toEqual([]);
  expect(app.getPathname()).toBe('/settings');
});
