import * as ExpoSpeech from 'expo-speech';
import { Platform } from 'react-native';

import type { Speech } from '../services/outputs';
import type { Clock } from '../services/system';
import type { AudioSession } from './audio-session';
import { watchTicks } from './background-task';

/** An interrupted engine may report no end, which would block every later callout. */
const UTTERANCE_TIMEOUT_MS = 15_000;

export function createSpeech(clock: Clock, session: AudioSession): Speech {
  function stopSpeaking(): void {
    void ExpoSpeech.stop();
  }

  // Android starts its speech engine on the first call, which would delay the first callout.
  stopSpeaking();

  return {
    speakText(text, onEnd) {
      const deadlineMs = clock.getMonotonicMs() + UTTERANCE_TIMEOUT_MS;
      let hasEnded = false;

      function handleEnd(): void {
        if (hasEnded) return;
        hasEnded = true;
        unsubscribeTicks();
        stopDucking();
        onEnd();
      }

      const stopDucking = session.duckOtherAudio();
      const unsubscribeTicks = watchTicks(clock, () => {
        if (clock.getMonotonicMs() >= deadlineMs) handleEnd();
      });

      stopSpeaking();
      ExpoSpeech.speak(text, {
        // Android passes this to `Locale(language)`, which accepts no region.
        language: Platform.OS === 'ios' ? 'en-US' : 'en',
        useApplicationAudioSession: true,
        onDone: handleEnd,
        onStopped: handleEnd,
        onError: handleEnd,
      });
    },
    stopSpeaking,
  };
}
