import type { AirportType } from '@drone-airspace/contract';
import { Circle, G, Path } from 'react-native-svg';

import { useTheme } from '../../ui';

/** The sectional chart has a taller symbol from this height. */
const TALL_OBSTRUCTION_AGL_FT = 1000;

const LINE_STYLE = {
  fill: 'none',
  strokeWidth: 1.5,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;

interface ObstructionGlyphProps {
  color: string;
  heightAglFt: number;
}

/** SVG elements within 12 units of the origin. */
export function ObstructionGlyph({ color, heightAglFt }: ObstructionGlyphProps) {
  const isTall = heightAglFt >= TALL_OBSTRUCTION_AGL_FT;
  return (
    <G>
      <Path
        d={isTall ? 'M-5.5 6Q0 2 0-10Q0 2 5.5 6' : 'M-5 6L0-6L5 6'}
        stroke={color}
        {...LINE_STYLE}
      />
      <Circle cy={5} r={1.3} fill={color} />
    </G>
  );
}

/** SVG elements within 12 units of the origin. */
export function AirportGlyph({ color, type }: { color: string; type: AirportType }) {
  const { colors } = useTheme();
  return type === 'heliport' ? (
    <G stroke={color} {...LINE_STYLE}>
      <Circle r={7} />
      <Path d="M-2.4-3.2v6.4M2.4-3.2v6.4M-2.4 0h4.8" />
    </G>
  ) : (
    <G>
      <Path d="M0-9.5v19M-9.5 0h19" stroke={color} strokeWidth={3} />
      <Circle r={7} fill={color} />
      <Path d="M-3.2-3.2L3.2 3.2" stroke={colors.surface} strokeWidth={2.25} />
    </G>
  );
}
