import { createCircuitPath, createStraightPath, ZERO_OFFSET } from './flight-paths';

describe('createStraightPath', () => {
  const path = createStraightPath({
    offset: ZERO_OFFSET,
    trackDeg: 90,
    speedKt: 60,
    heightFt: 1000,
    verticalRateFpm: -500,
    minHeightFt: 300,
    startS: 0,
    endS: 120,
    periodS: 300,
  });

  it('moves along its track at its speed and vertical rate', () => {
    expect(path(60)).toMatchObject({
      offset: { eastNm: 1, northNm: expect.closeTo(0) },
      heightFt: 500,
    });
  });

  it('levels off at minHeightFt', () => {
    expect(path(120)).toMatchObject({ heightFt: 300, verticalRateFpm: 0 });
  });

  it('returns null after endS', () => {
    expect(path(121)).toBeNull();
  });

  it('repeats after periodS', () => {
    expect(path(360)).toEqual(path(60));
  });
});

describe('createCircuitPath', () => {
  // Each leg and each turn takes 60 s.
  const path = createCircuitPath({
    offset: ZERO_OFFSET,
    trackDeg: 0,
    legLengthNm: 1,
    turnRadiusNm: 1 / Math.PI,
    speedKt: 60,
    heightsFt: [0, 1000],
  });

  it('returns on a parallel leg to the left', () => {
    expect(path(150)).toMatchObject({
      offset: { eastNm: expect.closeTo(-0.637), northNm: expect.closeTo(0.5) },
      trackDeg: 180,
    });
  });

  it('interpolates the heights along the lap', () => {
    expect(path(60)).toMatchObject({
      heightFt: expect.closeTo(500),
      verticalRateFpm: expect.closeTo(500),
    });
  });
});
