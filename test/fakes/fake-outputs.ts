import { createStateEmitter } from '../../dev/simulator/inputs/emitter';
import type { ToneSet } from '../../src/core/alerts/alert-settings';
import type {
  AlertAudio,
  Clipboard,
  Confirmation,
  Dialogs,
  Haptics,
  Notifications,
  Speech,
} from '../../src/services/outputs';

interface FakeAudio extends AlertAudio {
  /** Each single tone, and each start of the warning tone. */
  playedTones: { toneSet: ToneSet; tone: 'caution' | 'sourceLost' | 'warning' }[];
  isWarningToneActive: () => boolean;
  setVolume: (volume: number) => void;
}

export function createFakeAudio(): FakeAudio {
  const playedTones: FakeAudio['playedTones'] = [];
  const volume = createStateEmitter(0.8);
  let isWarningToneActive = false;
  return {
    playTone: (toneSet, tone) => playedTones.push({ toneSet, tone }),
    startWarningTone(toneSet) {
      isWarningToneActive = true;
      playedTones.push({ toneSet, tone: 'warning' });
    },
    stopWarningTone() {
      isWarningToneActive = false;
    },
    watchVolume: volume.subscribe,
    playedTones,
    isWarningToneActive: () => isWarningToneActive,
    setVolume: volume.emit,
  };
}

export function createFakeHaptics(): Haptics & { playedHaptics: string[] } {
  const playedHaptics: string[] = [];
  return { playHaptic: (strength) => playedHaptics.push(strength), playedHaptics };
}

interface FakeSpeech extends Speech {
  spokenTexts: string[];
  isSpeaking: () => boolean;
  /** By default each text ends at once. After this call, it lasts until `finishSpeaking`. */
  deferCompletion: () => void;
  finishSpeaking: () => void;
}

export function createFakeSpeech(): FakeSpeech {
  const spokenTexts: string[] = [];
  let isCompletionDeferred = false;
  let pendingOnEnd: (() => void) | null = null;

  function finishSpeaking(): void {
    const onEnd = pendingOnEnd;
    pendingOnEnd = null;
    onEnd?.();
  }

  return {
    speakText(text, onEnd) {
      finishSpeaking();
      spokenTexts.push(text);
      pendingOnEnd = onEnd;
      if (!isCompletionDeferred) finishSpeaking();
    },
    stopSpeaking: finishSpeaking,
    spokenTexts,
    isSpeaking: () => pendingOnEnd !== null,
    deferCompletion() {
      isCompletionDeferred = true;
    },
    finishSpeaking,
  };
}

interface FakeNotifications extends Notifications {
  postedNotifications: { title: string; body: string }[];
}

export function createFakeNotifications(): FakeNotifications {
  const postedNotifications: FakeNotifications['postedNotifications'] = [];
  return {
    postNotification: (notification) => postedNotifications.push(notification),
    postedNotifications,
  };
}

interface FakeDialogs extends Dialogs {
  toasts: { message: string; kind: 'success' | 'error' }[];
  confirmations: Confirmation[];
  /** Sets the user's answer to later confirmations. The default is true. */
  setConfirmationResult: (isConfirmed: boolean) => void;
}

export function createFakeDialogs(): FakeDialogs {
  const toasts: FakeDialogs['toasts'] = [];
  const confirmations: Confirmation[] = [];
  let confirmationResult = true;
  return {
    setTheme: () => undefined,
    showToast: (message, kind) => toasts.push({ message, kind }),
    requestConfirmation(confirmation) {
      confirmations.push(confirmation);
      return Promise.resolve(confirmationResult);
    },
    toasts,
    confirmations,
    setConfirmationResult(isConfirmed) {
      confirmationResult = isConfirmed;
    },
  };
}

export function createFakeClipboard(): Clipboard & { copiedTexts: string[] } {
  const copiedTexts: string[] = [];
  return {
    copyText(text) {
      copiedTexts.push(text);
      return Promise.resolve();
    },
    copiedTexts,
  };
}
