import Papa from 'papaparse';

import {
  buildSighting,
  buildTrack,
  buildTrackPoint,
} from '../../../dev/fakes/history/history-builders';
import { buildReportContent } from '../../../test/builders/report-content';
import { UNKNOWN_HEIGHTS } from '../history/target-state';
import { generateCsvChunks } from './export-csv';

const serializeCsv = (content) => [...generateCsvChunks(content)].join('');
const parseCsv = (content) =>
  Papa.parse(serializeCsv(content), { header: true, dynamicTyping: true }).data;

it('has the sighting, then each track point', () => {
  expect(parseCsv(buildReportContent())).toMatchObject([
    { record_type: 'sighting', notes: 'Roof survey', operator_position_type: 'live' },
    { record_type: 'track_point', latitude: 37.495, time_utc: new Date('2027-01-09T16:41:00Z') },
    { record_type: 'track_point', latitude: 37.496, time_utc: new Date('2027-01-09T16:41:01Z') },
  ]);
});

it('has one row for each point of a track that spans several chunks', () => {
  const points = Array.from({ length: 250 }, (_, elapsedMs) => buildTrackPoint({ elapsedMs }));

  expect(parseCsv({ sightings: [], track: buildTrack({}, points) })).toHaveLength(250);
});

it.each([
  ['current', { airspace: 'Palo Alto Class D', nearest_airport: 'KPAO' }],
  ['sample', { airspace: null, nearest_airport: null }],
])('exports the surroundings from %s data as %j', (coverage, expected) => {
  const nearestAirport = { name: 'Palo Alto', identifier: 'KPAO', distanceNm: 1, bearingDeg: 90 };
  const surroundings = { coverage, airspaceNames: ['Palo Alto Class D'], nearestAirport };

  expect(parseCsv({ sightings: [buildSighting({ surroundings })], track: null })).toMatchObject([
    expected,
  ]);
});

it.each(['=1+1', '+1', '-1+1', '@SUM(A1)', ' =1+1', '=1+1\nsecond line'])(
  'marks %j as text',
  (text) => {
    expect(parseCsv(buildReportContent(text))[0]).toMatchObject({
      notes: `'${text}`,
      self_id: `'${text}`,
    });
  },
);

it.each(['<b>', 'a,"b"\nc', 'Zürich'])('keeps %j unchanged in one cell', (text) => {
  expect(parseCsv(buildReportContent(text))[0]).toMatchObject({ notes: text, self_id: text });
});

it('keeps negative numbers as numbers, and unknown values empty', () => {
  const content = buildReportContent('', { heightsFt: { ...UNKNOWN_HEIGHTS, takeoff: -12 } });

  expect(parseCsv(content)[1]).toMatchObject({
    longitude: -122.18,
    height_above_takeoff_ft: -12,
    altitude_msl_ft: null,
  });
});
