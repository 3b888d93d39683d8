import { buildSeparation, buildTarget } from '../../../test/builders/traffic';
import {
  describeAlertLevel,
  describeClosestApproach,
  describeTarget,
  describeTargetAltitude,
  describeTargetStatus,
  formatCountdown,
} from './target-status';

const UNITS = { length: 'ft', speed: 'kt' };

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
  ['Light aircraft · near your drone', { ownDroneSeparation: buildSeparation() }],
  ['Warning in 20 s', { timeToWarningS: 20 }],
  ['Muted for 8 min', { mutedUntilMs: 480_000 }],
  ['Last seen 18 s ago', { isStale: true }],
])('gives the status "%s"', (expectedText, fields) => {
  expect(describeTargetStatus(buildTarget(fields), 18_000, UNITS)).toBe(expectedText);
});

it.each([
  ['Light aircraft', {}],
  ['Closest in 36 s', { alertLevel: 'warning', closestApproach: { timeS: 36 } }],
])('gives the short status "%s"', (expectedText, fields) => {
  expect(describeTargetStatus(buildTarget(fields), 0, UNITS, { isShort: true })).toBe(expectedText);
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

it('tells a screen reader when the own drone is the cause of an alert', () => {
  const target = buildTarget({ alertLevel: 'warning', ownDroneSeparation: buildSeparation() });

  expect(describeTarget(target, UNITS)).toMatch(/^N825V, warning, near your drone, /);
});

it('rounds a countdown up to the second', () => {
  expect(formatCountdown(544_200)).toBe('9:05');
});
