import { circle } from '@turf/circle';

import {
  readNumber,
  readText,
  requireNumber,
  requirePoint,
  requireText,
  type SourceRecord,
} from '../source-record';
import { createAirspaceRow } from './airspace-row';
import { parseAltitudeText } from './altitude-limits';
import type { AirspaceRow } from './rows';

/** From FDC NOTAM 0/0367. */
const STADIUM_RADIUS_NM = 3;
const STADIUM_CEILING_AGL_FT = 3_000;
const MAX_TIME_MS = Date.UTC(9999, 11, 31);

function readTime(record: SourceRecord, name: string): string | null {
  if (readNumber(record, name) === null) return null;
  return new Date(requireNumber(record, name, 0, MAX_TIME_MS)).toISOString();
}

/** Omits POC and the ADVISE attributes, which can hold personal names and phone numbers. */
export function parseNationalSecurityArea(record: SourceRecord): AirspaceRow {
  const name = readText(record, 'Base') ?? requireText(record, 'Facility');
  const facility = readText(record, 'Facility');
  return createAirspaceRow(record.geometry, {
    type: 'nationalSecurity',
    name,
    sector: facility === name ? null : facility,
    floor: parseAltitudeText(readText(record, 'Floor')),
    ceiling: parseAltitudeText(readText(record, 'Ceiling')),
    isContinuous: true,
    timesOfUse: 'CONTINUOUS',
    agency: readText(record, 'Branch') ?? readText(record, 'Proponent'),
  });
}

export function parsePartTimeNationalSecurityArea(record: SourceRecord): AirspaceRow {
  const row = parseNationalSecurityArea(record);
  const schedule = {
    isContinuous: false,
    timesOfUse: 'INTERMITTENT',
    activeFrom: readTime(record, 'ACTIVETIME'),
    activeTo: readTime(record, 'ENDTIME'),
  };
  return { ...row, properties: { ...row.properties, ...schedule } };
}

export function parseStadium(record: SourceRecord): AirspaceRow | null {
  if (requireText(record, 'STATUS_CODE').toLowerCase() === 'closed') return null;
  const center = requirePoint(record);
  const area = circle([center.lon, center.lat], STADIUM_RADIUS_NM, { units: 'nauticalmiles' });
  return createAirspaceRow(area.geometry, {
    type: 'stadium',
    name: requireText(record, 'NAME'),
    floor: { reference: 'surface' },
    ceiling: { reference: 'agl', valueFt: STADIUM_CEILING_AGL_FT },
    timesOfUse: 'FROM 1 HOUR BEFORE TO 1 HOUR AFTER A MAJOR SPORTING EVENT',
    center,
  });
}
