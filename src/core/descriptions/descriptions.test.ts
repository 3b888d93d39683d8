import { buildSeparation, buildTarget } from '../../../test/builders/traffic';
import {
  formatHeight,
  formatRelativeAltitude,
  formatSignedRelativeAltitude,
  getVerticalTrend,
} from './target-altitude';
import { formatTargetCounts, getTargetName } from './target-identity';
import {
  describeAlertLevel,
  describeClosestApproach,
  describeTarget,
  describeTargetAltitude,
  describeTargetStatus,
  formatCountdown,
} from './target-status';

const UNITS = { length: 'ft', speed: 'kt' };
const METRIC_UNITS = { length: 'm', speed: 'kmh' };
const DRONE = { kind: 'drone', icao: null, callsign: null };

it.each([
  ['N825V', {}],
  ['AB4549', { callsign: null }],
  ['…7C21', { ...DRONE, uasId: '1596F35A000042917C21' }],
  ['Unidentified drone', DRONE],
  ['My drone', { ...DRONE, uasId: '1596F35A000042917C21', exemption: 'ownDrone' }],
  ['Probably you', { exemption: 'ownshipDuplicate' }],
])('names a target "%s"', (expectedName, fields) => {
  expect(getTargetName(buildTarget(fields))).toBe(expectedName);
});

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

it.each([
  ['1,520 ft MSL', {}],
  ['1,520 ft pressure', { altMslFt: null }],
  ['altitude unknown', { altMslFt: null, pressureAltFt: null }],
])('gives "%s" for a target without a separation', (expectedText, fields) => {
  expect(describeTargetAltitude(buildTarget({ separation: null, ...fields }), UNITS)).toBe(
    expectedText,
  );
});

it.each([
  ['Light aircraft · 110 kt', {}],
  ['Light aircraft', { speedKt: null }],
  ['Light aircraft · on ground', { isOnGround: true }],
  ['Light aircraft · closest in 36 s', { alertLevel: 'warning', closestApproach: { timeS: 36 } }],
  ['Warning in 20 s', { timeToWarningS: 20 }],
  ['Muted for 8 min', { mutedUntilMs: 480_000 }],
  ['Last seen 18 s ago', { isStale: true }],
])('gives the status "%s"', (expectedText, fields) => {
  expect(describeTargetStatus(buildTarget(fields), 18_000, UNITS)).toBe(expectedText);
});

it.each([
  ['Caution', { alertLevel: 'caution' }],
  ['None', {}],
  ['None (ground traffic)', { exemption: 'groundTraffic' }],
  ['Not assessed', { separation: null }],
])('describes the alert level as "%s"', (expectedText, fields) => {
  expect(describeAlertLevel(buildTarget(fields))).toBe(expectedText);
});

it.each([
  [0.4, 'Closest in 36 s at 0.4 NM'],
  [0.1, 'Closest in 36 s, 610 ft away'],
])('describes a closest approach of %d NM', (distanceNm, expectedText) => {
  expect(describeClosestApproach({ timeS: 36, distanceNm }, UNITS)).toBe(expectedText);
});

it('describes a target for a screen reader', () => {
  const target = buildTarget({
    alertLevel: 'caution',
    emergency: 'minimumFuel',
    verticalRateFpm: -700,
  });

  expect(describeTarget(target, UNITS)).toBe(
    'N825V, caution, Minimum fuel, 4.0 NM, north, 1,500 ft above, descending',
  );
});

it('counts aircraft and drones', () => {
  expect(formatTargetCounts([buildTarget(), buildTarget(), buildTarget(DRONE)])).toBe(
    '2 aircraft · 1 drone',
  );
});

it('rounds a countdown up to the second', () => {
  expect(formatCountdown(544_200)).toBe('9:05');
});
