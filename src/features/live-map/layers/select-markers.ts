import { getThreatRank } from '../../../core/descriptions/target-status';
import type { Coordinate } from '../../../core/geo/coordinate';
import { projectCoordinate, type Viewport } from '../../../core/geo/projection';
import {
  containsPoint,
  createViewRect,
  expandRect,
  type Point,
} from '../../../core/geo/screen-geometry';
import type { Target } from '../../../core/traffic/target';

const MAX_MARKER_COUNT = 150;
/** Above this many markers, only the highest priorities and the warnings keep their full size. */
const DENSE_MARKER_COUNT = 40;
const DENSE_FULL_SIZE_COUNT = 8;
/** Symbols this many points outside the view are mounted, so that they move in smoothly. */
const VIEW_MARGIN = 48;

export interface TargetMarker {
  target: Target;
  position: Coordinate;
  point: Point;
  /** Zero for ordinary traffic. */
  priority: number;
  isReduced: boolean;
}

/** A target with a range but no bearing, which can be anywhere on a circle around the receiver. */
export interface BearinglessMarker {
  target: Target;
  center: Coordinate;
  radiusNm: number;
}

function computePriority(target: Target, pinnedKeys: readonly (string | null)[]): number {
  const isNotable = target.emergency !== null || target.exemption === 'ownDrone';
  const threatPriority = 2 * getThreatRank(target) + Number(isNotable);
  // A pinned target ranks just below the warnings, whose priority starts at 6.
  return pinnedKeys.includes(target.key) ? Math.max(threatPriority + 1, 5) : threatPriority;
}

/**
 * Chooses the targets to draw, highest priority first. `targets` is sorted by distance within each
 * alert level. A target with a priority is drawn outside the view too, since its lines may enter it.
 */
export function selectMarkers(
  targets: readonly Target[],
  viewport: Viewport,
  pinnedKeys: readonly (string | null)[],
): { markers: TargetMarker[]; hiddenCount: number } {
  const viewRect = createViewRect(viewport);
  const mountRect = expandRect(viewRect, VIEW_MARGIN);
  const candidates: Omit<TargetMarker, 'isReduced'>[] = [];
  for (const target of targets) {
    const { position } = target;
    if (position === null) continue;
    const point = projectCoordinate(viewport, position);
    const priority = computePriority(target, pinnedKeys);
    if (priority > 0 || containsPoint(mountRect, point))
      candidates.push({ target, position, point, priority });
  }

  candidates.sort((first, second) => second.priority - first.priority);
  const hiddenMarkers = candidates.slice(MAX_MARKER_COUNT);
  const isDense = candidates.length > DENSE_MARKER_COUNT;
  return {
    markers: candidates.slice(0, MAX_MARKER_COUNT).map((marker, rank) => ({
      ...marker,
      isReduced: isDense && rank >= DENSE_FULL_SIZE_COUNT && marker.target.alertLevel !== 'warning',
    })),
    hiddenCount: hiddenMarkers.filter(({ point }) => containsPoint(viewRect, point)).length,
  };
}

export function selectBearinglessMarkers(
  targets: readonly Target[],
  center: Coordinate,
): BearinglessMarker[] {
  return targets.flatMap((target) =>
    target.position === null && target.separation !== null
      ? { target, center, radiusNm: target.separation.distanceNm }
      : [],
  );
}

/** Native markers flicker when their order changes, so they are mounted in the order of their keys. */
export function sortByTargetKey<Item extends { target: Target }>(items: readonly Item[]): Item[] {
  return [...items].sort((first, second) => (first.target.key < second.target.key ? -1 : 1));
}
