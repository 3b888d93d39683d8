import {
  encodeBasicId,
  encodeOperatorId,
  encodeSelfId,
  encodeSystem,
} from '../../dev/simulator/encoders';
import { startHarness } from './traffic-harness';

const SERIAL_NUMBER = 'TESTF123456789ABCDEF';
const SECOND_ADDRESS = '02:00:00:00:00:02';
const LOCATION = Buffer.from('12205a1400c0ec4f1c602122b7000098083408000070170000', 'hex');
const REGISTRATION = encodeBasicId({ uasId: 'JA.TEST012345', idType: 'registration' });

describe('drone targets', () => {
  it('merges the five message types of one broadcaster', () => {
    const harness = startHarness();

    harness.sendDroneMessage(LOCATION);
    harness.sendDroneMessage(encodeBasicId({ uasId: SERIAL_NUMBER }));
    harness.sendDroneMessage(encodeSelfId('Bridge survey'));
    harness.sendDroneMessage(
      encodeSystem({
        operatorPosition: { lat: 47.501, lon: -122.25 },
        operatorPositionType: 'takeoff',
      }),
    );
    harness.sendDroneMessage(encodeOperatorId('FA3X7K9PLM'));

    expect(harness.getTarget()).toMatchObject({
      category: 'multirotor',
      position: { lat: 47.5, lon: -122.25 },
      altGeoFt: expect.closeTo(328.08, 2),
      speedKt: expect.closeTo(9.72, 2),
      trackDeg: 90,
      height: { valueFt: expect.closeTo(164.04, 2), reference: 'takeoff' },
      uasId: SERIAL_NUMBER,
      selfIdText: 'Bridge survey',
      operator: { position: { lat: 47.501, lon: -122.25 }, positionType: 'takeoff' },
      operatorId: 'FA3X7K9PLM',
    });
  });

  it('lists a drone at 0°, 0° without a position, distance or alert', () => {
    const harness = startHarness({ fix: { position: { lat: 0.001, lon: 0 } } });

    harness.sendDroneMessage(
      Buffer.from('12205a14000000000000000000000098083408000070170000', 'hex'),
    );

    expect(harness.getTarget()).toMatchObject({
      position: null,
      separation: null,
      alertLevel: 'none',
    });
  });

  it('alerts on range alone when every other value is a sentinel', () => {
    const harness = startHarness({ fix: { position: { lat: 47.51, lon: -122.25 } } });

    harness.sendDroneMessage(
      Buffer.from('1223b5ff7ec0ec4f1c602122b7000000000000000070170000', 'hex'),
    );

    expect(harness.getTarget()).toMatchObject({
      trackDeg: null,
      speedKt: null,
      verticalRateFpm: null,
      altMslFt: null,
      height: null,
      alertLevel: 'warning',
    });
  });

  it('shows a descent as a negative vertical rate', () => {
    const harness = startHarness();

    harness.sendDroneMessage(
      Buffer.from('12205a14f6c0ec4f1c602122b7000098083408000070170000', 'hex'),
    );

    expect(harness.getTarget().verticalRateFpm).toBeCloseTo(-984, 0);
  });

  it.each(['0d', '0d01', '0d01f219', `0d01f21902${LOCATION.toString('hex')}`])(
    'drops and counts the truncated service data %s',
    (hex) => {
      const harness = startHarness();

      harness.inputs.remoteIdScanner.emitAdvertisement({
        broadcasterAddress: SECOND_ADDRESS,
        rssi: null,
        serviceData: Buffer.from(hex, 'hex'),
      });

      expect(harness.getSnapshot().targets).toEqual([]);
      expect(harness.monitor.scanStatus.getState().droppedFrameCount).toBe(1);
    },
  );

  it.each([
    ['emergency', 'general'],
    ['systemFailure', 'remoteIdFailure'],
  ] as const)('reports the status %s as the emergency %s', (status, expectedEmergency) => {
    const harness = startHarness();

    harness.sendDrone({ status });

    expect(harness.getTarget().emergency).toBe(expectedEmergency);
  });

  it('keeps its key and mute when its ID arrives', () => {
    const harness = startHarness();
    harness.sendDrone({ uasId: null });
    const { key } = harness.getTarget();
    harness.monitor.setTargetMuted(key, true);

    harness.sendDrone({ uasId: SERIAL_NUMBER });

    expect(harness.getTarget()).toMatchObject({ key, uasId: SERIAL_NUMBER, mutedUntilMs: 600_000 });
  });

  it.each([
    ['first', [encodeBasicId({ uasId: SERIAL_NUMBER }), REGISTRATION]],
    ['second', [REGISTRATION, encodeBasicId({ uasId: SERIAL_NUMBER })]],
  ])(
    'keeps both Basic IDs and prefers the serial number when it arrives %s',
    (_order, messages) => {
      const harness = startHarness();

      for (const message of messages) harness.sendDroneMessage(message);

      expect(harness.getTarget()).toMatchObject({
        uasId: SERIAL_NUMBER,
        secondaryUasId: 'JA.TEST012345',
      });
    },
  );

  it('never replaces a known ID with an empty one', () => {
    const harness = startHarness();
    harness.sendDrone({ uasId: SERIAL_NUMBER, operatorId: 'FA3X7K9PLM' });

    harness.sendDrone({ uasId: '', operatorId: 'NULL' });

    expect(harness.getTarget()).toMatchObject({ uasId: SERIAL_NUMBER, operatorId: 'FA3X7K9PLM' });
  });

  it('joins a second address by UAS ID, keeping the key and mute and taking the newer position', () => {
    const harness = startHarness();
    harness.sendDrone({ uasId: SERIAL_NUMBER, selfIdText: 'Bridge survey' });
    const { key } = harness.getTarget();
    harness.monitor.setTargetMuted(key, true);
    harness.advanceSeconds(1);

    harness.sendDroneMessage(LOCATION, SECOND_ADDRESS);
    harness.sendDroneMessage(encodeBasicId({ uasId: SERIAL_NUMBER }), SECOND_ADDRESS);

    expect(harness.getTarget()).toMatchObject({
      key,
      mutedUntilMs: 600_000,
      selfIdText: 'Bridge survey',
      position: { lat: 47.5, lon: -122.25 },
    });
  });

  it('stays one target with one alert when every advertisement has a new address', () => {
    const harness = startHarness();

    harness.advanceSeconds(100, (elapsedS) =>
      harness.sendDrone({ distanceNm: 2, broadcasterAddress: `address-${elapsedS}` }),
    );

    expect(harness.getTarget().key).toBe('drone-address-1');
    expect(harness.getTones()).toEqual(['caution']);
  });

  it('does not repeat the caution of a second address when its ID arrives', () => {
    const harness = startHarness();
    harness.sendDrone({ position: null });
    harness.sendDrone({ broadcasterAddress: SECOND_ADDRESS, distanceNm: 2, uasId: null });

    harness.sendDrone({ broadcasterAddress: SECOND_ADDRESS, distanceNm: 2 });

    expect(harness.getTones()).toEqual(['caution']);
  });

  it('keeps two drones apart that share a registration', () => {
    const harness = startHarness();
    harness.sendDroneMessage(REGISTRATION);
    harness.sendDrone({ uasId: SERIAL_NUMBER });

    harness.sendDroneMessage(REGISTRATION, SECOND_ADDRESS);

    expect(harness.getSnapshot().targets).toHaveLength(2);
  });

  it.each([
    [9, false],
    [10, true],
  ])(
    '%s s after the last position, with only identity messages since, is stale: %s',
    (elapsedS, isStale) => {
      const harness = startHarness();
      harness.sendDrone({ uasId: SERIAL_NUMBER });

      harness.advanceSeconds(elapsedS, () =>
        harness.sendDroneMessage(encodeBasicId({ uasId: SERIAL_NUMBER })),
      );

      expect(harness.getTarget().isStale).toBe(isStale);
    },
  );

  it('stays current through any message while it has never had a position', () => {
    const harness = startHarness();

    harness.advanceSeconds(30, () => harness.sendDroneMessage(REGISTRATION));

    expect(harness.getTarget().isStale).toBe(false);
  });

  it('is removed after 60 s', () => {
    const harness = startHarness();
    harness.sendDrone();

    harness.advanceSeconds(60);

    expect(harness.getSnapshot().targets).toEqual([]);
  });
});

describe('target limit', () => {
  function sendFlood(harness, addressCount, getFields) {
    for (let index = 0; index < addressCount; index += 1) {
      harness.sendDrone({
        broadcasterAddress: `flood-${index}`,
        uasId: null,
        selfIdText: null,
        operatorPosition: null,
        ...getFields(index),
      });
    }
  }

  it('holds during a flood of 10,000 addresses, in which a nearby aircraft still alerts', () => {
    const harness = startHarness();
    sendFlood(harness, 10_000, (index) => ({
      distanceNm: 0.1 + (index % 500) / 100,
      altGeoFt: 1200,
    }));

    harness.sendAircraft({ distanceNm: 0.9 });

    const { targets, isTargetLimitReached } = harness.getSnapshot();
    expect([targets.length, isTargetLimitReached, targets[0].kind]).toEqual([
      2000,
      true,
      'aircraft',
    ]);
    expect(harness.audio.isWarningToneActive()).toBe(true);
  });

  it('drops targets without a position first, then the farthest of the lowest level', () => {
    const harness = startHarness();
    harness.sendAircraft({ address: 'A00001', position: null });
    harness.sendAircraft({ address: 'A00002', distanceNm: 2.5, pressureAltFt: 9000 });
    harness.sendAircraft({ address: 'A00003', distanceNm: 2.9 });

    sendFlood(harness, 1999, () => ({ distanceNm: 2, altGeoFt: 9000 }));

    expect(harness.getTarget('aircraft').icao).toBe('A00003');
  });

  it('is no longer reported once the targets have expired', () => {
    const harness = startHarness();
    sendFlood(harness, 2001, () => ({}));

    harness.advanceSeconds(60);

    expect(harness.getSnapshot().isTargetLimitReached).toBe(false);
  });
});
