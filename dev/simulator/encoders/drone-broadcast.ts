import type { RemoteIdAdvertisement } from '../../../src/services/sensors';
import {
  encodeBasicId,
  encodeLocation,
  encodeMessagePack,
  encodeOperatorId,
  encodeSelfId,
  encodeServiceData,
  encodeSystem,
  type BasicIdFields,
  type LocationFields,
  type SystemFields,
} from './remote-id-encoder';

/** Everything that one drone broadcasts. A null ID, text or operator omits its message. */
export interface DroneBroadcast extends LocationFields, SystemFields, Omit<BasicIdFields, 'uasId'> {
  broadcasterAddress: string;
  rssi: number | null;
  uasId: string | null;
  selfIdText: string | null;
  operatorId: string | null;
}

/** Encodes `broadcast` as one advertisement that holds a message pack. */
export function encodeDroneBroadcast(
  broadcast: DroneBroadcast,
  messageCounter = 0,
): RemoteIdAdvertisement {
  const { broadcasterAddress, rssi, uasId, selfIdText, operatorId } = broadcast;
  const messages = [
    uasId === null ? null : encodeBasicId({ ...broadcast, uasId }),
    encodeLocation(broadcast),
    selfIdText === null ? null : encodeSelfId(selfIdText),
    broadcast.operatorPosition === null ? null : encodeSystem(broadcast),
    operatorId === null ? null : encodeOperatorId(operatorId),
  ].filter((message) => message !== null);
  const serviceData = encodeServiceData(encodeMessagePack(messages), messageCounter);
  return { broadcasterAddress, rssi, serviceData };
}
