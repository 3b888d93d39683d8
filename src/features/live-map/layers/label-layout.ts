import {
  computeOverlapArea,
  containsRect,
  createCenteredRect,
  intersectsRect,
  type Point,
  type Rect,
  type Size,
} from '../../../core/geo/screen-geometry';

export interface LabelRequest {
  key: string;
  anchor: Point;
  size: Size;
  /** The distance from `anchor` to the nearest edge of the label. */
  clearance: number;
  prefersAbove: boolean;
  /** Lets the label cover a soft obstacle when it has no free position. */
  isRequired: boolean;
}

interface LabelConstraints {
  bounds: Rect;
  hardObstacles: readonly Rect[];
  softObstacles: readonly Rect[];
  /** Any label covers one of these when it has no other position. */
  backgroundObstacles: readonly Rect[];
}

interface Candidate {
  offset: Point;
  rect: Rect;
}

/** Returns the offsets of the label's center from its anchor, best first. */
function listCandidateOffsets({ size, clearance, prefersAbove }: LabelRequest): Point[] {
  const y = (prefersAbove ? -1 : 1) * (clearance + size.height / 2);
  const sideX = clearance + size.width / 2;
  const shiftX = Math.max(0, size.width / 2 - clearance);
  return [
    { x: 0, y },
    { x: -shiftX, y },
    { x: shiftX, y },
    { x: 0, y: -y },
    { x: sideX, y: 0 },
    { x: -sideX, y: 0 },
    { x: -shiftX, y: -y },
    { x: shiftX, y: -y },
  ];
}

function findLeastOverlapping(
  candidates: readonly Candidate[],
  obstacles: readonly Rect[],
): Candidate | undefined {
  const areas = candidates.map(({ rect }) =>
    obstacles.reduce((area, obstacle) => area + computeOverlapArea(rect, obstacle), 0),
  );
  return candidates[areas.indexOf(Math.min(...areas))];
}

/** Returns the offset of each label that fits, by key. Earlier `requests` have priority. */
export function layOutLabels(
  requests: readonly LabelRequest[],
  { bounds, hardObstacles, softObstacles, backgroundObstacles }: LabelConstraints,
): Map<string, Point> {
  const offsets = new Map<string, Point>();
  const occupiedRects = [...hardObstacles];
  const isClearOf = (obstacles: readonly Rect[], rect: Rect) =>
    !obstacles.some((obstacle) => intersectsRect(obstacle, rect));

  for (const request of requests) {
    const { anchor, size } = request;
    const candidates = listCandidateOffsets(request)
      .map((offset) => ({
        offset,
        rect: createCenteredRect({ x: anchor.x + offset.x, y: anchor.y + offset.y }, size),
      }))
      .filter(({ rect }) => containsRect(bounds, rect) && isClearOf(occupiedRects, rect));
    const freeCandidates = candidates.filter(({ rect }) => isClearOf(softObstacles, rect));
    const bestCandidate =
      freeCandidates.find(({ rect }) => isClearOf(backgroundObstacles, rect)) ??
      freeCandidates[0] ??
      (request.isRequired ? findLeastOverlapping(candidates, softObstacles) : undefined);
    if (!bestCandidate) continue;
    offsets.set(request.key, bestCandidate.offset);
    occupiedRects.push(bestCandidate.rect);
  }
  return offsets;
}
