import { createStore } from 'zustand/vanilla';

import {
  buildOwnship,
  buildSeparation,
  buildTarget,
  buildTrafficSnapshot,
} from '../../../../test/builders/traffic';
import { computeDestination } from '../../../core/geo/geodesy';
import { projectCoordinate } from '../../../core/geo/projection';
import { DEFAULT_SETTINGS } from '../../../core/settings/settings';
import { createMapStore } from '../../../map/map-store';
import { createLiveMapStore } from '../live-map-store';
import { startCameraController } from './camera-controller';

const CENTER = { lat: 37.49, lon: -122.18 };
const NORTH = computeDestination(CENTER, 2, 0);
const OPERATOR_POSITION = computeDestination(CENTER, 1.7, 0);
const DRONE = buildTarget({
  key: 'drone',
  kind: 'drone',
  position: NORTH,
  operator: { position: OPERATOR_POSITION },
});

function startController(settingsOverrides = {}) {
  const mapStore = createMapStore({
    camera: { center: CENTER, zoom: 5, headingDeg: 0 },
    width: 400,
    height: 800,
  });
  const moveCamera = jest.fn(mapStore.handleCameraIdle);
  const snapshot = createStore(() => buildTrafficSnapshot({ targets: [DRONE] }));
  const compassHeadingDeg = createStore(() => 70);
  const settings = { state: createStore(() => ({ ...DEFAULT_SETTINGS, ...settingsOverrides })) };
  const liveMap = createLiveMapStore();
  let nowMs = 0;
  const stop = startCameraController({
    map: { state: mapStore.state, moveCamera },
    liveMap,
    runtime: { traffic: { snapshot, compassHeadingDeg }, settings },
    clock: { getMonotonicMs: () => nowMs },
    isMotionReduced: false,
  });
  moveCamera.mockClear();

  const getCamera = () => mapStore.state.getState().liveViewport.camera;
  return {
    liveMap,
    moveCamera,
    stop,
    getCamera,
    projectToScreen(coordinate) {
      const { x, y } = projectCoordinate(mapStore.state.getState().liveViewport, coordinate);
      return [Math.round(x), Math.round(y)];
    },
    reportCenter: (center) => mapStore.handleCameraIdle({ ...getCamera(), center }),
    reportZoom: (zoom) => mapStore.handleCameraMove({ ...getCamera(), zoom }),
    publishSnapshot(change, delayMs = 500) {
      nowMs += delayMs;
      snapshot.setState(change);
    },
  };
}

it('first fits the caution ring to the view', () => {
  const { projectToScreen } = startController();

  expect(projectToScreen(computeDestination(CENTER, 3, 90))).toEqual([376, 400]);
});

it('keeps the alert center in the middle of the free area', () => {
  const { liveMap, publishSnapshot, projectToScreen } = startController();

  liveMap.state.setState({ freeArea: { left: 0, top: 200, right: 400, bottom: 800 } });
  publishSnapshot({ alertCenter: NORTH });

  expect(projectToScreen(NORTH)).toEqual([200, 500]);
});

it('uses spare width to keep the caution ring clear of the controls', () => {
  const { liveMap, projectToScreen } = startController();
  const freeArea = { left: 0, top: 0, right: 400, bottom: 348 };

  liveMap.state.setState({ freeArea, controlsArea: { ...freeArea, left: 340, top: 150 } });

  expect(projectToScreen(computeDestination(CENTER, 3, 90))).toEqual([334, 174]);
});

it('does not move for GPS noise', () => {
  const { moveCamera, publishSnapshot } = startController();

  publishSnapshot({ alertCenter: computeDestination(CENTER, 0.003, 0) });

  expect(moveCamera).not.toHaveBeenCalled();
});

it('stops following after a pan', () => {
  const { liveMap, moveCamera, publishSnapshot } = startController();

  liveMap.handleUserPan();
  publishSnapshot({ alertCenter: NORTH });

  expect(moveCamera).not.toHaveBeenCalled();
});

it('returns to the alert center at once on recenter after a pan', () => {
  const { liveMap, projectToScreen, reportCenter } = startController();
  liveMap.handleUserPan();
  reportCenter(NORTH);

  liveMap.recenterCamera();

  expect(projectToScreen(CENTER)).toEqual([200, 400]);
});

it.each([
  ['leaves an airspace position that is well inside the view', 2, [200, 283]],
  ['frames a nearby airspace position with the alert center', 15, [200, 80]],
  ['centers an airspace position that is far from the alert center', 30, [200, 400]],
])('%s', (_description, distanceNm, expectedPoint) => {
  const { liveMap, projectToScreen } = startController();
  const focusPosition = computeDestination(CENTER, distanceNm, 0);

  liveMap.state.setState({ focusPosition });

  expect(projectToScreen(focusPosition)).toEqual(expectedPoint);
});

it('keeps the zoom of the user while an airspace sheet is open', () => {
  const { liveMap, getCamera, publishSnapshot, reportZoom } = startController();
  liveMap.state.setState({ focusPosition: computeDestination(CENTER, 10, 0) });

  reportZoom(12.5);
  publishSnapshot({});

  expect(getCamera().zoom).toBe(12.5);
});

it('leaves the position of an open airspace sheet on recenter', () => {
  const { liveMap, projectToScreen } = startController();
  liveMap.state.setState({ focusPosition: computeDestination(CENTER, 10, 0) });

  liveMap.recenterCamera();

  expect(projectToScreen(CENTER)).toEqual([200, 400]);
});

it('keeps the zoom of the user while following', () => {
  const { getCamera, publishSnapshot, reportZoom } = startController();

  reportZoom(15);
  publishSnapshot({ alertCenter: NORTH });

  expect(getCamera()).toMatchObject({ center: { lat: expect.closeTo(NORTH.lat, 5) }, zoom: 15 });
});

it('does not move during a pinch', () => {
  const { moveCamera, publishSnapshot, reportZoom } = startController();

  reportZoom(15);
  publishSnapshot({ alertCenter: NORTH }, 100);

  expect(moveCamera).not.toHaveBeenCalled();
});

it('fits the caution ring again on recenter', () => {
  const { liveMap, projectToScreen, publishSnapshot, reportZoom } = startController();
  reportZoom(15);
  publishSnapshot({});

  liveMap.recenterCamera();

  expect(projectToScreen(computeDestination(CENTER, 3, 90))).toEqual([376, 400]);
});

it('frames a selected drone with its operator above the sheet', () => {
  const { liveMap, projectToScreen } = startController();

  liveMap.selectTarget('drone');
  liveMap.state.setState({ freeArea: { left: 0, top: 0, right: 400, bottom: 320 } });

  expect([projectToScreen(NORTH), projectToScreen(OPERATOR_POSITION)]).toEqual([
    [200, 64],
    [200, 256],
  ]);
});

it('adds the alert center to the frame of a drone when there is room', () => {
  const { liveMap, projectToScreen } = startController();

  liveMap.selectTarget('drone');

  expect([projectToScreen(NORTH), projectToScreen(CENTER)]).toEqual([
    [200, 80],
    [200, 720],
  ]);
});

it('does not interpret its own zoom animation as a pinch', () => {
  const { liveMap, moveCamera, reportZoom } = startController();
  moveCamera.mockImplementation(() => undefined);
  liveMap.selectTarget('drone');

  reportZoom(13);

  expect(liveMap.state.getState().isFramingSelection).toBe(true);
});

it('returns to the previous view when the selection ends', () => {
  const { liveMap, getCamera } = startController();
  const previousCamera = getCamera();
  liveMap.selectTarget('drone');

  liveMap.selectTarget(null);

  expect(getCamera()).toEqual(previousCamera);
});

it('centers a followed target as it moves', () => {
  const { liveMap, projectToScreen, publishSnapshot } = startController();

  liveMap.followTarget('drone');
  publishSnapshot({ targets: [{ ...DRONE, position: OPERATOR_POSITION }] });

  expect(projectToScreen(OPERATOR_POSITION)).toEqual([200, 400]);
});

it('returns to the alert center when the followed target is removed', () => {
  const { liveMap, projectToScreen, publishSnapshot } = startController();
  liveMap.handleUserPan();
  liveMap.followTarget('drone');

  publishSnapshot({ targets: [] });

  expect(projectToScreen(CENTER)).toEqual([200, 400]);
});

it.each([
  ['the compass at 5 kt', 5, 70],
  ['the GPS track above 5 kt', 6, 200],
])('turns a track-up map to %s', (_description, speedKt, expectedHeadingDeg) => {
  const { getCamera, publishSnapshot } = startController({ mapOrientation: 'trackUp' });

  publishSnapshot({ ownship: buildOwnship({ speedKt, trackDeg: 200 }) });

  expect(getCamera().headingDeg).toBe(expectedHeadingDeg);
});

it('does not move after it is stopped', () => {
  const { moveCamera, publishSnapshot, stop } = startController();

  stop();
  publishSnapshot({ alertCenter: NORTH });

  expect(moveCamera).not.toHaveBeenCalled();
});

describe('during a warning', () => {
  const buildWarning = (distanceNm) =>
    buildTarget({ alertLevel: 'warning', separation: buildSeparation({ distanceNm }) });

  it.each([
    [0.8, 1.25],
    [1.4, 1.75],
  ])('fits a target at %d NM with a radius of %d NM', (distanceNm, expectedRadiusNm) => {
    const alerts = { ...DEFAULT_SETTINGS.alerts, cautionRangeNm: 5 };
    const { projectToScreen, publishSnapshot } = startController({ alerts });

    publishSnapshot({ targets: [buildWarning(distanceNm)] });

    expect(projectToScreen(computeDestination(CENTER, expectedRadiusNm, 90))).toEqual([376, 400]);
  });

  it.each([
    [9999, 1.25],
    [10_000, 3],
  ])('has, %d ms after the last warning, a radius of %d NM', (delayMs, expectedRadiusNm) => {
    const { projectToScreen, publishSnapshot } = startController();
    publishSnapshot({ targets: [buildWarning(0.8)] });

    publishSnapshot({ targets: [] }, delayMs);

    expect(projectToScreen(computeDestination(CENTER, expectedRadiusNm, 90))).toEqual([376, 400]);
  });

  it('keeps the caution ring in view when the warning is already legible', () => {
    const { moveCamera, publishSnapshot } = startController();

    publishSnapshot({ targets: [buildWarning(2)] });

    expect(moveCamera).not.toHaveBeenCalled();
  });

  it('keeps the zoom of the user', () => {
    const { getCamera, publishSnapshot, reportZoom } = startController();
    reportZoom(10);

    publishSnapshot({ targets: [buildWarning(0.8)] });

    expect(getCamera().zoom).toBe(10);
  });
});
