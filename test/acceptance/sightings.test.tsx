import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { renderApp } from '../support/render-app';
import { enterText, pressButton, selectOption } from '../support/user-actions';

const NOTE = 'Over the school';

async function openTargetDetail() {
  const app = await renderApp({ initialUrl: '/traffic' });
  await app.sendOwnship();
  await app.sendDrone({ operatorPosition: { lat: 37.5, lon: -122.25 } });
  await pressButton(/7C21/);
  return { ...app, getSightings: app.runtime.history.sightings.getAllSightings };
}

async function typeNote() {
  const app = await openTargetDetail();
  await pressButton('Log sighting');
  await enterText('Notes', NOTE);
  return app;
}

async function openSavedSighting() {
  const app = await typeNote();
  await pressButton('Save');
  await pressButton(new RegExp(NOTE));
  return app;
}

describe('from Target Detail', () => {
  it('creates a sighting that refers to the recorded track', async () => {
    const app = await typeNote();

    await pressButton('Save');

    const [sighting] = await app.getSightings();
    expect(sighting).toMatchObject({
      note: NOTE,
      observation: { identity: { uasId: '1596F35A000042917C21' } },
    });
    expect((await app.runtime.history.getTrack(sighting.entryId)).points).toHaveLength(1);
  });

  it('edits a sighting', async () => {
    await openSavedSighting();
    await pressButton('Edit');
    await enterText('Notes', 'Over the fuel farm');

    await pressButton('Save');
    await pressButton('Back');

    expect(screen.getByRole('button', { name: /Over the fuel farm/ })).toBeOnTheScreen();
  });

  it.each([
    [true, 0],
    [false, 1],
  ])('deletes a sighting only when confirmed: %s', async (isConfirmed, expectedCount) => {
    const app = await openSavedSighting();
    app.services.dialogs.setConfirmationResult(isConfirmed);

    await pressButton('Delete sighting');

    expect(await app.getSightings()).toHaveLength(expectedCount);
  });

  it('saves an ID that arrives while the form is open', async () => {
    const app = await renderApp({ initialUrl: '/traffic' });
    await app.sendDrone({ uasId: null });
    await pressButton(/Unidentified drone/);
    await pressButton('Log sighting');
    await app.sendDrone({ uasId: 'LATE' });

    await pressButton('Save');

    expect(await app.runtime.history.sightings.getAllSightings()).toMatchObject([
      { observation: { identity: { uasId: 'LATE' } } },
    ]);
  });

  it('logs a target that is no longer detected', async () => {
    const app = await openTargetDetail();
    await app.advanceTime(61_000);

    await pressButton('Log sighting');
    await pressButton('Save');

    expect(await app.getSightings()).toMatchObject([
      { entryId: expect.any(String), observation: { identity: { selfIdText: 'Roof survey' } } },
    ]);
  });
});

describe('the form', () => {
  it('keeps typed text when the user declines to discard it', async () => {
    const app = await typeNote();
    app.services.dialogs.setConfirmationResult(false);

    await pressButton('Back');

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue(NOTE);
  });

  it('shows a failed save, and saves the same text on the next try', async () => {
    const app = await typeNote();
    const adapter = await app.runtime.database.read(async (database) => database.adapter);
    const batch = jest.spyOn(adapter, 'batch').mockRejectedValue(new Error('disk I/O error'));
    await pressButton('Save');
    expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();

    batch.mockRestore();
    await pressButton('Save');

    expect(screen.getByRole('button', { name: new RegExp(NOTE) })).toBeOnTheScreen();
  });

  it('accepts the time once a future date is corrected', async () => {
    await renderApp({ initialUrl: '/sightings/edit' });
    await enterText('Date', '1/9/2028');
    await pressButton('Save');
    expect(screen.getByText('This time is in the future.')).toBeOnTheScreen();

    await enterText('Date', '1/8/2027');

    expect(screen.queryByText('This time is in the future.')).toBeNull();
  });

  it('starts with the observer of the previous sighting', async () => {
    await typeNote();
    await enterText('Observer', 'Airport operations');
    await pressButton('Save');

    await pressButton('Log sighting');

    expect(screen.getByLabelText('Observer')).toHaveDisplayValue('Airport operations');
  });
});

describe('a saved sighting', () => {
  it('is shared as a report with its note', async () => {
    const { services } = await openSavedSighting();

    await pressButton('Share report');

    expect(services.sharing.sharedPdfs).toMatchObject([{ html: expect.stringContaining(NOTE) }]);
  });

  it('is shared with what was recorded after its screen opened', async () => {
    const app = await openSavedSighting();
    await app.sendDrone({ heightFt: 820 });
    await app.advanceTime(1000);

    await pressButton('Share report');

    expect(app.services.sharing.sharedPdfs[0].html).toContain('<dd>820 ft above takeoff');
  });

  it('reports a failure to share', async () => {
    const { services } = await openSavedSighting();
    jest.spyOn(services.sharing, 'sharePdf').mockRejectedValue(new Error('Printing failed'));

    await pressButton('Share report');

    expect(services.dialogs.toasts.at(-1).message).toBe('Could not share the file. Try again.');
  });

  it('copies the operator position', async () => {
    const { services } = await openSavedSighting();

    await pressButton(/^Copy Operator position/);

    expect(services.clipboard.copiedTexts).toEqual(['37.50000, -122.25000']);
  });

  it('opens directions to the operator', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await openSavedSighting();

    await pressButton('Get directions');

    expect(openUrl).toHaveBeenCalledWith(expect.stringMatching(/=37\.500000,-122\.250000$/));
  });
});

it('logs a sighting from a replay', async () => {
  const app = await renderApp({ initialUrl: '/traffic' });
  await app.sendDrone();
  await app.advanceTime(4000);
  await selectOption('History');
  await pressButton(/7C21/);

  await pressButton('Log sighting');
  await enterText('Notes', NOTE);
  await pressButton('Save');

  expect(screen.getByRole('button', { name: new RegExp(NOTE) })).toBeOnTheScreen();
});

it('logs a drone without Remote ID by position and description', async () => {
  const app = await renderApp({ initialUrl: '/traffic' });
  await app.sendOwnship();
  await selectOption('Sightings');
  await pressButton('Log a visual sighting');
  await enterText('Description', 'White quadcopter');
  await pressButton(/Choose on the map/);
  await pressButton('Use this position');

  await pressButton('Save');
  await pressButton(/White quadcopter/);

  expect(
    screen.getByRole('button', { name: 'Copy Estimated position, 37.49000, -122.18000' }),
  ).toBeOnTheScreen();
});
