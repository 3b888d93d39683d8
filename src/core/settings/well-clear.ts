import type { AlertThresholds } from '../alerts/alert-settings';
import { METERS_PER_FOOT, METERS_PER_NM } from '../units/conversions';

/** The separation that ASTM F3442 requires between a drone and an aircraft. */
export const WELL_CLEAR_RADIUS_FT = 2000;
export const WELL_CLEAR_HALF_HEIGHT_FT = 250;

const WELL_CLEAR_RADIUS_NM = (WELL_CLEAR_RADIUS_FT * METERS_PER_FOOT) / METERS_PER_NM;

/** Returns true when traffic can enter the well-clear volume before it causes a warning. */
export function isWarningInsideWellClear(thresholds: AlertThresholds): boolean {
  return (
    thresholds.warningRangeNm < WELL_CLEAR_RADIUS_NM ||
    thresholds.warningAltFt < WELL_CLEAR_HALF_HEIGHT_FT
  );
}
