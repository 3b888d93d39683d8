import { buildTrack, buildTrackPoint } from '../../../dev/fakes/history/history-builders';
import { computeHeightProfile } from './height-profile';
import { UNKNOWN_HEIGHTS } from './target-state';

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
  expect(computeProfile({ takeoff: -50 }, { takeoff: 50 }).linePath).toBe('M0.0 50.0L100.0 0.0h0');
});

it('marks 400 ft in the datum of a drone', () => {
  expect(computeProfile({ takeoff: 300, msl: 900 }).guide).toEqual({
    valueFt: 400,
    datum: 'takeoff',
    isLimit: true,
  });
});

it('marks the greatest height instead of a limit above sea level', () => {
  expect(computeProfile({ msl: 900 }).guide).toEqual({
    valueFt: 900,
    datum: 'msl',
    isLimit: false,
  });
});

it('is null without a height', () => {
  expect(computeProfile({})).toBeNull();
});
