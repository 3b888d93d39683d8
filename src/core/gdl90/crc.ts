const POLYNOMIAL = 0x1021;

/** Entry `n` is the remainder of the high byte `n` after `bitCount` further bits. */
function createRemainderTable(bitCount: number): number[] {
  return Array.from({ length: 256 }, (_, highByte) => {
    let remainder = highByte << 8;
    for (let bitIndex = 0; bitIndex < bitCount; bitIndex += 1) {
      remainder = ((remainder << 1) ^ (remainder & 0x8000 ? POLYNOMIAL : 0)) & 0xffff;
    }
    return remainder;
  });
}

const ONE_BYTE_REMAINDERS = createRemainderTable(8);
const TWO_BYTE_REMAINDERS = createRemainderTable(16);

/**
 * Computes the CRC of an unescaped message (ICD 2.2.3), two bytes per step. Unlike CRC-16/XMODEM,
 * it is the plain polynomial remainder, without 16 appended zero bits.
 */
export function computeCrc(bytes: Uint8Array, startIndex = 0, endIndex = bytes.length): number {
  const leadingByteCount = (endIndex - startIndex) % 2;
  let crc = leadingByteCount === 1 ? (bytes[startIndex] ?? 0) : 0;
  for (let index = startIndex + leadingByteCount; index < endIndex; index += 2) {
    crc =
      (TWO_BYTE_REMAINDERS[crc >> 8] ?? 0) ^
      (ONE_BYTE_REMAINDERS[crc & 0xff] ?? 0) ^
      ((bytes[index] ?? 0) << 8) ^
      (bytes[index + 1] ?? 0);
  }
  return crc;
}
