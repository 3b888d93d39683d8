import type { Coordinate, MapCamera } from '../../core/geo/coordinate';
import { normalizeBearingDeg, normalizeSignedAngleDeg } from '../../core/geo/geodesy';
import { projectCoordinate, unprojectPoint } from '../../core/geo/projection';
import type { Point } from '../../core/geo/screen-geometry';

const MIN_ZOOM = 3;
const MAX_ZOOM = 20;
const MAX_CENTER_LATITUDE_DEG = 85;

/** Scales, then rotates clockwise, then translates by `x` and `y`, about the view's center. */
export interface CameraTransform extends Point {
  rotationDeg: number;
  scale: number;
}

/** Returns the position of `coordinate` relative to the view's center. */
export function projectToOffset(camera: MapCamera, coordinate: Coordinate): Point {
  return projectCoordinate({ camera, width: 0, height: 0 }, coordinate);
}

export function unprojectOffset(camera: MapCamera, offset: Point): Coordinate {
  return unprojectPoint({ camera, width: 0, height: 0 }, offset);
}

/** Returns the transform that aligns a drawing projected for `source` with the view of `target`. */
export function computeCameraTransform(source: MapCamera, target: MapCamera): CameraTransform {
  return {
    ...projectToOffset(target, source.center),
    rotationDeg: source.headingDeg - target.headingDeg,
    scale: 2 ** (target.zoom - source.zoom),
  };
}

/** Returns the camera whose content has moved by `translation`. */
export function translateCamera(camera: MapCamera, translation: Point): MapCamera {
  const { lat, lon } = unprojectOffset(camera, { x: -translation.x, y: -translation.y });
  const clampedLat = Math.max(-MAX_CENTER_LATITUDE_DEG, Math.min(MAX_CENTER_LATITUDE_DEG, lat));
  return { ...camera, center: { lat: clampedLat, lon } };
}

/** The content at `focalOffset` from the view's center stays in place. */
export function zoomCamera(camera: MapCamera, zoomChange: number, focalOffset: Point): MapCamera {
  const zoom = Math.max(MIN_ZOOM, Math.min(MAX_ZOOM, camera.zoom + zoomChange));
  const center = unprojectOffset(camera, focalOffset);
  return translateCamera({ ...camera, center, zoom }, focalOffset);
}

/** Heading and longitude take the shorter direction. */
export function interpolateCamera(start: MapCamera, end: MapCamera, fraction: number): MapCamera {
  if (fraction === 1) return end;
  const lonChangeDeg = normalizeSignedAngleDeg(end.center.lon - start.center.lon);
  const headingChangeDeg = normalizeSignedAngleDeg(end.headingDeg - start.headingDeg);
  return {
    center: {
      lat: start.center.lat + (end.center.lat - start.center.lat) * fraction,
      lon: normalizeSignedAngleDeg(start.center.lon + lonChangeDeg * fraction),
    },
    zoom: start.zoom + (end.zoom - start.zoom) * fraction,
    headingDeg: normalizeBearingDeg(start.headingDeg + headingChangeDeg * fraction),
  };
}
