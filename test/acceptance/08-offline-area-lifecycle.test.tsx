import { screen } from '@testing-library/react-native';

import { addDownloadLatency, getDownloadedFiles, PACKAGE_DURATION_MS } from '../builders/offline';
import { createFakeServices } from '../fakes/create-fake-services';
import { renderLocatedApp } from '../support/render-airspace';
import { enterText, pressButton } from '../support/user-actions';

/** The default area has fewer than 30 packages, of which two download at a time. */
const MAX_DOWNLOAD_STEP_COUNT = 15;

function setOnline(app, isOnline) {
  return app.sendInput(() => app.services.connectivity.setInternetReachable(isOnline));
}

async function renderInterruptedDownload() {
  const services = addDownloadLatency(createFakeServices());
  const app = await renderLocatedApp(services, '/settings/offline-areas');
  await pressButton('Add area');
  await enterText('Area name', 'South Bay');
  await pressButton('Download');
  await app.advanceTime(PACKAGE_DURATION_MS);
  await setOnline(app, false);
  return app;
}

async function restoreNetwork(app) {
  await setOnline(app, true);
  for (let step = 0; step < MAX_DOWNLOAD_STEP_COUNT; step += 1) {
    await app.advanceTime(PACKAGE_DURATION_MS);
  }
}

describe('an offline area that loses the network mid-download', () => {
  it('shows the reason and offers Resume', async () => {
    await renderInterruptedDownload();

    expect(screen.getByText('Connection lost')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Resume South Bay' })).toBeOnTheScreen();
  });

  it('resumes to ready when the network returns, without repeating a package', async () => {
    const app = await renderInterruptedDownload();
    const { downloadedPackageIds } = app.services.tileSource;
    expect(downloadedPackageIds).toHaveLength(2);

    await restoreNetwork(app);

    expect(screen.getByLabelText('South Bay is ready')).toBeOnTheScreen();
    expect(downloadedPackageIds).toEqual([...new Set(downloadedPackageIds)]);
  });

  it('frees its storage when it is deleted', async () => {
    const app = await renderInterruptedDownload();
    await restoreNetwork(app);

    await pressButton('Edit');
    await pressButton('Delete South Bay');

    expect(screen.getByText('No offline areas yet')).toBeOnTheScreen();
    expect(getDownloadedFiles(app.services.files)).toEqual({});
  });
});
