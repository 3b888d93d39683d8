import type { Clock, Unsubscribe } from '../../src/services/system';

/** 09:41 in the Bay Area. */
export const DEFAULT_EPOCH_MS = Date.parse('2027-01-09T17:41:00Z');

export interface SimulatedClock extends Clock {
  /** Runs each timer that falls due, in order, with the clock set to its due time. */
  advanceTime: (durationMs: number) => void;
  /** While paused, as on Android in the background, time passes and no timer runs. */
  setTimersPaused: (isPaused: boolean) => void;
  /** Moves the wall clock only, as a time zone service or the user can. */
  setEpochMs: (epochMs: number) => void;
  getTimerCount: () => number;
}

interface Timer {
  dueAtMs: number;
  intervalMs: number | null;
  callback: () => void;
}

export function createSimulatedClock(initialEpochMs = DEFAULT_EPOCH_MS): SimulatedClock {
  const timers = new Set<Timer>();
  let nowMs = 0;
  let epochOffsetMs = initialEpochMs;
  let areTimersPaused = false;

  function addTimer(timer: Timer): Unsubscribe {
    timers.add(timer);
    return () => timers.delete(timer);
  }

  function findNextTimer(endMs: number): Timer | null {
    if (areTimersPaused) return null;
    let nextTimer: Timer | null = null;
    for (const timer of timers) {
      if (timer.dueAtMs > endMs) continue;
      if (nextTimer === null || timer.dueAtMs < nextTimer.dueAtMs) nextTimer = timer;
    }
    return nextTimer;
  }

  function advanceTime(durationMs: number): void {
    const endMs = nowMs + durationMs;
    for (let timer = findNextTimer(endMs); timer !== null; timer = findNextTimer(endMs)) {
      // A timer that fell due during a pause runs late, and once.
      nowMs = Math.max(nowMs, timer.dueAtMs);
      if (timer.intervalMs === null) timers.delete(timer);
      else timer.dueAtMs = nowMs + timer.intervalMs;
      timer.callback();
    }
    nowMs = endMs;
  }

  return {
    getMonotonicMs: () => nowMs,
    getEpochMs: () => epochOffsetMs + nowMs,
    startInterval: (callback, intervalMs) =>
      addTimer({ dueAtMs: nowMs + intervalMs, intervalMs, callback }),
    startTimeout: (callback, delayMs) =>
      addTimer({ dueAtMs: nowMs + delayMs, intervalMs: null, callback }),
    advanceTime,
    getTimerCount: () => timers.size,
    setTimersPaused(isPaused) {
      areTimersPaused = isPaused;
      advanceTime(0);
    },
    setEpochMs(epochMs) {
      epochOffsetMs = epochMs - nowMs;
    },
  };
}
