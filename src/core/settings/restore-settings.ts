import { ValidationError } from 'yup';

import type { AlertSettings } from '../alerts/alert-settings';
import { DEFAULT_SETTINGS, type Settings } from './settings';
import { isRecord, settingsSchema } from './settings-schema';

export interface RestoredSettings {
  settings: Settings;
  /** True when a stored value was replaced. An absent field does not count. */
  hasInvalidValues: boolean;
}

/** Returns the schema paths, such as `alerts.ownDroneIds[1]`, whose values are invalid or absent. */
function listInvalidPaths(stored: Record<string, unknown>): string[] {
  try {
    settingsSchema.validateSync(stored, { strict: true, abortEarly: false });
    return [];
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    return error.inner.map(({ path = '' }) => path);
  }
}

/** Moves a threshold that fell back to its default when it conflicts with its stored counterpart. */
function reconcileThresholds(alerts: AlertSettings, invalidPaths: string[]): AlertSettings {
  const reconciled = { ...alerts };
  if (alerts.warningRangeNm >= alerts.cautionRangeNm) {
    // A factor of 2 keeps the moved range within its own limits.
    if (invalidPaths.includes('alerts.cautionRangeNm')) {
      reconciled.cautionRangeNm = alerts.warningRangeNm * 2;
    } else {
      reconciled.warningRangeNm = alerts.cautionRangeNm / 2;
    }
  }
  if (alerts.warningAltFt > alerts.cautionAltFt) {
    if (invalidPaths.includes('alerts.cautionAltFt')) reconciled.cautionAltFt = alerts.warningAltFt;
    else reconciled.warningAltFt = alerts.cautionAltFt;
  }
  return reconciled;
}

/** Keeps each valid field and list entry of `stored`, and takes the rest from the defaults. */
export function restoreSettings(stored: Record<string, unknown>): RestoredSettings {
  const invalidPaths = listInvalidPaths(stored);
  let hasInvalidValues = false;

  /** Returns whether the value at `path` is valid, and records it when it is not. */
  function acceptValue(path: string): boolean {
    const isInvalid = invalidPaths.some((other) => `${other}.`.startsWith(`${path}.`));
    hasInvalidValues ||= isInvalid;
    return !isInvalid;
  }

  function restoreFields<Group extends object>(defaults: Group, group: unknown, prefix: string) {
    if (!isRecord(group)) {
      hasInvalidValues ||= group !== undefined;
      return defaults;
    }
    const restored = { ...defaults };
    for (const [name, value] of Object.entries(group)) {
      const path = prefix + name;
      if (!Object.hasOwn(defaults, name) || !acceptValue(path)) continue;
      const validValue = Array.isArray(value)
        ? value.filter((_entry, index) => acceptValue(`${path}[${index}]`))
        : value;
      Object.assign(restored, { [name]: validValue });
    }
    return restored;
  }

  const { alerts, units, ...topLevelFields } = stored;
  const restoredAlerts = restoreFields(DEFAULT_SETTINGS.alerts, alerts, 'alerts.');
  const settings = {
    ...restoreFields(DEFAULT_SETTINGS, topLevelFields, ''),
    units: restoreFields(DEFAULT_SETTINGS.units, units, 'units.'),
    alerts: reconcileThresholds(restoredAlerts, invalidPaths),
  };
  return { settings, hasInvalidValues };
}
