import { bearing } from '@turf/bearing';
import { destination } from '@turf/destination';
import { distance } from '@turf/distance';

import type { Coordinate } from './coordinate';

const NAUTICAL_MILES = { units: 'nauticalmiles' } as const;

export const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the equivalent of `angleDeg` from 0 up to, but excluding, 360. */
export function normalizeBearingDeg(angleDeg: number): number {
  return ((angleDeg % 360) + 360) % 360;
}

/** Returns the equivalent of `angleDeg` from -180 up to, but excluding, 180. */
export function normalizeSignedAngleDeg(angleDeg: number): number {
  return angleDeg - 360 * Math.round(angleDeg / 360);
}

/** Returns the great-circle distance. */
export function computeDistanceNm(from: Coordinate, to: Coordinate): number {
  return distance([from.lon, from.lat], [to.lon, to.lat], NAUTICAL_MILES);
}

/** Returns the initial true bearing, from 0 up to 360. */
export function computeBearingDeg(from: Coordinate, to: Coordinate): number {
  return normalizeBearingDeg(bearing([from.lon, from.lat], [to.lon, to.lat]));
}

/** The longitude of the result is wrapped at the antimeridian. */
export function computeDestination(
  origin: Coordinate,
  distanceNm: number,
  bearingDeg: number,
): Coordinate {
  const point = destination([origin.lon, origin.lat], distanceNm, bearingDeg, NAUTICAL_MILES);
  const [lon, lat] = point.geometry.coordinates as [number, number];
  return { lat, lon: normalizeSignedAngleDeg(lon) };
}
