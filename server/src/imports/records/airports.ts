import type { AirportProperties, AirportType } from '@drone-airspace/contract';

import {
  readNumber,
  readText,
  RecordError,
  requirePoint,
  requireText,
  type SourceRecord,
} from '../source-record';
import { computeContentId, type PointRow } from './rows';

const AIRPORT_TYPES_BY_CODE = new Map<string, AirportType>([
  ['AD', 'airport'],
  ['HP', 'heliport'],
  ['SP', 'seaplaneBase'],
  ['UL', 'ultralight'],
  ['GL', 'gliderport'],
  ['BP', 'balloonport'],
]);

export function parseAirport(record: SourceRecord): PointRow<AirportProperties> | null {
  if (readText(record, 'OPERSTATUS') === 'CLOSED') return null;
  const typeCode = requireText(record, 'TYPE_CODE');
  const type = AIRPORT_TYPES_BY_CODE.get(typeCode);
  if (type === undefined) throw new RecordError(`TYPE_CODE ${typeCode} is unknown`);

  const privateUse = readNumber(record, 'PRIVATEUSE');
  const militaryCode = readText(record, 'MIL_CODE');
  const properties = {
    type,
    name: requireText(record, 'NAME'),
    faaId: readText(record, 'IDENT'),
    icaoId: readText(record, 'ICAO_ID'),
    elevationMslFt: readNumber(record, 'ELEVATION'),
    city: readText(record, 'SERVCITY'),
    isPrivate: privateUse === null ? null : privateUse === 1,
    // ALL is joint civil and military use.
    isMilitary: militaryCode === null ? null : ['MIL', 'ALL'].includes(militaryCode),
  };
  const position = requirePoint(record);
  return { id: computeContentId([position, properties]), ...position, properties };
}
