import type { TileIndex } from '@drone-airspace/contract';

import { interpolatePosition } from '../airspace/feature-geometry';
import { projectCoordinate } from '../geo/projection';
import type { AreaExtent } from './offline-area';

const TILE_SIZE_PX = 256;

/** The position and the size are fractions of the thumbnail's side. */
interface ThumbnailTile extends TileIndex {
  left: number;
  top: number;
  size: number;
}

/** Returns the pixel of a position in `bbox` on the only tile of zoom 0. */
function projectToWorld({ bbox }: AreaExtent, fraction: number) {
  const camera = { center: { lat: 0, lon: 0 }, zoom: 0, headingDeg: 0 };
  const viewport = { camera, width: TILE_SIZE_PX, height: TILE_SIZE_PX };
  return projectCoordinate(viewport, interpolatePosition(bbox, fraction, fraction));
}

function listCoveringIndices(start: number, length: number): number[] {
  return [...new Set([Math.floor(start), Math.floor(start + length)])];
}

/** Lists the tiles, at most four, that show a square at the area's center. */
export function listThumbnailTiles(extent: AreaExtent): ThumbnailTile[] {
  const center = projectToWorld(extent, 0.5);
  const corner = projectToWorld(extent, 0);
  const sidePx = 2 * Math.min(Math.abs(center.x - corner.x), Math.abs(center.y - corner.y));
  const fitZoom = Math.floor(Math.log2(TILE_SIZE_PX / sidePx));
  const z = Math.max(extent.minZoom, Math.min(extent.maxZoom, fitZoom));

  // From here on, lengths are in tiles of zoom `z`.
  const scale = 2 ** z / TILE_SIZE_PX;
  const side = Math.min(1, sidePx * scale);
  const left = center.x * scale - side / 2;
  const top = center.y * scale - side / 2;
  return listCoveringIndices(left, side).flatMap((x) =>
    listCoveringIndices(top, side).map((y) => ({
      z,
      x: (x + 2 ** z) % 2 ** z,
      y,
      left: (x - left) / side,
      top: (y - top) / side,
      size: 1 / side,
    })),
  );
}
