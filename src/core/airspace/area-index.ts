import type { BoundingBox } from '@drone-airspace/contract';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { nearestPointOnLine } from '@turf/nearest-point-on-line';
import type { Position } from 'geojson';

import type { Coordinate } from '../geo/coordinate';
import {
  computeGeometryBounds,
  listPolygons,
  toCoordinate,
  type AreaGeometry,
} from './feature-geometry';

/** Consecutive edges of a ring. Each chain starts at the last vertex of the previous one. */
interface Chain {
  /** Without the last vertex. */
  vertices: Position[];
  bounds: BoundingBox;
}

interface AreaIndex {
  bounds: BoundingBox;
  /** The chains of each ring of each polygon. */
  polygons: Chain[][][];
}

const areaIndexes = new WeakMap<AreaGeometry, AreaIndex>();

function splitIntoChains(ring: Position[]): Chain[] {
  const chains: Chain[] = [];
  const edgeCount = Math.ceil(Math.sqrt(ring.length));
  for (let start = 0; start < ring.length - 1; start += edgeCount) {
    const coordinates = ring.slice(start, start + edgeCount + 1);
    const bounds = computeGeometryBounds({ type: 'LineString', coordinates });
    chains.push({ vertices: coordinates.slice(0, -1), bounds });
  }
  return chains;
}

function createAreaIndex(geometry: AreaGeometry): AreaIndex {
  const polygons = listPolygons(geometry).map((rings) => rings.map(splitIntoChains));
  const corners = polygons.flat(2).flatMap(({ bounds }) => [bounds.slice(0, 2), bounds.slice(2)]);
  const index = {
    polygons,
    bounds: computeGeometryBounds({ type: 'MultiPoint', coordinates: corners }),
  };
  areaIndexes.set(geometry, index);
  return index;
}

function getAreaIndex(geometry: AreaGeometry): AreaIndex {
  return areaIndexes.get(geometry) ?? createAreaIndex(geometry);
}

export function getAreaBounds(geometry: AreaGeometry): BoundingBox {
  return getAreaIndex(geometry).bounds;
}

/**
 * Returns a closed ring that keeps its detail only around a position. Replacing a chain by a straight
 * edge changes the area only inside that chain's box, so the position stays on the same side.
 */
function simplifyRing(chains: readonly Chain[], { lat, lon }: Coordinate): Position[] {
  const ring: Position[] = [];
  for (const { bounds, vertices } of chains) {
    const isInBox = lon >= bounds[0] && lat >= bounds[1] && lon <= bounds[2] && lat <= bounds[3];
    if (isInBox) ring.push(...vertices);
    else if (vertices[0]) ring.push(vertices[0]);
  }
  if (ring[0]) ring.push(ring[0]);
  return ring;
}

export function containsCoordinate(geometry: AreaGeometry, position: Coordinate): boolean {
  const coordinates = getAreaIndex(geometry).polygons.map((rings) =>
    rings.map((chains) => simplifyRing(chains, position)),
  );
  return booleanPointInPolygon([position.lon, position.lat], { type: 'MultiPolygon', coordinates });
}

/** Returns `position` itself when `geometry` contains it. */
export function findNearestCoordinate(geometry: AreaGeometry, position: Coordinate): Coordinate {
  if (containsCoordinate(geometry, position)) return position;
  const boundary = { type: 'MultiLineString' as const, coordinates: listPolygons(geometry).flat() };
  const nearestPoint = nearestPointOnLine(boundary, [position.lon, position.lat]);
  return toCoordinate(nearestPoint.geometry.coordinates);
}
