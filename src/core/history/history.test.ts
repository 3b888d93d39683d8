import { buildTrack, buildTrackPoint } from '../../../dev/fakes/history/history-builders';
import { formatSize } from '../units/format-size';
import { formatDay, formatElapsedTime, formatEntryPeriod } from './describe-entry';
import { computeHeightProfile } from './height-profile';
import { findManufacturer } from './manufacturer';
import { UNKNOWN_HEIGHTS } from './target-state';
import { computeReplayFrame, listDrawnSegments } from './track';

describe('findManufacturer', () => {
  it.each([
    ['1581F5FHD23AB00DB904', 'DJI'],
    ['1588E040445AA000001', 'Parrot'],
    ['9999F5FHD23AB00DB904', null],
    ['1581F5FHD', null],
    [null, null],
  ])('of %s is %s', (uasId, expectedName) => {
    expect(findManufacturer(uasId)).toBe(expectedName);
  });
});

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

describe('computeHeightProfile', () => {
  function computeProfile(...heights) {
    const points = heights.map((heightsFt, index) =>
      buildTrackPoint({ elapsedMs: index * 1000, heightsFt: { ...UNKNOWN_HEIGHTS, ...heightsFt } }),
    );
    return computeHeightProfile(buildTrack({}, points), {
      left: 0,
      top: 0,
      right: 100,
      bottom: 50,
    });
  }

  it('fits a height below the takeoff point', () => {
    expect(computeProfile({ takeoff: -50 }, { takeoff: 50 }).linePath).toBe(
      'M0.0 50.0L100.0 0.0h0',
    );
  });

  it('marks 400 ft in the datum of a drone', () => {
    expect(computeProfile({ takeoff: 300, msl: 900 }).limit).toEqual({
      valueFt: 400,
      datum: 'takeoff',
    });
  });

  it('marks no limit on an altitude above sea level', () => {
    expect(computeProfile({ msl: 900 }).limit).toBeNull();
  });

  it('is null without a height', () => {
    expect(computeProfile({})).toBeNull();
  });
});

describe('formatting', () => {
  it.each([
    [42_900, '42 s'],
    [120_000, '2 min'],
    [552_000, '9 min 12 s'],
    [3_630_000, '1 h'],
    [6_930_000, '1 h 55 min'],
  ])('writes %i ms as %s', (durationMs, expectedText) => {
    expect(formatElapsedTime(durationMs)).toBe(expectedText);
  });

  it.each([
    [new Date(2027, 0, 8, 23, 59), 'Yesterday'],
    [new Date(2027, 0, 5), 'Tue, Jan 5'],
    [new Date(2026, 11, 31), 'Thu, Dec 31, 2026'],
  ])('names the local day of %s', (date, expectedText) => {
    expect(formatDay(date.getTime(), new Date(2027, 0, 9, 0, 1).getTime())).toBe(expectedText);
  });

  it('names both half days of a period that crosses noon', () => {
    const startedAtEpochMs = new Date(2027, 0, 9, 11, 55).getTime();

    expect(formatEntryPeriod({ startedAtEpochMs, durationMs: 600_000 })).toBe(
      '11:55 AM to 12:05 PM',
    );
  });

  it.each([
    [0, '0 MB'],
    [900, '0.1 MB'],
    [200_000_000, '200 MB'],
    [1_500_000_000, '1.5 GB'],
  ])('writes %i bytes as %s', (sizeBytes, expectedText) => {
    expect(formatSize(sizeBytes)).toBe(expectedText);
  });
});
