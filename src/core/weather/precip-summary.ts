import type { MinutePrecip } from '@drone-airspace/contract';

/** The lowest intensity of each class, in mm/h. Less than `light` counts as dry. */
export const PRECIP_THRESHOLDS_MM_H = { light: 0.1, moderate: 2.5, heavy: 7.6 };

const PRECIP_TYPE_NAMES = { rain: 'rain', snow: 'snow', freezing: 'freezing rain or sleet' };

export function hasPrecip({ intensityMmH }: MinutePrecip): boolean {
  return intensityMmH !== null && intensityMmH >= PRECIP_THRESHOLDS_MM_H.light;
}

/** Returns a phrase such as "Light rain". */
export function describePrecip({
  intensityMmH,
  type,
}: Pick<MinutePrecip, 'intensityMmH' | 'type'>): string {
  const typeName = type === null ? 'precipitation' : PRECIP_TYPE_NAMES[type];
  if ((intensityMmH ?? 0) >= PRECIP_THRESHOLDS_MM_H.heavy) return `Heavy ${typeName}`;
  if ((intensityMmH ?? 0) >= PRECIP_THRESHOLDS_MM_H.moderate) return `Moderate ${typeName}`;
  return `Light ${typeName}`;
}

/** Describes the leading points that are known: "the next hour" or "at least 40 min". */
function describeKnownPeriod(points: readonly MinutePrecip[]): string {
  const knownCount = points.findIndex(({ intensityMmH }) => intensityMmH === null);
  return knownCount === -1 ? 'the next hour' : `at least ${knownCount} min`;
}

/** Summarizes `points`, which start at the current minute, by their greatest intensity. */
export function summarizePrecip(points: readonly MinutePrecip[]): string {
  const precipFlags = points.map(hasPrecip);
  const firstIndex = precipFlags.indexOf(true);
  if (firstIndex === -1) {
    return points[0]?.intensityMmH === null
      ? 'No forecast for the next hour'
      : `No precipitation for ${describeKnownPeriod(points)}`;
  }

  const peak = points.reduce((highest, point) =>
    (point.intensityMmH ?? 0) > (highest.intensityMmH ?? 0) ? point : highest,
  );
  const subject = describePrecip(peak);
  if (firstIndex > 0) return `${subject} starting in ${firstIndex} min`;

  const endIndex = precipFlags.lastIndexOf(true) + 1;
  if (precipFlags.slice(0, endIndex).includes(false)) return `${subject} on and off`;
  const isEndKnown = (points[endIndex]?.intensityMmH ?? null) !== null;
  return isEndKnown
    ? `${subject} stopping in ${endIndex} min`
    : `${subject} for ${describeKnownPeriod(points)}`;
}
