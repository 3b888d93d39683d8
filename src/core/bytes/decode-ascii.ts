const FIRST_PRINTABLE_CODE = 0x20;
const LAST_PRINTABLE_CODE = 0x7e;

/** Replaces a byte that is not printable ASCII. */
export const REPLACEMENT_CHARACTER = '\uFFFD';

const CHARACTERS_BY_CODE = Array.from({ length: LAST_PRINTABLE_CODE + 1 }, (_, code) =>
  code >= FIRST_PRINTABLE_CODE ? String.fromCharCode(code) : null,
);

/** Decodes a fixed-length field up to its first zero byte, without surrounding spaces. */
export function decodeAscii(bytes: Uint8Array, startIndex: number, endIndex: number): string {
  let text = '';
  for (let index = startIndex; index < endIndex; index += 1) {
    const code = bytes[index];
    if (!code) break;
    text += CHARACTERS_BY_CODE[code] ?? REPLACEMENT_CHARACTER;
  }
  return text.trim();
}
