import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/support/render-app';
import { addArea, LIST_URL } from '../../../test/support/render-offline';
import { pressButton } from '../../../test/support/user-actions';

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

    await app.sendInput(() => app.services.connectivity.setInternetReachable(false));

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

    await pressButton('Download a topo map');

    expect(app.getPathname()).toBe(LIST_URL);
  });
});
