export function concatBytes(parts: readonly Uint8Array[]): Uint8Array {
  return Uint8Array.from(parts.flatMap((part) => [...part]));
}

/** Encodes ASCII `text` as exactly `byteCount` bytes, truncated or padded with `padding`. */
export function encodeText(text: string, byteCount: number, padding = '\0'): Uint8Array {
  return new TextEncoder().encode(text.padEnd(byteCount, padding)).slice(0, byteCount);
}

export function encodeBigEndian(value: number, byteCount: number): number[] {
  return encodeLittleEndian(value, byteCount).reverse();
}

/** A negative `value` is encoded in two's complement. */
export function encodeLittleEndian(value: number, byteCount: number): number[] {
  return Array.from({ length: byteCount }, (_, index) => (value >> (8 * index)) & 0xff);
}
