import { computeBearingDeg, computeDestination, computeDistanceNm } from './geodesy';

describe('computeDistanceNm', () => {
  it('returns 60 NM for one degree of latitude', () => {
    expect(computeDistanceNm({ lat: 37, lon: -122 }, { lat: 38, lon: -122 })).toBeCloseTo(60.04, 2);
  });

  it('measures across the antimeridian', () => {
    expect(computeDistanceNm({ lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 })).toBeCloseTo(
      60.04,
      2,
    );
  });
});

describe('computeBearingDeg', () => {
  it('returns 270 for a point to the west', () => {
    expect(computeBearingDeg({ lat: 0, lon: 0 }, { lat: 0, lon: -1 })).toBe(270);
  });
});

describe('computeDestination', () => {
  it('wraps the longitude at the antimeridian', () => {
    expect(computeDestination({ lat: 0, lon: 179.5 }, 60.04, 90).lon).toBeCloseTo(-179.5, 3);
  });
});
