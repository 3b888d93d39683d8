import { ActivityIndicator, StyleSheet, View, type DimensionValue } from 'react-native';

import { Card, ScreenColumns, Text, useTheme } from '../../ui';
import { COMPASS_SIZE } from './wind-compass';

/** Has the outline of the report, so that little moves when the first snapshot arrives. */
export function WeatherSkeleton({ title, message }: { title: string; message: string }) {
  const { colors } = useTheme();
  return (
    <ScreenColumns
      first={
        <>
          <Card accessible aria-busy style={styles.statusCard}>
            <View style={[styles.compass, { borderColor: colors.surfaceRaised }]}>
              <ActivityIndicator aria-hidden color={colors.accent} />
            </View>
            <View style={styles.status}>
              <Text variant="rowTitle">{title}</Text>
              <Text variant="caption" color="textSecondary">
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
          <SkeletonCard contentHeight={112} />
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
  compass: {
    width: COMPASS_SIZE,
    height: COMPASS_SIZE,
    borderRadius: COMPASS_SIZE / 2,
    borderWidth: 8,
    justifyContent: 'center',
  },
  status: { flex: 1, gap: 4 },
  block: { borderRadius: 8 },
});
