import { buildSeparation } from '../../../test/builders/traffic';
import { computeAlertLevel } from './alert-level';

const THRESHOLDS = { cautionRangeNm: 3, cautionAltFt: 1000, warningRangeNm: 1, warningAltFt: 500 };

describe('computeAlertLevel', () => {
  it.each([
    [1, -500, 'warning'],
    [3, 1000, 'caution'],
  ])(
    'includes the boundary at %s NM and %s ft in %s',
    (distanceNm, relativeAltFt, expectedLevel) => {
      expect(computeAlertLevel(buildSeparation({ distanceNm, relativeAltFt }), THRESHOLDS)).toBe(
        expectedLevel,
      );
    },
  );
});
