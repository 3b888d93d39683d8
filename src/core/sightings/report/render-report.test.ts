import { buildSighting, buildTrack } from '../../../../dev/fakes/history/history-builders';
import { buildReportContent } from '../../../../test/builders/report-content';
import { createSightingContent, createTrackContent } from '../export-content';
import { createVisualObservation } from '../sighting';
import { renderReport } from './render-report';

const UNITS = { length: 'ft', speed: 'kt' };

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

  expect(renderHtml({ ...buildReportContent(), sightings, surroundings })).toContain(
    `<dt>${label}</dt><dd>${expectedValue}</dd>`,
  );
});

it('states the local time with its offset, and UTC', () => {
  expect(renderHtml(buildReportContent())).toMatch(
    /[AP]M \(UTC[+-]\d\d:\d\d\).*2027-01-09 16:41:00 UTC/,
  );
});

it('has the whole drone ID in its heading', () => {
  expect(renderHtml(buildReportContent())).toContain('<h1>Drone 1581F5FHD23AB00DB904</h1>');
});

it('states that Remote ID is self-reported', () => {
  expect(renderHtml(buildReportContent())).toContain('Remote ID is self-reported.');
});

it.each([
  ['<b>', '&lt;b&gt;'],
  ['=1+1', '&#x3D;1+1'],
  ['{{heading}}', '{{heading}}'],
])('keeps %j as text', (text, expectedHtml) => {
  const html = renderHtml(buildReportContent(text));

  expect(html).toContain(`<dt>Self-ID</dt><dd>${expectedHtml}</dd>`);
  expect(html).toContain(`<dt>Notes</dt><dd>${expectedHtml}</dd>`);
});

it('does not report clear airspace without data', () => {
  const html = renderHtml({
    ...buildReportContent(),
    track: null,
    surroundings: { coverage: 'none', airspaceNames: [], nearestAirport: null },
  });

  expect(html).toContain('<dt>Airspace</dt><dd>Unknown\nAirspace data was missing</dd>');
});

it('marks an airport that comes from sample data', () => {
  const html = renderHtml({
    ...buildReportContent(),
    surroundings: { ...surroundings, coverage: 'sample' },
  });

  expect(html).toContain('<dd>Sample Field · SMP\nFrom sample data</dd>');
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
