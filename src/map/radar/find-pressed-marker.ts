import { projectCoordinate, type Viewport } from '../../core/geo/projection';
import type { Point } from '../../core/geo/screen-geometry';
import type { MarkerProps } from '../../services/map';
import { MIN_TOUCH_SIZE } from '../../ui/tokens';

/** Of the markers whose touch area contains `point`, returns the one whose center is nearest. */
export function findPressedMarker(
  markers: Iterable<MarkerProps>,
  viewport: Viewport,
  point: Point,
): MarkerProps | null {
  let nearestMarker = null;
  let nearestDistance = Infinity;
  for (const marker of markers) {
    const { coordinate, width, height, offsetX = 0, offsetY = 0 } = marker;
    const { x, y } = projectCoordinate(viewport, coordinate);
    const distanceX = Math.abs(x + offsetX - point.x);
    const distanceY = Math.abs(y + offsetY - point.y);
    const distance = Math.hypot(distanceX, distanceY);
    const isHit =
      distanceX <= Math.max(width, MIN_TOUCH_SIZE) / 2 &&
      distanceY <= Math.max(height, MIN_TOUCH_SIZE) / 2;
    if (isHit && distance < nearestDistance) {
      nearestMarker = marker;
      nearestDistance = distance;
    }
  }
  return nearestMarker;
}
