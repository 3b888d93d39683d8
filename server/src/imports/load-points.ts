import { getCellId } from '@drone-airspace/contract';

import {
  copyRecords,
  formatJsonField,
  getPartitionName,
  type LoadContext,
  type LoadSummary,
} from './copy-records';
import type { PointRow } from './records/rows';
import { RecordError, type SourceRecord } from './source-record';

/** Loads point records into the dataset's empty partition. */
export function loadPoints(
  context: LoadContext,
  parseRecord: (record: SourceRecord) => PointRow | null,
): Promise<LoadSummary> {
  const loadedIds = new Set<string>();
  return copyRecords(context, getPartitionName(context.dataset), (record) => {
    const row = parseRecord(record);
    if (row === null) return null;
    const { id, lat, lon, properties } = row;
    if (loadedIds.has(id)) throw new RecordError(`an earlier record has the id ${id}`);
    loadedIds.add(id);
    const geometry = `SRID=4326;POINT(${lon} ${lat})`;
    return [context.dataset, getCellId(lat, lon), id, formatJsonField(properties), geometry];
  });
}
