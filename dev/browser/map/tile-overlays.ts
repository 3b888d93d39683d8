import { addProtocol } from 'maplibre-gl';
import { useEffect, useId } from 'react';

import type { PatternOverlayProps, TileOverlayProps } from '../../../src/services/map';
import { RASTER_ANCHOR_IDS } from './base-style';
import { useLoadedMap } from './map-context';

const TILE_PROTOCOL = 'stored-tile';
const TILE_URL_PREFIX = `${TILE_PROTOCOL}://`;
const MAX_PATTERN_ZOOM = 22;

export function registerTileProtocol(readTile: (uri: string) => Uint8Array | undefined): void {
  addProtocol(TILE_PROTOCOL, ({ url }) => {
    // MapLibre draws an empty response as a transparent tile.
    const content = readTile(url.slice(TILE_URL_PREFIX.length)) ?? new Uint8Array();
    return Promise.resolve({ data: content.slice().buffer });
  });
}

function useRasterLayer(urlTemplate: string, maxZoom: number, anchorId: string): void {
  const { map } = useLoadedMap();
  const id = useId();
  useEffect(() => {
    map.addSource(id, { type: 'raster', tiles: [urlTemplate], tileSize: 256, maxzoom: maxZoom });
    map.addLayer(
      { id, type: 'raster', source: id, paint: { 'raster-fade-duration': 0 } },
      anchorId,
    );
    return () => void map.removeLayer(id).removeSource(id);
  }, [map, id, urlTemplate, maxZoom, anchorId]);
}

export function TileOverlay({ directoryUri, maxZoom }: TileOverlayProps) {
  useRasterLayer(`${TILE_URL_PREFIX}${directoryUri}/{z}/{x}/{y}`, maxZoom, RASTER_ANCHOR_IDS.tiles);
  return null;
}

export function PatternOverlay({ imageUri, layer }: PatternOverlayProps) {
  useRasterLayer(imageUri, MAX_PATTERN_ZOOM, RASTER_ANCHOR_IDS[layer]);
  return null;
}
