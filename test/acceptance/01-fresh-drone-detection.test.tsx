import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/render-app';
import { pressButton } from '../support/user-actions';

const NEARBY_DRONE = {
  uasId: '1596F35A000042917C21',
  // 200 m north of the phone.
  position: { lat: 37.4918, lon: -122.18 },
  operatorPosition: { lat: 37.491, lon: -122.181 },
  altGeoFt: 94,
  speedKt: 20,
  trackDeg: 320,
};

describe('fresh drone detection', () => {
  it('draws the drone at its position', async () => {
    const app = await renderApp();
    await app.sendOwnship();

    await app.sendDrone(NEARBY_DRONE);

    expect(screen.getByRole('button', { name: /7C21.*on map/ }).props.coordinate).toEqual({
      lat: 37.4918,
      lon: -122.18,
    });
  });

  it('draws a dashed line between the drone and its operator', async () => {
    const app = await renderApp();
    await app.sendOwnship();

    await app.sendDrone(NEARBY_DRONE);

    const dashedLines = screen
      .getAllByTestId('map-polyline')
      .filter(({ props }) => props.dashPattern);
    expect(dashedLines.map(({ props }) => props.coordinates)).toContainEqual([
      { lat: 37.491, lon: -122.181 },
      { lat: 37.4918, lon: -122.18 },
    ]);
  });

  it('shows speed, altitude and heading in Target Detail', async () => {
    const app = await renderApp();
    await app.sendOwnship();
    await app.sendDrone(NEARBY_DRONE);

    await pressButton(/7C21.*on map/);

    expect(screen.getByText('20 kt')).toBeOnTheScreen();
    // EGM96 gives 198.5 ft, and the app's geoid grid is within 0.5 ft of it.
    expect(screen.getByText(/^19[89] ft MSL$/)).toBeOnTheScreen();
    expect(screen.getByText('320° true')).toBeOnTheScreen();
  });
});
