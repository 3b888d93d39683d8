import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import pLimit from 'p-limit';
import { Platform } from 'react-native';

import type { Clock, Unsubscribe } from '../services/system';

/** Keeps other audio ducked across the gap between a tone and its callout. */
const UNDUCK_DELAY_MS = 1000;

export interface AudioSession {
  /** Lowers other apps' audio until the returned function is called. */
  duckOtherAudio: () => Unsubscribe;
}

function setAudioMode(interruptionMode: 'duckOthers' | 'mixWithOthers'): Promise<void> {
  return setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode,
  });
}

/**
 * iOS reports volume changes only to an active session, and ducks other audio for as long as a
 * ducking session is active. The session therefore stays active, and mixes between alerts.
 */
function createIosAudioSession(clock: Clock): AudioSession {
  const duckRequests = new Set<symbol>();
  const enqueue = pLimit(1);
  let cancelUnduck: Unsubscribe | null = null;

  function updateSession(): void {
    enqueue(async () => {
      // Only deactivation restores the volume of other apps.
      if (duckRequests.size === 0) await setIsAudioActiveAsync(false).catch(() => undefined);
      await setAudioMode(duckRequests.size > 0 ? 'duckOthers' : 'mixWithOthers');
      await setIsAudioActiveAsync(true);
    }).catch(() => {
      // Activation fails during a phone call. Each playback attempt activates the session again.
    });
  }

  updateSession();

  return {
    duckOtherAudio() {
      const request = Symbol();
      duckRequests.add(request);
      cancelUnduck?.();
      if (duckRequests.size === 1) updateSession();
      return () => {
        if (duckRequests.delete(request) && duckRequests.size === 0) {
          cancelUnduck = clock.startTimeout(updateSession, UNDUCK_DELAY_MS);
        }
      };
    },
  };
}

/** Configures the audio that tones and speech share to play in silent mode and in the background. */
export function createAudioSession(clock: Clock): AudioSession {
  if (Platform.OS === 'ios') return createIosAudioSession(clock);
  // On Android, expo-audio acquires and releases the audio focus with each player.
  void setAudioMode('duckOthers');
  return { duckOtherAudio: () => () => undefined };
}
