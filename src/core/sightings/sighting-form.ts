import { format } from 'date-fns/format';
import { isExists } from 'date-fns/isExists';
import { mixed, object, string, type InferType } from 'yup';

import type { Coordinate } from '../geo/coordinate';
import { UNKNOWN_HEIGHTS } from '../history/target-state';
import { formatInteger } from '../units/format-quantity';
import { createQuantitySchema, getLengthInputUnit } from '../units/quantity-input';
import type { Units } from '../units/units';
import { SIGHTING_TEXT_LABELS, type Sighting, type SightingTexts } from './sighting';

const MAX_NOTE_LENGTH = 2000;
const MAX_TEXT_LENGTH = 200;
const MAX_ESTIMATED_HEIGHT_FT = 20_000;

const US_DATE_PATTERN = /^(\d{1,2})[/-](\d{1,2})[/-](?:20)?(\d{2})$/;
const ISO_DATE_PATTERN = /^(20\d{2})[/-](\d{1,2})[/-](\d{1,2})$/;
const TIME_PATTERN = /^(\d{1,2}?)(?:[:.]?([0-5]\d))?\s*(?:([ap])\.?m?\.?)?$/i;

export type SightingFormValues = InferType<ReturnType<typeof createSightingFormSchema>>;

/** Accepts "1/9/2027", "1/9/27" and "2027-01-09". Returns the arguments of `Date`. */
function parseDate(text: string): [year: number, monthIndex: number, day: number] | null {
  const match = ISO_DATE_PATTERN.exec(text.trim().replace(US_DATE_PATTERN, '20$3-$1-$2'));
  if (!match) return null;
  const [year, monthIndex, day] = [Number(match[1]), Number(match[2]) - 1, Number(match[3])];
  return isExists(year, monthIndex, day) ? [year, monthIndex, day] : null;
}

/** Accepts "9:41 PM", "9pm", "21:41" and "2141". */
function parseTime(text: string): [hour: number, minute: number] | null {
  const match = TIME_PATTERN.exec(text.trim());
  if (!match) return null;
  const [hour, minute, period] = [Number(match[1]), Number(match[2] ?? 0), match[3]];
  if (period === undefined) return hour < 24 ? [hour, minute] : null;
  if (hour < 1 || hour > 12) return null;
  return [(hour % 12) + (period.toLowerCase() === 'p' ? 12 : 0), minute];
}

function parseLocalEpochMs(dateText: string, timeText: string): number | null {
  const date = parseDate(dateText);
  const time = parseTime(timeText);
  return date && time && new Date(...date, ...time).getTime();
}

function createTextSchema(name: keyof SightingTexts, maxLength: number) {
  const message = `${SIGHTING_TEXT_LABELS[name]} can have up to ${formatInteger(maxLength)} characters.`;
  return string().defined().trim().max(maxLength, message);
}

/** Only a visual sighting has fields for its description, position, time and height. */
export function createSightingFormSchema(
  { observation }: Sighting,
  units: Units,
  getEpochMs: () => number,
) {
  const isVisual = observation.identity === null;
  return object({
    description: createTextSchema('description', MAX_TEXT_LENGTH).test(
      'required',
      'Describe the drone.',
      (description) => !isVisual || description !== '',
    ),
    activity: createTextSchema('activity', MAX_TEXT_LENGTH),
    observer: createTextSchema('observer', MAX_TEXT_LENGTH),
    agenciesNotified: createTextSchema('agenciesNotified', MAX_TEXT_LENGTH),
    note: createTextSchema('note', MAX_NOTE_LENGTH),
    position: mixed<Coordinate>()
      .nullable()
      .defined()
      .test('required', 'Choose where you saw it.', (position) => !isVisual || position !== null),
    date: string()
      .defined()
      .test('format', 'Enter the date as month/day/year.', (date) => parseDate(date) !== null),
    time: string()
      .defined()
      .test('format', 'Enter a time such as 2:30 PM.', (time) => parseTime(time) !== null)
      .test('past', 'This time is in the future.', (time, { parent }) => {
        const epochMs = parseLocalEpochMs((parent as { date: string }).date, time);
        return !isVisual || epochMs === null || epochMs <= getEpochMs();
      }),
    heightFt: createQuantitySchema({
      label: 'Height',
      unit: getLengthInputUnit(units),
      min: 0,
      max: MAX_ESTIMATED_HEIGHT_FT,
    }).nullable(),
  });
}

export function toFormValues(sighting: Sighting): SightingFormValues {
  const { description, activity, observer, agenciesNotified, note, observation } = sighting;
  return {
    description,
    activity,
    observer,
    agenciesNotified,
    note,
    position: observation.position,
    date: format(observation.observedAtEpochMs, 'M/d/yyyy'),
    time: format(observation.observedAtEpochMs, 'h:mm a'),
    heightFt: observation.identity === null ? observation.heightsFt.ground : null,
  };
}

/** What a target broadcast is never edited. */
export function applyFormValues(sighting: Sighting, values: SightingFormValues): Sighting {
  const { position, date, time, heightFt, ...texts } = values;
  const previous = sighting.observation;
  if (previous.identity !== null) return { ...sighting, ...texts };

  const observedAtEpochMs = parseLocalEpochMs(date, time) ?? previous.observedAtEpochMs;
  const heightsFt = { ...UNKNOWN_HEIGHTS, ground: heightFt };
  const isSameObservation =
    observedAtEpochMs === previous.observedAtEpochMs &&
    heightFt === previous.heightsFt.ground &&
    position?.lat === previous.position?.lat &&
    position?.lon === previous.position?.lon;
  return {
    ...sighting,
    ...texts,
    observation: { ...previous, observedAtEpochMs, position, heightsFt },
    surroundings: isSameObservation ? sighting.surroundings : null,
  };
}
