const FIRST_PRINTABLE_CODE = 0x20;
const LAST_PRINTABLE_CODE = 0x7e;

/** Replaces a byte that is not printable ASCII. */
export const REPLACEMENT_CHARACTER = '\uFFFD';

/** Decodes a fixed-length field up to its first zero byte, without surrounding spaces. */
export function decodeAscii(bytes: Uint8Array, startIndex: number, endIndex: number): string {
  let text = '';
  for (let index = startIndex; index < endIndex; index += 1) {
    const code = bytes[index];
    if (!code) break;
    const isPrintable = code >= FIRST_PRINTABLE_CODE && code <= LAST_PRINTABLE_CODE;
    text += isPrintable ? String.fromCharCode(code) : REPLACEMENT_CHARACTER;
  }
  return text.trim();
}
