import type { AlertSettings, ToneSet } from '../../core/alerts/alert-settings';
import type { AlertAudio, Haptics } from '../../services/outputs';
import { runIsolated } from './isolation';

const REPEAT_INTERVAL_MS = 2000;

export interface SignalServices {
  audio: Omit<AlertAudio, 'watchVolume'>;
  haptics: Haptics;
}

export type SignalSettings = Pick<AlertSettings, 'tone' | 'haptics'>;

/**
 * Returns a function that keeps the warning tone and its haptic running with the given settings, or
 * stops them for null. A tone that fails to start or stop is retried every 2 s.
 */
export function createWarningSignal({
  audio,
  haptics,
}: SignalServices): (settings: SignalSettings | null, nowMs: number) => void {
  let playingTone: ToneSet | null = null;
  let nextToneAttemptAtMs = -Infinity;
  let nextHapticAtMs = -Infinity;

  function changeTone(tone: ToneSet | null, nowMs: number): void {
    const hasSucceeded = runIsolated('Warning tone', () => {
      if (playingTone) audio.stopWarningTone();
      playingTone = null;
      if (tone) audio.startWarningTone(tone);
      playingTone = tone;
    });
    if (!hasSucceeded) nextToneAttemptAtMs = nowMs + REPEAT_INTERVAL_MS;
  }

  return (settings, nowMs) => {
    const tone = settings?.tone ?? null;
    if (tone !== playingTone && nowMs >= nextToneAttemptAtMs) changeTone(tone, nowMs);

    if (!settings?.haptics) {
      nextHapticAtMs = -Infinity;
    } else if (nowMs >= nextHapticAtMs) {
      // Counting from the due time keeps the haptic in step with the tone.
      const isOnSchedule = nowMs - nextHapticAtMs < REPEAT_INTERVAL_MS;
      nextHapticAtMs = (isOnSchedule ? nextHapticAtMs : nowMs) + REPEAT_INTERVAL_MS;
      runIsolated('Haptic', () => haptics.playHaptic('strong'));
    }
  };
}
