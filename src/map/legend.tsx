import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CenteredSvg, Text, useTextScale } from '../ui';

const MIN_ITEM_WIDTH = 130;

/** Lays out legend items in two columns, or in one at large text sizes. */
export function Legend({ children }: { children: ReactNode }) {
  return <View style={styles.legend}>{children}</View>;
}

/** `children` are SVG elements within 22 units of the origin. */
export function LegendItem({ label, children }: { label: string; children: ReactNode }) {
  const minWidth = MIN_ITEM_WIDTH * useTextScale();
  return (
    <View style={[styles.item, { minWidth }]}>
      <CenteredSvg size={32} extent={44}>
        {children}
      </CenteredSvg>
      <Text variant="caption" style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 8 },
  item: { flexDirection: 'row', alignItems: 'center', gap: 10, flexBasis: '50%', flexGrow: 1 },
  label: { flex: 1 },
});
