import { buildTarget } from '../../../../test/builders/traffic';
import { layOutEdgePointers } from './edge-pointer-layout';

const CENTER = { lat: 37.49, lon: -122.18 };
const FAR_EAST = { lat: 37.49, lon: -121 };
const VIEWPORT = { camera: { center: CENTER, zoom: 12, headingDeg: 0 }, width: 400, height: 800 };
const WHOLE_VIEW = { left: 0, top: 0, right: 400, bottom: 800 };

function layOutPointers(targetFields, { freeArea = WHOLE_VIEW, controlsArea = null } = {}) {
  return layOutEdgePointers(targetFields.map(buildTarget), VIEWPORT, freeArea, controlsArea);
}

it('points from the edge toward an alerting target outside the view', () => {
  expect(layOutPointers([{ alertLevel: 'caution', position: FAR_EAST }])).toMatchObject([
    { point: { x: 374, y: 400 }, angleDeg: 90 },
  ]);
});

it('points toward an alerting target that a sheet covers', () => {
  const freeArea = { ...WHOLE_VIEW, bottom: 300 };

  expect(layOutPointers([{ alertLevel: 'warning', position: CENTER }], { freeArea })).toMatchObject(
    [{ point: { x: 200, y: 274 }, angleDeg: 180 }],
  );
});

it.each([
  ['an alerting target in view', { alertLevel: 'warning', position: CENTER }],
  ['a target that does not alert', { position: FAR_EAST }],
  ['a bearingless target', { alertLevel: 'warning', position: null }],
])('has no pointer for %s', (_, fields) => {
  expect(layOutPointers([fields])).toEqual([]);
});

it('stays clear of the map controls', () => {
  const [pointer] = layOutPointers([{ alertLevel: 'caution', position: FAR_EAST }], {
    controlsArea: { ...WHOLE_VIEW, left: 340, top: 300 },
  });

  expect(pointer.point.x).toBe(314);
});

it('points toward an alerting target that the map controls cover', () => {
  const controlsArea = { ...WHOLE_VIEW, left: 190, top: 300 };

  expect(
    layOutPointers([{ alertLevel: 'warning', position: CENTER }], { controlsArea }),
  ).toMatchObject([{ point: { x: 164, y: 400 }, angleDeg: 90 }]);
});

it('keeps the pointer of the higher threat when two coincide', () => {
  const pointers = layOutPointers([
    { alertLevel: 'warning', position: FAR_EAST },
    { alertLevel: 'caution', position: FAR_EAST },
  ]);

  expect(pointers).toMatchObject([{ target: { alertLevel: 'warning' } }]);
});
