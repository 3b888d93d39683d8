const WORD_BEFORE_SUFFIX_PATTERN =
  /\d (?=(?:ft|m|km|NM|SM|kt|mph|s|min|minutes|h|days?|AM|PM|MB|GB)\b)|\b(?:ft|m) (?=MSL|AGL)|Class (?=[B-G]\d?\b)/g;

/** Keeps a unit, a datum, AM, PM or a class letter on the line of the preceding word. */
export function attachSuffixes(text: string): string {
  return text.replace(WORD_BEFORE_SUFFIX_PATTERN, (word) => word.replace(' ', '\u00a0'));
}
