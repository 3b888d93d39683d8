import { findNextTfrWindow, isTfrActive, isTfrActiveDuring } from './tfr-schedule';

const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

function buildSchedule(effectiveFrom, effectiveTo, daily = null) {
  return { effectiveFrom, effectiveTo, daily };
}

function buildWindow(start, end) {
  return { startEpochMs: Date.parse(start), endEpochMs: Date.parse(end) };
}

const AFTERNOON = buildSchedule('2027-03-01T12:00:00Z', '2027-03-01T18:00:00Z');
const OVERNIGHT = buildSchedule('2027-03-01T22:00:00Z', '2027-03-04T01:00:00Z', {
  startMinuteUtc: 22 * 60,
  durationMin: 240,
  weekdays: EVERY_DAY,
});

describe('isTfrActive', () => {
  it.each([
    ['2027-03-01T11:59:59Z', false],
    ['2027-03-01T12:00:00Z', true],
    ['2027-03-01T17:59:59Z', true],
    ['2027-03-01T18:00:00Z', false],
  ])('at %s returns %s for a window from 12:00 to 18:00', (time, expected) => {
    expect(isTfrActive([AFTERNOON], Date.parse(time))).toBe(expected);
  });

  it.each([
    ['2027-03-01T01:00:00Z', false],
    ['2027-03-01T23:00:00Z', true],
    ['2027-03-02T01:59:00Z', true],
    ['2027-03-02T12:00:00Z', false],
  ])('at %s returns %s for a daily window from 22:00 to 02:00', (time, expected) => {
    expect(isTfrActive([OVERNIGHT], Date.parse(time))).toBe(expected);
  });

  it('returns true for a notice without dates', () => {
    expect(isTfrActive([buildSchedule(null, null)], Date.parse('2040-01-01T00:00:00Z'))).toBe(true);
  });
});

describe('findNextTfrWindow', () => {
  it('returns the earliest remaining window of several', () => {
    const schedules = [
      buildSchedule('2027-03-03T12:00:00Z', '2027-03-03T18:00:00Z'),
      AFTERNOON,
      buildSchedule('2027-03-02T12:00:00Z', '2027-03-02T18:00:00Z'),
    ];

    expect(findNextTfrWindow(schedules, Date.parse('2027-03-01T20:00:00Z'))).toEqual(
      buildWindow('2027-03-02T12:00:00Z', '2027-03-02T18:00:00Z'),
    );
  });

  it('clips the last daily window to the end of the schedule', () => {
    expect(findNextTfrWindow([OVERNIGHT], Date.parse('2027-03-03T12:00:00Z'))).toEqual(
      buildWindow('2027-03-03T22:00:00Z', '2027-03-04T01:00:00Z'),
    );
  });

  it('returns the window of the next week after a weekly window has ended', () => {
    const mondays = buildSchedule(null, null, {
      startMinuteUtc: 600,
      durationMin: 60,
      weekdays: [1],
    });

    expect(findNextTfrWindow([mondays], Date.parse('2027-03-01T11:00:00Z'))).toEqual(
      buildWindow('2027-03-08T10:00:00Z', '2027-03-08T11:00:00Z'),
    );
  });

  it('returns null after the last window', () => {
    expect(findNextTfrWindow([OVERNIGHT], Date.parse('2027-03-04T01:00:00Z'))).toBeNull();
  });
});

describe('isTfrActiveDuring', () => {
  it.each([
    ['10:00', '11:59', false],
    ['11:30', '12:00', true],
    ['11:00', '19:00', true],
    ['18:00', '19:00', false],
  ])('from %s to %s returns %s for a window from 12:00 to 18:00', (start, end, expected) => {
    const startEpochMs = Date.parse(`2027-03-01T${start}:00Z`);
    const endEpochMs = Date.parse(`2027-03-01T${end}:00Z`);

    expect(isTfrActiveDuring([AFTERNOON], startEpochMs, endEpochMs)).toBe(expected);
  });
});
