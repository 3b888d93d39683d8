import { buildOwnship, buildSeparation, buildTarget } from '../../../../test/builders/traffic';
import { describeAlert, describeOtherAlerts, selectBannerTargets } from './describe-alert';

const CONTEXT = {
  nowMs: 18_000,
  ownship: buildOwnship(),
  hasFixedSite: false,
  units: { length: 'ft', speed: 'kt' },
};
const FLYING_OWNSHIP = buildOwnship({ isInFlight: true, trackDeg: 345 });

function buildWarning(overrides = {}) {
  return buildTarget({
    category: 'helicopter',
    alertLevel: 'warning',
    verticalRateFpm: -600,
    separation: buildSeparation({ distanceNm: 0.8, bearingDeg: 45, relativeAltFt: 300 }),
    closestApproach: { timeS: 36, distanceNm: 0.2 },
    ...overrides,
  });
}

it('describes what to look for, where, and its closest approach', () => {
  expect(describeAlert(buildWarning(), CONTEXT)).toEqual({
    type: 'Helicopter',
    subject: 'Helicopter N825V',
    position: '0.8 NM northeast',
    detail: '300 ft above, descending',
    countdown: null,
    prediction: 'Closest in 36 s at 0.2 NM',
    shortPrediction: 'Closest in 36 s',
  });
});

it('calls a drone that transmits ADS-B a drone', () => {
  const target = buildWarning({ kind: 'drone', category: 'unknown', callsign: 'UAV12' });

  expect(describeAlert(target, CONTEXT).subject).toBe('Drone UAV12');
});

it('gives a clock position in flight', () => {
  expect(describeAlert(buildWarning(), { ...CONTEXT, ownship: FLYING_OWNSHIP }).position).toBe(
    "0.8 NM, 2 o'clock",
  );
});

it('gives a compass direction from a fixed site, also in flight', () => {
  const context = { ...CONTEXT, ownship: FLYING_OWNSHIP, hasFixedSite: true };

  expect(describeAlert(buildWarning(), context)).toMatchObject({
    position: '0.8 NM northeast',
    detail: 'From the site, 300 ft above, descending',
  });
});

it('measures from the own drone when that drone causes the alert', () => {
  const ownDroneSeparation = buildSeparation({ distanceNm: 0.4, relativeAltFt: -100 });

  expect(describeAlert(buildWarning({ ownDroneSeparation }), CONTEXT)).toMatchObject({
    position: 'near your drone',
    detail: '0.4 NM from it, 100 ft below, descending',
  });
});

it('says that the direction of a bearingless target is unknown', () => {
  const separation = buildSeparation({ distanceNm: 0.8, bearingDeg: null });

  expect(describeAlert(buildWarning({ position: null, separation }), CONTEXT)).toMatchObject({
    position: '0.8 NM away',
    prediction: 'Direction unknown',
  });
});

it('gives the age of a stale target instead of a prediction', () => {
  expect(describeAlert(buildWarning({ isStale: true }), CONTEXT).prediction).toBe(
    'Signal lost 18 s ago',
  );
});

it('orders unmuted warnings, muted warnings, then converging targets by time', () => {
  const targets = [
    buildWarning({ key: 'muted', mutedUntilMs: 600_000 }),
    buildWarning({ key: 'unmuted' }),
    buildTarget({ key: 'caution', alertLevel: 'caution' }),
    buildTarget({ key: 'later', timeToWarningS: 40 }),
    buildTarget({ key: 'sooner', timeToWarningS: 10 }),
  ];

  expect(selectBannerTargets(targets).map(({ key }) => key)).toEqual([
    'unmuted',
    'muted',
    'sooner',
    'later',
  ]);
});

it.each([
  [null, []],
  ['Also N825V, warning in 20 s', [buildTarget({ timeToWarningS: 20 })]],
  ['Also N825V, 0.8 NM northeast, and 1 more', [buildWarning(), buildWarning()]],
])('summarizes the other alerts as %s', (expectedText, targets) => {
  expect(describeOtherAlerts(targets, CONTEXT)).toBe(expectedText);
});
