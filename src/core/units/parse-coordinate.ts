import type { Coordinate } from '../geo/coordinate';

const SIGNED_PATTERN = /^([+-]?\d+\.\d+)°?[\s,;]+([+-]?\d+\.\d+)°?$/;
const LEADING_HEMISPHERES_PATTERN = /^([NS])([^EW]+)([EW])(.+)$/;
const TRAILING_HEMISPHERES_PATTERN = /^\s*(\d[^NS]*?)[\s,;]*([NS])[\s,;/]*(\d[^EW]*)([EW])$/;
const ANGLE_SEPARATORS = /[\s°º'’′"”″-]+/g;
/** Degrees, then optional minutes and seconds. Only the last of them can have a fraction. */
const ANGLE_PATTERN = /^\d{1,3}( [0-5]?\d){0,2}(\.\d+)?$/;

/** Returns NaN when `text` is not an angle. */
function parseAngleDeg(text: string, hemisphere: string): number {
  const angle = text.replace(ANGLE_SEPARATORS, ' ').trim();
  if (!ANGLE_PATTERN.test(angle)) return NaN;
  const [degrees = 0, minutes = 0, seconds = 0] = angle.split(' ').map(Number);
  const sign = hemisphere === 'S' || hemisphere === 'W' ? -1 : 1;
  return sign * (degrees + minutes / 60 + seconds / 3600);
}

function parseAngles(text: string): Coordinate {
  const signedMatch = SIGNED_PATTERN.exec(text);
  if (signedMatch) return { lat: Number(signedMatch[1]), lon: Number(signedMatch[2]) };
  const [, lat = '', latHemisphere = '', lon = '', lonHemisphere = ''] =
    TRAILING_HEMISPHERES_PATTERN.exec(text.replace(LEADING_HEMISPHERES_PATTERN, '$2$1$4$3')) ?? [];
  return { lat: parseAngleDeg(lat, latHemisphere), lon: parseAngleDeg(lon, lonHemisphere) };
}

/**
 * Accepts a latitude and then a longitude, as "37.4611, -122.115", "N37 27.667 W122 06.9" or
 * "37-27-40.0 N 122-06-54.0 W". Returns null for any other text, and never guesses a notation.
 */
export function parseCoordinate(text: string): Coordinate | null {
  const { lat, lon } = parseAngles(
    text.toUpperCase().replace(/[−–]/g, '-').replace(/[()]/g, '').trim(),
  );
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 ? { lat, lon } : null;
}
