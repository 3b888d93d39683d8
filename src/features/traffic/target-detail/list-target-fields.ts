import { getCategoryLabel, getSourceLabel } from '../../../core/descriptions/target-identity';
import { describeAlertLevel } from '../../../core/descriptions/target-status';
import type { Operator, Target } from '../../../core/traffic/target';
import { formatCoordinate } from '../../../core/units/format-direction';
import { formatInteger, formatLength } from '../../../core/units/format-quantity';
import type { Units } from '../../../core/units/units';

export interface TargetField {
  label: string;
  /** Null omits the field. */
  value: string | null;
  isCopyable?: boolean;
}

const OPERATOR_POSITION_LABELS: Record<Operator['positionType'], string> = {
  live: 'Operator position',
  takeoff: 'Takeoff point',
  fixed: 'Operator position',
  unknown: 'Operator position',
};

/** Returns the fields that stay useful after the target is gone. */
export function listIdentityFields(target: Target): TargetField[] {
  const { position, operator } = target;
  const copyableFields = [
    { label: 'Callsign', value: target.callsign },
    { label: 'ICAO address', value: target.icao },
    { label: 'Drone ID', value: target.uasId },
    { label: 'Second ID', value: target.secondaryUasId },
    { label: 'Operator ID', value: target.operatorId },
    { label: 'Self-ID', value: target.selfIdText },
    { label: 'Position', value: position && formatCoordinate(position) },
    {
      label: OPERATOR_POSITION_LABELS[operator?.positionType ?? 'unknown'],
      value: operator && formatCoordinate(operator.position),
    },
  ];
  return [
    ...copyableFields.map((field) => ({ ...field, isCopyable: true })),
    { label: 'Position', value: position === null ? 'Unknown' : null },
    {
      label: 'Operator position',
      value: target.kind === 'drone' && operator === null ? 'Unknown' : null,
    },
    { label: 'Type', value: getCategoryLabel(target) },
    { label: 'Source', value: getSourceLabel(target) },
  ];
}

export function listLiveFields(target: Target, units: Units): TargetField[] {
  const { pressureAltFt, altMslFt, rssi } = target;
  // Without an MSL altitude, the Altitude metric already shows the pressure altitude.
  const hasBothAltitudes = pressureAltFt !== null && altMslFt !== null;
  return [
    {
      label: 'Pressure altitude',
      value: hasBothAltitudes ? formatLength(pressureAltFt, units) : null,
    },
    { label: 'Signal', value: rssi === null ? null : `${formatInteger(rssi)} dBm` },
    { label: 'Alert level', value: describeAlertLevel(target) },
  ];
}
