import { listFindings } from '../../../../test/builders/preflight';

/** On January 9, 2027, sunset is at 01:08 UTC of the next day, and civil twilight ends at 01:37. */
const PALO_ALTO = { lat: 37.46, lon: -122.115 };
const FAIRBANKS = { lat: 64.84, lon: -147.72 };
const UTQIAGVIK = { lat: 71.29, lon: -156.79 };
const GUAM = { lat: 13.48, lon: 144.8 };

function getDaylightFinding(position, startTime, durationMin = 30) {
  const options = {
    site: { position },
    nowEpochMs: Date.parse(startTime),
    flight: { durationMin },
  };
  return listFindings('daylight', options)[0];
}

it.each([
  ['ends before sunset', '2027-01-10T00:35Z', 'clear', /^Sunset at/],
  ['ends after sunset', '2027-01-10T00:45Z', 'caution', /^Flight in civil twilight$/],
  ['ends after civil twilight', '2027-01-10T01:10Z', 'caution', /^Night flight$/],
  ['starts before sunrise', '2027-01-09T15:10Z', 'caution', /^Flight in civil twilight$/],
])('rates a flight that %s', (_, startTime, status, titlePattern) => {
  expect(getDaylightFinding(PALO_ALTO, startTime)).toMatchObject({
    status,
    title: expect.stringMatching(titlePattern),
  });
});

it('names the sunrise for a flight after midnight', () => {
  expect(getDaylightFinding(PALO_ALTO, '2027-01-09T11:00Z').subtitle).toMatch(/^Sunrise at/);
});

it('uses the local solar day at an eastern longitude', () => {
  expect(getDaylightFinding(GUAM, '2027-01-09T23:45Z').status).toBe('clear');
});

it('finds a short night between a start and an end in daylight', () => {
  expect(getDaylightFinding(FAIRBANKS, '2027-06-21T08:00Z', 240).title).toBe(
    'Flight in civil twilight',
  );
});

it('has daylight at midnight during the polar day', () => {
  expect(getDaylightFinding(UTQIAGVIK, '2027-06-21T10:15Z')).toMatchObject({
    status: 'clear',
    title: 'The sun does not set',
  });
});

it('has only twilight at noon during the polar night', () => {
  expect(getDaylightFinding(UTQIAGVIK, '2026-12-21T22:15Z')).toMatchObject({
    title: 'Flight in civil twilight',
    subtitle: 'The sun does not rise · lights required',
  });
});
