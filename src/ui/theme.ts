import { createContext, use } from 'react';

import type { ThemeName } from '../core/settings/settings';
import { applyOpacity, DARK_COLORS, LIGHT_COLORS, type ColorName, type Colors } from './tokens';

export interface Theme {
  name: ThemeName;
  colors: Colors;
  /** The highest opacity at which a tint keeps 4.5:1 contrast with text of its own color. */
  tintOpacity: number;
}

export const THEMES: Record<ThemeName, Theme> = {
  dark: { name: 'dark', colors: DARK_COLORS, tintOpacity: 0.15 },
  light: { name: 'light', colors: LIGHT_COLORS, tintOpacity: 0.12 },
};

export const ThemeContext = createContext(THEMES.dark);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns the translucent background for an icon or text in `color`. */
export function useTint(color: ColorName): string {
  const { colors, tintOpacity } = useTheme();
  return applyOpacity(colors[color], tintOpacity);
}
