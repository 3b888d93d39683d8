import fc from 'fast-check';

import { buildTarget } from '../../../../test/builders/traffic';
import { computePointsPerNm, unprojectPoint } from '../../../core/geo/projection';
import { createSquare, getRectCenter, intersectsAnyRect } from '../../../core/geo/screen-geometry';
import { selectMarkers } from '../layers/select-markers';
import { layOutEdgePointers } from '../overlay/edge-pointer-layout';
import { layOutLabels } from './lay-out-labels';

const CENTER = { lat: 37.49, lon: -122.18 };
const VIEWPORT = { camera: { center: CENTER, zoom: 12, headingDeg: 0 }, width: 400, height: 800 };
const BOUNDS = { left: 0, top: 0, right: 400, bottom: 800 };
/** A circle of 100 points around (200, 400). */
const RING = { center: CENTER, radiusNm: 100 / computePointsPerNm(CENTER.lat, 12) };
const RING_LABEL = { ...RING, content: { name: null, value: '1 NM', trend: null } };

function buildTargetAt(x, y, overrides = {}) {
  return buildTarget({ position: unprojectPoint(VIEWPORT, { x, y }), trackDeg: 0, ...overrides });
}

function buildFixedLabelAt(x, y, overrides = {}) {
  const coordinate = unprojectPoint(VIEWPORT, { x, y });
  const defaults = { id: 'fixed', width: 20, height: 16, offsetY: 0, zIndex: 1, isMinor: false };
  return { ...defaults, coordinate, ...overrides };
}

function buildScene({ targets = [], bounds = BOUNDS, coveredRects = [], ...overrides }) {
  return {
    viewport: VIEWPORT,
    visibleArea: { bounds, coveredRects },
    referencePositions: [],
    targets,
    markers: selectMarkers(targets, VIEWPORT, []).markers,
    bearinglessMarkers: [],
    hasTargetLabels: true,
    ringLabels: [],
    fixedLabels: [],
    nowMs: 0,
    units: { length: 'ft', speed: 'kt' },
    ...overrides,
  };
}

function getRoundedCenter({ rect }) {
  const { x, y } = getRectCenter(rect);
  return [Math.round(x), Math.round(y)];
}

describe('target labels', () => {
  it.each([
    [0, 26],
    [180, -26],
  ])('are behind a symbol on track %d', (trackDeg, offsetY) => {
    const scene = buildScene({ targets: [buildTargetAt(200, 400, { trackDeg })] });

    expect(layOutLabels(scene).targetLabels).toMatchObject([{ offsetX: 0, offsetY }]);
  });

  it('omit the name when only the altitude fits', () => {
    const bounds = { ...BOUNDS, left: 160, right: 240 };

    const { targetLabels } = layOutLabels(
      buildScene({ targets: [buildTargetAt(200, 400)], bounds }),
    );

    expect(targetLabels).toMatchObject([{ isShort: true }]);
  });

  it.each([
    [false, -26],
    [true, 26],
  ])('move for a fixed label unless isMinor, which is %s', (isMinor, offsetY) => {
    const fixedLabels = [buildFixedLabelAt(200, 426, { isMinor })];

    const scene = buildScene({ targets: [buildTargetAt(200, 400)], fixedLabels });

    expect(layOutLabels(scene).targetLabels).toMatchObject([{ offsetY }]);
  });

  it.each([
    ['cover an ordinary symbol when a threat has no free position', 'none', 1],
    ['never cover the symbol of another threat', 'caution', 0],
  ])('%s', (_description, alertLevel, expectedCount) => {
    const scene = buildScene({
      targets: [
        buildTargetAt(200, 400, { alertLevel: 'warning' }),
        buildTargetAt(200, 433, { alertLevel }),
      ],
      bounds: { left: 160, top: 380, right: 240, bottom: 450 },
    });

    expect(layOutLabels(scene).targetLabels).toHaveLength(expectedCount);
  });

  it('are at the bottom of the ring of a bearingless target', () => {
    const scene = buildScene({ bearinglessMarkers: [{ ...RING, target: buildTarget() }] });

    expect(layOutLabels(scene).targetLabels.map(getRoundedCenter)).toEqual([[200, 500]]);
  });

  it('do not move for a fixed label when the target is a warning', () => {
    const scene = buildScene({
      targets: [buildTargetAt(200, 400, { alertLevel: 'warning' })],
      fixedLabels: [buildFixedLabelAt(200, 433)],
    });

    expect(layOutLabels(scene).targetLabels).toMatchObject([{ offsetX: 0, offsetY: 33 }]);
  });

  it('are omitted for a symbol outside the visible area', () => {
    const scene = buildScene({ targets: [buildTargetAt(200, -15)] });

    expect(layOutLabels(scene).targetLabels).toEqual([]);
  });

  it('are omitted while their layer is off', () => {
    const scene = buildScene({
      targets: [buildTargetAt(200, 400)],
      bearinglessMarkers: [{ ...RING, target: buildTarget() }],
      hasTargetLabels: false,
    });

    expect(layOutLabels(scene).targetLabels).toEqual([]);
  });
});

describe('ring labels', () => {
  it('are at the top of their ring', () => {
    const { ringLabels } = layOutLabels(buildScene({ ringLabels: [RING_LABEL] }));

    expect(ringLabels.map(getRoundedCenter)).toEqual([[200, 300]]);
  });

  it('move along their ring to clear a symbol', () => {
    const scene = buildScene({
      ringLabels: [RING_LABEL],
      targets: [buildTargetAt(215, 280, { trackDeg: 180 })],
    });

    expect(layOutLabels(scene).ringLabels.map(getRoundedCenter)).toEqual([[174, 303]]);
  });
});

describe('fixed labels', () => {
  it.each([
    ['a symbol', { targets: [buildTargetAt(205, 400)] }],
    ['a covered area', { coveredRects: [{ ...BOUNDS, left: 205 }] }],
    ['the edge of the visible area', { bounds: { ...BOUNDS, top: 395 } }],
  ])('are hidden by %s', (_description, sceneFields) => {
    const scene = buildScene({ fixedLabels: [buildFixedLabelAt(200, 400)], ...sceneFields });

    expect([...layOutLabels(scene).hiddenFixedLabelIds]).toEqual(['fixed']);
  });

  it('are hidden by a fixed label with a higher zIndex', () => {
    const fixedLabels = [
      buildFixedLabelAt(200, 400, { id: 'lower' }),
      buildFixedLabelAt(205, 400, { id: 'higher', zIndex: 2 }),
    ];

    expect([...layOutLabels(buildScene({ fixedLabels })).hiddenFixedLabelIds]).toEqual(['lower']);
  });
});

it('never overlaps a label with another label, an edge pointer or the controls', () => {
  const controlsRect = { left: 340, top: 300, right: 400, bottom: 500 };
  const targetFields = fc.tuple(
    fc.integer({ min: -100, max: 500 }),
    fc.integer({ min: 250, max: 550 }),
    fc.record({ alertLevel: fc.constantFrom('none', 'caution', 'warning') }),
  );

  const property = fc.property(fc.array(targetFields, { maxLength: 30 }), (fieldLists) => {
    const targets = fieldLists.map((fields) => buildTargetAt(...fields));
    const scene = buildScene({ targets, ringLabels: [RING_LABEL], coveredRects: [controlsRect] });
    const pointerRects = layOutEdgePointers(targets, scene).map(({ point }) =>
      createSquare(point, 16),
    );

    const { targetLabels, ringLabels } = layOutLabels(scene);

    const rects = [...targetLabels, ...ringLabels].map(({ rect }) => rect);
    const overlappingRects = rects.filter((rect, index) =>
      intersectsAnyRect(rect, [...rects.slice(0, index), ...pointerRects, controlsRect]),
    );
    expect(overlappingRects).toEqual([]);
  });
  fc.assert(property, { seed: 1 });
});
