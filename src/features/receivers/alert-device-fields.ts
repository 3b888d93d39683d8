import {
  ALTITUDE_BAND_LIMITS_FT,
  CAUTION_RANGE_LIMITS_NM,
} from '../../core/settings/alert-settings-schema';
import {
  formatQuantity,
  toDistanceQuantity,
  toLengthQuantity,
  type Quantity,
} from '../../core/units/format-quantity';
import type { Units } from '../../core/units/units';
import type { AlertDeviceSettings } from '../../services/alert-device';

interface AlertDeviceField {
  title: string;
  min: number;
  max: number;
  step: number;
  toQuantity: (value: number, units: Units) => Quantity;
}

const FIELD_NAMES = ['alarmRangeNm', 'alarmAltFt', 'volume', 'ledBrightness'] as const;

const LEVEL_FIELD = {
  min: 0,
  max: 100,
  step: 5,
  toQuantity: (level: number) => ({ value: String(level), unit: '' }),
};

/** The device's own limits are unpublished, so the sliders span those of the caution volume. */
export const ALERT_DEVICE_FIELDS: Record<keyof AlertDeviceSettings, AlertDeviceField> = {
  alarmRangeNm: {
    title: 'Alarm range',
    ...CAUTION_RANGE_LIMITS_NM,
    step: 0.1,
    toQuantity: toDistanceQuantity,
  },
  alarmAltFt: {
    title: 'Alarm altitude',
    ...ALTITUDE_BAND_LIMITS_FT,
    step: 100,
    toQuantity: toLengthQuantity,
  },
  volume: { title: 'Volume', ...LEVEL_FIELD },
  ledBrightness: { title: 'LED brightness', ...LEVEL_FIELD },
};

export function formatDeviceValue(
  name: keyof AlertDeviceSettings,
  settings: AlertDeviceSettings,
  units: Units,
): string {
  return formatQuantity(ALERT_DEVICE_FIELDS[name].toQuantity(settings[name], units));
}

/** Compares the values as displayed, because the device rounds the range to whole meters. */
export function listChangedFields(
  previous: AlertDeviceSettings,
  next: AlertDeviceSettings,
  units: Units,
): (keyof AlertDeviceSettings)[] {
  return FIELD_NAMES.filter(
    (name) => formatDeviceValue(name, previous, units) !== formatDeviceValue(name, next, units),
  );
}
