import { Paths } from 'expo-file-system';
import { useMemo } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { Polygon as NativePolygon, Polyline as NativePolyline, UrlTile } from 'react-native-maps';

import type {
  PatternOverlayProps,
  PolygonProps,
  PolylineProps,
  TileOverlayProps,
} from '../../services/map';
import { convertUriToPath } from '../file-uri';
import { useDrawOrderKey } from './draw-order';
import { convertToLatLng } from './lat-lng';

/** Google Maps draws every polygon at z-index 0. */
const RASTER_Z_INDEX = { belowTiles: -100, tiles: -50, aboveTiles: -1 };
const MIN_POLYLINE_Z_INDEX = 1;

export function Polyline({ coordinates, color, width, dashPattern, zIndex = 0 }: PolylineProps) {
  const drawOrderKey = useDrawOrderKey('polyline');
  const nativeCoordinates = useMemo(() => coordinates.map(convertToLatLng), [coordinates]);
  // Android takes dash lengths in physical pixels.
  const dashScale = Platform.OS === 'android' ? PixelRatio.get() : 1;

  return (
    <NativePolyline
      // Android ignores the removal of a dash pattern.
      key={`${drawOrderKey}:${dashPattern ? 'dashed' : 'solid'}`}
      coordinates={nativeCoordinates}
      strokeColor={color}
      strokeWidth={width}
      // With a round cap, Android draws each dash as a dot.
      lineCap={dashPattern ? 'butt' : 'round'}
      lineDashPattern={dashPattern?.map((length) => length * dashScale)}
      zIndex={Platform.OS === 'android' ? MIN_POLYLINE_Z_INDEX + zIndex : undefined}
    />
  );
}

export function Polygon({ coordinates, holes, fillColor }: PolygonProps) {
  const drawOrderKey = useDrawOrderKey('polygon');
  const nativeCoordinates = useMemo(() => coordinates.map(convertToLatLng), [coordinates]);
  // Android keeps the previous holes unless it receives an empty list.
  const nativeHoles = useMemo(
    () => (holes ?? []).map((hole) => hole.map(convertToLatLng)),
    [holes],
  );

  return (
    <NativePolygon
      key={drawOrderKey}
      coordinates={nativeCoordinates}
      holes={nativeHoles}
      fillColor={fillColor}
      strokeColor="transparent"
      strokeWidth={0}
    />
  );
}

/** Unlike `LocalTile`, an offline `UrlTile` enlarges tiles beyond the highest stored zoom. */
function buildOfflineTileProps(directoryUri: string) {
  const baseUri = directoryUri.replace(/\/$/, '');
  return {
    offlineMode: true,
    tileCachePath: convertUriToPath(baseUri),
    // Never requested in offline mode, but Android requires a valid URL.
    urlTemplate: `${baseUri}/{z}/{x}/{y}`,
    tileSize: 256,
  };
}

function StoredTiles({ directoryUri, maxZoom }: TileOverlayProps) {
  const drawOrderKey = useDrawOrderKey('tile');
  return (
    <UrlTile
      key={drawOrderKey}
      {...buildOfflineTileProps(directoryUri)}
      maximumNativeZ={maxZoom}
      zIndex={RASTER_Z_INDEX.tiles + maxZoom}
    />
  );
}

export function TileOverlay(props: TileOverlayProps) {
  // Android reads both values only at mount.
  return <StoredTiles key={`${props.directoryUri}:${props.maxZoom}`} {...props} />;
}

/** A template without placeholders names the same file for every tile. */
export function PatternOverlay({ imageUri, layer }: PatternOverlayProps) {
  const drawOrderKey = useDrawOrderKey(layer);
  return (
    <UrlTile
      key={`${drawOrderKey}:${imageUri}`}
      urlTemplate={imageUri}
      tileSize={256}
      zIndex={RASTER_Z_INDEX[layer]}
    />
  );
}

/** Apple Maps has no map type `none`. An overlay without tiles replaces its content instead. */
export function BlankBaseMap() {
  useDrawOrderKey('blank');
  return (
    <UrlTile {...buildOfflineTileProps(`${Paths.cache.uri}blank-tiles`)} shouldReplaceMapContent />
  );
}
