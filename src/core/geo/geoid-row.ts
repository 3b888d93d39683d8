export const CELLS_PER_DEGREE = 4;

/** The character code of a difference of 0 ft. It keeps every difference in EGM96 within ASCII. */
const ZERO_DIFFERENCE_CODE = 79;

/** The geoid heights along one parallel, in whole feet. */
interface EncodedGeoidRow {
  firstHeightFt: number;
  /** One character for each height: its difference from the height before it. */
  differences: string;
}

export function encodeGeoidRow(heightsFt: readonly number[]): EncodedGeoidRow {
  const codes = heightsFt.map(
    (heightFt, index) => ZERO_DIFFERENCE_CODE + heightFt - (heightsFt[index - 1] ?? heightFt),
  );
  return { firstHeightFt: heightsFt[0] ?? 0, differences: String.fromCharCode(...codes) };
}

export function decodeGeoidRow({ firstHeightFt, differences }: EncodedGeoidRow): Int16Array {
  const heightsFt = new Int16Array(differences.length);
  let heightFt = firstHeightFt;
  for (let index = 0; index < differences.length; index += 1) {
    heightFt += differences.charCodeAt(index) - ZERO_DIFFERENCE_CODE;
    heightsFt[index] = heightFt;
  }
  return heightsFt;
}
