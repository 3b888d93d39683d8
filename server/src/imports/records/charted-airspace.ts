import { CLASS_E_SUBTYPES, type AirspaceType } from '@drone-airspace/contract';

import { readText, RecordError, requireText, type SourceRecord } from '../source-record';
import { createAirspaceRow } from './airspace-row';
import { readAltitudeLimit } from './altitude-limits';
import type { AirspaceRow } from './rows';

const CLASS_TYPES = new Map<string, AirspaceType>([
  ['CLASS_B', 'classB'],
  ['CLASS_C', 'classC'],
  ['CLASS_D', 'classD'],
  ['CLASS_E', 'classE'],
  ...CLASS_E_SUBTYPES.map((subtype) => [`CLASS_${subtype}`, 'classE'] as const),
]);

const SPECIAL_USE_TYPES = new Map<string, AirspaceType>([
  ['P', 'prohibited'],
  ['R', 'restricted'],
  ['MOA', 'militaryOperations'],
  ['W', 'warning'],
  ['A', 'alert'],
  ['D', 'danger'],
]);

/** Special use airspace has TIMESOFUSE, and the other layers have a working hours code. */
function readTimesOfUse(record: SourceRecord): string | null {
  switch (readText(record, 'WKHR_CODE')) {
    case 'H24':
      return 'CONTINUOUS';
    case 'NOTAM':
      return 'PART TIME; SEE CHART SUPPLEMENT OR NOTAM';
    default:
      // `%` marks a line break, which can fall inside a phrase.
      return (
        readText(record, 'TIMESOFUSE')?.replace(/\s*%\s*/g, '\n') ?? readText(record, 'WKHR_RMK')
      );
  }
}

function parseVolume(record: SourceRecord, type: AirspaceType): AirspaceRow {
  const localType = readText(record, 'LOCAL_TYPE');
  const timesOfUse = readTimesOfUse(record);
  const row = createAirspaceRow(record.geometry, {
    type,
    classESubtype: CLASS_E_SUBTYPES.find((subtype) => localType === `CLASS_${subtype}`) ?? null,
    name: requireText(record, 'NAME'),
    sector: readText(record, 'SECTOR')?.replace(/^EXCLUSION\d+ /, '') ?? null,
    floor: readAltitudeLimit(record, 'LOWER'),
    ceiling: readAltitudeLimit(record, 'UPPER'),
    isContinuous: timesOfUse === 'CONTINUOUS',
    timesOfUse,
    agency: readText(record, 'CONT_AGENT'),
    remarks: readText(record, 'REMARKS'),
  });
  return { ...row, isExclusion: readText(record, 'EXCLUSION') === '1' };
}

/** Skips Class A, Mode C veils and foreign airspace, some of which also has a CLASS of B, C or D. */
export function parseClassAirspace(record: SourceRecord): AirspaceRow | null {
  // An extract with selected attributes can lack TYPE_CODE and LOCAL_TYPE.
  const hasTypeCode = 'TYPE_CODE' in record.attributes;
  if (hasTypeCode && readText(record, 'TYPE_CODE') !== 'CLASS') return null;
  // Canadian cross-border control areas are coded as Class E from the surface.
  if (requireText(record, 'NAME').endsWith('(XB)')) return null;

  const classLetter = readText(record, 'CLASS');
  const localType = readText(record, 'LOCAL_TYPE') ?? (classLetter && `CLASS_${classLetter}`);
  if (localType === null || localType === 'CLASS_A') return null;
  const type = CLASS_TYPES.get(localType);
  if (type === undefined) throw new RecordError(`LOCAL_TYPE ${localType} is unknown`);
  return parseVolume(record, type);
}

/** Skips foreign areas. `(MY)` is the prefix of the Bahamas. */
export function parseSpecialUseAirspace(record: SourceRecord): AirspaceRow | null {
  const country = readText(record, 'COUNTRY')?.toUpperCase() ?? 'UNITED STATES';
  if (country !== 'UNITED STATES' || requireText(record, 'NAME').startsWith('(MY)')) return null;

  const typeCode = requireText(record, 'TYPE_CODE');
  const type = SPECIAL_USE_TYPES.get(typeCode);
  if (type === undefined) throw new RecordError(`TYPE_CODE ${typeCode} is unknown`);
  return parseVolume(record, type);
}

/** Keeps special flight rules areas and offshore Class E. The rest are administrative boundaries. */
export function parseBoundaryAirspace(record: SourceRecord): AirspaceRow | null {
  const localType = readText(record, 'LOCAL_TYPE');
  if (localType === 'CLASS_E7') return parseVolume(record, 'classE');
  if (localType !== 'SFRA') return null;
  const isRestrictedZone = readText(record, 'SECTOR')?.includes('FRZ');
  return parseVolume(record, isRestrictedZone ? 'flightRestrictedZone' : 'specialFlightRules');
}
