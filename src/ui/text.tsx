import { Children, type ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { attachSuffixes } from './attach-suffixes';
import { useTheme } from './theme';
import { FONT_FAMILIES, MAX_TEXT_SCALE, TEXT_VARIANTS, type ColorName } from './tokens';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TEXT_VARIANTS;
  color?: ColorName;
  weight?: keyof typeof FONT_FAMILIES;
  align?: 'left' | 'center' | 'right';
  /** Uses tabular figures, so that a changing number keeps its width. */
  isNumeric?: boolean;
}

function formatChild(child: ReactNode): ReactNode {
  return typeof child === 'string' ? attachSuffixes(child) : child;
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  isNumeric = false,
  style,
  children,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      style={[
        TEXT_VARIANTS[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        isNumeric && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...props}
    >
      {Array.isArray(children) ? Children.map(children, formatChild) : formatChild(children)}
    </NativeText>
  );
}
