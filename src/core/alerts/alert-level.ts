import type { AlertLevel, Separation } from '../traffic/target';
import type { AlertThresholds } from './alert-settings';

export const ALERT_LEVEL_RANK: Record<AlertLevel, number> = { none: 0, caution: 1, warning: 2 };

/** Covers the usual difference between a pressure altitude and a GPS altitude. */
export const APPROXIMATE_ALTITUDE_MARGIN_FT = 600;

/** The vertical limits of an alert volume, as relative altitudes. */
export interface AltitudeBand {
  floorFt: number;
  ceilingFt: number;
}

type RangeAndAltitude = Omit<Separation, 'bearingDeg'>;

export function createAltitudeBand(
  thresholdFt: number,
  isAltitudeApproximate: boolean,
  plannedHeightFt: number,
): AltitudeBand {
  const limitFt = thresholdFt + (isAltitudeApproximate ? APPROXIMATE_ALTITUDE_MARGIN_FT : 0);
  return { floorFt: -limitFt, ceilingFt: plannedHeightFt + limitFt };
}

function isInsideBand(
  { relativeAltFt, isAltitudeApproximate }: RangeAndAltitude,
  thresholdFt: number,
  plannedHeightFt: number,
): boolean {
  if (relativeAltFt === null) return true;
  const band = createAltitudeBand(thresholdFt, isAltitudeApproximate, plannedHeightFt);
  return relativeAltFt >= band.floorFt && relativeAltFt <= band.ceilingFt;
}

/** Range alone decides when `separation` has no relative altitude. */
export function computeAlertLevel(
  separation: RangeAndAltitude,
  thresholds: AlertThresholds,
  plannedHeightFt = 0,
): AlertLevel {
  const { distanceNm } = separation;
  if (
    distanceNm <= thresholds.warningRangeNm &&
    isInsideBand(separation, thresholds.warningAltFt, plannedHeightFt)
  ) {
    return 'warning';
  }
  return distanceNm <= thresholds.cautionRangeNm &&
    isInsideBand(separation, thresholds.cautionAltFt, plannedHeightFt)
    ? 'caution'
    : 'none';
}
