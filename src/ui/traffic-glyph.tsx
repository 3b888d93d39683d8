import { Circle, G, Path, Rect } from 'react-native-svg';

import { useTheme } from './theme';
import type { ColorName } from './tokens';

const SOLID_GLYPH_PATHS = {
  arrow: 'M0 -12 L9 10 L0 5.5 L-9 10 Z',
  diamond: 'M0 -10 L9 0 L0 10 L-9 0 Z',
  vehicle: 'M-4 -7 H4 L5.5 -4 V7 H-5.5 V-4 Z',
};

const ROTOR_CENTERS = [
  { cx: -7, cy: -7 },
  { cx: 7, cy: -7 },
  { cx: -7, cy: 7 },
  { cx: 7, cy: 7 },
];

export type GlyphShape = keyof typeof SOLID_GLYPH_PATHS | 'drone';

interface TrafficGlyphProps {
  shape: GlyphShape;
  color: ColorName;
  /** An SVG transform list. */
  transform?: string;
  /** Sets the glyph off from a map of any color. */
  hasOutline?: boolean;
}

/** An SVG group, 26 units wide, that is centered on the origin and points up. */
export function TrafficGlyph({ shape, color, transform, hasOutline = false }: TrafficGlyphProps) {
  const { colors } = useTheme();
  return (
    <G transform={transform} strokeLinejoin="round" strokeLinecap="round">
      {hasOutline && <GlyphBody shape={shape} paint={colors.background} outlineWidth={2.5} />}
      <GlyphBody shape={shape} paint={colors[color]} outlineWidth={0} />
    </G>
  );
}

interface GlyphBodyProps {
  shape: GlyphShape;
  paint: string;
  outlineWidth: number;
}

function GlyphBody({ shape, paint, outlineWidth }: GlyphBodyProps) {
  if (shape !== 'drone') {
    return (
      <Path d={SOLID_GLYPH_PATHS[shape]} fill={paint} stroke={paint} strokeWidth={outlineWidth} />
    );
  }
  return (
    <G fill="none" stroke={paint} strokeWidth={1.7 + outlineWidth}>
      <Path d="M-7 -7 L7 7 M7 -7 L-7 7" />
      {ROTOR_CENTERS.map((center) => (
        <Circle key={`${center.cx},${center.cy}`} {...center} r={4} />
      ))}
      <Rect transform="translate(-2.2 -2.8)" width={4.4} height={5.6} rx={1.5} fill={paint} />
    </G>
  );
}

/** The user's position, as an SVG element that is centered on the origin. */
export function OwnshipGlyph({ radius = 8 }: { radius?: number }) {
  const { colors } = useTheme();
  return (
    <Circle
      r={radius}
      fill={colors.ownship}
      stroke={colors.controlThumb}
      strokeWidth={radius * 0.32}
    />
  );
}
