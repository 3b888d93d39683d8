const WINDOW_MS = 10_000;
/** Over a shorter span, the slope is mostly measurement noise. */
const MIN_SPAN_MS = 3000;

interface VerticalRateEstimator {
  /** A change of `sourceId` restarts the series, because sources differ by hundreds of feet. */
  addSample: (sourceId: string, altitudeFt: number, nowMs: number) => void;
  /** Returns the least-squares slope of the last 10 s. */
  getVerticalRateFpm: (nowMs: number) => number | null;
}

export function createVerticalRateEstimator(): VerticalRateEstimator {
  let samples: { sourceId: string; altitudeFt: number; timeMs: number }[] = [];

  const getRecentSamples = (nowMs: number) =>
    samples.filter(({ timeMs }) => nowMs - timeMs <= WINDOW_MS);

  return {
    addSample(sourceId, altitudeFt, nowMs) {
      samples = getRecentSamples(nowMs).filter((sample) => sample.sourceId === sourceId);
      samples.push({ sourceId, altitudeFt, timeMs: nowMs });
    },
    getVerticalRateFpm(nowMs) {
      const recentSamples = getRecentSamples(nowMs);
      const timesMs = recentSamples.map(({ timeMs }) => timeMs);
      if (Math.max(...timesMs) - Math.min(...timesMs) < MIN_SPAN_MS) return null;

      const meanTimeMs = timesMs.reduce((sum, timeMs) => sum + timeMs) / timesMs.length;
      let covariance = 0;
      let timeVariance = 0;
      for (const { altitudeFt, timeMs } of recentSamples) {
        covariance += (timeMs - meanTimeMs) * altitudeFt;
        timeVariance += (timeMs - meanTimeMs) ** 2;
      }
      return Math.round((covariance / timeVariance) * 60_000);
    },
  };
}
