import { buildTrackPoint } from '../../../dev/fakes/history/history-builders';
import { computeReplayFrame, listDrawnSegments } from './track';

describe('computeReplayFrame', () => {
  const points = [
    buildTrackPoint({ elapsedMs: 0, position: { lat: 10, lon: 179 } }),
    buildTrackPoint({ elapsedMs: 1000, position: { lat: 12, lon: -179 } }),
    buildTrackPoint({ elapsedMs: 40_000, position: { lat: 20, lon: -170 } }),
  ];

  it('interpolates between two points, also across the antimeridian', () => {
    expect(computeReplayFrame(points, 750).position).toEqual({ lat: 11.5, lon: -179.5 });
  });

  it('holds the last position during a gap in reception', () => {
    expect(computeReplayFrame(points, 20_000)).toMatchObject({
      position: { lat: 12 },
      isSignalLost: true,
    });
  });

  it('ends at the last point', () => {
    expect(computeReplayFrame(points, 40_000)).toMatchObject({
      position: { lat: 20 },
      isSignalLost: false,
    });
  });
});

describe('listDrawnSegments', () => {
  it('downsamples a long track, and keeps its end', () => {
    const points = Array.from({ length: 7200 }, (_, index) =>
      buildTrackPoint({ elapsedMs: index * 1000 }),
    );

    const [segment] = listDrawnSegments(points);

    expect([segment.length, segment.at(-1).elapsedMs]).toEqual([901, 7_199_000]);
  });
});
