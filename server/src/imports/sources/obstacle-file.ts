import { isUtf8 } from 'node:buffer';

import iconv from 'iconv-lite';

import type { RecordBatch } from '../source-record';
import { detectLineParser, type LineParser } from './obstacle-layouts';

const MAX_HEADER_LINE_NUMBER = 20;
const MAX_LINE_BYTES = 65_536;
const CURRENCY_DATE_PATTERN = /CURRENCY DATE = (\d\d)\/(\d\d)\/(\d\d)/;
/** A blank line, a spreadsheet's empty row, or the rule below the fixed-width header. */
const FILLER_LINE_PATTERN = /^[\s,;|"-]*$/;
const UNKNOWN_LAYOUT_MESSAGE =
  'The layout is unknown: expected a Digital Obstacle File (CSV or DAT) with its OAS header, ' +
  'in Windows-1252 or UTF-8, with LF or CRLF line endings';

/** The FAA writes Windows-1252, and most editors save UTF-8. */
function decodeLines(bytes: Buffer): string[] {
  return iconv.decode(bytes, isUtf8(bytes) ? 'utf8' : 'windows-1252').split(/\r\n?|\n/);
}

async function* readLineBatches(chunks: AsyncIterable<Buffer>) {
  let remainder: Buffer = Buffer.alloc(0);
  for await (const chunk of chunks) {
    const bytes = Buffer.concat([remainder, chunk]);
    const endIndex = bytes.lastIndexOf('\n') + 1;
    remainder = bytes.subarray(endIndex);
    if (remainder.length > MAX_LINE_BYTES) throw new Error(UNKNOWN_LAYOUT_MESSAGE);
    yield { lines: decodeLines(bytes.subarray(0, endIndex)).slice(0, -1), isTerminated: true };
  }
  if (remainder.length > 0) yield { lines: decodeLines(remainder), isTerminated: false };
}

function parseCurrencyDate(line: string): Date | undefined {
  const match = CURRENCY_DATE_PATTERN.exec(line);
  if (match === null) return undefined;
  const [, month, day, year] = match;
  return new Date(Date.UTC(2000 + Number(year), Number(month) - 1, Number(day)));
}

/** Streams the CSV or the fixed-width edition of the Digital Obstacle File. */
export async function* readObstacleFile(chunks: AsyncIterable<Buffer>): AsyncIterable<RecordBatch> {
  let parseLine: LineParser | null = null;
  let lineNumber = 0;

  for await (const { lines, isTerminated } of readLineBatches(chunks)) {
    const batch: RecordBatch = { records: [] };
    for (const line of lines) {
      lineNumber++;
      if (parseLine === null) {
        if (lineNumber > MAX_HEADER_LINE_NUMBER) throw new Error(UNKNOWN_LAYOUT_MESSAGE);
        batch.currencyDate ??= parseCurrencyDate(line);
        parseLine = detectLineParser(line);
      } else if (!FILLER_LINE_PATTERN.test(line)) {
        batch.records.push(parseLine(line, lineNumber));
      }
    }
    if (!isTerminated && batch.records.at(-1)?.layoutError !== undefined) {
      throw new Error(`The file is truncated within line ${lineNumber}`);
    }
    yield batch;
  }
  if (parseLine === null && lineNumber > 0) throw new Error(UNKNOWN_LAYOUT_MESSAGE);
}
