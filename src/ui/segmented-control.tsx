import { StyleSheet, View } from 'react-native';

import { Text } from './text';
import { useTheme } from './theme';
import { MAX_COMPACT_TEXT_SCALE, RADIUS } from './tokens';
import { Touchable } from './touchable';
import { useHasShortLines } from './use-layout';

interface SegmentedControlProps<Value> {
  accessibilityLabel: string;
  options: readonly { value: Value; label: string }[];
  selectedValue: Value | null;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  accessibilityLabel,
  options,
  selectedValue,
  onChange,
}: SegmentedControlProps<Value>) {
  const { name: themeName, colors } = useTheme();
  const selectedColor = themeName === 'dark' ? colors.border : colors.surface;
  const hasShortLines = useHasShortLines();
  const widthStyle = hasShortLines ? styles.proportionalWidth : styles.equalWidth;
  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      style={[styles.control, { backgroundColor: colors.surfaceRaised }]}
    >
      {options.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(value)}
            style={[styles.option, widthStyle]}
          >
            <View style={[styles.segment, isSelected && { backgroundColor: selectedColor }]}>
              <Text
                variant="caption"
                weight="semibold"
                align="center"
                color={isSelected ? 'text' : 'textSecondary'}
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
  control: { flexDirection: 'row', borderRadius: RADIUS.field },
  option: { padding: 3 },
  equalWidth: { flex: 1 },
  proportionalWidth: { flexGrow: 1, flexShrink: 1 },
  segment: { flexGrow: 1, justifyContent: 'center', padding: 4, borderRadius: RADIUS.field - 3 },
});
