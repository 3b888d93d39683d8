import { encodeAircraft, startHarness } from './traffic-harness';

const NO_ALERT = { distanceNm: 4 };
const CAUTION = { distanceNm: 2 };
const WARNING = { distanceNm: 0.8 };

describe('escalation', () => {
  it('plays one tone and a light haptic for a caution', () => {
    const harness = startHarness({ alerts: { tone: 'chime' } });

    harness.advanceSeconds(30, () => harness.sendAircraft(CAUTION));

    expect(harness.audio.playedTones).toEqual([{ toneSet: 'chime', tone: 'caution' }]);
    expect(harness.haptics.playedHaptics).toEqual(['light']);
  });

  it('requests only the warning tone, in the call stack of the report, for a new target at warning', () => {
    const harness = startHarness();

    harness.sendDrone(WARNING);

    expect(harness.getTones()).toEqual(['warning']);
  });

  it('publishes a new warning without waiting for the next snapshot', () => {
    const harness = startHarness();

    harness.sendAircraft(WARNING);

    expect(harness.monitor.snapshot.getState().targets).toMatchObject([{ alertLevel: 'warning' }]);
  });

  it('repeats the strong haptic every 2 s during a warning', () => {
    const harness = startHarness();
    harness.sendAircraft(WARNING);

    harness.advanceSeconds(5);

    expect(harness.haptics.playedHaptics).toEqual(['strong', 'strong', 'strong']);
  });

  it('plays no haptic while haptics are off', () => {
    const harness = startHarness({ alerts: { haptics: false } });

    harness.sendAircraft(CAUTION);
    harness.sendAircraft(WARNING);

    expect(harness.haptics.playedHaptics).toEqual([]);
  });

  it('downgrades silently', () => {
    const harness = startHarness();
    harness.sendAircraft(WARNING);

    harness.sendAircraft(CAUTION);

    expect(harness.getTones()).toEqual(['warning']);
    expect(harness.audio.isWarningToneActive()).toBe(false);
  });

  it('keeps one warning tone while any target is at warning', () => {
    const harness = startHarness();
    harness.sendAircraft(WARNING);
    harness.sendDrone(WARNING);

    harness.sendAircraft(NO_ALERT);

    expect(harness.getTones()).toEqual(['warning']);
    expect(harness.audio.isWarningToneActive()).toBe(true);
  });

  it('switches a playing warning to a newly saved tone set', () => {
    const harness = startHarness();
    harness.sendAircraft(WARNING);

    harness.updateSettings({ alerts: { tone: 'siren' } });

    expect(harness.audio.playedTones.at(-1)).toEqual({ toneSet: 'siren', tone: 'warning' });
  });

  it.each([
    [59, true],
    [60, false],
  ])(
    '%s s after the last report of a warning target, the tone is active: %s',
    (elapsedS, isActive) => {
      const harness = startHarness();
      harness.sendAircraft(WARNING);

      harness.advanceSeconds(elapsedS);

      expect(harness.audio.isWarningToneActive()).toBe(isActive);
    },
  );
});

describe('hysteresis', () => {
  it.each([
    [14, ['caution']],
    [15, ['caution', 'caution']],
  ])('a return to caution after %s s gives the tones %j', (absenceS, expectedTones) => {
    const harness = startHarness();
    harness.sendAircraft(CAUTION);
    harness.sendAircraft(NO_ALERT);
    harness.advanceSeconds(absenceS);

    harness.sendAircraft(CAUTION);

    expect(harness.getTones()).toEqual(expectedTones);
  });

  function startAfterWarningExit() {
    const harness = startHarness();
    harness.sendAircraft(WARNING);
    harness.sendAircraft(CAUTION);
    return harness;
  }

  it('displays a return to warning at once, without the tone', () => {
    const harness = startAfterWarningExit();

    harness.advanceSeconds(14, () => harness.sendAircraft(WARNING));

    expect(harness.getTarget().alertLevel).toBe('warning');
    expect(harness.audio.isWarningToneActive()).toBe(false);
  });

  it('resumes the tone 15 s after it stopped, without a new report', () => {
    const harness = startAfterWarningExit();
    harness.advanceSeconds(10, () => harness.sendAircraft(WARNING));

    harness.advanceSeconds(5);

    expect(harness.audio.isWarningToneActive()).toBe(true);
  });

  it('does not restart the 15 s for further exits', () => {
    const harness = startAfterWarningExit();

    harness.advanceSeconds(15, (elapsedS) =>
      harness.sendAircraft(elapsedS % 2 === 1 ? WARNING : CAUTION),
    );

    expect(harness.getTones()).toEqual(['warning', 'warning']);
  });

  it('is not started by a warning that a later report of the same datagram replaces', () => {
    const harness = startHarness();
    harness.sendFrames(encodeAircraft(WARNING), encodeAircraft(CAUTION));

    harness.sendAircraft(WARNING);

    expect(harness.audio.isWarningToneActive()).toBe(true);
  });

  it('is not started by an exit from warning while muted', () => {
    const harness = startHarness();
    harness.monitor.setAllMuted(true);
    harness.sendAircraft(WARNING);
    harness.sendAircraft(CAUTION);
    harness.monitor.setAllMuted(false);

    harness.sendAircraft(WARNING);

    expect(harness.audio.isWarningToneActive()).toBe(true);
  });

  it('resumes the tone at once within half the warning range', () => {
    const harness = startAfterWarningExit();

    harness.sendAircraft({ distanceNm: 0.49 });

    expect(harness.audio.isWarningToneActive()).toBe(true);
  });
});
