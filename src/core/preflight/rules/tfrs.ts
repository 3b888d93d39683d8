import {
  findNextTfrWindow,
  isTfrActiveDuring,
  isTfrDocumentStale,
  type TfrWindow,
} from '@drone-airspace/contract';
import { millisecondsInHour } from 'date-fns/constants';

import type { Nearby } from '../../airspace/airspace-queries';
import { getAreaBounds } from '../../airspace/area-index';
import { formatVolumeName } from '../../airspace/format-names';
import type { TfrVolume } from '../../airspace/volume';
import { capitalizeText, joinText } from '../../descriptions/join-text';
import { formatDistance } from '../../units/format-quantity';
import { formatClockTime } from '../../units/format-time';
import type { Finding, PreflightInput } from '../finding';
import { compareWithFloor, describeIndeterminateFloor } from '../floor-comparison';
import { FLIGHT_RADIUS_NM, formatSiteOffset, SEARCH_RADIUS_NM } from '../site-report';
import { formatSourceAge } from '../source-ages';
import { listTextNotices } from './text-notices';

/** A flight can start early or run late. */
const SCHEDULE_MARGIN_MS = millisecondsInHour;
const SAME_BOUNDS_TOLERANCE_DEG = 0.02;

type Assessment = Pick<Finding, 'status' | 'explanation'> & Partial<Finding>;

function isPermanent({ properties }: TfrVolume): boolean {
  return properties.effectiveTo === null;
}

/** The FAA also lists the Washington SFRA as a permanent TFR, although drones may fly in it. */
function duplicatesFlightRulesArea(tfr: TfrVolume, { site }: PreflightInput): boolean {
  const tfrBounds = getAreaBounds(tfr.geometry);
  const isSameEdge = (edgeDeg: number, index: number) =>
    Math.abs(edgeDeg - (tfrBounds[index] ?? NaN)) < SAME_BOUNDS_TOLERANCE_DEG;
  return (
    isPermanent(tfr) &&
    site.overheadAirspace.some(
      ({ properties, geometry }) =>
        properties.type === 'specialFlightRules' && getAreaBounds(geometry).every(isSameEdge),
    )
  );
}

function formatWindow({ startEpochMs, endEpochMs }: TfrWindow, nowEpochMs: number): string {
  const isUpcoming = startEpochMs > nowEpochMs;
  const end = Number.isFinite(endEpochMs)
    ? formatClockTime(endEpochMs, isUpcoming ? startEpochMs : nowEpochMs)
    : 'further notice';
  return `${isUpcoming ? `from ${formatClockTime(startEpochMs, nowEpochMs)} ` : ''}until ${end}`;
}

function assessActiveTfr(
  nearby: Nearby<TfrVolume>,
  period: string,
  input: PreflightInput,
): Assessment {
  const { feature, distanceNm } = nearby;
  if (distanceNm > 0) {
    const isDistantAndPermanent = isPermanent(feature) && distanceNm > FLIGHT_RADIUS_NM;
    return {
      status: isDistantAndPermanent ? 'info' : 'caution',
      explanation: `This spot is outside it. Stay clear of its edge, ${formatSiteOffset(nearby, input.units)}.`,
    };
  }
  if (duplicatesFlightRulesArea(feature, input)) {
    return {
      status: 'caution',
      explanation:
        'This standing notice covers the special flight rules area. Read its conditions.',
    };
  }
  const { floor } = feature.properties;
  switch (compareWithFloor(floor, input)) {
    case 'inside':
      return {
        status: 'restricted',
        explanation: `A temporary flight restriction covers this spot ${period}.`,
        emphasis: period,
      };
    case 'indeterminate':
      return describeIndeterminateFloor(floor, input);
    case 'below':
      return { status: 'caution', explanation: 'It is overhead, but starts above your height.' };
  }
}

function assessInactiveTfr(
  { feature, distanceNm }: Nearby<TfrVolume>,
  { plan }: PreflightInput,
): Assessment {
  const isImminent = isTfrActiveDuring(
    feature.properties.schedules,
    plan.startEpochMs - SCHEDULE_MARGIN_MS,
    plan.endEpochMs + SCHEDULE_MARGIN_MS,
  );
  return isImminent && distanceNm <= FLIGHT_RADIUS_NM
    ? { status: 'caution', explanation: 'It is in effect within an hour of your flight.' }
    : { status: 'info', explanation: 'It is not in effect during your flight.' };
}

function checkTfr(nearby: Nearby<TfrVolume>, input: PreflightInput): Finding[] {
  const { plan, units, nowEpochMs } = input;
  const { schedules, notamId } = nearby.feature.properties;
  const isActive = isTfrActiveDuring(schedules, plan.startEpochMs, plan.endEpochMs);
  const window =
    findNextTfrWindow(schedules, plan.startEpochMs) ?? findNextTfrWindow(schedules, nowEpochMs);
  if (window === null) return [];

  const period = formatWindow(window, nowEpochMs);
  const timing =
    window.startEpochMs > nowEpochMs
      ? `starts ${formatClockTime(window.startEpochMs, nowEpochMs)}`
      : period;
  return [
    {
      id: `tfr:${notamId}`,
      topic: 'tfr',
      title: formatVolumeName(nearby.feature),
      subtitle: capitalizeText(joinText([timing, formatSiteOffset(nearby, units)])),
      source: { type: 'volume', volume: nearby.feature },
      ...(isActive ? assessActiveTfr(nearby, period, input) : assessInactiveTfr(nearby, input)),
    },
  ];
}

/** The change can have moved the area or extended its times. */
function checkRevision(nearby: Nearby<TfrVolume>, { units }: PreflightInput): Finding[] {
  const { notamId, detailStatus } = nearby.feature.properties;
  if (detailStatus === 'current') return [];
  return [
    {
      id: `tfr:${notamId}`,
      topic: 'tfr',
      status: 'unknown',
      title: `${formatVolumeName(nearby.feature)} has changed`,
      subtitle: `Last known ${formatSiteOffset(nearby, units)}`,
      explanation: 'Its new area and times are unknown, so it may cover your flight.',
      source: { type: 'volume', volume: nearby.feature },
    },
  ];
}

/** 14 CFR 107.47. The areas of one notice share an `id`, and so one finding. */
export function checkTfrs(input: PreflightInput): Finding[] {
  const { site, tfrDocument, units, nowEpochMs } = input;
  const findings = site.tfrs.flatMap((nearby) => [
    ...checkTfr(nearby, input),
    ...checkRevision(nearby, input),
  ]);
  const isListComplete =
    tfrDocument !== null &&
    !isTfrDocumentStale(tfrDocument, nowEpochMs) &&
    listTextNotices('unreadable', input).length === 0;
  if (findings.length > 0 || !isListComplete || site.coverage.status === 'none') return findings;
  return [
    {
      id: 'tfrs',
      topic: 'tfr',
      status: 'clear',
      title: `No TFRs within ${formatDistance(SEARCH_RADIUS_NM, units)}`,
      subtitle: `Checked ${formatSourceAge(tfrDocument.fetchedAt, nowEpochMs)}`,
      explanation: 'A TFR can be issued at any time. Check again just before takeoff.',
    },
  ];
}
