import type { AlertSettings } from '../../../core/alerts/alert-settings';
import { formatQuantity, toRadiusQuantity } from '../../../core/units/format-quantity';
import type { Units } from '../../../core/units/units';

/** Range rings end at the caution ring, unless that leaves fewer than this many. */
const MIN_RANGE_RING_COUNT = 3;
/** Rings that are closer on the screen than this many points are clutter. */
const MIN_RING_GAP = 24;

export interface Ring {
  kind: 'warning' | 'caution' | 'range';
  radiusNm: number;
  /** Null when there is no room for it. */
  label: string | null;
}

type RingSettings = Pick<AlertSettings, 'cautionRangeNm' | 'warningRangeNm' | 'rangeRingSpacingNm'>;

/** Returns the two alert rings, then the range rings that are legible at `pointsPerNm`. */
export function listRings(settings: RingSettings, pointsPerNm: number, units: Units): Ring[] {
  const { cautionRangeNm, warningRangeNm, rangeRingSpacingNm } = settings;
  const isLegible = (gapNm: number) => Math.abs(gapNm) * pointsPerNm >= MIN_RING_GAP;
  const createAlertRing = (kind: Ring['kind'], radiusNm: number, gapNm: number): Ring => ({
    kind,
    radiusNm,
    label: isLegible(gapNm) ? formatQuantity(toRadiusQuantity(radiusNm, units)) : null,
  });

  const ringCount = Math.max(MIN_RANGE_RING_COUNT, Math.floor(cautionRangeNm / rangeRingSpacingNm));
  const rangeRings = Array.from(
    { length: ringCount },
    (_, index) => (index + 1) * rangeRingSpacingNm,
  )
    .filter((radiusNm) =>
      [rangeRingSpacingNm, radiusNm - warningRangeNm, radiusNm - cautionRangeNm].every(isLegible),
    )
    .map((radiusNm): Ring => ({
      kind: 'range',
      radiusNm,
      label: toRadiusQuantity(radiusNm, units).value,
    }));

  return [
    createAlertRing('warning', warningRangeNm, warningRangeNm),
    createAlertRing('caution', cautionRangeNm, cautionRangeNm - warningRangeNm),
    ...rangeRings,
  ];
}
