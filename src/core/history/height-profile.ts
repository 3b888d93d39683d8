import { MAX_DRONE_HEIGHT_AGL_FT } from '../airspace/drone-limits';
import type { Rect } from '../geo/screen-geometry';
import { listKnownHeights, type DatumHeight, type HeightDatum } from './target-state';
import { listDrawnSegments, type RecordedTrack } from './track';

const MIN_AXIS_SPAN_FT = 30;

export interface HeightProfile {
  /** The labeled line: the 400 ft limit when a drone reached half of it, else the greatest height. */
  guide: DatumHeight & { isLimit: boolean };
  /** SVG path data. */
  linePath: string;
  areaPath: string;
  projectTime: (elapsedMs: number) => number;
  projectHeight: (heightFt: number) => number;
}

function isRelativeDatum(datum: HeightDatum): boolean {
  return datum === 'ground' || datum === 'takeoff';
}

/** Lays out the heights of the preferred datum in `area`. Returns null when there are none. */
export function computeHeightProfile(
  { entry, points }: RecordedTrack,
  area: Rect,
): HeightProfile | null {
  const [maxHeight] = listKnownHeights(entry.maxHeightsFt);
  if (!maxHeight) return null;
  const { datum } = maxHeight;
  const segments = listDrawnSegments(points.filter(({ heightsFt }) => heightsFt[datum] !== null));
  if (segments.length === 0) return null;

  const isLimit = isRelativeDatum(datum) && maxHeight.valueFt >= MAX_DRONE_HEIGHT_AGL_FT / 2;
  const guide = { valueFt: isLimit ? MAX_DRONE_HEIGHT_AGL_FT : maxHeight.valueFt, datum, isLimit };
  const bottomFt = Math.min(0, ...segments.flat().map(({ heightsFt }) => heightsFt[datum] ?? 0));
  const topFt = Math.max(maxHeight.valueFt, guide.valueFt, MIN_AXIS_SPAN_FT);
  const projectTime = (elapsedMs: number) =>
    area.left + ((area.right - area.left) * elapsedMs) / Math.max(1, entry.durationMs);
  const projectHeight = (heightFt: number) =>
    area.bottom - ((area.bottom - area.top) * (heightFt - bottomFt)) / (topFt - bottomFt);

  let linePath = '';
  let areaPath = '';
  for (const segment of segments) {
    const vertices = segment.map(
      ({ elapsedMs, heightsFt }) =>
        `${projectTime(elapsedMs).toFixed(1)} ${projectHeight(heightsFt[datum] ?? 0).toFixed(1)}`,
    );
    const startX = projectTime(segment[0]?.elapsedMs ?? 0);
    // The empty line lets a round cap draw a segment of one point.
    linePath += `M${vertices.join('L')}h0`;
    areaPath += `M${startX.toFixed(1)} ${area.bottom}L${vertices.join('L')}V${area.bottom}Z`;
  }
  return { guide, linePath, areaPath, projectTime, projectHeight };
}
