import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Path } from 'react-native-svg';

import { offsetFromCenter } from '../../dev/simulator/encoders';
import { projectCoordinate } from '../../src/core/geo/projection';
import { ShapePaths } from '../../src/map/radar/shape-canvas';
import { createFakeServices } from '../fakes/create-fake-services';
import { renderApp } from '../support/render-app';

const CAMERA = { center: offsetFromCenter(0, 0), zoom: 11, headingDeg: 0 };
const VIEWPORT = { camera: CAMERA, width: 390, height: 844 };
const AIRCRAFT = { address: 'A00001', callsign: 'FIRST', position: offsetFromCenter(4, 10) };
const NEARBY_AIRCRAFT = {
  address: 'A00002',
  callsign: 'SECOND',
  position: offsetFromCenter(4, 14),
};
const FALLBACK_NOTICE = 'Radar until the map loads';
const LOAD_TIMEOUT_MS = 6000;

const isRadarShown = () => screen.queryByTestId('radar-view') !== null;
const getAircraftMarker = () => screen.getByRole('button', { name: /FIRST.*on map/ });

function listCardinalLetters() {
  return screen
    .getAllByText(/^[NESW]$/, { includeHiddenElements: true })
    .map(({ props }) => props.children);
}

function setMapStyle(app, mapStyle) {
  return act(() => app.runtime.settings.updateSettings({ mapStyle }));
}

function setInternetReachable(app, isReachable) {
  return act(async () => app.services.connectivity.setInternetReachable(isReachable));
}

function fireGesture(testId, events) {
  return act(async () => fireGestureHandler(getByGestureTestId(testId), events));
}

function tapAt(testId, point) {
  return fireGesture(testId, [{ state: State.ACTIVE, ...point }]);
}

function panBy(translationX) {
  return fireGesture('radar-pan', [
    { state: State.BEGAN, translationX: 0 },
    { state: State.ACTIVE, translationX: 0 },
    { state: State.ACTIVE, translationX },
    { state: State.END, translationX, velocityX: 0 },
  ]);
}

/** A path has a new props object after each of its renders. */
function listPathProps() {
  return screen
    .UNSAFE_getAllByType(ShapePaths.type)
    .flatMap((canvas) => canvas.findAllByType(Path).map((path) => path.props));
}

/** Shows two aircraft, pans the native map to `CAMERA`, then selects the Radar. */
async function renderRadar() {
  const app = await renderApp();
  await app.sendOwnship();
  await app.sendTraffic(AIRCRAFT, NEARBY_AIRCRAFT);
  fireEvent(screen.getByTestId('map-view'), 'pan');
  fireEvent(screen.getByTestId('map-view'), 'cameraIdle', CAMERA);
  await setMapStyle(app, 'radar');
  await app.advanceTime(1000);
  return app;
}

function renderUnloadedMap({ isInternetReachable = false, ...options } = {}) {
  const services = createFakeServices();
  services.map.preventLoading();
  services.connectivity.setInternetReachable(isInternetReachable);
  return renderApp({ services, ...options });
}

describe('Radar style', () => {
  it('shows traffic without a native map', async () => {
    await renderRadar();

    expect(getAircraftMarker()).toBeOnTheScreen();
    expect(screen.queryByTestId('map-view', { includeHiddenElements: true })).toBeNull();
  });

  it('labels the cardinal directions', async () => {
    const app = await renderApp({ settings: { mapStyle: 'radar' } });

    await app.sendOwnship();

    expect(listCardinalLetters()).toEqual(['N', 'E', 'S', 'W']);
  });

  it('hides the cardinal letter under a target', async () => {
    await renderRadar();

    expect(listCardinalLetters()).toEqual(['E', 'S', 'W']);
  });

  it.each([AIRCRAFT, NEARBY_AIRCRAFT])(
    'opens $callsign when a tap on two overlapping targets is nearer to it',
    async ({ position, address }) => {
      const app = await renderRadar();

      await tapAt('radar-tap', projectCoordinate(VIEWPORT, position));

      expect(app.getPathname()).toContain(address);
    },
  );

  it('opens a target from a screen reader', async () => {
    const app = await renderRadar();

    await act(async () => fireEvent(getAircraftMarker(), 'accessibilityTap'));

    expect(app.getPathname()).toContain('A00001');
  });

  it('opens the airspace sheet for a tap on no marker', async () => {
    const app = await renderRadar();

    await tapAt('radar-tap', { x: 195, y: 422 });

    expect(app.getPathname()).toBe('/airspace');
  });

  it('passes the camera after a pan to the next style', async () => {
    const app = await renderRadar();
    await panBy(40);

    await setMapStyle(app, 'standard');

    const camera = screen.getByTestId('map-view').props.initialCamera;
    expect(projectCoordinate({ ...VIEWPORT, camera }, CAMERA.center).x).toBeCloseTo(235);
  });

  it.each([
    ['a double tap', () => tapAt('radar-double-tap', { x: 195, y: 422 })],
    ['a pinch', () => fireGesture('radar-pinch', [{ scale: 1 }, { scale: 1 }, { scale: 2 }])],
  ])('zooms in by one level for %s', async (_description, performGesture) => {
    const app = await renderRadar();

    await performGesture();
    await act(async () => jest.advanceTimersByTime(300));

    await setMapStyle(app, 'standard');
    expect(screen.getByTestId('map-view').props.initialCamera.zoom).toBe(12);
  });

  it('renders no path again for a pan', async () => {
    await renderRadar();
    const initialProps = listPathProps();

    await panBy(40);

    expect(initialProps.length).toBeGreaterThan(10);
    expect(listPathProps().filter((props) => !initialProps.includes(props))).toHaveLength(0);
  });

  it('renders only the vector and the trail of an updated target', async () => {
    const app = await renderRadar();
    await app.advanceTime(2000);
    const initialProps = listPathProps();

    await app.sendTraffic({ ...AIRCRAFT, position: offsetFromCenter(3.9, 10) });

    const renderedProps = listPathProps().filter((props) => !initialProps.includes(props));
    expect(renderedProps.map(({ strokeWidth }) => strokeWidth)).toEqual([2.5, 2]);
  });

  it('removes the lines of an expired target', async () => {
    const app = await renderRadar();
    const countVectors = () =>
      listPathProps().filter(
        ({ strokeWidth, strokeLinecap, stroke }) =>
          strokeWidth === 2 && strokeLinecap === 'round' && /^#\w{6}$/.test(stroke),
      ).length;
    const initialCount = countVectors();

    await app.advanceTime(120_000);

    expect([initialCount, countVectors()]).toEqual([2, 0]);
  });
});

describe('fallback to Radar', () => {
  it('starts with a notice when the map has not loaded offline within the timeout', async () => {
    const app = await renderUnloadedMap();

    await app.advanceTime(LOAD_TIMEOUT_MS);

    expect(isRadarShown()).toBe(true);
    expect(screen.getByText(FALLBACK_NOTICE)).toBeOnTheScreen();
  });

  it('does not start before the timeout', async () => {
    const app = await renderUnloadedMap();

    await app.advanceTime(LOAD_TIMEOUT_MS - 1);

    expect(isRadarShown()).toBe(false);
  });

  it('does not start online', async () => {
    const app = await renderUnloadedMap({ isInternetReachable: true });

    await app.advanceTime(2 * LOAD_TIMEOUT_MS);

    expect(isRadarShown()).toBe(false);
  });

  it('continues after the internet returns, while the map still does not load', async () => {
    const app = await renderUnloadedMap();
    await app.advanceTime(LOAD_TIMEOUT_MS);

    await setInternetReachable(app, true);

    expect(isRadarShown()).toBe(true);
  });

  it('ends when the internet returns and the map loads', async () => {
    const app = await renderUnloadedMap();
    await app.advanceTime(LOAD_TIMEOUT_MS);
    app.services.map.allowLoading();

    await setInternetReachable(app, true);

    expect(isRadarShown()).toBe(false);
    expect(screen.queryByText(FALLBACK_NOTICE)).toBeNull();
  });

  it('does not start again once the map has loaded', async () => {
    const app = await renderUnloadedMap();
    await app.advanceTime(LOAD_TIMEOUT_MS);
    fireEvent(screen.getByTestId('map-view', { includeHiddenElements: true }), 'load');

    await app.advanceTime(2 * LOAD_TIMEOUT_MS);

    expect(isRadarShown()).toBe(false);
  });

  it('shows no notice when the user has chosen Radar', async () => {
    const app = await renderUnloadedMap({ settings: { mapStyle: 'radar' } });

    await app.advanceTime(LOAD_TIMEOUT_MS);

    expect(screen.queryByText(FALLBACK_NOTICE)).toBeNull();
  });
});
