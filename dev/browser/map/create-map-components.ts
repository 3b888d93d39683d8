import type { MapComponents } from '../../../src/services/map';
import { MapView } from './map-view';
import { Marker } from './marker';
import { Polygon, Polyline } from './shapes';
import { PatternOverlay, registerTileProtocol, TileOverlay } from './tile-overlays';

/** `readTile` returns the content of the file at `uri`, or undefined when there is none. */
export function createMapComponents(
  readTile: (uri: string) => Uint8Array | undefined,
): MapComponents {
  registerTileProtocol(readTile);
  return { MapView, Marker, Polyline, Polygon, TileOverlay, PatternOverlay };
}
