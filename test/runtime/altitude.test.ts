import {
  encodeDeviceId,
  encodeOwnshipGeoAltitude,
  encodeStratuxStatus,
  offsetFromCenter,
} from '../../dev/simulator/encoders';
import { encodeReceiverOwnship, SEA_LEVEL_GEO_FT, startHarness } from './traffic-harness';

const HOUR_MS = 3_600_000;

function buildFixAt(altMslFt) {
  return { altitude: { valueFt: altMslFt, datum: 'msl' as const } };
}

/** 1000 hPa is a pressure altitude of 364 ft. */
function setAltimeter(harness, { ageMs = 0, distanceNm = 5 } = {}) {
  harness.monitor.setAltimeterSetting({
    pressureHpa: 1000,
    stationPosition: offsetFromCenter(distanceNm),
    observedAtEpochMs: harness.clock.getEpochMs() - ageMs,
  });
}

function assessAircraftAt(harness, pressureAltFt) {
  harness.sendAircraft({ distanceNm: 0.5, pressureAltFt });
  const { separation, alertLevel, altMslFt } = harness.getTarget();
  return {
    ...separation,
    alertLevel,
    altMslFt,
    source: harness.getSnapshot().ownship.altitudeSource,
  };
}

describe('aircraft altitude', () => {
  it('prefers the phone barometer to the receiver', () => {
    const harness = startHarness({ pressureHpa: 1000 });
    harness.sendFrames(
      encodeStratuxStatus({ hasBarometer: true }),
      encodeReceiverOwnship({ pressureAltFt: 100 }),
    );

    expect(assessAircraftAt(harness, 1000)).toMatchObject({
      source: 'phoneBarometer',
      relativeAltFt: 636,
      altMslFt: 636,
      isAltitudeApproximate: false,
    });
  });

  it('uses the barometer of a receiver, and not its GPS altitude', () => {
    const harness = startHarness({ fix: null, pressureHpa: null });
    harness.sendFrames(
      encodeStratuxStatus({ hasBarometer: true }),
      encodeReceiverOwnship({ pressureAltFt: 150 }),
      encodeOwnshipGeoAltitude(710),
    );

    expect(assessAircraftAt(harness, 150)).toMatchObject({
      source: 'receiver',
      relativeAltFt: 0,
      altMslFt: 710,
      isAltitudeApproximate: false,
    });
  });

  it('does not widen the bands between the failure of a receiver and the loss of its link', () => {
    const harness = startHarness({ pressureHpa: null, hasHeartbeat: false });
    harness.sendFrames(encodeStratuxStatus({ hasBarometer: true }), encodeReceiverOwnship());
    harness.sendAircraft({ distanceNm: 0.5, pressureAltFt: 1200 });

    harness.advanceSeconds(10);

    expect(harness.getTarget()).toMatchObject({ alertLevel: 'caution', isStale: true });
  });

  it('widens the bands for a receiver that says nothing about a barometer', () => {
    const harness = startHarness({ pressureHpa: null });
    harness.sendFrames(encodeReceiverOwnship({ pressureAltFt: 100 }));

    expect(assessAircraftAt(harness, 1600)).toMatchObject({
      source: 'receiver',
      alertLevel: 'warning',
      altMslFt: null,
      isAltitudeApproximate: true,
    });
  });

  it('skips a receiver that says that it has no barometer', () => {
    const harness = startHarness({ pressureHpa: null });
    harness.sendFrames(
      encodeStratuxStatus({ hasBarometer: false }),
      encodeReceiverOwnship({ pressureAltFt: 100 }),
    );

    expect(assessAircraftAt(harness, 1000)).toMatchObject({ source: 'gps', relativeAltFt: 1000 });
  });

  it('corrects GPS altitude with an altimeter setting', () => {
    const harness = startHarness({ pressureHpa: null });
    setAltimeter(harness, { ageMs: 2.9 * HOUR_MS });

    expect(assessAircraftAt(harness, 1000)).toMatchObject({
      source: 'altimeterSetting',
      relativeAltFt: 636,
      altMslFt: 636,
      isAltitudeApproximate: false,
    });
  });

  it.each([{ ageMs: 3 * HOUR_MS }, { distanceNm: 51 }])(
    'ignores an altimeter setting with %j',
    (observation) => {
      const harness = startHarness({ pressureHpa: null });
      setAltimeter(harness, observation);

      expect(assessAircraftAt(harness, 1000).source).toBe('gps');
    },
  );

  it('is relative and approximate with GPS altitude alone', () => {
    const harness = startHarness({ fix: buildFixAt(1250), pressureHpa: null });

    expect(assessAircraftAt(harness, 36_000)).toMatchObject({
      relativeAltFt: 34_750,
      isAltitudeApproximate: true,
      altMslFt: null,
    });
  });

  it.each([
    [1500, 'warning'],
    [1525, 'caution'],
    [2100, 'caution'],
    [2125, 'none'],
  ])('of %s ft is %s with GPS altitude alone', (pressureAltFt, expectedLevel) => {
    const harness = startHarness({ pressureHpa: null });

    expect(assessAircraftAt(harness, pressureAltFt).alertLevel).toBe(expectedLevel);
  });

  it('leaves the level to range alone without any ownship altitude', () => {
    const harness = startHarness({ fix: { altitude: null }, pressureHpa: null });

    expect(assessAircraftAt(harness, 36_000)).toMatchObject({
      source: 'none',
      relativeAltFt: null,
      alertLevel: 'warning',
    });
  });

  it('does not warn of an airliner overhead when one fix lacks an altitude', () => {
    const harness = startHarness({ pressureHpa: null });
    harness.periodicInputs.fix = { altitude: null };
    harness.advanceSeconds(1);

    expect(assessAircraftAt(harness, 36_000).alertLevel).toBe('none');
  });

  it.each([
    [100, 'phoneBarometer'],
    [500, 'gps'],
  ])(
    'after the barometer stops and the phone climbs %s ft, comes from %s',
    (altMslFt, expectedSource) => {
      const harness = startHarness();
      Object.assign(harness.periodicInputs, { pressureHpa: null, fix: buildFixAt(altMslFt) });
      harness.advanceSeconds(60);

      expect(assessAircraftAt(harness, 1000).source).toBe(expectedSource);
    },
  );
});

describe('pressurized cabin', () => {
  it.each([
    [0, { relativeAltFt: 0, isAltitudeApproximate: false }],
    [3000, { relativeAltFt: 500, isAltitudeApproximate: true }],
  ])(
    'with the barometer 2,500 ft below GPS altitude, warns of traffic at %s ft',
    (pressureAltFt, expectedSeparation) => {
      const harness = startHarness({ fix: buildFixAt(2500) });

      expect(assessAircraftAt(harness, pressureAltFt)).toMatchObject({
        alertLevel: 'warning',
        ...expectedSeparation,
      });
    },
  );

  it('is not suspected at a difference of 800 ft', () => {
    const harness = startHarness({ fix: buildFixAt(800) });

    expect(assessAircraftAt(harness, 2000).alertLevel).toBe('none');
  });

  it('rejects both barometers at a difference of over 3,000 ft', () => {
    const harness = startHarness({ fix: buildFixAt(3100) });
    harness.sendFrames(encodeStratuxStatus({ hasBarometer: true }), encodeReceiverOwnship());

    expect(assessAircraftAt(harness, 100)).toMatchObject({ source: 'gps', alertLevel: 'none' });
  });
});

describe('ownship geometric altitude of 1,000 ft', () => {
  const STRATUX_STATUS = encodeStratuxStatus({ hasBarometer: false });

  it.each([
    ['an unknown receiver', [], 1106],
    ['a Stratux without a device ID', [STRATUX_STATUS], 1000],
    [
      'a Stratux that declares the ellipsoid',
      [STRATUX_STATUS, encodeDeviceId({ name: 'Stratux' })],
      1106,
    ],
    [
      'a receiver that declares MSL',
      [encodeDeviceId({ name: 'SkyEcho', altitudeDatum: 'msl' })],
      1000,
    ],
  ])('from %s', (_name, statusFrames, expectedAltMslFt) => {
    const harness = startHarness({ fix: null });

    harness.sendFrames(...statusFrames, encodeReceiverOwnship(), encodeOwnshipGeoAltitude(1000));

    expect(harness.getSnapshot().ownship.altMslFt).toBeCloseTo(expectedAltMslFt, -1);
  });

  it('is ignored while the receiver has no position', () => {
    const harness = startHarness({ fix: null });

    harness.sendFrames(
      encodeReceiverOwnship({ position: null }),
      encodeOwnshipGeoAltitude(1000),
      encodeReceiverOwnship(),
    );

    expect(harness.getSnapshot().ownship.altMslFt).toBeNull();
  });
});

describe('drone altitude', () => {
  it.each([
    { valueFt: 0, datum: 'msl' },
    { valueFt: SEA_LEVEL_GEO_FT, datum: 'ellipsoid' },
  ] as const)('is compared geometrically with a phone altitude of %j', (altitude) => {
    const harness = startHarness({ fix: { altitude }, pressureHpa: 1000 });

    harness.sendDrone({ distanceNm: 0.1, altGeoFt: SEA_LEVEL_GEO_FT + 400, pressureAltFt: 2000 });

    expect(harness.getTarget()).toMatchObject({
      altMslFt: expect.closeTo(400, -1),
      separation: { relativeAltFt: expect.closeTo(400, -1) },
    });
  });

  it.each([
    [1000, 1636],
    [null, null],
  ])(
    'with only a pressure altitude, against a barometer at %s hPa, is %s ft above',
    (pressureHpa, expectedRelativeAltFt) => {
      const harness = startHarness({ pressureHpa });

      harness.sendDrone({ altGeoFt: null, pressureAltFt: 2000 });

      expect(harness.getTarget().separation.relativeAltFt).toBe(expectedRelativeAltFt);
    },
  );

  it('is not derived from the height above takeoff', () => {
    const harness = startHarness();

    harness.sendDrone({ distanceNm: 0.5, altGeoFt: null, heightFt: 3000 });

    expect(harness.getTarget()).toMatchObject({
      alertLevel: 'warning',
      separation: { relativeAltFt: null },
    });
  });
});
