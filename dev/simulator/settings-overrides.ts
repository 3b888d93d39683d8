import type { AlertSettings } from '../../src/core/alerts/alert-settings';
import type { Settings } from '../../src/core/settings/settings';

export type SettingsOverrides = Partial<Omit<Settings, 'alerts'>> & {
  alerts?: Partial<AlertSettings>;
};

export function applySettingsOverrides(
  settings: Settings,
  overrides: SettingsOverrides = {},
): Settings {
  return { ...settings, ...overrides, alerts: { ...settings.alerts, ...overrides.alerts } };
}
