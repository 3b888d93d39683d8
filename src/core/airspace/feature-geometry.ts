import type { BoundingBox } from '@drone-airspace/contract';
import { bbox } from '@turf/bbox';
import type { Geometry, MultiPolygon, Polygon, Position } from 'geojson';

import type { Coordinate } from '../geo/coordinate';
import { NM_PER_DEGREE, normalizeSignedAngleDeg, RADIANS_PER_DEGREE } from '../geo/geodesy';

/** Keeps the width of a box finite near a pole. */
const MAX_LATITUDE_DEG = 89;

export type AreaGeometry = Polygon | MultiPolygon;

export function toCoordinate(position: Position): Coordinate {
  const [lon, lat] = position as [number, number];
  return { lat, lon };
}

export function getPointBounds({ lat, lon }: Coordinate): BoundingBox {
  return [lon, lat, lon, lat];
}

/** A box whose west edge is east of its east edge crosses the antimeridian. */
export function getBoundsWidthDeg([west, , east]: Readonly<BoundingBox>): number {
  return east >= west ? east - west : east - west + 360;
}

/** The fractions count from the southwest corner. */
export function interpolatePosition(
  bounds: Readonly<BoundingBox>,
  eastFraction: number,
  northFraction: number,
): Coordinate {
  const [west, south, , north] = bounds;
  return {
    lat: south + (north - south) * northFraction,
    lon: normalizeSignedAngleDeg(west + getBoundsWidthDeg(bounds) * eastFraction),
  };
}

export function getBoundsCenter(bounds: Readonly<BoundingBox>): Coordinate {
  return interpolatePosition(bounds, 0.5, 0.5);
}

/** Returns the corners as a closed ring. */
export function getBoundsRing([west, south, east, north]: Readonly<BoundingBox>): Coordinate[] {
  return [
    { lat: south, lon: west },
    { lat: south, lon: east },
    { lat: north, lon: east },
    { lat: north, lon: west },
    { lat: south, lon: west },
  ];
}

export function computeGeometryBounds(geometry: Geometry): BoundingBox {
  return bbox(geometry) as BoundingBox;
}

/** Returns the box around a circle, which can cross the antimeridian. */
export function computeRadiusBounds({ lat, lon }: Coordinate, radiusNm: number): BoundingBox {
  const latOffsetDeg = radiusNm / NM_PER_DEGREE;
  const polewardLat = Math.min(MAX_LATITUDE_DEG, Math.abs(lat) + latOffsetDeg);
  const lonOffsetDeg = latOffsetDeg / Math.cos(polewardLat * RADIANS_PER_DEGREE);
  return [
    normalizeSignedAngleDeg(lon - lonOffsetDeg),
    Math.max(-90, lat - latOffsetDeg),
    normalizeSignedAngleDeg(lon + lonOffsetDeg),
    Math.min(90, lat + latOffsetDeg),
  ];
}

/** Returns the rings of each polygon, the outer one first. */
export function listPolygons(geometry: AreaGeometry): Position[][][] {
  return geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
}
