import { buildXnotam } from '../../../dev/server/feeds/xnotam-builder';
import { parseXnotam } from './xnotam';

const NOTICE = { notamId: '7/0042', from: '2027-03-01T10:00:00', to: '2027-06-30T13:00:00' };

function parseArea(area) {
  return parseXnotam(buildXnotam({ ...NOTICE, areas: [area] })).areas[0].properties;
}

it('keeps the leading zeros of the NOTAM number', () => {
  expect(parseXnotam(buildXnotam({ ...NOTICE, areas: [] })).properties.notamId).toBe('7/0042');
});

it.each([
  [[3000, 'FT', 'HEI'], { reference: 'agl', valueFt: 3000 }],
  [[8500, 'FT', 'ALT'], { reference: 'msl', valueFt: 8500 }],
  [[180, 'FL', 'HEI'], { reference: 'flightLevel', valueFt: 18_000 }],
  [[999, 'FL', 'ALT'], { reference: 'unlimited' }],
  [[0, 'FT', 'ALT'], { reference: 'unknown' }],
])('reads the ceiling %j as %j', (ceiling, expected) => {
  expect(parseArea({ ceiling }).ceiling).toEqual(expected);
});

it.each([
  [[0, 'FT', 'ALT'], { reference: 'surface' }],
  [[1500, 'FT', 'HEI'], { reference: 'agl', valueFt: 1500 }],
])('reads the floor %j as %j', (floor, expected) => {
  expect(parseArea({ floor }).floor).toEqual(expected);
});

it('gives an area without a schedule the period of its notice, in UTC', () => {
  expect(parseArea({}).schedules).toEqual([
    {
      effectiveFrom: '2027-03-01T10:00:00.000Z',
      effectiveTo: '2027-06-30T13:00:00.000Z',
      daily: null,
    },
  ]);
});

it('reads each schedule group as a separate window', () => {
  const { schedules } = parseArea({
    schedules: [
      { from: '2027-03-01T10:00:00', to: '2027-03-01T12:00:00' },
      { from: '2027-03-02T15:00:00', to: '2027-03-02T16:00:00' },
    ],
  });

  expect(schedules.map(({ effectiveTo }) => effectiveTo)).toEqual([
    '2027-03-01T12:00:00.000Z',
    '2027-03-02T16:00:00.000Z',
  ]);
});

it.each([
  ['09:00', '11:30', 150],
  ['22:00', '02:00', 240],
  ['06:00', '06:00', 1440],
])('reads a daily window from %s to %s as %i minutes', (start, end, expectedMin) => {
  const [schedule] = parseArea({ schedules: [{ daily: [start, end] }] }).schedules;

  expect(schedule.daily.durationMin).toBe(expectedMin);
});

it.each([
  { dayCodes: ['Monday', 'Saturday'], expected: [1, 6] },
  { dayCodes: ['Daily'], expected: [0, 1, 2, 3, 4, 5, 6] },
  { dayCodes: ['Monday', 'Holiday'], expected: [0, 1, 2, 3, 4, 5, 6] },
])('reads the day codes $dayCodes as $expected', ({ dayCodes, expected }) => {
  const [schedule] = parseArea({ dayCodes, schedules: [{ daily: ['09:00', '10:00'] }] }).schedules;

  expect(schedule.daily.weekdays).toEqual(expected);
});

it('gives a notice without an area group one area without a shape', () => {
  expect(parseXnotam(buildXnotam({ ...NOTICE, areas: [] })).areas).toMatchObject([
    { shape: null, properties: { schedules: [{ effectiveTo: '2027-06-30T13:00:00.000Z' }] } },
  ]);
});

it('rejects a document that ends after its first area', () => {
  const xml = buildXnotam({ ...NOTICE, areas: [{}, {}] });

  expect(() => parseXnotam(xml.slice(0, xml.lastIndexOf('<TFRAreaGroup>')))).toThrow(
    'not a complete XNOTAM-Update document',
  );
});

it('rejects a latitude over 90 degrees', () => {
  expect(() => parseArea({ circle: { center: [-122, 97], radiusNm: 1 } })).toThrow('received 97N');
});

it('takes the purpose of a notice without a shape from its first sentence', () => {
  const text =
    '!FDC 7/0042 FDC PART 1 OF 2 SECURITY..UAS OPS NEAR U.S. CONVOYS. NO PERSON MAY FLY.';

  const { properties } = parseXnotam(buildXnotam({ ...NOTICE, text, areas: [{}] }));

  expect(properties.purpose).toBe('UAS OPS NEAR U.S. CONVOYS.');
});

it('removes the name of the point of contact from a sentence without a phone number', () => {
  const purpose = 'Survey flights under the duty officer';

  const { properties } = parseXnotam(buildXnotam({ ...NOTICE, purpose, areas: [{}] }));

  expect(properties.purpose).toBe('Survey flights under the [contact omitted]');
});
