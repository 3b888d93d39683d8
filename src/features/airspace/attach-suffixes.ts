const SPACE_BEFORE_SUFFIX_PATTERN = / (?=(?:ft|m|MSL|AGL|AM|PM|[B-E]\d?)\b)/g;

/** Keeps a unit, a datum, AM, PM or a class letter on the line of the preceding word. */
export function attachSuffixes(text: string): string {
  return text.replace(SPACE_BEFORE_SUFFIX_PATTERN, '\u00a0');
}
