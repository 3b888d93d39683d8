import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { formatSize } from '../../core/units/format-size';
import { Text } from '../../ui';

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
        <Text variant="metric" color="textSecondary">
          Too large
        </Text>
      ) : (
        <Text variant="metric" isNumeric>
          {prefix + value}
          <Text variant="caption" color="textSecondary">{` ${unit}${suffix}`}</Text>
        </Text>
      )}
      {freeBytes !== null && (
        <Text variant="caption" color="textSecondary" isNumeric>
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
