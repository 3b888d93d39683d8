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

const CHAIN_EDGE_COUNT = 24;

/** Consecutive edges of a ring. Each chain starts at the last vertex of the previous one. */
interface Chain {
  vertices: Position[];
  endpoints: Position[];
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
  for (let start = 0; start < ring.length - 1; start += CHAIN_EDGE_COUNT) {
    const vertices = ring.slice(start, start + CHAIN_EDGE_COUNT + 1);
    const bounds = computeGeometryBounds({ type: 'LineString', coordinates: vertices });
    chains.push({ vertices, endpoints: [...vertices.slice(0, 1), ...vertices.slice(-1)], bounds });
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
 * Replacing a chain by a straight edge changes the area only inside that chain's box. Turf
 * therefore tests a polygon that keeps its detail only around the position.
 */
export function containsCoordinate(geometry: AreaGeometry, { lat, lon }: Coordinate): boolean {
  const selectVertices = ({ bounds, vertices, endpoints }: Chain) =>
    lon >= bounds[0] && lat >= bounds[1] && lon <= bounds[2] && lat <= bounds[3]
      ? vertices
      : endpoints;
  const coordinates = getAreaIndex(geometry).polygons.map((rings) =>
    rings.map((chains) => chains.flatMap(selectVertices)),
  );
  return booleanPointInPolygon([lon, lat], { type: 'MultiPolygon', coordinates });
}

/** Returns `position` itself when `geometry` contains it. */
export function findNearestCoordinate(geometry: AreaGeometry, position: Coordinate): Coordinate {
  if (containsCoordinate(geometry, position)) return position;
  const boundary = { type: 'MultiLineString' as const, coordinates: listPolygons(geometry).flat() };
  const nearestPoint = nearestPointOnLine(boundary, [position.lon, position.lat]);
  return toCoordinate(nearestPoint.geometry.coordinates);
}
