import { createViewRect, type Rect, type Size } from '../../../core/geo/screen-geometry';
import type { LiveMapState } from '../live-map-store';

/** At the view's left edge, above the bottom of the free area. The Radar's footer uses it too. */
export const ATTRIBUTION_SIZE = { width: 208, height: 24 };
/** In the top left corner of the free area. */
const HIDDEN_COUNT_SIZE = { width: 224, height: 40 };

/** The part of the map that the user can see. */
export interface VisibleArea {
  bounds: Rect;
  coveredRects: readonly Rect[];
}

export function computeVisibleArea(
  state: Pick<LiveMapState, 'freeArea' | 'controlsArea' | 'hiddenTargetCount'>,
  viewSize: Size,
): VisibleArea {
  const bounds = state.freeArea ?? createViewRect(viewSize);
  const { left, top, bottom } = bounds;
  const coveredRects = [
    { left: 0, top: bottom - ATTRIBUTION_SIZE.height, right: ATTRIBUTION_SIZE.width, bottom },
  ];
  if (state.controlsArea !== null) coveredRects.push(state.controlsArea);
  if (state.hiddenTargetCount > 0) {
    const { width, height } = HIDDEN_COUNT_SIZE;
    coveredRects.push({ left, top, right: left + width, bottom: top + height });
  }
  return { bounds, coveredRects };
}
