import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import type { RecordedTrack } from '../../../core/history/track';
import { getKeyElapsedMs } from '../../../core/sightings/sighting';
import { useServices } from '../../../providers/app-context';
import { useIsScreenVisible } from '../../../providers/screen-visibility';
import { createPlayback, type Playback } from './playback';

const FRAME_INTERVAL_MS = 100;

export interface ReplayProps {
  track: RecordedTrack;
  playback: Playback;
}

/** Starts paused at the closest approach, and advances only while the screen is visible. */
export function usePlayback(track: RecordedTrack): Playback {
  const { clock } = useServices();
  const { durationMs } = track.entry;
  const keyElapsedMs = getKeyElapsedMs(track);
  const playback = useMemo(
    () => createPlayback(durationMs, keyElapsedMs),
    [durationMs, keyElapsedMs],
  );
  const isPlaying = useStore(playback.state, (state) => state.isPlaying);
  const isAdvancing = useIsScreenVisible() && isPlaying;

  useEffect(() => {
    if (!isAdvancing) return undefined;
    return clock.startInterval(
      () => playback.advancePlayback(FRAME_INTERVAL_MS),
      FRAME_INTERVAL_MS,
    );
  }, [clock, playback, isAdvancing]);

  return playback;
}

export function useElapsedMs(playback: Playback): number {
  return useStore(playback.state, (state) => state.elapsedMs);
}
