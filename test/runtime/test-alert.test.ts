import { startHarness } from './traffic-harness';

const WARNING = { distanceNm: 0.8 };

describe('test alert', () => {
  const UNSAVED_SETTINGS = { tone: 'siren', haptics: true, calloutsEnabled: true } as const;

  it('plays both tones of the given set and a callout, then stops', () => {
    const harness = startHarness({ alerts: { calloutsEnabled: false } });

    harness.monitor.playTestAlert(UNSAVED_SETTINGS);
    harness.advanceSeconds(5);

    expect(harness.audio.playedTones).toEqual([
      { toneSet: 'siren', tone: 'caution' },
      { toneSet: 'siren', tone: 'warning' },
    ]);
    expect(harness.speech.spokenTexts).toEqual([
      'Test. Helicopter, northeast, one mile, 300 feet above.',
    ]);
    expect(harness.audio.isWarningToneActive()).toBe(false);
  });

  it('leaves a playing warning alone', () => {
    const harness = startHarness();
    harness.sendAircraft(WARNING);

    harness.monitor.playTestAlert(UNSAVED_SETTINGS);
    harness.advanceSeconds(10);

    expect(harness.audio.playedTones).toEqual([{ toneSet: 'pulse', tone: 'warning' }]);
    expect(harness.audio.isWarningToneActive()).toBe(true);
  });

  it('does not stop a warning that starts during it', () => {
    const harness = startHarness();
    harness.monitor.playTestAlert(UNSAVED_SETTINGS);
    harness.advanceSeconds(2);

    harness.sendAircraft(WARNING);
    harness.advanceSeconds(10);

    expect(harness.audio.isWarningToneActive()).toBe(true);
  });
});
