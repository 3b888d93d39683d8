import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './text';
import type { ColorName } from './tokens';
import { useIsNarrowWindow, useTextScale } from './use-layout';

const MIN_METRIC_WIDTH = 76;

interface MetricProps {
  label: string;
  /** Null when the value is unknown. */
  value: string | null;
  unit?: string;
  caption?: string;
  color?: ColorName;
  /** Takes a larger share of its row. */
  isWide?: boolean;
}

export function Metric({ label, value, unit, caption, color, isWide = false }: MetricProps) {
  const minWidth = MIN_METRIC_WIDTH * useTextScale();
  const isNarrow = useIsNarrowWindow();
  return (
    <View accessible style={[styles.metric, isWide && styles.wideMetric, { minWidth }]}>
      <Text variant="overline" color="textSecondary">
        {label}
      </Text>
      {value === null ? (
        <Text color="textSecondary" style={styles.unknown}>
          Unknown
        </Text>
      ) : (
        <Text
          variant="metric"
          color={color}
          isNumeric
          maxFontSizeMultiplier={1.7}
          style={isNarrow && styles.narrowValue}
        >
          {value}
          {unit !== undefined && (
            <Text
              variant="caption"
              color="textSecondary"
              maxFontSizeMultiplier={1.3}
            >{` ${unit}`}</Text>
          )}
        </Text>
      )}
      {caption !== undefined && (
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
      )}
    </View>
  );
}

/** Lays out metrics in equal columns, which wrap at large text sizes. */
export function MetricRow({ children }: { children: ReactNode }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  metric: { flex: 1 },
  wideMetric: { flex: 1.3 },
  narrowValue: { fontSize: 18 },
  unknown: { paddingVertical: 4 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
