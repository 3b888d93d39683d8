import type { AltitudeLimit, TfrProperties, TfrSchedule } from '@drone-airspace/contract';
import type { Position } from 'geojson';

import { removeContactDetails, SENTENCE_BOUNDARY } from './contact-details';
import {
  readXnotamNotice,
  type XnotamAreaGroup,
  type XnotamNotice,
  type XnotamScheduleGroup,
  type XnotamVertex,
} from './xnotam-schema';

export type TfrShape =
  { kind: 'circle'; center: Position; radiusNm: number } | { kind: 'ring'; positions: Position[] };

export type NoticeProperties = Pick<
  TfrProperties,
  'notamId' | 'regulation' | 'purpose' | 'text' | 'effectiveFrom' | 'effectiveTo'
>;
export type AreaProperties = Pick<TfrProperties, 'areaName' | 'floor' | 'ceiling' | 'schedules'>;

interface ParsedNotice {
  properties: NoticeProperties;
  areas: { properties: AreaProperties; shape: TfrShape | null }[];
  /** Shape operators other than `BASE`, whose effect on the merged ring is undocumented. */
  unknownOperators: string[];
}

/** Matches, for example, "!FDC 7/0042 ZOA PART 1 OF 3 SECURITY..". */
const TEXT_HEADER = /^!FDC \S+ \S+ (?:PART \d+ OF \d+ )?(?:SECURITY(?=\.| SPECIAL))?[. ]*/;
const MINUTES_PER_DAY = 1440;
const UNLIMITED_FLIGHT_LEVEL = 999;
const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];

function parseTime(time: string | undefined): string | null {
  return time === undefined ? null : new Date(`${time}Z`).toISOString();
}

function parseMinuteOfDay(time: string): number {
  const date = new Date(`${time}Z`);
  return date.getUTCHours() * 60 + date.getUTCMinutes();
}

/** `Daily`, an unknown code and no code all give every day, which never understates a TFR. */
function parseWeekdays(dayCodes: string[]): number[] {
  const weekdays = dayCodes.map((dayCode) => WEEKDAY_NAMES.indexOf(dayCode));
  return weekdays.length === 0 || weekdays.includes(-1) ? [...WEEKDAY_NAMES.keys()] : weekdays;
}

function parseDailyWindow(group: XnotamScheduleGroup, dayCodes: string[]): TfrSchedule['daily'] {
  const { isTimeSeparate, startTime, endTime } = group;
  if (isTimeSeparate !== 'TRUE' || startTime === undefined || endTime === undefined) return null;
  // The dates of both times are arbitrary. An end at or before the start is on the next day.
  const startMinuteUtc = parseMinuteOfDay(startTime);
  const differenceMin = parseMinuteOfDay(endTime) - startMinuteUtc;
  return {
    startMinuteUtc,
    durationMin: differenceMin > 0 ? differenceMin : differenceMin + MINUTES_PER_DAY,
    weekdays: parseWeekdays(dayCodes),
  };
}

function parseSchedules(notice: XnotamNotice, { aseTFRArea }: XnotamAreaGroup): TfrSchedule[] {
  const groups: XnotamScheduleGroup[] =
    aseTFRArea.ScheduleGroup.length > 0 ? aseTFRArea.ScheduleGroup : [{}];
  return groups.map((group) => ({
    effectiveFrom: parseTime(group.dateEffective ?? notice.dateEffective),
    effectiveTo: parseTime(group.dateExpire ?? notice.dateExpire),
    daily: parseDailyWindow(group, aseTFRArea.dayCode),
  }));
}

function parseLimit(value?: number, unit?: string, code?: string): AltitudeLimit {
  if (value === undefined) return { reference: 'unknown' };
  if (unit === 'FL') {
    if (value === UNLIMITED_FLIGHT_LEVEL) return { reference: 'unlimited' };
    return { reference: 'flightLevel', valueFt: value * 100 };
  }
  if (unit !== 'FT') return { reference: 'unknown' };
  if (code === 'HEI') return { reference: 'agl', valueFt: value };
  return { reference: code === 'ALT' ? 'msl' : 'unknown', valueFt: value };
}

function parseAreaProperties(notice: XnotamNotice, group: XnotamAreaGroup): AreaProperties {
  const area = group.aseTFRArea;
  return {
    areaName: area.txtName ?? null,
    floor:
      area.valDistVerLower === 0
        ? { reference: 'surface' }
        : parseLimit(area.valDistVerLower, area.uomDistVerLower, area.codeDistVerLower),
    // A ceiling of 0 is the placeholder of a notice that has only text.
    ceiling:
      area.valDistVerUpper === 0
        ? { reference: 'unknown' }
        : parseLimit(area.valDistVerUpper, area.uomDistVerUpper, area.codeDistVerUpper),
    schedules: parseSchedules(notice, group),
  };
}

/** Parses decimal degrees with a hemisphere suffix, such as `097.375W`. */
function parseDegrees(text: string | undefined, maxDegrees: number): number {
  const match = /^(\d+(?:\.\d+)?)([NSEW])$/.exec(text ?? '');
  const degrees = Number(match?.[1]);
  if (match === null || degrees > maxDegrees) {
    throw new Error(
      `A coordinate must be at most ${maxDegrees} degrees with a hemisphere, received ${String(text)}`,
    );
  }
  return match[2] === 'S' || match[2] === 'W' ? -degrees : degrees;
}

function parsePosition({ geoLat, geoLong }: XnotamVertex): Position {
  return [parseDegrees(geoLong, 180), parseDegrees(geoLat, 90)];
}

function parseShape({ aseShapes, abdMergedArea }: XnotamAreaGroup): TfrShape | null {
  // The merged ring of a circle has 36 sides, and passes 210 m inside a 30 NM circle.
  const [vertex, ...otherVertices] = aseShapes.flatMap(({ Abd }) => Abd.Avx);
  const isSingleCircle = vertex?.codeType === 'CIR' && otherVertices.length === 0;
  if (isSingleCircle && vertex.uomRadiusArc === 'NM' && vertex.valRadiusArc !== undefined) {
    return { kind: 'circle', center: parsePosition(vertex), radiusNm: vertex.valRadiusArc };
  }
  const positions = abdMergedArea.Avx.map(parsePosition);
  return positions.length < 3 ? null : { kind: 'ring', positions };
}

/** Returns the one area of a notice whose shape and limits are unknown. */
export function createUnknownArea({
  effectiveFrom,
  effectiveTo,
}: Pick<NoticeProperties, 'effectiveFrom' | 'effectiveTo'>): AreaProperties {
  return {
    areaName: null,
    floor: { reference: 'unknown' },
    ceiling: { reference: 'unknown' },
    schedules: [{ effectiveFrom, effectiveTo, daily: null }],
  };
}

/** The list describes most notices without a shape only as "USA". Their first sentence says more. */
function extractSubject(text: string): string | null {
  return text.replace(TEXT_HEADER, '').split(SENTENCE_BOUNDARY)[0] ?? null;
}

function parseWording(
  { txtDescrPurpose, txtDescrUSNS, txtNamePOC }: XnotamNotice,
  needsText: boolean,
): Pick<NoticeProperties, 'purpose' | 'text'> {
  const contactNames = txtNamePOC.flatMap((names) => names.split(','));
  const text =
    needsText && txtDescrUSNS !== undefined
      ? removeContactDetails(txtDescrUSNS, contactNames)
      : null;
  if (txtDescrPurpose !== undefined) {
    return { purpose: removeContactDetails(txtDescrPurpose, contactNames), text };
  }
  return { purpose: text === null ? null : extractSubject(text), text };
}

export function parseXnotam(xml: string): ParsedNotice {
  const notice = readXnotamNotice(xml);
  const { NotUid, TfrNot } = notice;
  const period = {
    effectiveFrom: parseTime(notice.dateEffective),
    effectiveTo: parseTime(notice.dateExpire),
  };
  const areas = TfrNot.TFRAreaGroup.map((group) => ({
    properties: parseAreaProperties(notice, group),
    shape: parseShape(group),
  }));
  if (areas.length === 0) areas.push({ properties: createUnknownArea(period), shape: null });
  const needsText = areas.some(({ shape }) => shape === null);

  return {
    properties: {
      notamId: `${NotUid.dateIndexYear.slice(-1)}/${NotUid.noSeqNo.padStart(4, '0')}`,
      regulation: TfrNot.codeType ?? null,
      ...parseWording(notice, needsText),
      ...period,
    },
    areas,
    unknownOperators: TfrNot.TFRAreaGroup.flatMap(({ Aac }) => Aac)
      .flatMap(({ codeOpr }) => codeOpr ?? [])
      .filter((operator) => operator !== 'BASE'),
  };
}
