import type { ObstructionLighting, ObstructionProperties } from '@drone-airspace/contract';

import {
  readNumber,
  readText,
  RecordError,
  requireNumber,
  requireText,
  type SourceRecord,
} from '../source-record';
import type { PointRow } from './rows';

const OBSTACLE_NUMBER_PATTERN = /^[0-9A-Z]{2}-\d{6}$/;
const ORDINAL_DATE_PATTERN = /^[12]\d{3}[0-3]\d\d$/;

/** The other codes are L (lit, kind unknown), N (unlit) and U (unknown). */
const LIGHTING_BY_CODE = new Map<string, ObstructionLighting>([
  ['R', 'red'],
  ['W', 'synchronizedRed'],
  ['M', 'mediumWhiteStrobe'],
  ['S', 'highWhiteStrobe'],
  ['D', 'mediumWhiteStrobeAndRed'],
  ['H', 'highWhiteStrobeAndRed'],
  ['C', 'catenary'],
  ['F', 'flood'],
]);
/** Codes 7 and 8 are 0.5 NM and 1 NM. Code 9 is unknown. */
const HORIZONTAL_ACCURACY_FT: Record<string, number> = {
  1: 20,
  2: 50,
  3: 100,
  4: 250,
  5: 500,
  6: 1_000,
  7: 3_038,
  8: 6_076,
};
/** Code I is unknown. */
const VERTICAL_ACCURACY_FT: Record<string, number> = {
  A: 3,
  B: 10,
  C: 20,
  D: 50,
  E: 125,
  F: 250,
  G: 500,
  H: 1_000,
};

function parseLitFlag(lightingCode: string): boolean | null {
  if (lightingCode === 'N') return false;
  return lightingCode === 'L' || LIGHTING_BY_CODE.has(lightingCode) ? true : null;
}

/** Converts `2018107`, a year and its day, to `2018-04-17`. `toISOString` is several times slower. */
function parseOrdinalDate(text: string): string | null {
  if (!ORDINAL_DATE_PATTERN.test(text)) return null;
  const date = new Date(Date.UTC(Number(text.slice(0, 4)), 0, Number(text.slice(4))));
  const month = String(date.getUTCMonth() + 1).padStart(2, '0');
  const day = String(date.getUTCDate()).padStart(2, '0');
  return `${date.getUTCFullYear()}-${month}-${day}`;
}

export function parseObstacle(record: SourceRecord): PointRow<ObstructionProperties> {
  const id = requireText(record, 'OAS');
  if (!OBSTACLE_NUMBER_PATTERN.test(id)) {
    throw new RecordError(`OAS must have the form 06-001883, received "${id}"`);
  }
  const lightingCode = readText(record, 'LIGHTING') ?? 'U';
  const accuracyCodes = readText(record, 'ACCURACY') ?? '';
  return {
    id,
    lat: requireNumber(record, 'LATDEC', -90, 90),
    lon: requireNumber(record, 'LONDEC', -180, 180),
    properties: {
      type: requireText(record, 'TYPE'),
      heightAglFt: requireNumber(record, 'AGL', 0, 60_000),
      heightMslFt: requireNumber(record, 'AMSL', -1_500, 60_000),
      lit: parseLitFlag(lightingCode),
      lighting: LIGHTING_BY_CODE.get(lightingCode) ?? null,
      quantity: readNumber(record, 'QUANTITY') ?? 1,
      isVerified: readText(record, 'VERIFIED STATUS') === 'O',
      horizontalAccuracyFt: HORIZONTAL_ACCURACY_FT[accuracyCodes.slice(0, 1)] ?? null,
      verticalAccuracyFt: VERTICAL_ACCURACY_FT[accuracyCodes.slice(-1)] ?? null,
      city: readText(record, 'CITY'),
      actionDate: parseOrdinalDate(readText(record, 'JDATE') ?? ''),
    },
  };
}
