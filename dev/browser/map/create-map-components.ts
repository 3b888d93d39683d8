import { addProtocol } from 'maplibre-gl';
import { useEffect, useId } from 'react';

import type { MapComponents, TileOverlayProps } from '../../../src/services/map';
import { TILE_ANCHOR_ID } from './base-style';
import { useLoadedMap } from './map-context';
import { MapView } from './map-view';
import { Marker } from './marker';
import { Polygon, Polyline } from './shapes';

const TILE_PROTOCOL = 'stored-tile';
const TILE_URL_PREFIX = `${TILE_PROTOCOL}://`;

function TileOverlay({ directoryUri, maxZoom }: TileOverlayProps) {
  const { map } = useLoadedMap();
  const id = useId();
  useEffect(() => {
    const tiles = [`${TILE_URL_PREFIX}${directoryUri}/{z}/{x}/{y}`];
    map.addSource(id, { type: 'raster', tiles, tileSize: 256, maxzoom: maxZoom });
    map.addLayer({ id, type: 'raster', source: id }, TILE_ANCHOR_ID);
    return () => void map.removeLayer(id).removeSource(id);
  }, [map, id, directoryUri, maxZoom]);
  return null;
}

/** `readTile` returns the content of the file at `uri`, or undefined when there is none. */
export function createMapComponents(
  readTile: (uri: string) => Uint8Array | undefined,
): MapComponents {
  addProtocol(TILE_PROTOCOL, ({ url }) => {
    // MapLibre draws an empty response as a transparent tile.
    const content = readTile(url.slice(TILE_URL_PREFIX.length)) ?? new Uint8Array();
    return Promise.resolve({ data: content.slice().buffer });
  });
  return { MapView, Marker, Polyline, Polygon, TileOverlay };
}
