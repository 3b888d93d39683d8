import { offsetFromCenter } from '../../dev/simulator/encoders';
import { SEA_LEVEL_GEO_FT, startHarness } from './traffic-harness';

describe('own drone', () => {
  const OWN_DRONE = {
    uasId: 'OWN1',
    distanceNm: 1,
    speedKt: 0,
    altGeoFt: SEA_LEVEL_GEO_FT + 400,
    heightFt: 250,
  };

  function startWithOwnDrone(fields = {}) {
    const harness = startHarness({ alerts: { ownDroneIds: ['OWN1'] } });
    harness.sendDrone({ ...OWN_DRONE, ...fields });
    return harness;
  }

  it('is listed at level none', () => {
    const harness = startWithOwnDrone({ distanceNm: 0.1 });

    expect(harness.getTarget()).toMatchObject({ alertLevel: 'none', exemption: 'ownDrone' });
    expect(harness.getTones()).toEqual([]);
  });

  it('stops warning as soon as it is marked', () => {
    const harness = startHarness();
    harness.sendDrone({ ...OWN_DRONE, distanceNm: 0.1 });

    harness.updateSettings({ alerts: { ownDroneIds: ['OWN1'] } });

    expect(harness.audio.isWarningToneActive()).toBe(false);
  });

  it('raises the level of traffic near it, and the callout says so', () => {
    const harness = startWithOwnDrone();

    harness.sendAircraft({ distanceNm: 1.5, pressureAltFt: 700 });

    expect(harness.getTarget('aircraft')).toMatchObject({
      alertLevel: 'warning',
      separation: { distanceNm: expect.closeTo(1.5, 2) },
      ownDroneSeparation: { distanceNm: expect.closeTo(0.5, 2) },
    });
    expect(harness.speech.spokenTexts).toEqual([
      'Aircraft near your drone, north, half a mile, 300 feet above.',
    ]);
  });

  it('does not lower the level of traffic near the user', () => {
    const harness = startWithOwnDrone();

    harness.sendAircraft({ distanceNm: 0.8, bearingDeg: 180 });

    expect(harness.getTarget('aircraft')).toMatchObject({
      alertLevel: 'warning',
      ownDroneSeparation: null,
    });
  });

  it('is protected by prediction', () => {
    const harness = startWithOwnDrone();

    harness.advanceSeconds(2, () =>
      harness.sendAircraft({ distanceNm: 4.4, speedKt: 240, trackDeg: 180 }),
    );

    expect(harness.getTarget('aircraft')).toMatchObject({
      timeToWarningS: expect.closeTo(36, 0),
      ownDroneSeparation: { distanceNm: expect.closeTo(3.4, 2) },
    });
  });

  it.each([
    ['the geometric difference', {}, 400],
    ['its height above takeoff', { altGeoFt: null }, 550],
    ['zero', { altGeoFt: null, heightFt: null }, 800],
  ])('has %s as its height over the ownship', (_name, fields, expectedRelativeAltFt) => {
    const harness = startWithOwnDrone(fields);

    harness.sendAircraft({ distanceNm: 1.5, pressureAltFt: 800 });

    expect(harness.getTarget('aircraft').ownDroneSeparation.relativeAltFt).toBeCloseTo(
      expectedRelativeAltFt,
      -1,
    );
  });

  it('is no reference while it is stale', () => {
    const harness = startWithOwnDrone();
    harness.advanceSeconds(10);

    harness.sendAircraft({ distanceNm: 1.5 });

    expect(harness.getTarget('aircraft').alertLevel).toBe('caution');
  });

  it('is a lost source when it goes silent in the air, and recovers even after its removal', () => {
    const harness = startWithOwnDrone();
    harness.advanceSeconds(90);

    harness.advanceSeconds(2, () => harness.sendDrone(OWN_DRONE));

    expect(harness.getTones()).toEqual(['sourceLost']);
    expect(harness.speech.spokenTexts).toEqual([
      'Signal from your drone lost.',
      'Signal from your drone restored.',
    ]);
  });

  it('goes silent on the ground without a tone', () => {
    const harness = startWithOwnDrone({ status: 'ground' });

    harness.advanceSeconds(90);

    expect(harness.getTones()).toEqual([]);
  });

  it('never sounds when its ID arrives within 3 s', () => {
    const harness = startWithOwnDrone({ uasId: null, distanceNm: 0.1 });
    harness.advanceSeconds(2);

    harness.sendDrone({ ...OWN_DRONE, distanceNm: 0.1 });
    harness.advanceSeconds(5);

    expect(harness.getTones()).toEqual([]);
  });

  it.each([
    [2, []],
    [3, ['warning']],
  ])(
    'delays the sound, not the level, of an unidentified drone: after %s s the tones are %j',
    (elapsedS, expectedTones) => {
      const harness = startWithOwnDrone({ uasId: null, distanceNm: 0.1 });

      harness.advanceSeconds(elapsedS);

      expect(harness.getTarget().alertLevel).toBe('warning');
      expect(harness.getTones()).toEqual(expectedTones);
    },
  );
});

describe('planned height of 400 ft', () => {
  it.each([
    [-900, 'warning'],
    [1300, 'warning'],
    [1325, 'caution'],
    [1900, 'caution'],
    [1925, 'none'],
  ])('makes traffic at %s ft %s', (pressureAltFt, expectedLevel) => {
    const harness = startHarness({ alerts: { plannedHeightFt: 400 } });

    harness.sendAircraft({ distanceNm: 0.5, pressureAltFt });

    expect(harness.getTarget()).toMatchObject({
      alertLevel: expectedLevel,
      separation: { relativeAltFt: pressureAltFt },
    });
  });
});

describe('fixed site', () => {
  const fixedSite = { name: 'Airfield', position: offsetFromCenter(10), elevationMslFt: 2000 };

  it('replaces the user as the alert center', () => {
    const harness = startHarness({ alerts: { fixedSite } });

    harness.sendAircraft({ distanceNm: 0.1 });

    expect(harness.getSnapshot()).toMatchObject({
      alertCenter: fixedSite.position,
      targets: [{ alertLevel: 'none' }],
    });
  });

  it('measures from its elevation, with the pressure correction of the nearby phone', () => {
    const harness = startHarness({ alerts: { fixedSite }, pressureHpa: 1000 });

    harness.sendAircraft({ distanceNm: 10.5, pressureAltFt: 3000 });

    expect(harness.getTarget()).toMatchObject({
      alertLevel: 'warning',
      separation: { relativeAltFt: 636, isAltitudeApproximate: false },
    });
  });

  it('alerts without a location, on approximate altitudes', () => {
    const harness = startHarness({ alerts: { fixedSite }, fix: null });

    harness.sendAircraft({ distanceNm: 10.5, pressureAltFt: 3000 });

    expect(harness.getTarget()).toMatchObject({
      alertLevel: 'warning',
      separation: { relativeAltFt: 1000, isAltitudeApproximate: true },
    });
  });
});
