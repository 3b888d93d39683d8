import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createFakeServices } from '../../../../test/fakes/create-fake-services';
import { renderLocatedApp } from '../../../../test/support/render-airspace';
import { addArea, LIST_URL } from '../../../../test/support/render-offline';
import { enterText, fireAndSettle, pressButton } from '../../../../test/support/user-actions';

function adjustSlider(label, actionName) {
  return fireAndSettle(screen.getByLabelText(label), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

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

  function resizeWindow(size) {
    act(() => Dimensions.set({ window: { ...size, scale: 2, fontScale: 1 } }));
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

    resizeWindow({ width: 844, height: 390 });

    expect(app.services.map.cameraMoves).toHaveLength(1);
    expect(screen.getByText('40 × 40 km')).toBeOnTheScreen();
  });

  it('keeps the area through a second layout change before the map has moved', async () => {
    const services = createFakeServices();
    const { MapView } = services.map;
    services.map.MapView = function StationaryMapView(props) {
      return <MapView {...props} ref={null} />;
    };
    await renderAddArea(services);

    resizeWindow({ width: 568, height: 320 });
    resizeWindow({ width: 320, height: 568 });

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
    await adjustSlider('Lowest zoom', 'increment');
    await adjustSlider('Highest zoom', 'decrement');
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
