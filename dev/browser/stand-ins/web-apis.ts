import type { Clipboard, Haptics, Speech } from '../../../src/services/outputs';
import type { KeyValueStore } from '../../../src/services/system';

export const keyValueStore: KeyValueStore = {
  getItem: (key) => Promise.resolve(localStorage.getItem(key)),
  setItem: (key, value) => Promise.resolve().then(() => localStorage.setItem(key, value)),
};

export const speech: Speech = {
  speakText(text, onEnd) {
    speechSynthesis.cancel();
    // Other voices send the text to a remote service.
    const voice = speechSynthesis
      .getVoices()
      .find(({ localService, lang }) => localService && lang.startsWith('en'));
    if (voice === undefined) {
      queueMicrotask(onEnd);
      return;
    }
    const utterance = new SpeechSynthesisUtterance(text);
    utterance.voice = voice;
    utterance.onend = onEnd;
    utterance.onerror = onEnd;
    speechSynthesis.speak(utterance);
  },
  stopSpeaking: () => speechSynthesis.cancel(),
};

/** Shakes the device frame, when the app runs inside one. */
export const haptics: Haptics = {
  playHaptic(strength) {
    if (matchMedia('(prefers-reduced-motion)').matches) return;
    const amplitudePx = strength === 'strong' ? 2 : 1;
    window.frameElement?.parentElement?.animate(
      { translate: ['0', `${amplitudePx}px`, `-${amplitudePx}px`, '0'] },
      { duration: 70, iterations: 2 },
    );
  },
};

export const clipboard: Clipboard = {
  copyText: (text) => navigator.clipboard.writeText(text),
};
