/**
 * The FAA assigns ICAO addresses to N-numbers in dictionary order, with letters before digits:
 * N1 is A00001, followed by N1A, N1AA, N1AB and so on to N99999, which is ADF7C7.
 */
const BASE_ADDRESS = 0xa00000;
const N_NUMBER_COUNT = 915_399;
const MAX_N_NUMBER_LENGTH = 6;

/** I and O are not issued. */
const LETTERS = 'ABCDEFGHJKLMNPQRSTUVWXYZ';

/** The number of N-numbers that start with a given run of digits, indexed by its digit count. */
const DIGIT_PREFIX_COUNTS = [N_NUMBER_COUNT, 101_711, 10_111, 951, 35, 1];

/** Returns the characters that can follow `prefix`, in address order. */
function getNextCharacters(prefix: string): string {
  if (prefix === 'N') return '123456789';
  if (prefix.length === MAX_N_NUMBER_LENGTH || /\D\D$/.test(prefix)) return '';
  return /\d$/.test(prefix) ? `${LETTERS}0123456789` : LETTERS;
}

/** Counts the N-numbers that start with `prefix`, including `prefix` itself. */
function countNNumbers(prefix: string): number {
  const digitPrefixCount = /\d$/.test(prefix) ? DIGIT_PREFIX_COUNTS[prefix.length - 1] : undefined;
  return digitPrefixCount ?? 1 + getNextCharacters(prefix).length;
}

/** Returns six uppercase hexadecimal digits, or null when `nNumber` is not a valid N-number. */
export function convertNNumberToAddress(nNumber: string): string | null {
  if (!/^N./.test(nNumber)) return null;
  let address = BASE_ADDRESS;
  let prefix = 'N';
  for (const character of nNumber.slice(1)) {
    const candidates = getNextCharacters(prefix);
    const index = candidates.indexOf(character);
    if (index === -1) return null;
    for (const skipped of candidates.slice(0, index)) address += countNNumbers(prefix + skipped);
    address += 1;
    prefix += character;
  }
  return address.toString(16).toUpperCase();
}

/** Returns null when the hexadecimal `address` is outside the block of US civil aircraft. */
export function convertAddressToNNumber(address: string): string | null {
  let offset = parseInt(address, 16) - BASE_ADDRESS;
  if (!(offset >= 1 && offset <= N_NUMBER_COUNT)) return null;
  let nNumber = 'N';
  while (offset > 0) {
    for (const character of getNextCharacters(nNumber)) {
      const count = countNNumbers(nNumber + character);
      if (offset <= count) {
        nNumber += character;
        break;
      }
      offset -= count;
    }
    offset -= 1;
  }
  return nNumber;
}
