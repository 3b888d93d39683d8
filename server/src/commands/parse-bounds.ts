import { boundingBoxSchema, type BoundingBox } from '@drone-airspace/contract';

/** Wider than the United States. A wider box means that west and east are swapped. */
const MAX_ANTIMERIDIAN_WIDTH_DEG = 180;

export function parseBounds(optionName: string, text: string): BoundingBox {
  const values = text.split(',').map((field) => (field.trim() === '' ? NaN : Number(field)));
  if (boundingBoxSchema.required().isValidSync(values)) {
    const [west, south, east, north] = values;
    const isLonRangeValid = west < east || east + 360 - west <= MAX_ANTIMERIDIAN_WIDTH_DEG;
    if (south < north && isLonRangeValid) return [west, south, east, north];
  }
  throw new Error(`${optionName} must be WEST,SOUTH,EAST,NORTH in degrees, received "${text}"`);
}
