import { startHarness } from './traffic-harness';

const NO_ALERT = { distanceNm: 4 };
const CAUTION = { distanceNm: 2 };
const WARNING = { distanceNm: 0.8 };

describe('mute', () => {
  function startWithMutedAircraft() {
    const harness = startHarness();
    harness.sendAircraft(NO_ALERT);
    harness.monitor.setTargetMuted(harness.getTarget().key, true);
    return harness;
  }

  it('stops a playing warning tone', () => {
    const harness = startHarness();
    harness.sendAircraft(WARNING);

    harness.monitor.setTargetMuted('icao-A9E5C1', true);

    expect(harness.audio.isWarningToneActive()).toBe(false);
  });

  it('keeps the level, without sound, speech or haptics', () => {
    const harness = startWithMutedAircraft();

    harness.sendAircraft(CAUTION);
    harness.sendAircraft(WARNING);

    expect(harness.getTarget()).toMatchObject({ alertLevel: 'warning', mutedUntilMs: 600_000 });
    expect([
      ...harness.getTones(),
      ...harness.speech.spokenTexts,
      ...harness.haptics.playedHaptics,
    ]).toEqual([]);
  });

  it.each([
    [599, false],
    [600, true],
  ])('after %s s, the warning tone is active: %s', (elapsedS, isActive) => {
    const harness = startWithMutedAircraft();

    harness.advanceSeconds(elapsedS, () => harness.sendAircraft(WARNING));

    expect(harness.audio.isWarningToneActive()).toBe(isActive);
  });

  it('ends on request', () => {
    const harness = startWithMutedAircraft();
    harness.sendAircraft(WARNING);

    harness.monitor.setTargetMuted('icao-A9E5C1', false);

    expect(harness.audio.isWarningToneActive()).toBe(true);
  });

  it('leaves other targets audible', () => {
    const harness = startWithMutedAircraft();

    harness.sendDrone(WARNING);

    expect(harness.audio.isWarningToneActive()).toBe(true);
  });

  it('outlasts the removal of the target', () => {
    const harness = startWithMutedAircraft();
    harness.advanceSeconds(120);

    harness.sendAircraft(WARNING);

    expect(harness.getTones()).toEqual([]);
  });

  it.each([
    ['before its ID arrives', {}, { uasId: null }],
    ['with its first ID', { uasId: null }, {}],
    ['from another address', {}, { broadcasterAddress: '02:00:00:00:00:02' }],
  ])('covers a removed drone that returns %s', (_description, mutedFields, returningFields) => {
    const harness = startHarness();
    harness.sendDrone({ ...NO_ALERT, ...mutedFields });
    harness.monitor.setTargetMuted(harness.getTarget().key, true);
    harness.advanceSeconds(120);

    harness.sendDrone({ ...WARNING, ...returningFields });

    expect(harness.getTones()).toEqual([]);
  });

  it('of all targets covers a target that arrives later', () => {
    const harness = startHarness();
    harness.monitor.setAllMuted(true);

    harness.sendAircraft(WARNING);

    expect(harness.getTones()).toEqual([]);
    expect(harness.getSnapshot().allMutedUntilMs).toBe(600_000);
  });

  it('of all targets ends after 10 minutes', () => {
    const harness = startHarness();
    harness.monitor.setAllMuted(true);

    harness.advanceSeconds(600, () => harness.sendAircraft(WARNING));

    expect(harness.getTones()).toEqual(['warning']);
    expect(harness.getSnapshot().allMutedUntilMs).toBeNull();
  });

  it('of all targets leaves the loss of a source audible', () => {
    const harness = startHarness();
    harness.monitor.setAllMuted(true);

    harness.inputs.remoteIdScanner.setState('poweredOff');

    expect(harness.getTones()).toEqual(['sourceLost']);
  });
});
