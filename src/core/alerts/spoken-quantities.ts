import { METERS_PER_FOOT, METERS_PER_NM } from '../units/conversions';
import { getDistanceUnit, getLengthUnit, type Units } from '../units/units';

const NUMBER_WORDS = 'zero one two three four five six seven eight nine ten eleven twelve'.split(
  ' ',
);
const QUARTER_MILE_PHRASES = ['a quarter mile', 'half a mile', 'three quarters of a mile'];

const SHORT_DISTANCE_NM = 0.2;
/** Longer distances are rounded to whole units. */
const MAX_HALF_STEP_DISTANCE = 3;

export function spellNumber(value: number): string {
  return NUMBER_WORDS[value] ?? String(value);
}

/** Has no thousands separator, at which speech engines pause. */
export function formatSpokenLength(lengthFt: number, units: Units): string {
  const length = lengthFt * getLengthUnit(units).factor;
  const step = units.length === 'ft' && length >= 100 ? 100 : 10;
  const roundedLength = Math.max(1, Math.round(length / step)) * step;
  return `${roundedLength} ${units.length === 'ft' ? 'feet' : 'meters'}`;
}

function formatLongDistance(distance: number, unitName: string): string {
  const rounded =
    distance < MAX_HALF_STEP_DISTANCE ? Math.round(distance * 2) / 2 : Math.round(distance);
  const fraction = Number.isInteger(rounded) ? '' : ' and a half';
  return `${spellNumber(Math.floor(rounded))}${fraction} ${unitName}${rounded === 1 ? '' : 's'}`;
}

/** Pilots say "miles" for nautical miles too. */
export function formatSpokenDistance(distanceNm: number, units: Units): string {
  if (distanceNm < SHORT_DISTANCE_NM) {
    return formatSpokenLength((distanceNm * METERS_PER_NM) / METERS_PER_FOOT, units);
  }
  const distance = distanceNm * getDistanceUnit(units).factor;
  if (units.speed === 'kmh') {
    const distanceM = Math.round(distance * 10) * 100;
    return distanceM < 1000 ? `${distanceM} meters` : formatLongDistance(distance, 'kilometer');
  }
  return QUARTER_MILE_PHRASES[Math.round(distance * 4) - 1] ?? formatLongDistance(distance, 'mile');
}
