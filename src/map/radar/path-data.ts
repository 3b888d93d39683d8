import { bboxClip } from '@turf/bbox-clip';
import type { BBox, Position } from 'geojson';

import type { Coordinate, MapCamera } from '../../core/geo/coordinate';
import { projectLineNorthUp } from '../../core/geo/projection';

/** In points. A vertex closer than this to the previous one makes no visible difference. */
const MIN_VERTEX_SPACING = 1;

export interface ShapeGeometry {
  kind: 'lines' | 'polygon';
  /** Separate lines, or the outer ring of a polygon followed by its holes. */
  parts: readonly (readonly Coordinate[])[];
}

function clipParts(
  kind: ShapeGeometry['kind'],
  coordinates: Position[][],
  box: BBox,
): Position[][] {
  const type = kind === 'polygon' ? 'Polygon' : 'MultiLineString';
  const { geometry } = bboxClip({ type, coordinates }, box);
  if (geometry.type === 'LineString') return [geometry.coordinates];
  return geometry.type === 'MultiPolygon' ? geometry.coordinates.flat() : geometry.coordinates;
}

function formatSubpath(points: Position[]): string {
  const values: number[] = [];
  let previousX = Infinity;
  let previousY = Infinity;
  points.forEach((point, index) => {
    const x = point[0] ?? 0;
    const y = point[1] ?? 0;
    const isRedundant = Math.abs(x - previousX) + Math.abs(y - previousY) < MIN_VERTEX_SPACING;
    if (isRedundant && index < points.length - 1) return;
    values.push(Math.round(x * 10) / 10, Math.round(y * 10) / 10);
    previousX = x;
    previousY = y;
  });
  return `M${values.join(' ')}`;
}

/**
 * Returns north-up SVG path data around the center of `camera`, clipped to a square of `clipSide`
 * points. Unclipped, a boundary can be millions of points long, and each of its dashes is computed.
 */
export function buildPathData(
  { kind, parts }: ShapeGeometry,
  camera: MapCamera,
  clipSide: number,
): string {
  const extent = clipSide / 2;
  const projectedParts = parts
    .filter((part) => part.length > 1)
    .map((part) => projectLineNorthUp(camera, part));
  const isInside = projectedParts.every((part) =>
    part.every((point) => Math.abs(point[0]) <= extent && Math.abs(point[1]) <= extent),
  );
  const visibleParts = isInside
    ? projectedParts
    : clipParts(kind, projectedParts, [-extent, -extent, extent, extent]);
  return visibleParts.map(formatSubpath).join('');
}
