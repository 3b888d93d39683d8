import type { Ownship } from '../core/traffic/traffic-snapshot';

/** A GPS track is noise at lower speeds. */
const MIN_TRACK_SPEED_KT = 5;

/** Returns the GPS track while the ownship moves, and the compass heading otherwise. */
export function selectOwnshipHeadingDeg(
  ownship: Ownship | null,
  compassHeadingDeg: number | null,
): number | null {
  const isMoving = ownship !== null && (ownship.speedKt ?? 0) > MIN_TRACK_SPEED_KT;
  return (isMoving ? ownship.trackDeg : null) ?? compassHeadingDeg;
}
