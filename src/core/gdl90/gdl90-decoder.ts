import { copyToScratchBuffer, type ScratchBuffer } from '../bytes/scratch-buffer';
import { computeCrc } from './crc';
import { decodeMessage } from './decode-message';
import type { Gdl90Message } from './messages';

const FLAG_BYTE = 0x7e;
const ESCAPE_BYTE = 0x7d;
const ESCAPE_MASK = 0x20;
const CRC_LENGTH = 2;

const MAX_FRAME_LENGTH = 2048;
const MAX_PARTIAL_FRAME_COUNT = 8;

interface DecodedDatagram {
  messages: Gdl90Message[];
  droppedFrameCount: number;
}

interface Gdl90Decoder {
  /** Never throws. An unterminated frame is completed by the sender's next datagram. */
  decodeDatagram: (datagram: Uint8Array, senderAddress: string) => DecodedDatagram;
}

function concatenateBytes(first: Uint8Array, second: Uint8Array): Uint8Array {
  const bytes = new Uint8Array(first.length + second.length);
  bytes.set(first);
  bytes.set(second, first.length);
  return bytes;
}

function decodeFrame(
  { bytes, view }: ScratchBuffer,
  startIndex: number,
  endIndex: number,
): Gdl90Message | null {
  const crcIndex = endIndex - CRC_LENGTH;
  const isCrcValid =
    crcIndex > startIndex &&
    computeCrc(bytes, startIndex, crcIndex) === view.getUint16(crcIndex, true);
  return isCrcValid ? decodeMessage(view, startIndex, crcIndex - startIndex) : null;
}

/** Unescapes the frame in place, then decodes it. */
function decodeEscapedFrame(
  scratch: ScratchBuffer,
  startIndex: number,
  endIndex: number,
): Gdl90Message | null {
  let length = endIndex - startIndex;
  if (length > MAX_FRAME_LENGTH) return null;
  const frame = scratch.bytes.subarray(startIndex, endIndex);
  let escapeIndex = frame.indexOf(ESCAPE_BYTE);
  while (escapeIndex !== -1 && escapeIndex < length) {
    length -= 1;
    if (escapeIndex === length) return null;
    frame.copyWithin(escapeIndex, escapeIndex + 1);
    frame[escapeIndex] = (frame[escapeIndex] ?? 0) ^ ESCAPE_MASK;
    escapeIndex = frame.indexOf(ESCAPE_BYTE, escapeIndex + 1);
  }
  return decodeFrame(scratch, startIndex, startIndex + length);
}

/** Decodes each frame up to the flag at `lastFlagIndex`. */
function decodeFrames(bytes: Uint8Array, lastFlagIndex: number): DecodedDatagram {
  const scratch = copyToScratchBuffer(bytes);
  const messages: Gdl90Message[] = [];
  let droppedFrameCount = 0;
  let escapeIndex = bytes.indexOf(ESCAPE_BYTE);
  for (let startIndex = 0; startIndex < lastFlagIndex; startIndex += 1) {
    if (bytes[startIndex] === FLAG_BYTE) continue;
    const endIndex = bytes.indexOf(FLAG_BYTE, startIndex);

    let message: Gdl90Message | null;
    if (escapeIndex !== -1 && escapeIndex < endIndex) {
      message = decodeEscapedFrame(scratch, startIndex, endIndex);
      escapeIndex = bytes.indexOf(ESCAPE_BYTE, endIndex);
    } else {
      message = decodeFrame(scratch, startIndex, endIndex);
    }
    if (message) messages.push(message);
    else droppedFrameCount += 1;
    startIndex = endIndex;
  }
  return { messages, droppedFrameCount };
}

export function createGdl90Decoder(): Gdl90Decoder {
  const partialFramesBySender = new Map<string, Uint8Array>();

  return {
    decodeDatagram(datagram, senderAddress) {
      let bytes = datagram;
      const partialFrame = partialFramesBySender.get(senderAddress);
      if (partialFrame) {
        bytes = concatenateBytes(partialFrame, datagram);
        partialFramesBySender.delete(senderAddress);
      }

      const lastIndex = bytes.length - 1;
      if (bytes[lastIndex] === FLAG_BYTE) return decodeFrames(bytes, lastIndex);

      const remainderIndex = bytes.lastIndexOf(FLAG_BYTE) + 1;
      const decoded = decodeFrames(bytes, remainderIndex - 1);
      if (bytes.length - remainderIndex <= MAX_FRAME_LENGTH) {
        partialFramesBySender.set(senderAddress, bytes.slice(remainderIndex));
      } else {
        decoded.droppedFrameCount += 1;
      }
      // Senders that never complete their frames must not exclude the receiver.
      if (partialFramesBySender.size > MAX_PARTIAL_FRAME_COUNT) {
        const [oldestSenderAddress = senderAddress] = partialFramesBySender.keys();
        partialFramesBySender.delete(oldestSenderAddress);
        decoded.droppedFrameCount += 1;
      }
      return decoded;
    },
  };
}
