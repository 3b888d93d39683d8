import { getThreat } from '../../../core/descriptions/target-status';
import { RADIANS_PER_DEGREE } from '../../../core/geo/geodesy';
import { projectCoordinate, type Viewport } from '../../../core/geo/projection';
import {
  computeEdgeIntersection,
  containsPoint,
  expandRect,
  type Point,
  type Rect,
} from '../../../core/geo/screen-geometry';
import type { Target } from '../../../core/traffic/target';

const MAX_POINTER_COUNT = 6;
const EDGE_MARGIN = 26;
const MIN_POINTER_SPACING = 30;

export interface EdgePointerLayout {
  target: Target;
  point: Point;
  /** The direction to the target, clockwise from the top of the screen. */
  angleDeg: number;
}

/**
 * Returns a pointer for each threat outside `freeArea`, unless a higher threat's pointer is there.
 * `controlsArea` is the corner at the bottom right, which counts as outside.
 */
export function layOutEdgePointers(
  targets: readonly Target[],
  viewport: Viewport,
  freeArea: Rect,
  controlsArea: Rect | null,
): EdgePointerLayout[] {
  const edgeRect = expandRect(freeArea, -EDGE_MARGIN);
  const pointers: EdgePointerLayout[] = [];

  for (const target of targets) {
    if (pointers.length === MAX_POINTER_COUNT) break;
    if (target.position === null || getThreat(target) === null) continue;
    const targetPoint = projectCoordinate(viewport, target.position);
    const isCovered = controlsArea !== null && containsPoint(controlsArea, targetPoint);
    if (containsPoint(freeArea, targetPoint) && !isCovered) continue;

    const edgePoint = isCovered ? targetPoint : computeEdgeIntersection(edgeRect, targetPoint);
    const isBesideControls = controlsArea !== null && edgePoint.y > controlsArea.top - EDGE_MARGIN;
    const x = isBesideControls
      ? Math.min(edgePoint.x, controlsArea.left - EDGE_MARGIN)
      : edgePoint.x;
    const { y } = edgePoint;
    if (pointers.some(({ point }) => Math.hypot(point.x - x, point.y - y) < MIN_POINTER_SPACING))
      continue;

    const angleDeg = Math.atan2(targetPoint.x - x, y - targetPoint.y) / RADIANS_PER_DEGREE;
    pointers.push({ target, point: { x, y }, angleDeg });
  }
  return pointers;
}
