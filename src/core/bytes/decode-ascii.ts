/** Replaces a byte that is not printable ASCII. */
export const REPLACEMENT_CHARACTER = '\uFFFD';

/** Exceeds the number of callsigns and IDs at the target limit. */
const MAX_CACHED_TEXT_COUNT = 8192;

/** Every report repeats its callsign or ID. */
const textsByField = new Map<string, string>();

function cacheText(field: string): string {
  const [content = ''] = field.split('\0');
  const text = content.replace(/[^ -~]/g, REPLACEMENT_CHARACTER).trim();
  if (textsByField.size === MAX_CACHED_TEXT_COUNT) textsByField.clear();
  textsByField.set(field, text);
  return text;
}

/** Decodes a fixed-length field up to its first zero byte, without surrounding spaces. */
export function decodeAscii(view: DataView, offset: number, length: number): string {
  const codes = new Uint8Array(view.buffer, view.byteOffset + offset, length);
  const field = Reflect.apply(String.fromCharCode, null, codes) as string;
  return textsByField.get(field) ?? cacheText(field);
}
