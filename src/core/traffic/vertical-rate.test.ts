import { createVerticalRateEstimator } from './vertical-rate';

function createEstimatorWith(altitudesFt) {
  const estimator = createVerticalRateEstimator();
  altitudesFt.forEach((altitudeFt, index) => estimator.addSample('gps', altitudeFt, index * 1000));
  return estimator;
}

describe('vertical rate estimator', () => {
  it('returns the least-squares slope of quantized altitudes', () => {
    expect(createEstimatorWith([1000, 1000, 1025, 1025, 1050]).getVerticalRateFpm(4000)).toBe(750);
  });

  it('ignores samples that are over 10 s old', () => {
    expect(createEstimatorWith([0, ...new Array(11).fill(500)]).getVerticalRateFpm(11_000)).toBe(0);
  });

  it('returns null for a span of under 3 s', () => {
    expect(createEstimatorWith([0, 50, 100]).getVerticalRateFpm(2000)).toBeNull();
  });

  it('does not read a change of source as a climb', () => {
    const estimator = createEstimatorWith([0, 0, 0, 0, 0]);

    estimator.addSample('barometer', 560, 5000);

    expect(estimator.getVerticalRateFpm(5000)).toBeNull();
  });
});
