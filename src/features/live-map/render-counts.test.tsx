import { act, fireEvent, screen } from '@testing-library/react-native';

import { offsetFromCenter } from '../../../dev/simulator/encoders';
import { createFakeServices } from '../../../test/fakes/create-fake-services';
import { renderApp } from '../../../test/support/render-app';

const MOVING_AIRCRAFT = {
  address: 'A00001',
  callsign: 'MOVING',
  position: offsetFromCenter(5, 10),
};
const MOVED_AIRCRAFT = { ...MOVING_AIRCRAFT, position: offsetFromCenter(4.9, 10) };
const UNCHANGED_AIRCRAFT = {
  address: 'A00002',
  callsign: 'STILL',
  position: offsetFromCenter(5, 180),
};

/** Shows two aircraft, on map components that record each render from then on. */
async function renderTraffic(initialUrl = '/') {
  const services = createFakeServices();
  const spies = ['MapView', 'Marker', 'Polyline', 'Polygon'].map((name) =>
    jest.spyOn(services.map, name),
  );
  const app = await renderApp({ services, initialUrl });
  await app.sendOwnship();
  await app.sendTraffic(MOVING_AIRCRAFT, UNCHANGED_AIRCRAFT);
  await app.advanceTime(1000);
  const clearRenderCounts = () => spies.forEach((spy) => spy.mockClear());
  clearRenderCounts();
  return { ...app, map: services.map, clearRenderCounts };
}

function selectTab(name) {
  return act(async () => fireEvent.press(screen.getByRole('tab', { name })));
}

function getRow(callsign) {
  return screen.getByRole('button', { name: new RegExp(`^${callsign}`) });
}

/** Returns a function that tells whether the row has rendered, which gives it new props. */
function watchRenders(row) {
  const initialProps = row.props;
  return () => row.props !== initialProps;
}

it('renders only the symbol and the label of an updated target', async () => {
  const app = await renderTraffic();

  await app.sendTraffic(MOVED_AIRCRAFT);

  const renderedLatitudes = app.map.Marker.mock.calls.map(([props]) => props.coordinate.lat);
  const expectedLatitude = expect.closeTo(MOVED_AIRCRAFT.position.lat, 3);
  expect(renderedLatitudes).toEqual([expectedLatitude, expectedLatitude]);
});

it('renders neither the map view nor the shapes of other layers for a traffic update', async () => {
  const app = await renderTraffic();

  await app.sendTraffic(MOVED_AIRCRAFT);

  const renderedOutlines = app.map.Polyline.mock.calls.filter(
    ([props]) => props.coordinates.length > 2,
  );
  expect(renderedOutlines).toEqual([]);
  expect(app.map.Polygon).not.toHaveBeenCalled();
  expect(app.map.MapView).not.toHaveBeenCalled();
});

it('renders only the row of an updated target', async () => {
  const app = await renderTraffic('/traffic');
  const hasMovingRowRendered = watchRenders(getRow('MOVING'));
  const hasUnchangedRowRendered = watchRenders(getRow('STILL'));

  await app.sendTraffic(MOVED_AIRCRAFT);

  expect(hasMovingRowRendered()).toBe(true);
  expect(hasUnchangedRowRendered()).toBe(false);
});

it('does not render the Map while another tab is shown', async () => {
  const app = await renderTraffic();
  await selectTab('Traffic');
  app.clearRenderCounts();

  await app.sendTraffic(MOVED_AIRCRAFT);

  expect(app.map.Marker).not.toHaveBeenCalled();
});

it('does not render the list while another tab is shown', async () => {
  const app = await renderTraffic('/traffic');
  const row = getRow('MOVING');
  await selectTab('Map');
  const hasRowRendered = watchRenders(row);

  await app.sendTraffic(MOVED_AIRCRAFT);

  expect(hasRowRendered()).toBe(false);
});

it('does not render the Map while the app is in the background', async () => {
  const app = await renderTraffic();
  await app.sendInput(() => app.services.lifecycle.setForeground(false));
  app.clearRenderCounts();

  await app.sendTraffic(MOVED_AIRCRAFT);

  expect(app.map.Marker).not.toHaveBeenCalled();
});

it('shows the current traffic as soon as the Map is shown again', async () => {
  const app = await renderTraffic();
  await selectTab('Traffic');
  await app.sendTraffic(MOVED_AIRCRAFT);

  await selectTab('Map');

  expect(screen.getByLabelText(/^MOVING, 4.9 NM.*on map$/)).toBeVisible();
});
