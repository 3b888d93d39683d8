import { DEFAULT_ALERT_SETTINGS } from '../alerts/alert-settings';
import { ALERT_PRESET_NAMES, ALERT_PRESETS } from './alert-presets';
import { createAlertSettingsSchema } from './alert-settings-schema';

const AVIATION_UNITS = { length: 'ft', speed: 'kt' };
const METRIC_UNITS = { length: 'm', speed: 'kmh' };

function validateAlerts(input, units = AVIATION_UNITS) {
  return createAlertSettingsSchema(units).validateSync({ ...DEFAULT_ALERT_SETTINGS, ...input });
}

describe('createAlertSettingsSchema', () => {
  it.each([
    { cautionRangeNm: 0.5, warningRangeNm: 0.2, cautionAltFt: 100, warningAltFt: 100 },
    { cautionRangeNm: 10, warningRangeNm: 5, cautionAltFt: 5000, warningAltFt: 5000 },
  ])('accepts the limits %j', (thresholds) => {
    expect(validateAlerts(thresholds)).toMatchObject(thresholds);
  });

  it.each(ALERT_PRESET_NAMES)('accepts the preset %s', (name) => {
    expect(validateAlerts(ALERT_PRESETS[name])).toMatchObject(ALERT_PRESETS[name]);
  });

  it.each([
    [{ cautionRangeNm: '0.49' }, 'Caution range must be from 0.5 to 10.0 NM.'],
    [{ cautionRangeNm: '10.1' }, 'Caution range must be from 0.5 to 10.0 NM.'],
    [{ warningRangeNm: '0.19' }, 'Warning range must be from 0.2 to 5.0 NM.'],
    [{ cautionRangeNm: 10, warningRangeNm: '5.1' }, 'Warning range must be from 0.2 to 5.0 NM.'],
    [{ cautionAltFt: '5,001' }, 'Caution altitude must be from 100 to 5,000 ft.'],
    [{ warningAltFt: '99' }, 'Warning altitude must be from 100 to 5,000 ft.'],
    [{ warningRangeNm: '3' }, 'Warning range must be smaller than the caution range (3.0 NM).'],
    [
      { warningAltFt: '1501' },
      'Warning altitude can’t be more than the caution altitude (1,500 ft).',
    ],
    [{ rangeRingSpacingNm: '0' }, 'Ring spacing must be from 0.25 to 5.0 NM.'],
    [{ plannedHeightFt: '-5' }, 'Planned height must be from 0 to 5,000 ft.'],
    [{ warningRangeNm: ' ' }, 'Warning range is required.'],
    [{ cautionAltFt: 'high' }, 'Caution altitude must be a number.'],
    [{ cautionAltFt: '500 m' }, 'Caution altitude must be a number in ft.'],
  ])('rejects %j', (input, expectedMessage) => {
    expect(() => validateAlerts(input)).toThrow(expectedMessage);
  });

  it('casts an empty planned height to null', () => {
    expect(validateAlerts({ plannedHeightFt: '' }).plannedHeightFt).toBeNull();
  });

  it('converts typed text to the stored unit', () => {
    const alerts = validateAlerts({ cautionRangeNm: '3,704 km' }, METRIC_UNITS);

    expect(alerts.cautionRangeNm).toBeCloseTo(2, 10);
  });

  it('keeps numbers exact in any units', () => {
    expect(validateAlerts({}, METRIC_UNITS)).toEqual(DEFAULT_ALERT_SETTINGS);
  });

  it("states limits in the user's units", () => {
    expect(() => validateAlerts({ warningAltFt: '29' }, METRIC_UNITS)).toThrow(
      'Warning altitude must be from 30 to 1,524 m.',
    );
  });

  it('casts a rounded limit to the exact limit', () => {
    expect(validateAlerts({ warningAltFt: '30' }, METRIC_UNITS).warningAltFt).toBe(100);
  });

  it('accepts a warning altitude that is displayed equal to the caution altitude', () => {
    const alerts = validateAlerts({ cautionAltFt: 1000, warningAltFt: '305' }, METRIC_UNITS);

    expect(alerts.warningAltFt).toBe(1000);
  });

  it('rejects a warning range that is displayed equal to the caution range', () => {
    expect(() =>
      validateAlerts({ cautionRangeNm: 1, warningRangeNm: '1.85' }, METRIC_UNITS),
    ).toThrow('Warning range must be smaller than the caution range (1.85 km).');
  });
});
