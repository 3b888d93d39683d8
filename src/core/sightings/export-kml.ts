import XmlBuilder from 'fast-xml-builder';
import Mustache from 'mustache';

import {
  listIdentityFields,
  OPERATOR_POSITION_LABELS,
  type TargetField,
} from '../descriptions/target-fields';
import type { Coordinate } from '../geo/coordinate';
import { splitAtGaps, type RecordedTrack, type TrackPoint } from '../history/track';
import { METERS_PER_FOOT } from '../units/conversions';
import type { Units } from '../units/units';
import { createTrackContent, type ExportContent } from './export-content';
import {
  createVisitsField,
  listObservationFields,
  listOperatorFields,
  listTextFields,
  listTimeFields,
  listTrackFields,
} from './record-fields';
import { getObservationTitle, type Observation, type Sighting } from './sighting';

const DOCUMENT_START =
  '<?xml version="1.0" encoding="UTF-8"?>\n<kml xmlns="http://www.opengis.net/kml/2.2"><Document>\n';
const DOCUMENT_END = '</Document></kml>\n';
/** XML 1.0 cannot represent these, even as character references. */
const NON_XML_CHARACTERS = /[^\t\n\r\u0020-\ufffd]/g;
/** Alpha, blue, green, red. */
const TRACK_COLOR = 'ffd63764';

/** KML has no mode for a height above takeoff or a pressure altitude. */
const ALTITUDE_MODES = [
  { datum: 'msl', name: 'absolute' },
  { datum: 'ground', name: 'relativeToGround' },
] as const;

/** Map viewers render names and descriptions as HTML, so text is escaped as HTML, then as XML. */
function escapeHtml(text: string): string {
  return Mustache.escape(text).replaceAll('\n', '<br>');
}

function createPlacemark(name: string, fields: TargetField[], elements: object): object {
  const description = fields
    .map(({ label, value }) => (value === null ? '' : `<p>${label}: ${escapeHtml(value)}</p>`))
    .join('');
  return { name: escapeHtml(name), description, ...elements };
}

function formatCoordinates({ lat, lon }: Coordinate, altitudeFt = 0): string {
  return `${lon.toFixed(7)},${lat.toFixed(7)},${(altitudeFt * METERS_PER_FOOT).toFixed(1)}`;
}

/** Uses the first datum that all of `points` have, or else lays them on the ground. */
function createGeometry(points: readonly Pick<TrackPoint, 'position' | 'heightsFt'>[]): object {
  const mode = ALTITUDE_MODES.find(({ datum }) =>
    points.every(({ heightsFt }) => heightsFt[datum] !== null),
  );
  const vertices = points.map(({ position, heightsFt }) =>
    formatCoordinates(position, mode && (heightsFt[mode.datum] ?? 0)),
  );
  return { altitudeMode: mode?.name ?? 'clampToGround', coordinates: vertices.join(' ') };
}

function createTrackGeometry(points: readonly TrackPoint[]): object {
  const segments = splitAtGaps(points);
  return {
    LineString: segments.filter(({ length }) => length > 1).map(createGeometry),
    Point: segments.filter(({ length }) => length === 1).map(createGeometry),
  };
}

function listOperatorPlacemarks(observation: Observation, units: Units): object[] {
  const { operator } = observation;
  if (operator === null) return [];
  const name = OPERATOR_POSITION_LABELS[operator.positionType];
  const elements = { Point: { coordinates: formatCoordinates(operator.position) } };
  return [createPlacemark(name, listOperatorFields(observation, units), elements)];
}

function createTrackPlacemark(track: RecordedTrack, units: Units): object {
  const { entry, points } = track;
  const fields = [
    ...listIdentityFields(entry.identity),
    ...listTrackFields(track, units),
    createVisitsField(track),
  ];
  return createPlacemark(getObservationTitle(entry), fields, {
    TimeSpan: {
      begin: new Date(entry.startedAtEpochMs).toISOString(),
      end: new Date(entry.startedAtEpochMs + entry.durationMs).toISOString(),
    },
    Style: { LineStyle: { color: TRACK_COLOR, width: 3 } },
    ...(points.length > 0 && { MultiGeometry: createTrackGeometry(points) }),
  });
}

function createSightingPlacemark(sighting: Sighting, units: Units): object {
  const { observation } = sighting;
  const { identity, position, heightsFt } = observation;
  const fields = [
    ...(identity ? listIdentityFields(identity) : []),
    ...listTimeFields(observation),
    ...listObservationFields(observation, units),
    ...listTextFields(sighting),
  ];
  return createPlacemark(`Sighting: ${getObservationTitle(observation)}`, fields, {
    TimeStamp: { when: new Date(observation.observedAtEpochMs).toISOString() },
    ...(position && { Point: createGeometry([{ position, heightsFt }]) }),
  });
}

function* generatePlacemarks({ sightings, track }: ExportContent, units: Units): Generator<object> {
  if (track) yield createTrackPlacemark(track, units);
  for (const sighting of sightings) yield createSightingPlacemark(sighting, units);
  const observations =
    track && sightings.every(({ observation }) => observation.operator === null)
      ? [createTrackContent(track, sightings).observation]
      : sightings.map(({ observation }) => observation);
  for (const observation of observations) yield* listOperatorPlacemarks(observation, units);
}

export function* generateKmlChunks(content: ExportContent, units: Units): Generator<string> {
  const builder = new XmlBuilder({ format: true });
  yield DOCUMENT_START;
  for (const placemark of generatePlacemarks(content, units)) {
    yield builder.build({ Placemark: placemark }).replace(NON_XML_CHARACTERS, '');
  }
  yield DOCUMENT_END;
}
