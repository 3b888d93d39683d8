import { copyToScratchBuffer } from '../bytes/scratch-buffer';
import { decodeMessage, MESSAGE_TYPE } from './decode-message';
import type { RemoteIdMessage } from './messages';

const APPLICATION_CODE = 0x0d;
/** The application code and a message counter precede the message. */
const MESSAGE_OFFSET = 2;
const MESSAGE_LENGTH = 25;
const PACK_CONTENT_OFFSET = MESSAGE_OFFSET + 3;
const MAX_PACK_MESSAGE_COUNT = 9;
const MAX_AUTH_PAGE_INDEX = 15;

/** The number of messages of each type that a pack may hold, indexed by message type. */
const PACK_LIMITS = [2, 1, MAX_PACK_MESSAGE_COUNT, 1, 1, 1];

/** Page 0 declares a data length that its 17 bytes and the 23 of each later page must hold. */
function isAuthPageValid(view: DataView): boolean {
  const pageIndex = view.getUint8(MESSAGE_OFFSET + 1) & 0x0f;
  const lastPageIndex = view.getUint8(MESSAGE_OFFSET + 2);
  const dataLength = view.getUint8(MESSAGE_OFFSET + 3);
  return (
    pageIndex > 0 || (lastPageIndex <= MAX_AUTH_PAGE_INDEX && dataLength <= 17 + 23 * lastPageIndex)
  );
}

function decodePack(view: DataView, byteCount: number): RemoteIdMessage[] | null {
  const messageLength = view.getUint8(MESSAGE_OFFSET + 1);
  const messageCount = view.getUint8(MESSAGE_OFFSET + 2);
  const endOffset = PACK_CONTENT_OFFSET + messageCount * MESSAGE_LENGTH;
  if (
    messageLength !== MESSAGE_LENGTH ||
    messageCount > MAX_PACK_MESSAGE_COUNT ||
    endOffset > byteCount
  ) {
    return null;
  }

  const messages: RemoteIdMessage[] = [];
  const remainingCounts = PACK_LIMITS.slice();
  for (let offset = PACK_CONTENT_OFFSET; offset < endOffset; offset += MESSAGE_LENGTH) {
    const messageType = view.getUint8(offset) >> 4;
    const remainingCount = remainingCounts[messageType] ?? 0;
    if (remainingCount === 0) return null;
    remainingCounts[messageType] = remainingCount - 1;
    const message = decodeMessage(messageType, view, offset);
    if (message) messages.push(message);
  }
  return messages;
}

/**
 * Decodes the service data of UUID 0xFFFA, and never throws. Returns null for malformed data, and
 * no messages for an Auth page, an empty pack or another application's data.
 */
export function decodeServiceData(bytes: Uint8Array): RemoteIdMessage[] | null {
  const byteCount = bytes.length;
  if (byteCount > 0 && bytes[0] !== APPLICATION_CODE) return [];
  if (byteCount < PACK_CONTENT_OFFSET) return null;

  const { view } = copyToScratchBuffer(bytes);
  const messageType = view.getUint8(MESSAGE_OFFSET) >> 4;
  if (messageType === MESSAGE_TYPE.pack) return decodePack(view, byteCount);
  if (byteCount < MESSAGE_OFFSET + MESSAGE_LENGTH) return null;
  if (messageType === MESSAGE_TYPE.auth) return isAuthPageValid(view) ? [] : null;
  const message = decodeMessage(messageType, view, MESSAGE_OFFSET);
  return message && [message];
}
