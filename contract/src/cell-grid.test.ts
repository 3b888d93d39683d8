import {
  getCellBounds,
  getCellId,
  getFacilityCellIndex,
  isInBoundingBox,
  listCellIds,
} from './cell-grid';

it.each([
  [37.6, -122.4, 'N37W123'],
  [37, -122, 'N37W122'],
  [-14.3, -170.7, 'S15W171'],
  [13.5, 144.8, 'N13E144'],
  [52, 180, 'N52W180'],
  [90, 0, 'N89E000'],
])('puts %d, %d in cell %s', (lat, lon, expectedCellId) => {
  expect(getCellId(lat, lon)).toBe(expectedCellId);
});

it('returns the bounds of a cell in the southern and western hemispheres', () => {
  expect(getCellBounds('S15W171')).toEqual([-171, -15, -170, -14]);
});

it('omits the cells that only touch the bounds', () => {
  expect(listCellIds([-123, 37, -121, 38])).toEqual(['N37W123', 'N37W122']);
});

it('lists the cells on both sides of the antimeridian', () => {
  expect(listCellIds([179.5, 52.1, -179.5, 52.9])).toEqual(['N52E179', 'N52W180']);
});

it('tests a position against bounds that cross the antimeridian', () => {
  expect(isInBoundingBox([179, 52, -179, 53], 52.5, -179.5)).toBe(true);
  expect(isInBoundingBox([179, 52, -179, 53], 52.5, 0)).toBe(false);
});

it('rounds the facility cell index of a western longitude toward the west', () => {
  expect(getFacilityCellIndex(37.501, -122.501)).toEqual({ latIndex: 4_500, lonIndex: -14_701 });
});
