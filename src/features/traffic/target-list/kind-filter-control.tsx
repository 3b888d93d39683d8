import { StyleSheet, View } from 'react-native';

import { MAX_COMPACT_TEXT_SCALE, Text, Touchable, useTheme } from '../../../ui';
import type { KindFilter } from './group-targets';

const OPTIONS: readonly { value: KindFilter; label: string }[] = [
  { value: 'all', label: 'All' },
  { value: 'aircraft', label: 'Aircraft' },
  { value: 'drone', label: 'Drones' },
];

interface KindFilterControlProps {
  filter: KindFilter;
  onChange: (filter: KindFilter) => void;
}

export function KindFilterControl({ filter, onChange }: KindFilterControlProps) {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label="Traffic type" style={styles.options}>
      {OPTIONS.map(({ value, label }) => {
        const isSelected = value === filter;
        const backgroundColor = isSelected ? colors.accent : colors.surfaceRaised;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(value)}
          >
            <View style={[styles.chip, { backgroundColor }]}>
              <Text
                variant="caption"
                weight="semibold"
                color={isSelected ? 'onAccent' : 'text'}
                maxFontSizeMultiplier={MAX_COMPACT_TEXT_SCALE}
              >
                {label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', gap: 8 },
  chip: { borderRadius: 20, paddingHorizontal: 14, paddingVertical: 7 },
});
