import type { Geometry } from 'geojson';

/** The number of array levels around a position in `coordinates`. */
const COORDINATE_DEPTHS = {
  Point: 0,
  MultiPoint: 1,
  MultiLineString: 2,
  Polygon: 2,
  MultiPolygon: 3,
};
export type GeometryType = keyof typeof COORDINATE_DEPTHS;

function hasValidPositions(coordinates: unknown, depth: number): boolean {
  if (!Array.isArray(coordinates)) return false;
  const items: unknown[] = coordinates;
  if (depth > 0) return items.every((item) => hasValidPositions(item, depth - 1));
  const [lon, lat] = items;
  return (
    typeof lon === 'number' &&
    typeof lat === 'number' &&
    Math.abs(lon) <= 180 &&
    Math.abs(lat) <= 90
  );
}

/** Checks the nesting and the range of every position. A yup schema per vertex is too slow. */
export function isGeometry<Type extends GeometryType>(
  value: unknown,
  types: readonly Type[],
): value is Extract<Geometry, { type: Type }> {
  if (typeof value !== 'object' || value === null) return false;
  if (!('type' in value) || !('coordinates' in value)) return false;
  const type = types.find((candidate) => candidate === value.type);
  return type !== undefined && hasValidPositions(value.coordinates, COORDINATE_DEPTHS[type]);
}
