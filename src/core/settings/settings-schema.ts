import { array, boolean, mixed, number, object, string, type ObjectSchema } from 'yup';

import { createQuantitySchema, UNITLESS_INPUT } from '../units/quantity-input';
import { LENGTH_UNITS, SPEED_UNITS } from '../units/units';
import { MAX_WIND_LIMIT_KT, MIN_WIND_LIMIT_KT } from '../weather/wind-limit';
import { createAlertSettingsSchema } from './alert-settings-schema';
import {
  DEFAULT_SETTINGS,
  MAP_ORIENTATIONS,
  MAP_STYLES,
  OPTIONAL_PERMISSIONS,
  THEME_NAMES,
  type Settings,
} from './settings';

/** Ports below 1024 are privileged on Android. */
export const gdl90PortSchema = createQuantitySchema({
  label: 'Port',
  unit: UNITLESS_INPUT,
  min: 1024,
  max: 65_535,
}).integer('Port must be a whole number.');

export function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function isBooleanRecord(value: unknown): value is Record<string, boolean> {
  return isRecord(value) && Object.values(value).every((entry) => typeof entry === 'boolean');
}

export const settingsSchema: ObjectSchema<Settings> = object({
  alerts: createAlertSettingsSchema(DEFAULT_SETTINGS.units).required(),
  units: object({
    length: string().oneOf(LENGTH_UNITS).required(),
    speed: string().oneOf(SPEED_UNITS).required(),
  }).required(),
  theme: string().oneOf(THEME_NAMES).required(),
  mapStyle: string().oneOf(MAP_STYLES).required(),
  mapOrientation: string().oneOf(MAP_ORIENTATIONS).required(),
  mapLayerVisibility: mixed(isBooleanRecord).required(),
  keepScreenAwake: boolean().required(),
  backgroundMonitoringEnabled: boolean().required(),
  remoteIdScanEnabled: boolean().required(),
  gdl90Port: gdl90PortSchema,
  windLimitKt: number().min(MIN_WIND_LIMIT_KT).max(MAX_WIND_LIMIT_KT).required(),
  historyRetentionDays: number().integer().min(0).max(365).required(),
  hasCompletedOnboarding: boolean().required(),
  dismissedPermissionPrompts: array(string().oneOf(OPTIONAL_PERMISSIONS).required()).required(),
});
