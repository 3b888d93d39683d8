import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { addDownloadLatency, buildAreaRequest } from '../../../test/builders/offline';
import { createFakeServices } from '../../../test/fakes/create-fake-services';
import { renderLocatedApp } from '../../../test/support/render-airspace';
import { renderApp } from '../../../test/support/render-app';
import { enterText, pressButton } from '../../../test/support/user-actions';

const LIST_URL = '/settings/offline-areas';

function addArea(app, overrides) {
  return act(() => app.runtime.offlineAreas.addArea(buildAreaRequest(overrides)));
}

function setOnline(app, isOnline) {
  return app.sendInput(() => app.services.connectivity.setInternetReachable(isOnline));
}

function runAccessibilityAction(element, actionName) {
  return act(async () =>
    fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } }),
  );
}

describe('the list', () => {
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

    await runAccessibilityAction(screen.getByText('South Bay'), 'delete');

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

describe('Add area', () => {
  async function renderAddArea(services) {
    const app = await renderLocatedApp(services, LIST_URL);
    await pressButton('Add area');
    return app;
  }

  async function moveMap(app, center, zoom = 10) {
    fireEvent(screen.getByTestId('map-view'), 'cameraIdle', { center, zoom, headingDeg: 0 });
    await app.advanceTime(500);
  }

  const getDownloadButton = () => screen.getByRole('button', { name: 'Download' });

  it('starts with 40 × 40 km around the user', async () => {
    await renderAddArea();

    expect(screen.getByText('40 × 40 km')).toBeOnTheScreen();
  });

  it('narrows the area when a corner is dragged inward', async () => {
    await renderAddArea();
    const drag = { translationX: -100, translationY: 0 };

    act(() => fireGestureHandler(getByGestureTestId('corner-top-right'), [drag, drag, drag]));

    expect(screen.getByText(/^2\d × 40 km$/)).toBeOnTheScreen();
  });

  it('moves the same area back into view after a rotation', async () => {
    const app = await renderAddArea();
    app.services.map.cameraMoves.length = 0;

    act(() => Dimensions.set({ window: { width: 844, height: 390, scale: 2, fontScale: 1 } }));
    await app.advanceTime(500);

    expect(app.services.map.cameraMoves).toHaveLength(1);
    expect(screen.getByText('40 × 40 km')).toBeOnTheScreen();
  });

  it('stops growing at 100 × 100 km when the map zooms out', async () => {
    await moveMap(await renderAddArea(), { lat: 37.5, lon: -122.2 }, 7);

    expect(screen.getByText('100 × 100 km')).toBeOnTheScreen();
  });

  it('asks to zoom in on an overview map', async () => {
    await moveMap(await renderAddArea(), { lat: 37.5, lon: -122.2 }, 3);

    expect(screen.getByText(/^Zoom in/)).toBeOnTheScreen();
    expect(getDownloadButton()).toBeDisabled();
  });

  it('saves the trimmed name and the chosen zooms', async () => {
    const app = await renderAddArea();

    await enterText('Area name', ' Bair Island ');
    await runAccessibilityAction(screen.getByLabelText('Lowest zoom'), 'increment');
    await runAccessibilityAction(screen.getByLabelText('Highest zoom'), 'decrement');
    await pressButton('Download');

    expect(app.runtime.offlineAreas.list.getState().areas).toMatchObject([
      { name: 'Bair Island', minZoom: 9, maxZoom: 12 },
    ]);
  });

  it('names the area after the airport nearest to its center', async () => {
    await moveMap(await renderAddArea(), { lat: 37.45, lon: -122.5 }, 11);

    expect(screen.getByLabelText('Area name')).toHaveDisplayValue('Half Moon Bay');
  });

  it('keeps a typed name when the map moves', async () => {
    const app = await renderAddArea();
    await enterText('Area name', 'Bair Island');

    await moveMap(app, { lat: 37.45, lon: -122.5 }, 11);

    expect(screen.getByLabelText('Area name')).toHaveDisplayValue('Bair Island');
  });

  it('leaves without a question when the name is still the suggested one', async () => {
    const app = await renderAddArea();
    await moveMap(app, { lat: 37.45, lon: -122.5 }, 11);

    await pressButton('Back');

    expect(app.services.dialogs.confirmations).toEqual([]);
  });

  it('outlines an area that is downloaded already', async () => {
    await addArea(await renderAddArea());

    expect(screen.getByTestId('map-polygon').props.coordinates).toContainEqual({
      lat: 37.48,
      lon: -122.2,
    });
  });

  it('queues an area that is selected on the Radar fallback', async () => {
    const services = createFakeServices();
    services.connectivity.setInternetReachable(false);
    services.map.preventLoading();
    const app = await renderAddArea(services);
    await app.advanceTime(6000);
    expect(screen.getByText('Radar until the map loads')).toBeOnTheScreen();

    await pressButton('Download');

    expect(screen.getByText('Waiting for internet')).toBeOnTheScreen();
  });

  it('requires a name', async () => {
    await renderAddArea();

    await enterText('Area name', '  ');
    await pressButton('Download');

    expect(screen.getByText('Enter a name for this area.')).toBeOnTheScreen();
  });

  it('keeps the form when the area cannot be saved', async () => {
    const app = await renderAddArea();
    const { adapter } = await app.runtime.database.read(async (database) => database);
    jest.spyOn(adapter, 'batch').mockRejectedValue(new Error('disk I/O error'));

    await pressButton('Download');

    expect(screen.getByText('Could not save this area. Try again.')).toBeOnTheScreen();
    expect(app.getPathname()).toBe('/add-area');
  });

  it('refuses a region without tiles and airspace', async () => {
    await moveMap(await renderAddArea(), { lat: 48.85, lon: 2.35 });

    expect(screen.getByText(/^No topo map or airspace data here/)).toBeOnTheScreen();
    expect(getDownloadButton()).toBeDisabled();
  });

  it('warns about an area at the edge of the airspace data', async () => {
    await moveMap(await renderAddArea(), { lat: 37.8, lon: -122.3 });

    expect(screen.getByText('Airspace data is incomplete for this area.')).toBeOnTheScreen();
    expect(getDownloadButton()).toBeEnabled();
  });

  it('refuses an area that exceeds the free space', async () => {
    const services = createFakeServices();
    services.files.setCapacityBytes(55_000_000);

    await renderAddArea(services);

    expect(screen.getByText(/^Not enough space/)).toBeOnTheScreen();
    expect(getDownloadButton()).toBeDisabled();
  });
});

describe('the Map', () => {
  const listProps = (testId, name) =>
    screen.queryAllByTestId(testId).map(({ props }) => props[name]);

  it('draws no stored tiles over the standard map while online', async () => {
    await addArea(await renderApp());

    expect(listProps('map-tile-overlay', 'maxZoom')).toEqual([]);
  });

  it('falls back to one overlay for each highest zoom without internet', async () => {
    const app = await renderApp();
    await addArea(app, { maxZoom: 11 });
    await addArea(app, { bbox: [-122.5, 37.7, -122.4, 37.8], maxZoom: 9 });

    await setOnline(app, false);

    expect(listProps('map-view', 'mapType')).toEqual(['none']);
    expect(listProps('map-tile-overlay', 'maxZoom')).toEqual([9, 11]);
  });

  it.each([
    ['dark', ['memory:///map-patterns/darkGrid.png', 'memory:///map-patterns/dimming.png']],
    ['light', ['memory:///map-patterns/lightGrid.png']],
  ])('draws the patterns of the %s theme in the Topo style', async (theme, expectedUris) => {
    await renderApp({ settings: { theme, mapStyle: 'topo' } });

    expect(listProps('map-pattern-overlay', 'imageUri')).toEqual(expectedUris);
  });

  it('leads from an empty Topo style to Offline areas', async () => {
    const app = await renderApp({ settings: { mapStyle: 'topo' } });

    await pressButton('Offline areas');

    expect(app.getPathname()).toBe(LIST_URL);
  });
});
