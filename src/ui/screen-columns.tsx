import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN } from './tokens';
import { useTextScale } from './use-layout';

const MIN_TWO_COLUMN_WIDTH = 660;
const CARD_GAP = 12;

/** The `maxContentWidth` of a `Screen` that holds `ScreenColumns`. */
export const MAX_TWO_COLUMN_WIDTH = 1000;

export function useHasTwoColumns(): boolean {
  return useWindowDimensions().width >= MIN_TWO_COLUMN_WIDTH * useTextScale();
}

/** Returns the width of a card in `ScreenColumns`. */
export function useColumnWidth(): number {
  const { width } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const contentWidth = Math.min(width - left - right, MAX_TWO_COLUMN_WIDTH) - 2 * SCREEN_MARGIN;
  return useHasTwoColumns() ? (contentWidth - CARD_GAP) / 2 : contentWidth;
}

/** Shows two groups of cards side by side on a wide screen, and one after the other otherwise. */
export function ScreenColumns({ first, second }: { first: ReactNode; second: ReactNode }) {
  const hasTwoColumns = useHasTwoColumns();
  return (
    <View style={[styles.group, hasTwoColumns && styles.row]}>
      <View style={[styles.group, hasTwoColumns && styles.column]}>{first}</View>
      <View style={[styles.group, hasTwoColumns && styles.column]}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: CARD_GAP },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
