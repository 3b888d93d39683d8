interface MessageCounter {
  addMessages: (messageCount: number, nowMs: number) => void;
  /** Returns the count of each whole second, oldest first. */
  getCounts: (nowMs: number) => readonly number[];
}

export function createMessageCounter(secondCount: number, startMs: number): MessageCounter {
  let counts: readonly number[] = new Array<number>(secondCount).fill(0);
  let currentCount = 0;
  let currentSecondStartMs = startMs;

  function closeElapsedSeconds(nowMs: number): void {
    if (nowMs - currentSecondStartMs < 1000) return;
    const elapsedSeconds = Math.floor((nowMs - currentSecondStartMs) / 1000);
    const emptySeconds = new Array<number>(Math.min(elapsedSeconds - 1, secondCount)).fill(0);
    // A series of zeros keeps its identity, so that an idle source causes no renders.
    if (currentCount > 0 || counts.some((count) => count > 0)) {
      counts = [...counts, currentCount, ...emptySeconds].slice(-secondCount);
    }
    currentCount = 0;
    currentSecondStartMs += elapsedSeconds * 1000;
  }

  return {
    addMessages(messageCount, nowMs) {
      closeElapsedSeconds(nowMs);
      currentCount += messageCount;
    },
    getCounts(nowMs) {
      closeElapsedSeconds(nowMs);
      return counts;
    },
  };
}
