import { RADIANS_PER_DEGREE } from './geodesy';

/** Screen values are in points, with the origin at the top left. */
export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** The coordinate of each edge. */
export interface Rect {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export function createViewRect({ width, height }: Size): Rect {
  return { left: 0, top: 0, right: width, bottom: height };
}

export function createCenteredRect({ x, y }: Point, { width, height }: Size): Rect {
  return { left: x - width / 2, top: y - height / 2, right: x + width / 2, bottom: y + height / 2 };
}

export function createSquare(center: Point, halfSide: number): Rect {
  return createCenteredRect(center, { width: 2 * halfSide, height: 2 * halfSide });
}

export function getShorterSide({ left, top, right, bottom }: Rect): number {
  return Math.min(right - left, bottom - top);
}

export function getRectCenter({ left, top, right, bottom }: Rect): Point {
  return { x: (left + right) / 2, y: (top + bottom) / 2 };
}

/** A negative `margin` shrinks `rect`, at most to its center. */
export function expandRect(rect: Rect, margin: number): Rect {
  return createCenteredRect(getRectCenter(rect), {
    width: Math.max(0, rect.right - rect.left + 2 * margin),
    height: Math.max(0, rect.bottom - rect.top + 2 * margin),
  });
}

export function computeBoundingRect(points: readonly Point[]): Rect {
  const xValues = points.map((point) => point.x);
  const yValues = points.map((point) => point.y);
  return {
    left: Math.min(...xValues),
    top: Math.min(...yValues),
    right: Math.max(...xValues),
    bottom: Math.max(...yValues),
  };
}

/** Rotates about the origin. */
export function rotateClockwise({ x, y }: Point, angleDeg: number): Point {
  const sine = Math.sin(angleDeg * RADIANS_PER_DEGREE);
  const cosine = Math.cos(angleDeg * RADIANS_PER_DEGREE);
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

export function computePointDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

export function containsPoint(rect: Rect, { x, y }: Point): boolean {
  return x >= rect.left && x <= rect.right && y >= rect.top && y <= rect.bottom;
}

export function containsRect(outer: Rect, { left, top, right, bottom }: Rect): boolean {
  return left >= outer.left && right <= outer.right && top >= outer.top && bottom <= outer.bottom;
}

export function intersectsRect(rect: Rect, { left, top, right, bottom }: Rect): boolean {
  return rect.left < right && left < rect.right && rect.top < bottom && top < rect.bottom;
}

export function intersectsAnyRect(rect: Rect, otherRects: readonly Rect[]): boolean {
  return otherRects.some((otherRect) => intersectsRect(rect, otherRect));
}

export function computeOverlapArea(rect: Rect, { left, top, right, bottom }: Rect): number {
  const width = Math.min(rect.right, right) - Math.max(rect.left, left);
  const height = Math.min(rect.bottom, bottom) - Math.max(rect.top, top);
  return Math.max(0, width) * Math.max(0, height);
}

/** Moves a point outside `rect` to its edge, along the line to its center. */
export function clampPointToRect(rect: Rect, point: Point): Point {
  if (containsPoint(rect, point)) return point;
  const center = getRectCenter(rect);
  const deltaX = point.x - center.x;
  const deltaY = point.y - center.y;
  const fraction = Math.min(
    deltaX === 0 ? 1 : (rect.right - center.x) / Math.abs(deltaX),
    deltaY === 0 ? 1 : (rect.bottom - center.y) / Math.abs(deltaY),
  );
  return { x: center.x + deltaX * fraction, y: center.y + deltaY * fraction };
}
