import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_TEXT_SCALE } from './tokens';

const MIN_REGULAR_WIDTH = 360;
const MAX_REGULAR_FONT_SCALE = 1.3;
const MIN_TABLET_WIDTH = 720;
const MIN_TABLET_HEIGHT = 560;
const MIN_SIDE_PANEL_WIDTH = 320;
const MAX_SIDE_PANEL_WIDTH = 400;

type LayoutClass = 'portrait' | 'landscape' | 'tablet';

/** `portrait` and `landscape` are phone layouts, which a narrow tablet window uses too. */
export function useLayoutClass(): LayoutClass {
  const { width, height } = useWindowDimensions();
  if (width >= MIN_TABLET_WIDTH && height >= MIN_TABLET_HEIGHT) return 'tablet';
  return width > height ? 'landscape' : 'portrait';
}

/** Returns true on the narrowest phones, where decoration gives way to text. */
export function useIsNarrowWindow(): boolean {
  return useWindowDimensions().width < MIN_REGULAR_WIDTH;
}

/** Returns the factor by which the system text size enlarges `Text`. */
export function useTextScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_TEXT_SCALE);
}

export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
}

/** Returns true where a line holds few words: on the narrowest phones and at large text sizes. */
export function useHasShortLines(): boolean {
  const isNarrow = useIsNarrowWindow();
  const isLargeText = useIsLargeText();
  return isNarrow || isLargeText;
}

/** Returns the width of a panel at the left edge, including the safe area. */
export function useSidePanelWidth(): number {
  const { width } = useWindowDimensions();
  const preferredWidth = Math.max(MIN_SIDE_PANEL_WIDTH, Math.round(width * 0.45));
  return Math.min(MAX_SIDE_PANEL_WIDTH, preferredWidth) + useSafeAreaInsets().left;
}
