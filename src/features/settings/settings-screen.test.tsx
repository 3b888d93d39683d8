import { screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { createFakeServices } from '../../../test/fakes/create-fake-services';
import { renderApp } from '../../../test/support/render-app';
import { pressButton, selectOption, setControlValue } from '../../../test/support/user-actions';
import { DEFAULT_ALERT_SETTINGS } from '../../core/alerts/alert-settings';

function renderSettings(options = {}) {
  return renderApp({ initialUrl: '/settings', ...options });
}

describe('Settings', () => {
  it('shows the thresholds in new units without changing them', async () => {
    const { runtime } = await renderSettings();

    await selectOption('km/h');

    expect(screen.getByText('Caution 5.56 km · warning 1.85 km')).toBeOnTheScreen();
    expect(runtime.settings.state.getState().alerts).toEqual(DEFAULT_ALERT_SETTINGS);
  });

  it.each([
    [{ aircraftEnabled: false }, /drones only$/],
    [{ dronesEnabled: false }, /aircraft only$/],
    [{ aircraftEnabled: false, dronesEnabled: false }, 'Off for all traffic'],
    [
      { fixedSite: { name: 'Home', position: { lat: 37, lon: -122 }, elevationMslFt: 7 } },
      /fixed site$/,
    ],
  ])('summarizes the alert settings %j as %s', async (alerts, expectedText) => {
    await renderSettings({ settings: { alerts } });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('changes the map style', async () => {
    const { runtime } = await renderSettings();

    await pressButton(/Map style/);
    await selectOption(/^Satellite/);

    expect(runtime.settings.state.getState().mapStyle).toBe('satellite');
  });

  it('lets the screen sleep', async () => {
    const { services } = await renderSettings();
    expect(services.lifecycle.isScreenKeptAwake()).toBe(true);

    await setControlValue('Keep screen awake', false);

    expect(services.lifecycle.isScreenKeptAwake()).toBe(false);
  });

  it('says that alerts stop once background monitoring is off', async () => {
    const { services } = await renderSettings();

    await setControlValue('Background monitoring', false);

    expect(services.lifecycle.isBackgroundOperationEnabled()).toBe(false);
    expect(screen.getByText(/^Alerts stop when you leave the app/)).toBeOnTheScreen();
  });

  it('says only on iOS that drones are not tracked in the background', async () => {
    await renderSettings();

    const notes = screen.queryAllByText(/drones are not tracked in the background/);

    expect(notes).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
  });

  it('opens the system settings for a denied permission', async () => {
    const { services } = await renderSettings({ permissions: { notifications: 'denied' } });

    await pressButton('Allow Notifications');

    expect(services.permissions.openedSettingsPages).toEqual(['app']);
  });

  it('keeps its choices across a restart', async () => {
    const { runtime, services } = await renderSettings();
    await selectOption('Meters');
    await selectOption('Light');

    screen.unmount();
    runtime.stop();
    await renderSettings({ services, settings: null });

    expect(screen.getByRole('radio', { name: 'Meters' })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'Light' })).toBeChecked();
  });

  it('reports a corrupt stored value, and keeps the others', async () => {
    const services = createFakeServices();
    const settings = {
      hasCompletedOnboarding: true,
      alerts: { cautionRangeNm: 4, warningRangeNm: 'x' },
    };
    services.keyValueStore.items.set('settings', JSON.stringify({ version: 1, settings }));

    await renderSettings({ services, settings: null });

    expect(screen.getByText(/^Damaged settings reset/)).toBeOnTheScreen();
    expect(screen.getByText('Caution 4.0 NM · warning 1.0 NM')).toBeOnTheScreen();
  });
});

describe('About', () => {
  it('shows the advisory notice, privacy and attribution', async () => {
    await renderSettings();

    await pressButton(/^About/);

    expect(screen.getByText('Advisory only')).toBeOnTheScreen();
    expect(screen.getByText('No account, no tracking')).toBeOnTheScreen();
    expect(screen.getByText(/^U\.S\. Geological Survey/)).toBeOnTheScreen();
  });

  it('links to a data source', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await renderApp({ initialUrl: '/settings/about' });

    await pressButton(/^Forecast/);

    expect(openUrl).toHaveBeenCalledWith('https://open-meteo.com/');
  });
});
