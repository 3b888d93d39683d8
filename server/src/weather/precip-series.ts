import { MINUTE_PRECIP_POINT_COUNT, type MinutePrecip } from '@drone-airspace/contract';

const MS_PER_MINUTE = 60_000;

export interface PrecipInterval extends Omit<MinutePrecip, 'time'> {
  startEpochMs: number;
  durationMin: number;
}

export interface PrecipSeries {
  /** The time step of the source's own data, which can be longer than the intervals. */
  resolutionMin: number;
  intervals: PrecipInterval[];
}

interface ResampledPrecip {
  points: MinutePrecip[];
  /** The series that gave the most points; null when none gave any. */
  mainSeries: PrecipSeries | null;
}

export function findPrecipInterval(
  intervals: readonly PrecipInterval[],
  epochMs: number,
): PrecipInterval | undefined {
  return intervals.find(
    ({ startEpochMs, durationMin }) =>
      epochMs >= startEpochMs && epochMs < startEpochMs + durationMin * MS_PER_MINUTE,
  );
}

function findKnownSample(seriesList: readonly PrecipSeries[], epochMs: number) {
  return seriesList
    .map((series) => ({ series, interval: findPrecipInterval(series.intervals, epochMs) }))
    .find(({ interval }) => interval !== undefined && interval.intensityMmH !== null);
}

/** Takes each of 60 minutes from the first series that knows it. A minute that none knows is null. */
export function resamplePrecip(
  seriesList: readonly PrecipSeries[],
  nowEpochMs: number,
): ResampledPrecip {
  const firstMinute = Math.floor(nowEpochMs / MS_PER_MINUTE);
  const pointCounts = new Map<PrecipSeries, number>();
  const points = Array.from({ length: MINUTE_PRECIP_POINT_COUNT }, (_, index) => {
    const epochMs = (firstMinute + index) * MS_PER_MINUTE;
    const { series, interval } = findKnownSample(seriesList, epochMs) ?? {};
    if (series !== undefined) pointCounts.set(series, (pointCounts.get(series) ?? 0) + 1);
    return {
      time: new Date(epochMs).toISOString(),
      intensityMmH: interval?.intensityMmH ?? null,
      chance: interval?.chance ?? null,
      type: interval?.type ?? null,
    };
  });
  const [largestEntry] = [...pointCounts].sort(([, first], [, second]) => second - first);
  return { points, mainSeries: largestEntry?.[0] ?? null };
}
