import { XMLParser, XMLValidator } from 'fast-xml-parser';

import { buildReportContent } from '../../../test/builders/report-content';
import { UNKNOWN_HEIGHTS } from '../history/target-state';
import { generateKmlChunks } from './export-kml';

const UNITS = { length: 'ft', speed: 'kt' };

const serializeKml = (content) => [...generateKmlChunks(content, UNITS)].join('');
const parsePlacemarks = (content) =>
  new XMLParser().parse(serializeKml(content)).kml.Document.Placemark;

it('has the track, the sighting and the operator', () => {
  expect(parsePlacemarks(buildReportContent()).map(({ name }) => name)).toEqual([
    'Drone …B904',
    'Sighting: Drone …B904',
    'Operator position',
  ]);
});

it('gives longitude, latitude and meters above sea level', () => {
  expect(parsePlacemarks(buildReportContent())[0].MultiGeometry.LineString).toEqual({
    altitudeMode: 'absolute',
    coordinates: '-122.1800000,37.4950000,64.9 -122.1800000,37.4960000,64.9',
  });
});

it('places the sighting at its altitude on the track', () => {
  expect(parsePlacemarks(buildReportContent())[1].Point).toEqual({
    altitudeMode: 'absolute',
    coordinates: '-122.1800000,37.4950000,64.9',
  });
});

it('draws a track on the ground when it has only heights above takeoff', () => {
  const content = buildReportContent('', { heightsFt: { ...UNKNOWN_HEIGHTS, takeoff: 100 } });

  expect(parsePlacemarks(content)[0].MultiGeometry.LineString.altitudeMode).toBe('clampToGround');
});

it.each([
  ['<b>', '&lt;b&gt;'],
  ['=1+1', '&#x3D;1+1'],
  ['first\nsecond', 'first<br>second'],
  [']]>&', ']]&gt;&amp;'],
])('keeps %j as text in the HTML that a viewer shows', (text, expectedHtml) => {
  const { description } = parsePlacemarks(buildReportContent(text))[1];

  expect(description).toContain(`<p>Self-ID: ${expectedHtml}</p>`);
  expect(description).toContain(`<p>Notes: ${expectedHtml}</p>`);
});

it('omits the control characters that XML forbids, and keeps emoji', () => {
  const kml = serializeKml(buildReportContent('a\u0000\u000bb🚁'));

  expect(kml).toContain('Notes: ab🚁');
  expect(XMLValidator.validate(kml)).toBe(true);
});
