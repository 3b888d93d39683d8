import { buildLocationFix, EMITTER_CATEGORIES } from '../../dev/simulator/encoders';
import { startHarness } from './traffic-harness';

/** At 240 kt, it reaches the warning range from outside the caution range in 36 s. */
const INBOUND = { distanceNm: 3.4, speedKt: 240, trackDeg: 180 };
const OUTBOUND = { ...INBOUND, trackDeg: 0 };

function startWithTwoReports(fields, options = {}) {
  const harness = startHarness(options);
  harness.advanceSeconds(2, () => harness.sendAircraft(fields));
  return harness;
}

describe('converging alert', () => {
  it('sounds once on the second report, and leaves the level unchanged', () => {
    const harness = startWithTwoReports(INBOUND);

    expect(harness.getTones()).toEqual(['caution']);
    expect(harness.getTarget()).toMatchObject({
      alertLevel: 'none',
      timeToWarningS: expect.closeTo(36, 0),
    });
    expect(harness.speech.spokenTexts).toEqual([
      'Aircraft, north, three miles, 300 feet above, converging.',
    ]);
  });

  it('is not confirmed by reassessments of one report', () => {
    const harness = startHarness();
    harness.sendAircraft(INBOUND);

    harness.advanceSeconds(5);

    expect(harness.getTarget().timeToWarningS).toBeNull();
  });

  it.each([
    ['repeats the position', INBOUND.distanceNm, []],
    ['has a new position', INBOUND.distanceNm - 0.02, ['caution']],
  ])(
    'with a report after 250 ms that %s (%s NM), gives the tones %j',
    (_description, distanceNm, expectedTones) => {
      const harness = startHarness();
      harness.sendAircraft(INBOUND);
      harness.clock.advanceTime(250);

      harness.sendAircraft({ ...INBOUND, distanceNm });

      expect(harness.getTones()).toEqual(expectedTones);
    },
  );

  it('is not confirmed by reports that are not consecutive', () => {
    const harness = startHarness();

    harness.advanceSeconds(9, (elapsedS) =>
      harness.sendAircraft(elapsedS % 2 === 1 ? INBOUND : OUTBOUND),
    );

    expect(harness.getTones()).toEqual([]);
  });

  it('counts down between reports', () => {
    const harness = startWithTwoReports(INBOUND);

    harness.advanceSeconds(4);

    expect(harness.getTarget().timeToWarningS).toBeCloseTo(32, 0);
  });

  it.each([
    ['more than 45 s away', { distanceNm: 4.1 }],
    ['passing outside the warning range', { trackDeg: 155 }],
    ['passing above the warning band', { pressureAltFt: 1000 }],
    ['climbing out of the warning band', { verticalRateFpm: 1500 }],
    ['of unknown track', { bearingDeg: 180, trackDeg: null }],
    ['of unknown speed', { speedKt: null }],
    ['already at warning', { distanceNm: 0.9 }],
    ['that is ground traffic', { emitterCategory: EMITTER_CATEGORIES.serviceVehicle }],
  ])('is not raised for a target %s', (_name, fields) => {
    const harness = startWithTwoReports({ ...INBOUND, ...fields });

    expect(harness.getTarget().timeToWarningS).toBeNull();
  });

  it.each([
    ['descending into the warning band', { pressureAltFt: 2180, verticalRateFpm: -1920 }, 40],
    ['of unknown altitude', { pressureAltFt: null }, 36],
    ['of unknown vertical rate', { verticalRateFpm: null }, 36],
  ])('is raised for a target %s', (_name, fields, expectedTimeS) => {
    const harness = startWithTwoReports({ ...INBOUND, ...fields });

    expect(harness.getTarget().timeToWarningS).toBeCloseTo(expectedTimeS, 0);
  });

  it('includes the velocity of the ownship', () => {
    const harness = startWithTwoReports(
      { ...INBOUND, speedKt: 120 },
      { fix: { speedKt: 120, trackDeg: 0 } },
    );

    expect(harness.getTarget().timeToWarningS).toBeCloseTo(36, 0);
  });

  it('derives the climb of the ownship from its altitudes', () => {
    const harness = startHarness({ fix: null, pressureHpa: null });

    harness.advanceSeconds(10, (elapsedS) => {
      const altitude = { valueFt: elapsedS * 20, datum: 'msl' } as const;
      harness.inputs.location.emitFix(buildLocationFix({ altitude, speedKt: 100, trackDeg: 0 }));
      harness.sendAircraft({ distanceNm: 0.5, pressureAltFt: 2300 });
    });

    // 600 ft below the widened band of 1,500 ft, at 20 ft/s.
    expect(harness.getTarget().timeToWarningS).toBeCloseTo(30, 0);
  });

  it('ends when the target goes stale', () => {
    const harness = startWithTwoReports(INBOUND);

    harness.advanceSeconds(15);

    expect(harness.getTarget()).toMatchObject({ timeToWarningS: null, closestApproach: null });
  });

  it('is not raised while prediction is off', () => {
    const harness = startWithTwoReports(INBOUND, { alerts: { predictionEnabled: false } });

    expect(harness.getTarget().timeToWarningS).toBeNull();
  });

  it('is displayed without sound while muted', () => {
    const harness = startHarness();
    harness.monitor.setAllMuted(true);

    harness.advanceSeconds(2, () => harness.sendAircraft(INBOUND));

    expect(harness.getTarget().timeToWarningS).not.toBeNull();
    expect(harness.getTones()).toEqual([]);
  });

  it.each([
    [110, 1],
    [120, 2],
  ])('after %s s without a prediction, has sounded %s times', (pauseS, expectedCount) => {
    const harness = startWithTwoReports(INBOUND);
    harness.advanceSeconds(pauseS, () => harness.sendAircraft(OUTBOUND));

    harness.advanceSeconds(2, () => harness.sendAircraft(INBOUND));

    expect(harness.getTones()).toHaveLength(expectedCount);
  });
});

describe('closest approach', () => {
  it('gives the time, the distance and the position of the target', () => {
    const harness = startHarness();

    harness.sendAircraft({
      distanceNm: 2 * Math.SQRT2,
      bearingDeg: 315,
      speedKt: 120,
      trackDeg: 90,
    });

    expect(harness.getTarget().closestApproach).toEqual({
      timeS: expect.closeTo(60, 0),
      distanceNm: expect.closeTo(2, 2),
      position: { lat: expect.closeTo(37.5233, 3), lon: expect.closeTo(-122.18, 3) },
    });
  });

  it('is null for a receding target', () => {
    expect(startWithTwoReports(OUTBOUND).getTarget().closestApproach).toBeNull();
  });
});
