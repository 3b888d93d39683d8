import { XMLParser, XMLValidator } from 'fast-xml-parser';
import Papa from 'papaparse';

import {
  buildIdentity,
  buildSighting,
  buildTrack,
  buildTrackPoint,
} from '../../../dev/fakes/history/history-builders';
import { UNKNOWN_HEIGHTS } from '../history/target-state';
import { createSightingContent, createTrackContent, getExportName } from './export-content';
import { generateCsvChunks } from './export-csv';
import { generateKmlChunks } from './export-kml';
import { renderReport } from './report/render-report';
import { createVisualObservation } from './sighting';

const UNITS = { length: 'ft', speed: 'kt' };

const serializeCsv = (content) => [...generateCsvChunks(content)].join('');
const serializeKml = (content, units) => [...generateKmlChunks(content, units)].join('');

/** The drone broadcasts `text` as its Self-ID, and the user has typed it as the note. */
function buildContent(text = 'Roof survey', pointFields = {}) {
  const points = [0, 1].map((index) =>
    buildTrackPoint({
      elapsedMs: index * 1000,
      position: { lat: 37.495 + index / 1000, lon: -122.18 },
      ...pointFields,
    }),
  );
  const airspaceVisits = [{ name: 'Sample Field Class D', type: 'classD', durationMs: 1000 }];
  const track = buildTrack(
    { identity: buildIdentity({ selfIdText: text }), airspaceVisits },
    points,
  );
  return createSightingContent(buildSighting({ note: text }, track), track);
}

describe('CSV', () => {
  const parseCsv = (content) =>
    Papa.parse(serializeCsv(content), { header: true, dynamicTyping: true }).data;

  it('has the sighting, then each track point', () => {
    expect(parseCsv(buildContent())).toMatchObject([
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
      expect(parseCsv(buildContent(text))[0]).toMatchObject({
        notes: `'${text}`,
        self_id: `'${text}`,
      });
    },
  );

  it.each(['<b>', 'a,"b"\nc', 'Zürich'])('keeps %j unchanged in one cell', (text) => {
    expect(parseCsv(buildContent(text))[0]).toMatchObject({ notes: text, self_id: text });
  });

  it('keeps negative numbers as numbers, and unknown values empty', () => {
    const content = buildContent('', { heightsFt: { ...UNKNOWN_HEIGHTS, takeoff: -12 } });

    expect(parseCsv(content)[1]).toMatchObject({
      longitude: -122.18,
      height_above_takeoff_ft: -12,
      altitude_msl_ft: null,
    });
  });
});

describe('KML', () => {
  const parsePlacemarks = (content) =>
    new XMLParser().parse(serializeKml(content, UNITS)).kml.Document.Placemark;

  it('has the track, the sighting and the operator', () => {
    expect(parsePlacemarks(buildContent()).map(({ name }) => name)).toEqual([
      'Drone …B904',
      'Sighting: Drone …B904',
      'Operator position',
    ]);
  });

  it('gives longitude, latitude and meters above sea level', () => {
    expect(parsePlacemarks(buildContent())[0].MultiGeometry.LineString).toEqual({
      altitudeMode: 'absolute',
      coordinates: '-122.1800000,37.4950000,64.9 -122.1800000,37.4960000,64.9',
    });
  });

  it('draws a track on the ground when it has only heights above takeoff', () => {
    const content = buildContent('', { heightsFt: { ...UNKNOWN_HEIGHTS, takeoff: 100 } });

    expect(parsePlacemarks(content)[0].MultiGeometry.LineString.altitudeMode).toBe('clampToGround');
  });

  it.each([
    ['<b>', '&lt;b&gt;'],
    ['=1+1', '&#x3D;1+1'],
    [']]>&', ']]&gt;&amp;'],
  ])('keeps %j as text in the HTML that a viewer shows', (text, expectedHtml) => {
    const { description } = parsePlacemarks(buildContent(text))[1];

    expect(description).toContain(`<p>Self-ID: ${expectedHtml}</p>`);
    expect(description).toContain(`<p>Notes: ${expectedHtml}</p>`);
  });

  it('omits the control characters that XML forbids, and keeps emoji', () => {
    const kml = serializeKml(buildContent('a\u0000\u000bb🚁'), UNITS);

    expect(kml).toContain('Notes: ab🚁');
    expect(XMLValidator.validate(kml)).toBe(true);
  });
});

describe('the report', () => {
  const nearestAirport = {
    name: 'Sample Field',
    identifier: 'SMP',
    distanceNm: 2.4,
    bearingDeg: 315,
  };
  const surroundings = {
    coverage: 'current',
    airspaceNames: ['Sample Field Class D'],
    nearestAirport,
  };
  const renderHtml = (content) => renderReport(content, UNITS, 0);

  it.each([
    ['Drone ID', '1581F5FHD23AB00DB904'],
    ['Manufacturer', 'DJI'],
    ['Greatest height', '200 ft above takeoff\n213 ft MSL'],
    ['Operator position', '37.49700, -122.17500'],
    ['Airspace entered', 'Sample Field Class D, 1 s'],
    ['From the airport', '2.4 NM northwest, 315° true'],
    ['Observer', 'Tower'],
    ['Activity', 'Hovering'],
    ['Agencies notified', 'Not recorded'],
  ])('states the field %s', (label, expectedValue) => {
    const sightings = [buildSighting({ observer: 'Tower', activity: 'Hovering' })];

    expect(renderHtml({ ...buildContent(), sightings, surroundings })).toContain(
      `<dt>${label}</dt><dd>${expectedValue}</dd>`,
    );
  });

  it('states the local time with its offset, and UTC', () => {
    expect(renderHtml(buildContent())).toMatch(
      /[AP]M \(UTC[+-]\d\d:\d\d\).*2027-01-09 16:41:00 UTC/,
    );
  });

  it('states that Remote ID is self-reported', () => {
    expect(renderHtml(buildContent())).toContain('Remote ID is self-reported.');
  });

  it.each([
    ['<b>', '&lt;b&gt;'],
    ['=1+1', '&#x3D;1+1'],
    ['{{heading}}', '{{heading}}'],
  ])('keeps %j as text', (text, expectedHtml) => {
    const html = renderHtml(buildContent(text));

    expect(html).toContain(`<dt>Self-ID</dt><dd>${expectedHtml}</dd>`);
    expect(html).toContain(`<dt>Notes</dt><dd>${expectedHtml}</dd>`);
  });

  it('does not report clear airspace without data', () => {
    const html = renderHtml({
      ...buildContent(),
      track: null,
      surroundings: { coverage: 'none', airspaceNames: [], nearestAirport: null },
    });

    expect(html).toContain('<dt>Airspace</dt><dd>Unknown\nAirspace data was missing</dd>');
  });

  it.each([
    ['a track without positions', createTrackContent(buildTrack({}, []), [])],
    ['a track of one point', createTrackContent(buildTrack(), [])],
    [
      'a visual sighting',
      createSightingContent(buildSighting({ observation: createVisualObservation(0) }), null),
    ],
  ])('has no undefined value for %s', (_, content) => {
    expect(renderHtml(content)).not.toMatch(/NaN|Infinity|undefined|null/);
  });
});

it('keeps the path separators of a broadcast ID out of the file name', () => {
  const observation = {
    identity: buildIdentity({ uasId: '../<b>' }),
    observedAtEpochMs: new Date(2027, 0, 9, 8, 52).getTime(),
  };

  expect(getExportName(observation)).toBe('drone-b-2027-01-09-0852');
});
