import { formatTimesOfUse } from './format-times-of-use';

describe('formatTimesOfUse', () => {
  it.each([
    ['CONTINUOUS', 'Continuous'],
    ['INTERMITTENT BY NOTAM', 'Intermittent by NOTAM'],
    ['FROM MAY 2, SAT; O/T BY NOTAM', 'From May 2, Sat; O/T by NOTAM'],
  ])('converts %s to sentence case', (timesOfUse, expected) => {
    expect(formatTimesOfUse(timesOfUse)).toBe(expected);
  });

  it('joins the ends of a range with an en dash', () => {
    expect(formatTimesOfUse('0615 - SUNSET, MON - FRI')).toBe('0615–sunset, Mon–Fri');
  });

  it.each([
    ['an unknown acronym', '1400 - 2200 UTC, DAILY'],
    ['a time zone suffix', '1400Z - 2200Z, DAILY'],
    ['mixed case', 'Ocnl by NOTAM'],
  ])('returns text with %s unchanged', (_description, timesOfUse) => {
    expect(formatTimesOfUse(timesOfUse)).toBe(timesOfUse);
  });
});
