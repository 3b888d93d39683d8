import { getCategoryLabel, getTargetTitle } from '../descriptions/target-identity';
import { findManufacturer } from './manufacturer';
import type { RecordedIdentity } from './recorded-identity';

const COMBINING_MARKS = /[\u0300-\u036f]/g;
/** "Class D" is one term, because almost any text contains the letter alone. */
const AIRSPACE_CLASS = /\bCLASS\s+([A-G])\b/g;
const SEPARATORS = /[\s\p{Cc}]+/u;

/** Splits `text` into words without case or accents. iOS keyboards type curly quotes. */
export function listSearchTerms(text: string): string[] {
  return text
    .normalize('NFKD')
    .replace(COMBINING_MARKS, '')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .toUpperCase()
    .replace(AIRSPACE_CLASS, 'CLASS$1')
    .split(SEPARATORS)
    .filter((term) => term !== '');
}

/** Returns the text in which a search looks for each of its terms. */
export function buildSearchText(identity: RecordedIdentity | null, otherTexts: string[]): string {
  const identityTexts = identity && [
    getTargetTitle(identity),
    getCategoryLabel(identity),
    findManufacturer(identity.uasId),
    identity.kind,
    identity.icao,
    identity.uasId,
    identity.secondaryUasId,
    identity.operatorId,
    identity.selfIdText,
  ];
  return listSearchTerms([identityTexts, otherTexts].flat().join(' ')).join(' ');
}
