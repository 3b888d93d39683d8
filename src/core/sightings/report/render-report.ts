import { format } from 'date-fns/format';
import Mustache from 'mustache';

import { joinText } from '../../descriptions/join-text';
import { listIdentityFields, type TargetField } from '../../descriptions/target-fields';
import { DATUM_LABELS, formatDatumHeight, formatElapsedTime } from '../../history/describe-entry';
import { computeHeightProfile } from '../../history/height-profile';
import { listKnownHeights } from '../../history/target-state';
import type { RecordedTrack } from '../../history/track';
import { getCompassPoint } from '../../units/format-direction';
import { formatDistance, formatLength } from '../../units/format-quantity';
import type { Units } from '../../units/units';
import type { ReportContent } from '../export-content';
import {
  formatLocalTime,
  formatUtcTime,
  listObservationFields,
  listOperatorFields,
  listSurroundingsFields,
  listTrackFields,
} from '../record-fields';
import {
  getObservationTitle,
  SIGHTING_TEXT_LABELS,
  SIGHTING_TEXT_NAMES,
  type Sighting,
} from '../sighting';
import { REPORT_TEMPLATE } from './report-template';
import { createTrackPlot } from './track-plot';

const PROFILE_AREA = { left: 1, top: 14, right: 719, bottom: 62 };

const SOURCE_NOTICES = {
  remoteId:
    'Remote ID is self-reported. The identity, positions and heights are what the drone broadcast. They are not verified, and a broadcast can be wrong or forged. The manufacturer is read from the serial number, and may be that of an add-on module.',
  adsb: 'ADS-B is self-reported. The identity, positions and altitudes are what the receiver picked up, and are not verified.',
  visual:
    'This is a visual sighting: its position, height and time are the observer’s estimates. Remote ID is self-reported, and this app receives it over Bluetooth only, so the drone may have been broadcasting over Wi-Fi.',
};

function listMetrics({ observation, surroundings, track }: ReportContent, units: Units) {
  const [height] = listKnownHeights(track?.entry.maxHeightsFt ?? observation.heightsFt);
  const separation = track?.entry.closestApproach?.separation;
  const airport = surroundings?.nearestAirport;
  const heightLabel = observation.identity ? 'Height' : 'Estimated height';
  return [
    separation && {
      label: 'From monitoring point',
      value: formatDistance(separation.distanceNm, units),
      unit: 'at closest',
    },
    height && {
      label: track ? 'Highest' : heightLabel,
      value: formatLength(height.valueFt, units),
      unit: DATUM_LABELS[height.datum],
    },
    track && { label: 'Tracked for', value: formatElapsedTime(track.entry.durationMs) },
    airport && {
      label: `From ${airport.identifier ?? 'nearest airport'}`,
      value: formatDistance(airport.distanceNm, units),
      unit: getCompassPoint(airport.bearingDeg).name,
    },
  ].filter(Boolean);
}

function createProfileView(track: RecordedTrack, units: Units) {
  const profile = computeHeightProfile(track, PROFILE_AREA);
  if (profile === null || track.points.length < 2) return null;
  const { startedAtEpochMs, durationMs } = track.entry;
  const { guide } = profile;
  return {
    linePath: profile.linePath,
    areaPath: profile.areaPath,
    guideY: profile.projectHeight(guide.valueFt),
    guideLabel: formatDatumHeight(guide, units),
    startTime: format(startedAtEpochMs, 'h:mm:ss a'),
    endTime: format(startedAtEpochMs + durationMs, 'h:mm:ss a'),
  };
}

function createSection(title: string, fields: TargetField[]) {
  const knownFields = fields.filter(({ value }) => value !== null);
  return knownFields.length === 0 ? [] : [{ title, fields: knownFields }];
}

/** Lists the empty texts too, so that the recipient sees what was not recorded. */
function createAccountSection(sighting: Sighting | null) {
  const time = sighting && format(sighting.observation.observedAtEpochMs, 'h:mm a');
  const fields = SIGHTING_TEXT_NAMES.map((name) => ({
    label: SIGHTING_TEXT_LABELS[name],
    value: (sighting?.[name] ?? '') || (name === 'description' ? null : 'Not recorded'),
  }));
  return createSection(joinText(['Observer’s account', time], ', '), fields);
}

/** Returns a self-contained HTML page for US Letter paper. The template escapes every value. */
export function renderReport(content: ReportContent, units: Units, nowEpochMs: number): string {
  const { observation, sightings, track } = content;
  const { identity, observedAtEpochMs } = observation;
  const isSightingTime = sightings.some(
    (sighting) => sighting.observation.observedAtEpochMs === observedAtEpochMs,
  );
  const trackMoment = track?.entry.closestApproach ? 'Closest approach' : 'First detection';
  const moment = isSightingTime ? 'Sighting' : trackMoment;
  const leftSections = [
    ...createSection('Identity', identity ? listIdentityFields(identity) : []),
    ...createSection(moment, listObservationFields(observation, units)),
    ...createSection('Operator', listOperatorFields(observation, units)),
  ];
  const rightSections = [
    ...createSection('Airspace and airport', listSurroundingsFields(content, units)),
    ...createSection('Flight', track ? listTrackFields(track, units) : []),
  ];

  return Mustache.render(REPORT_TEMPLATE, {
    reportName:
      identity?.kind === 'aircraft' ? 'Aircraft encounter report' : 'Drone sighting report',
    heading: identity?.uasId ? `Drone ${identity.uasId}` : getObservationTitle(observation),
    localTime: formatLocalTime(observedAtEpochMs),
    utcTime: formatUtcTime(observedAtEpochMs),
    metrics: listMetrics(content, units),
    plot: createTrackPlot(content, moment, units),
    profile: track && createProfileView(track, units),
    columns: [{ sections: leftSections }, { sections: rightSections }],
    accounts:
      sightings.length > 0 ? sightings.flatMap(createAccountSection) : createAccountSection(null),
    sourceNotice: SOURCE_NOTICES[identity?.source ?? 'visual'],
    createdAt: formatUtcTime(nowEpochMs),
  });
}
