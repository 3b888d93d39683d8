import { StyleSheet, View } from 'react-native';
import { Circle, G, Line, Path, Text as SvgText } from 'react-native-svg';

import { getCompassPoint } from '../../core/units/format-direction';
import { formatQuantity, type Quantity } from '../../core/units/format-quantity';
import {
  CenteredSvg,
  FONT_FAMILIES,
  Text,
  useIsLargeText,
  useIsNarrowWindow,
  useLayoutClass,
  useTheme,
  type ColorName,
} from '../../ui';

const REGULAR_SIZE = 116;
const LARGE_SIZE = 152;
/** The side of the drawing, in its own units. */
const DRAWING_EXTENT = 122;
const CARDINAL_LABELS = ['N', 'E', 'S', 'W'];
const LABEL_RADIUS = 54;
const LABEL_FONT_SIZE = 13;
/** Moves a capital letter's center, not its baseline, to the label's position. */
const LABEL_BASELINE_OFFSET = 4.7;
const TICK_ANGLES_DEG = Array.from({ length: 36 }, (_, index) => index * 10).filter(
  (angleDeg) => angleDeg % 90 !== 0,
);

interface WindCompassProps {
  speed: Quantity | null;
  /** The direction that the wind comes from. */
  directionDeg: number | null;
  color: ColorName;
}

export function useCompassSize(): number {
  const isTablet = useLayoutClass() === 'tablet';
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrowWindow();
  return isTablet || (isLargeText && !isNarrow) ? LARGE_SIZE : REGULAR_SIZE;
}

function describeWind(speed: Quantity | null, directionDeg: number | null): string {
  if (speed === null) return 'Wind unknown';
  const origin = directionDeg === null ? '' : ` from the ${getCompassPoint(directionDeg).name}`;
  return `Wind ${formatQuantity(speed)}${origin}`;
}

/** North is up. The arrow starts at a dot on the upwind side, and points where the wind blows. */
export function WindCompass({ speed, directionDeg, color }: WindCompassProps) {
  const { colors } = useTheme();
  const size = useCompassSize();
  const speedStyle = { fontSize: size * 0.24, lineHeight: size * 0.28 };
  return (
    <View accessible role="img" aria-label={describeWind(speed, directionDeg)}>
      <CenteredSvg size={size} extent={DRAWING_EXTENT}>
        <CompassDial />
        {directionDeg !== null && (
          <G transform={`rotate(${directionDeg})`} fill={colors[color]} stroke={colors[color]}>
            <Circle cy={-44} r={3.5} />
            <Path d="M0 -44V-29M0 29V38" strokeWidth={2.5} strokeLinecap="round" />
            <Path d="M0 48L-6 36H6Z" strokeLinejoin="round" />
          </G>
        )}
      </CenteredSvg>
      <View style={styles.center}>
        <Text variant="title" isNumeric allowFontScaling={false} style={speedStyle}>
          {speed?.value ?? '–'}
        </Text>
        <Text variant="caption" color="textSecondary" allowFontScaling={false} style={styles.unit}>
          {speed?.unit ?? 'Unknown'}
        </Text>
      </View>
    </View>
  );
}

function CompassDial() {
  const { colors } = useTheme();
  return (
    <>
      {TICK_ANGLES_DEG.map((angleDeg) => (
        <Line
          key={angleDeg}
          y1={-58}
          y2={-52}
          transform={`rotate(${angleDeg})`}
          stroke={angleDeg % 30 === 0 ? colors.stale : colors.border}
          strokeWidth={1.5}
          strokeLinecap="round"
        />
      ))}
      {CARDINAL_LABELS.map((label, index) => (
        <SvgText
          key={label}
          // The second rotation turns the label upright again.
          transform={`rotate(${index * 90}) translate(0 ${-LABEL_RADIUS}) rotate(${index * -90})`}
          dy={LABEL_BASELINE_OFFSET}
          fill={colors.textSecondary}
          fontFamily={FONT_FAMILIES.semibold}
          fontSize={LABEL_FONT_SIZE}
          textAnchor="middle"
        >
          {label}
        </SvgText>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  center: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  unit: { marginTop: -3 },
});
