import type { Coordinate } from '../geo/coordinate';
import type { TrackedTarget } from './tracked-target';

const TRAIL_DURATION_MS = 120_000;
const POINT_INTERVAL_MS = 3000;
/** Longer than the 12 s between the updates of an en route radar. */
export const MAX_GAP_MS = 15_000;

export function extendTrail(
  { draft, trailTimesMs }: TrackedTarget,
  position: Coordinate,
  nowMs: number,
): void {
  const elapsedMs = nowMs - (trailTimesMs.at(-1) ?? -Infinity);
  if (elapsedMs < POINT_INTERVAL_MS) return;

  const segments = draft.trail.slice();
  const isContinuous = elapsedMs < MAX_GAP_MS && !draft.isStale;
  const lastSegment = (isContinuous ? segments.pop()?.slice() : null) ?? [];
  lastSegment.push(position);
  segments.push(lastSegment);
  draft.trail = segments;
  trailTimesMs.push(nowMs);
}

export function removeExpiredTrailPoints(tracked: TrackedTarget, nowMs: number): void {
  const { draft, trailTimesMs } = tracked;
  while (nowMs - (trailTimesMs[0] ?? nowMs) > TRAIL_DURATION_MS) {
    const segments = draft.trail.slice();
    const remainingPoints = segments.shift()?.slice(1) ?? [];
    if (remainingPoints.length > 0) segments.unshift(remainingPoints);
    draft.trail = segments;
    trailTimesMs.shift();
    tracked.published = null;
  }
}
