import { offsetFromCenter } from '../../dev/simulator/encoders';
import { encodeReceiverOwnship, startHarness } from './traffic-harness';

describe('ownship position', () => {
  it.each([
    [2, 'receiver'],
    [3, 'phoneGps'],
  ])('%s s after a receiver report comes from %s', (elapsedS, expectedSource) => {
    const harness = startHarness();
    harness.sendFrames(encodeReceiverOwnship({ position: offsetFromCenter(1) }));

    harness.advanceSeconds(elapsedS);

    expect(harness.getSnapshot().ownship.positionSource).toBe(expectedSource);
  });

  it('ignores a receiver report without a position', () => {
    const harness = startHarness();

    harness.sendFrames(encodeReceiverOwnship({ position: null }));

    expect(harness.getSnapshot().ownship.positionSource).toBe('phoneGps');
  });

  it('ignores a receiver that claims a fix at 0°, 0°', () => {
    const harness = startHarness();

    harness.sendFrames(encodeReceiverOwnship({ position: { lat: 0, lon: 0 } }));

    expect(harness.getSnapshot().ownship.positionSource).toBe('phoneGps');
  });

  it('comes from neither source while location is denied, so nothing alerts', () => {
    const harness = startHarness({ permissions: { location: 'denied' } });

    harness.sendFrames(encodeReceiverOwnship());
    harness.sendAircraft({ distanceNm: 0.5 });

    expect(harness.getSnapshot()).toMatchObject({
      gpsState: 'denied',
      ownship: null,
      alertCenter: null,
      targets: [{ alertLevel: 'none', separation: null }],
    });
  });

  it('is being acquired, without a tone, until the first fix', () => {
    const harness = startHarness({ fix: null });

    harness.advanceSeconds(30);

    expect(harness.getSnapshot().gpsState).toBe('acquiring');
    expect(harness.getTones()).toEqual([]);
  });
});

describe('flight phase', () => {
  it.each([
    ['at 40 kt', [[40, 5]], false],
    ['above 40 kt', [[41, 1]], true],
    [
      'in a hover of under 2 minutes',
      [
        [41, 1],
        [0, 120],
      ],
      true,
    ],
    [
      'after 2 minutes under 5 kt',
      [
        [41, 1],
        [4, 121],
      ],
      false,
    ],
    [
      'while taxiing at 5 kt',
      [
        [41, 1],
        [5, 200],
      ],
      true,
    ],
    [
      'after two shorter stops',
      [
        [41, 1],
        [0, 100],
        [10, 1],
        [0, 100],
      ],
      true,
    ],
  ])('%s', (_name, legs, isInFlight) => {
    const harness = startHarness();

    for (const [speedKt, durationS] of legs) {
      harness.periodicInputs.fix = { speedKt };
      harness.advanceSeconds(durationS);
    }

    expect(harness.getSnapshot().ownship.isInFlight).toBe(isInFlight);
  });
});

describe('GPS loss', () => {
  function startWithoutFurtherFixes(fix = {}) {
    const harness = startHarness({ fix });
    harness.periodicInputs.fix = null;
    return harness;
  }

  it.each([
    [14, 'available'],
    [15, 'lost'],
  ])('%s s after the last fix, the state is %s', (elapsedS, expectedState) => {
    const harness = startWithoutFurtherFixes();

    harness.advanceSeconds(elapsedS);

    expect(harness.getSnapshot().gpsState).toBe(expectedState);
  });

  it('does not occur while the receiver has a fix', () => {
    const harness = startWithoutFurtherFixes();

    harness.advanceSeconds(30, () => harness.sendFrames(encodeReceiverOwnship()));

    expect(harness.getSnapshot().gpsState).toBe('available');
  });

  it('leaves alerts running from the last position on the ground', () => {
    const harness = startWithoutFurtherFixes();
    harness.advanceSeconds(300);

    harness.sendAircraft({ distanceNm: 0.5 });

    expect(harness.audio.isWarningToneActive()).toBe(true);
  });

  it('stops alerts in flight', () => {
    const harness = startWithoutFurtherFixes({ speedKt: 100, trackDeg: 0 });

    harness.advanceSeconds(15, () => harness.sendAircraft({ distanceNm: 0.5 }));

    expect(harness.getSnapshot()).toMatchObject({
      alertCenter: null,
      targets: [{ alertLevel: 'none' }],
    });
    expect(harness.audio.isWarningToneActive()).toBe(false);
  });

  it('plays one tone, and speaks the loss and the recovery', () => {
    const harness = startWithoutFurtherFixes();
    harness.advanceSeconds(60);

    harness.periodicInputs.fix = {};
    harness.advanceSeconds(1);

    expect(harness.getTones()).toEqual(['sourceLost']);
    expect(harness.speech.spokenTexts).toEqual(['GPS lost.', 'GPS restored.']);
  });
});
