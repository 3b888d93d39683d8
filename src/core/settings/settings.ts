import { DEFAULT_ALERT_SETTINGS, type AlertSettings } from '../alerts/alert-settings';
import type { Units } from '../units/units';

export const THEME_NAMES = ['dark', 'light'] as const;
export type ThemeName = (typeof THEME_NAMES)[number];

export const MAP_STYLES = ['standard', 'satellite', 'hybrid', 'topo', 'radar'] as const;
export type MapStyle = (typeof MAP_STYLES)[number];

export const MAP_ORIENTATIONS = ['northUp', 'trackUp'] as const;
type MapOrientation = (typeof MAP_ORIENTATIONS)[number];

/** Permissions that are requested when first needed, instead of during onboarding. */
export const OPTIONAL_PERMISSIONS = ['motion', 'notifications'] as const;
export type OptionalPermission = (typeof OPTIONAL_PERMISSIONS)[number];

export interface Settings {
  alerts: AlertSettings;
  units: Units;
  theme: ThemeName;
  mapStyle: MapStyle;
  mapOrientation: MapOrientation;
  /** The user's choice for each map layer ID. A layer without an entry has its own default. */
  mapLayerVisibility: Record<string, boolean>;
  keepScreenAwake: boolean;
  backgroundMonitoringEnabled: boolean;
  remoteIdScanEnabled: boolean;
  gdl90Port: number;
  windLimitKt: number;
  historyRetentionDays: number;
  hasCompletedOnboarding: boolean;
  dismissedPermissionPrompts: OptionalPermission[];
}

export const DEFAULT_SETTINGS: Settings = {
  alerts: DEFAULT_ALERT_SETTINGS,
  units: { length: 'ft', speed: 'kt' },
  theme: 'dark',
  mapStyle: 'standard',
  mapOrientation: 'northUp',
  mapLayerVisibility: {},
  keepScreenAwake: true,
  backgroundMonitoringEnabled: true,
  remoteIdScanEnabled: true,
  gdl90Port: 4000,
  windLimitKt: 21,
  historyRetentionDays: 30,
  hasCompletedOnboarding: false,
  dismissedPermissionPrompts: [],
};
