import type { Coordinate } from '../../../core/geo/coordinate';
import { computeDestination, normalizeSignedAngleDeg } from '../../../core/geo/geodesy';
import { projectCoordinate, type Viewport } from '../../../core/geo/projection';
import { createCenteredRect, type Rect, type Size } from '../../../core/geo/screen-geometry';
import type { TargetMarker } from '../layers/select-markers';
import { getSymbolRadius } from '../layers/symbol-radius';

/** In points, between a symbol and its label. */
const SYMBOL_GAP = 3;
const RING_STEP_DEG = 15;

export interface LabelCandidate {
  coordinate: Coordinate;
  offsetX: number;
  offsetY: number;
  rect: Rect;
}

/** Returns positions around the symbol. Those behind it, clear of its vector, come first. */
export function listSymbolCandidates(
  marker: TargetMarker,
  size: Size,
  { camera }: Viewport,
): LabelCandidate[] {
  const screenTrackDeg = normalizeSignedAngleDeg((marker.target.trackDeg ?? 0) - camera.headingDeg);
  const clearance = getSymbolRadius(marker) + SYMBOL_GAP;
  const behindY = (Math.abs(screenTrackDeg) > 90 ? -1 : 1) * (clearance + size.height / 2);
  const cornerX = size.width / 2;
  const sideX = cornerX + clearance;
  const shiftX = Math.max(0, cornerX - clearance);
  const offsets = [
    { x: 0, y: behindY },
    { x: -shiftX, y: behindY },
    { x: shiftX, y: behindY },
    { x: 0, y: -behindY },
    { x: sideX, y: 0 },
    { x: -sideX, y: 0 },
    { x: -shiftX, y: -behindY },
    { x: shiftX, y: -behindY },
    { x: -cornerX, y: behindY },
    { x: cornerX, y: behindY },
    { x: -cornerX, y: -behindY },
    { x: cornerX, y: -behindY },
  ];
  return offsets.map(({ x, y }) => ({
    coordinate: marker.position,
    offsetX: x,
    offsetY: y,
    rect: createCenteredRect({ x: marker.point.x + x, y: marker.point.y + y }, size),
  }));
}

interface RingAnchor {
  center: Coordinate;
  radiusNm: number;
  /** Clockwise from the top of the screen. */
  preferredAngleDeg: number;
}

/** Returns positions along the ring, nearest to the preferred one first. */
export function listRingCandidates(
  { center, radiusNm, preferredAngleDeg }: RingAnchor,
  size: Size,
  viewport: Viewport,
): LabelCandidate[] {
  const preferredBearingDeg = viewport.camera.headingDeg + preferredAngleDeg;
  return Array.from({ length: 360 / RING_STEP_DEG }, (_, index) => {
    const offsetDeg = (index % 2 === 0 ? 1 : -1) * Math.ceil(index / 2) * RING_STEP_DEG;
    const coordinate = computeDestination(center, radiusNm, preferredBearingDeg + offsetDeg);
    const rect = createCenteredRect(projectCoordinate(viewport, coordinate), size);
    return { coordinate, offsetX: 0, offsetY: 0, rect };
  });
}
