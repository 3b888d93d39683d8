import {
  estimateTileDownload,
  getTileEntryName,
  getTilePackage,
  listPackageTiles,
  listTilePackages,
} from './tile-grid';

it('puts the tile of Palo Alto Airport in the package of its position', () => {
  const tiles = listPackageTiles(getTilePackage(37.461, -122.115, 13));

  expect(tiles.map(getTileEntryName)).toContain('13/1317/3175');
});

it.each([
  [8, 4],
  [10, 4],
  [11, 16],
  [12, 16],
  [13, 64],
  [14, 64],
])('lists distinct tiles for a package at zoom %i, %i in all', (zoom, expectedCount) => {
  const names = listPackageTiles({ zoom, column: 3, row: 5 }).map(getTileEntryName);

  expect(new Set(names).size).toBe(expectedCount);
});

it('lists every package that a box overlaps, lowest zoom first', () => {
  expect(listTilePackages([-122.2, 37.45, -122.1, 37.5], 13, 14)).toEqual([
    { zoom: 13, column: 164, row: 396 },
    { zoom: 14, column: 328, row: 793 },
    { zoom: 14, column: 329, row: 793 },
  ]);
});

it('lists the packages on both sides of the antimeridian', () => {
  const tilePackages = listTilePackages([179.9, 51.9, -179.9, 52], 8, 8);

  expect(tilePackages.map(({ column }) => column)).toEqual([127, 0]);
});

it('clamps a polar position to the edge of the grid', () => {
  expect(getTilePackage(-89, 180, 8)).toEqual({ zoom: 8, column: 127, row: 127 });
});

it('estimates the size from every tile of each package', () => {
  const estimate = estimateTileDownload([
    { zoom: 8, column: 20, row: 49 },
    { zoom: 14, column: 328, row: 793 },
  ]);

  expect(estimate).toEqual({ tileCount: 68, sizeBytes: 1_700_000 });
});
