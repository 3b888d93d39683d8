import type { MinutePrecip } from '@drone-airspace/contract';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { hasPrecip, PRECIP_THRESHOLDS_MM_H } from '../../core/weather/precip-summary';
import { Text, useLayoutClass, useTheme, type ColorName } from '../../ui';

/** Each band of intensity has the same height. The top one comes first. */
const BANDS = [
  { label: 'Heavy', minMmH: PRECIP_THRESHOLDS_MM_H.heavy, maxMmH: 20 },
  {
    label: 'Moderate',
    minMmH: PRECIP_THRESHOLDS_MM_H.moderate,
    maxMmH: PRECIP_THRESHOLDS_MM_H.heavy,
  },
  { label: 'Light', minMmH: 0, maxMmH: PRECIP_THRESHOLDS_MM_H.moderate },
];
const TIME_LABELS = ['Now', '15 min', '30 min', '45 min'];
const PHONE_BAND_HEIGHT = 20;
const TABLET_BAND_HEIGHT = 40;
const DRY_BAR_HEIGHT = 3;
/** Fewer unknown minutes at the end of the chart are too narrow for a label. */
const MIN_LABELED_UNKNOWN_COUNT = 16;
/** The chart has a fixed size, and its summary says the same in text of any size. */
const MAX_LABEL_SCALE = 1.15;

function computeBar(point: MinutePrecip): { filledBandCount: number; color: ColorName } {
  const { intensityMmH } = point;
  if (intensityMmH === null) return { filledBandCount: BANDS.length, color: 'surfaceRaised' };
  if (!hasPrecip(point)) return { filledBandCount: 0, color: 'stale' };
  const filledBandCount = BANDS.map(({ minMmH, maxMmH }) =>
    Math.max(0, Math.min(1, (intensityMmH - minMmH) / (maxMmH - minMmH))),
  ).reduce((sum, fraction) => sum + fraction);
  return { filledBandCount, color: 'accent' };
}

/** Draws one bar for each minute. An unknown minute is shaded over the full height. */
export function PrecipChart({ points }: { points: readonly MinutePrecip[] }) {
  const { colors } = useTheme();
  const bandHeight = useLayoutClass() === 'tablet' ? TABLET_BAND_HEIGHT : PHONE_BAND_HEIGHT;
  const computeHeight = (bandCount: number) => DRY_BAR_HEIGHT + bandCount * bandHeight;
  const unknownCount =
    points.length - 1 - points.findLastIndex((point) => point.intensityMmH !== null);
  return (
    <View
      accessible
      role="img"
      aria-label={`Precipitation chart for the next ${points.length} minutes`}
      style={styles.chart}
    >
      <View>
        {BANDS.map(({ label }) => (
          <View key={label} style={[styles.bandLabel, { height: bandHeight }]}>
            <ChartLabel text={label} />
          </View>
        ))}
      </View>
      <View style={styles.plot}>
        <View>
          <Svg width="100%" height={computeHeight(BANDS.length)}>
            {BANDS.map(({ label }, index) => (
              <Line
                key={label}
                x2="100%"
                y1={index * bandHeight + 0.5}
                y2={index * bandHeight + 0.5}
                stroke={colors.border}
                strokeDasharray="2 4"
              />
            ))}
          </Svg>
          <View style={styles.bars}>
            {points.map(computeBar).map(({ filledBandCount, color }, index) => (
              <View
                key={index}
                testID="precip-bar"
                style={[
                  styles.bar,
                  { height: computeHeight(filledBandCount), backgroundColor: colors[color] },
                ]}
              />
            ))}
          </View>
          {unknownCount >= MIN_LABELED_UNKNOWN_COUNT && (
            <View
              style={[styles.unknownLabel, { width: `${(unknownCount / points.length) * 100}%` }]}
            >
              <ChartLabel text="No data" />
            </View>
          )}
        </View>
        <View style={styles.timeAxis}>
          {TIME_LABELS.map((label) => (
            <View key={label} style={[styles.timeLabel, { borderColor: colors.border }]}>
              <ChartLabel text={label} />
            </View>
          ))}
        </View>
      </View>
    </View>
  );
}

function ChartLabel({ text }: { text: string }) {
  return (
    <Text color="textSecondary" maxFontSizeMultiplier={MAX_LABEL_SCALE} style={styles.label}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: 8 },
  plot: { flex: 1, gap: 4 },
  bars: {
    ...StyleSheet.absoluteFill,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  bar: { width: '1.1%', borderRadius: 3 },
  bandLabel: { justifyContent: 'center' },
  unknownLabel: {
    position: 'absolute',
    right: 0,
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
  },
  timeAxis: { flexDirection: 'row' },
  timeLabel: { flex: 1, borderLeftWidth: 1, paddingLeft: 4 },
  label: { fontSize: 12, lineHeight: 16 },
});
