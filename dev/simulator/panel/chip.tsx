import { StyleSheet, View } from 'react-native';

import { Text, Touchable, useTheme, useTint } from '../../../src/ui';

interface ChipProps {
  role: 'radio' | 'checkbox';
  label: string;
  isChecked: boolean;
  onPress: () => void;
}

export function Chip({ role, label, isChecked, onPress }: ChipProps) {
  const { colors } = useTheme();
  const checkedColor = role === 'radio' ? 'accent' : 'caution';
  const checkedStyle = {
    backgroundColor: useTint(checkedColor),
    borderColor: colors[checkedColor],
  };
  return (
    <Touchable role={role} aria-checked={isChecked} onPress={onPress}>
      <View
        style={[styles.chip, { backgroundColor: colors.surfaceRaised }, isChecked && checkedStyle]}
      >
        <Text variant="caption" weight="semibold" color={isChecked ? checkedColor : 'text'}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: 18,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});
