import type { AltitudeLimit } from '@drone-airspace/contract';

import { computeVerticalExtent, SURFACE_LEVEL_FT } from './vertical-extent';
import { comparePrecedence, getVolumeType, isClassAirspace, type Volume } from './volume';

/** A range of altitudes over a point, in which the same airspace applies. */
export interface StackBand {
  floor: AltitudeLimit;
  ceiling: AltitudeLimit;
  /** The class that applies; null where no class covers the band. */
  classVolume: Volume | null;
  /** The TFRs and special areas that cover the band. */
  overlayVolumes: Volume[];
  /** The volumes to name beside this band, lowest first. Each volume is in exactly one band. */
  listedVolumes: Volume[];
}

interface CoveredBand extends StackBand {
  /** Also has the classes that `classVolume` takes precedence over. */
  coveringVolumes: Volume[];
}

export function isDrawnInBand(band: StackBand | undefined, volume: Volume): boolean {
  return (
    band !== undefined && (band.classVolume === volume || band.overlayVolumes.includes(volume))
  );
}

/** Returns one band between each two neighboring limits. */
function splitAtLimits(volumes: readonly Volume[], groundMslFt: number | null): CoveredBand[] {
  const extents = volumes.map((volume) => ({
    volume,
    ...computeVerticalExtent(volume, groundMslFt),
  }));
  const limitsByLevel = new Map<number, AltitudeLimit>();
  for (const { volume, floorLevelFt, ceilingLevelFt } of [...extents].reverse()) {
    limitsByLevel.set(floorLevelFt, volume.properties.floor);
    limitsByLevel.set(ceilingLevelFt, volume.properties.ceiling);
  }
  limitsByLevel.delete(SURFACE_LEVEL_FT);

  const levels = [...limitsByLevel].sort(([first], [second]) => first - second);
  return levels.map(([topLevelFt, ceiling], index) => {
    const coveringVolumes = extents
      .filter((extent) => extent.floorLevelFt < topLevelFt && extent.ceilingLevelFt >= topLevelFt)
      .map(({ volume }) => volume);
    return {
      floor: levels[index - 1]?.[1] ?? { reference: 'surface' },
      ceiling,
      classVolume: coveringVolumes.filter(isClassAirspace).sort(comparePrecedence)[0] ?? null,
      overlayVolumes: coveringVolumes.filter((volume) => !isClassAirspace(volume)),
      listedVolumes: [],
      coveringVolumes,
    };
  });
}

function mergeEqualBands(bands: CoveredBand[], volumes: readonly Volume[]): CoveredBand[] {
  const mergedBands: CoveredBand[] = [];
  for (const band of bands) {
    const below = mergedBands.at(-1);
    if (
      below &&
      volumes.every((volume) => isDrawnInBand(below, volume) === isDrawnInBand(band, volume))
    ) {
      below.ceiling = band.ceiling;
      below.coveringVolumes.push(...band.coveringVolumes);
    } else {
      mergedBands.push(band);
    }
  }
  return mergedBands;
}

/** A class that never applies is listed with another of its class, or else at its floor. */
function findListingBand(bands: CoveredBand[], volume: Volume): CoveredBand | undefined {
  const coveredBands = bands.filter((band) => band.coveringVolumes.includes(volume));
  const hasSameClass = ({ classVolume }: StackBand) =>
    classVolume !== null && getVolumeType(classVolume) === getVolumeType(volume);
  return (
    coveredBands.find((band) => isDrawnInBand(band, volume)) ??
    coveredBands.find(hasSameClass) ??
    coveredBands[0]
  );
}

/** Divides the column over a point into bands from the surface up. `volumes` is lowest first. */
export function buildStackBands(
  volumes: readonly Volume[],
  groundMslFt: number | null,
): StackBand[] {
  const bands = mergeEqualBands(splitAtLimits(volumes, groundMslFt), volumes);
  for (const volume of volumes) findListingBand(bands, volume)?.listedVolumes.push(volume);

  // Class E resumes above Class B. A top band that only repeats a lower class adds nothing.
  const [secondBand, topBand] = [bands.at(-2), bands.at(-1)];
  const isRepetition =
    topBand?.listedVolumes.length === 0 &&
    !volumes.some((volume) => isDrawnInBand(topBand, volume) && isDrawnInBand(secondBand, volume));
  return isRepetition ? bands.slice(0, -1) : bands;
}
