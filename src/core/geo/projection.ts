import type { BoundingBox } from '@drone-airspace/contract';

import type { Coordinate, MapCamera } from './coordinate';
import { NM_PER_DEGREE, normalizeSignedAngleDeg, RADIANS_PER_DEGREE } from './geodesy';
import {
  computeBoundingRect,
  getRectCenter,
  rotateClockwise,
  type Point,
  type Rect,
  type Size,
} from './screen-geometry';

/** The width of the Web Mercator world at zoom 0, in points. */
const WORLD_SIZE = 256;
const MAX_LATITUDE_DEG = 85.051129;
/** Content is never fitted to less than this many points, however small the free area is. */
const MIN_FIT_SIZE = 64;

export interface Viewport extends Size {
  camera: MapCamera;
}

function computePointsPerDegree(zoom: number): number {
  return (WORLD_SIZE * 2 ** zoom) / 360;
}

/** Returns the Mercator northing, in the same scale as degrees of longitude. */
function toNorthingDeg(lat: number): number {
  const clampedLat = Math.max(-MAX_LATITUDE_DEG, Math.min(MAX_LATITUDE_DEG, lat));
  return Math.asinh(Math.tan(clampedLat * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

function toLatitudeDeg(northingDeg: number): number {
  return Math.atan(Math.sinh(northingDeg * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

export function projectCoordinate(
  { camera, width, height }: Viewport,
  coordinate: Coordinate,
): Point {
  const scale = computePointsPerDegree(camera.zoom);
  const northUpOffset = {
    x: normalizeSignedAngleDeg(coordinate.lon - camera.center.lon) * scale,
    y: (toNorthingDeg(camera.center.lat) - toNorthingDeg(coordinate.lat)) * scale,
  };
  const offset = rotateClockwise(northUpOffset, -camera.headingDeg);
  return { x: width / 2 + offset.x, y: height / 2 + offset.y };
}

/**
 * Returns each vertex as `[x, y]` from the view's center, ignoring the camera's heading. The line
 * stays continuous where longitudes wrap.
 */
export function projectLineNorthUp(
  { center, zoom }: MapCamera,
  coordinates: readonly Coordinate[],
): [number, number][] {
  const scale = computePointsPerDegree(zoom);
  const centerNorthingDeg = toNorthingDeg(center.lat);
  const startLon = coordinates[0]?.lon ?? center.lon;
  const startEastingDeg = normalizeSignedAngleDeg(startLon - center.lon);
  return coordinates.map(({ lat, lon }) => [
    (startEastingDeg + normalizeSignedAngleDeg(lon - startLon)) * scale,
    (centerNorthingDeg - toNorthingDeg(lat)) * scale,
  ]);
}

export function unprojectPoint({ camera, width, height }: Viewport, { x, y }: Point): Coordinate {
  const scale = computePointsPerDegree(camera.zoom);
  const offset = rotateClockwise({ x: x - width / 2, y: y - height / 2 }, camera.headingDeg);
  return {
    lat: toLatitudeDeg(toNorthingDeg(camera.center.lat) - offset.y / scale),
    lon: normalizeSignedAngleDeg(camera.center.lon + offset.x / scale),
  };
}

/** Returns the box around the visible area. It ends at the antimeridian instead of wrapping. */
export function computeViewportBounds({ camera, width, height }: Viewport): BoundingBox {
  const scale = computePointsPerDegree(camera.zoom);
  const sine = Math.abs(Math.sin(camera.headingDeg * RADIANS_PER_DEGREE));
  const cosine = Math.abs(Math.cos(camera.headingDeg * RADIANS_PER_DEGREE));
  const halfWidthDeg = (width * cosine + height * sine) / 2 / scale;
  const halfHeightDeg = (width * sine + height * cosine) / 2 / scale;
  const northingDeg = toNorthingDeg(camera.center.lat);
  return [
    Math.max(-180, camera.center.lon - halfWidthDeg),
    toLatitudeDeg(northingDeg - halfHeightDeg),
    Math.min(180, camera.center.lon + halfWidthDeg),
    toLatitudeDeg(northingDeg + halfHeightDeg),
  ];
}

/** Returns the camera that shows `camera.center` in the middle of `area` of a view of `size`. */
export function centerCameraInArea(
  camera: MapCamera,
  { width, height }: Size,
  area: Rect,
): MapCamera {
  const areaCenter = getRectCenter(area);
  const mirroredPoint = { x: width - areaCenter.x, y: height - areaCenter.y };
  return { ...camera, center: unprojectPoint({ camera, width, height }, mirroredPoint) };
}

/** Returns the zoom at which content that measures `sizeAtZoomZero` fills `area`. */
function computeFitZoom(sizeAtZoomZero: Size, area: Rect): number {
  const widthRatio = Math.max(MIN_FIT_SIZE, area.right - area.left) / sizeAtZoomZero.width;
  const heightRatio = Math.max(MIN_FIT_SIZE, area.bottom - area.top) / sizeAtZoomZero.height;
  return Math.log2(Math.min(widthRatio, heightRatio));
}

export function computePointsPerNm(lat: number, zoom: number): number {
  return computePointsPerDegree(zoom) / (NM_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE));
}

export function computeCircleFitZoom(center: Coordinate, radiusNm: number, area: Rect): number {
  const diameter = 2 * radiusNm * computePointsPerNm(center.lat, 0);
  return computeFitZoom({ width: diameter, height: diameter }, area);
}

export interface CameraFit {
  size: Size;
  area: Rect;
  headingDeg: number;
  maxZoom: number;
}

/** Returns the closest camera that shows all `coordinates` inside `area`. */
export function fitCamera(
  coordinates: readonly [Coordinate, ...Coordinate[]],
  { size, area, headingDeg, maxZoom }: CameraFit,
): MapCamera {
  const worldViewport = {
    camera: { center: coordinates[0], zoom: 0, headingDeg },
    width: 0,
    height: 0,
  };
  const rect = computeBoundingRect(
    coordinates.map((coordinate) => projectCoordinate(worldViewport, coordinate)),
  );
  const contentSize = { width: rect.right - rect.left, height: rect.bottom - rect.top };
  const zoom = Math.min(maxZoom, computeFitZoom(contentSize, area));
  const center = unprojectPoint(worldViewport, getRectCenter(rect));
  return centerCameraInArea({ center, zoom, headingDeg }, size, area);
}
