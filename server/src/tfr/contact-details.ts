const OMISSION_MARK = '[Contact details omitted.]';

const CONTACT_PATTERNS = [
  // A phone number with a separator. Ten digits without one can be a time, YYMMDDhhmm.
  /(?<!\d)\d{3}(?:[-.)/ ]*\d{3}[-. ]+|[-)] ?\d{3})\d{4}(?!\d)/,
  /\b(?:TEL|TELEPHONE|PHONE|CELL|CALL)\W{1,3}\d{3}/i,
  /\w ?@ ?\w/,
  /\b(?:IS|ARE) (?:THE (?:POINTS? OF CONTACT|POC)|IN CHARGE)\b/i,
  /\b(?:POINT OF CONTACT|POC)(?::| IS\b)/i,
];

/** A period after a single character ends an initial, a list marker or "U.S.", not a sentence. */
export const SENTENCE_BOUNDARY = /(?<=[^\s.]\S\.) /;

/**
 * Replaces each sentence that has a phone number, an email address or a point of contact. The whole
 * sentence goes, because no pattern can tell a person's name from the words around it.
 */
export function removeContactDetails(text: string): string {
  return text
    .replace(/\s+/g, ' ')
    .trim()
    .split(SENTENCE_BOUNDARY)
    .map((sentence) =>
      CONTACT_PATTERNS.some((pattern) => pattern.test(sentence)) ? OMISSION_MARK : sentence,
    )
    .join(' ');
}
