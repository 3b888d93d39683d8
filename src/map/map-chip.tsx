import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { FloatingCard, Icon, Text, Touchable, type ColorName } from '../ui';

interface MapChipProps {
  icon: LucideIcon;
  color: ColorName;
  label: string;
  /** Contains `label`, by which voice control finds the chip. */
  accessibilityLabel: string;
  trailingIcon?: LucideIcon;
  onPress: () => void;
}

/** A one-line state over the map, which is less urgent than a `MapNotice`. */
export function MapChip({
  icon,
  color,
  label,
  accessibilityLabel,
  trailingIcon,
  onPress,
}: MapChipProps) {
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.button}>
      <FloatingCard style={styles.chip}>
        <Icon icon={icon} color={color} size={14} />
        <Text variant="caption" weight="medium" maxFontSizeMultiplier={1.3} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} color="textSecondary" size={14} />}
      </FloatingCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { maxWidth: '100%' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 5,
  },
  label: { flexShrink: 1 },
});
