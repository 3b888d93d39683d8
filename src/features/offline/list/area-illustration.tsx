import Svg, { Circle, G, Path } from 'react-native-svg';

import { useTheme } from '../../../ui';

const CONTOUR_PATH =
  'M-58 4C-62 -22 -38 -42 -10 -38C10 -35 20 -46 40 -38C62 -29 64 -2 52 14C42 27 30 42 4 40C-20 38 -54 32 -58 4Z';
const CONTOUR_SCALES = [0.55, 0.9, 1.25, 1.6];
const CORNERS = [-46, 46].flatMap((cx) => [-40, 40].map((cy) => ({ cx, cy })));

/** A selection rectangle over contour lines. */
export function AreaIllustration() {
  const { colors, tintOpacity } = useTheme();
  return (
    <Svg aria-hidden width={208} height={152} viewBox="-104 -76 208 152">
      {CONTOUR_SCALES.map((scale) => (
        <Path
          key={scale}
          d={CONTOUR_PATH}
          transform={`scale(${scale})`}
          fill="none"
          stroke={colors.border}
          strokeWidth={1.5 / scale}
        />
      ))}
      <G stroke={colors.accent} strokeWidth={2} strokeLinecap="round" strokeLinejoin="round">
        <Path d="M-46 -40H46V40H-46Z" fill={colors.accent} fillOpacity={tintOpacity} />
        <Path d="M0 -13V7M-8 -1L0 7L8 -1M-11 14H11" fill="none" strokeWidth={3} />
        {CORNERS.map(({ cx, cy }) => (
          <Circle key={`${cx},${cy}`} cx={cx} cy={cy} r={6} fill={colors.controlThumb} />
        ))}
      </G>
    </Svg>
  );
}
