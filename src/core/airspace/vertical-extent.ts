import type { AltitudeLimit } from '@drone-airspace/contract';

import { comparePrecedence, type Volume } from './volume';

export const SURFACE_LEVEL_FT = -100_000;
const UNLIMITED_LEVEL_FT = 1_000_000;
const CLASS_A_FLOOR_FT = 18_000;
/** Makes a ceiling of 1,500 ft and a floor of 1,501 ft one level. */
const LEVEL_RESOLUTION_FT = 10;

/** Sort keys in approximate feet MSL. They are never displayed. */
export interface VerticalExtent {
  floorLevelFt: number;
  ceilingLevelFt: number;
}

function estimateLevelFt(limit: AltitudeLimit, groundMslFt: number | null): number | undefined {
  switch (limit.reference) {
    case 'surface':
      return SURFACE_LEVEL_FT;
    case 'agl':
      return limit.valueFt + (groundMslFt ?? 0);
    case 'overlyingAirspace':
      return CLASS_A_FLOOR_FT;
    case 'unlimited':
      return UNLIMITED_LEVEL_FT;
    default:
      return limit.valueFt;
  }
}

function roundLevel(levelFt: number): number {
  return Math.round(levelFt / LEVEL_RESOLUTION_FT) * LEVEL_RESOLUTION_FT;
}

/** An unknown limit counts as the one that makes the volume largest. */
export function computeVerticalExtent(
  { properties }: Volume,
  groundMslFt: number | null,
): VerticalExtent {
  const floorFt = estimateLevelFt(properties.floor, groundMslFt) ?? SURFACE_LEVEL_FT;
  const ceilingFt = estimateLevelFt(properties.ceiling, groundMslFt) ?? UNLIMITED_LEVEL_FT;
  return {
    floorLevelFt: roundLevel(floorFt),
    // An error in `groundMslFt` can put an AGL floor above an MSL ceiling.
    ceilingLevelFt: roundLevel(Math.max(ceilingFt, floorFt + LEVEL_RESOLUTION_FT)),
  };
}

/** Sorts by floor, then by ceiling, lowest first. */
export function sortByAltitude(volumes: readonly Volume[], groundMslFt: number | null): Volume[] {
  return volumes
    .map((volume) => ({ volume, ...computeVerticalExtent(volume, groundMslFt) }))
    .sort(
      (first, second) =>
        first.floorLevelFt - second.floorLevelFt ||
        first.ceilingLevelFt - second.ceilingLevelFt ||
        comparePrecedence(first.volume, second.volume),
    )
    .map(({ volume }) => volume);
}
