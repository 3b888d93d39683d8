import { bearing } from '@turf/bearing';
import { destination } from '@turf/destination';
import { distance } from '@turf/distance';

import type { Coordinate } from './coordinate';

const NAUTICAL_MILES = { units: 'nauticalmiles' } as const;
const CIRCLE_SEGMENT_COUNT = 120;

export const RADIANS_PER_DEGREE = Math.PI / 180;
/** Along a meridian, to within 0.1%. */
export const NM_PER_DEGREE = 60;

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
  const signedBearingDeg = bearing([from.lon, from.lat], [to.lon, to.lat]);
  return signedBearingDeg < 0 ? (signedBearingDeg + 360) % 360 : signedBearingDeg;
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

/** Returns a closed ring. */
export function computeCircle(center: Coordinate, radiusNm: number): Coordinate[] {
  return Array.from({ length: CIRCLE_SEGMENT_COUNT + 1 }, (_, index) =>
    computeDestination(center, radiusNm, (index * 360) / CIRCLE_SEGMENT_COUNT),
  );
}
