import { getThreatRank } from '../../../core/descriptions/target-status';
import type { Coordinate } from '../../../core/geo/coordinate';
import { RADIANS_PER_DEGREE } from '../../../core/geo/geodesy';
import { projectCoordinate, type Viewport } from '../../../core/geo/projection';
import {
  clampPointToRect,
  computePointDistance,
  containsPoint,
  createSquare,
  expandRect,
  getRectCenter,
  intersectsAnyRect,
  rotateClockwise,
  type Point,
} from '../../../core/geo/screen-geometry';
import type { Target } from '../../../core/traffic/target';
import type { VisibleArea } from './visible-area';

const MAX_POINTER_COUNT = 10;
/** From a pointer's center to the edge of the visible area. */
const EDGE_MARGIN = 26;
/** From a pointer's center to that of a symbol or of another pointer. */
const MIN_SPACING = 38;
/** To leave a covered area, a pointer moves inward in steps of this many points. */
const STEP_LENGTH = 4;
/** Farther from the edge, a pointer could appear on the wrong side of the ownship. */
const MAX_INWARD_RATIO = 0.6;
/** To clear a symbol, a pointer moves along the edge by one of these angles about the center. */
const SHIFT_ANGLES_DEG = [0, -8, 8, -16, 16, -24, 24];

export interface EdgePointerLayout {
  target: Target;
  point: Point;
  /** The direction to the target, clockwise from the top of the screen. */
  angleDeg: number;
}

interface PointerScene {
  viewport: Viewport;
  visibleArea: VisibleArea;
  referencePositions: readonly Coordinate[];
}

function isPointVisible({ bounds, coveredRects }: VisibleArea, point: Point): boolean {
  return containsPoint(bounds, point) && !coveredRects.some((rect) => containsPoint(rect, point));
}

function isClearOfPoints(point: Point, otherPoints: readonly Point[]): boolean {
  return otherPoints.every((otherPoint) => computePointDistance(point, otherPoint) >= MIN_SPACING);
}

/** Returns the first position from `start` toward the center at which a pointer is not covered. */
function findUncoveredPoint(start: Point, { bounds, coveredRects }: VisibleArea): Point {
  const edgePoint = clampPointToRect(expandRect(bounds, -EDGE_MARGIN), start);
  const center = getRectCenter(bounds);
  const lineLength = computePointDistance(edgePoint, center);
  for (let distance = 0; distance < lineLength * MAX_INWARD_RATIO; distance += STEP_LENGTH) {
    const fraction = distance / lineLength;
    const point = {
      x: edgePoint.x + (center.x - edgePoint.x) * fraction,
      y: edgePoint.y + (center.y - edgePoint.y) * fraction,
    };
    if (!intersectsAnyRect(createSquare(point, EDGE_MARGIN), coveredRects)) return point;
  }
  return edgePoint;
}

function findPointerPoint(
  targetPoint: Point,
  visibleArea: VisibleArea,
  symbolPoints: readonly Point[],
): Point {
  const center = getRectCenter(visibleArea.bounds);
  const offset = { x: targetPoint.x - center.x, y: targetPoint.y - center.y };
  for (const angleDeg of SHIFT_ANGLES_DEG) {
    const { x, y } = rotateClockwise(offset, angleDeg);
    const point = findUncoveredPoint({ x: center.x + x, y: center.y + y }, visibleArea);
    if (isClearOfPoints(point, symbolPoints)) return point;
  }
  return findUncoveredPoint(targetPoint, visibleArea);
}

/** Returns a pointer for each threat that is not visible, unless a higher threat's is there. */
export function layOutEdgePointers(
  targets: readonly Target[],
  { viewport, visibleArea, referencePositions }: PointerScene,
): EdgePointerLayout[] {
  const symbolPoints = referencePositions.map((position) => projectCoordinate(viewport, position));
  const hiddenThreats = [];
  for (const target of targets) {
    if (target.position === null || getThreatRank(target) === 0) continue;
    const targetPoint = projectCoordinate(viewport, target.position);
    if (isPointVisible(visibleArea, targetPoint)) symbolPoints.push(targetPoint);
    else hiddenThreats.push({ target, targetPoint });
  }
  hiddenThreats.sort((first, second) => getThreatRank(second.target) - getThreatRank(first.target));

  const pointers: EdgePointerLayout[] = [];
  for (const { target, targetPoint } of hiddenThreats.slice(0, MAX_POINTER_COUNT)) {
    const point = findPointerPoint(targetPoint, visibleArea, symbolPoints);
    const pointerPoints = pointers.map((pointer) => pointer.point);
    if (!isClearOfPoints(point, pointerPoints)) continue;
    const angleRad = Math.atan2(targetPoint.x - point.x, point.y - targetPoint.y);
    pointers.push({ target, point, angleDeg: angleRad / RADIANS_PER_DEGREE });
  }
  return pointers;
}
