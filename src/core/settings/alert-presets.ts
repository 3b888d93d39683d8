import { DEFAULT_ALERT_SETTINGS, type AlertSettings } from '../alerts/alert-settings';

export const ALERT_PRESET_NAMES = ['dronePilot', 'inFlight', 'airportWatch'] as const;
export type AlertPresetName = (typeof ALERT_PRESET_NAMES)[number];

export const ALERT_PRESETS: Record<AlertPresetName, Partial<AlertSettings>> = {
  dronePilot: {
    cautionRangeNm: DEFAULT_ALERT_SETTINGS.cautionRangeNm,
    cautionAltFt: DEFAULT_ALERT_SETTINGS.cautionAltFt,
    warningRangeNm: DEFAULT_ALERT_SETTINGS.warningRangeNm,
    warningAltFt: DEFAULT_ALERT_SETTINGS.warningAltFt,
    aircraftEnabled: true,
    dronesEnabled: true,
    // A site that remains from an airport watch would center the volumes away from the pilot.
    fixedSite: null,
  },
  inFlight: {
    // Two aircraft that meet head-on at 120 kt cover 5 NM in 75 s, and 2 NM in 30 s.
    cautionRangeNm: 5,
    cautionAltFt: 1200,
    warningRangeNm: 2,
    warningAltFt: 700,
    aircraftEnabled: true,
    dronesEnabled: true,
    // The volumes must stay centered on the aircraft.
    plannedHeightFt: null,
    fixedSite: null,
  },
  airportWatch: {
    cautionRangeNm: 5,
    cautionAltFt: 5000,
    warningRangeNm: 2,
    warningAltFt: 5000,
    aircraftEnabled: false,
    dronesEnabled: true,
  },
};

export function findMatchingPreset(alerts: AlertSettings): AlertPresetName | null {
  const valuesByField = new Map<string, unknown>(Object.entries(alerts));
  const matchingName = ALERT_PRESET_NAMES.find((name) =>
    Object.entries(ALERT_PRESETS[name]).every(
      ([field, value]) => valuesByField.get(field) === value,
    ),
  );
  return matchingName ?? null;
}
