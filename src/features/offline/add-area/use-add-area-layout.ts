import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Rect } from '../../../core/geo/screen-geometry';
import { useLayoutClass, useSidePanelWidth, useTextScale } from '../../../ui';

const HEADER_HEIGHT = 60;
/** Above the frame, for its size. */
export const SIZE_LABEL_SPACE = 45;
/** Keeps the handles off the edges, where a drag is the system's back gesture. */
const HANDLE_MARGIN = 24;
const MIN_REGULAR_HEIGHT = 700;
const MAX_PANEL_HEIGHTS = { regular: 312, compact: 272 };
const MAX_PANEL_FRACTION = 0.5;

export interface AddAreaLayout {
  /** Null when the panel is at the bottom instead. */
  sidePanelWidth: number | null;
  maxPanelHeight: number;
  isCompact: boolean;
  /** The height that the panel or the safe area covers at the bottom of the map. */
  bottomInset: number;
  /** Where the frame can be, in points from the center of the screen. */
  freeArea: Rect;
}

/** Does not depend on the panel's content, so that no message or keyboard moves the selection. */
export function useAddAreaLayout(): AddAreaLayout {
  const { width, height } = useWindowDimensions();
  const textScale = useTextScale();
  const { top, right, bottom } = useSafeAreaInsets();
  const panelWidth = useSidePanelWidth();
  const sidePanelWidth = useLayoutClass() === 'portrait' ? null : panelWidth;

  return useMemo(() => {
    const isCompact = height < MIN_REGULAR_HEIGHT;
    const contentHeight = MAX_PANEL_HEIGHTS[isCompact ? 'compact' : 'regular'];
    const scaledHeight = contentHeight * Math.max(1, textScale);
    const maxPanelHeight = Math.min(height * MAX_PANEL_FRACTION, scaledHeight) + bottom;
    const isPortrait = sidePanelWidth === null;
    const bottomInset = isPortrait ? maxPanelHeight : bottom;
    const freeArea = {
      left: -width / 2 + (sidePanelWidth ?? 0) + HANDLE_MARGIN,
      top: -height / 2 + top + (isPortrait ? HEADER_HEIGHT : 8) + SIZE_LABEL_SPACE,
      right: width / 2 - right - HANDLE_MARGIN,
      bottom: height / 2 - bottomInset - HANDLE_MARGIN,
    };
    return { sidePanelWidth, maxPanelHeight, isCompact, bottomInset, freeArea };
  }, [width, height, textScale, top, right, bottom, sidePanelWidth]);
}
