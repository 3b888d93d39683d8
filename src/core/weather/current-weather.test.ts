import {
  buildWeatherAlert,
  buildWeatherSnapshot,
} from '../../../dev/fakes/weather/snapshot-builders';
import { listForecastHours, listNextHourPrecip, listUnexpiredAlerts } from './current-weather';

function parseTime(time) {
  return Date.parse(`2027-03-01T${time}:00Z`);
}

const SNAPSHOT = buildWeatherSnapshot(parseTime('12:10'));

it('starts the precipitation at the current minute', () => {
  expect(listNextHourPrecip(SNAPSHOT, parseTime('12:30'))[0].time).toBe('2027-03-01T12:30:00.000Z');
});

it('fills the minutes after the snapshot as unknown', () => {
  const points = listNextHourPrecip(SNAPSHOT, parseTime('12:30'));

  expect(points.map(({ intensityMmH }) => intensityMmH === null)).toEqual([
    ...Array(40).fill(false),
    ...Array(20).fill(true),
  ]);
});

it("starts at the first point when the phone's clock is behind the server's", () => {
  expect(listNextHourPrecip(SNAPSHOT, parseTime('12:08'))[0].time).toBe('2027-03-01T12:10:00.000Z');
});

it('lists every hour that overlaps an interval', () => {
  const hours = listForecastHours(SNAPSHOT, parseTime('13:50'), parseTime('14:10'));

  expect(hours.map(({ time }) => time.slice(11, 16))).toEqual(['13:00', '14:00']);
});

it.each([
  ['2027-03-01T12:30:00Z', 0],
  ['2027-03-01T12:31:00Z', 1],
  [null, 1],
])('at 12:30 lists an alert that expires at %s %i times', (expires, expectedCount) => {
  const snapshot = { ...SNAPSHOT, alerts: [buildWeatherAlert(parseTime('12:10'), { expires })] };

  expect(listUnexpiredAlerts(snapshot, parseTime('12:30'))).toHaveLength(expectedCount);
});
