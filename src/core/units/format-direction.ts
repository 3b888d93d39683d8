import type { Coordinate } from '../geo/coordinate';
import { normalizeBearingDeg } from '../geo/geodesy';

const COMPASS_POINTS = [
  { abbreviation: 'N', name: 'north' },
  { abbreviation: 'NE', name: 'northeast' },
  { abbreviation: 'E', name: 'east' },
  { abbreviation: 'SE', name: 'southeast' },
  { abbreviation: 'S', name: 'south' },
  { abbreviation: 'SW', name: 'southwest' },
  { abbreviation: 'W', name: 'west' },
  { abbreviation: 'NW', name: 'northwest' },
] as const;

/** Returns the nearest of eight compass points to `bearingDeg`, which is from 0 to 360. */
export function getCompassPoint(bearingDeg: number): (typeof COMPASS_POINTS)[number] {
  // Bearings from 337.5° round to index 8, which is north again.
  return COMPASS_POINTS[Math.round(bearingDeg / 45)] ?? COMPASS_POINTS[0];
}

/** Returns the clock position of `bearingDeg`, from 1 to 12, where 12 is along `trackDeg`. */
export function getClockHour(bearingDeg: number, trackDeg: number): number {
  return Math.round(normalizeBearingDeg(bearingDeg - trackDeg) / 30) || 12;
}

/** Formats a direction as pilots write it: three digits, with north as 360°. */
export function formatBearing(bearingDeg: number): string {
  const degrees = Math.round(bearingDeg) % 360 || 360;
  return `${String(degrees).padStart(3, '0')}°`;
}

/** Uses the ASCII minus sign, so that other apps accept the text when it is pasted. */
export function formatCoordinate({ lat, lon }: Coordinate): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}
