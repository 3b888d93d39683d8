import type { TextStyle } from 'react-native';

export const DARK_COLORS = {
  background: '#0A0E14',
  surface: '#141A23',
  surfaceRaised: '#1E2632',
  border: '#2A3442',
  text: '#F2F5F9',
  textSecondary: '#A3AFBF',
  accent: '#5AB0FF',
  onAccent: '#04121F',
  success: '#4ADE8F',
  aircraft: '#4FE0F0',
  drone: '#C0A6FF',
  caution: '#FFC233',
  warning: '#FF5C57',
  warningFill: '#D01F1F',
  onWarningFill: '#FFFFFF',
  cautionFill: '#FFC233',
  onCautionFill: '#1F1500',
  stale: '#8793A3',
  groundTraffic: '#C9A27A',
  airspaceBlue: '#4C94FF',
  airspaceMagenta: '#E560A8',
  restriction: '#FF7A45',
  controlThumb: '#FFFFFF',
  ownship: '#1E88FF',
};

export type ColorName = keyof typeof DARK_COLORS;
export type Colors = Record<ColorName, string>;

export const LIGHT_COLORS: Colors = {
  background: '#F2F4F7',
  surface: '#FFFFFF',
  surfaceRaised: '#E9EDF2',
  border: '#D5DBE3',
  text: '#0D1520',
  textSecondary: '#4F5D6E',
  accent: '#0A62C9',
  onAccent: '#FFFFFF',
  success: '#0B7340',
  aircraft: '#00707F',
  drone: '#6437D6',
  caution: '#8F5B00',
  warning: '#C81919',
  warningFill: '#D01F1F',
  onWarningFill: '#FFFFFF',
  cautionFill: '#FFC233',
  onCautionFill: '#1F1500',
  stale: '#5F6B7A',
  groundTraffic: '#7D5A33',
  airspaceBlue: '#1B5FCC',
  airspaceMagenta: '#B0226E',
  restriction: '#B8400C',
  controlThumb: '#FFFFFF',
  ownship: '#1E88FF',
};

/** PostScript names, by which iOS finds an embedded font. */
export const FONT_FAMILIES = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export const TEXT_VARIANTS = {
  title: { fontFamily: FONT_FAMILIES.bold, fontSize: 30, lineHeight: 36, letterSpacing: -0.6 },
  metric: { fontFamily: FONT_FAMILIES.semibold, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: FONT_FAMILIES.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  rowTitle: { fontFamily: FONT_FAMILIES.semibold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18 },
  overline: {
    fontFamily: FONT_FAMILIES.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export const MAX_TEXT_SCALE = 2;
/** Applies to text that shares a line with other controls: headers, badges, links and segments. */
export const MAX_COMPACT_TEXT_SCALE = 1.4;
export const SCREEN_MARGIN = 16;
export const MIN_TOUCH_SIZE = 44;
/** Lists and forms stop growing at this width on a tablet. */
export const MAX_CONTENT_WIDTH = 640;
export const RADIUS = { field: 12, button: 14, card: 16, sheet: 24 } as const;

/** Appends an alpha channel to a six-digit `hexColor`. `opacity` is from 0 to 1. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, '0');
}
