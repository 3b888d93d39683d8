import { capitalizeText } from '../../../core/descriptions/join-text';

/** The words of the FAA's schedules, each in the case that it has inside a sentence. */
const SCHEDULE_WORDS = [
  'NOTAM O/T B/T MST Mountain Eastern Chart Supplement',
  'Mon Tue Wed Thu Fri Sat Sun Monday Tuesday Wednesday Thursday Friday Saturday Sunday',
  'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec',
  'minutes hour hours hr hrs day days weekend weekends weeks month months year holidays',
  'sunrise sunset daylight time times part one two half',
  'continuous intermittent daily annually normally occasionally approximately closed expected',
  'a after and before between by during except from in not of only or other per to',
  'advance exceed note see use major sporting event',
].flatMap((line) => line.split(' '));

const WORDS_BY_UPPER_CASE = new Map(SCHEDULE_WORDS.map((word) => [word.toUpperCase(), word]));

/** Matches an abbreviation such as O/T, or a word. */
const WORD_PATTERN = /\b[A-Z]\/[A-Z]\b|[A-Za-z]+/g;

/**
 * Converts the FAA's upper case to sentence case, with en dashes in ranges. Returns `timesOfUse`
 * unchanged if it has a word outside `SCHEDULE_WORDS`, which could be an acronym or a name.
 */
export function formatTimesOfUse(timesOfUse: string): string {
  const words = timesOfUse.match(WORD_PATTERN) ?? [];
  if (words.some((word) => !WORDS_BY_UPPER_CASE.has(word))) return timesOfUse;
  const text = timesOfUse.replace(WORD_PATTERN, (word) => WORDS_BY_UPPER_CASE.get(word) ?? word);
  return capitalizeText(text).replace(/ +- +/g, '–');
}
