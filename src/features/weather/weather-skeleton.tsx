import { ActivityIndicator, StyleSheet, View, type DimensionValue } from 'react-native';

import { Card, MAX_COMPACT_TEXT_SCALE, ScreenColumns, Text, useTheme } from '../../ui';
import { useCompassSize } from './wind-compass';

/** Has the outline of the report, so that little moves when the first snapshot arrives. */
export function WeatherSkeleton({ title, message }: { title: string; message: string }) {
  const { colors } = useTheme();
  const compassSize = useCompassSize();
  const compassShape = { width: compassSize, height: compassSize, borderRadius: compassSize / 2 };
  return (
    <ScreenColumns
      first={
        <>
          <Card accessible aria-busy style={styles.statusCard}>
            <View style={[styles.compass, compassShape, { borderColor: colors.surfaceRaised }]}>
              <ActivityIndicator aria-hidden color={colors.accent} />
            </View>
            <View style={styles.status}>
              <Text variant="rowTitle" maxFontSizeMultiplier={MAX_COMPACT_TEXT_SCALE}>
                {title}
              </Text>
              <Text
                variant="caption"
                color="textSecondary"
                maxFontSizeMultiplier={MAX_COMPACT_TEXT_SCALE}
              >
                {message}
              </Text>
            </View>
          </Card>
          <SkeletonCard contentHeight={56} />
          <SkeletonCard contentHeight={112} />
        </>
      }
      second={
        <>
          <SkeletonCard contentHeight={56} />
          <SkeletonCard contentHeight={56} />
          <SkeletonCard contentHeight={180} />
        </>
      }
    />
  );
}

function SkeletonCard({ contentHeight }: { contentHeight: number }) {
  return (
    <Card>
      <SkeletonBlock width="55%" height={16} />
      <SkeletonBlock width="100%" height={contentHeight} />
    </Card>
  );
}

function SkeletonBlock(size: { width: DimensionValue; height: number }) {
  const backgroundColor = useTheme().colors.surfaceRaised;
  return <View style={[styles.block, size, { backgroundColor }]} />;
}

const styles = StyleSheet.create({
  statusCard: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  compass: { borderWidth: 8, justifyContent: 'center' },
  status: { flex: 1, gap: 4 },
  block: { borderRadius: 8 },
});
