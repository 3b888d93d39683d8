import type { TilePackage } from '@drone-airspace/contract';

import { listAreaPackages, type AreaExtent } from './offline-area';

type TileCheck = (tilePackage: TilePackage) => boolean;

/** Returns the highest zoom with any tiles, and the highest without a gap, which fills the gaps. */
function listAreaZooms(extent: AreaExtent, hasTiles: TileCheck): number[] {
  const tilePackages = listAreaPackages(extent);
  const storedZooms = tilePackages.filter(hasTiles).map(({ zoom }) => zoom);
  const gapZooms = new Set(tilePackages.filter((item) => !hasTiles(item)).map(({ zoom }) => zoom));
  const completeZooms = storedZooms.filter((zoom) => !gapZooms.has(zoom));
  return [...completeZooms.slice(-1), ...storedZooms.slice(-1)];
}

/**
 * Lists the `maxZoom` of each tile overlay, from bottom to top. A native overlay enlarges the tiles
 * of its own `maxZoom` at every higher zoom, but looks only three levels down for a missing tile.
 * With one overlay, an area with less detail than another would vanish on zooming in.
 */
export function listOverlayZooms(extents: readonly AreaExtent[], hasTiles: TileCheck): number[] {
  const zooms = new Set(extents.flatMap((extent) => listAreaZooms(extent, hasTiles)));
  return [...zooms].sort((first, second) => first - second);
}
