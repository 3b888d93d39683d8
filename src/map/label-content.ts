import type { VerticalTrend } from '../core/descriptions/target-altitude';
import type { Size } from '../core/geo/screen-geometry';
import type { ColorName } from '../ui';

export const LABEL_METRICS = { height: 20, padding: 6, gap: 3, trendIconSize: 12 } as const;

export interface LabelContent {
  /** In the text color, unless `color` is `stale`. */
  name: string | null;
  /** In `color`. */
  value: string | null;
  trend: VerticalTrend | null;
  color: ColorName;
}

/** Returns an upper estimate for 12 pt Inter Semibold, because a marker's size is set in advance. */
function estimateCharacterWidth(character: string): number {
  if (' ,.Iijl'.includes(character)) return 3.6;
  if ('frt'.includes(character)) return 5;
  if ('MWmw…'.includes(character)) return 12.2;
  if (/[A-Z]/.test(character)) return 9.2;
  return /[a-z]/.test(character) ? 7.4 : 8;
}

function estimateTextWidth(text: string): number {
  let width = 0;
  for (const character of text) width += estimateCharacterWidth(character);
  return width;
}

export function estimateLabelSize({ name, value, trend }: LabelContent): Size {
  const { height, padding, gap, trendIconSize } = LABEL_METRICS;
  const textWidth = estimateTextWidth((name ?? '') + (value ?? ''));
  const gapWidth = name !== null && value !== null ? gap : 0;
  const iconWidth = trend === null ? 0 : trendIconSize;
  return { width: Math.ceil(2 * padding + textWidth + gapWidth + iconWidth), height };
}
