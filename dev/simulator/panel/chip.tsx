import { StyleSheet, View, type ViewProps } from 'react-native';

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

export function ChipGroup(props: ViewProps) {
  return <View style={styles.group} {...props} />;
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  chip: {
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: 18,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});
