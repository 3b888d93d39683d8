import { getCellId } from '@drone-airspace/contract';

import { copyRecords, formatJsonField, getPartitionName, type LoadContext } from './copy-records';
import type { LoadSummary } from './load-summary';
import type { PointRow } from './records/rows';
import { RecordError, type SourceRecord } from './source-record';

interface IdSet {
  has: (id: string) => boolean;
  add: (id: string) => unknown;
}

/** Little-endian, a point with an SRID, 4326. */
const EWKB_POINT_HEADER = '0101000020E6100000';
const coordinateBytes = Buffer.alloc(16);

/** Returns hexadecimal EWKB, which PostGIS reads much faster than WKT. */
function formatPointField(lat: number, lon: number): string {
  coordinateBytes.writeDoubleLE(lon, 0);
  coordinateBytes.writeDoubleLE(lat, 8);
  return EWKB_POINT_HEADER + coordinateBytes.toString('hex');
}

/** Loads point records into the dataset's empty partition, and rejects a repeated id. */
export function loadPoints(
  context: LoadContext,
  parseRecord: (record: SourceRecord) => PointRow | null,
  loadedIds: IdSet = new Set(),
): Promise<LoadSummary> {
  return copyRecords(context, getPartitionName(context.dataset), (record) => {
    const row = parseRecord(record);
    if (row === null) return null;
    const { id, lat, lon, properties } = row;
    if (loadedIds.has(id)) throw new RecordError(`an earlier record has the id ${id}`);
    loadedIds.add(id);
    const geometry = formatPointField(lat, lon);
    return [context.dataset, getCellId(lat, lon), id, formatJsonField(properties), geometry];
  });
}
