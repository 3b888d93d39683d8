import type { ToneSet } from '../core/alerts/alert-settings';
import type { ThemeName } from '../core/settings/settings';
import type { Unsubscribe } from './system';

export interface AlertAudio {
  playTone: (toneSet: ToneSet, tone: 'caution' | 'sourceLost') => void;
  /**
   * Repeats the warning tone every 2 s without JavaScript timers, until `stopWarningTone`.
   * The tone resumes after an interruption such as a phone call.
   */
  startWarningTone: (toneSet: ToneSet) => void;
  stopWarningTone: () => void;
  /** Calls `listener` with the current media volume, from 0 to 1, then on every change. */
  watchVolume: (listener: (volume: number) => void) => Unsubscribe;
}

export interface Haptics {
  playHaptic: (strength: 'light' | 'strong') => void;
}

export interface Speech {
  /** Replaces any speech in progress. `onEnd` runs when `text` finishes, fails or is replaced. */
  speakText: (text: string, onEnd: () => void) => void;
  stopSpeaking: () => void;
}

export interface Notifications {
  postNotification: (notification: { title: string; body: string }) => void;
}

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive: boolean;
}

export interface Dialogs {
  /** Applies to everything that the system draws for the app, such as the share sheet. */
  setTheme: (themeName: ThemeName) => void;
  showToast: (message: string, kind: 'success' | 'error') => void;
  requestConfirmation: (confirmation: Confirmation) => Promise<boolean>;
}

export interface Clipboard {
  copyText: (text: string) => Promise<void>;
}
