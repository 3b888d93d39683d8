import { readUint16LE } from '../bytes/read-integer';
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

function decodeFrame(bytes: Uint8Array, startIndex: number, endIndex: number): Gdl90Message | null {
  const crcIndex = endIndex - CRC_LENGTH;
  const isCrcValid =
    crcIndex > startIndex &&
    computeCrc(bytes, startIndex, crcIndex) === readUint16LE(bytes, crcIndex);
  return isCrcValid ? decodeMessage(bytes, startIndex, crcIndex - startIndex) : null;
}

/** Unescapes `frame` into `scratch`, then decodes it. */
function decodeEscapedFrame(frame: Uint8Array, scratch: Uint8Array): Gdl90Message | null {
  if (frame.length > scratch.length) return null;
  let readIndex = 0;
  let writeIndex = 0;
  let escapeIndex = frame.indexOf(ESCAPE_BYTE);
  while (escapeIndex !== -1) {
    const escapedByte = frame[escapeIndex + 1];
    if (escapedByte === undefined) return null;
    scratch.set(frame.subarray(readIndex, escapeIndex), writeIndex);
    writeIndex += escapeIndex - readIndex;
    scratch[writeIndex] = escapedByte ^ ESCAPE_MASK;
    writeIndex += 1;
    readIndex = escapeIndex + 2;
    escapeIndex = frame.indexOf(ESCAPE_BYTE, readIndex);
  }
  scratch.set(frame.subarray(readIndex), writeIndex);
  return decodeFrame(scratch, 0, writeIndex + frame.length - readIndex);
}

/** Decodes each frame that a flag terminates. Frames without an escape are read in place. */
function decodeFrames(bytes: Uint8Array, scratch: Uint8Array): DecodedDatagram {
  const decoded: DecodedDatagram = { messages: [], droppedFrameCount: 0 };
  let escapeIndex = bytes.indexOf(ESCAPE_BYTE);
  let startIndex = 0;
  while (startIndex < bytes.length) {
    while (bytes[startIndex] === FLAG_BYTE) startIndex += 1;
    const endIndex = bytes.indexOf(FLAG_BYTE, startIndex);
    if (endIndex === -1) break;

    let message: Gdl90Message | null;
    if (escapeIndex !== -1 && escapeIndex < endIndex) {
      message = decodeEscapedFrame(bytes.subarray(startIndex, endIndex), scratch);
      escapeIndex = bytes.indexOf(ESCAPE_BYTE, endIndex);
    } else {
      message = decodeFrame(bytes, startIndex, endIndex);
    }
    if (message) decoded.messages.push(message);
    else decoded.droppedFrameCount += 1;
    startIndex = endIndex + 1;
  }
  return decoded;
}

export function createGdl90Decoder(): Gdl90Decoder {
  const scratch = new Uint8Array(MAX_FRAME_LENGTH);
  const partialFramesBySender = new Map<string, Uint8Array>();

  return {
    decodeDatagram(datagram, senderAddress) {
      let bytes = datagram;
      const partialFrame = partialFramesBySender.get(senderAddress);
      if (partialFrame) {
        bytes = concatenateBytes(partialFrame, datagram);
        partialFramesBySender.delete(senderAddress);
      }

      const decoded = decodeFrames(bytes, scratch);

      if (bytes[bytes.length - 1] === FLAG_BYTE) return decoded;

      const remainderIndex = bytes.lastIndexOf(FLAG_BYTE) + 1;
      if (
        bytes.length - remainderIndex <= MAX_FRAME_LENGTH &&
        partialFramesBySender.size < MAX_PARTIAL_FRAME_COUNT
      ) {
        partialFramesBySender.set(senderAddress, bytes.slice(remainderIndex));
      } else {
        decoded.droppedFrameCount += 1;
      }
      return decoded;
    },
  };
}
