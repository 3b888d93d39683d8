import { ADDRESS_TYPES, EMITTER_CATEGORIES, offsetFromCenter } from '../../dev/simulator/encoders';
import { encodeReceiverOwnship, SEA_LEVEL_GEO_FT, startHarness } from './traffic-harness';

describe('alert level', () => {
  it.each([
    [0.99, 900, 'warning'],
    [0.99, -900, 'warning'],
    [0.99, 925, 'caution'],
    [1.01, 900, 'caution'],
    [2.99, 1500, 'caution'],
    [2.99, 1525, 'none'],
    [3.01, 300, 'none'],
    [0.99, null, 'warning'],
    [2.99, null, 'caution'],
  ])('at %s NM and %s ft is %s by default', (distanceNm, pressureAltFt, expectedLevel) => {
    const harness = startHarness();

    harness.sendAircraft({ distanceNm, pressureAltFt });

    expect(harness.getTarget().alertLevel).toBe(expectedLevel);
  });

  it('follows a change of thresholds without a new report', () => {
    const harness = startHarness();
    harness.advanceSeconds(2, () => harness.sendAircraft({ distanceNm: 1.5 }));

    harness.updateSettings({ alerts: { warningRangeNm: 2 } });

    expect(harness.audio.isWarningToneActive()).toBe(true);
  });

  it('follows the movement of the ownship within a second, without a new report', () => {
    const harness = startHarness();
    harness.sendAircraft({ distanceNm: 4 });

    harness.periodicInputs.fix = { position: offsetFromCenter(3.5) };
    harness.advanceSeconds(2);

    expect(harness.audio.isWarningToneActive()).toBe(true);
  });

  it('is frozen while the target is stale', () => {
    const harness = startHarness();
    harness.sendAircraft({ distanceNm: 0.8 });
    harness.advanceSeconds(15);

    harness.periodicInputs.fix = { position: offsetFromCenter(5, 180) };
    harness.advanceSeconds(2);

    expect(harness.getTarget()).toMatchObject({ isStale: true, alertLevel: 'warning' });
  });

  it('is none for aircraft while their alerts are off, and drones still alert', () => {
    const harness = startHarness({ alerts: { aircraftEnabled: false } });

    harness.sendAircraft({ distanceNm: 0.5 });
    harness.sendDrone({ distanceNm: 0.5 });

    expect(harness.getTarget('aircraft')).toMatchObject({
      alertLevel: 'none',
      exemption: 'kindDisabled',
    });
    expect(harness.getTarget('drone').alertLevel).toBe('warning');
  });

  it('ends for a stale drone when drone alerts are turned off', () => {
    const harness = startHarness();
    harness.sendDrone({ distanceNm: 0.5 });
    harness.advanceSeconds(10);

    harness.updateSettings({ alerts: { dronesEnabled: false } });

    expect(harness.getTarget().alertLevel).toBe('none');
    expect(harness.audio.isWarningToneActive()).toBe(false);
  });
});

describe('ground traffic', () => {
  const { rotorcraft, serviceVehicle, pointObstacle } = EMITTER_CATEGORIES;

  it.each([
    ['a surface vehicle', { emitterCategory: serviceVehicle, speedKt: 50 }, 'none'],
    [
      'a surface vehicle address',
      { addressType: ADDRESS_TYPES.surfaceVehicle, emitterCategory: 0 },
      'none',
    ],
    ['an obstacle beacon', { emitterCategory: pointObstacle, isAirborne: true }, 'none'],
    ['an airplane at 39 kt', { speedKt: 39, pressureAltFt: null }, 'none'],
    ['an airplane of unknown speed', { speedKt: null }, 'none'],
    ['an airplane at 40 kt', { speedKt: 40 }, 'warning'],
    ['a rotorcraft at 4 kt', { emitterCategory: rotorcraft, speedKt: 4 }, 'caution'],
    ['a rotorcraft at 5 kt', { emitterCategory: rotorcraft, speedKt: 5 }, 'warning'],
    ['a rotorcraft of unknown speed', { emitterCategory: rotorcraft, speedKt: null }, 'warning'],
  ])('inside the warning volume: %s', (_name, fields, expectedLevel) => {
    const harness = startHarness();

    harness.sendAircraft({ distanceNm: 0.5, isAirborne: false, ...fields });

    expect(harness.getTarget().alertLevel).toBe(expectedLevel);
  });

  it('alerts when its setting is on', () => {
    const harness = startHarness({ alerts: { groundTrafficEnabled: true } });

    harness.sendAircraft({ distanceNm: 0.5, isAirborne: false, speedKt: 10 });

    expect(harness.getTarget().alertLevel).toBe('warning');
  });

  it('limits a parked drone to caution', () => {
    const harness = startHarness();

    harness.sendDrone({
      distanceNm: 0.1,
      status: 'ground',
      speedKt: 0,
      altGeoFt: SEA_LEVEL_GEO_FT,
    });

    expect(harness.getTarget().alertLevel).toBe('caution');
  });
});

describe('own aircraft', () => {
  it('is filtered by its saved address in any case, while another at its position alerts', () => {
    const harness = startHarness({ alerts: { ownAircraftAddresses: ['ab4549'] } });

    harness.sendAircraft({ address: 'AB4549', distanceNm: 0.1 });
    harness.sendAircraft({ address: 'AB4550', distanceNm: 0.1 });

    expect(harness.getTarget()).toMatchObject({ icao: 'AB4550', alertLevel: 'warning' });
  });

  it('is removed, with its tone, when its address is saved', () => {
    const harness = startHarness();
    harness.sendAircraft({ address: 'AB4549', distanceNm: 0.1 });

    harness.updateSettings({ alerts: { ownAircraftAddresses: ['AB4549'] } });

    expect(harness.getSnapshot().targets).toEqual([]);
    expect(harness.audio.isWarningToneActive()).toBe(false);
  });

  it('is removed as soon as the receiver reports its address', () => {
    const harness = startHarness();
    harness.sendAircraft({ address: 'AB4549', distanceNm: 0 });

    harness.sendFrames(encodeReceiverOwnship({ address: 'AB4549' }));

    expect(harness.getSnapshot().targets).toEqual([]);
  });

  it('does not alert when its traffic report is the first after a loss of the receiver', () => {
    const harness = startHarness({ hasHeartbeat: false });
    harness.sendFrames(encodeReceiverOwnship({ address: 'AB4549' }));
    harness.advanceSeconds(10);

    harness.sendAircraft({ address: 'AB4549', distanceNm: 0 });

    expect(harness.getTones()).toEqual(['sourceLost']);
  });

  it('does not hide a TIS-B track file with the same number', () => {
    const harness = startHarness({ alerts: { ownAircraftAddresses: ['2709B2'] } });

    harness.sendAircraft({ address: '2709B2', addressType: ADDRESS_TYPES.tisBTrackFile });

    expect(harness.getTarget().isAddressTemporary).toBe(true);
  });

  it.each([
    ['AB4549', 0],
    ['F00000', 1],
    ['000000', 1],
  ])(
    'with receiver ownship address %s, traffic of that address gives %s targets',
    (address, expectedCount) => {
      const harness = startHarness();
      harness.sendFrames(encodeReceiverOwnship({ address }));

      harness.sendAircraft({ address });

      expect(harness.getSnapshot().targets).toHaveLength(expectedCount);
    },
  );
});

describe('TIS-B duplicate of the ownship', () => {
  const IN_FLIGHT = { speedKt: 90, trackDeg: 350 };
  const DUPLICATE = {
    addressType: ADDRESS_TYPES.tisBTrackFile,
    distanceNm: 0.29,
    bearingDeg: 170,
    pressureAltFt: 200,
    speedKt: 105,
    trackDeg: 8,
  };

  it('is exempt when its first report matches', () => {
    const harness = startHarness({ fix: IN_FLIGHT });

    harness.sendAircraft(DUPLICATE);

    expect(harness.getTarget()).toMatchObject({
      alertLevel: 'none',
      exemption: 'ownshipDuplicate',
    });
  });

  it.each([
    { distanceNm: 0.31 },
    { pressureAltFt: 225 },
    { pressureAltFt: null },
    { speedKt: 106 },
    { trackDeg: 12 },
    { addressType: ADDRESS_TYPES.adsbIcao },
  ])('alerts with %j', (difference) => {
    const harness = startHarness({ fix: IN_FLIGHT });

    harness.sendAircraft({ ...DUPLICATE, ...difference });

    expect(harness.getTarget().alertLevel).toBe('warning');
  });

  it('is exempt when its first report precedes the first fix', () => {
    const harness = startHarness({ fix: null });
    harness.sendAircraft(DUPLICATE);

    harness.periodicInputs.fix = IN_FLIGHT;
    harness.advanceSeconds(1);

    expect(harness.getTarget().exemption).toBe('ownshipDuplicate');
  });

  it('stays exempt while the ownship flies on between two radar updates', () => {
    const harness = startHarness({ fix: IN_FLIGHT });
    harness.sendAircraft(DUPLICATE);

    harness.periodicInputs.fix = { ...IN_FLIGHT, position: offsetFromCenter(0.3, 350) };
    harness.advanceSeconds(12);

    expect(harness.getTones()).toEqual([]);
  });

  it('is never exempt again after a report that does not match', () => {
    const harness = startHarness({ fix: IN_FLIGHT });
    harness.sendAircraft(DUPLICATE);
    harness.sendAircraft({ ...DUPLICATE, trackDeg: 90 });

    harness.sendAircraft(DUPLICATE);

    expect(harness.getTarget().alertLevel).toBe('warning');
  });

  it('alerts when it approached from elsewhere', () => {
    const harness = startHarness({ fix: IN_FLIGHT });
    harness.sendAircraft({ ...DUPLICATE, distanceNm: 4 });

    harness.sendAircraft(DUPLICATE);

    expect(harness.getTarget().alertLevel).toBe('warning');
  });

  it('alerts a stationary user beneath it', () => {
    const harness = startHarness();

    harness.sendAircraft({ ...DUPLICATE, distanceNm: 0.02 });

    expect(harness.getTarget().alertLevel).toBe('warning');
  });
});
