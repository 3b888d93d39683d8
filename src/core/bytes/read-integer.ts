// Creating a DataView costs more than decoding a short message. Callers check the length first.

export function readUint8(bytes: Uint8Array, index: number): number {
  return bytes[index] ?? 0;
}

export function readInt8(bytes: Uint8Array, index: number): number {
  return ((bytes[index] ?? 0) << 24) >> 24;
}

export function readUint16BE(bytes: Uint8Array, index: number): number {
  return ((bytes[index] ?? 0) << 8) | (bytes[index + 1] ?? 0);
}

export function readUint16LE(bytes: Uint8Array, index: number): number {
  return (bytes[index] ?? 0) | ((bytes[index + 1] ?? 0) << 8);
}

export function readInt16BE(bytes: Uint8Array, index: number): number {
  return (readUint16BE(bytes, index) << 16) >> 16;
}

export function readInt24BE(bytes: Uint8Array, index: number): number {
  return (
    (((bytes[index] ?? 0) << 24) >> 8) | ((bytes[index + 1] ?? 0) << 8) | (bytes[index + 2] ?? 0)
  );
}

export function readInt32LE(bytes: Uint8Array, index: number): number {
  return (
    (bytes[index] ?? 0) |
    ((bytes[index + 1] ?? 0) << 8) |
    ((bytes[index + 2] ?? 0) << 16) |
    ((bytes[index + 3] ?? 0) << 24)
  );
}
