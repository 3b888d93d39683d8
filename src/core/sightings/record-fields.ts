import { format } from 'date-fns/format';

import { capitalizeText, joinText } from '../descriptions/join-text';
import { formatRelativeAltitude } from '../descriptions/target-altitude';
import { OPERATOR_POSITION_TYPES, type TargetField } from '../descriptions/target-fields';
import { EMERGENCY_LABELS } from '../descriptions/target-identity';
import type { Coordinate } from '../geo/coordinate';
import { computeBearingDeg, computeDistanceNm } from '../geo/geodesy';
import { hasFullCharts, hasRealData, type CoverageStatus } from '../history/airspace-visits';
import { formatDatumHeight, formatElapsedTime, formatOtherDays } from '../history/describe-entry';
import { listKnownHeights, type Heights } from '../history/target-state';
import type { RecordedTrack } from '../history/track';
import { formatBearing, formatCoordinate } from '../units/format-direction';
import { formatOffset } from '../units/format-offset';
import { formatDistance, formatSpeed } from '../units/format-quantity';
import type { Units } from '../units/units';
import type { ReportContent } from './export-content';
import {
  SIGHTING_TEXT_LABELS,
  SIGHTING_TEXT_NAMES,
  type Observation,
  type Sighting,
} from './sighting';
import type { Surroundings } from './surroundings';

const COVERAGE_NOTES: Record<CoverageStatus, string | null> = {
  current: null,
  withoutTfrs: 'TFRs may be missing',
  expired: 'Airspace data was out of date',
  partial: 'Airspace data was incomplete',
  none: 'Airspace data was missing',
  sample: 'From sample data',
};

export function formatLocalTime(epochMs: number): string {
  return format(epochMs, "MMM d, yyyy, h:mm:ss a '(UTC'xxx')'");
}

export function formatUtcTime(epochMs: number): string {
  return `${new Date(epochMs).toISOString().slice(0, 19).replace('T', ' ')} UTC`;
}

function formatHeights(heightsFt: Heights, units: Units): string {
  const lines = listKnownHeights(heightsFt).map((height) => formatDatumHeight(height, units));
  return lines.join('\n') || 'Unknown';
}

function formatRelativePosition(from: Coordinate, to: Coordinate, units: Units): string {
  const offset = {
    distanceNm: computeDistanceNm(from, to),
    bearingDeg: computeBearingDeg(from, to),
  };
  return formatOffset(offset, units);
}

/** Says "None found" only when the charts were complete and current. */
function formatAirspace(lines: string[], coverage: CoverageStatus | null): string {
  if (coverage === null) return 'Unknown';
  const emptyText = coverage === 'current' || coverage === 'withoutTfrs' ? 'None found' : 'Unknown';
  return joinText([lines.join('\n') || emptyText, COVERAGE_NOTES[coverage]], '\n');
}

function formatNearestAirport(surroundings: Surroundings | null): string {
  if (!surroundings?.nearestAirport) return 'Unknown';
  const { name, identifier } = surroundings.nearestAirport;
  const note = surroundings.coverage === 'sample' ? COVERAGE_NOTES.sample : null;
  return joinText([joinText([name, identifier]), note], '\n');
}

export function listTimeFields({ observedAtEpochMs }: Observation): TargetField[] {
  return [
    { label: 'Local time', value: format(observedAtEpochMs, 'MMM d, yyyy, h:mm:ss a') },
    { label: 'UTC', value: formatUtcTime(observedAtEpochMs) },
  ];
}

export function listObservationFields(observation: Observation, units: Units): TargetField[] {
  const { identity, position, speedKt, trackDeg, alertCenter } = observation;
  return [
    {
      label: identity ? 'Position' : 'Estimated position',
      value: position ? formatCoordinate(position) : 'Unknown',
      isCopyable: position !== null,
    },
    {
      label: identity ? 'Height' : 'Estimated height',
      value: formatHeights(observation.heightsFt, units),
    },
    { label: 'Speed', value: speedKt === null ? null : formatSpeed(speedKt, units) },
    { label: 'Track', value: trackDeg === null ? null : `${formatBearing(trackDeg)} true` },
    { label: 'Monitoring point', value: alertCenter && formatCoordinate(alertCenter) },
    {
      label: 'From that point',
      value: alertCenter && position && formatRelativePosition(alertCenter, position, units),
    },
  ];
}

export function listOperatorFields(
  { identity, operator, position }: Observation,
  units: Units,
): TargetField[] {
  if (identity?.kind === 'aircraft') return [];
  if (operator === null) return [{ label: 'Operator position', value: 'Unknown' }];
  return [
    { label: 'Operator position', value: formatCoordinate(operator.position), isCopyable: true },
    { label: 'Reported as', value: capitalizeText(OPERATOR_POSITION_TYPES[operator.positionType]) },
    {
      label: 'From the drone',
      value: position && formatRelativePosition(position, operator.position, units),
    },
  ];
}

export function createVisitsField({ entry }: RecordedTrack): TargetField {
  const visitLines = entry.airspaceVisits.map(
    (visit) => `${visit.name}, ${formatElapsedTime(visit.durationMs)}`,
  );
  return { label: 'Airspace entered', value: formatAirspace(visitLines, entry.airspaceCoverage) };
}

export function listSurroundingsFields(
  { surroundings, track }: ReportContent,
  units: Units,
): TargetField[] {
  const airport = surroundings?.nearestAirport ?? null;
  const isTrackCovered = hasFullCharts(track?.entry.airspaceCoverage);
  // A lookup after the flight can miss a TFR that the recording has.
  const showsLookup = track === null || (!isTrackCovered && hasRealData(surroundings?.coverage));
  const airspace = formatAirspace(
    surroundings?.airspaceNames ?? [],
    surroundings?.coverage ?? null,
  );
  return [
    { label: 'Airspace', value: showsLookup ? airspace : null },
    ...(track ? [createVisitsField(track)] : []),
    { label: 'Nearest airport', value: formatNearestAirport(surroundings) },
    {
      label: 'From the airport',
      value:
        airport && `${formatOffset(airport, units)}, ${formatBearing(airport.bearingDeg)} true`,
    },
  ];
}

export function listTrackFields(
  { entry, otherDayCount }: RecordedTrack,
  units: Units,
): TargetField[] {
  const { startedAtEpochMs, durationMs, identity, emergency } = entry;
  const separation = entry.closestApproach?.separation;
  const formatTimes = (epochMs: number) =>
    `${format(epochMs, 'MMM d, h:mm:ss a')}\n${formatUtcTime(epochMs)}`;
  return [
    { label: 'First seen', value: formatTimes(startedAtEpochMs) },
    { label: 'Last seen', value: formatTimes(startedAtEpochMs + durationMs) },
    {
      label: 'Closest',
      value: separation
        ? `${formatDistance(separation.distanceNm, units)} away, ${formatRelativeAltitude(separation, identity.kind, units)}`
        : 'Unknown',
    },
    { label: 'Greatest height', value: formatHeights(entry.maxHeightsFt, units) },
    { label: 'Highest alert', value: capitalizeText(entry.maxAlertLevel) },
    { label: 'Emergency', value: emergency && EMERGENCY_LABELS[emergency] },
    { label: 'Also seen', value: capitalizeText(formatOtherDays(otherDayCount) ?? '') || null },
  ];
}

export function listTextFields(sighting: Sighting): TargetField[] {
  return SIGHTING_TEXT_NAMES.map((name) => ({
    label: SIGHTING_TEXT_LABELS[name],
    value: sighting[name] || null,
  }));
}
