const INITIAL_LENGTH = 2048;

/** Two views of the same memory. */
export interface ScratchBuffer {
  bytes: Uint8Array;
  view: DataView;
}

function createScratchBuffer(length: number): ScratchBuffer {
  const bytes = new Uint8Array(length);
  return { bytes, view: new DataView(bytes.buffer) };
}

let scratch = createScratchBuffer(INITIAL_LENGTH);

/**
 * Copying a short message costs less than creating a DataView of it. The copy starts at index 0 and
 * is valid until the next call. The bytes beyond `source.length` are arbitrary.
 */
export function copyToScratchBuffer(source: Uint8Array): ScratchBuffer {
  if (source.length > scratch.bytes.length) scratch = createScratchBuffer(source.length);
  scratch.bytes.set(source);
  return scratch;
}
