import {
  formatAlertPeriod,
  formatCeiling,
  toTemperatureQuantity,
  toVisibilityQuantity,
} from './format-weather';

const US_UNITS = { length: 'ft', speed: 'kt' };

it.each([
  [402.336, '0.25'],
  [4800, '2.9'],
  [4828.032, '3'],
  [36_000, '10+'],
])('formats a visibility of %s m as %s SM', (visibilityM, value) => {
  expect(toVisibilityQuantity(visibilityM, US_UNITS)).toEqual({ value, unit: 'SM' });
});

it('formats a temperature below 0 °F', () => {
  expect(toTemperatureQuantity(-20, US_UNITS)).toEqual({ value: '−4°', unit: 'F' });
});

it.each([
  [{ hasCeiling: true, ceilingAglFt: 0 }, '0 ft AGL'],
  [{ hasCeiling: false, ceilingAglFt: null }, 'None'],
  [{ hasCeiling: true, ceilingAglFt: null }, 'Unknown'],
  [{ hasCeiling: null, ceilingAglFt: null }, 'Unknown'],
  [null, 'Unknown'],
])('formats the ceiling of %j as %s', (metar, expected) => {
  expect(formatCeiling(metar, US_UNITS)).toBe(expected);
});

it.each([
  [8, 18, 'Until 6:00 PM'],
  [14, 30, 'From 2:00 PM until Mar 2, 6:00 AM'],
  [null, null, 'Until further notice'],
])('at noon formats an alert from hour %s to hour %s', (onsetHour, expiryHour, expected) => {
  const formatHour = (hour) => hour && new Date(2027, 2, 1, hour).toISOString();
  const alert = { onset: formatHour(onsetHour), expires: formatHour(expiryHour) };

  expect(formatAlertPeriod(alert, Date.parse(formatHour(12)))).toBe(expected);
});
