import type { Coordinate, MapCamera } from '../core/geo/coordinate';

const CONTIGUOUS_US_CAMERA: MapCamera = { center: { lat: 39, lon: -97 }, zoom: 3.2, headingDeg: 0 };

/** Returns a north-up camera on `center`, or an overview while no position is known. */
export function createInitialCamera(
  center: Coordinate | null | undefined,
  zoom: number,
): MapCamera {
  return center ? { center, zoom, headingDeg: 0 } : CONTIGUOUS_US_CAMERA;
}
