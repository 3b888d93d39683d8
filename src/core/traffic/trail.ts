import type { Coordinate } from '../geo/coordinate';
import type { TrackedTarget } from './tracked-target';

const TRAIL_DURATION_MS = 120_000;
const POINT_INTERVAL_MS = 3000;
/** Longer than the 12 s between the updates of an en route radar. */
export const MAX_GAP_MS = 15_000;

export function extendTrail(tracked: TrackedTarget, position: Coordinate, nowMs: number): void {
  const elapsedMs = nowMs - (tracked.lastTrailPointAtMs ?? -Infinity);
  if (elapsedMs < POINT_INTERVAL_MS) return;

  const { draft, trailTimesMs } = tracked;
  const segments = draft.trail.slice();
  const lastSegment = segments[segments.length - 1];
  if (lastSegment && elapsedMs < MAX_GAP_MS && !draft.isStale) {
    segments[segments.length - 1] = [...lastSegment, position];
  } else {
    segments.push([position]);
  }
  draft.trail = segments;
  trailTimesMs.push(nowMs);
  tracked.lastTrailPointAtMs = nowMs;
  removeExpiredTrailPoints(tracked, nowMs);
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
