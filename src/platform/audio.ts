import { createAudioPlayer } from 'expo-audio';
import { AppState, Platform } from 'react-native';
import { addVolumeListener, getVolume } from 'react-native-volume-manager';

import type { ToneSet } from '../core/alerts/alert-settings';
import type { AlertAudio } from '../services/outputs';
import type { Clock, Unsubscribe } from '../services/system';
import type { AudioSession } from './audio-session';
import { watchTicks } from './background-task';
import { TONE_ASSETS } from './tone-assets';

/** A single tone that has not finished by then is outdated, and is dropped. */
const SINGLE_TONE_TIMEOUT_MS = 5000;
/** Many targets can enter caution in one instant, such as at the first fix. They share one tone. */
const MIN_TONE_REPEAT_INTERVAL_MS = 500;
/** On iOS, `getVolume` reads a system slider, which gets its value some time after launch. */
const IOS_VOLUME_READ_DELAY_MS = 1000;

/**
 * Each playback has its own player. A reused one would keep the volume that an interruption halved,
 * and Android would resume it after a phone call even if it was stopped meanwhile.
 */
function startPlayback(
  clock: Clock,
  session: AudioSession,
  { assetId, isLooping }: { assetId: number; isLooping: boolean },
): Unsubscribe {
  // By default, iOS deactivates the session when the tone ends, which cuts off a callout.
  const player = createAudioPlayer(assetId, { keepAudioSessionActive: true });
  player.loop = isLooping;
  const deadlineMs = isLooping ? Infinity : clock.getMonotonicMs() + SINGLE_TONE_TIMEOUT_MS;
  let hasFailed = false;

  // expo-audio leaves a player paused after a phone call, and when headphones are disconnected.
  function ensurePlaying(): void {
    try {
      // After an error, both native players ignore `play` until they load a source.
      if (hasFailed) player.replace(assetId);
      hasFailed = false;
      if (player.playing) return;
      player.volume = 1;
      player.play();
    } catch {
      // iOS refuses to play during a phone call. The next tick retries.
    }
  }

  function stopPlayback(): void {
    unsubscribeTicks();
    statusSubscription.remove();
    player.pause();
    player.remove();
    player.release();
    stopDucking();
  }

  const stopDucking = session.duckOtherAudio();
  const statusSubscription = player.addListener('playbackStatusUpdate', (status) => {
    if (status.error) hasFailed = true;
    if (status.didJustFinish && !isLooping) stopPlayback();
  });
  const unsubscribeTicks = watchTicks(clock, () => {
    if (clock.getMonotonicMs() >= deadlineMs) stopPlayback();
    else ensurePlaying();
  });
  ensurePlaying();
  return stopPlayback;
}

function watchMediaVolume(clock: Clock, listener: (volume: number) => void): Unsubscribe {
  function scheduleRead(): Unsubscribe {
    return clock.startTimeout(
      () => void getVolume().then(({ volume }) => listener(volume)),
      Platform.OS === 'ios' ? IOS_VOLUME_READ_DELAY_MS : 0,
    );
  }

  let cancelRead = scheduleRead();
  const volumeSubscription = addVolumeListener(({ volume, type = 'music' }) => {
    // Android also reports the ring, call and alarm volumes.
    if (type === 'music') listener(volume);
  });
  // Android reports no change that is made while the app is in the background.
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState !== 'active') return;
    cancelRead();
    cancelRead = scheduleRead();
  });

  return () => {
    cancelRead();
    volumeSubscription.remove();
    appStateSubscription.remove();
  };
}

export function createAlertAudio(clock: Clock, session: AudioSession): AlertAudio {
  const lastToneAtMs = { caution: -Infinity, sourceLost: -Infinity };
  let warning: { toneSet: ToneSet; stopPlayback: Unsubscribe } | null = null;

  function stopWarningTone(): void {
    warning?.stopPlayback();
    warning = null;
  }

  return {
    playTone(toneSet, tone) {
      const nowMs = clock.getMonotonicMs();
      if (nowMs - lastToneAtMs[tone] < MIN_TONE_REPEAT_INTERVAL_MS) return;
      lastToneAtMs[tone] = nowMs;
      startPlayback(clock, session, { assetId: TONE_ASSETS[toneSet][tone], isLooping: false });
    },
    startWarningTone(toneSet) {
      if (warning?.toneSet === toneSet) return;
      stopWarningTone();
      const tone = { assetId: TONE_ASSETS[toneSet].warning, isLooping: true };
      warning = { toneSet, stopPlayback: startPlayback(clock, session, tone) };
    },
    stopWarningTone,
    watchVolume: (listener) => watchMediaVolume(clock, listener),
  };
}
