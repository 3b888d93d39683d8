import { buildTarget } from '../../../../test/builders/traffic';
import { unprojectPoint } from '../../../core/geo/projection';
import { layOutEdgePointers } from './edge-pointer-layout';

const CENTER = { lat: 37.49, lon: -122.18 };
const FAR_EAST = { lat: 37.49, lon: -121 };
const VIEWPORT = { camera: { center: CENTER, zoom: 12, headingDeg: 0 }, width: 400, height: 800 };
const EAST_EDGE = unprojectPoint(VIEWPORT, { x: 380, y: 400 });
const WHOLE_VIEW = { left: 0, top: 0, right: 400, bottom: 800 };
const CONTROLS_RECT = { ...WHOLE_VIEW, left: 341, top: 300 };

function layOutPointers(targetFields, options = {}) {
  const { bounds = WHOLE_VIEW, coveredRects = [], referencePositions = [] } = options;
  return layOutEdgePointers(targetFields.map(buildTarget), {
    viewport: VIEWPORT,
    visibleArea: { bounds, coveredRects },
    referencePositions,
  });
}

function matchPointer(x, y, angleDeg) {
  return {
    point: { x: expect.closeTo(x), y: expect.closeTo(y) },
    angleDeg: expect.closeTo(angleDeg),
  };
}

it('points from the edge toward an alerting target outside the view', () => {
  const pointers = layOutPointers([{ alertLevel: 'caution', position: FAR_EAST }]);

  expect(pointers).toMatchObject([matchPointer(374, 400, 90)]);
});

it('points toward an alerting target that a sheet covers', () => {
  const bounds = { ...WHOLE_VIEW, bottom: 300 };

  const pointers = layOutPointers([{ alertLevel: 'warning', position: CENTER }], { bounds });

  expect(pointers).toMatchObject([matchPointer(200, 274, 180)]);
});

it.each([
  ['an alerting target in view', { alertLevel: 'warning', position: CENTER }],
  ['a target that does not alert', { position: FAR_EAST }],
  ['a bearingless target', { alertLevel: 'warning', position: null }],
])('has no pointer for %s', (_description, fields) => {
  expect(layOutPointers([fields])).toEqual([]);
});

it.each([
  ['beyond', FAR_EAST],
  ['under', EAST_EDGE],
])('points from beside the controls toward a target %s them', (_description, position) => {
  const pointers = layOutPointers([{ alertLevel: 'caution', position }], {
    coveredRects: [CONTROLS_RECT],
  });

  expect(pointers).toMatchObject([matchPointer(314, 400, 90)]);
});

it('keeps a pointer that has no uncovered position', () => {
  const pointers = layOutPointers([{ alertLevel: 'caution', position: FAR_EAST }], {
    coveredRects: [WHOLE_VIEW],
  });

  expect(pointers).toMatchObject([matchPointer(374, 400, 90)]);
});

it('moves along the edge to clear the ownship', () => {
  const pointers = layOutPointers([{ alertLevel: 'caution', position: FAR_EAST }], {
    referencePositions: [EAST_EDGE],
  });

  expect(pointers[0].point).toEqual({ x: expect.closeTo(374), y: expect.closeTo(350, 0) });
});

it.each([
  ['warning', { alertLevel: 'warning' }],
  ['converging', { timeToWarningS: 30 }],
])('keeps the pointer of a %s target that coincides with a caution', (key, fields) => {
  const pointers = layOutPointers([
    { alertLevel: 'caution', position: FAR_EAST },
    { key, position: FAR_EAST, ...fields },
  ]);

  expect(pointers).toMatchObject([{ target: { key } }]);
});
