import type { BoundingBox } from '@drone-airspace/contract';
import { bbox } from '@turf/bbox';
import type { Geometry, MultiPolygon, Polygon, Position } from 'geojson';

import type { Coordinate } from '../geo/coordinate';
import { computeDestination } from '../geo/geodesy';

export type AreaGeometry = Polygon | MultiPolygon;

export function toCoordinate(position: Position): Coordinate {
  const [lon, lat] = position as [number, number];
  return { lat, lon };
}

export function getPointBounds({ lat, lon }: Coordinate): BoundingBox {
  return [lon, lat, lon, lat];
}

export function getBoundsCenter([west, south, east, north]: BoundingBox): Coordinate {
  return { lat: (south + north) / 2, lon: (west + east) / 2 };
}

export function computeGeometryBounds(geometry: Geometry): BoundingBox {
  return bbox(geometry) as BoundingBox;
}

/** Returns the box around a circle, which can cross the antimeridian. */
export function computeRadiusBounds(center: Coordinate, radiusNm: number): BoundingBox {
  const getEdge = (bearingDeg: number) => computeDestination(center, radiusNm, bearingDeg);
  return [getEdge(270).lon, getEdge(180).lat, getEdge(90).lon, getEdge(0).lat];
}

/** Returns the rings of each polygon, the outer one first. */
export function listPolygons(geometry: AreaGeometry): Position[][][] {
  return geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
}
