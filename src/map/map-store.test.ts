import { createMapStore } from './map-store';

const CAMERA = { center: { lat: 37.49, lon: -122.18 }, zoom: 12, headingDeg: 0 };
const NEARBY_CAMERA = { ...CAMERA, center: { lat: 37.49, lon: -122.17 } };
const DISTANT_CAMERA = { ...CAMERA, center: { lat: 37.49, lon: -121.5 } };

function createStore() {
  return createMapStore({ camera: CAMERA, width: 400, height: 800 });
}

it('changes only the live viewport during a short movement', () => {
  const { state, handleCameraMove } = createStore();

  handleCameraMove(NEARBY_CAMERA);

  expect(state.getState()).toMatchObject({
    liveViewport: { camera: NEARBY_CAMERA },
    viewport: { camera: CAMERA },
  });
});

it('updates the viewport during a long movement that never stops', () => {
  const { state, handleCameraMove } = createStore();

  handleCameraMove(DISTANT_CAMERA);

  expect(state.getState().viewport.camera).toBe(DISTANT_CAMERA);
});

it('ignores a layout of zero size', () => {
  const { state, handleResize } = createStore();

  handleResize({ width: 0, height: 0 });

  expect(state.getState().viewport).toMatchObject({ width: 400, height: 800 });
});
