import type { Coordinate } from '../../geo/coordinate';
import { projectCoordinate, type Viewport } from '../../geo/projection';
import {
  createCenteredRect,
  intersectsRect,
  type Rect,
  type Size,
} from '../../geo/screen-geometry';

/** The screen areas that markers occupy. An earlier marker wins over a later one. */
export interface MarkerLayout {
  viewport: Viewport;
  isRectFree: (rect: Rect) => boolean;
  /** Returns false, and reserves nothing, when the area overlaps a reserved one. */
  reserveArea: (position: Coordinate, size: Size) => boolean;
  /** Reserves an area whether or not it is free. */
  blockArea: (position: Coordinate, size: Size) => void;
}

export function createMarkerLayout(viewport: Viewport): MarkerLayout {
  const reservedRects: Rect[] = [];
  const isRectFree = (rect: Rect) => !reservedRects.some((other) => intersectsRect(rect, other));
  return {
    viewport,
    isRectFree,
    reserveArea(position, size) {
      const rect = createCenteredRect(projectCoordinate(viewport, position), size);
      const isFree = isRectFree(rect);
      if (isFree) reservedRects.push(rect);
      return isFree;
    },
    blockArea(position, size) {
      reservedRects.push(createCenteredRect(projectCoordinate(viewport, position), size));
    },
  };
}
