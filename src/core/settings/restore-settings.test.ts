import fc from 'fast-check';

import { restoreSettings } from './restore-settings';
import { DEFAULT_SETTINGS } from './settings';
import { settingsSchema } from './settings-schema';

const SITE = { name: 'Palo Alto', position: { lat: 37.46, lon: -122.11 }, elevationMslFt: 7 };

function restoreAlerts(alerts) {
  return restoreSettings({ alerts }).settings.alerts;
}

describe('restoreSettings', () => {
  it('returns valid settings unchanged', () => {
    const settings = {
      ...DEFAULT_SETTINGS,
      alerts: { ...DEFAULT_SETTINGS.alerts, plannedHeightFt: 393.7, fixedSite: SITE },
      mapLayerVisibility: { obstructions: false },
    };

    expect(restoreSettings(settings)).toEqual({ settings, hasInvalidValues: false });
  });

  it('takes an absent field from the defaults without reporting it', () => {
    expect(restoreSettings({})).toEqual({ settings: DEFAULT_SETTINGS, hasInvalidValues: false });
  });

  it.each([{ alerts: { tone: 'siren' } }, { units: { length: 'm' } }])(
    'does not report the fields that are absent from %j',
    (stored) => {
      expect(restoreSettings(stored).hasInvalidValues).toBe(false);
    },
  );

  it.each([{ alerts: null }, { units: 'metric' }])('replaces the invalid group of %j', (stored) => {
    expect(restoreSettings(stored)).toEqual({ settings: DEFAULT_SETTINGS, hasInvalidValues: true });
  });

  it('ignores an unknown field', () => {
    expect(restoreSettings({ fontSize: 20 }).settings).toEqual(DEFAULT_SETTINGS);
  });

  it.each([80, 4000.5, '4001', null, {}])('replaces only the invalid port %j', (gdl90Port) => {
    expect(restoreSettings({ gdl90Port, theme: 'light' })).toMatchObject({
      settings: { gdl90Port: 4000, theme: 'light' },
      hasInvalidValues: true,
    });
  });

  it('replaces only the invalid unit', () => {
    const { settings } = restoreSettings({ units: { length: 'm', speed: 'mach' } });

    expect(settings.units).toEqual({ length: 'm', speed: 'kt' });
  });

  it('replaces only the invalid alert setting', () => {
    const alerts = restoreAlerts({ cautionRangeNm: 0.1, warningRangeNm: 2, tone: 'siren' });

    expect(alerts).toMatchObject({ cautionRangeNm: 3, warningRangeNm: 2, tone: 'siren' });
  });

  it('drops only the invalid entries of a list', () => {
    const alerts = restoreAlerts({ ownAircraftAddresses: ['AB4549', 'N825V', 7, 'A00001'] });

    expect(alerts.ownAircraftAddresses).toEqual(['AB4549', 'A00001']);
  });

  it('drops a fixed site with an invalid position', () => {
    const alerts = restoreAlerts({ fixedSite: { ...SITE, position: { lat: 137, lon: 0 } } });

    expect(alerts.fixedSite).toBeNull();
  });

  it('replaces a warning range that is not smaller than the caution range', () => {
    const alerts = restoreAlerts({ cautionRangeNm: 2, warningRangeNm: 3 });

    expect(alerts).toMatchObject({ cautionRangeNm: 2, warningRangeNm: 1 });
  });

  it.each([
    [
      { cautionRangeNm: 'x', warningRangeNm: 4 },
      { cautionRangeNm: 8, warningRangeNm: 4 },
    ],
    [
      { cautionRangeNm: 0.5, warningRangeNm: 'x' },
      { cautionRangeNm: 0.5, warningRangeNm: 0.25 },
    ],
    [
      { cautionAltFt: 'x', warningAltFt: 3000 },
      { cautionAltFt: 3000, warningAltFt: 3000 },
    ],
    [
      { cautionAltFt: 500, warningAltFt: 'x' },
      { cautionAltFt: 500, warningAltFt: 500 },
    ],
  ])('keeps the valid threshold of %j when the default conflicts with it', (stored, expected) => {
    expect(restoreAlerts(stored)).toMatchObject(expected);
  });

  it('returns settings that satisfy the schema for any stored values', () => {
    const value = fc.oneof(fc.jsonValue(), fc.double({ min: 0, max: 12 }), fc.nat(6000));
    const buildGroup = (defaults) =>
      fc.record(Object.fromEntries(Object.keys(defaults).map((name) => [name, value])), {
        requiredKeys: [],
      });
    const alertsGroup = fc.oneof(buildGroup(DEFAULT_SETTINGS.alerts), value);

    fc.assert(
      fc.property(buildGroup(DEFAULT_SETTINGS), alertsGroup, (stored, alerts) => {
        const { settings } = restoreSettings({ ...stored, alerts });
        expect(settingsSchema.isValidSync(settings, { strict: true })).toBe(true);
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});
