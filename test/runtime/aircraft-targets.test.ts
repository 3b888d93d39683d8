import {
  ADDRESS_TYPES,
  EMITTER_CATEGORIES,
  encodeStratuxStatus,
} from '../../dev/simulator/encoders';
import { encodeAircraft, startHarness } from './traffic-harness';

describe('aircraft targets', () => {
  it('shows the altitude and speed of the ICD example without any ownship report', () => {
    const harness = startHarness({ fix: null, pressureHpa: null });

    harness.sendFrames(
      Buffer.from('7e1400ab45491fef15a889780f09a907b00120014e383235562020200057d67e', 'hex'),
    );

    expect(harness.getTarget()).toMatchObject({
      icao: 'AB4549',
      callsign: 'N825V',
      pressureAltFt: 5000,
      altMslFt: null,
      speedKt: 123,
    });
  });

  it('lists a target without a position, with no separation or alert', () => {
    const harness = startHarness();

    harness.sendAircraft({ position: null });

    expect(harness.getTarget()).toMatchObject({
      position: null,
      separation: null,
      alertLevel: 'none',
    });
  });

  it('alerts for a target without a track', () => {
    const harness = startHarness();

    harness.sendAircraft({ distanceNm: 0.5, trackDeg: null });

    expect(harness.getTarget()).toMatchObject({ trackDeg: null, alertLevel: 'warning' });
  });

  it('merges ADS-B and TIS-B reports of one ICAO address, with one alert and its mute', () => {
    const harness = startHarness();
    harness.sendAircraft({ distanceNm: 2 });
    harness.monitor.setTargetMuted('icao-A9E5C1', true);

    harness.sendAircraft({ distanceNm: 0.8, addressType: ADDRESS_TYPES.tisBIcao });

    expect(harness.getTarget()).toMatchObject({
      key: 'icao-A9E5C1',
      isTisB: true,
      mutedUntilMs: 600_000,
    });
    expect(harness.getTones()).toEqual(['caution']);
  });

  it('keeps a track file apart from an ICAO address with the same number', () => {
    const harness = startHarness();

    harness.sendAircraft();
    harness.sendAircraft({ addressType: ADDRESS_TYPES.tisBTrackFile });

    expect(harness.getSnapshot().targets).toHaveLength(2);
  });

  it('keeps the callsign and category when a report has neither', () => {
    const harness = startHarness();
    harness.sendAircraft({ callsign: 'N911LF', emitterCategory: EMITTER_CATEGORIES.rotorcraft });

    harness.sendAircraft({ callsign: '', emitterCategory: 0 });

    expect(harness.getTarget()).toMatchObject({ callsign: 'N911LF', category: 'helicopter' });
  });

  it.each([
    [{ callsign: 'eaN825V' }, { callsign: 'N825V' }],
    [{ callsign: 'u ' }, { callsign: null }],
    [{ emitterCategory: EMITTER_CATEGORIES.uav }, { kind: 'drone', source: 'adsb' }],
    [{ emergencyCode: 2 }, { emergency: 'medical' }],
    [{ emergencyCode: 9 }, { emergency: null }],
    [{ pressureAltFt: 0 }, { pressureAltFt: 0 }],
  ])('interprets %j as %j', (fields, expectedFields) => {
    const harness = startHarness();

    harness.sendAircraft(fields);

    expect(harness.getTarget()).toMatchObject(expectedFields);
  });

  it('gives no altitude to airborne Stratux traffic at exactly 0 ft', () => {
    const harness = startHarness();

    harness.sendFrames(
      encodeStratuxStatus({ hasBarometer: true }),
      encodeAircraft({ pressureAltFt: 0 }),
    );

    expect(harness.getTarget().pressureAltFt).toBeNull();
  });

  it('combines the eight MODE S reports into one target with a range and no bearing', () => {
    const harness = startHarness();

    for (let index = 0; index < 8; index += 1) {
      harness.sendAircraft({
        address: `00000${index}`,
        callsign: 'MODE S',
        distanceNm: 2,
        bearingDeg: index * 45,
        speedKt: 0,
      });
    }

    expect(harness.getTarget()).toMatchObject({
      position: null,
      speedKt: null,
      closestApproach: null,
      separation: { distanceNm: expect.closeTo(2, 2), bearingDeg: null, relativeAltFt: 300 },
    });
    expect(harness.speech.spokenTexts).toEqual([
      'Aircraft, direction unknown, two miles, 300 feet above.',
    ]);
  });

  it.each([
    [14, [{ isStale: false }]],
    [15, [{ isStale: true }]],
    [59, [{ isStale: true }]],
    [60, []],
  ])('%s s after the last position, the targets are %j', (elapsedS, expectedTargets) => {
    const harness = startHarness();
    harness.sendAircraft();

    harness.advanceSeconds(elapsedS);

    expect(harness.getSnapshot().targets).toMatchObject(expectedTargets);
  });

  it('goes stale despite reports without a position', () => {
    const harness = startHarness();
    harness.sendAircraft();

    harness.advanceSeconds(15, () => harness.sendAircraft({ position: null }));

    expect(harness.getTarget().isStale).toBe(true);
  });
});

describe('trail', () => {
  it('holds the last two minutes', () => {
    const harness = startHarness();

    harness.advanceSeconds(301, (elapsedS) =>
      harness.sendAircraft({ position: { lat: 38 + elapsedS / 1000, lon: -122 } }),
    );

    const [segment] = harness.getTarget().trail;
    expect([segment.at(0).lat, segment.at(-1).lat]).toEqual([
      expect.closeTo(38.181, 4),
      expect.closeTo(38.301, 4),
    ]);
  });

  it('starts a new segment after a gap', () => {
    const harness = startHarness();
    harness.advanceSeconds(9, () => harness.sendAircraft());
    harness.advanceSeconds(20);

    harness.advanceSeconds(6, () => harness.sendAircraft());

    expect(harness.getTarget().trail.map((segment) => segment.length)).toEqual([3, 2]);
  });
});

describe('snapshot', () => {
  it('sorts by level, then distance, with targets that have no position last', () => {
    const harness = startHarness();
    harness.sendAircraft({ address: 'A00005', position: null });
    harness.sendAircraft({ address: 'A00004', distanceNm: 6 });
    harness.sendAircraft({ address: 'A00003', distanceNm: 0.1, pressureAltFt: 9000 });
    harness.sendAircraft({ address: 'A00002', distanceNm: 0.2, pressureAltFt: 1200 });
    harness.sendAircraft({ address: 'A00001', distanceNm: 0.9 });

    const addresses = harness.getSnapshot().targets.map(({ icao }) => icao);

    expect(addresses).toEqual(['A00001', 'A00002', 'A00003', 'A00004', 'A00005']);
  });

  it('is published at 2 Hz', () => {
    const harness = startHarness();
    const listener = jest.fn();
    harness.monitor.snapshot.subscribe(listener);

    harness.advanceSeconds(5, () => harness.sendAircraft());

    expect(listener).toHaveBeenCalledTimes(10);
  });

  it('keeps the identity of what has not changed', () => {
    const harness = startHarness();
    harness.sendAircraft({ distanceNm: 4 });
    const earlier = harness.getSnapshot();

    harness.advanceSeconds(2, () => harness.sendDrone());

    const later = harness.getSnapshot();
    expect(later.targets[0]).toBe(earlier.targets[0]);
    expect(later.ownship).toBe(earlier.ownship);
  });

  it('is not changed by later reports', () => {
    const harness = startHarness();
    harness.sendAircraft();
    const snapshot = harness.getSnapshot();
    const expectedJson = JSON.stringify(snapshot);

    harness.advanceSeconds(5, () => harness.sendAircraft({ distanceNm: 0.5 }));

    expect(JSON.stringify(snapshot)).toBe(expectedJson);
  });
});
