import type { AlertLevel, Separation } from '../traffic/target';
import type { AlertThresholds } from './alert-settings';

export const ALERT_LEVEL_RANK: Record<AlertLevel, number> = { none: 0, caution: 1, warning: 2 };

/** Covers the usual difference between a pressure altitude and a GPS altitude. */
export const APPROXIMATE_ALTITUDE_MARGIN_FT = 600;

/** A cylinder around a reference point. Its floor and ceiling are relative altitudes. */
export interface AlertVolume {
  rangeNm: number;
  floorFt: number;
  ceilingFt: number;
}

export function createAlertVolume(
  rangeNm: number,
  altitudeBandFt: number,
  isAltitudeApproximate: boolean,
  plannedHeightFt: number,
): AlertVolume {
  const bandFt = altitudeBandFt + (isAltitudeApproximate ? APPROXIMATE_ALTITUDE_MARGIN_FT : 0);
  return { rangeNm, floorFt: -bandFt, ceilingFt: plannedHeightFt + bandFt };
}

function isInsideVolume({ distanceNm, relativeAltFt }: Separation, volume: AlertVolume): boolean {
  return (
    distanceNm <= volume.rangeNm &&
    (relativeAltFt === null ||
      (relativeAltFt >= volume.floorFt && relativeAltFt <= volume.ceilingFt))
  );
}

/** Range alone decides when `separation` has no relative altitude. */
export function computeAlertLevel(
  separation: Separation,
  thresholds: AlertThresholds,
  plannedHeightFt = 0,
): AlertLevel {
  const { cautionRangeNm, warningRangeNm } = thresholds;
  const { distanceNm, isAltitudeApproximate } = separation;
  if (distanceNm > cautionRangeNm && distanceNm > warningRangeNm) return 'none';

  const warningVolume = createAlertVolume(
    warningRangeNm,
    thresholds.warningAltFt,
    isAltitudeApproximate,
    plannedHeightFt,
  );
  if (isInsideVolume(separation, warningVolume)) return 'warning';
  const cautionVolume = createAlertVolume(
    cautionRangeNm,
    thresholds.cautionAltFt,
    isAltitudeApproximate,
    plannedHeightFt,
  );
  return isInsideVolume(separation, cautionVolume) ? 'caution' : 'none';
}
