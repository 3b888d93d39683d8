/**
 * A frame is the selection rectangle on a north-up map, in points from the center of the view. A
 * resized view keeps its center, so the frame then still selects the same ground.
 */
import type { BoundingBox } from '@drone-airspace/contract';

import type { Coordinate, MapCamera } from '../geo/coordinate';
import { computeDistanceNm } from '../geo/geodesy';
import {
  computePointsPerNm,
  fitCamera,
  projectCoordinate,
  unprojectPoint,
} from '../geo/projection';
import {
  computeBoundingRect,
  createCenteredRect,
  getRectCenter,
  type Point,
  type Rect,
} from '../geo/screen-geometry';
import { METERS_PER_NM } from '../units/conversions';

export const MAX_AREA_SIDE_KM = 100;
/** Keeps the touch targets of the corners apart. */
const MIN_FRAME_SIDE = 56;
const MAX_FIT_ZOOM = 18;
const KM_PER_NM = METERS_PER_NM / 1000;
/** A view without a size has its origin at the camera's center. */
export const CENTERED_VIEW = { width: 0, height: 0 };

export interface Corner {
  xEdge: 'left' | 'right';
  yEdge: 'top' | 'bottom';
}

export interface AreaSelection {
  bbox: BoundingBox;
  widthKm: number;
  heightKm: number;
  isTooLarge: boolean;
}

/** The minimum prevails on a map that is zoomed far out, where the selection is then too large. */
function limitSide(side: number, frame: Rect, camera: MapCamera): number {
  const { lat } = unprojectPoint({ camera, ...CENTERED_VIEW }, getRectCenter(frame));
  const maxSide = (MAX_AREA_SIDE_KM / KM_PER_NM) * computePointsPerNm(lat, camera.zoom);
  return Math.max(MIN_FRAME_SIDE, Math.min(maxSide, side));
}

/** Shrinks `frame` around its center to the largest area that can be downloaded. */
export function limitFrame(frame: Rect, camera: MapCamera): Rect {
  return createCenteredRect(getRectCenter(frame), {
    width: limitSide(frame.right - frame.left, frame, camera),
    height: limitSide(frame.bottom - frame.top, frame, camera),
  });
}

/** Moves one corner within `freeArea` and the size limits. The opposite corner stays. */
export function moveCorner(
  frame: Rect,
  { corner, translation }: { corner: Corner; translation: Point },
  { camera, freeArea }: { camera: MapCamera; freeArea: Rect },
): Rect {
  const { left, top, right, bottom } = frame;
  const x = Math.max(freeArea.left, Math.min(freeArea.right, frame[corner.xEdge] + translation.x));
  const y = Math.max(freeArea.top, Math.min(freeArea.bottom, frame[corner.yEdge] + translation.y));
  return {
    left: corner.xEdge === 'left' ? right - limitSide(right - x, frame, camera) : left,
    right: corner.xEdge === 'right' ? left + limitSide(x - left, frame, camera) : right,
    top: corner.yEdge === 'top' ? bottom - limitSide(bottom - y, frame, camera) : top,
    bottom: corner.yEdge === 'bottom' ? top + limitSide(y - top, frame, camera) : bottom,
  };
}

/** The width is measured through the center. The limit applies to whole kilometers, as shown. */
export function computeSelection(frame: Rect, camera: MapCamera): AreaSelection {
  const viewport = { camera, ...CENTERED_VIEW };
  const northwest = unprojectPoint(viewport, { x: frame.left, y: frame.top });
  const southeast = unprojectPoint(viewport, { x: frame.right, y: frame.bottom });
  const center = unprojectPoint(viewport, getRectCenter(frame));
  const widthNm = (frame.right - frame.left) / computePointsPerNm(center.lat, camera.zoom);
  const widthKm = widthNm * KM_PER_NM;
  const heightKm = computeDistanceNm(northwest, { ...northwest, lat: southeast.lat }) * KM_PER_NM;
  return {
    bbox: [northwest.lon, southeast.lat, southeast.lon, northwest.lat],
    widthKm,
    heightKm,
    isTooLarge: Math.round(Math.max(widthKm, heightKm)) > MAX_AREA_SIDE_KM,
  };
}

/** Returns the camera and the frame that select `bbox` and fill `area`. */
export function fitSelection([west, south, east, north]: BoundingBox, area: Rect) {
  const corners: [Coordinate, Coordinate] = [
    { lat: north, lon: west },
    { lat: south, lon: east },
  ];
  const fit = { size: CENTERED_VIEW, area, headingDeg: 0, maxZoom: MAX_FIT_ZOOM };
  const camera = fitCamera(corners, fit);
  const points = corners.map((corner) => projectCoordinate({ camera, ...CENTERED_VIEW }, corner));
  return { camera, frame: computeBoundingRect(points) };
}

export function formatSelectionSize({ widthKm, heightKm }: AreaSelection): string {
  const fractionDigits = Math.min(widthKm, heightKm) < 3 ? 1 : 0;
  return `${widthKm.toFixed(fractionDigits)} × ${heightKm.toFixed(fractionDigits)} km`;
}
