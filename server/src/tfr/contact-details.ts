const SENTENCE_OMISSION_MARK = '[Contact details omitted.]';
const PHRASE_OMISSION_MARK = '[contact omitted]';

/** It requires a separator, because ten digits without one can be a time, YYMMDDhhmm. */
const PHONE_NUMBER_PATTERN = /(?<!\d)\d{3}(?:[-.)/ ]*\d{3}[-. ]+|[-)] ?\d{3})\d{4}(?!\d)/;
const EMAIL_ADDRESS_PATTERN = /\w ?@ ?\w+(?:[-.]\w+)*/;
const CONTACT_PATTERNS = [
  PHONE_NUMBER_PATTERN,
  EMAIL_ADDRESS_PATTERN,
  /\b(?:TEL|TELEPHONE|PHONE|CELL|CALL)\W{1,3}\d{3}/i,
  /\b(?:IS|ARE) (?:THE (?:POINTS? OF CONTACT|POC)|IN CHARGE)\b/i,
  /\b(?:POINT OF CONTACT|POC)(?::| IS\b)/i,
];

const RULE_PATTERN = /\b(?:MUST|SHALL|PROHIBITED|REQUIRED)\b/i;
/** Matches, for example, "THE DUTY OFFICER AT 650-555-0142" after "APPROVAL FROM". */
const CONTACT_PHRASE_PATTERN = new RegExp(
  String.raw`(?<=\b(?:BY|CALL|CONTACT|CTC|FROM|NOTIFY|TO|WITH) ).{0,80}` +
    `(?:${PHONE_NUMBER_PATTERN.source}|${EMAIL_ADDRESS_PATTERN.source})`,
  'gi',
);

/** A period ends no sentence after an initial, a list marker, "U.S." or a contact's abbreviation. */
export const SENTENCE_BOUNDARY =
  /(?<=[^\s.]\S\.)(?<!\b(?:CAPT|DEPT|DR|INC|JR|LT|MR|MRS|MS|PH|SGT|SR|TEL)\.) /i;

function hasContactDetails(text: string): boolean {
  return CONTACT_PATTERNS.some((pattern) => pattern.test(text));
}

/**
 * No pattern can tell a name from the words around it, so a sentence with contact details is
 * replaced whole. One that states a rule loses only its contact phrase, because pilots need the rule.
 */
function redactSentence(sentence: string): string {
  const remainder = RULE_PATTERN.test(sentence)
    ? sentence.replace(CONTACT_PHRASE_PATTERN, PHRASE_OMISSION_MARK)
    : sentence;
  return hasContactDetails(remainder) ? SENTENCE_OMISSION_MARK : remainder;
}

/** Ignores case, and the punctuation between the words of `name`. */
function redactName(text: string, name: string): string {
  const words = name.match(/\w+/g);
  if (words === null) return text;
  return text.replace(new RegExp(`\\b${words.join('\\W+')}\\b`, 'gi'), PHRASE_OMISSION_MARK);
}

/** Removes phone numbers, email addresses, points of contact and any of `contactNames`. */
export function removeContactDetails(text: string, contactNames: string[]): string {
  const sentences = text.replace(/\s+/g, ' ').trim().split(SENTENCE_BOUNDARY);
  return contactNames.reduce(redactName, sentences.map(redactSentence).join(' '));
}
