export interface NumberFormat {
  /** The symbol of the field's unit. The text may end with it, or with one of its names. */
  unitSymbol: string;
  /** The field's limits. They only select the meaning of text such as "1.500". */
  min: number;
  max: number;
}

/** `hint` completes a sentence for the user that starts with the field's name. */
export type ParsedNumber = { value: number; hint: null } | { value: null; hint: string };

const UNIT_NAMES: Record<string, readonly string[]> = {
  ft: ['foot', 'feet', "'", '’'],
  m: ['meter', 'meters', 'metre', 'metres'],
  NM: ['nmi', 'nautical mile', 'nautical miles'],
  mi: ['sm', 'mile', 'miles'],
  km: ['kilometer', 'kilometers', 'kilometre', 'kilometres'],
};

/** A sign, then digits with their separators, then a unit. */
const NUMBER_TEXT = /^([+\-−]?)\s*([\d.,][\d.,\s]*)(\D*)$/;
const DECIMAL = /^(\d+[.,]?\d*|[.,]\d+)$/;
/** Groups of three digits with one separator, then a fraction with another. */
const GROUPED = /^([1-9]\d{0,2}([.,\s])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

function isUnitName(text: string, unitSymbol: string): boolean {
  const name = text.toLowerCase().replace(/\.$/, '');
  return ['', unitSymbol.toLowerCase(), ...(UNIT_NAMES[unitSymbol] ?? [])].includes(name);
}

/** Returns each value that `digits` can mean: "1,500" and "1.500" have two, the US one first. */
function listMagnitudes(digits: string): number[] {
  const magnitudes = DECIMAL.test(digits) ? [Number(digits.replace(',', '.'))] : [];
  const [, groups, separator, fraction = ''] = GROUPED.exec(digits) ?? [];
  if (groups === undefined) return magnitudes;
  const groupedMagnitude = Number(`${groups.replace(/\D/g, '')}.${fraction}`);
  return separator === '.' ? [...magnitudes, groupedMagnitude] : [groupedMagnitude, ...magnitudes];
}

/** Parses a typed number, with either decimal separator. It does not enforce the limits. */
export function parseNumber(text: string, { unitSymbol, min, max }: NumberFormat): ParsedNumber {
  const [, sign = '', paddedDigits = '', unitName = ''] = NUMBER_TEXT.exec(text.trim()) ?? [];
  const digits = paddedDigits.trim();
  const isNegative = sign === '-' || sign === '−';
  const values = listMagnitudes(digits).map((magnitude) => (isNegative ? -magnitude : magnitude));
  const [usValue] = values;

  if (usValue === undefined) return { value: null, hint: 'must be a number' };
  if (!isUnitName(unitName, unitSymbol)) {
    return { value: null, hint: `must be a number${unitSymbol && ` in ${unitSymbol}`}` };
  }

  const valuesInRange = values.filter((value) => value >= min && value <= max);
  // The app itself displays 1500 as "1,500", so only a period is ambiguous.
  if (valuesInRange.length > 1 && digits.includes('.')) {
    return { value: null, hint: `is unclear. Type ${valuesInRange.join(' or ')}` };
  }
  return { value: valuesInRange[0] ?? usValue, hint: null };
}
