import { unprojectOffset } from './camera-transform';
import { buildPathData } from './path-data';

const CAMERA = { center: { lat: 52, lon: 179.99 }, zoom: 12, headingDeg: 0 };
const CLIP_SIDE = 200;

/** Each part lists its vertices as `[x, y]` from the center of the view. */
function buildPathFromOffsets(kind, ...offsetParts) {
  const parts = offsetParts.map((part) => part.map(([x, y]) => unprojectOffset(CAMERA, { x, y })));
  return buildPathData({ kind, parts }, CAMERA, CLIP_SIDE);
}

const buildHorizontalLine = (...xValues) => xValues.map((x) => [x, 10]);
const buildSquare = (extent) => [
  [-extent, -extent],
  [extent, -extent],
  [extent, extent],
  [-extent, extent],
];

it('draws a line across the antimeridian', () => {
  expect(buildPathFromOffsets('lines', buildHorizontalLine(-50, 80))).toBe('M-50 10 80 10');
});

it('clips a line that is far longer than the view', () => {
  expect(buildPathFromOffsets('lines', buildHorizontalLine(-90_000, 90_000))).toBe(
    'M-100 10 100 10',
  );
});

it('returns no data for a line outside the clip square', () => {
  expect(buildPathFromOffsets('lines', buildHorizontalLine(150, 300))).toBe('');
});

it('returns no data for a line across the opposite meridian', () => {
  const parts = [
    [
      { lat: 52, lon: -1 },
      { lat: 52, lon: 1 },
    ],
  ];

  expect(buildPathData({ kind: 'lines', parts }, CAMERA, CLIP_SIDE)).toBe('');
});

it('omits vertices less than a point apart, except the last', () => {
  expect(buildPathFromOffsets('lines', buildHorizontalLine(1, 1.3, 1.6, 5, 5.2))).toBe(
    'M1 10 5 10 5.2 10',
  );
});

it('fills the clip square for a polygon that surrounds it', () => {
  const values = buildPathFromOffsets('polygon', buildSquare(5000)).slice(1).split(' ');

  expect(new Set(values)).toEqual(new Set(['100', '-100']));
});

it('keeps the hole of a clipped polygon', () => {
  expect(buildPathFromOffsets('polygon', buildSquare(5000), buildSquare(20))).toContain(
    'M-20 -20 20 -20 20 20 -20 20',
  );
});
