import type { BoundingBox } from './cell-grid';

export const MIN_TILE_ZOOM = 8;
export const MAX_TILE_ZOOM = 14;

/** USGS Topo tiles average 19 to 33 kB at these zooms. */
const ESTIMATED_TILE_SIZE_BYTES = 25_000;

/** A Web Mercator tile, with the origin at the top left. */
export interface TileIndex {
  z: number;
  x: number;
  y: number;
}

/** A square block of tiles. `column` and `row` count blocks from the top left. */
export interface TilePackage {
  zoom: number;
  column: number;
  row: number;
}

interface TileDownloadEstimate {
  /** Packages download whole, so this includes their tiles outside the requested box. */
  tileCount: number;
  sizeBytes: number;
}

/** Low zooms have smaller packages, because an area covers only a few of their tiles. */
function getTilesPerPackageSide(zoom: number): number {
  if (zoom <= 10) return 2;
  return zoom <= 12 ? 4 : 8;
}

/** Returns the number of package columns, which equals the number of rows. */
export function getTilePackageGridSize(zoom: number): number {
  return 2 ** zoom / getTilesPerPackageSide(zoom);
}

/** Returns the package that contains a position. */
export function getTilePackage(lat: number, lon: number, zoom: number): TilePackage {
  const gridSize = getTilePackageGridSize(zoom);
  const computeIndex = (fraction: number) =>
    Math.max(0, Math.min(gridSize - 1, Math.floor(fraction * gridSize)));
  const mercatorY = Math.asinh(Math.tan((lat * Math.PI) / 180)) / Math.PI;
  return { zoom, column: computeIndex((lon + 180) / 360), row: computeIndex((1 - mercatorY) / 2) };
}

export function getPackageOfTile({ z, x, y }: TileIndex): TilePackage {
  const side = getTilesPerPackageSide(z);
  return { zoom: z, column: Math.floor(x / side), row: Math.floor(y / side) };
}

/** Lists the packages that cover `bounds` from `minZoom` to `maxZoom`, lowest zoom first. */
export function listTilePackages(
  [west, south, east, north]: Readonly<BoundingBox>,
  minZoom: number,
  maxZoom: number,
): TilePackage[] {
  const tilePackages: TilePackage[] = [];
  for (let zoom = minZoom; zoom <= maxZoom; zoom += 1) {
    const gridSize = getTilePackageGridSize(zoom);
    const first = getTilePackage(north, west, zoom);
    const last = getTilePackage(south, east, zoom);
    const lastUnwrappedColumn = east < west ? last.column + gridSize : last.column;
    for (let column = first.column; column <= lastUnwrappedColumn; column += 1) {
      for (let row = first.row; row <= last.row; row += 1) {
        tilePackages.push({ zoom, column: column % gridSize, row });
      }
    }
  }
  return tilePackages;
}

/** Lists the tiles of a block. Its archive omits those that the map source does not have. */
export function listPackageTiles({ zoom, column, row }: TilePackage): TileIndex[] {
  const side = getTilesPerPackageSide(zoom);
  return Array.from({ length: side * side }, (_, index) => ({
    z: zoom,
    x: column * side + Math.floor(index / side),
    y: row * side + (index % side),
  }));
}

export function estimateTileDownload(tilePackages: readonly TilePackage[]): TileDownloadEstimate {
  const tileCount = tilePackages.reduce(
    (count, { zoom }) => count + getTilesPerPackageSide(zoom) ** 2,
    0,
  );
  return { tileCount, sizeBytes: tileCount * ESTIMATED_TILE_SIZE_BYTES };
}

/** The name has no extension, as the map view requires. The content is JPEG or PNG. */
export function getTileEntryName({ z, x, y }: TileIndex): string {
  return `${z}/${x}/${y}`;
}

/** Returns an identifier that is safe as a file name, such as `13-164-396`. */
export function getTilePackageId({ zoom, column, row }: TilePackage): string {
  return `${zoom}-${column}-${row}`;
}

/** The server answers 404 for a package in which the map source has no tile. */
export function getTilePackagePath({ zoom, column, row }: TilePackage): string {
  return `/v1/tiles/${zoom}/${column}/${row}.zip`;
}
