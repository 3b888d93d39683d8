import { projectCoordinate, unprojectPoint } from '../../core/geo/projection';
import { createCameraStore } from './camera-store';

const CAMERA = { center: { lat: 37.5, lon: -122.2 }, zoom: 12, headingDeg: 0 };
const FRAME_DURATION_MS = 16;

function createStore(cameraOverrides = {}) {
  const camera = { ...CAMERA, ...cameraOverrides };
  const store = createCameraStore({ camera, width: 400, height: 800 });
  return {
    ...store,
    getState: store.state.getState,
    projectInitialCenter: () => projectCoordinate(store.state.getState(), camera.center),
  };
}

function matchPoint(x, y) {
  return { x: expect.closeTo(x, 3), y: expect.closeTo(y, 3) };
}

beforeEach(() => {
  jest.useFakeTimers();
  globalThis.requestAnimationFrame = (callback) => setTimeout(callback, FRAME_DURATION_MS);
  globalThis.cancelAnimationFrame = (frameId) => clearTimeout(frameId);
});

afterEach(() => jest.useRealTimers());

describe('gestures', () => {
  it.each([0, 135])('moves the content with a pan at heading %d', (headingDeg) => {
    const store = createStore({ headingDeg });

    store.applyPan({ x: 30, y: -50 });

    expect(store.projectInitialCenter()).toEqual(matchPoint(230, 350));
  });

  it('keeps the content under the focal point of a pinch', () => {
    const store = createStore({ headingDeg: 40 });
    const coordinate = unprojectPoint(store.getState(), { x: 50, y: 700 });

    store.applyPinch(4, { x: 50, y: 700 });

    expect(projectCoordinate(store.getState(), coordinate)).toEqual(matchPoint(50, 700));
  });

  it.each([
    [1e6, 20],
    [0, 3],
  ])('limits a pinch by %d to zoom %d', (scaleChange, expectedZoom) => {
    const store = createStore();

    store.applyPinch(scaleChange, { x: 200, y: 400 });

    expect(store.getState().camera.zoom).toBe(expectedZoom);
  });

  it('continues a fast pan after the release', () => {
    const store = createStore();
    store.startGesture();

    store.endGesture({ x: 500, y: 0 });
    jest.runAllTimers();

    expect(store.projectInitialCenter()).toEqual(matchPoint(300, 400));
  });

  it('stops a fling at the next touch', () => {
    const store = createStore();
    store.startGesture();
    store.endGesture({ x: 500, y: 0 });

    store.stopFling();
    jest.runAllTimers();

    expect(store.projectInitialCenter()).toEqual(matchPoint(200, 400));
  });

  it('starts no fling after a pinch', () => {
    const store = createStore();
    store.startGesture();
    store.applyPinch(2, { x: 200, y: 400 });

    store.endGesture({ x: 500, y: 0 });

    expect(store.getState().motion).toBe('idle');
  });
});

describe('moveCamera', () => {
  it('ends idle at the requested camera', () => {
    const store = createStore();
    const camera = { center: { lat: 37.6, lon: -122.1 }, zoom: 14, headingDeg: 90 };

    store.moveCamera(camera, 400);
    jest.runAllTimers();

    expect(store.getState()).toMatchObject({ camera, motion: 'idle' });
  });

  it('turns through north from 350° to 10°', () => {
    const store = createStore({ headingDeg: 350 });

    store.moveCamera({ ...CAMERA, headingDeg: 10 }, 320);
    jest.advanceTimersByTime(160);

    expect(store.getState().camera.headingDeg).toBeCloseTo(7.5);
  });

  it('has no effect during a gesture', () => {
    const store = createStore();
    store.startGesture();

    store.moveCamera({ ...CAMERA, zoom: 5 }, 0);

    expect(store.getState().camera.zoom).toBe(12);
  });

  it('is canceled by a gesture', () => {
    const store = createStore();
    store.moveCamera({ ...CAMERA, zoom: 5 }, 400);

    store.startGesture();
    jest.runAllTimers();

    expect(store.getState().camera.zoom).toBe(12);
  });
});

describe('render cameras', () => {
  const ALL_CAMERAS = ['canvasCamera', 'pathCamera', 'planeCamera'];

  it.each([
    ['a pan within the canvas margin', (store) => store.applyPan({ x: 70, y: 70 }), []],
    ['a small pinch', (store) => store.applyPinch(1.3, { x: 200, y: 400 }), []],
    ['a pan by one screen', (store) => store.applyPan({ x: 400, y: 800 }), ['canvasCamera']],
    ['a turn', (store) => store.moveCamera({ ...CAMERA, headingDeg: 45 }, 0), ['canvasCamera']],
    [
      'a pan beyond the clipped paths',
      (store) => store.applyPan({ x: 0, y: 1100 }),
      ['canvasCamera', 'pathCamera'],
    ],
    [
      'a completed zoom',
      (store) => store.moveCamera({ ...CAMERA, zoom: 12.3 }, 0),
      ['canvasCamera', 'pathCamera'],
    ],
    [
      'a move across the continent',
      (store) => store.moveCamera({ ...CAMERA, center: { lat: 40, lon: -74 } }, 0),
      ALL_CAMERAS,
    ],
  ])('replaces only the outdated ones after %s', (_description, moveCamera, expectedNames) => {
    const store = createStore();
    const initialState = store.getState();

    moveCamera(store);

    const changedNames = ALL_CAMERAS.filter(
      (name) => store.getState()[name] !== initialState[name],
    );
    expect(changedNames).toEqual(expectedNames);
  });
});
