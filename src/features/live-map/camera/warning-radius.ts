import { isBannerTarget } from '../../../core/alerts/banner-target';
import type { Target } from '../../../core/traffic/target';

/** As multiples of the warning range. The steps keep the zoom steady while a target moves. */
const MIN_RADIUS_RATIO = 1.25;
const RADIUS_RATIO_STEP = 0.5;

/** Returns a radius that holds the warning ring and the banner's targets; null without a warning. */
export function computeWarningRadiusNm(
  targets: readonly Target[],
  warningRangeNm: number,
): number | null {
  if (!targets.some(({ alertLevel }) => alertLevel === 'warning')) return null;
  const distancesNm = targets
    .filter(isBannerTarget)
    .flatMap(({ separation }) => separation?.distanceNm ?? []);
  const excessRatio = Math.max(0, Math.max(...distancesNm) / warningRangeNm - MIN_RADIUS_RATIO);
  const stepCount = Math.ceil(excessRatio / RADIUS_RATIO_STEP);
  return warningRangeNm * (MIN_RADIUS_RATIO + stepCount * RADIUS_RATIO_STEP);
}
