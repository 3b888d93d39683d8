import { getDistanceUnit, getLengthUnit, type Units } from '../../core/units/units';
import { METERS_PER_FOOT, METERS_PER_NM } from '../../core/units/conversions';
import { formatInteger } from '../../core/units/format-quantity';

/** In the user's distance unit. A shorter distance is given in feet or meters. */
const MIN_DISTANCE = 0.5;
/** A ring is preferred to a round distance down to this fraction of it. */
const MIN_RING_RATIO = 0.7;

interface RoundDistance {
  distanceNm: number;
  label: string;
}

/** Returns the largest of 1, 2, 3, 5, 10, 20 and so on, or of their tenths, up to `limit`. */
function floorToRoundNumber(limit: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(limit));
  return magnitude * ([5, 3, 2].find((step) => step * magnitude <= limit) ?? 1);
}

/** Returns the longest distance up to `maxDistanceNm` that is a round number in `units`. */
export function selectRoundDistance(maxDistanceNm: number, units: Units): RoundDistance {
  const distanceUnit = getDistanceUnit(units);
  const lengthUnit = getLengthUnit(units);
  const { symbol, factor } =
    maxDistanceNm * distanceUnit.factor >= MIN_DISTANCE
      ? distanceUnit
      : {
          symbol: lengthUnit.symbol,
          factor: (lengthUnit.factor * METERS_PER_NM) / METERS_PER_FOOT,
        };
  const value = floorToRoundNumber(maxDistanceNm * factor);
  return {
    distanceNm: value / factor,
    label: `${value < 1 ? value : formatInteger(value)} ${symbol}`,
  };
}

/**
 * Returns the radius of the bearing scale: the largest ring that fits, else a round distance.
 * `label` is null on a ring, which has its own.
 */
export function selectScopeRange(
  ringRadiiNm: readonly number[],
  maxRadiusNm: number,
  units: Units,
): { radiusNm: number; label: string | null } {
  const ringRadiusNm = Math.max(0, ...ringRadiiNm.filter((radiusNm) => radiusNm <= maxRadiusNm));
  const { distanceNm, label } = selectRoundDistance(maxRadiusNm, units);
  const isRingSuitable = ringRadiusNm >= distanceNm * MIN_RING_RATIO;
  return isRingSuitable ? { radiusNm: ringRadiusNm, label: null } : { radiusNm: distanceNm, label };
}
