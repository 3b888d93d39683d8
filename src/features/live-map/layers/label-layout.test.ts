import { layOutLabels } from './label-layout';

const BOUNDS = { left: 0, top: 0, right: 400, bottom: 800 };
const NO_OBSTACLES = {
  bounds: BOUNDS,
  hardObstacles: [],
  softObstacles: [],
  backgroundObstacles: [],
};

function buildRequest(overrides = {}) {
  return {
    key: 'first',
    anchor: { x: 200, y: 400 },
    size: { width: 80, height: 20 },
    clearance: 15,
    prefersAbove: false,
    isRequired: false,
    ...overrides,
  };
}

it.each([
  [false, 25],
  [true, -25],
])('centers a label on its preferred side when prefersAbove is %s', (prefersAbove, y) => {
  expect(layOutLabels([buildRequest({ prefersAbove })], NO_OBSTACLES).get('first')).toEqual({
    x: 0,
    y,
  });
});

it('moves the later of two colliding labels', () => {
  const offsets = layOutLabels([buildRequest(), buildRequest({ key: 'second' })], NO_OBSTACLES);

  expect([...offsets.values()]).toEqual([
    { x: 0, y: 25 },
    { x: 0, y: -25 },
  ]);
});

it('shifts a label away from the edge of the view', () => {
  const offsets = layOutLabels([buildRequest({ anchor: { x: 20, y: 400 } })], NO_OBSTACLES);

  expect(offsets.get('first')).toEqual({ x: 25, y: 25 });
});

it('omits a label that has no free position', () => {
  expect(layOutLabels([buildRequest()], { ...NO_OBSTACLES, softObstacles: [BOUNDS] }).size).toBe(0);
});

it('lets a required label cover a soft obstacle', () => {
  const offsets = layOutLabels([buildRequest({ isRequired: true })], {
    ...NO_OBSTACLES,
    softObstacles: [BOUNDS],
  });

  expect(offsets.get('first')).toEqual({ x: 0, y: 25 });
});

it('gives a required label the position that covers the least', () => {
  const softObstacles = [{ ...BOUNDS, top: 380 }];

  const offsets = layOutLabels([buildRequest({ isRequired: true })], {
    ...NO_OBSTACLES,
    softObstacles,
  });

  expect(offsets.get('first')).toEqual({ x: 0, y: -25 });
});

it('never covers a hard obstacle', () => {
  const offsets = layOutLabels([buildRequest({ isRequired: true })], {
    ...NO_OBSTACLES,
    hardObstacles: [BOUNDS],
  });

  expect(offsets.size).toBe(0);
});

it('moves a label off a background obstacle', () => {
  const backgroundObstacles = [{ ...BOUNDS, top: 400 }];

  const offsets = layOutLabels([buildRequest()], { ...NO_OBSTACLES, backgroundObstacles });

  expect(offsets.get('first')).toEqual({ x: 0, y: -25 });
});

it('covers a background obstacle rather than omit a label', () => {
  const offsets = layOutLabels([buildRequest()], {
    ...NO_OBSTACLES,
    backgroundObstacles: [BOUNDS],
  });

  expect(offsets.get('first')).toEqual({ x: 0, y: 25 });
});
