import Papa from 'papaparse';

import type { SourceRecord } from '../source-record';

/** Splits one line of the Digital Obstacle File into the attributes of its CSV edition. */
export type LineParser = (line: string, ordinal: number) => SourceRecord;

const CSV_COLUMN_NAMES = [
  'OAS',
  'VERIFIED STATUS',
  'CITY',
  'LATDEC',
  'LONDEC',
  'TYPE',
  'QUANTITY',
  'AGL',
  'AMSL',
  'LIGHTING',
  'ACCURACY',
  'JDATE',
];

/** Matches all 127 columns, so that a field that has moved cannot be read as its neighbor. */
const FIXED_WIDTH_PATTERN = new RegExp(
  [
    String.raw`^(?<id>\S{9}) (?<status>[OU]) .. .. (?<city>.{16})`,
    String.raw`(?<lat>\d\d \d\d \d\d\.\d\d[NS]) (?<lon>\d{3} \d\d \d\d\.\d\d[EW])`,
    String.raw`(?<type>.{18}) (?<quantity>.) (?<agl>.{5}) (?<amsl>.{5})`,
    String.raw`(?<lighting>[A-Z ]) (?<accuracy>[\d ] [A-Z ]) . .{14} . (?<date>\d{7})\s*$`,
  ].join(' '),
);

/** Converts `077 02 16.86W` to -77.038017. */
function parseDegreesMinutesSeconds(text = ''): number {
  const [degrees = NaN, minutes = NaN, seconds = NaN] = text.slice(0, -1).split(' ').map(Number);
  const magnitude = Number((degrees + minutes / 60 + seconds / 3_600).toFixed(6));
  return /[SW]$/.test(text) ? -magnitude : magnitude;
}

function parseFixedWidthLine(line: string, ordinal: number): SourceRecord {
  const fields = FIXED_WIDTH_PATTERN.exec(line)?.groups;
  if (fields === undefined) {
    return { ordinal, attributes: {}, layoutError: 'the line does not have the 127-column layout' };
  }
  const attributes = {
    OAS: fields.id,
    'VERIFIED STATUS': fields.status,
    CITY: fields.city,
    LATDEC: parseDegreesMinutesSeconds(fields.lat),
    LONDEC: parseDegreesMinutesSeconds(fields.lon),
    TYPE: fields.type,
    QUANTITY: fields.quantity,
    AGL: fields.agl,
    AMSL: fields.amsl,
    LIGHTING: fields.lighting,
    ACCURACY: fields.accuracy,
    JDATE: fields.date,
  };
  return { ordinal, attributes };
}

function createCsvLineParser(header: string[], delimiter: string): LineParser {
  const missingNames = CSV_COLUMN_NAMES.filter((name) => !header.includes(name));
  if (missingNames.length > 0) {
    throw new Error(`The header lacks the columns ${missingNames.join(', ')}`);
  }
  const columns = CSV_COLUMN_NAMES.map((name) => ({ name, index: header.indexOf(name) }));
  const parser = new Papa.Parser({ delimiter, newline: '\n' });

  return (line, ordinal) => {
    const [fields = []] = (parser.parse(line, 0, false) as Papa.ParseResult<string[]>).data;
    const attributes: SourceRecord['attributes'] = {};
    if (fields.length !== header.length) {
      const layoutError = `the line has ${fields.length} fields, expected ${header.length}`;
      return { ordinal, attributes, layoutError };
    }
    for (const { name, index } of columns) attributes[name] = fields[index];
    return { ordinal, attributes };
  };
}

/** Returns the parser for the lines after `line`, or null if `line` is not a column header. */
export function detectLineParser(line: string): LineParser | null {
  if (line.startsWith('OAS#')) return parseFixedWidthLine;
  const { data, meta } = Papa.parse<string[]>(line);
  const header = (data[0] ?? []).map((name) => name.trim().toUpperCase());
  return header.includes('OAS') ? createCsvLineParser(header, meta.delimiter) : null;
}
