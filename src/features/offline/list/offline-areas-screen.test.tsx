import { act, fireEvent, screen } from '@testing-library/react-native';

import { addDownloadLatency } from '../../../../test/builders/offline';
import { createFakeServices } from '../../../../test/fakes/create-fake-services';
import { renderApp } from '../../../../test/support/render-app';
import { addArea, LIST_URL } from '../../../../test/support/render-offline';
import { fireAndSettle, pressButton } from '../../../../test/support/user-actions';

describe('Offline areas', () => {
  async function renderList() {
    const app = await renderApp({ initialUrl: LIST_URL });
    await addArea(app);
    return app;
  }

  it('shows the size, date and cycle of an area', async () => {
    await renderList();

    expect(screen.getByText(/^\d\.\d MB · Jan \d+ · Sample$/)).toBeOnTheScreen();
    expect(screen.getByText(/^Cycle 2613 · until Jan 2[01]$/)).toBeOnTheScreen();
  });

  it('updates an area whose cycle has ended', async () => {
    const app = await renderList();
    await app.sendInput(() => app.services.clock.setEpochMs(Date.parse('2027-01-25T12:00:00Z')));
    expect(screen.getByText('Cycle 2613 has ended')).toBeOnTheScreen();

    await pressButton('Update South Bay');

    expect(screen.getByText(/^Cycle 2701 · until/)).toBeOnTheScreen();
  });

  it('deletes an area with the button behind its card', async () => {
    await renderList();

    await act(async () => fireEvent.press(screen.getByText('Delete', { hidden: true })));

    expect(screen.queryByText('South Bay')).toBeNull();
  });

  it("deletes an area with a screen reader's action", async () => {
    await renderList();

    await fireAndSettle(screen.getByText('South Bay'), 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    });

    expect(screen.queryByText('South Bay')).toBeNull();
  });

  it('keeps an area whose deletion is not confirmed', async () => {
    const app = await renderList();
    app.services.dialogs.setConfirmationResult(false);

    await pressButton('Edit');
    await pressButton('Delete South Bay');

    expect(screen.getByText('South Bay')).toBeOnTheScreen();
  });

  it('cancels a running download', async () => {
    const services = addDownloadLatency(createFakeServices());
    await addArea(await renderApp({ initialUrl: LIST_URL, services }));

    await pressButton('Cancel the download of South Bay');

    expect(screen.getByText('No offline areas yet')).toBeOnTheScreen();
  });

  it('reads the free space again when a download finds the storage full', async () => {
    const app = await renderList();
    app.services.files.setCapacityBytes(0);

    await addArea(app, { name: 'Detailed', maxZoom: 13 });

    expect(screen.getByText('0 MB free')).toBeOnTheScreen();
  });

  it('names full storage as the reason of a failure, and resumes once there is space', async () => {
    const app = await renderApp({ initialUrl: LIST_URL });
    app.services.files.setCapacityBytes(1_000_000);
    await addArea(app);
    expect(screen.getByText('Storage is full')).toBeOnTheScreen();
    app.services.files.setCapacityBytes(1_000_000_000);

    await pressButton('Resume South Bay');

    expect(screen.getByLabelText('South Bay is ready')).toBeOnTheScreen();
  });
});
