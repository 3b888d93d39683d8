import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import path from 'node:path';

import { decodeServiceData } from '../../src/core/remote-id/decode-service-data';
import { ID_TYPE } from '../../src/core/remote-id/messages';
import { readJsonLines, type ConformanceCase } from './conformance-suite';

/** A message as the opendroneid-core-c library decodes it. */
interface ReferenceMessage extends Record<string, unknown> {
  message_type: string;
  messages?: (ReferenceMessage | null)[];
  uas_id?: string | null;
  uas_id_hex?: string | null;
  description?: string;
  operator_id?: string;
}

/** A vector has `hex`, and a line of a capture has `service_data_hex`. */
interface ReferenceRecord {
  hex?: string;
  service_data_hex?: string;
  decoded: ReferenceMessage | null;
  out_of_range_fields: string[];
}

/** The reference rejects it, but transmitters send it at start-up, so the app counts no fault. */
const EMPTY_PACK_PATTERN = /^0d..f.1900/;
const PADDED_ASCII_PATTERN = /^(?:[2-6].|7[^f])*(?:00)*$/;

function normalizeText(text: string | null = null): string | null {
  const trimmedText = text?.trim() ?? '';
  return trimmedText === '' ? null : trimmedText;
}

function getExpectedUasId({
  id_type: idType,
  uas_id: text,
  uas_id_hex: hex,
}: ReferenceMessage): string | null {
  if (!hex) return normalizeText(text);
  if (idType === ID_TYPE.none && PADDED_ASCII_PATTERN.test(hex)) {
    return normalizeText(Buffer.from(hex, 'hex').toString('ascii').replaceAll('\0', ''));
  }
  const idHex = idType === ID_TYPE.uuid ? hex.slice(0, 32) : hex;
  return /^0+$/.test(idHex) ? null : idHex;
}

/** Converts to the app's messages, in which an out-of-range field is unknown and Auth is absent. */
function listExpectedMessages(
  message: ReferenceMessage | null,
  outOfRangeFields: string[],
): object[] {
  const getField = (name: string) => (outOfRangeFields.includes(name) ? null : message?.[name]);
  const getPosition = (prefix: string) => {
    const [lat, lon] = [getField(`${prefix}latitude_deg`), getField(`${prefix}longitude_deg`)];
    return lat === null || lon === null ? null : { lat, lon };
  };

  switch (message?.message_type) {
    case 'message_pack':
      return (message.messages ?? []).flatMap((part) =>
        listExpectedMessages(part, outOfRangeFields),
      );
    case 'basic_id':
      return [
        {
          type: 'basicId',
          idType: message.id_type,
          uaType: message.ua_type,
          uasId: getExpectedUasId(message),
        },
      ];
    case 'location':
      return [
        {
          type: 'location',
          operationalStatus: message.operational_status,
          position: getPosition(''),
          trackDeg: getField('track_deg'),
          speedMps: getField('ground_speed_mps'),
          verticalSpeedMps: getField('vertical_speed_mps'),
          pressureAltM: getField('pressure_altitude_m'),
          altGeoM: getField('geodetic_altitude_m'),
          heightM: getField('height_m'),
          heightReference: message.height_reference === 1 ? 'ground' : 'takeoff',
        },
      ];
    case 'self_id':
      return [{ type: 'selfId', text: normalizeText(message.description) }];
    case 'system':
      return [
        {
          type: 'system',
          operatorLocationType: message.operator_location_type,
          operatorPosition: getPosition('operator_'),
        },
      ];
    case 'operator_id':
      return [{ type: 'operatorId', operatorId: normalizeText(message.operator_id) }];
    default:
      return [];
  }
}

function verifyRecord(record: ReferenceRecord): void {
  const serviceDataHex = record.service_data_hex ?? `0d00${record.hex ?? ''}`;
  const isMalformed = record.decoded === null && !EMPTY_PACK_PATTERN.test(serviceDataHex);
  assert.deepEqual(
    decodeServiceData(Buffer.from(serviceDataHex, 'hex')),
    isMalformed ? null : listExpectedMessages(record.decoded, record.out_of_range_fields),
  );
}

export function* listCases(suiteDirectory: string): Generator<ConformanceCase> {
  for (const fileName of readdirSync(suiteDirectory).filter((name) => name.endsWith('.jsonl'))) {
    const records = readJsonLines<ReferenceRecord>(path.join(suiteDirectory, fileName));
    for (const [index, record] of records.entries()) {
      yield { name: `${fileName}:${index + 1}`, verify: () => verifyRecord(record) };
    }
  }
}
