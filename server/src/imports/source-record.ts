import { isGeometry, type BoundingBox } from '@drone-airspace/contract';

/** One record as the FAA publishes it. */
export interface SourceRecord {
  /** The one-based line of a text file, or position in a feature collection. */
  ordinal: number;
  attributes: Record<string, unknown>;
  geometry?: unknown;
  /** Set when the reader could not split the record into attributes. */
  layoutError?: string;
}

export interface RecordBatch {
  records: SourceRecord[];
  /** The date of the edition, for a file that states it. */
  currencyDate?: Date;
}

export interface DatasetSource {
  batches: AsyncIterable<RecordBatch>;
  /** Null when the source covers the whole country. */
  coverage: BoundingBox | null;
  retrievedAt: Date;
  editedAt: Date | null;
}

/** Rejects one record. Any other error fails the import. */
export class RecordError extends Error {}

const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;

/** The FAA writes missing text as null, as blanks or as `<Null>`. */
export function readText({ attributes }: SourceRecord, name: string): string | null {
  const value = attributes[name];
  if (typeof value === 'number') return String(value);
  const text = typeof value === 'string' ? value.trim() : '';
  return text === '' || text === '<Null>' ? null : text;
}

export function requireText(record: SourceRecord, name: string): string {
  const text = readText(record, name);
  if (text === null) throw new RecordError(`${name} is missing`);
  return text;
}

/** Accepts numbers and numeric text, since layers differ in the type of the same attribute. */
export function readNumber(record: SourceRecord, name: string): number | null {
  const text = readText(record, name);
  if (text === null) return null;
  if (!DECIMAL_PATTERN.test(text)) {
    throw new RecordError(`${name} must be a number such as 1234.5, received "${text}"`);
  }
  return Number(text);
}

export function requireNumber(
  record: SourceRecord,
  name: string,
  min: number,
  max: number,
): number {
  const value = readNumber(record, name);
  if (value === null) throw new RecordError(`${name} is missing`);
  if (value < min || value > max) {
    throw new RecordError(`${name} must be between ${min} and ${max}, received ${value}`);
  }
  return value;
}

export function requirePoint({ geometry }: SourceRecord): { lat: number; lon: number } {
  const [lon, lat] = isGeometry(geometry, ['Point']) ? geometry.coordinates : [];
  if (lat === undefined || lon === undefined) {
    throw new RecordError('geometry must be a Point in degrees');
  }
  return { lat, lon };
}
