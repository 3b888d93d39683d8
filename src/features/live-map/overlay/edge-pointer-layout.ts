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
  type Point,
} from '../../../core/geo/screen-geometry';
import type { Target } from '../../../core/traffic/target';
import type { VisibleArea } from './visible-area';

const MAX_POINTER_COUNT = 10;
/** From a pointer's center to the edge of the visible area. */
const EDGE_MARGIN = 26;
/** From a pointer's center to that of a symbol or of another pointer. */
const MIN_SPACING = 38;
/** A pointer moves inward in steps of this many points. */
const STEP_LENGTH = 4;
/** A pointer that needs more steps to clear the symbols stays at the edge instead. */
const MAX_STEP_COUNT = 20;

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

function listLinePoints(start: Point, end: Point): Point[] {
  const lineLength = computePointDistance(start, end);
  return Array.from({ length: Math.ceil(lineLength / STEP_LENGTH) }, (_, index) => {
    const fraction = (index * STEP_LENGTH) / lineLength;
    return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
  });
}

/** Returns the outermost free position on the line from `targetPoint` to the center. */
function findPointerPoint(
  targetPoint: Point,
  { bounds, coveredRects }: VisibleArea,
  symbolPoints: readonly Point[],
): Point {
  const edgePoint = clampPointToRect(expandRect(bounds, -EDGE_MARGIN), targetPoint);
  const candidates = listLinePoints(edgePoint, getRectCenter(bounds))
    .filter((point) => !intersectsAnyRect(createSquare(point, EDGE_MARGIN), coveredRects))
    .slice(0, MAX_STEP_COUNT);
  return (
    candidates.find((point) => isClearOfPoints(point, symbolPoints)) ?? candidates[0] ?? edgePoint
  );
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
