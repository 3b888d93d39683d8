import { buildSeparation, buildTarget } from '../../../test/builders/traffic';
import {
  formatHeight,
  formatRelativeAltitude,
  formatSignedRelativeAltitude,
  getVerticalTrend,
} from './target-altitude';

const UNITS = { length: 'ft', speed: 'kt' };
const METRIC_UNITS = { length: 'm', speed: 'kmh' };

it.each([
  ['300 ft above', { relativeAltFt: 325 }, 'aircraft', UNITS],
  ['210 ft below', { relativeAltFt: -212 }, 'drone', UNITS],
  ['100 m above', { relativeAltFt: 325 }, 'aircraft', METRIC_UNITS],
  ['about 300 ft above', { relativeAltFt: 300, isAltitudeApproximate: true }, 'aircraft', UNITS],
  ['same altitude', { relativeAltFt: -25 }, 'aircraft', UNITS],
  ['altitude unknown', { relativeAltFt: null }, 'aircraft', UNITS],
])('formats a relative altitude as "%s"', (expectedText, fields, kind, units) => {
  expect(formatRelativeAltitude(buildSeparation(fields), kind, units)).toBe(expectedText);
});

it.each([
  ['+4,200', { relativeAltFt: 4175 }],
  ['~−300', { relativeAltFt: -300, isAltitudeApproximate: true }],
  [null, { relativeAltFt: null }],
])('formats a label altitude as %s', (expectedText, fields) => {
  const target = buildTarget({ separation: buildSeparation(fields) });

  expect(formatSignedRelativeAltitude(target, UNITS)).toBe(expectedText);
});

it.each([
  ['climbing', { verticalRateFpm: 500 }],
  ['descending', { verticalRateFpm: -500 }],
  [null, { verticalRateFpm: 499 }],
  [null, { verticalRateFpm: 900, isStale: true }],
])('gives the trend %s for %j', (expectedTrend, fields) => {
  expect(getVerticalTrend(buildTarget(fields))).toBe(expectedTrend);
});

it.each([
  ['takeoff', '215 ft above takeoff'],
  ['ground', '215 ft AGL'],
])('labels a height above %s', (reference, expectedText) => {
  expect(formatHeight({ valueFt: 215, reference }, UNITS)).toBe(expectedText);
});
