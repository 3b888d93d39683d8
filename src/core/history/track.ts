import type { Coordinate } from '../geo/coordinate';
import { normalizeSignedAngleDeg } from '../geo/geodesy';
import type { AlertLevel } from '../traffic/target';
import { MAX_GAP_MS } from '../traffic/trail';
import type { HistoryEntry } from './history-entry';
import type { TargetState } from './target-state';

const MAX_DRAWN_POINT_COUNT = 900;

export interface TrackPoint extends TargetState {
  position: Coordinate;
  /** Since the start of the entry. */
  elapsedMs: number;
  alertLevel: AlertLevel;
}

export interface RecordedTrack {
  entry: HistoryEntry;
  /** In time order. Empty when the target broadcast no position. */
  points: readonly TrackPoint[];
  /** The number of other local days on which history has the same target. */
  otherDayCount: number;
}

/** Returns one segment for each period of unbroken reception. */
export function splitAtGaps(points: readonly TrackPoint[]): TrackPoint[][] {
  const segments: TrackPoint[][] = [];
  let previousElapsedMs = -Infinity;
  for (const point of points) {
    if (point.elapsedMs - previousElapsedMs >= MAX_GAP_MS) segments.push([]);
    segments.at(-1)?.push(point);
    previousElapsedMs = point.elapsedMs;
  }
  return segments;
}

/** Like `splitAtGaps`, but downsamples a long track. Each segment keeps both of its ends. */
export function listDrawnSegments(points: readonly TrackPoint[]): TrackPoint[][] {
  const stride = Math.ceil(points.length / MAX_DRAWN_POINT_COUNT);
  return splitAtGaps(points).map((segment) =>
    segment.filter((_, index) => index % stride === 0 || index === segment.length - 1),
  );
}

/** Returns the index of the last point at or before `elapsedMs`, or 0 if there is none. */
function findPointIndex(points: readonly TrackPoint[], elapsedMs: number): number {
  let lowIndex = 0;
  let highIndex = points.length - 1;
  while (lowIndex < highIndex) {
    const middleIndex = Math.ceil((lowIndex + highIndex) / 2);
    if ((points[middleIndex]?.elapsedMs ?? Infinity) <= elapsedMs) lowIndex = middleIndex;
    else highIndex = middleIndex - 1;
  }
  return lowIndex;
}

export function findPointAt(points: readonly TrackPoint[], elapsedMs: number): TrackPoint | null {
  return points[findPointIndex(points, elapsedMs)] ?? null;
}

interface ReplayFrame {
  point: TrackPoint;
  /** Interpolated toward the next point, unless `isSignalLost`. */
  position: Coordinate;
  isSignalLost: boolean;
}

export function computeReplayFrame(
  points: readonly TrackPoint[],
  elapsedMs: number,
): ReplayFrame | null {
  const index = findPointIndex(points, elapsedMs);
  const point = points[index];
  const nextPoint = points[index + 1];
  if (!point) return null;
  if (!nextPoint || elapsedMs <= point.elapsedMs) {
    return { point, position: point.position, isSignalLost: elapsedMs < point.elapsedMs };
  }
  const intervalMs = nextPoint.elapsedMs - point.elapsedMs;
  if (intervalMs >= MAX_GAP_MS) return { point, position: point.position, isSignalLost: true };

  const fraction = (elapsedMs - point.elapsedMs) / intervalMs;
  const { lat, lon } = point.position;
  const deltaLonDeg = normalizeSignedAngleDeg(nextPoint.position.lon - lon);
  const position = {
    lat: lat + (nextPoint.position.lat - lat) * fraction,
    lon: normalizeSignedAngleDeg(lon + deltaLonDeg * fraction),
  };
  return { point, position, isSignalLost: false };
}
