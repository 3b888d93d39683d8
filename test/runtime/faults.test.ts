import { offsetFromCenter } from '../../dev/simulator/encoders';
import { startHarness } from './traffic-harness';

const WARNING = { distanceNm: 0.8 };
const DAY_MS = 86_400_000;

function throwError() {
  throw new Error('Injected failure');
}

describe('with timers that never fire', () => {
  function startWithPausedTimers() {
    const harness = startHarness();
    harness.clock.setTimersPaused(true);
    return harness;
  }

  it('starts a warning, repeats its haptic, and stops it when the target expires', () => {
    const harness = startWithPausedTimers();
    harness.sendDrone(WARNING);
    expect(harness.audio.isWarningToneActive()).toBe(true);

    harness.advanceSeconds(60);

    expect(harness.haptics.playedHaptics).toHaveLength(30);
    expect(harness.audio.isWarningToneActive()).toBe(false);
  });

  it('detects the loss of the receiver and rebinds, from location fixes alone', () => {
    const harness = startWithPausedTimers();
    Object.assign(harness.periodicInputs, { hasHeartbeat: false, pressureHpa: null });

    harness.advanceSeconds(10);

    expect(harness.monitor.receiverStatus.getState().linkState).toBe('lost');
    expect(harness.inputs.udpListener.getBindCount()).toBe(2);
  });

  it('publishes snapshots', () => {
    const harness = startWithPausedTimers();

    harness.advanceSeconds(3);

    expect(harness.monitor.snapshot.getState().nowMs).toBe(3000);
  });
});

it.each([DAY_MS, -DAY_MS])(
  'keeps staleness, mute and the altimeter setting across a wall clock jump of %s ms',
  (jumpMs) => {
    const harness = startHarness({ pressureHpa: null });
    harness.monitor.setAltimeterSetting({
      pressureHpa: 1013.25,
      stationPosition: offsetFromCenter(1),
      observedAtEpochMs: harness.clock.getEpochMs(),
    });
    harness.sendAircraft(WARNING);
    harness.monitor.setTargetMuted('icao-A9E5C1', true);

    harness.clock.setEpochMs(harness.clock.getEpochMs() + jumpMs);
    harness.advanceSeconds(2);

    expect(harness.getTarget()).toMatchObject({
      isStale: false,
      alertLevel: 'warning',
      mutedUntilMs: 600_000,
      altMslFt: 300,
    });
  },
);

describe('rapid Bluetooth toggling', () => {
  it('of the radio ends with the true state spoken and no backlog', () => {
    const harness = startHarness();
    harness.speech.deferCompletion();

    for (let index = 0; index < 100; index += 1) {
      harness.inputs.remoteIdScanner.setState(index % 2 === 0 ? 'poweredOff' : 'scanning');
    }
    harness.advanceSeconds(5, harness.speech.finishSpeaking);

    expect(harness.speech.spokenTexts).toEqual(['Bluetooth lost.', 'Bluetooth restored.']);
  });

  it('of the scan switch leaves one working scan', () => {
    const harness = startHarness();
    for (let index = 0; index < 100; index += 1) {
      harness.updateSettings({ remoteIdScanEnabled: index % 2 === 1 });
    }

    harness.sendDrone(WARNING);
    harness.advanceSeconds(1);

    expect(harness.monitor.scanStatus.getState()).toMatchObject({
      state: 'scanning',
      messagesPerSecond: 4,
    });
    expect(harness.audio.isWarningToneActive()).toBe(true);
  });
});

describe('a failure outside the engine', () => {
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
  afterEach(() => jest.restoreAllMocks());

  it('in haptics, speech and notifications leaves the tones', () => {
    const harness = startHarness();
    harness.device.setState({ isForeground: false });
    harness.haptics.playHaptic = throwError;
    harness.speech.speakText = throwError;
    harness.notifications.postNotification = throwError;

    harness.sendAircraft({ distanceNm: 2 });
    harness.sendAircraft(WARNING);

    expect(harness.getTones()).toEqual(['caution', 'warning']);
  });

  it('in the audio leaves the haptic and the callout', () => {
    const harness = startHarness();
    harness.audio.startWarningTone = throwError;

    harness.sendAircraft(WARNING);

    expect(harness.haptics.playedHaptics).toEqual(['strong']);
    expect(harness.speech.spokenTexts).toHaveLength(1);
  });

  it('in starting the warning tone is retried after 2 s', () => {
    const harness = startHarness();
    jest.spyOn(harness.audio, 'startWarningTone').mockImplementationOnce(throwError);
    harness.sendAircraft(WARNING);

    harness.advanceSeconds(2);

    expect(harness.audio.isWarningToneActive()).toBe(true);
  });

  it('in one subscriber leaves the others notified', () => {
    const harness = startHarness();
    const listener = jest.fn();
    harness.monitor.snapshot.subscribe(throwError);
    harness.monitor.snapshot.subscribe(listener);

    harness.advanceSeconds(1);

    expect(listener).toHaveBeenCalledTimes(2);
  });

  it('in starting one source is reported, and leaves the others', () => {
    const harness = startHarness({ services: { remoteIdScanner: { startScan: throwError } } });

    harness.sendAircraft(WARNING);

    expect(harness.monitor.scanStatus.getState().state).toBe('failed');
    expect(harness.audio.isWarningToneActive()).toBe(true);
  });
});
