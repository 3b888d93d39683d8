import { pipeline } from 'node:stream/promises';

import type { DatasetName } from '@drone-airspace/contract';
import type { PoolClient } from 'pg';
import { from as copyFrom } from 'pg-copy-streams';

import type { Database } from '../database/database';
import { addRejection, type LoadSummary } from './load-summary';
import { RecordError, type RecordBatch, type SourceRecord } from './source-record';

export interface LoadContext {
  dataset: DatasetName;
  batches: AsyncIterable<RecordBatch>;
  transaction: Database;
  /** The connection of `transaction`. */
  client: PoolClient;
  onBatchRead: (readCount: number) => void;
}

/** Lets the parser work ahead while PostgreSQL stores rows. With the default, they take turns. */
const COPY_BUFFER_BYTES = 4 * 1024 * 1024;

export function getPartitionName(dataset: DatasetName): string {
  return `feature_${dataset.replaceAll('-', '_')}`;
}

/** In COPY's text format only backslashes need escaping here: JSON has no raw tab or line break. */
export function formatJsonField(value: object): string {
  return JSON.stringify(value).replaceAll('\\', '\\\\');
}

/**
 * Streams every record into `tableName`, which this transaction must have created or truncated.
 * `formatFields` returns the values of all its columns, returns null to skip the record, or throws
 * `RecordError` to reject it.
 */
export async function copyRecords(
  { dataset, batches, client, onBatchRead }: LoadContext,
  tableName: string,
  formatFields: (record: SourceRecord) => string[] | null,
): Promise<LoadSummary> {
  const summary: LoadSummary = { readCount: 0, skippedCount: 0, rejectedCount: 0, rejections: [] };
  const ordinalUnit = dataset === 'obstacles' ? 'line' : 'feature';

  function formatLine(record: SourceRecord): string {
    try {
      if (record.layoutError !== undefined) throw new RecordError(record.layoutError);
      const fields = formatFields(record);
      if (fields !== null) return `${fields.join('\t')}\n`;
      summary.skippedCount++;
    } catch (error) {
      if (!(error instanceof RecordError)) throw error;
      addRejection(summary, `${ordinalUnit} ${record.ordinal}`, error.message);
    }
    return '';
  }

  async function* formatBatches(): AsyncIterable<string> {
    for await (const { records, currencyDate } of batches) {
      summary.currencyDate ??= currencyDate;
      summary.readCount += records.length;
      onBatchRead(summary.readCount);
      yield records.map(formatLine).join('');
    }
  }

  // FREEZE saves the later rewrite of every page by a vacuum.
  const copy = copyFrom(`COPY ${tableName} FROM STDIN (FREEZE)`, {
    highWaterMark: COPY_BUFFER_BYTES,
  });
  await pipeline(formatBatches, client.query(copy));
  return summary;
}
