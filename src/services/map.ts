import type { ComponentType, ReactNode, Ref } from 'react';

import type { Coordinate, MapCamera } from '../core/geo/coordinate';
import type { ThemeName } from '../core/settings/settings';

export interface MapViewHandle {
  moveCamera: (camera: MapCamera, durationMs: number) => void;
}

/** The view fills its parent. Gestures pan and zoom; only `moveCamera` rotates. */
export interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  initialCamera: MapCamera;
  /** With `none`, only tile overlays are drawn under the shapes. */
  mapType: 'standard' | 'satellite' | 'hybrid' | 'none';
  themeName: ThemeName;
  /** Height of the controls over the bottom edge, which the map's legal notice stays above. */
  attributionInset?: number;
  /** Runs once the map can draw. Android may never get there when its first launch is offline. */
  onLoad?: () => void;
  /** Runs repeatedly while the camera moves. */
  onCameraMove?: (camera: MapCamera) => void;
  onCameraIdle?: (camera: MapCamera) => void;
  /** Runs when the user drags the map. */
  onPan?: () => void;
  /** Does not run for a press on a marker that has `onPress`. */
  onPress?: (coordinate: Coordinate) => void;
  children?: ReactNode;
}

/** A view of fixed size, centered on `coordinate`, that stays upright when the map rotates. */
export interface MarkerProps {
  coordinate: Coordinate;
  width: number;
  height: number;
  /** Shifts the view right and down, in points. */
  offsetX?: number;
  offsetY?: number;
  /** Points the top of the view in this true direction instead. */
  headingDeg?: number;
  /** Must change whenever `children` look different, because Android draws them to a bitmap. */
  contentKey: string;
  zIndex?: number;
  accessibilityLabel?: string;
  onPress?: () => void;
  children: ReactNode;
}

export interface PolylineProps {
  coordinates: readonly Coordinate[];
  color: string;
  width: number;
  /** Dash and gap lengths, in points. */
  dashPattern?: readonly [number, number];
  zIndex?: number;
}

/** A fill below all polylines. Borders are polylines, because Android cannot dash a polygon. */
export interface PolygonProps {
  coordinates: readonly Coordinate[];
  holes?: readonly (readonly Coordinate[])[];
  fillColor: string;
}

/** Of several overlays, mounted by rising `maxZoom`, the last is on top. */
export interface TileOverlayProps {
  /** URI of a directory that holds 256 px tiles as `{z}/{x}/{y}`, without file extensions. */
  directoryUri: string;
  /** The highest stored zoom. Its tiles are enlarged beyond it. */
  maxZoom: number;
}

/** Repeats one image as every tile of the map, below all shapes. */
export interface PatternOverlayProps {
  /** URI of a 256 px PNG file. */
  imageUri: string;
  layer: 'belowTiles' | 'aboveTiles';
}

export interface MapComponents {
  MapView: ComponentType<MapViewProps>;
  Marker: ComponentType<MarkerProps>;
  Polyline: ComponentType<PolylineProps>;
  Polygon: ComponentType<PolygonProps>;
  TileOverlay: ComponentType<TileOverlayProps>;
  PatternOverlay: ComponentType<PatternOverlayProps>;
}
