import type { AltitudeLimit } from '@drone-airspace/contract';

import { readNumber, readText, type SourceRecord } from '../source-record';

const NO_VALUE_SENTINEL = -9998;
/** "To but not including" and "above but not including". */
const EXCLUSIVE_DESCRIPTORS = ['TNI', 'ANI'];
const LIMIT_TEXT_PATTERN = /^(\d[\d,]*)\s*(?:['’]|ft\.?|feet)?\s*(AGL|MSL)?$/i;

/** Decodes the VAL, UOM, CODE and DESC attributes of class and special use airspace. */
export function readAltitudeLimit(record: SourceRecord, prefix: 'LOWER' | 'UPPER'): AltitudeLimit {
  const code = readText(record, `${prefix}_CODE`);
  if (code === 'UNLTD') return { reference: 'unlimited' };
  if (code === 'BYNOTAM') return { reference: 'unknown' };

  const value = readNumber(record, `${prefix}_VAL`);
  const descriptor = readText(record, `${prefix}_DESC`) ?? '';
  if (value === null || value === NO_VALUE_SENTINEL) {
    return { reference: descriptor === 'AA' ? 'overlyingAirspace' : 'unknown' };
  }

  const bound = EXCLUSIVE_DESCRIPTORS.includes(descriptor) ? { isExclusive: true } : {};
  if (readText(record, `${prefix}_UOM`) === 'FL') {
    return { reference: 'flightLevel', valueFt: value * 100, ...bound };
  }
  if (code === 'MSL') return { reference: 'msl', valueFt: value, ...bound };
  // SFC names the datum, so a positive value is a height above the ground.
  if (code === 'SFC') {
    return value === 0 ? { reference: 'surface' } : { reference: 'agl', valueFt: value, ...bound };
  }
  return { reference: 'unknown', valueFt: value };
}

/** Decodes the free text of national security areas, such as `Surface` or `2,000' MSL`. */
export function parseAltitudeText(text: string | null): AltitudeLimit {
  if (/^(surface|sfc)$/i.test(text ?? '')) return { reference: 'surface' };
  const [, digits, datum] = LIMIT_TEXT_PATTERN.exec(text ?? '') ?? [];
  if (digits === undefined) return { reference: 'unknown' };
  const valueFt = Number(digits.replaceAll(',', ''));
  if (datum === undefined) return { reference: 'unknown', valueFt };
  return { reference: datum.toUpperCase() === 'AGL' ? 'agl' : 'msl', valueFt };
}
