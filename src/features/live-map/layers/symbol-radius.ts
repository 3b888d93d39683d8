import { REDUCED_SYMBOL_SCALE } from '../../../map/target-appearance';
import type { TargetMarker } from './select-markers';

/** Half the side of the square that each symbol occupies, in points. */
export const SYMBOL_RADIUS = { glyph: 13, frame: 20, ownship: 11, operator: 11, edgePointer: 18 };

export function getSymbolRadius({ target, isReduced }: TargetMarker): number {
  const hasFrame = target.alertLevel !== 'none' || target.emergency !== null;
  return SYMBOL_RADIUS[hasFrame ? 'frame' : 'glyph'] * (isReduced ? REDUCED_SYMBOL_SCALE : 1);
}
