import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { formatSize } from '../../core/units/format-size';
import { MAX_COMPACT_TEXT_SCALE, Text } from '../../ui';

/** Keeps the summary on one line of the form. */
const TEXT_PROPS = { isNumeric: true, maxFontSizeMultiplier: MAX_COMPACT_TEXT_SCALE };

interface SizeSummaryProps {
  /** Null when the size cannot be computed. */
  sizeBytes: number | null;
  prefix?: string;
  suffix?: string;
  freeBytes: number | null;
  style?: StyleProp<ViewStyle>;
}

/** A size in large figures, and the device's free space. */
export function SizeSummary(props: SizeSummaryProps) {
  const { sizeBytes, prefix = '', suffix = '', freeBytes, style } = props;
  const [value = '', unit = ''] = formatSize(sizeBytes ?? 0).split(' ');
  return (
    <View accessible style={[styles.summary, style]}>
      {sizeBytes === null ? (
        <Text {...TEXT_PROPS} variant="metric" color="textSecondary">
          Too large
        </Text>
      ) : (
        <Text {...TEXT_PROPS} variant="metric">
          {prefix + value}
          <Text {...TEXT_PROPS} variant="caption" color="textSecondary">{` ${unit}${suffix}`}</Text>
        </Text>
      )}
      {freeBytes !== null && (
        <Text {...TEXT_PROPS} variant="caption" color="textSecondary">
          {`${formatSize(freeBytes)} free`}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 12,
  },
});
