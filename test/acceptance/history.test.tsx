import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { storeSampleHistory } from '../../dev/fakes/history/sample-history';
import { offsetFromCenter } from '../../dev/simulator/encoders';
import { renderApp } from '../support/render-app';
import { enterText, pressButton, selectOption } from '../support/user-actions';

async function renderWithHistory(initialUrl = '/traffic') {
  const app = await renderApp({ initialUrl });
  await act(() => storeSampleHistory(app.runtime));
  return app;
}

async function openReplay(rowName = /DJI · 9 min/) {
  const app = await renderWithHistory();
  await selectOption('History');
  await pressButton(rowName);
  return app;
}

const getScrubber = () => screen.getByRole('adjustable', { name: 'Replay time' });
const getReplayedPosition = () => screen.getByLabelText(/recorded position/).props.coordinate;

describe('a recorded flight', () => {
  async function restartAfterFlight() {
    const firstApp = await renderApp({ initialUrl: '/settings' });
    for (const lat of [37.5, 37.501, 37.502]) {
      await firstApp.sendOwnship();
      await firstApp.sendDrone({
        uasId: '1588E040445AA000001',
        position: { lat, lon: -122.25 },
        altGeoFt: null,
      });
    }
    await firstApp.advanceTime(1000);
    firstApp.runtime.stop();
    screen.unmount();

    const app = await renderApp({ initialUrl: '/traffic', services: firstApp.services });
    await selectOption('History');
    await pressButton(/Parrot/);
    return app;
  }

  it('replays after a restart', async () => {
    const app = await restartAfterFlight();

    await pressButton('Play from the start');
    await app.advanceTime(2000);

    expect(getReplayedPosition()).toEqual({ lat: 37.502, lon: -122.25 });
  });

  it('exports after a restart', async () => {
    const { services } = await restartAfterFlight();

    for (const name of ['Export CSV', 'Export KML', 'Share report']) await pressButton(name);

    expect(services.sharing).toMatchObject({
      sharedFiles: [
        {
          name: expect.stringMatching(/\.csv$/),
          content: expect.stringContaining('37.502,-122.25'),
        },
        {
          name: expect.stringMatching(/\.kml$/),
          content: expect.stringContaining('-122.2500000,37.5020000'),
        },
      ],
      sharedPdfs: [{ html: expect.stringContaining('<dd>Parrot</dd>') }],
    });
  });
});

it('exports a flight in progress up to the time of the export', async () => {
  const app = await renderApp({ initialUrl: '/traffic' });
  await app.sendDrone();
  await app.advanceTime(4000);
  await selectOption('History');
  await pressButton(/7C21/);
  await app.sendDrone({ position: { lat: 37.502, lon: -122.25 } });

  await pressButton('Export CSV');

  expect(app.services.sharing.sharedFiles[0].content).toContain('37.502,-122.25');
});

describe('the History list', () => {
  it('shows a drone that is recorded while it is open', async () => {
    const app = await renderApp({ initialUrl: '/traffic' });
    await selectOption('History');
    expect(screen.getByText('No flights yet')).toBeOnTheScreen();

    await app.sendDrone();
    await app.advanceTime(4000);

    expect(screen.getByRole('button', { name: /7C21/ })).toBeOnTheScreen();
  });

  it('turns history on with one press', async () => {
    const app = await renderApp({ initialUrl: '/traffic' });
    await act(() => app.runtime.settings.updateSettings({ historyRetentionDays: 0 }));
    await selectOption('History');

    await pressButton('Turn on history');

    expect(app.runtime.settings.state.getState().historyRetentionDays).toBe(30);
  });

  it('shows only the entries that match the search', async () => {
    await renderWithHistory();
    await selectOption('History');

    await enterText('Search history', 'helicopter');

    expect(screen.getByRole('button', { name: /closest/ })).toHaveAccessibleName(/N911MH/);
  });

  it('shows the greatest height in a wide window', async () => {
    const windowSize = { width: 844, height: 390 };
    const app = await renderApp({ initialUrl: '/traffic', windowSize });
    await act(() => storeSampleHistory(app.runtime));

    await selectOption('History');

    expect(screen.getByRole('button', { name: /N911MH/ })).toHaveTextContent(/475 ft/);
  });

  it('reads again after a failure', async () => {
    const app = await renderWithHistory();
    jest
      .spyOn(app.runtime.history, 'getEntryPage')
      .mockRejectedValueOnce(new Error('disk I/O error'));
    await selectOption('History');

    await pressButton('Try again');

    expect(screen.getByRole('button', { name: /N911MH/ })).toBeOnTheScreen();
  });

  it('drops a flight that the user deletes', async () => {
    await openReplay(/N911MH/);

    await pressButton('Delete flight');

    expect(screen.getByLabelText('Search history')).toBeOnTheScreen();
    expect(screen.queryByText('N911MH')).toBeNull();
  });
});

describe('while database writes fail', () => {
  async function renderAfterFailedWrite() {
    const app = await renderApp({ initialUrl: '/traffic' });
    const adapter = await app.runtime.database.read(async (database) => database.adapter);
    jest.spyOn(adapter, 'batch').mockRejectedValue(new Error('disk I/O error'));
    await selectOption('History');
    await app.sendDrone();
    await app.advanceTime(4000);
    return app;
  }

  it('History says that nothing is saved', async () => {
    await renderAfterFailedWrite();

    expect(screen.getByText('History is not being saved')).toBeOnTheScreen();
  });

  it('an aircraft still causes a warning', async () => {
    const app = await renderAfterFailedWrite();
    await app.advanceTime(61_000);
    await app.sendOwnship();

    await app.sendTraffic({ position: offsetFromCenter(0.8, 45), pressureAltFt: 300 });

    expect(app.services.audio.isWarningToneActive()).toBe(true);
  });
});

describe('replay', () => {
  it('says on how many other days the drone was seen', async () => {
    await openReplay();

    expect(screen.getByText(/^DJI · .* · seen on 3 other days$/)).toBeOnTheScreen();
  });

  it('plays at the selected speed', async () => {
    const app = await openReplay();
    await pressButton('Speed, 4×');

    await pressButton('Play from the start');
    await app.advanceTime(1000);

    expect(getScrubber()).toHaveAccessibilityValue({ now: 16 });
  });

  it('seeks to where the profile is dragged', async () => {
    await openReplay();
    await act(async () =>
      fireEvent(getScrubber(), 'layout', { nativeEvent: { layout: { width: 400 } } }),
    );

    act(() =>
      fireGestureHandler(getByGestureTestId('scrubber-pan'), [{ x: 300 }, { x: 200 }, { x: 100 }]),
    );

    expect(getScrubber()).toHaveAccessibilityValue({ now: 138, max: 552 });
  });

  it('lets a live warning sound and show', async () => {
    const app = await openReplay();
    await pressButton('Play');

    await app.sendOwnship();
    await app.sendTraffic({ position: offsetFromCenter(0.5), pressureAltFt: 200 });

    expect(app.services.audio.isWarningToneActive()).toBe(true);
    expect(screen.getByRole('button', { name: /^Mute/ })).toBeOnTheScreen();
  });
});

describe('History settings', () => {
  const getEntryCount = async ({ runtime }) => (await runtime.history.getUsage()).entryCount;

  it('clear all flights but those with a sighting', async () => {
    const app = await renderWithHistory('/settings/history');

    await pressButton('Clear history');

    expect(await getEntryCount(app)).toBe(2);
  });

  it('delete older flights when the retention is shortened', async () => {
    const app = await renderWithHistory('/settings/history');

    await selectOption('7 days');

    expect(await getEntryCount(app)).toBe(7);
  });

  it('change nothing when the user cancels', async () => {
    const app = await renderWithHistory('/settings/history');
    app.services.dialogs.setConfirmationResult(false);

    await selectOption(/^Off/);

    expect(screen.getByRole('radio', { name: '30 days' })).toBeChecked();
    expect(await getEntryCount(app)).toBe(8);
  });
});
