import type { AlertSettings } from '../../core/alerts/alert-settings';
import { joinPhrases } from '../../core/descriptions/join-text';
import { formatInputQuantity, getDistanceInputUnit } from '../../core/units/quantity-input';
import type { Units } from '../../core/units/units';

/** Names the two ranges, and each setting that keeps traffic near the user from alerting. */
export function summarizeAlerts(alerts: AlertSettings, units: Units): string {
  if (!alerts.aircraftEnabled && !alerts.dronesEnabled) return 'Off for all traffic';
  const unit = getDistanceInputUnit(units);
  return joinPhrases(
    `Caution ${formatInputQuantity(alerts.cautionRangeNm, unit)}`,
    `warning ${formatInputQuantity(alerts.warningRangeNm, unit)}`,
    alerts.aircraftEnabled ? null : 'drones only',
    alerts.dronesEnabled ? null : 'aircraft only',
    alerts.fixedSite === null ? null : 'fixed site',
  );
}
