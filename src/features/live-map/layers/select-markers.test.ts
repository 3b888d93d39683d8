import { buildTarget } from '../../../../test/builders/traffic';
import { selectMarkers } from './select-markers';

const CENTER = { lat: 37.49, lon: -122.18 };
const OUTSIDE_VIEW = { lat: 39, lon: -122.18 };
const VIEWPORT = { camera: { center: CENTER, zoom: 12, headingDeg: 0 }, width: 400, height: 800 };
const DENSE_TARGETS = Array.from({ length: 200 }, (_, index) =>
  buildTarget({ key: `target-${index}` }),
);

function selectKeys(targets, pinnedKeys = []) {
  return selectMarkers(targets, VIEWPORT, pinnedKeys).markers.map(({ target }) => target.key);
}

it('keeps the nearest 150 targets', () => {
  const keys = selectKeys(DENSE_TARGETS);

  expect([keys.length, keys[0], keys.at(-1)]).toEqual([150, 'target-0', 'target-149']);
});

it.each([
  [40, 40],
  [41, 8],
])('draws, of %d targets, %d at full size', (targetCount, expectedCount) => {
  const { markers } = selectMarkers(DENSE_TARGETS.slice(0, targetCount), VIEWPORT, []);

  expect(markers.filter(({ isReduced }) => !isReduced)).toHaveLength(expectedCount);
});

it('counts as hidden only the targets that are in view', () => {
  const targets = [...DENSE_TARGETS, buildTarget({ position: OUTSIDE_VIEW })];

  expect(selectMarkers(targets, VIEWPORT, []).hiddenCount).toBe(50);
});

it('ranks warning, selected, converging, caution and emergency targets before the others', () => {
  const targets = [
    ...DENSE_TARGETS,
    buildTarget({ key: 'emergency', emergency: 'general' }),
    buildTarget({ key: 'caution', alertLevel: 'caution' }),
    buildTarget({ key: 'converging', timeToWarningS: 30 }),
    buildTarget({ key: 'selected' }),
    buildTarget({ key: 'warning', alertLevel: 'warning' }),
  ];

  expect(selectKeys(targets, ['selected']).slice(0, 6)).toEqual([
    'warning',
    'selected',
    'converging',
    'caution',
    'emergency',
    'target-0',
  ]);
});

it.each([
  ['outside the view', OUTSIDE_VIEW],
  ['without a position', null],
])('omits a target %s', (_description, position) => {
  expect(selectKeys([buildTarget({ position })])).toEqual([]);
});
