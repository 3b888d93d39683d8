import { createStore } from 'zustand/vanilla';

const SPEEDS = [1, 4, 16, 64] as const;
/** The initial speed is the lowest that plays the track within this time. */
const MAX_INITIAL_PLAY_DURATION_MS = 150_000;

interface PlaybackState {
  elapsedMs: number;
  speed: number;
  isPlaying: boolean;
}

export type Playback = ReturnType<typeof createPlayback>;

export function createPlayback(durationMs: number, initialElapsedMs: number) {
  const state = createStore<PlaybackState>(() => ({
    elapsedMs: initialElapsedMs,
    speed: SPEEDS.find((speed) => durationMs / speed <= MAX_INITIAL_PLAY_DURATION_MS) ?? SPEEDS[3],
    isPlaying: false,
  }));

  return {
    state,
    seekTo: (elapsedMs: number) =>
      state.setState({ elapsedMs: Math.max(0, Math.min(durationMs, elapsedMs)), isPlaying: false }),
    restartPlayback: () => state.setState({ elapsedMs: 0, isPlaying: true }),
    togglePlayback: () =>
      state.setState(({ elapsedMs, isPlaying }) => ({
        elapsedMs: elapsedMs < durationMs ? elapsedMs : 0,
        isPlaying: !isPlaying,
      })),
    selectNextSpeed: () =>
      state.setState(({ speed }) => ({
        speed: SPEEDS.find((other) => other > speed) ?? SPEEDS[0],
      })),
    advancePlayback: (realDurationMs: number) =>
      state.setState((current) => {
        const elapsedMs = Math.min(durationMs, current.elapsedMs + realDurationMs * current.speed);
        return { elapsedMs, isPlaying: elapsedMs < durationMs };
      }),
  };
}
