import type { Coordinate } from '../../../core/geo/coordinate';
import { computeDestination, normalizeSignedAngleDeg } from '../../../core/geo/geodesy';
import { projectCoordinate, type Viewport } from '../../../core/geo/projection';
import { createCenteredRect, type Rect, type Size } from '../../../core/geo/screen-geometry';
import type { TargetMarker } from '../layers/select-markers';
import { getSymbolRadius } from '../layers/symbol-radius';

/** In points, between a symbol and its label. */
const SYMBOL_GAP = 3;
/** From a ring label's preferred direction, best first. */
const RING_OFFSETS_DEG = [0, -30, 30, -60, 60, -90, 90, -120, 120, -150, 150, 180];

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
  const sideX = clearance + size.width / 2;
  const shiftX = Math.max(0, size.width / 2 - clearance);
  const offsets = [
    { x: 0, y: behindY },
    { x: -shiftX, y: behindY },
    { x: shiftX, y: behindY },
    { x: 0, y: -behindY },
    { x: sideX, y: 0 },
    { x: -sideX, y: 0 },
    { x: -shiftX, y: -behindY },
    { x: shiftX, y: -behindY },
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

export function listRingCandidates(
  { center, radiusNm, preferredAngleDeg }: RingAnchor,
  size: Size,
  viewport: Viewport,
): LabelCandidate[] {
  const preferredBearingDeg = viewport.camera.headingDeg + preferredAngleDeg;
  return RING_OFFSETS_DEG.map((offsetDeg) => {
    const coordinate = computeDestination(center, radiusNm, preferredBearingDeg + offsetDeg);
    const rect = createCenteredRect(projectCoordinate(viewport, coordinate), size);
    return { coordinate, offsetX: 0, offsetY: 0, rect };
  });
}
