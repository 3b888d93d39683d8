import {
  computeOverlapArea,
  containsRect,
  expandRect,
  intersectsAnyRect,
  type Rect,
} from '../../../core/geo/screen-geometry';

/** In points, between two labels. */
const LABEL_SPACING = 2;

interface LabelConstraints {
  bounds: Rect;
  /** No label covers these. */
  hardObstacles: readonly Rect[];
  /** Only `reserveLeastOverlapping` covers these. */
  softObstacles: readonly Rect[];
}

export type LabelLayout = ReturnType<typeof createLabelLayout>;

/**
 * Allocates space to labels in the order of the calls. Each method takes the candidate positions of
 * one label, best first, and returns the one that it reserved.
 */
export function createLabelLayout({ bounds, hardObstacles, softObstacles }: LabelConstraints) {
  const occupiedRects = [...hardObstacles];
  const isAvailable = (rect: Rect) =>
    containsRect(bounds, rect) && !intersectsAnyRect(rect, occupiedRects);
  const isFree = (rect: Rect) => isAvailable(rect) && !intersectsAnyRect(rect, softObstacles);

  function reserveCandidate<Candidate extends { rect: Rect }>(candidate: Candidate | undefined) {
    if (candidate) occupiedRects.push(expandRect(candidate.rect, LABEL_SPACING));
    return candidate;
  }

  return {
    /** Prefers a candidate that is also clear of `avoidedRects`. */
    reserveFree<Candidate extends { rect: Rect }>(
      candidates: readonly Candidate[],
      avoidedRects: readonly Rect[] = [],
    ) {
      const freeCandidates = candidates.filter(({ rect }) => isFree(rect));
      const bestCandidate = freeCandidates.find(
        ({ rect }) => !intersectsAnyRect(rect, avoidedRects),
      );
      return reserveCandidate(bestCandidate ?? freeCandidates[0]);
    },
    reserveLeastOverlapping<Candidate extends { rect: Rect }>(candidates: readonly Candidate[]) {
      const availableCandidates = candidates.filter(({ rect }) => isAvailable(rect));
      const overlapAreas = availableCandidates.map(({ rect }) =>
        softObstacles.reduce((area, obstacle) => area + computeOverlapArea(rect, obstacle), 0),
      );
      return reserveCandidate(availableCandidates[overlapAreas.indexOf(Math.min(...overlapAreas))]);
    },
  };
}
