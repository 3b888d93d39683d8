import { JSONParser } from '@streamparser/json';

import { getErrorMessage } from '../../error-message';
import type { RecordBatch, SourceRecord } from '../source-record';

export function createFeatureRecord(feature: unknown, ordinal: number): SourceRecord {
  const { properties, geometry } = (feature ?? {}) as Record<string, unknown>;
  if (typeof properties !== 'object' || properties === null) {
    return { ordinal, attributes: {}, layoutError: 'the feature has no GeoJSON properties' };
  }
  return { ordinal, attributes: { ...properties }, geometry };
}

/** Streams a FeatureCollection. The national class airspace export is too large for JSON.parse. */
export async function* readGeoJsonFile(chunks: AsyncIterable<Buffer>): AsyncIterable<RecordBatch> {
  const records: SourceRecord[] = [];
  const transferFlags: unknown[] = [];
  const parser = new JSONParser({
    paths: ['$.features.*', '$.exceededTransferLimit', '$.properties.exceededTransferLimit'],
    keepStack: false,
  });
  parser.onValue = ({ key, value }) => {
    if (typeof key === 'number') records.push(createFeatureRecord(value, key + 1));
    else transferFlags.push(value);
  };

  for await (const chunk of chunks) {
    try {
      parser.write(chunk);
    } catch (error) {
      throw new Error(`The file is not GeoJSON in UTF-8: ${getErrorMessage(error)}`);
    }
    if (transferFlags.includes(true)) {
      throw new Error(
        'The file is truncated: exceededTransferLimit marks it as one page of a query',
      );
    }
    yield { records: records.splice(0) };
  }
  if (!parser.isEnded) throw new Error('The file is truncated: its JSON document does not end');
}
