import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

const MIN_TWO_COLUMN_WIDTH = 660;
export const MAX_TWO_COLUMN_WIDTH = 1000;

export function useHasTwoColumns(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width >= MIN_TWO_COLUMN_WIDTH * fontScale;
}

/** Shows two groups of cards side by side on a wide screen, and one after the other otherwise. */
export function WeatherColumns({ first, second }: { first: ReactNode; second: ReactNode }) {
  const isWide = useHasTwoColumns();
  return (
    <View style={[styles.group, isWide && styles.row]}>
      <View style={[styles.group, isWide && styles.column]}>{first}</View>
      <View style={[styles.group, isWide && styles.column]}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 12 },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
