import {
  computeSelection,
  fitSelection,
  formatSelectionSize,
  limitFrame,
  moveCorner,
} from './area-selection';

const FRAME = { left: -100, top: -100, right: 100, bottom: 100 };
const FREE_AREA = { left: -170, top: -300, right: 170, bottom: 150 };

function buildCamera(zoom, center = { lat: 37.5, lon: -122.2 }) {
  return { center, zoom, headingDeg: 0 };
}

function dragTopRight(translation, zoom = 10) {
  const drag = { corner: { xEdge: 'right', yEdge: 'top' }, translation };
  return moveCorner(FRAME, drag, { camera: buildCamera(zoom), freeArea: FREE_AREA });
}

describe('moveCorner', () => {
  it('keeps the opposite corner', () => {
    expect(dragTopRight({ x: 30, y: -20 })).toEqual({ ...FRAME, right: 130, top: -120 });
  });

  it('stops at the free area', () => {
    expect(dragTopRight({ x: 500, y: -500 })).toEqual({ ...FRAME, right: 170, top: -300 });
  });

  it('stops before the opposite corner', () => {
    expect(dragTopRight({ x: -500, y: 500 })).toEqual({ ...FRAME, right: -44, top: 44 });
  });

  it('stops at 100 km', () => {
    const frame = dragTopRight({ x: 70, y: 0 }, 8);

    expect(computeSelection(frame, buildCamera(8)).widthKm).toBeCloseTo(100);
  });
});

describe('limitFrame', () => {
  it.each([0, 37.5, 71])('shrinks a frame to 100 × 100 km at latitude %d', (lat) => {
    const camera = buildCamera(6.6, { lat, lon: 0 });

    const selection = computeSelection(limitFrame(FRAME, camera), camera);

    expect([formatSelectionSize(selection), selection.isTooLarge]).toEqual(['100 × 100 km', false]);
  });

  it('leaves the selection too large on an overview map', () => {
    const camera = buildCamera(3);

    expect(computeSelection(limitFrame(FRAME, camera), camera).isTooLarge).toBe(true);
  });
});

describe('fitSelection', () => {
  it.each([[[-122.4, 37.3, -122, 37.7]], [[179.8, 51.5, -179.7, 51.9]]])('selects %j', (bbox) => {
    const { frame, camera } = fitSelection(bbox, FREE_AREA);

    expect(computeSelection(frame, camera).bbox).toEqual(bbox.map((deg) => expect.closeTo(deg, 6)));
  });
});
