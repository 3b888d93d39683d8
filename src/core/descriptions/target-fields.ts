import { findManufacturer } from '../history/manufacturer';
import type { RecordedIdentity } from '../history/recorded-identity';
import type { Operator, Target } from '../traffic/target';
import { formatCoordinate } from '../units/format-direction';
import { formatInteger, formatLength } from '../units/format-quantity';
import type { Units } from '../units/units';
import { getCategoryLabel, getSourceLabel } from './target-identity';
import { describeAlertLevel } from './target-status';

export interface TargetField {
  label: string;
  /** Null omits the field. */
  value: string | null;
  isCopyable?: boolean;
}

export const OPERATOR_POSITION_LABELS: Record<Operator['positionType'], string> = {
  live: 'Operator position',
  takeoff: 'Takeoff point',
  fixed: 'Operator position',
  unknown: 'Operator position',
};

export const OPERATOR_POSITION_TYPES: Record<Operator['positionType'], string> = {
  live: 'live position',
  takeoff: 'takeoff point',
  fixed: 'fixed position',
  unknown: 'position type unknown',
};

type Identity = Omit<RecordedIdentity, 'exemption'>;

function listIdFields(identity: Identity): TargetField[] {
  return [
    { label: 'Callsign', value: identity.callsign },
    { label: 'ICAO address', value: identity.icao },
    { label: 'Drone ID', value: identity.uasId },
    { label: 'Second ID', value: identity.secondaryUasId },
    { label: 'Operator ID', value: identity.operatorId },
    { label: 'Self-ID', value: identity.selfIdText },
  ].map((field) => ({ ...field, isCopyable: true }));
}

function listTypeFields(identity: Identity): TargetField[] {
  return [
    { label: 'Manufacturer', value: findManufacturer(identity.uasId) },
    { label: 'Type', value: getCategoryLabel(identity) },
    { label: 'Source', value: getSourceLabel(identity) },
  ];
}

export function listIdentityFields(identity: Identity): TargetField[] {
  return [...listIdFields(identity), ...listTypeFields(identity)];
}

/** Returns the fields that stay useful after the target is gone. */
export function listLastKnownFields(target: Target): TargetField[] {
  const { kind, position, operator } = target;
  const missingOperatorText = kind === 'drone' ? 'Unknown' : null;
  return [
    ...listIdFields(target),
    {
      label: 'Position',
      value: position ? formatCoordinate(position) : 'Unknown',
      isCopyable: position !== null,
    },
    {
      label: OPERATOR_POSITION_LABELS[operator?.positionType ?? 'unknown'],
      value: operator ? formatCoordinate(operator.position) : missingOperatorText,
      isCopyable: operator !== null,
    },
    ...listTypeFields(target),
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
